import { getDistanceM } from "../../planning/geodesy.js";
import { splitIntoChunks } from "../droneLink.js";

const PROGRESS_TOLERANCE_M = 15;

/**
 * @typedef {object} MissionFile The content of one KMZ.
 * @property {object[][]} waylines
 * @property {number} firstRouteIndex Route index of its first waypoint, or one less than the second's for a lead-in.
 * @property {"goHome" | "noAction"} finishAction
 * @property {MissionFile | null} nextFile
 */

/** Returns the waypoints from `startIndex` that a full battery could reach. Uploading more would only delay the start. */
function selectReachableWaypoints({ waypoints, speedMs }, startIndex, droneModel) {
  let remainingM = speedMs * droneModel.flightMinutes * 60;
  let endIndex = startIndex + 1;
  for (; endIndex < waypoints.length && remainingM > 0; endIndex++) {
    remainingM -= getDistanceM(waypoints[endIndex - 1], waypoints[endIndex]);
  }
  return waypoints.slice(startIndex, endIndex);
}

/**
 * Returns the first MissionFile that flies `route` from `startIndex`. The chunks are waylines of one file, so that a
 * boundary needs no link. An aircraft that accepts one wayline gets a file for each chunk, and hovers between them.
 */
export function planMissionFiles({ route, startIndex, droneModel, isLimitedToOneWayline }) {
  const waypoints = selectReachableWaypoints(route, startIndex, droneModel);
  const chunks = splitIntoChunks(waypoints);
  const waylinesByFile = isLimitedToOneWayline ? chunks.map((chunk) => [chunk]) : [chunks];
  let firstRouteIndex = startIndex + waypoints.length;
  return waylinesByFile.reduceRight((nextFile, waylines) => {
    firstRouteIndex -= waylines.flat().length;
    return { waylines, firstRouteIndex, finishAction: nextFile ? "noAction" : "goHome", nextFile };
  }, null);
}

/** Returns true when `location` is within one leg of `wayline[waypointIndex]`. */
function isNearWaypoint(wayline, waypointIndex, location) {
  const waypoint = wayline?.[waypointIndex];
  if (!waypoint) return false;
  const neighbors = wayline.slice(Math.max(0, waypointIndex - 1), waypointIndex + 2);
  const longerLegM = Math.max(...neighbors.map((neighbor) => getDistanceM(neighbor, waypoint)));
  return getDistanceM(location, waypoint) <= longerLegM + PROGRESS_TOLERANCE_M;
}

/**
 * Returns the route index of a waypoint that the aircraft has certainly passed, or null before any. The SDK reports
 * index 0 both before and after a wayline's first waypoint, so only the waypoint before the reported one is certain.
 * After a second upload it can report a wrong index, so a report that contradicts `location` also gives null.
 */
export function getPassedRouteIndex(file, { waylineId, waypointIndex }, location) {
  if (!isNearWaypoint(file.waylines[waylineId], waypointIndex, location)) return null;
  const precedingCount = file.waylines.slice(0, waylineId).reduce((count, wayline) => count + wayline.length, 0);
  const passedIndex = precedingCount + waypointIndex - 1;
  const routeIndex = file.firstRouteIndex + passedIndex;
  return passedIndex < 0 || routeIndex < 0 ? null : routeIndex;
}
