/**
 * The interface of modules/dji-link. Names of values and actions are the entries of its DjiKeys.kt; an SDK enum
 * crosses the bridge as the name of its member.
 *
 * @typedef {object} DjiNativeModule
 * @property {(eventName: string, listener: Function) => object} addListener "onSdkState" (`{ state, errorCode }`),
 *   "onValue" (`{ name, value }`) and "onUploadProgress" (`{ percent }`).
 * @property {() => Promise<void>} initialize
 * @property {() => Promise<void>} registerApp
 * @property {() => Promise<void>} startListening Replaces the listeners and repeats each current value.
 * @property {() => "noAccessory" | "granted" | "denied"} getUsbAccess
 * @property {() => Promise<void>} requestUsbAccess
 * @property {(name: string, lens: string) => Promise<*>} readValue Asks the aircraft, not the SDK's cache.
 * @property {(name: string, lens: string, value: string) => Promise<void>} writeValue
 * @property {(name: string) => Promise<void>} performAction
 * @property {(missionName: string, kmz: Uint8Array) => Promise<void>} uploadMission
 * @property {(missionName: string, waylineIds: number[]) => Promise<void>} startMission
 * @property {(missionName: string) => Promise<void>} stopMission
 */
import { DroneLinkError } from "../droneLink.js";

const DEFAULT_LENS = "CAMERA_LENS_DEFAULT";

/** Returns the module's aircraft commands. Each rejects with a "refused" DroneLinkError that has DJI's `sdkCode`. */
export function createSdkCommands(nativeModule) {
  async function callSdk(description, promise) {
    try {
      return await promise;
    } catch (error) {
      const refusal = new DroneLinkError("refused", `${description} failed with ${error.code}: ${error.message}`);
      throw Object.assign(refusal, { sdkCode: error.code });
    }
  }

  return {
    readValue: (name, lens = DEFAULT_LENS) => callSdk(`Reading ${name}`, nativeModule.readValue(name, lens)),
    writeValue: (name, value, lens = DEFAULT_LENS) =>
      callSdk(`Writing ${name}=${value}`, nativeModule.writeValue(name, lens, String(value))),
    performAction: (name) => callSdk(name, nativeModule.performAction(name)),
    uploadMission: (name, kmz) => callSdk("uploadMission", nativeModule.uploadMission(name, kmz)),
    startMission: (name, waylineIds) => callSdk("startMission", nativeModule.startMission(name, waylineIds)),
    stopMission: (name) => callSdk("stopMission", nativeModule.stopMission(name)),
  };
}

/** A rejection handler for a step whose failure must not prevent the next one. It rethrows anything but a refusal. */
export function ignoreRefusal(error) {
  if (error.code !== "refused") throw error;
}
