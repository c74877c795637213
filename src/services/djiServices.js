import { requireNativeView, requireOptionalNativeModule } from "expo";
import { Platform, StyleSheet } from "react-native";
import { createDjiLink, createUnavailableLink } from "../drone/dji/createDjiLink.js";
import { createCatchUpClock } from "./createCatchUpClock.js";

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
  const linkClock = createCatchUpClock(clock);
  const droneLink = createDjiLink({ nativeModule, clock: linkClock });
  // Android suspends timers in the background but still delivers the SDK's events, which then drive the link.
  nativeModule.addListener("onValue", linkClock.runOverdueTimers);
  return { droneLink, CameraView };
}
