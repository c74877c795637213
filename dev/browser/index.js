import "@expo/metro-runtime";
import { createNavigationContainerRef } from "@react-navigation/native";
import { registerRootComponent } from "expo";
import { App } from "../../App.js";
import { createCoreServices } from "../../src/services/createCoreServices.js";
import { createSimulatorServices } from "../simulator/createSimulatorServices.js";
import { createBrowserTileStorage } from "../tiles/browserTileStorage.js";
import { files, printing, secureStorage, sharing } from "./browserServices.js";
import { loadFonts } from "./loadFonts.js";

const { droneLink, CameraView, clock, Controls, simulator } = createSimulatorServices({ storage: localStorage });
const services = {
  ...createCoreServices(),
  droneLink,
  CameraView,
  clock,
  GoogleMap: null,
  tileStorage: createBrowserTileStorage(),
  secureStorage,
  files,
  sharing,
  printing,
};
const navigationRef = createNavigationContainerRef();

// For the browser's console, the end-to-end tests and the benchmarks.
window.swathlineDev = { navigationRef, services, simulator };

function BrowserApp() {
  return (
    <>
      <App services={services} navigationRef={navigationRef} />
      <Controls />
    </>
  );
}

loadFonts();
registerRootComponent(BrowserApp);
