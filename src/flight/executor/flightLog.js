/** Changes to a session that are also written to the database. Each write is one transaction, in the write queue. */
import { isDifferentBattery } from "../battery.js";
import { canTransition } from "../missionState.js";
import { findGapWaypoints } from "../summarizeMission.js";
import { BATTERY_KEY, getNextWaypointIndex, getPlannedPhotoCount, RECOVERY_KEY, ROUTE_KEY } from "./session.js";

const END_REASONS = {
  userPause: "userPause",
  takeOver: "userPause",
  storageFull: "userPause",
  lowBattery: "lowBattery",
  rth: "rth",
  controllerRth: "rth",
  linkLost: "linkLost",
  emergency: "emergency",
};

export function createRecoveryRecord({ mission, isGapReflight, flight, pauseReason, outcome }) {
  return { missionId: mission.id, isGapReflight, flightId: flight?.id ?? null, pauseReason, outcome };
}

function getMissionProgress({ mission, resumeWaypointIndex }) {
  return { state: mission.state, resumeWaypointIndex, homeLat: mission.homeLat, homeLon: mission.homeLon };
}

function getRelatedWrites(session) {
  const localValues = { [RECOVERY_KEY]: createRecoveryRecord(session), [BATTERY_KEY]: session.lastFlownBattery };
  return session.isGapReflight ? { localValues } : { localValues, missionProgress: getMissionProgress(session) };
}

/** A gap re-flight leaves the mission's state alone. */
function changeMissionState(session, state, changes = {}) {
  if (session.isGapReflight || !canTransition(session.mission.state, state)) return;
  session.mission = { ...session.mission, ...changes, state, resumeWaypointIndex: session.resumeWaypointIndex };
}

function saveProgress({ session, repositories, writeQueue }) {
  const { flight, mission } = session;
  const relatedWrites = getRelatedWrites(session);
  if (flight !== null) {
    writeQueue.enqueue(() => repositories.flights.update(flight.id, {}, relatedWrites));
  } else if (relatedWrites.missionProgress) {
    writeQueue.enqueue(() => repositories.missions.updateProgress(mission.id, relatedWrites.missionProgress));
  }
}

function getEndReason({ pauseReason, outcome }) {
  return outcome === "completed" && pauseReason !== "emergency" ? "completed" : END_REASONS[pauseReason];
}

function endFlightRow({ session, repositories, writeQueue }, endedAt, relatedWrites) {
  const { id, startedAt } = session.flight;
  const changes = { endedAt: Math.max(startedAt, endedAt), endReason: getEndReason(session) };
  writeQueue.enqueue(() => repositories.flights.update(id, changes, relatedWrites));
  session.flight = null;
}

/** Returns the `{ serial, batteryPct }` reading of the battery that is in the aircraft. */
export function readBattery(health, sample) {
  return { serial: health?.batterySerial ?? null, batteryPct: sample.batteryPct };
}

/** Begins a Flight row at `sample`. After a pause in the air the previous row ends at the same moment. */
export function beginFlight(context, sample) {
  const { session, repositories, writeQueue, store } = context;
  const { health } = store.getState();
  const battery = readBattery(health, sample);
  const isTakeOff = session.flight === null;
  if (!isTakeOff) endFlightRow(context, sample.t);
  else if (session.batteryIndex === 0 || isDifferentBattery(session.lastFlownBattery, battery)) session.batteryIndex++;

  const flight = {
    id: context.createId(),
    missionId: session.mission.id,
    projectId: session.mission.projectId,
    batteryIndex: session.batteryIndex,
    startedAt: sample.t,
    startWaypoint: getNextWaypointIndex(session),
    photosTaken: 0,
    areaM2: 0,
    plannedDurationS: 0,
    gsdCm: session.mission.projection.gsdCm,
    isGapReflight: session.isGapReflight,
  };
  // A mission can be aborted between the start command and the take-off that follows it.
  const isOnRoute = session.outcome === null;
  Object.assign(session, { flight, isOnRoute, pauseReason: isOnRoute ? null : "rth", lowBatteryReturnAfter: 0 });
  session.lastFlownBattery = { missionId: session.mission.id, ...battery };
  if (isTakeOff) session.firstFlightSample = sample;
  changeMissionState(session, "inProgress", health?.home ? { homeLat: health.home.lat, homeLon: health.home.lon } : {});

  const relatedWrites = { ...getRelatedWrites(session), checklistResults: session.checklistResults };
  session.checklistResults = [];
  writeQueue.enqueue(() => repositories.flights.start(flight, relatedWrites));
}

