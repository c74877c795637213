import { getDistanceM } from "./geodesy.js";
import { roundUp } from "./rounding.js";

const TURN_DURATION_S = 30;
/** Climb and descent together, once for each battery. */
export const CLIMB_DURATION_S = 60;
const USABLE_BATTERY_FRACTION = 0.8;

/** Returns the duration and the smallest battery count that holds it. Each battery adds its own climb and descent. */
export function estimateFlightTime({ distanceM, lineCount, speedMs }, droneModel) {
  const routeDurationS = distanceM / speedMs + Math.max(0, lineCount - 1) * TURN_DURATION_S;
  const routeTimePerBatteryS = droneModel.flightMinutes * 60 * USABLE_BATTERY_FRACTION - CLIMB_DURATION_S;
  const batteries = Math.max(1, roundUp(routeDurationS / routeTimePerBatteryS));
  return { durationS: routeDurationS + batteries * CLIMB_DURATION_S, batteries };
}

/** Returns the length in metres of the leg between two waypoints, with its climb or descent. */
export function getLegLengthM(from, to) {
  return Math.hypot(getDistanceM(from, to), to.altM - from.altM);
}

/** Returns the seconds from one waypoint to the next, with a turn when `to` starts a line. */
export function getLegDurationS(from, to, speedMs) {
  const startsLine = to.takePhoto && to.lineIndex !== from.lineIndex;
  return getLegLengthM(from, to) / speedMs + (startsLine ? TURN_DURATION_S : 0);
}

/** Returns the seconds to fly through `waypoints`, without the climb and descent. */
export function estimateRouteDurationS(waypoints, speedMs) {
  let durationS = 0;
  for (let index = 1; index < waypoints.length; index++) {
    durationS += getLegDurationS(waypoints[index - 1], waypoints[index], speedMs);
  }
  return durationS;
}
