import { getDistanceM } from "../planning/geodesy.js";
import { clampToLimits, DEFAULT_LOW_BATTERY_PCT, MIN_OBSTACLE_CLEARANCE_M } from "../planning/limits.js";
import { roundUp } from "../planning/rounding.js";
import { getDistanceFromHomeM, isOnReturnPath, listMappedObstacles } from "./obstacles.js";

/** The last three are the ranges that the aircraft accepts. It takes whole numbers only. */
export const SAFETY_LIMITS = {
  obstacleHeightM: { min: 0, max: 1000 },
  rthAltM: { min: 20, max: 500 },
  lowBatteryPct: { min: 15, max: 50 },
  maxDistanceM: { min: 15, max: 8000 },
};
export const SIGNAL_LOSS_ACTIONS = ["rth", "hover", "land"];

const DEFAULT_RTH_CLEARANCE_M = 15;
/** Within this distance of home the aircraft returns at its present altitude and ignores the RTH altitude. */
const RTH_ALTITUDE_RADIUS_M = 50;
const GEOFENCE_MARGIN_M = 50;
const GEOFENCE_STEP_M = 50;

const createFinding = (code, params = {}, fix = null) => ({ code, params, fix });
const getTallestM = (obstacles) => Math.max(0, ...obstacles.map((obstacle) => obstacle.heightM));

function measureRoute(waypoints, home) {
  const route = { lowestAltM: Infinity, highestAltM: -Infinity, farthestM: 0 };
  for (const waypoint of waypoints) {
    route.lowestAltM = Math.min(route.lowestAltM, waypoint.altM);
    route.highestAltM = Math.max(route.highestAltM, waypoint.altM);
    route.farthestM = Math.max(route.farthestM, getDistanceM(home, waypoint));
  }
  return route;
}

/** Separates what the route avoids from what may stand anywhere under it. */
function measureObstacles(mission, home, obstacleHeightM) {
  const mapped = listMappedObstacles(mission, home);
  const answeredHeightM = obstacleHeightM || 0;
  // The answer describes a mapped obstacle only if it gives that obstacle's height.
  const isAnswerMapped = mapped.some((obstacle) => Math.abs(obstacle.heightM - answeredHeightM) < 1);
  const unmappedHeightM = Math.max(0, mission.highestGroundM ?? 0, isAnswerMapped ? 0 : answeredHeightM);
  return { mapped, unmappedHeightM, tallestM: Math.max(unmappedHeightM, getTallestM(mapped)) };
}

function getRthLimits(altitudeLimitM) {
  return { ...SAFETY_LIMITS.rthAltM, max: Math.min(SAFETY_LIMITS.rthAltM.max, Math.floor(altitudeLimitM)) };
}

function getDefaultRthAltM(route, obstacleHeightM, altitudeLimitM) {
  const rthAltM = roundUp(Math.max(route.highestAltM, obstacleHeightM + DEFAULT_RTH_CLEARANCE_M));
  return clampToLimits(rthAltM, getRthLimits(altitudeLimitM));
}

function getDefaultGeofenceM(route) {
  const radiusM = Math.ceil((route.farthestM + GEOFENCE_MARGIN_M) / GEOFENCE_STEP_M) * GEOFENCE_STEP_M;
  return clampToLimits(radiusM, SAFETY_LIMITS.maxDistanceM);
}

/** Returns a safety profile that suits the plan. `obstacleHeightM` is null until the pilot answers, and 0 for none. */
export function getDefaultSafetyProfile({ mission, waypoints, home, altitudeLimitM, obstacleHeightM = null }) {
  const route = measureRoute(waypoints, home);
  return {
    obstacleHeightM,
    rthAltM: getDefaultRthAltM(route, measureObstacles(mission, home, obstacleHeightM).tallestM, altitudeLimitM),
    lowBatteryPct: DEFAULT_LOW_BATTERY_PCT,
    maxDistanceM: getDefaultGeofenceM(route),
    signalLossAction: "rth",
  };
}

/** Returns the settings that the aircraft stores, rounded as it stores them. */
export function toSafetySettings({ rthAltM, lowBatteryPct, maxDistanceM, signalLossAction }) {
  return {
    rthAltM: Math.round(rthAltM),
    lowBatteryPct: Math.round(lowBatteryPct),
    maxDistanceM: Math.round(maxDistanceM),
    signalLossAction,
  };
}

function findInputBlockers(profile, altitudeLimitM) {
  const limits = { ...SAFETY_LIMITS, rthAltM: getRthLimits(altitudeLimitM) };
  return Object.entries(limits).flatMap(([field, { min, max }]) => {
    if (field === "obstacleHeightM" && (profile[field] ?? null) === null) return [createFinding("obstacleUnanswered")];
    const isInRange = Number.isFinite(profile[field]) && profile[field] >= min && profile[field] <= max;
    return isInRange ? [] : [createFinding("outOfRange", { field, min, max })];
  });
}

