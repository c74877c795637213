import { createMissionExecutor } from "../../src/flight/createMissionExecutor.js";
import { MANUAL_CHECK_KEYS } from "../../src/flight/preflight.js";
import { getDefaultSafetyProfile } from "../../src/flight/safety.js";
import { LIMITS } from "../../src/planning/limits.js";
import { createSimulatedDrone } from "./createSimulatedDrone.js";
import { createSimulatorState, MAX_SPEED_FACTOR } from "./simulatorState.js";
import { createVirtualClock } from "./virtualClock.js";

const BATTERY_SWAP_DURATION_MS = 120_000;

/** Runs an executor `operation` to its end on the virtual `clock`, and throws if it reports an error. */
export async function requireSuccess(clock, operation) {
  const { error } = await clock.settle(operation);
  if (error !== null) throw new Error(`Executor operation failed: ${JSON.stringify(error)}`);
}

/** Opens a mission, ticks the manual checks and applies the default safety profile with `profileChanges`. */
export async function passWizard({ executor, clock }, target, profileChanges = {}) {
  await requireSuccess(clock, executor.open(target));
  await clock.runUntil(() => executor.store.getState().preflightItems.every((item) => item.code !== "noData"));
  await clock.advance(100);
  const { mission, waypoints, health } = executor.store.getState();
  const altitudeLimitM = LIMITS.altitudeLimitM.default;
  const profile = getDefaultSafetyProfile({
    mission,
    waypoints,
    home: health.home,
    altitudeLimitM,
    obstacleHeightM: 0,
  });
  for (const key of MANUAL_CHECK_KEYS) executor.setManualCheck(key, true);
  await requireSuccess(clock, executor.applySafety({ ...profile, ...profileChanges }));
}

/** Waits for each landing, swaps the battery and resumes, until the mission has an outcome or `batteryLimit` are used. */
export async function flyToEnd({ executor, simulator, clock }, batteryLimit = Infinity) {
  const { getState } = executor.store;
  for (;;) {
    await clock.runUntil(() => getState().phase === "landed");
    if (getState().outcome !== null || getState().batteryIndex >= batteryLimit) return;
    simulator.swapBattery();
    await clock.advance(BATTERY_SWAP_DURATION_MS);
    await requireSuccess(clock, executor.resume({ isHomeConfirmed: true }));
  }
}

/**
 * Flies the saved mission `missionId` through the real executor in virtual time, from `startedAt` (epoch ms), and
 * leaves its flights and photos in `repositories`. With `batteryLimit` it stops, paused, after that many batteries.
 */
export async function flyMissionInSimulator({ repositories, missionId, startedAt, createId, batteryLimit }) {
  const clock = createVirtualClock(startedAt);
  const drone = createSimulatedDrone({ clock, state: createSimulatorState({ speedFactor: MAX_SPEED_FACTOR }) });
  const { droneLink, simulator } = drone;
  const executor = createMissionExecutor({
    droneLink,
    repositories,
    clock: drone.clock,
    createId,
    reportError: console.error,
  });
  const rig = { executor, simulator, clock };

  await executor.start();
  await passWizard(rig, { missionId });
  await requireSuccess(clock, executor.takeOff({ isHomeConfirmed: true }));
  await flyToEnd(rig, batteryLimit);
  await requireSuccess(clock, executor.close());
  executor.stop();
}
