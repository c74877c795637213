import { normalizeBearing } from "../../planning/geodesy.js";

const IMU_WARNING_STATES = ["MEDIUM_BIAS", "WARMING_UP", "IN_MOTION", "CALIBRATING", "UNKNOWN"];

/** Without a fix the SDK reports 0, 0, NaN, or a value that is out of range. */
function readPosition(location) {
  const isValid = location && Math.abs(location.lat) <= 90 && Math.abs(location.lon) <= 180;
  return isValid && (location.lat || location.lon) ? { lat: location.lat, lon: location.lon } : null;
}

/** `imuSensorStates` has a gyroscope and an accelerometer for each slot, and only the first `imuCount` are fitted. */
function readImuStatus({ imuSensorStates, imuCount }) {
  const sensorStates = imuCount ? imuSensorStates?.slice(0, 2 * imuCount) : imuSensorStates;
  if (!sensorStates?.length) return "warning";
  const abnormalStates = sensorStates.filter((state) => state !== "NORMAL_BIAS");
  if (abnormalStates.length === 0) return "ok";
  return abnormalStates.every((state) => IMU_WARNING_STATES.includes(state)) ? "warning" : "error";
}

/** Returns the Health that the listened `values` describe. An unreported compass or IMU is never "ok". */
export function readHealth(values) {
  const storage = values.storage?.devices?.find(({ type }) => type === values.storage.currentType);
  return {
    compass: values.hasCompassError === false ? "ok" : "error",
    imu: readImuStatus(values),
    storageFreeMb: storage?.state === "INSERTED" ? storage.freeMb : null,
    home: values.isHomeSet ? readPosition(values.homeLocation) : null,
    batterySerial: values.batterySerial ?? null,
  };
}

/**
 * Returns the TelemetrySample that the listened `values` describe, or null until they include the battery, the
 * altitude and the flight state: a default would read as an empty battery, a landing or a take-over.
 */
export function readTelemetry(values, { t, flightMode, routeIndex }) {
  const requiredValues = [values.batteryPct, values.altitudeM, values.isFlying, values.flightMode];
  if (requiredValues.some((value) => value === undefined || value === null)) return null;
  return {
    t,
    ...(readPosition(values.location) ?? { lat: null, lon: null }),
    altM: values.altitudeM,
    speedMs: Math.hypot(values.velocity?.northMs ?? 0, values.velocity?.eastMs ?? 0),
    headingDeg: normalizeBearing(values.headingDeg ?? 0),
    gimbalPitchDeg: values.gimbalPitchDeg ?? 0,
    // Only an aircraft with two batteries has a combined charge.
    batteryPct: values.combinedBatteryPct || values.batteryPct,
    returnBatteryPct: values.returnBatteryPct || null,
    satellites: values.satelliteCount ?? 0,
    signalPct: values.signalPct ?? 0,
    flightMode,
    routeIndex,
  };
}
