import { getLegLengthM } from "./duration.js";
import { toRadians } from "./geodesy.js";
import { createLineOfSightTest } from "./lineOfSight.js";
import { createObstacleRouter } from "./obstacleRouter.js";
import { getOrbitRings, getRingPhotoCount } from "./orbit.js";
import { getPlaneBearingDeg, isInsideRings } from "./plane.js";
import { createRouteBlockedError } from "./PlanningError.js";
import { createWaypoint, toHeadingDeg } from "./waypoints.js";

const CENTER = { x: 0, y: 0 };

/** Returns one ring's photo positions in the site's plane, clockwise, without those that are too close to a zone. */
export function layOutRingPhotos(mission, droneModel, site) {
  const photoCount = getRingPhotoCount(mission, droneModel);
  const positions = Array.from({ length: photoCount }, (_, index) => {
    const bearing = toRadians((360 * index) / photoCount);
    return { x: mission.radiusM * Math.sin(bearing), y: mission.radiusM * Math.cos(bearing) };
  });
  const isClear = (position) => !isInsideRings(position, site.clearanceRegion);
  // A ring that starts just after a zone ends just before it, which saves one detour.
  const startIndex = positions.findIndex((position, index) => isClear(position) && !isClear(positions.at(index - 1)));
  const orderedPositions =
    startIndex > 0 ? [...positions.slice(startIndex), ...positions.slice(0, startIndex)] : positions;
  return orderedPositions.filter(isClear);
}

/** Returns an orbit's `{ waypoints, lineCount, distanceM }`: ring by ring upward, always facing the centre. */
export function routeOrbit(mission, droneModel, site) {
  const rings = getOrbitRings(mission, droneModel);
  const photoPositions = layOutRingPhotos(mission, droneModel, site);
  const isLegClear = createLineOfSightTest(site.clearanceRegion);
  const findDetour = createObstacleRouter(mission, site);

  const waypoints = [];
  let distanceM = 0;
  function addWaypoint(position, ring, lineIndex) {
    const pose = { ...ring, headingDeg: toHeadingDeg(getPlaneBearingDeg(position, CENTER)) };
    const waypoint = createWaypoint(waypoints.length, site.projection.toGeographic(position), pose, lineIndex);
    distanceM += getLegLengthM(waypoints.at(-1) ?? waypoint, waypoint);
    waypoints.push(waypoint);
  }

  let previousPosition = photoPositions[0];
  rings.forEach((ring, ringIndex) => {
    for (const position of photoPositions) {
      const detour = isLegClear(previousPosition, position) ? [] : findDetour(previousPosition, position);
      if (!detour) throw createRouteBlockedError(site, position);
      for (const detourPosition of detour) addWaypoint(detourPosition, ring, null);
      addWaypoint(position, ring, ringIndex);
      previousPosition = position;
    }
  });
  return { waypoints, lineCount: rings.length, distanceM };
}
