import { isStorageFull } from "../preflight.js";
import { recordEmergencyLanding } from "./flightLog.js";
import { isRouteMode } from "./flightTracker.js";

const RETRY_DELAY_MS = 3000;

/** `flightModes` are the modes in which the command has had its effect. */
const FLIGHT_COMMANDS = {
  pause: { linkCommand: "pause", flightModes: ["hovering"] },
  returnToHome: { linkCommand: "returnToHome", flightModes: ["returning", "landing", "onGround"] },
  emergencyLand: { linkCommand: "land", flightModes: ["landing", "onGround"] },
};

async function deliverCommand(context, { linkCommand, flightModes }) {
  try {
    await context.callLink(linkCommand);
  } catch (error) {
    // An acknowledgement can be lost, and an aircraft refuses what it is already doing.
    const sample = context.getLiveSample();
    if (!flightModes.includes(sample?.flightMode)) throw error;
  }
}

/**
 * Sends "pause", "returnToHome" or "emergencyLand" at once, cancelling any upload, and publishes the outcome as
 * `command`. Rejects with a FlightError when the aircraft did not accept it.
 */
export async function sendFlightCommand(context, name, { pauseReason, isAutomatic = false }) {
  const { session } = context;
  const intent = { pauseReason, flightModes: FLIGHT_COMMANDS[name].flightModes, isAccepted: false };
  context.latestIntent = intent;
  function publishStatus(status, error = null) {
    const command = { name, status, error: error && { code: error.code, params: error.params }, isAutomatic };
    context.publish(context.latestIntent === intent ? { command } : {});
  }

  session.launch?.cancellation.abort();
  const isStillOnGround = session.flight === null && !session.isRouteLoaded;
  if (isStillOnGround && context.getLiveSample()?.flightMode === "onGround") return publishStatus("accepted");

  session.commandIntent = intent;
  publishStatus("sending");
  try {
    await deliverCommand(context, FLIGHT_COMMANDS[name]);
  } catch (error) {
    if (session.commandIntent === intent) session.commandIntent = null;
    publishStatus("failed", error);
    throw error;
  }
  intent.isAccepted = true;
  // Telemetry that has already shown the change does not show it again, so the intent has no further use.
  if (session.commandIntent === intent && intent.flightModes.includes(session.flightMode)) session.commandIntent = null;
  if (name === "emergencyLand" && session.flight !== null) recordEmergencyLanding(context);
  publishStatus("accepted");
}

/** Resolves to whether the command was accepted. The pilot learns of a failure from the published `command`. */
function sendAutomaticCommand(context, name, pauseReason) {
  return sendFlightCommand(context, name, { pauseReason, isAutomatic: true }).then(
    () => true,
    () => false,
  );
}

async function returnForLowBattery(context) {
  const { session, clock } = context;
  session.lowBatteryReturnAfter = Infinity;
  if (session.isOnRoute) {
    const pausing = sendAutomaticCommand(context, "pause", "lowBattery");
    const pauseIntent = context.latestIntent;
    await pausing;
    const isOverridden = context.latestIntent !== pauseIntent || !canCommandReturn(session);
    if (isOverridden) {
      session.lowBatteryReturnAfter = clock.now() + RETRY_DELAY_MS;
      return;
    }
  }
  const isAccepted = await sendAutomaticCommand(context, "returnToHome", "lowBattery");
  if (!isAccepted) session.lowBatteryReturnAfter = clock.now() + RETRY_DELAY_MS;
}

/** The app never takes the aircraft from a pilot who is flying it by hand, or out of a landing. */
function canCommandReturn({ flightMode, pauseReason }) {
  return (isRouteMode(flightMode) || flightMode === "hovering") && pauseReason !== "emergency";
}

/** Takes the aircraft off a route that it must not fly: that of an aborted mission, or any with a full card. */
function interruptInvalidRoute(context, health) {
  const { session, clock } = context;
  if (!isRouteMode(session.flightMode) || session.commandIntent !== null || clock.now() < session.routeStopAfter)
    return;
  const isAborted = session.outcome === "aborted" && session.pauseReason !== "emergency";
  const isCardFull = session.isOnRoute && health !== null && isStorageFull(health, session.droneModel);
  if (!isAborted && !isCardFull) return;
  session.routeStopAfter = clock.now() + RETRY_DELAY_MS;
  if (isAborted) sendAutomaticCommand(context, "returnToHome", "rth");
  else sendAutomaticCommand(context, "pause", "storageFull");
}

/** Sends the commands that need no tap. */
export function applyFlightRules(context, sample) {
  const { session, store, clock } = context;
  const { returnAtPct, health, command } = store.getState();
  if (session.flight === null || command?.status === "sending") return;

  if (sample.batteryPct > returnAtPct) interruptInvalidRoute(context, health);
  else if (canCommandReturn(session) && clock.now() >= session.lowBatteryReturnAfter) returnForLowBattery(context);
}
