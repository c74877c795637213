import { createStore } from "zustand/vanilla";
import { MANUAL_CHECK_KEYS } from "../preflight.js";

export const IDLE_SAFETY_CHECK = { status: "idle", error: null, readBack: null, camera: null };

/** The part of the store that belongs to the opened mission, as it is while none is open. docs/flight.md explains it. */
export const CLOSED_MISSION_STATE = {
  mission: null,
  waypoints: [],
  droneModel: null,
  isGapReflight: false,
  isResume: false,
  recoveredMissionId: null,
  interruptedLaunchStep: null,

  calibration: null,
  preflightItems: [],
  manualChecks: Object.fromEntries(MANUAL_CHECK_KEYS.map((key) => [key, false])),
  safetyProfile: null,
  safetyCheck: IDLE_SAFETY_CHECK,

  phase: "idle",
  uploadFraction: 0,
  launchError: null,
  isAirborne: false,
  isLinkLost: false,
  pauseReason: null,
  outcome: null,
  canResume: false,
  command: null,

  photoCount: 0,
  plannedPhotoCount: 0,
  remainingPhotoCount: 0,
  nextPhotoNumber: null,
  lastCapturedWaypointIndex: -1,
  gapWaypoints: [],
  trail: [],
  lineNumber: null,
  lineCount: 0,
  timeLeftS: null,
  distanceFromHomeM: null,

  batteryIndex: 1,
  isBatterySwapped: false,
  returnAtPct: null,
  willBatteryFinish: null,
};

export function createFlightStore() {
  return createStore(() => ({
    connection: { status: "disconnected", droneModelId: null, productName: null },
    health: null,
    telemetry: null,
    isTelemetryStale: false,
    hasSaveError: false,
    ...CLOSED_MISSION_STATE,
  }));
}
