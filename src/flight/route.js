import { getLegDurationS } from "../planning/duration.js";
import { getDistanceM } from "../planning/geodesy.js";
import { createTransitPlanner, planFlightPath } from "../planning/transit.js";
import { createWaypoint } from "../planning/waypoints.js";

/** An aircraft rejects two waypoints that are closer together. */
const MIN_LEG_LENGTH_M = 1;

/**
 * Returns what is uploaded: transit from `position` (home, or a hover), the mission's `waypoints`, and transit to a
 * point above `home`, so that the aircraft's own straight return crosses no exclusion zone.
 *
 * @throws {PlanningError} When no transit avoids the exclusion zones.
 */
export function planRoute({ mission, waypoints, home, position }) {
  const [first] = waypoints;
  const outbound = createTransitPlanner(mission)(position, first).map((point) =>
    createWaypoint(null, point, first, null),
  );
  const pathFromHome = planFlightPath(mission, waypoints, home);
  const path = pathFromHome.slice(pathFromHome.findIndex((waypoint) => waypoint.index === first.index));
  const last = path[path.length - 1];
  const end = getDistanceM(last, home) < MIN_LEG_LENGTH_M ? [] : [createWaypoint(null, home, last, null)];
  return outbound.concat(path, end);
}

/** Adds to `routeWaypoints` what each telemetry sample needs, so that a sample costs the same on any route. */
export function indexRoute(routeWaypoints, speedMs) {
  const remainingDurationsS = new Float64Array(routeWaypoints.length);
  for (let routeIndex = routeWaypoints.length - 2; routeIndex >= 0; routeIndex--) {
    const legDurationS = getLegDurationS(routeWaypoints[routeIndex], routeWaypoints[routeIndex + 1], speedMs);
    remainingDurationsS[routeIndex] = remainingDurationsS[routeIndex + 1] + legDurationS;
  }
  const photoFlags = routeWaypoints.map((waypoint) => waypoint.takePhoto);
  return {
    waypoints: routeWaypoints,
    speedMs,
    remainingDurationsS,
    firstPhotoIndex: photoFlags.indexOf(true),
    lastPhotoIndex: photoFlags.lastIndexOf(true),
  };
}

/** Returns the seconds from `position` to the end of an indexed `route`, by way of waypoint `nextRouteIndex`. */
export function getRemainingDurationS(route, position, nextRouteIndex) {
  const routeIndex = Math.min(nextRouteIndex, route.waypoints.length - 1);
  return getDistanceM(position, route.waypoints[routeIndex]) / route.speedMs + route.remainingDurationsS[routeIndex];
}

/** Returns a compact JSON form of `routeWaypoints`, in which each of the mission's waypoints is only its index. */
export function packRoute(routeWaypoints) {
  return routeWaypoints.map((waypoint) => waypoint.index ?? waypoint);
}

export function unpackRoute(packedRoute, missionWaypoints) {
  return packedRoute.map((entry) => (typeof entry === "number" ? missionWaypoints[entry] : entry));
}
