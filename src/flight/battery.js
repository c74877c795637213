import { CLIMB_DURATION_S } from "../planning/duration.js";
import { RETURN_RESERVE_PCT } from "../planning/limits.js";

const MIN_MEASURED_DROP_PCT = 5;
const MAX_DRAIN_FACTOR = 2;
const MIN_SWAP_RISE_PCT = 5;
/** The aircraft's own return speed, allowing for a headwind. */
const RETURN_SPEED_MS = 10;

export const DESCENT_DURATION_S = CLIMB_DURATION_S / 2;

/** Returns the seconds that a straight return from `distanceM` and the descent take. */
export function getReturnDurationS(distanceM) {
  return distanceM / RETURN_SPEED_MS + DESCENT_DURATION_S;
}

/**
 * Returns the drain in percent per second: the model's rated drain, or up to twice that when the drop between the
 * telemetry samples `firstSample` and `lastSample` shows wind, cold or an old battery.
 */
export function getDrainPctPerS(droneModel, firstSample, lastSample) {
  const ratedPctPerS = 100 / (droneModel.flightMinutes * 60);
  const dropPct = firstSample.batteryPct - lastSample.batteryPct;
  if (dropPct < MIN_MEASURED_DROP_PCT) return ratedPctPerS;
  const measuredPctPerS = dropPct / ((lastSample.t - firstSample.t) / 1000);
  return Math.min(MAX_DRAIN_FACTOR * ratedPctPerS, Math.max(ratedPctPerS, measuredPctPerS));
}

/**
 * Returns the charge at which the app commands RTH: the threshold, or the charge to get home plus 10 points when that
 * is higher. `aircraftEstimatePct` is the aircraft's own figure for the charge to get home, if it gives one.
 */
export function getReturnAtPct({ lowBatteryPct, distanceFromHomeM, drainPctPerS, aircraftEstimatePct = null }) {
  const neededPct = Math.max(getReturnDurationS(distanceFromHomeM) * drainPctPerS, aircraftEstimatePct ?? 0);
  return Math.max(lowBatteryPct, Math.ceil(neededPct) + RETURN_RESERVE_PCT);
}

/** Compares two readings `{ serial, batteryPct }`. A recharged battery counts as a swap, and so does an unknown one. */
export function isDifferentBattery(lastFlown, current) {
  if (lastFlown === null) return true;
  const hasOtherSerial = lastFlown.serial !== null && current.serial !== null && lastFlown.serial !== current.serial;
  return hasOtherSerial || current.batteryPct - lastFlown.batteryPct >= MIN_SWAP_RISE_PCT;
}
