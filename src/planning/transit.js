import { getBearingDeg } from "./geodesy.js";
import { createObstacleRouter } from "./obstacleRouter.js";
import { isInsideRings } from "./plane.js";
import { PlanningError } from "./PlanningError.js";
import { createSite } from "./site.js";
import { createWaypoint, toHeadingDeg } from "./waypoints.js";

/**
 * Returns `planTransit(from, to)`: the intermediate points of the shortest route that keeps clear of the mission's
 * exclusion zones and of an orbit's interior. It throws a PlanningError: `homeInExclusionZone` or `transitBlocked`.
 */
export function createTransitPlanner(mission) {
  const site = createSite(mission);
  const { toLocal, toGeographic } = site.projection;
  const findDetour = createObstacleRouter(mission, site);

  return function planTransit(from, to) {
    const position = [from, to].find((point) => isInsideRings(toLocal(point), site.zoneRegion));
    if (position) throw new PlanningError({ code: "homeInExclusionZone", position });
    const detour = findDetour(toLocal(from), toLocal(to));
    if (!detour) throw new PlanningError({ code: "transitBlocked" });
    return detour.map(toGeographic);
  };
}

/**
 * Returns `waypoints`, any ordered subset of the mission's, with transit waypoints inserted from `home`, wherever an
 * index is skipped, and back to `home`. Transit waypoints have a null index. Home itself is not included.
 */
export function planFlightPath(mission, waypoints, home) {
  if (waypoints.length === 0) return [];
  const planTransit = createTransitPlanner(mission);
  const path = [];

  function addTransit(from, to, { altM, gimbalPitchDeg }) {
    planTransit(from, to).forEach((point, index, points) => {
      const headingDeg = toHeadingDeg(getBearingDeg(point, points[index + 1] ?? to));
      path.push(createWaypoint(null, point, { altM, headingDeg, gimbalPitchDeg }, null));
    });
  }

  waypoints.forEach((waypoint, listIndex) => {
    const previous = waypoints[listIndex - 1];
    if (previous?.index !== waypoint.index - 1) addTransit(previous ?? home, waypoint, waypoint);
    path.push(waypoint);
  });
  addTransit(waypoints.at(-1), home, waypoints.at(-1));
  return path;
}