function findAltitudeBlockers({ route, obstacles, returnObstacleM, returnAltM, altitudeLimitM }) {
  const blockers = [];
  if (route.highestAltM > altitudeLimitM) {
    blockers.push(createFinding("missionAboveLimit", { altitudeM: route.highestAltM, altitudeLimitM }));
  }
  const missionClearanceM = route.lowestAltM - obstacles.unmappedHeightM;
  if (missionClearanceM < MIN_OBSTACLE_CLEARANCE_M) {
    const requiredAltM = roundUp(obstacles.unmappedHeightM + MIN_OBSTACLE_CLEARANCE_M);
    blockers.push(createFinding("missionClearance", { clearanceM: missionClearanceM, requiredAltM }));
  }
  if (returnAltM - returnObstacleM < MIN_OBSTACLE_CLEARANCE_M) {
    const requiredAltM = roundUp(returnObstacleM + MIN_OBSTACLE_CLEARANCE_M);
    const rthAltM = getDefaultRthAltM(route, returnObstacleM, altitudeLimitM);
    const fix = rthAltM >= requiredAltM ? { rthAltM } : null;
    blockers.push(createFinding("returnClearance", { clearanceM: returnAltM - returnObstacleM, requiredAltM }, fix));
  }
  return blockers;
}

function findDistanceBlockers({ route, obstacles, maxDistanceM }) {
  const blockers = [];
  const tallObstacles = obstacles.mapped.filter(
    (obstacle) => route.lowestAltM - obstacle.heightM < MIN_OBSTACLE_CLEARANCE_M,
  );
  const nearestM = Math.min(...tallObstacles.map(getDistanceFromHomeM));
  if (nearestM <= RTH_ALTITUDE_RADIUS_M) {
    blockers.push(createFinding("homeNearObstacle", { distanceM: nearestM, minimumM: RTH_ALTITUDE_RADIUS_M }));
  }
  if (route.farthestM > SAFETY_LIMITS.maxDistanceM.max) {
    blockers.push(
      createFinding("homeTooFar", { distanceM: route.farthestM, maximumM: SAFETY_LIMITS.maxDistanceM.max }),
    );
  } else if (route.farthestM > maxDistanceM) {
    const fix = { maxDistanceM: getDefaultGeofenceM(route) };
    blockers.push(createFinding("geofenceTooSmall", { requiredM: Math.ceil(route.farthestM) }, fix));
  }
  return blockers;
}

function findWarnings({ route, isObstacleAvoided, tallestM, settings }) {
  return [
    isObstacleAvoided &&
      route.lowestAltM - tallestM < MIN_OBSTACLE_CLEARANCE_M &&
      createFinding("obstacleAboveMission", { heightM: tallestM }),
    settings.rthAltM < Math.floor(route.lowestAltM) && createFinding("rthBelowMission"),
    settings.signalLossAction === "hover" && createFinding("signalLossHover"),
    settings.signalLossAction === "land" && createFinding("signalLossLand"),
  ].filter(Boolean);
}

/**
 * Checks a safety `profile` against the plan and the take-off point. `blockers` forbid take-off and `warnings` do not;
 * each is `{ code, params, fix }`, where `fix` is a change to the profile that clears it, or null.
 */
export function evaluateSafety({ mission, waypoints, home, altitudeLimitM, profile }) {
  const settings = toSafetySettings(profile);
  const route = measureRoute(waypoints, home);
  const obstacles = measureObstacles(mission, home, profile.obstacleHeightM);
  const { tallestM, unmappedHeightM } = obstacles;
  const isObstacleAvoided = tallestM > unmappedHeightM;

  // An aircraft that is already above its RTH altitude returns without descending.
  const returnAltM = Math.max(settings.rthAltM || 0, route.lowestAltM);
  const obstaclesInTheWay = obstacles.mapped.filter(
    (obstacle) => returnAltM - obstacle.heightM < MIN_OBSTACLE_CLEARANCE_M && isOnReturnPath(obstacle, waypoints, home),
  );
  const returnObstacleM = Math.max(unmappedHeightM, getTallestM(obstaclesInTheWay));

  return {
    blockers: [
      ...findInputBlockers(profile, altitudeLimitM),
      ...findAltitudeBlockers({ route, obstacles, returnObstacleM, returnAltM, altitudeLimitM }),
      ...findDistanceBlockers({ route, obstacles, maxDistanceM: settings.maxDistanceM }),
    ],
    warnings: findWarnings({ route, isObstacleAvoided, tallestM, settings }),
    sideView: {
      obstacleHeightM: tallestM,
      missionAltM: route.lowestAltM,
      rthAltM: settings.rthAltM,
      altitudeLimitM,
      missionClearanceM: route.lowestAltM - tallestM,
      rthClearanceM: returnAltM - tallestM,
      isObstacleAvoided,
    },
  };
}
