/** Computes the store's view of a session. This runs for every sample, so nothing here may depend on the route's length. */
import { getDistanceM } from "../../planning/geodesy.js";
import {
  DESCENT_DURATION_S,
  getDrainPctPerS,
  getReturnAtPct,
  getReturnDurationS,
  isDifferentBattery,
} from "../battery.js";
import { hasMissionStarted } from "../missionState.js";
import { evaluatePreflight } from "../preflight.js";
import { getRemainingDurationS } from "../route.js";
import { readBattery } from "./flightLog.js";
import {
  getLowBatteryPct,
  getNextRouteIndex,
  getNextWaypointIndex,
  getPlannedPhotoCount,
  getRemainingPhotoCount,
} from "./session.js";

const RESUMABLE_PHASES = ["hovering", "manual", "landed"];

function getPhase(session, telemetry) {
  if (session.launch !== null && !session.isOnRoute) return session.launch.phase;
  if (session.flight === null) return session.hasLanded ? "landed" : "idle";
  if (session.flightMode !== "mission") return session.flightMode;
  if (session.outcome !== null) return "returning";
  return session.route && getNextRouteIndex(session, telemetry) > session.route.firstPhotoIndex
    ? "capturing"
    : "transit";
}

function getLineNumber(session, telemetry) {
  if (session.route === null || session.outcome !== null) return null;
  const { waypoints, firstPhotoIndex, lastPhotoIndex } = session.route;
  let routeIndex = Math.max(firstPhotoIndex, Math.min(lastPhotoIndex, getNextRouteIndex(session, telemetry)));
  while (!waypoints[routeIndex].takePhoto) routeIndex++;
  return waypoints[routeIndex].lineIndex + 1;
}

function getPlannedTimeLeftS(session) {
  if (session.outcome !== null) return 0;
  return (session.mission.projection.durationS * getRemainingPhotoCount(session)) / getPlannedPhotoCount(session);
}

function estimateOnGround(session) {
  const timeLeftS = Math.round(getPlannedTimeLeftS(session));
  return { timeLeftS, distanceFromHomeM: null, returnAtPct: getLowBatteryPct(session), willBatteryFinish: null };
}

/** Returns `{ timeLeftS, willBatteryFinish }` for an aircraft that has photos of its route left to take. */
function estimateRoute(session, telemetry, home, drainPctPerS) {
  const { route } = session;
  const nextRouteIndex = session.isOnRoute ? getNextRouteIndex(session, telemetry) : session.firstOpenRouteIndex;
  const routeDurationS = getRemainingDurationS(route, telemetry, nextRouteIndex);
  const captureDurationS = routeDurationS - route.remainingDurationsS[route.lastPhotoIndex];
  const lastReturnAtPct = getReturnAtPct({
    lowBatteryPct: getLowBatteryPct(session),
    distanceFromHomeM: getDistanceM(route.waypoints[route.lastPhotoIndex], home),
    drainPctPerS,
  });
  return {
    timeLeftS: routeDurationS + DESCENT_DURATION_S,
    willBatteryFinish: telemetry.batteryPct - captureDurationS * drainPctPerS > lastReturnAtPct,
  };
}

function estimateWithoutRoute(session, distanceFromHomeM) {
  return {
    timeLeftS: session.outcome === null ? getPlannedTimeLeftS(session) : getReturnDurationS(distanceFromHomeM),
    willBatteryFinish: session.outcome === "completed" ? true : null,
  };
}

function estimateInAir(session, telemetry, home) {
  const distanceFromHomeM = getDistanceM(telemetry, home);
  const drainPctPerS = getDrainPctPerS(session.droneModel, session.firstFlightSample ?? telemetry, telemetry);
  const { timeLeftS, willBatteryFinish } =
    session.outcome === null && session.route !== null
      ? estimateRoute(session, telemetry, home, drainPctPerS)
      : estimateWithoutRoute(session, distanceFromHomeM);
  const returnAtPct = getReturnAtPct({
    lowBatteryPct: getLowBatteryPct(session),
    distanceFromHomeM,
    drainPctPerS,
    aircraftEstimatePct: telemetry.returnBatteryPct,
  });
  return {
    timeLeftS: Math.round(timeLeftS),
    distanceFromHomeM: Math.round(distanceFromHomeM),
    returnAtPct,
    willBatteryFinish,
  };
}

/** Keeps the published array while its content is the same, so that the checklist does not render at 10 Hz. */
function getPreflightItems(session, state) {
  if (session.flight !== null) return state.preflightItems;
  const items = evaluatePreflight({
    connection: state.connection,
    health: state.health,
    telemetry: state.telemetry,
    isTelemetryStale: state.isTelemetryStale,
    droneModel: session.droneModel,
    photoCount: getRemainingPhotoCount(session),
    isFirstFlight: session.mission.state === "ready",
    lowBatteryPct: getLowBatteryPct(session),
  });
  return JSON.stringify(items) === JSON.stringify(state.preflightItems) ? state.preflightItems : items;
}

/** Returns the store fields that follow from `session` and from the link's fields in `state`. */
export function describeSession(session, state) {
  const { telemetry, health } = state;
  const isAirborne = session.flight !== null;
  const isLive = state.connection.status === "connected" && telemetry !== null && !state.isTelemetryStale;
  const hasPosition = telemetry !== null && telemetry.lat !== null && Boolean(health?.home);
  const phase = getPhase(session, telemetry);
  const remainingPhotoCount = getRemainingPhotoCount(session);
  const interruptedLaunchStep = phase === "idle" ? session.interruptedLaunchStep : null;
  const isRecovered = session.isRecovered && (phase !== "idle" || interruptedLaunchStep !== null);
  return {
    mission: session.mission,
    waypoints: session.waypoints,
    droneModel: session.droneModel,
    isGapReflight: session.isGapReflight,
    isResume: hasMissionStarted(session.mission),
    recoveredMissionId: isRecovered ? session.mission.id : null,
    interruptedLaunchStep,
    safetyProfile: session.safetyProfile,
    preflightItems: getPreflightItems(session, state),

    phase,
    isAirborne,
    isLinkLost: isAirborne && session.isReconciling,
    pauseReason: session.pauseReason,
    outcome: session.outcome,
    canResume: isLive && session.outcome === null && RESUMABLE_PHASES.includes(phase),

    photoCount: session.storedPhotoCount,
    plannedPhotoCount: getPlannedPhotoCount(session),
    remainingPhotoCount,
    nextPhotoNumber: remainingPhotoCount > 0 ? session.photoCountsBefore[getNextWaypointIndex(session)] + 1 : null,
    lastCapturedWaypointIndex: session.lastStoredWaypointIndex,
    gapWaypoints: session.gapWaypoints,
    lineNumber: getLineNumber(session, telemetry),
    lineCount: session.mission.projection.lineCount,

    batteryIndex: Math.max(1, session.batteryIndex),
    isBatterySwapped:
      !isAirborne &&
      isLive &&
      session.batteryIndex > 0 &&
      isDifferentBattery(session.lastFlownBattery, readBattery(health, telemetry)),
    ...(isAirborne && hasPosition ? estimateInAir(session, telemetry, health.home) : estimateOnGround(session)),
  };
}
