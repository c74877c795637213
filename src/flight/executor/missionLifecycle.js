/** Opening, recovering, aborting and closing the executor's one session. */
import { FlightError } from "../FlightError.js";
import { canFlyMission, hasMissionStarted } from "../missionState.js";
import { sendFlightCommand } from "./flightCommands.js";
import { endFlight, finishMission, pauseFlight } from "./flightLog.js";
import { CLOSED_MISSION_STATE } from "./flightStore.js";
import { loadInterruptedSession, removeRecoveryRecords } from "./recovery.js";
import { getRemainingPhotoCount, loadSession } from "./session.js";

function replaceSession(context, session) {
  context.session = session;
  context.publish(CLOSED_MISSION_STATE);
}

export async function connectDrone({ session, callLink }) {
  await callLink(
    "connect",
    session ? { droneModelId: session.droneModel.id, waypoints: session.waypoints } : undefined,
  );
}

function requireFlyable(session) {
  const { mission, isGapReflight } = session;
  if (mission.deletedAt !== null) throw new FlightError("missionNotFound");
  const isFlyable = isGapReflight ? mission.state === "completed" : canFlyMission(mission);
  if (!isFlyable || !session.droneModel) throw new FlightError("missionNotFlyable", { state: mission.state });
  if (getRemainingPhotoCount(session) === 0) throw new FlightError("noGaps");
}

export async function openMission(context, { missionId, isGapReflight = false }) {
  const current = context.session;
  if (current !== null && (current.flight !== null || current.launch !== null)) {
    if (current.mission.id === missionId) return;
    throw new FlightError("anotherMissionInFlight", { missionId: current.mission.id });
  }
  await closeMission(context);
  await context.writeQueue.flush();
  const session = await loadSession(context.repositories, { missionId, isGapReflight });
  requireFlyable(session);
  replaceSession(context, session);
  await connectDrone(context);
}

export async function recoverMission(context) {
  if (context.session !== null) return;
  const session = await loadInterruptedSession(context.repositories);
  if (session === null) return;
  replaceSession(context, session);
  await connectDrone(context);
}

export async function abortMission(context) {
  const { session } = context;
  if (session.isOnRoute) throw new FlightError("busy");
  if (session.outcome !== null || !(session.isGapReflight || hasMissionStarted(session.mission))) {
    throw new FlightError("missionNotFlyable", { state: session.mission.state });
  }
  session.launch?.cancellation.abort();
  finishMission(context, "aborted");
  context.publish();
  if (session.flight !== null && session.flightMode === "hovering") {
    await sendFlightCommand(context, "returnToHome", { pauseReason: "rth" });
  }
  await context.writeQueue.flush();
}

/** Closes the session. With the link lost this ends the open Flight row, because no landing will be seen. */
export async function closeMission(context) {
  const { session, writeQueue } = context;
  if (session === null) return;
  const isStarting = session.launch !== null && session.isRouteLoaded;
  if (isStarting || (session.flight !== null && !session.isReconciling)) throw new FlightError("droneAirborne");

  session.launch?.cancellation.abort();
  if (session.isOnRoute) pauseFlight(context, "linkLost");
  if (session.flight !== null) endFlight(context);
  removeRecoveryRecords(context);
  replaceSession(context, null);
  await writeQueue.flush();
}
