/** What the simulated drone reports: telemetry, health, photos and calibration progress. */
import { CALIBRATION_STEPS } from "../../src/drone/droneLink.js";
import { getDistanceM } from "../../src/planning/geodesy.js";
import { getReturnBatteryPct } from "./aircraft.js";
import { clearFault, consumeFault, getDroneModel, hasFault } from "./simulatorState.js";

const PHOTO_EVENT_DELAY_MS = 300;
const CALIBRATION_STEP_MS = 1500;
const SIGNAL_LOSS_PCT_PER_M = 0.02;
const MIN_SIGNAL_PCT = 20;
const MIN_HOME_SATELLITE_COUNT = 6;

export function readConnection(state) {
  const isAircraftSilent = hasFault(state, "linkLoss") || state.powerOnAt !== null;
  const status = state.connectionStatus === "connected" && isAircraftSilent ? "noAircraft" : state.connectionStatus;
  if (status === "connected")
    return { status, droneModelId: getDroneModel(state).id, productName: getDroneModel(state).name };
  return { status, droneModelId: null, productName: status === "unsupportedModel" ? "Mini 3" : null };
}

export function readHealth(state) {
  return {
    compass: hasFault(state, "compassError") ? "error" : "ok",
    imu: hasFault(state, "imuError") ? "error" : "ok",
    storageFreeMb: hasFault(state, "fullStorage") ? 0 : state.storageFreeMb,
    home: state.satellites >= MIN_HOME_SATELLITE_COUNT || state.aircraft.altM > 0 ? state.aircraft.home : null,
    batterySerial: `SIM-${state.batteryNumber}`,
  };
}

export function readTelemetry(state, nowMs) {
  const { aircraft } = state;
  const distanceM = getDistanceM(aircraft.position, aircraft.home);
  return {
    t: nowMs,
    lat: aircraft.position.lat,
    lon: aircraft.position.lon,
    altM: aircraft.altM,
    speedMs: aircraft.speedMs,
    headingDeg: aircraft.headingDeg,
    gimbalPitchDeg: aircraft.gimbalPitchDeg,
    batteryPct: Math.ceil(aircraft.batteryPct),
    returnBatteryPct: Math.ceil(getReturnBatteryPct(aircraft, getDroneModel(state))),
    satellites: state.satellites,
    signalPct: Math.max(MIN_SIGNAL_PCT, Math.round(100 - distanceM * SIGNAL_LOSS_PCT_PER_M)),
    flightMode: aircraft.flightMode,
    routeIndex: aircraft.nextRouteIndex > 0 ? aircraft.nextRouteIndex - 1 : null,
  };
}

/** Writes a photo to the card and queues its event. Returns false if no photo was taken. */
export function takePhoto(state, nowMs) {
  const { photoSizeMb } = getDroneModel(state);
  const canTakePhoto = state.camera.mode === "photo" && readHealth(state).storageFreeMb >= photoSizeMb;
  if (!canTakePhoto || consumeFault(state, "missedPhoto")) return false;
  state.storageFreeMb -= photoSizeMb;
  const fileNumber = ++state.photoCount;
  const event = { fileNumber, fileName: `DJI_${String(fileNumber).padStart(4, "0")}.JPG`, takenAt: nowMs };
  state.pendingPhotoEvents.push(event);
  if (consumeFault(state, "duplicatedPhoto")) state.pendingPhotoEvents.push(event);
  return true;
}

/** Removes and returns the oldest photo event if the camera has finished writing its file, or returns null. */
export function popPhotoEvent(state, nowMs) {
  const isWritten = state.pendingPhotoEvents[0]?.takenAt <= nowMs - PHOTO_EVENT_DELAY_MS;
  return isWritten ? state.pendingPhotoEvents.shift() : null;
}

/** Performs the next calibration step when it is due. Returns its CalibrationEvent, or null. */
export function stepCalibration(state, nowMs) {
  const { calibration } = state;
  if (calibration === null || nowMs < calibration.nextStepAt) return null;
  const { sensor } = calibration;
  calibration.nextStepAt = nowMs + CALIBRATION_STEP_MS;
  calibration.completedStepCount++;
  const completedSteps = CALIBRATION_STEPS[sensor].slice(0, calibration.completedStepCount);
  const step = CALIBRATION_STEPS[sensor][calibration.completedStepCount] ?? null;

  const hasFailed = completedSteps.length > 0 && consumeFault(state, "failedCalibration");
  if (step !== null && !hasFailed) return { sensor, status: "running", step, completedSteps };
  state.calibration = null;
  if (!hasFailed) clearFault(state, `${sensor}Error`);
  return { sensor, status: hasFailed ? "failed" : "succeeded", step: null, completedSteps };
}
