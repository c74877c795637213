/** The flight model of the simulated aircraft: plain JSON state, and functions that change it in place. */
import { getBearingDeg, getDestination, getDistanceM } from "../../src/planning/geodesy.js";

const CLIMB_SPEED_MS = 5;
const DESCENT_SPEED_MS = 4;
const RETURN_SPEED_MS = 12;
const LINE_TURN_DURATION_S = 10;
const RTH_ALTITUDE_RADIUS_M = 50;
const SMART_RTH_RESERVE_PCT = 5;
const SIGNAL_LOSS_MODES = { rth: "returning", hover: "hovering", land: "landing" };

export const FULL_BATTERY_PCT = 100;

/** Returns an aircraft that stands at `position` with a full battery and no route. */
export function createAircraft(position) {
  return {
    position,
    home: position,
    altM: 0,
    speedMs: 0,
    headingDeg: 90,
    gimbalPitchDeg: -90,
    flightMode: "onGround",
    batteryPct: FULL_BATTERY_PCT,
    hasUsedSmartRth: false,
    safety: { rthAltM: 100, lowBatteryPct: 20, maxDistanceM: 5000, signalLossAction: "rth" },
    route: null,
    nextRouteIndex: 0,
    turnRemainingS: 0,
  };
}

export const isAirborne = (aircraft) => aircraft.flightMode !== "onGround";
export const isFlyingRoute = (aircraft) => aircraft.flightMode === "takingOff" || aircraft.flightMode === "mission";

/** Replaces the route, which is `{ waypoints, speedMs }` or null. */
export function loadRoute(aircraft, route) {
  Object.assign(aircraft, { route, nextRouteIndex: 0 });
}

/** Starts flying the route at `routeIndex`, from the ground or from the air. */
export function flyRoute(aircraft, routeIndex) {
  const flightMode = isAirborne(aircraft) ? "mission" : "takingOff";
  if (!isAirborne(aircraft)) Object.assign(aircraft, { home: aircraft.position, hasUsedSmartRth: false });
  Object.assign(aircraft, { flightMode, nextRouteIndex: routeIndex, turnRemainingS: 0 });
}

export function applySignalLossAction(aircraft) {
  if (!isAirborne(aircraft) || aircraft.flightMode === "returning" || aircraft.flightMode === "landing") return;
  aircraft.flightMode = SIGNAL_LOSS_MODES[aircraft.safety.signalLossAction];
}

/** Returns the charge in percent that a straight return and the descent take. */
export function getReturnBatteryPct(aircraft, droneModel) {
  const durationS = getDistanceM(aircraft.position, aircraft.home) / RETURN_SPEED_MS + aircraft.altM / DESCENT_SPEED_MS;
  return getDrainPct(durationS, droneModel);
}

function getDrainPct(durationS, droneModel) {
  return (100 * durationS) / (droneModel.flightMinutes * 60);
}

/** Moves toward `altM`, and returns whether it is reached. */
function changeAltitude(aircraft, altM, stepS) {
  const changeM = Math.min(CLIMB_SPEED_MS * stepS, Math.max(-DESCENT_SPEED_MS * stepS, altM - aircraft.altM));
  const isReached = changeM === altM - aircraft.altM;
  aircraft.altM = isReached ? altM : aircraft.altM + changeM;
  return isReached;
}

/** Moves toward `target`, and returns whether it is reached. */
function moveToward(aircraft, target, speedMs, stepS) {
  aircraft.speedMs = speedMs;
  if (getDistanceM(aircraft.position, target) <= speedMs * stepS) {
    aircraft.position = { lat: target.lat, lon: target.lon };
    return true;
  }
  aircraft.headingDeg = getBearingDeg(aircraft.position, target);
  aircraft.position = getDestination(aircraft.position, aircraft.headingDeg, speedMs * stepS);
  return false;
}

/** Returns the waypoint that was reached in this step, or null. */
function followRoute(aircraft, stepS) {
  if (aircraft.turnRemainingS > 0) {
    aircraft.turnRemainingS -= stepS;
    return null;
  }
  const { waypoints, speedMs } = aircraft.route;
  const waypoint = waypoints[aircraft.nextRouteIndex];
  if (!waypoint) {
    aircraft.flightMode = "returning";
    return null;
  }
  aircraft.gimbalPitchDeg = waypoint.gimbalPitchDeg;
  if (!changeAltitude(aircraft, waypoint.altM, stepS)) return null;
  aircraft.flightMode = "mission";

  const isReached = moveToward(aircraft, waypoint, speedMs, stepS);
  const isOnLine = waypoint.takePhoto && waypoints[aircraft.nextRouteIndex - 1]?.lineIndex === waypoint.lineIndex;
  if (isReached || isOnLine) aircraft.headingDeg = waypoint.headingDeg;
  if (!isReached) return null;

  aircraft.nextRouteIndex++;
  const nextWaypoint = waypoints[aircraft.nextRouteIndex];
  if (waypoint.takePhoto && nextWaypoint?.lineIndex !== waypoint.lineIndex)
    aircraft.turnRemainingS = LINE_TURN_DURATION_S;
  return waypoint;
}

function returnHome(aircraft, stepS) {
  const isFarFromHome = getDistanceM(aircraft.position, aircraft.home) > RTH_ALTITUDE_RADIUS_M;
  if (isFarFromHome && aircraft.altM < aircraft.safety.rthAltM)
    changeAltitude(aircraft, aircraft.safety.rthAltM, stepS);
  else if (moveToward(aircraft, aircraft.home, RETURN_SPEED_MS, stepS)) aircraft.flightMode = "landing";
}

function drainBattery(aircraft, droneModel, stepS) {
  aircraft.batteryPct = Math.max(0, aircraft.batteryPct - getDrainPct(stepS, droneModel));
  if (aircraft.batteryPct === 0) aircraft.flightMode = "landing";
  if (aircraft.hasUsedSmartRth || aircraft.flightMode === "landing") return;
  if (aircraft.batteryPct <= getReturnBatteryPct(aircraft, droneModel) + SMART_RTH_RESERVE_PCT) {
    Object.assign(aircraft, { flightMode: "returning", hasUsedSmartRth: true });
  }
}

/** Advances the aircraft by `stepS` seconds. Returns the route waypoint that it reached, or null. */
export function stepAircraft(aircraft, droneModel, stepS) {
  aircraft.speedMs = 0;
  if (!isAirborne(aircraft)) return null;
  drainBattery(aircraft, droneModel, stepS);
  if (isFlyingRoute(aircraft)) return followRoute(aircraft, stepS);
  if (aircraft.flightMode === "returning") returnHome(aircraft, stepS);
  else if (aircraft.flightMode === "landing" && changeAltitude(aircraft, 0, stepS)) aircraft.flightMode = "onGround";
  return null;
}
