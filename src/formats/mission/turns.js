import { getBearingDeg, getDistanceM, normalizeLongitude } from "../../planning/geodesy.js";

const MAX_PASSING_TURN_DEG = 60;
const MIN_DAMPING_M = 0.2;
const MAX_DAMPING_M = 1;
/** The damping distances at both ends of a leg must sum to less than its length, or the aircraft aborts in flight. */
const DAMPING_LEG_FRACTION = 0.2;

function getDampingM(previous, waypoint, next) {
  const isLevel = previous.altM === waypoint.altM && waypoint.altM === next.altM;
  if (!isLevel || previous.gimbalPitchDeg !== waypoint.gimbalPitchDeg) return 0;

  const turnDeg = normalizeLongitude(getBearingDeg(waypoint, next) - getBearingDeg(previous, waypoint));
  if (Math.abs(turnDeg) > MAX_PASSING_TURN_DEG) return 0;

  const shorterLegM = Math.min(getDistanceM(previous, waypoint), getDistanceM(waypoint, next));
  const dampingM = Math.min(MAX_DAMPING_M, shorterLegM * DAMPING_LEG_FRACTION);
  return dampingM < MIN_DAMPING_M ? 0 : dampingM;
}

/**
 * Returns the turn damping distance in metres at `waypoints[index]`, or 0 where the aircraft stops: at both ends,
 * at a sharp corner, beside a leg under 1 m, and where the altitude or the gimbal pitch changes.
 */
export function getTurnDampingM(waypoints, index) {
  const isEnd = index === 0 || index === waypoints.length - 1;
  return isEnd ? 0 : getDampingM(waypoints[index - 1], waypoints[index], waypoints[index + 1]);
}
