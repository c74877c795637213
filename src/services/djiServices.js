import { requireNativeView, requireOptionalNativeModule } from "expo";
import { Platform, StyleSheet } from "react-native";
import { createDjiLink, createUnavailableLink } from "../drone/dji/createDjiLink.js";

const MODULE_NAME = "DjiLink";

/** Without the SDK there is no flight, and so no picture. */
function EmptyCameraView() {
  return null;
}

/** Returns `{ droneLink, CameraView }`. The native module exists only in an Android build that has a DJI app key. */
export function createDjiServices({ clock }) {
  const nativeModule = Platform.OS === "android" ? requireOptionalNativeModule(MODULE_NAME) : null;
  if (!nativeModule) {
    const status = Platform.OS === "android" ? "missingAppKey" : "unsupportedPlatform";
    return { droneLink: createUnavailableLink({ status, clock }), CameraView: EmptyCameraView };
  }

  const NativeCameraView = requireNativeView(MODULE_NAME);
  function CameraView() {
    return <NativeCameraView style={StyleSheet.absoluteFill} />;
  }
  return { droneLink: createDjiLink({ nativeModule, clock }), CameraView };
}
