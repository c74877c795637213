const LANDING_MODES = ["AUTO_LANDING", "FORCE_LANDING", "ATTI_LANDING"];
const ROUTE_MODES = ["WAYPOINT", "AUTO_TAKE_OFF"];
/** The modes in which an aircraft holds its position after an interrupted route. */
const POSITION_HOLD_MODES = ["GPS_NORMAL", "APAS", "MOTOR_START", "TAKE_OFF_READY"];
const UNFINISHED_MISSION_STATES = ["ENTER_WAYLINE", "EXECUTING", "INTERRUPTED", "RECOVERING"];

/** Returns true when the SDK's last mission state is that of a started mission which has not ended. */
export function isMissionUnfinished(values) {
  return UNFINISHED_MISSION_STATES.includes(values.missionState);
}

/** Returns true when the aircraft itself reports that it is flying a route. */
export function isExecutingRoute(values) {
  return ROUTE_MODES.includes(values.flightMode) && values.missionState !== "INTERRUPTED";
}

/**
 * Returns the DroneLink's flight mode. The SDK's flight mode outranks its mission state, which can miss a return that
 * the controller started.
 * @param {"idle" | "starting" | "changingFile" | "holding"} phase What the link last asked of the aircraft.
 * @param {boolean} isClimbing True from a start on the ground until the first waypoint's altitude.
 */
export function getFlightMode(values, phase, isClimbing) {
  const { flightMode, missionState } = values;
  if (!values.isFlying) return values.areMotorsOn && isClimbing ? "takingOff" : "onGround";
  if (flightMode === "GO_HOME") return "returning";
  if (LANDING_MODES.includes(flightMode)) return "landing";

  const isHoldingPosition = POSITION_HOLD_MODES.includes(flightMode);
  const isAboutToFly = isHoldingPosition && (phase === "starting" || phase === "changingFile");
  if (isExecutingRoute(values) || isAboutToFly) return isClimbing ? "takingOff" : "mission";
  const isInterrupted = phase === "holding" || missionState === "INTERRUPTED";
  return isInterrupted && (isHoldingPosition || ROUTE_MODES.includes(flightMode)) ? "hovering" : "manual";
}
