import { getEffectiveSpeed } from "./camera.js";
import { CLIMB_DURATION_S, getLegDurationS } from "./duration.js";
import { getDistanceM, getPathLengthM } from "./geodesy.js";
import { DEFAULT_LOW_BATTERY_PCT, RETURN_RESERVE_PCT } from "./limits.js";
import { createTransitPlanner } from "./transit.js";

/**
 * Walks the route battery by battery. Each one flies out from `home`, when that is known, and turns back at the
 * low-battery threshold, or earlier when the flight home needs more than that.
 *
 * A swap point is the last photo of a battery. `isFeasible` is false when a photo is beyond a full battery's reach;
 * the plan then ends before that photo.
 * @returns {{ batteries: number, swapPoints: { waypointIndex: number, lat: number, lon: number }[], isFeasible: boolean }}
 */
export function planBatterySwaps({ mission, waypoints, droneModel, lowBatteryPct = DEFAULT_LOW_BATTERY_PCT, home }) {
  const { speedMs } = getEffectiveSpeed(mission, droneModel);
  const secondsPerPct = (droneModel.flightMinutes * 60) / 100;
  const planTransit = home && createTransitPlanner(mission);

  function getArrivalTimeS(waypoint) {
    const transitM = home ? getPathLengthM([home, ...planTransit(home, waypoint), waypoint]) : 0;
    return CLIMB_DURATION_S + transitM / speedMs;
  }

  function getTurnBackTimeS(waypoint) {
    const returnPct = home ? getDistanceM(waypoint, home) / speedMs / secondsPerPct : 0;
    return (100 - Math.max(lowBatteryPct, returnPct + RETURN_RESERVE_PCT)) * secondsPerPct;
  }

  const swapPoints = [];
  let lastPhoto = null;
  let elapsedS = 0;
  for (let listIndex = 0; listIndex < waypoints.length; listIndex++) {
    const waypoint = waypoints[listIndex];
    if (lastPhoto) elapsedS += getLegDurationS(waypoints[listIndex - 1], waypoint, speedMs);
    if (!waypoint.takePhoto) continue;

    const turnBackTimeS = getTurnBackTimeS(waypoint);
    if (!lastPhoto || elapsedS > turnBackTimeS) {
      elapsedS = getArrivalTimeS(waypoint);
      if (elapsedS > turnBackTimeS) return { batteries: swapPoints.length + 1, swapPoints, isFeasible: false };
      if (lastPhoto) swapPoints.push({ waypointIndex: lastPhoto.index, lat: lastPhoto.lat, lon: lastPhoto.lon });
    }
    lastPhoto = waypoint;
  }
  return { batteries: swapPoints.length + 1, swapPoints, isFeasible: true };
}
