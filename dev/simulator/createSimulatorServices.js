import { createSimulatedDrone } from "./createSimulatedDrone.js";
import { SimulatedCameraView } from "./SimulatedCameraView.js";
import { SimulatorControls } from "./SimulatorControls.js";
import { createSimulatorState } from "./simulatorState.js";
import { createStateSaver, loadSimulatorState } from "./simulatorStorage.js";

/** A 15-minute mission takes about 45 seconds. */
const DEFAULT_SPEED_FACTOR = 20;

const realClock = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timerId) => clearTimeout(timerId),
};

/**
 * Returns the services that replace the real drone in a dev entry, the `Controls` to render beside App, and the
 * `simulator` object behind those controls. The drone lives on in `storage`, and keeps flying during a reload.
 *
 * @param {{ storage: { getItem: Function, setItem: Function } }} options `storage` is synchronous.
 */
export function createSimulatorServices({ storage }) {
  const saved = loadSimulatorState(storage);
  const state = saved?.state ?? createSimulatorState({ speedFactor: DEFAULT_SPEED_FACTOR, isAutoSwapEnabled: true });
  const unattendedMs = saved ? realClock.now() - saved.savedAt : 0;
  const { droneLink, clock, simulator } = createSimulatedDrone({ clock: realClock, state, unattendedMs });
  simulator.store.subscribe(createStateSaver({ storage, state, clock: realClock }));

  function CameraView() {
    return <SimulatedCameraView simulator={simulator} />;
  }

  function Controls() {
    return <SimulatorControls simulator={simulator} />;
  }

  return { droneLink, CameraView, clock, Controls, simulator };
}
