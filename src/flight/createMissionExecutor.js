import { applySafety, resetSafetyCheck } from "./executor/aircraftSetup.js";
import { cancelCalibration, startCalibration } from "./executor/calibration.js";
import { createExecutorContext } from "./executor/executorContext.js";
import { sendFlightCommand } from "./executor/flightCommands.js";
import { launchMission } from "./executor/launch.js";
import { monitorLink } from "./executor/linkMonitor.js";
import { abortMission, closeMission, connectDrone, openMission, recoverMission } from "./executor/missionLifecycle.js";
import { FlightError } from "./FlightError.js";

/**
 * Creates the object that flies missions. It lives outside React, and publishes to the zustand `store`. Each operation
 * resolves to `{ error }`, where `error` is null or `{ code, params }`, and never rejects. See docs/flight.md.
 *
 * @param {object} dependencies
 * @param {import("../drone/droneLink.js").DroneLink} dependencies.droneLink
 * @param {object} dependencies.repositories
 * @param {{ now: Function, setTimeout: Function, clearTimeout: Function }} dependencies.clock
 * @param {() => string} dependencies.createId
 * @param {(error: Error) => void} dependencies.reportError Receives unexpected errors.
 */
export function createMissionExecutor(dependencies) {
  const context = createExecutorContext(dependencies);
  let stopMonitoring = null;
  let lastSessionChange = Promise.resolve();

  async function runOperation(operation) {
    try {
      await operation();
      return { error: null };
    } catch (error) {
      return { error: context.describeError(error) };
    }
  }

  /** Opening and closing run one at a time, because screens mount and unmount without waiting for each other. */
  function changeSession(operation) {
    lastSessionChange = lastSessionChange.then(() => runOperation(operation));
    return lastSessionChange;
  }

  function runOnMission(operation) {
    return runOperation(() => {
      if (context.session === null) throw new FlightError("missionNotFound");
      return operation();
    });
  }

  const sendCommand = (name, pauseReason) => runOnMission(() => sendFlightCommand(context, name, { pauseReason }));

  return {
    store: context.store,

    /** Starts listening to the link, and returns to a flight during which the app was killed. */
    start() {
      context.isStopped = false;
      stopMonitoring = monitorLink(context);
      return changeSession(() => recoverMission(context));
    },
    /** Stops listening, writing and sending. The aircraft carries on, as it does when the app is killed. */
    stop() {
      context.isStopped = true;
      stopMonitoring();
    },

    open: (target) => changeSession(() => openMission(context, target)),
    close: () => changeSession(() => closeMission(context)),
    connect: () => runOperation(() => connectDrone(context)),

    /** Sets the local legal maximum altitude in metres, which the safety rules enforce. */
    setAltitudeLimit(altitudeLimitM) {
      context.altitudeLimitM = altitudeLimitM;
    },
    setManualCheck(key, isChecked) {
      context.publish({ manualChecks: { ...context.store.getState().manualChecks, [key]: isChecked } });
    },
    startCalibration: (sensor) => runOperation(() => startCalibration(context, sensor)),
    cancelCalibration: () => runOperation(() => cancelCalibration(context)),
    applySafety: (profile) => runOnMission(() => applySafety(context, profile)),
    resetSafetyCheck: () => resetSafetyCheck(context),

    takeOff: (options) => runOnMission(() => launchMission(context, { ...options, isFromWizard: true })),
    resume: (options) => runOnMission(() => launchMission(context, { ...options, isFromWizard: false })),
    pause: () => sendCommand("pause", "userPause"),
    returnToHome: () => sendCommand("returnToHome", "rth"),
    emergencyLand: () => sendCommand("emergencyLand", "emergency"),
    abort: () => runOnMission(() => abortMission(context)),
  };
}
