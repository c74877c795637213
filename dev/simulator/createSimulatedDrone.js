import { createStore } from "zustand/vanilla";
import { createDroneEvents, createDroneLink } from "../../src/drone/droneLink.js";
import { isAirborne, stepAircraft } from "./aircraft.js";
import { createSimulatedCommands } from "./simulatedCommands.js";
import {
  popPhotoEvent,
  readConnection,
  readHealth,
  readTelemetry,
  stepCalibration,
  takePhoto,
} from "./simulatedSensors.js";
import { createSimulatorActions, prepareForMission, swapBattery } from "./simulatorActions.js";
import { createSimulatorState, getDroneModel, hasFault } from "./simulatorState.js";

const STEP_MS = 100;
const AUTO_SWAP_DELAY_MS = 4000;
const AUTO_SWAP_BATTERY_PCT = 50;
const MAX_UNATTENDED_MS = 3_600_000;

/** A hover runs in real time, so that the battery does not drain while the pilot reads the screen. */
const ACCELERATED_MODES = ["takingOff", "mission", "returning", "landing"];

/** Returns the simulator's settings and the aircraft's fields as one flat object. */
function createSnapshot(state) {
  return Object.assign({}, state, state.aircraft);
}

/**
 * Creates a simulated drone that advances in steps of 100 ms of simulated time and sends one telemetry sample per step.
 *
 * @param {object} options
 * @param {object} options.clock The clock that drives the steps.
 * @param {object} [options.state] From `createSimulatorState`; changed in place.
 * @param {number} [options.unattendedMs] Time to fly through first, with no app listening.
 * @param {(fileNumber: number, waypoint: object) => void} [options.onShutter] Tells a test where each photo was taken.
 * @returns {{ droneLink: object, clock: object, simulator: object }} The returned clock's `now()` includes the time
 *   gained by flying faster than real time; its timers are those of `options.clock`.
 */
export function createSimulatedDrone({
  clock: baseClock,
  state = createSimulatorState(),
  unattendedMs = 0,
  onShutter,
}) {
  const clock = { ...baseClock, now: () => baseClock.now() + state.timeOffsetMs };
  const events = createDroneEvents();
  const store = createStore(() => createSnapshot(state));
  let isAppAttached = false;

  function publishChanges() {
    store.setState(createSnapshot(state), true);
    if (!isAppAttached) return;
    const connection = readConnection(state);
    if (connection.status === "connected") events.emit("health", readHealth(state));
    events.emit("connection", connection);
  }

  /** A battery is left in after a return to home with enough charge to resume. */
  function scheduleAutoSwap(nowMs) {
    const { batteryPct, route, nextRouteIndex } = state.aircraft;
    const isRouteOver = nextRouteIndex === route?.waypoints.length || state.commandLog.at(-1) === "land";
    if (state.isAutoSwapEnabled && (isRouteOver || batteryPct <= AUTO_SWAP_BATTERY_PCT)) {
      state.autoSwapAt = nowMs + AUTO_SWAP_DELAY_MS;
    }
  }

  function step(nowMs) {
    const wasAirborne = isAirborne(state.aircraft);
    const reachedWaypoint = stepAircraft(state.aircraft, getDroneModel(state), STEP_MS / 1000);
    if (reachedWaypoint?.takePhoto && takePhoto(state, nowMs)) onShutter?.(state.photoCount, reachedWaypoint);
    if (wasAirborne && !isAirborne(state.aircraft)) scheduleAutoSwap(nowMs);
    if (state.autoSwapAt !== null && nowMs >= state.autoSwapAt) swapBattery(state, nowMs);
    if (state.powerOnAt !== null && nowMs >= state.powerOnAt) state.powerOnAt = null;

    const photoEvent = popPhotoEvent(state, nowMs);
    const calibrationEvent = stepCalibration(state, nowMs);
    if (!isAppAttached || readConnection(state).status !== "connected") return;
    if (!hasFault(state, "staleTelemetry")) events.emit("telemetry", readTelemetry(state, nowMs));
    if (photoEvent) events.emit("photo", photoEvent);
    if (calibrationEvent) events.emit("calibration", calibrationEvent);
  }

  function tick() {
    baseClock.setTimeout(tick, STEP_MS);
    step(clock.now());
    const commandLog = state.commandLog;
    for (let stepCount = 1; stepCount < state.speedFactor; stepCount++) {
      // A new command ends the batch, so that the app can send its next one before more time passes.
      if (!isAppAttached || !ACCELERATED_MODES.includes(state.aircraft.flightMode) || commandLog !== state.commandLog)
        break;
      state.timeOffsetMs += STEP_MS;
      step(clock.now());
    }
    publishChanges();
  }

  async function connect(target) {
    if (target) prepareForMission(state, target);
    isAppAttached = true;
    publishChanges();
  }

  for (let agoMs = Math.min(unattendedMs, MAX_UNATTENDED_MS); agoMs > 0; agoMs -= STEP_MS) step(clock.now() - agoMs);
  baseClock.setTimeout(tick, STEP_MS);

  const driver = { ...createSimulatedCommands({ state, clock }), connect };
  const actions = createSimulatorActions({ state, clock, onChange: publishChanges });
  return {
    droneLink: createDroneLink({ driver, events, clock }),
    clock,
    simulator: { ...actions, store, getState: () => createSnapshot(state) },
  };
}
