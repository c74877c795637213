/** Take-off and resume: the checks, the upload and the start. */
import { getDistanceM } from "../../planning/geodesy.js";
import { PlanningError } from "../../planning/PlanningError.js";
import { createTransitPlanner } from "../../planning/transit.js";
import { FlightError } from "../FlightError.js";
import { getFailedItems, isStorageFull, MANUAL_CHECK_KEYS, toChecklistResults } from "../preflight.js";
import { indexRoute, packRoute, planRoute } from "../route.js";
import { toSafetySettings } from "../safety.js";
import { configureAircraft, requireSafeProfile } from "./aircraftSetup.js";
import { createRecoveryRecord } from "./flightLog.js";
import { removeRecoveryRecords } from "./recovery.js";
import { getRemainingWaypoints, RECOVERY_KEY, ROUTE_KEY } from "./session.js";

const MAX_HOME_SHIFT_M = 30;
/** Time for telemetry to show a start that the aircraft has acknowledged. */
const START_CONFIRMATION_TIMEOUT_MS = 10_000;

function requireReadyOnGround({ store }) {
  const { preflightItems, telemetry } = store.getState();
  const itemKeys = getFailedItems(preflightItems).map((item) => item.key);
  if (itemKeys.length > 0) throw new FlightError("preflightFailed", { itemKeys });
  if (telemetry.flightMode !== "onGround") throw new FlightError("droneAirborne");
}

function requireReadyInAir({ session, store, getLiveSample }) {
  const { returnAtPct, health } = store.getState();
  const sample = getLiveSample();
  if (sample === null || sample.lat === null || !health?.home)
    throw new FlightError("notConnected", { command: "resume" });
  if (sample.flightMode !== "hovering" && sample.flightMode !== "manual") throw new FlightError("busy");
  if (sample.batteryPct <= returnAtPct)
    throw new FlightError("batteryLow", { batteryPct: sample.batteryPct, returnAtPct });
  if (isStorageFull(health, session.droneModel)) throw new FlightError("storageFull");
}

/** Altitudes are relative to the take-off point, so another one may put the mission at another height. */
function requireSameHome({ session: { mission }, store }) {
  if (mission.homeLat === null) return;
  const distanceM = getDistanceM({ lat: mission.homeLat, lon: mission.homeLon }, store.getState().health.home);
  if (distanceM > MAX_HOME_SHIFT_M) throw new FlightError("homeMoved", { distanceM });
}

async function requireUnchangedMission({ session, repositories, writeQueue }) {
  await writeQueue.flush();
  const stored = await repositories.missions.get(session.mission.id);
  const isUnchanged =
    stored?.deletedAt === null &&
    stored.planVersion === session.mission.planVersion &&
    stored.state === session.mission.state &&
    stored.resumeWaypointIndex === session.resumeWaypointIndex;
  if (!isUnchanged) throw new FlightError("missionChanged");
}

/** Runs between the steps of a launch: the pilot, the controller or a late photo may have ended it meanwhile. */
function requireLaunchToContinue(context) {
  const { launch, outcome } = context.session;
  if (launch.cancellation.signal.aborted || outcome !== null) throw new FlightError("cancelled");
  if (launch.isFromGround) requireReadyOnGround(context);
  else requireReadyInAir(context);
}

async function uploadRoute(context) {
  const { session, store, repositories, writeQueue } = context;
  const { mission, launch, safetyProfile } = session;
  const { health, telemetry } = store.getState();
  const position = launch.isFromGround ? health.home : telemetry;
  const waypoints = planRoute({ mission, waypoints: getRemainingWaypoints(session), home: health.home, position });
  const { speedMs } = mission.projection;

  session.isRouteLoaded = false;
  launch.phase = "uploading";
  context.publish({ uploadFraction: 0 });
  const recoveryRecord = createRecoveryRecord(session);
  writeQueue.enqueue(() => repositories.localValues.remove(ROUTE_KEY));
  writeQueue.enqueue(() => repositories.localValues.set(RECOVERY_KEY, recoveryRecord));
  await context.callLink(
    "uploadWaypoints",
    { waypoints, speedMs, safetyProfile: toSafetySettings(safetyProfile) },
    { signal: launch.cancellation.signal, onProgress: (uploadFraction) => context.publish({ uploadFraction }) },
  );

  // Committed before the start, so that an app killed at any later moment can match the photos of this route.
  const routeRecord = { waypoints: packRoute(waypoints), checklistResults: session.checklistResults };
  writeQueue.enqueue(() => repositories.localValues.set(ROUTE_KEY, routeRecord));
  await writeQueue.flush();

  requireLaunchToContinue(context);
  Object.assign(session, { route: indexRoute(waypoints, speedMs), isRouteLoaded: true, firstOpenRouteIndex: 0 });
}

