/**
 * Derives the mission's progress from what the aircraft reports. A command only leaves an intent, which names the
 * reason for the change that follows it, so a lost acknowledgement, the controller and a restart are all handled alike.
 */
import { getShutterSample, matchPhoto } from "../matchPhoto.js";
import {
  beginFlight,
  endFlight,
  finishMission,
  pauseFlight,
  readBattery,
  recordEmergencyLanding,
  recordPhoto,
} from "./flightLog.js";

export const RECENT_FILE_NUMBER_COUNT = 64;

export const isRouteMode = (flightMode) => flightMode === "takingOff" || flightMode === "mission";

/** Returns why the aircraft has entered `flightMode`, or null when the reason for its earlier pause still holds. */
function getPauseReason(session, flightMode) {
  const intent = session.commandIntent;
  if (intent?.flightModes.includes(flightMode)) return intent.pauseReason;
  // An aircraft may stop for a moment before it returns or lands. The mission is not aborted until it does land.
  if (intent && flightMode === "hovering") return intent.pauseReason === "emergency" ? "userPause" : intent.pauseReason;
  if (flightMode === "manual") return "takeOver";
  if (session.isReconciling) return session.isOnRoute ? "linkLost" : null;
  if (flightMode === "returning") return "controllerRth";
  const isEndOfReturn = flightMode === "onGround" || (flightMode === "landing" && session.flightMode === "returning");
  return isEndOfReturn && !session.isOnRoute ? null : "takeOver";
}

function trackModeChange(context, sample) {
  const { session } = context;
  if (isRouteMode(sample.flightMode)) {
    if (!session.isOnRoute && session.outcome === null) beginFlight(context, sample);
    return;
  }
  const pauseReason = getPauseReason(session, sample.flightMode);
  if (pauseReason === "emergency") recordEmergencyLanding(context);
  else if (pauseReason !== null && session.outcome === null) pauseFlight(context, pauseReason);
  const intent = session.commandIntent;
  const isIntentExpired =
    intent?.isAccepted && (sample.flightMode !== "hovering" || intent.flightModes.includes("hovering"));
  if (isIntentExpired) session.commandIntent = null;
}

/** Completes a mission whose last photo was not confirmed. A lagging route index stops short of the route's end. */
function hasFlownLastPhoto({ isRouteLoaded, route, commandIntent }, { routeIndex, flightMode }) {
  if (!isRouteLoaded || routeIndex === null) return false;
  const isReturningByItself = flightMode === "returning" && commandIntent === null;
  return routeIndex > route.lastPhotoIndex || (routeIndex === route.lastPhotoIndex && isReturningByItself);
}

/** Updates the session from one telemetry sample. */
export function trackSample(context, sample) {
  const { session, store } = context;
  const isAirborne = sample.flightMode !== "onGround";
  if (session.flight === null) {
    // A take-off on the sticks, after a start that failed, is not a flight of this mission.
    if (sample.flightMode === "manual") session.isRouteLoaded = false;
    if (!isAirborne || !session.isRouteLoaded) return;
    beginFlight(context, sample);
  }

  if (session.outcome === null && hasFlownLastPhoto(session, sample)) finishMission(context, "completed");

  if (sample.flightMode !== session.flightMode || session.isReconciling) trackModeChange(context, sample);
  Object.assign(session, { flightMode: sample.flightMode, isReconciling: false });
  if (!isAirborne) {
    endFlight(context);
    // The reason why a resume failed in the air does not apply on the ground.
    return context.publish({ telemetry: sample, launchError: null });
  }

  session.lastAirborneAt = sample.t;
  session.firstFlightSample ??= sample;
  session.lastFlownBattery = { missionId: session.mission.id, ...readBattery(store.getState().health, sample) };
}

/** Pauses the mission. The next sample decides whether the aircraft did stop. */
export function trackLinkLoss(context) {
  const { session } = context;
  if (session.flight === null) return;
  session.isReconciling = true;
  if (session.isOnRoute) pauseFlight(context, "linkLost");
}

function matchWaypointIndex(session, sample) {
  const routeIndex = session.route && matchPhoto(session.route.waypoints, sample, session.firstOpenRouteIndex);
  if (routeIndex === null) return null;
  session.firstOpenRouteIndex = routeIndex + 1;
  const waypointIndex = session.route.waypoints[routeIndex].index;
  return session.capturedIndexes.has(waypointIndex) ? null : waypointIndex;
}

/** Stores a reported photo. One that was taken without telemetry has no position to store, and leaves a gap. */
export function trackPhoto(context, { fileNumber, fileName, takenAt }) {
  const { session, recentSamples } = context;
  const sample = getShutterSample(recentSamples, takenAt);
  if (session.flight === null || sample === null || session.recentFileNumbers.includes(fileNumber)) return;
  session.recentFileNumbers = [...session.recentFileNumbers.slice(1 - RECENT_FILE_NUMBER_COUNT), fileNumber];

  const { lat, lon, altM, headingDeg, gimbalPitchDeg: pitchDeg } = sample;
  const waypointIndex = matchWaypointIndex(session, sample);
  recordPhoto(context, { lat, lon, altM, pitchDeg, headingDeg, takenAt, waypointIndex, fileName, fileNumber });
}
