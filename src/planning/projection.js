import { getEffectiveSpeed, getGsdCm } from "./camera.js";
import { estimateFlightTime } from "./duration.js";

/** Returns the mission's Projection from its area and the totals of its route. */
export function createProjection(mission, droneModel, { areaM2, photoCount, lineCount, distanceM }) {
  const { speedMs } = getEffectiveSpeed(mission, droneModel);
  return {
    areaM2,
    gsdCm: getGsdCm(droneModel, mission.altitudeM),
    photoCount,
    lineCount,
    distanceM,
    ...estimateFlightTime({ distanceM, lineCount, speedMs }, droneModel),
    speedMs,
  };
}