/** Sends the command and resolves when a new Flight row begins, whether or not the acknowledgement arrives. */
async function startFlight({ session, store, clock, callLink }, linkCommand, argument) {
  const previousFlightId = session.flight?.id;
  const { signal } = session.launch.cancellation;
  let unsubscribe, timerId;
  session.commandIntent = null;
  try {
    await new Promise((resolve, reject) => {
      const rejectWithTimeout = () => reject(new FlightError("timeout", { command: linkCommand }));
      const startTimer = () => (timerId = clock.setTimeout(rejectWithTimeout, START_CONFIRMATION_TIMEOUT_MS));
      unsubscribe = store.subscribe(
        () => session.flight !== null && session.flight.id !== previousFlightId && resolve(),
      );
      signal.addEventListener("abort", () => reject(new FlightError("cancelled", { command: linkCommand })));
      callLink(linkCommand, argument).then(startTimer, reject);
    });
  } catch (error) {
    if (error.code === "refused") session.isRouteLoaded = false;
    throw error;
  } finally {
    unsubscribe();
    clock.clearTimeout(timerId);
  }
}

async function launchFromGround(context, { isHomeConfirmed, manualCheckKeys }) {
  const { session, store } = context;
  requireReadyOnGround(context);
  if (session.safetyProfile === null) throw new FlightError("safetyNotConfirmed");
  requireSafeProfile(context, session.safetyProfile);
  if (!isHomeConfirmed) requireSameHome(context);
  await requireUnchangedMission(context);
  await configureAircraft(context, session.safetyProfile);
  requireLaunchToContinue(context);

  session.checklistResults = toChecklistResults(store.getState().preflightItems, manualCheckKeys);
  // A formatted card starts its file numbers again.
  session.recentFileNumbers = [];
  await uploadRoute(context);
  await startFlight(context, "start");
}

/** Returns the route index at which the loaded route can continue with a straight leg, or null if it needs an upload. */
function findResumeRouteIndex({ session, store }) {
  if (!session.isRouteLoaded || session.isGapReflight) return null;
  const [nextWaypoint] = getRemainingWaypoints(session);
  if (createTransitPlanner(session.mission)(store.getState().telemetry, nextWaypoint).length > 0) return null;
  return session.route.waypoints.findIndex((waypoint) => waypoint.index === nextWaypoint.index);
}

async function launchFromAir(context) {
  requireReadyInAir(context);
  const routeIndex = findResumeRouteIndex(context);
  if (routeIndex === null) {
    await uploadRoute(context);
    await startFlight(context, "start");
  } else {
    context.session.firstOpenRouteIndex = routeIndex;
    await startFlight(context, "resume", routeIndex);
  }
}

function requireWizardSteps({ store }) {
  const { manualChecks, safetyCheck } = store.getState();
  if (!MANUAL_CHECK_KEYS.every((key) => manualChecks[key])) throw new FlightError("manualChecksIncomplete");
  if (safetyCheck.status !== "confirmed") throw new FlightError("safetyNotConfirmed");
}

/**
 * Flies what remains of the session's mission, from the ground or from a hover. `isFromWizard` is true for a take-off
 * after the pre-flight screens, and false for a resume. A failure is also published as `launchError`.
 */
export async function launchMission(context, { isFromWizard, isHomeConfirmed = false }) {
  const { session } = context;
  if (session.launch !== null || session.isOnRoute) throw new FlightError("busy");
  session.launch = { phase: "preparing", isFromGround: session.flight === null, cancellation: new AbortController() };
  context.publish({ launchError: null, command: null });
  let launchError = null;
  try {
    if (session.outcome !== null) throw new FlightError("missionNotFlyable", { state: session.mission.state });
    const hasNeverFlown = session.pauseReason === null && session.mission.state !== "paused";
    if (isFromWizard || hasNeverFlown) requireWizardSteps(context);
    const manualCheckKeys = isFromWizard ? MANUAL_CHECK_KEYS : [];
    // The mission can be closed during a launch, which must then find its own session cancelled.
    const launchContext = { ...context };
    if (session.launch.isFromGround) await launchFromGround(launchContext, { isHomeConfirmed, manualCheckKeys });
    else await launchFromAir(launchContext);
  } catch (error) {
    launchError = context.describeError(error instanceof PlanningError ? new FlightError("noTransitRoute") : error);
  }
  session.launch = null;
  if (context.session === session) {
    const hasStayedOnGround = session.flight === null && !session.isRouteLoaded;
    if (hasStayedOnGround) removeRecoveryRecords(context);
    context.publish({ launchError });
  }
  if (launchError !== null) throw new FlightError(launchError.code, launchError.params);
}
