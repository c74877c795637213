import { registerRootComponent } from "expo";
import { App } from "./App.js";
import { createDeviceServices } from "./src/services/createDeviceServices.js";
import { createDjiServices } from "./src/services/djiServices.js";

const deviceServices = createDeviceServices();
const services = { ...deviceServices, ...createDjiServices({ clock: deviceServices.clock }) };

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
