import { createLocalProjection } from "../planning/geodesy.js";
import { EXCLUSION_CLEARANCE_M } from "../planning/limits.js";
import { getEdges, getLength, getNearestPointOnSegment, getSide } from "../planning/plane.js";
import { getExclusionAreas, getOrbitCenter } from "../planning/polygons.js";

const HOME = { x: 0, y: 0 };

/**
 * Returns the obstacles whose position is known, and which the route therefore avoids: each exclusion zone with a
 * height, and an orbit's object. Each is `{ heightM, ring }`, with `ring` in metres from `home`.
 */
export function listMappedObstacles(mission, home) {
  const { toLocal } = createLocalProjection(home);
  const zones = getExclusionAreas(mission)
    .filter((zone) => zone.heightM > 0)
    .map((zone) => ({ heightM: zone.heightM, ring: zone.points.map(toLocal) }));
  if (mission.mode !== "orbit" || !(mission.objectHeightM > 0)) return zones;
  return [...zones, { heightM: mission.objectHeightM, ring: [toLocal(getOrbitCenter(mission))], isOrbitObject: true }];
}

const getDistanceToSegment = (point, from, to) => getLength(point, getNearestPointOnSegment(from, to, point));

/** Returns the distance in metres from home to the outline of an obstacle. */
export function getDistanceFromHomeM({ ring }) {
  if (ring.length === 1) return getLength(HOME, ring[0]);
  return Math.min(...getEdges(ring).map(({ from, to }) => getDistanceToSegment(HOME, from, to)));
}

/** Returns whether a straight return from any of `waypoints` passes within 10 m of `obstacle`. */
export function isOnReturnPath(obstacle, waypoints, home) {
  // An object's width is unknown, and the far side of its orbit always returns across it.
  if (obstacle.isOrbitObject || getDistanceFromHomeM(obstacle) < EXCLUSION_CLEARANCE_M) return true;
  const { toLocal } = createLocalProjection(home);
  const edges = getEdges(obstacle.ring);
  return waypoints.some((waypoint) => {
    const start = toLocal(waypoint);
    const isNearOrAcross = ({ from, to }) =>
      getDistanceToSegment(from, start, HOME) < EXCLUSION_CLEARANCE_M ||
      (getSide(start, HOME, from) * getSide(start, HOME, to) < 0 &&
        getSide(from, to, start) * getSide(from, to, HOME) < 0);
    return edges.some(isNearOrAcross);
  });
}
