import { createGridRouter } from "./gridRoute.js";
import { findPhotoCountErrors, layOutMission } from "./layOutMission.js";
import { routeOrbit } from "./orbitRoute.js";
import { getPlaneBearingDeg, interpolate } from "./plane.js";
import { PlanningError } from "./PlanningError.js";
import { createProjection } from "./projection.js";
import { createWaypoint, toHeadingDeg } from "./waypoints.js";

/**
 * Plans a mission: its waypoints in flight order and its Projection. The user's altitude limit is not checked here,
 * because it is a setting and not a part of the mission; `validateMission` checks it.
 * @returns {{ waypoints: object[], projection: object }}
 * @throws {PlanningError} When the mission is invalid or its exclusion zones leave no route.
 */
export function planMission(mission, droneModel) {
  const { errors, site, passes } = layOutMission(mission, droneModel);
  throwFirstError(errors);
  const { waypoints, lineCount, distanceM } = passes
    ? routeGrid(mission, droneModel, site, passes)
    : routeOrbit(mission, droneModel, site);
  const photoCount = waypoints.reduce((count, waypoint) => (waypoint.takePhoto ? count + 1 : count), 0);
  // Routing drops the photos that zones enclose, which can be all of them.
  throwFirstError(findPhotoCountErrors(photoCount));
  const totals = { areaM2: site.areaM2, photoCount, lineCount, distanceM };
  return { waypoints, projection: createProjection(mission, droneModel, totals) };
}

function throwFirstError(errors) {
  if (errors.length > 0) throw new PlanningError(errors[0]);
}

function routeGrid(mission, droneModel, site, passes) {
  const { lines, distanceM } = createGridRouter(mission, droneModel, site)(passes);
  const waypoints = [];
  const addWaypoint = (position, pose, lineIndex) =>
    waypoints.push(createWaypoint(waypoints.length, site.projection.toGeographic(position), pose, lineIndex));

  lines.forEach(({ detour, from, to, photoCount, headingDeg, gimbalPitchDeg }, lineIndex) => {
    const pose = { altM: mission.altitudeM, headingDeg: toHeadingDeg(headingDeg), gimbalPitchDeg };
    detour.forEach((position, index) => {
      const bearingDeg = getPlaneBearingDeg(position, detour[index + 1] ?? from);
      addWaypoint(position, { ...pose, headingDeg: toHeadingDeg(bearingDeg) }, null);
    });
    const legCount = Math.max(1, photoCount - 1);
    for (let index = 0; index < photoCount; index++)
      addWaypoint(interpolate(from, to, index / legCount), pose, lineIndex);
  });
  return { waypoints, lineCount: lines.length, distanceM };
}
