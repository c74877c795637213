import { registerRootComponent } from "expo";
import { Storage } from "expo-sqlite/kv-store";
import { App } from "../../App.js";
import { createDeviceServices } from "../../src/services/createDeviceServices.js";
import { createSimulatorServices } from "../simulator/createSimulatorServices.js";

const { droneLink, CameraView, clock, Controls } = createSimulatorServices({
  storage: { getItem: (key) => Storage.getItemSync(key), setItem: (key, value) => Storage.setItemSync(key, value) },
});
const services = { ...createDeviceServices(), droneLink, CameraView, clock };

function DeviceApp() {
  return (
    <>
      <App services={services} />
      <Controls />
    </>
  );
}

registerRootComponent(DeviceApp);
