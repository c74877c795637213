import { createVirtualClock } from "../../../../dev/simulator/virtualClock.js";
import { createGridMission, createRectangle, PHANTOM, toPoint, toPolygon } from "../../../../test/planningFixtures.js";
import { planMission } from "../../../planning/planMission.js";
import { ANALYSIS_DELAY_MS, createPlannerStore } from "./createPlannerStore.js";
import { selectBlockingError, selectHasUnsavedChanges, selectProjection } from "./selectors.js";

const CONTEXT = {
  jobType: "topographic",
  projectHighestGroundM: 0,
  altitudeLimitM: 120,
  lowBatteryPct: 30,
  home: null,
};
const MOVE_VERTEX = { type: "moveVertex", index: 2, point: toPoint([500, 300]) };

/** A clock on which each step takes longer than a time slice. `runTimers(count)` runs timers in the order set. */
function createSlowClock() {
  let nowMs = 0;
  const timers = new Set();
  return {
    now: () => (nowMs += 100),
    setTimeout(callback) {
      const timer = { callback };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
    runTimers(count = Infinity) {
      for (let index = 0; index < count && timers.size > 0; index++) {
        const [timer] = timers;
        timers.delete(timer);
        timer.callback();
      }
    },
  };
}

/** Opens a saved 400 × 250 m mission for editing. */
function openSavedMission(clock = createVirtualClock()) {
  const { waypoints, projection } = planMission(createGridMission(), PHANTOM);
  const mission = createGridMission({ id: "mission-1", planVersion: "version-1", state: "ready", projection });
  const store = createPlannerStore({ mission, waypoints, context: CONTEXT, clock });
  store.startEditing();
  return {
    store,
    clock,
    waypoints,
    change: (patch) => store.dispatch({ type: "change", patch }),
    finishAnalysis: () => clock.advance(ANALYSIS_DELAY_MS),
  };
}

test("a drag updates the estimates and plans no route, however long it lasts", async () => {
  const { store, clock } = openSavedMission();
  store.dispatch({ type: "startDrag" });
  store.dispatch(MOVE_VERTEX);
  await clock.advance(60_000);
  expect(selectProjection(store.getState()).photoCount).toBeGreaterThan(350);
  expect(store.getState()).toMatchObject({ route: null, coverage: null });
});

test("the route, swaps, coverage and standard follow the release", async () => {
  const { store, finishAnalysis } = openSavedMission();
  [{ type: "startDrag" }, MOVE_VERTEX, { type: "endGesture" }].forEach(store.dispatch);
  await finishAnalysis();
  const { route, preview, swapPlan, coverage, standard } = store.getState();
  expect(route.projection.photoCount).toBe(preview.projection.photoCount);
  expect([swapPlan.isFeasible, coverage.isCovered, standard.status]).toEqual([true, true, "pass"]);
});

test("a drag that starts during the pause cancels the routing", async () => {
  const { store, change, finishAnalysis } = openSavedMission();
  change({ altitudeM: 70 });
  store.dispatch({ type: "startDrag" });
  await finishAnalysis();
  expect(store.getState().route).toBeNull();
});

test("a drag that starts between two time slices cancels the coverage", () => {
  const clock = createSlowClock();
  const { store } = openSavedMission(clock);
  store.scheduleAnalysis();
  clock.runTimers(4);
  store.dispatch({ type: "startDrag" });
  clock.runTimers();
  expect(store.getState()).toMatchObject({ swapPlan: { isFeasible: true }, coverage: null });
});

test("an edit between two time slices discards the analysis of the previous draft", () => {
  const clock = createSlowClock();
  const { store, change } = openSavedMission(clock);
  store.scheduleAnalysis();
  clock.runTimers(4);
  change({ altitudeM: 1000 });
  clock.runTimers();
  expect(store.getState()).toMatchObject({ coverage: null, standard: null });
});

test("a context that changes between two time slices decides the standard", () => {
  const clock = createSlowClock();
  const { store } = openSavedMission(clock);
  store.scheduleAnalysis();
  clock.runTimers(4);
  store.setContext({ ...CONTEXT, projectHighestGroundM: 100 });
  clock.runTimers();
  expect(store.getState().standard.status).toBe("fail");
});

test("an analysis that takes many time slices ends with the standard", () => {
  const clock = createSlowClock();
  const { store, change } = openSavedMission(clock);
  change({ altitudeM: 70 });
  clock.runTimers();
  expect(store.getState().standard.status).toBe("pass");
});

test("a drag that makes edges cross reports it at once", () => {
  const { store } = openSavedMission();
  store.dispatch({ type: "startDrag" });
  store.dispatch({ ...MOVE_VERTEX, point: toPoint([200, -100]) });
  expect(selectBlockingError(store.getState()).code).toBe("selfIntersection");
});

test("a speed that the camera cannot follow gives a warning", () => {
  const { store, change } = openSavedMission();
  change({ speedMs: 12 });
  expect(store.getState().warnings).toMatchObject([{ code: "speedCapped" }]);
});

test("resolveRoute plans the latest edit without waiting", () => {
  const { store, change } = openSavedMission();
  change({ altitudeM: 70 });
  expect(store.resolveRoute().waypoints[0].altM).toBe(70);
});

test("resolveRoute returns null for an invalid draft", () => {
  const { store, change } = openSavedMission();
  change({ frontOverlapPct: 95 });
  expect(store.resolveRoute()).toBeNull();
});

test("a rename keeps the stored waypoints", () => {
  const { store, change, waypoints } = openSavedMission();
  change({ name: "Roof" });
  expect(store.resolveRoute().waypoints).toBe(waypoints);
});

test("undoing every edit restores the stored waypoints and leaves nothing unsaved", () => {
  const { store, change, waypoints } = openSavedMission();
  change({ altitudeM: 70 });
  store.dispatch({ type: "undo" });
  expect(store.resolveRoute().waypoints).toBe(waypoints);
  expect(selectHasUnsavedChanges(store.getState())).toBe(false);
});

test("a zone that cuts the site in two blocks saving", async () => {
  const { store, change, finishAnalysis } = openSavedMission();
  change({ exclusionZones: [toPolygon(createRectangle(40, 600, [180, -200]))] });
  await finishAnalysis();
  expect(selectBlockingError(store.getState()).code).toBe("routeBlocked");
});

test("a zone height that is not a number blocks saving", () => {
  const { store, change } = openSavedMission();
  change({ exclusionZones: [{ ...toPolygon(createRectangle(40, 40, [100, 100])), heightM: NaN }] });
  expect(selectBlockingError(store.getState())).toMatchObject({ code: "outOfRange", field: "zoneHeightM" });
});

test("the lines stay while a zone has too few vertices", () => {
  const { store } = openSavedMission();
  store.dispatch({ type: "startZone" });
  store.dispatch({ type: "tapMap", point: toPoint([100, 100]) });
  expect(store.getState().preview.lines).toHaveLength(10);
});

test("the mission's highest ground overrides the project's", async () => {
  const { store, change, finishAnalysis } = openSavedMission();
  change({ highestGroundM: 20 });
  await finishAnalysis();
  expect(store.getState().standard.status).toBe("fail");
});

test("a route that outlasts the return threshold but not the formula's battery gets advice", async () => {
  const { store, change, finishAnalysis } = openSavedMission();
  change({ speedMs: 4 });
  await finishAnalysis();
  expect(store.getState()).toMatchObject({ route: { projection: { batteries: 1 } }, batteryAdvice: { batteries: 2 } });
});

test("a lower altitude limit makes the draft invalid", () => {
  const { store } = openSavedMission();
  store.setContext({ ...CONTEXT, altitudeLimitM: 50 });
  expect(selectBlockingError(store.getState())).toMatchObject({ code: "outOfRange", field: "altitudeM" });
});

test("showSavedMission returns to review mode with an empty history", () => {
  const { store, change, waypoints } = openSavedMission();
  change({ name: "Roof" });
  store.showSavedMission({ ...store.getState().savedMission, name: "Roof", planVersion: "version-2" }, waypoints);
  expect(store.getState()).toMatchObject({ isEditing: false, editor: { undoStack: [], draft: { name: "Roof" } } });
});
