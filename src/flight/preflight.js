import { findDroneModel } from "../drone/droneModels.js";

export const MANUAL_CHECK_KEYS = ["propellers", "siteClear", "airspace"];
const MIN_SATELLITE_COUNT = 10;
const MIN_START_BATTERY_PCT = 90;
const RESUME_BATTERY_MARGIN_PCT = 15;
/** The connection statuses in which the controller is linked and the aircraft is the problem. */
const AIRCRAFT_STATUSES = ["noAircraft", "unsupportedModel"];

/** `value` is the reading that is stored with the flight. */
const createResult = (status, code, params = {}, value = code) => ({ status, code, params, value: String(value) });
const OK = createResult("ok", "ok");

function checkController({ connection, telemetry, isTelemetryStale }) {
  if (AIRCRAFT_STATUSES.includes(connection.status)) return OK;
  if (connection.status !== "connected") return createResult("fail", connection.status);
  return telemetry === null || isTelemetryStale ? createResult("fail", "stale") : OK;
}

function checkModel({ connection, droneModel }) {
  const connectedName = findDroneModel(connection.droneModelId).name;
  const params = { connectedName, missionName: droneModel.name };
  if (connection.droneModelId !== droneModel.id) return createResult("fail", "modelMismatch", params, connectedName);
  return createResult("ok", "ok", params, connectedName);
}

function checkGps({ telemetry: { satellites } }) {
  if (satellites >= MIN_SATELLITE_COUNT) return createResult("ok", "ok", { satellites }, satellites);
  return createResult("fail", "tooFewSatellites", { satellites, minimum: MIN_SATELLITE_COUNT }, satellites);
}

function checkBattery({ telemetry: { batteryPct }, isFirstFlight, lowBatteryPct }) {
  const minimumPct = isFirstFlight ? MIN_START_BATTERY_PCT : lowBatteryPct + RESUME_BATTERY_MARGIN_PCT;
  if (batteryPct < minimumPct) return createResult("fail", "batteryLow", { batteryPct, minimumPct }, batteryPct);
  if (batteryPct < MIN_START_BATTERY_PCT) return createResult("warn", "batteryPartial", { batteryPct }, batteryPct);
  return createResult("ok", "ok", { batteryPct }, batteryPct);
}

function checkStorage({ health, droneModel, photoCount }) {
  const freeMb = health.storageFreeMb;
  const params = { freeMb, neededMb: photoCount * droneModel.photoSizeMb };
  if (freeMb === null) return createResult("fail", "noCard");
  if (isStorageFull(health, droneModel)) return createResult("fail", "storageFull", params, freeMb);
  if (freeMb < params.neededMb) return createResult("warn", "storageLow", params, freeMb);
  return createResult("ok", "ok", params, freeMb);
}

function checkImu({ health }) {
  if (health.imu === "ok") return OK;
  return health.imu === "warning" ? createResult("warn", "imuWarning") : createResult("fail", "imuError");
}

const AIRCRAFT_CHECKS = {
  model: checkModel,
  gps: checkGps,
  battery: checkBattery,
  storage: checkStorage,
  compass: ({ health }) => (health.compass === "ok" ? OK : createResult("fail", "compassError")),
  imu: checkImu,
  homePoint: ({ health }) => (health.home === null ? createResult("fail", "homeNotSet") : OK),
};

/** Returns whether the card is missing or has no space for one more photo. */
export function isStorageFull(health, droneModel) {
  return (health.storageFreeMb ?? 0) < droneModel.photoSizeMb;
}

/**
 * Returns the automatic pre-flight items as `{ key, status: "ok" | "warn" | "fail", code, params, value }`.
 *
 * @param {object} input The link's `connection`, `health`, `telemetry` and `isTelemetryStale`; the mission's
 *   `droneModel` and `lowBatteryPct`; the `photoCount` still to take; and `isFirstFlight`, which is false for a resume
 *   or a gap re-flight.
 */
export function evaluatePreflight(input) {
  const { status, productName } = input.connection;
  const controller = checkController(input);
  const hasData = status === "connected" && controller.status === "ok" && input.health !== null;

  function checkAircraftItem(key) {
    if (hasData) return AIRCRAFT_CHECKS[key](input);
    const isCause = key === "model" && AIRCRAFT_STATUSES.includes(status);
    return isCause ? createResult("fail", status, { connectedName: productName }) : createResult("fail", "noData");
  }

  const aircraftItems = Object.keys(AIRCRAFT_CHECKS).map((key) => ({ key, ...checkAircraftItem(key) }));
  return [{ key: "controller", ...controller }, ...aircraftItems];
}

export function getFailedItems(items) {
  return items.filter((item) => item.status === "fail");
}

/** Returns the ChecklistResult rows for automatic `items` and the ticked `manualCheckKeys`. */
export function toChecklistResults(items, manualCheckKeys) {
  return [
    ...items.map(({ key, status, value }) => ({ itemKey: key, status, value })),
    ...manualCheckKeys.map((key) => ({ itemKey: key, status: "manualOk", value: "" })),
  ];
}
