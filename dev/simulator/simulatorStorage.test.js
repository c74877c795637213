import { createVirtualClock } from "./virtualClock.js";
import { getDestination } from "../../src/planning/geodesy.js";
import { createWaypoint } from "../../src/planning/waypoints.js";
import { flyRoute, loadRoute } from "./aircraft.js";
import { createSimulatedDrone } from "./createSimulatedDrone.js";
import { createSimulatorState } from "./simulatorState.js";
import { createStateSaver, loadSimulatorState } from "./simulatorStorage.js";

test("a saved drone flies the rest of its route while the app is away", () => {
  const values = new Map();
  const storage = { getItem: (key) => values.get(key) ?? null, setItem: (key, value) => values.set(key, value) };
  const clock = createVirtualClock();
  const state = { ...createSimulatorState(), camera: { mode: "photo" } };
  const saveState = createStateSaver({ storage, state, clock });
  const pose = { altM: 30, headingDeg: 0, gimbalPitchDeg: -90 };
  const waypoints = [0, 1, 2].map((index) =>
    createWaypoint(index, getDestination(state.aircraft.home, 0, 20 * index), pose, 0),
  );
  loadRoute(state.aircraft, { waypoints, speedMs: 10 });
  flyRoute(state.aircraft, 0);
  saveState();

  const { simulator } = createSimulatedDrone({
    clock,
    state: loadSimulatorState(storage).state,
    unattendedMs: 120_000,
  });

  expect(simulator.getState()).toMatchObject({ flightMode: "onGround", photoCount: 3 });
});
