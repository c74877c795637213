import { DroneLinkError, splitIntoChunks } from "../../src/drone/droneLink.js";
import { flyRoute, isAirborne, isFlyingRoute, loadRoute } from "./aircraft.js";
import { consumeFault, hasFault } from "./simulatorState.js";

const ACKNOWLEDGEMENT_DELAY_MS = 80;
const CHUNK_UPLOAD_MS = 120;
const COMMAND_LOG_LENGTH = 200;
const WRONG_READ_BACK_OFFSET_M = 10;

const waitForever = () => new Promise(() => {});

function refuseUnless(isAllowed, reason) {
  if (!isAllowed) throw new DroneLinkError("refused", `Simulated aircraft refused the command: ${reason}`);
}

/** Returns the commands of a DroneLink driver, acting on the simulator's `state` and subject to its command faults. */
export function createSimulatedCommands({ state, clock }) {
  const wait = (durationMs) => new Promise((resolve) => clock.setTimeout(resolve, durationMs));

  function changeFlightMode(flightMode) {
    refuseUnless(isAirborne(state.aircraft), "the aircraft is on the ground");
    state.aircraft.flightMode = flightMode;
  }

  const commands = {
    async uploadWaypoints({ waypoints, speedMs }, { onProgress, signal }) {
      refuseUnless(!isFlyingRoute(state.aircraft), "a route is being flown");
      loadRoute(state.aircraft, null);
      const chunks = splitIntoChunks(waypoints);
      for (let chunkIndex = 0; chunkIndex < chunks.length; chunkIndex++) {
        await wait(CHUNK_UPLOAD_MS);
        if (signal.aborted) return;
        onProgress((chunkIndex + 1) / chunks.length);
      }
      state.chunkSizes = chunks.map((chunk) => chunk.length);
      loadRoute(state.aircraft, { waypoints: chunks.flat(), speedMs });
    },
    start() {
      refuseUnless(state.aircraft.route !== null, "no route is uploaded");
      refuseUnless(!isFlyingRoute(state.aircraft), "a route is being flown");
      refuseUnless(!hasFault(state, "compassError"), "compass error");
      state.autoSwapAt = null;
      flyRoute(state.aircraft, 0);
    },
    resume(routeIndex) {
      refuseUnless(isAirborne(state.aircraft), "the aircraft is on the ground");
      refuseUnless(state.aircraft.route?.waypoints[routeIndex], `no waypoint at routeIndex=${routeIndex}`);
      flyRoute(state.aircraft, routeIndex);
    },
    pause: () => changeFlightMode("hovering"),
    returnToHome: () => changeFlightMode("returning"),
    land: () => changeFlightMode("landing"),
    setSafety({ rthAltM, lowBatteryPct, maxDistanceM, signalLossAction }) {
      state.aircraft.safety = { rthAltM, lowBatteryPct, maxDistanceM, signalLossAction };
    },
    readSafety() {
      const { safety } = state.aircraft;
      return { ...safety, rthAltM: safety.rthAltM - (hasFault(state, "wrongReadBack") ? WRONG_READ_BACK_OFFSET_M : 0) };
    },
    setCamera(camera) {
      state.camera = camera;
    },
    readCamera: () => state.camera,
    startCalibration(sensor) {
      refuseUnless(!isAirborne(state.aircraft), "the aircraft is in the air");
      state.calibration = { sensor, completedStepCount: -1, nextStepAt: clock.now() };
    },
    cancelCalibration() {
      state.calibration = null;
    },
  };

  function addFaults([commandName, execute]) {
    async function sendCommand(...parameters) {
      state.commandLog = [...state.commandLog.slice(1 - COMMAND_LOG_LENGTH), commandName];
      if (consumeFault(state, "commandTimeout")) return waitForever();
      refuseUnless(!consumeFault(state, "refusedCommand"), "refusedCommand fault");
      const isAcknowledgementLost = consumeFault(state, "lostAcknowledgement");
      const result = await execute(...parameters);
      await (isAcknowledgementLost ? waitForever() : wait(ACKNOWLEDGEMENT_DELAY_MS));
      return result;
    }
    return [commandName, sendCommand];
  }

  return Object.fromEntries(Object.entries(commands).map(addFaults));
}
