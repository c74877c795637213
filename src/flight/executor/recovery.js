import { indexRoute, unpackRoute } from "../route.js";
import { RECENT_FILE_NUMBER_COUNT } from "./flightTracker.js";
import { getNextWaypointIndex, loadSession, RECOVERY_KEY, ROUTE_KEY } from "./session.js";

function restoreRoute(session, { waypoints, checklistResults }) {
  session.route = indexRoute(unpackRoute(waypoints, session.waypoints), session.mission.projection.speedMs);
  session.isRouteLoaded = true;
  session.firstOpenRouteIndex = Math.max(
    0,
    session.route.waypoints.findIndex(({ index }) => index !== null && index >= getNextWaypointIndex(session)),
  );
  if (session.flight === null) session.checklistResults = checklistResults;
}

function restoreFlight(session, flight, photos, { pauseReason, outcome }) {
  const isOnRoute = pauseReason === null && outcome === null;
  Object.assign(session, {
    flight,
    isOnRoute,
    pauseReason,
    outcome,
    isReconciling: true,
    flightMode: isOnRoute ? "mission" : "hovering",
    lastAirborneAt: photos.at(-1)?.takenAt ?? flight.startedAt,
    recentFileNumbers: photos.slice(-RECENT_FILE_NUMBER_COUNT).map((photo) => photo.fileNumber),
  });
}

/** Returns the session of a flight or a take-off during which the app was killed, or null if there was none. */
export async function loadInterruptedSession(repositories) {
  const record = await repositories.localValues.get(RECOVERY_KEY);
  if (record === null || (await repositories.missions.get(record.missionId)) === null) return null;
  const session = await loadSession(repositories, record);
  session.isRecovered = true;
  const flight = record.flightId === null ? null : await repositories.flights.get(record.flightId);
  const routeRecord = await repositories.localValues.get(ROUTE_KEY);
  if (flight?.endedAt === null)
    restoreFlight(session, flight, await repositories.photos.listByFlight(flight.id), record);
  if (routeRecord !== null) restoreRoute(session, routeRecord);
  // The start command is sent only after the route is committed.
  if (record.flightId === null) session.interruptedLaunchStep = routeRecord === null ? "upload" : "start";
  return session;
}

/** Enqueues the removal of the records that `loadInterruptedSession` reads. */
export function removeRecoveryRecords({ repositories, writeQueue }) {
  writeQueue.enqueue(() => repositories.localValues.remove(RECOVERY_KEY));
  writeQueue.enqueue(() => repositories.localValues.remove(ROUTE_KEY));
}
