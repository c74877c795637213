import { getLegLengthM } from "../planning/duration.js";
import { normalizeLongitude } from "../planning/geodesy.js";

/** A photo is searched for among this many route waypoints first, and in the rest of the route only if that fails. */
const SEARCH_WINDOW_SIZE = 32;
/** The reported route index may already have advanced when the sample nearest to the shutter time was taken. */
const ROUTE_INDEX_TOLERANCE = 2;
/** Over a longer gap in telemetry the aircraft may have turned, and a wrong waypoint is worse than a gap. */
const MAX_INTERPOLATION_MS = 600;
const MAX_SAMPLE_OFFSET_MS = 100;
const POSITION_TOLERANCE_M = 3;
const SHUTTER_TIME_TOLERANCE_S = 1;
const PITCH_TOLERANCE_DEG = 15;
/** Shutter times are estimates, so the waypoint that is next in order wins up to three quarters of the way to another. */
const EXPECTED_WAYPOINT_WEIGHT = 1 / 3;

function interpolateSamples(before, after, timeMs) {
  const fraction = after.t === before.t ? 0 : (timeMs - before.t) / (after.t - before.t);
  return {
    ...before,
    lat: before.lat + (after.lat - before.lat) * fraction,
    lon: normalizeLongitude(before.lon + normalizeLongitude(after.lon - before.lon) * fraction),
    altM: before.altM + (after.altM - before.altM) * fraction,
  };
}

/** Returns the telemetry at `takenAt` from `samples` (oldest first), or null if they do not cover that moment. */
export function getShutterSample(samples, takenAt) {
  const locatedSamples = samples.filter((sample) => sample.lat !== null);
  const before = locatedSamples.filter((sample) => sample.t <= takenAt).at(-1);
  const after = locatedSamples.find((sample) => sample.t >= takenAt);
  if (before && after && after.t - before.t <= MAX_INTERPOLATION_MS) return interpolateSamples(before, after, takenAt);
  return [before, after].find((sample) => sample && Math.abs(sample.t - takenAt) <= MAX_SAMPLE_OFFSET_MS) ?? null;
}

function findNearestPhotoIndex(routeWaypoints, sample, { startIndex, endIndex, expectedIndex }) {
  const toleranceM = POSITION_TOLERANCE_M + sample.speedMs * SHUTTER_TIME_TOLERANCE_S;
  let nearestIndex = null;
  let lowestCost = Infinity;
  for (let routeIndex = startIndex; routeIndex < Math.min(endIndex, routeWaypoints.length); routeIndex++) {
    const waypoint = routeWaypoints[routeIndex];
    if (!waypoint.takePhoto || Math.abs(waypoint.gimbalPitchDeg - sample.gimbalPitchDeg) > PITCH_TOLERANCE_DEG)
      continue;
    const distanceM = getLegLengthM(sample, waypoint);
    const cost = routeIndex === expectedIndex ? distanceM * EXPECTED_WAYPOINT_WEIGHT : distanceM;
    if (distanceM <= toleranceM && cost < lowestCost) [nearestIndex, lowestCost] = [routeIndex, cost];
  }
  return nearestIndex;
}

/**
 * Returns the route index of the waypoint at which a photo was taken, or null if it belongs to none.
 *
 * @param {object[]} routeWaypoints
 * @param {object} sample The telemetry at the shutter time.
 * @param {number} firstOpenIndex The route index after the last matched photo. Nothing before it can match.
 */
export function matchPhoto(routeWaypoints, sample, firstOpenIndex) {
  if (sample.flightMode !== "mission") return null;
  const openIndex = Math.max(firstOpenIndex, (sample.routeIndex ?? 0) - ROUTE_INDEX_TOLERANCE);
  const windowEndIndex = openIndex + SEARCH_WINDOW_SIZE;
  // The last matched waypoint competes too. Otherwise one extra photo would shift every later match by a waypoint.
  const startIndex = Math.max(0, openIndex - 1);
  const routeIndex =
    findNearestPhotoIndex(routeWaypoints, sample, {
      startIndex,
      endIndex: windowEndIndex,
      expectedIndex: firstOpenIndex,
    }) ?? findNearestPhotoIndex(routeWaypoints, sample, { startIndex: windowEndIndex, endIndex: Infinity });
  return routeIndex !== null && routeIndex >= firstOpenIndex ? routeIndex : null;
}
