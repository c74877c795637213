import { findDroneModel } from "../droneModels.js";
import { DJI_AIRCRAFT } from "./djiAircraft.js";

/** The camera reports its type some seconds after the flight controller connects, and never without a payload. */
const IDENTIFICATION_TIMEOUT_MS = 15_000;
const NETWORK_ERROR_PATTERN = /INTERNET|NETWORK|TIMEOUT/;
const UNIDENTIFIED_TYPES = [undefined, null, "UNKNOWN", "UNRECOGNIZED", "NOT_SUPPORTED"];

const createConnection = (status, details) => ({ status, droneModelId: null, productName: null, ...details });

/** Registers the SDK, and derives the Connection from its state and from the listened `values`. */
export function createConnectionMonitor({ nativeModule, values, clock }) {
  let sdkStatus = "disconnected";
  let isInitialized = false;
  let aircraft = null;
  let linkedAtMs = null;

  function runSetupStep(promise) {
    promise.catch(() => (sdkStatus = "registrationFailed"));
  }

  nativeModule.addListener("onSdkState", ({ state, errorCode }) => {
    if (state === "initialized") {
      isInitialized = true;
      runSetupStep(nativeModule.registerApp());
    } else if (state === "registered") {
      sdkStatus = "registered";
      runSetupStep(nativeModule.startListening());
    } else {
      sdkStatus = NETWORK_ERROR_PATTERN.test(errorCode) ? "registrationNeeded" : "registrationFailed";
    }
  });

  async function connect() {
    if (sdkStatus === "registered") {
      if (nativeModule.getUsbAccess() === "denied") await nativeModule.requestUsbAccess();
    } else if (sdkStatus !== "connecting") {
      sdkStatus = "connecting";
      runSetupStep(isInitialized ? nativeModule.registerApp() : nativeModule.initialize());
    }
  }

  function identifyAircraft() {
    const { productType, cameraType } = values;
    // Once identified, the aircraft stays so while it is linked: a camera restart must not end a flight.
    aircraft ??= DJI_AIRCRAFT.find((entry) => entry.productType === productType && entry.cameraType === cameraType);
    if (aircraft) {
      const { droneModelId } = aircraft;
      return createConnection("connected", { droneModelId, productName: findDroneModel(droneModelId).name });
    }
    const knownTypes = [productType, cameraType].filter((type) => !UNIDENTIFIED_TYPES.includes(type));
    if (knownTypes.length < 2 && clock.now() - linkedAtMs < IDENTIFICATION_TIMEOUT_MS)
      return createConnection("connecting");
    return createConnection("unsupportedModel", {
      productName: [...new Set(knownTypes)].join(" ").replace(/_/g, " ") || null,
    });
  }

  /** Returns the current Connection. Call it after each change of `values`. */
  function updateConnection() {
    if (sdkStatus !== "registered") return createConnection(sdkStatus);
    if (values.isControllerConnected && values.isAircraftConnected) {
      if (linkedAtMs === null) {
        linkedAtMs = clock.now();
        // The SDK's listeners can stay silent after a reconnection.
        runSetupStep(nativeModule.startListening());
      }
      return identifyAircraft();
    }
    aircraft = null;
    linkedAtMs = null;
    if (values.isControllerConnected) return createConnection("noAircraft");
    return createConnection(nativeModule.getUsbAccess() === "denied" ? "usbDenied" : "noController");
  }

  return { connect, updateConnection, getAircraft: () => aircraft };
}
