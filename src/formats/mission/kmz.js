import { getWpmlAircraft } from "./wpmlAircraft.js";
import { generateTemplate, generateWaylines } from "./wpmlDocuments.js";
import { generateZip } from "./zipStream.js";

const MIN_SPEED_MS = 1;
const MAX_WAYPOINT_COUNT = 65_535;

/**
 * Builds a WPML archive. Yields the progress from 0 to 1 and returns the bytes.
 * @param {object} flight
 * @param {object[][]} flight.waylines Waypoints of each wayline, at least 2 in each.
 * @param {"goHome" | "noAction"} flight.finishAction
 * @param {number} flight.createdAt Epoch milliseconds.
 */
export function generateKmz({ waylines, droneModel, safetyProfile, speedMs, finishAction, createdAt }) {
  const waypointCount = waylines.reduce((count, waypoints) => count + waypoints.length, 0);
  if (waypointCount > MAX_WAYPOINT_COUNT || waylines.some((waypoints) => waypoints.length < 2)) {
    throw new RangeError(
      `WPML needs at least 2 waypoints a wayline and at most ${MAX_WAYPOINT_COUNT} in total; received ${waypointCount}.`,
    );
  }
  const flight = {
    waylines,
    aircraft: getWpmlAircraft(droneModel),
    safetyProfile,
    finishAction,
    createdAt,
    speedMs: Math.max(MIN_SPEED_MS, speedMs),
    // WPML's slowest speed would outrun the shutter, so the stops supply the rest of the interval.
    stopsAtEveryWaypoint: speedMs < MIN_SPEED_MS,
  };
  const files = [
    { name: "wpmz/template.kml", fragments: generateTemplate(flight) },
    { name: "wpmz/waylines.wpml", fragments: generateWaylines(flight) },
  ];
  return generateZip(files, files.length * waypointCount);
}
