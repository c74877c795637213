import Constants from "expo-constants";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { GoogleMap } from "../map/GoogleMap.js";
import { createCoreServices } from "./createCoreServices.js";
import { files, printing, sharing } from "./files.js";
import { createTileStorage } from "./tileStorage.js";

/** Returns every service of a tablet or phone except the drone's `droneLink` and `CameraView`. */
export function createDeviceServices() {
  // Mounting Google's map without an API key crashes Android.
  const hasGoogleMapsKey = Constants.expoConfig.extra.hasGoogleMapsKey[Platform.OS];
  return {
    ...createCoreServices(),
    GoogleMap: hasGoogleMapsKey ? GoogleMap : null,
    tileStorage: createTileStorage(),
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      deleteItem: SecureStore.deleteItemAsync,
    },
    files,
    sharing,
    printing,
  };
}