/** Records that the aircraft has left the route, or why it is now off it. */
export function pauseFlight(context, pauseReason) {
  Object.assign(context.session, { isOnRoute: false, pauseReason });
  changeMissionState(context.session, "paused");
  saveProgress(context);
}

function setOutcome(session, outcome) {
  if (session.outcome !== null) return;
  Object.assign(session, { isOnRoute: false, outcome });
  changeMissionState(session, outcome);
}

/** Ends the mission or the gap re-flight as "completed" or "aborted". The first outcome stands. */
export function finishMission(context, outcome) {
  setOutcome(context.session, outcome);
  saveProgress(context);
}

export function recordEmergencyLanding(context) {
  context.session.pauseReason = "emergency";
  finishMission(context, "aborted");
}

/** Ends the open Flight row at the last moment that the aircraft was seen in the air. */
export function endFlight(context) {
  const { session } = context;
  const relatedWrites = getRelatedWrites(session);
  Object.assign(relatedWrites.localValues, { [RECOVERY_KEY]: null, [ROUTE_KEY]: null });
  endFlightRow(context, session.lastAirborneAt, relatedWrites);
  Object.assign(session, { isRouteLoaded: false, hasLanded: true, flightMode: "onGround", commandIntent: null });
}

function captureWaypoint(session, waypointIndex) {
  const { areaM2, durationS } = session.mission.projection;
  const plannedPhotoCount = getPlannedPhotoCount(session);
  session.capturedIndexes.add(waypointIndex);
  session.flight = {
    ...session.flight,
    endWaypoint: waypointIndex,
    areaM2: session.flight.areaM2 + areaM2 / plannedPhotoCount,
    plannedDurationS: session.flight.plannedDurationS + durationS / plannedPhotoCount,
  };
  if (!session.isGapReflight) session.resumeWaypointIndex = Math.max(session.resumeWaypointIndex, waypointIndex + 1);
  if (session.mission.state === "paused") {
    session.mission = { ...session.mission, resumeWaypointIndex: session.resumeWaypointIndex };
  }
  if (waypointIndex === session.route.waypoints[session.route.lastPhotoIndex].index) setOutcome(session, "completed");
}

/** Replaces `gapWaypoints` only when it changes, because the map redraws it by identity. */
function countStoredPhoto(session, waypointIndex) {
  session.storedPhotoCount++;
  if (session.isGapReflight) {
    session.gapWaypoints = session.gapWaypoints.filter((waypoint) => waypoint.index !== waypointIndex);
    return;
  }
  const skippedWaypoints = session.waypoints.slice(session.lastStoredWaypointIndex + 1, waypointIndex);
  const newGaps = findGapWaypoints(skippedWaypoints, session.capturedIndexes);
  if (newGaps.length > 0) session.gapWaypoints = session.gapWaypoints.concat(newGaps);
  session.lastStoredWaypointIndex = Math.max(session.lastStoredWaypointIndex, waypointIndex);
}

function createPhotoBatch({ session, repositories, publish }) {
  const batch = { photos: [], flight: null, relatedWrites: null, write };
  async function write() {
    await repositories.flights.confirmPhotos(batch.photos, batch.flight, batch.relatedWrites);
    for (const photo of batch.photos) {
      if (photo.waypointIndex !== null) countStoredPhoto(session, photo.waypointIndex);
    }
    publish();
  }
  return batch;
}

/**
 * Stores a photo of the open flight, and counts it for the screen once it is committed. Photos that arrive while the
 * database is busy share one transaction, so that a slow database does not fall further and further behind.
 */
export function recordPhoto(context, photoFields) {
  const { session, writeQueue } = context;
  const photo = { ...photoFields, flightId: session.flight.id, index: session.flight.photosTaken };
  session.flight = { ...session.flight, photosTaken: photo.index + 1 };
  if (photo.waypointIndex !== null) captureWaypoint(session, photo.waypointIndex);

  const lastBatch = session.photoBatch;
  const canJoin = lastBatch !== null && writeQueue.isLastWaiting(lastBatch.write);
  const batch = canJoin ? lastBatch : createPhotoBatch(context);
  batch.photos.push(photo);
  Object.assign(batch, { flight: session.flight, relatedWrites: getRelatedWrites(session) });
  session.photoBatch = batch;
  if (!canJoin) writeQueue.enqueue(batch.write);
}
