import { createLineOfSightTest } from "./lineOfSight.js";
import { createPathFinder } from "./pathFinder.js";
import { getEdges, getLength, getNearestPointOnSegment, interpolate, isInsideRings } from "./plane.js";
import { uniteRegions } from "./regions.js";
import { removeShortLegs } from "./shortLegs.js";

const ORBIT_INTERIOR_VERTEX_COUNT = 24;
/** Keeps an orbit's own waypoints, and the point at which a route leaves an obstacle, strictly in free space. */
const OBSTACLE_PADDING_M = 0.1;

/**
 * Returns `findDetour(from, to)` for legs that are free to leave the boundary: the intermediate points, in the site's
 * plane, of a route around the zones' clearance and an orbit's interior, or null when there is none. An end that lies
 * in either leaves it by the shortest way that enters no clearance, or no zone when it starts within a clearance.
 */
export function createObstacleRouter(mission, site) {
  const obstacles =
    mission.mode === "orbit"
      ? uniteRegions(site.clearanceRegion, [createOrbitInterior(mission.radiusM)])
      : site.clearanceRegion;
  const findPath = createPathFinder(obstacles.map((ring) => [...ring].reverse()));

  function findFreePoint(point) {
    if (!isInsideRings(point, obstacles)) return point;
    const isWithinClearance = isInsideRings(point, site.clearanceRegion);
    const isExitClear = createLineOfSightTest(isWithinClearance ? site.zoneRegion : site.clearanceRegion);
    return obstacles
      .flatMap(getEdges)
      .map(({ from, to }) => getNearestPointOnSegment(from, to, point))
      .map((exit) => interpolate(point, exit, 1 + OBSTACLE_PADDING_M / getLength(point, exit)))
      .sort((left, right) => getLength(point, left) - getLength(point, right))
      .find((exit) => !isInsideRings(exit, obstacles) && isExitClear(point, exit));
  }

  return function findDetour(from, to) {
    const freeFrom = findFreePoint(from);
    const freeTo = findFreePoint(to);
    const path = freeFrom && freeTo && findPath(freeFrom, freeTo);
    return path ? removeShortLegs(from, [freeFrom, ...path, freeTo], to) : null;
  };
}

function createOrbitInterior(radiusM) {
  return Array.from({ length: ORBIT_INTERIOR_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / ORBIT_INTERIOR_VERTEX_COUNT;
    return { x: (radiusM - OBSTACLE_PADDING_M) * Math.cos(angle), y: (radiusM - OBSTACLE_PADDING_M) * Math.sin(angle) };
  });
}
