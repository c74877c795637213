import { getEffectiveSpeed, getGsdCm } from "./camera.js";
import { estimateFlightTime } from "./duration.js";
import { getPolygonAreaM2 } from "./polygons.js";

/** Returns the mission's Projection from the totals of its route. */
export function createProjection(mission, droneModel, { photoCount, lineCount, distanceM }) {
  const { speedMs } = getEffectiveSpeed(mission, droneModel);
  return {
    areaM2: mission.mode === "orbit" ? Math.PI * mission.radiusM ** 2 : getPolygonAreaM2(mission.polygon),
    gsdCm: getGsdCm(droneModel, mission.altitudeM),
    photoCount,
    lineCount,
    distanceM,
    ...estimateFlightTime({ distanceM, lineCount, speedMs }, droneModel),
    speedMs,
  };
}
