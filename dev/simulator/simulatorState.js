import { DEFAULT_DRONE_MODEL_ID, findDroneModel } from "../../src/drone/droneModels.js";
import { createAircraft } from "./aircraft.js";

const DEFAULT_POSITION = { lat: 51.45, lon: -0.97 };

const CARD_CAPACITY_MB = 512_000;
export const MAX_SPEED_FACTOR = 50;
export const POWER_ON_CAMERA = { mode: "video", lens: "wide", aspectRatio: "16:9", shutterSpeedDenominator: 60 };

/** Faults that occur once and then clear themselves. */
export const ONE_TIME_FAULTS = [
  "refusedCommand",
  "commandTimeout",
  "lostAcknowledgement",
  "missedPhoto",
  "duplicatedPhoto",
  "failedCalibration",
  "controllerRth",
  "takeOver",
];

/** Faults that last until they are cleared. */
export const LASTING_FAULTS = [
  "linkLoss",
  "staleTelemetry",
  "compassError",
  "imuError",
  "fullStorage",
  "wrongReadBack",
];

/** Returns the whole state of a healthy simulated drone, as plain JSON. */
export function createSimulatorState({ speedFactor = 1, isAutoSwapEnabled = false, home = DEFAULT_POSITION } = {}) {
  return {
    aircraft: createAircraft(home),
    speedFactor,
    isAutoSwapEnabled,
    timeOffsetMs: 0,
    siteAnchor: null,
    connectionStatus: "connected",
    selectedModelId: null,
    missionModelId: DEFAULT_DRONE_MODEL_ID,
    satellites: 18,
    batteryNumber: 1,
    autoSwapAt: null,
    powerOnAt: null,
    camera: POWER_ON_CAMERA,
    photoCount: 0,
    storageFreeMb: CARD_CAPACITY_MB,
    pendingPhotoEvents: [],
    calibration: null,
    faults: [],
    commandLog: [],
    chunkSizes: [],
  };
}

export const getDroneModel = (state) => findDroneModel(state.selectedModelId ?? state.missionModelId);
export const hasFault = (state, faultName) => state.faults.includes(faultName);

export function clearFault(state, faultName) {
  state.faults = state.faults.filter((name) => name !== faultName);
}

/** Clears `faultName` and returns whether it was set. */
export function consumeFault(state, faultName) {
  if (!hasFault(state, faultName)) return false;
  clearFault(state, faultName);
  return true;
}
