import { createStore } from "zustand/vanilla";
import { runTimeSlice } from "../../../utils/runSteps.js";
import {
  generateDraftCoverage,
  generateDraftStandard,
  inspectDraft,
  planDraftBatteries,
  routeDraft,
} from "./analyzeDraft.js";
import { createEditorState, reduceEditor } from "./editorReducer.js";
import { createDraft, hasSameRouteFields } from "./missionDraft.js";
import { selectDroneModel } from "./selectors.js";

/** The pause after an edit, before the slow steps. The next edit or drag cancels them, also once they run. */
export const ANALYSIS_DELAY_MS = 150;

/** Returns `previous` when `next` has the same content, so that subscribers do not render again. */
const keepIfEqual = (previous, next) => (JSON.stringify(previous) === JSON.stringify(next) ? previous : next);

/**
 * Creates the planner's state: the editor, and what follows from its draft. `errors`, `warnings` and `preview` follow
 * each edit at once. `route`, `swapPlan`, `coverage` and `standard` follow in time slices, once editing pauses.
 * `batteryAdvice` and `standard` keep their last value until then, so that the panel does not shift under a finger.
 *
 * @param {object} options
 * @param {object} options.mission A saved mission, or the fields of a new one, without an id.
 * @param {object[]} options.waypoints The stored waypoints; empty for a new mission.
 * @param {object} options.context `{ jobType, projectHighestGroundM, altitudeLimitM, lowBatteryPct, home }`.
 * @param {{ now: Function, setTimeout: Function, clearTimeout: Function }} options.clock
 */
export function createPlannerStore({ mission, waypoints, context, clock }) {
  const store = createStore(() => ({ context, errors: [], warnings: [], batteryAdvice: null, standard: null }));
  const { getState, setState } = store;
  let analysisTimerId = null;

  /** Returns the draft's route, which it plans if the state lacks it, or null when the draft has none. */
  function planRoute() {
    const { editor, errors, route, routeError } = getState();
    if (!route && !routeError && errors.length === 0) setState(routeDraft(editor.draft));
    return getState().route;
  }

  /** Computes what the state lacks. Each change of the draft or the context discards these steps. */
  function* analyzeDraft() {
    const { editor, context, swapPlan, coverage, isStandardStale } = getState();
    const { draft } = editor;
    const route = planRoute();
    if (!route) return;
    yield;
    if (!swapPlan) setState(planDraftBatteries(draft, route, context));
    yield;
    if (!coverage) setState({ coverage: yield* generateDraftCoverage(draft, route) });
    if (!isStandardStale) return;
    setState({ standard: yield* generateDraftStandard(draft, getState().coverage, context), isStandardStale: false });
  }

  function cancelAnalysis() {
    clock.clearTimeout(analysisTimerId);
  }

  function scheduleAnalysis() {
    cancelAnalysis();
    if (getState().editor.dragStartDraft || !selectDroneModel(getState())) return;
    const steps = analyzeDraft();
    function runSlice() {
      if (!runTimeSlice(steps, clock).done) analysisTimerId = clock.setTimeout(runSlice, 0);
    }
    analysisTimerId = clock.setTimeout(runSlice, ANALYSIS_DELAY_MS);
  }

  function inspect(draft, context) {
    const { errors, warnings, preview } = inspectDraft(draft, context);
    return {
      errors: keepIfEqual(getState().errors, errors),
      warnings: keepIfEqual(getState().warnings, warnings),
      preview,
    };
  }

  /** Returns the state that replaces all that was derived from the previous draft. */
  function deriveState({ editor, savedDraft, savedRoute, context }) {
    return {
      ...inspect(editor.draft, context),
      // The stored waypoints stand until the route is edited, so renaming a paused mission cannot shift them.
      route: hasSameRouteFields(editor.draft, savedDraft) ? savedRoute : null,
      routeError: null,
      swapPlan: null,
      coverage: null,
      isStandardStale: true,
    };
  }

  function dispatch(action) {
    const state = getState();
    const editor = reduceEditor(state.editor, action);
    if (!hasSameRouteFields(editor.draft, state.editor.draft)) {
      setState({ editor, ...deriveState({ ...state, editor }) });
    } else {
      const isGroundChanged = editor.draft.highestGroundM !== state.editor.draft.highestGroundM;
      setState({ editor, isStandardStale: state.isStandardStale || isGroundChanged });
    }
    scheduleAnalysis();
  }

  /** Discards the edits and the history. A mission with waypoints opens for review, any other for editing. */
  function showMission(savedMission, savedWaypoints) {
    const savedDraft = createDraft(savedMission);
    const hasRoute = savedWaypoints.length > 0;
    const savedRoute = hasRoute ? { waypoints: savedWaypoints, projection: savedMission.projection } : null;
    const state = { savedMission, savedDraft, savedRoute, editor: createEditorState(savedDraft), isEditing: !hasRoute };
    setState({ ...state, ...deriveState({ ...state, context: getState().context }) });
  }

  showMission(mission, waypoints);

  return {
    ...store,
    dispatch,
    scheduleAnalysis,
    cancelAnalysis,

    startEditing: () => setState({ isEditing: true }),

    /** Shows a mission that was just saved, flown or synced. */
    showSavedMission(savedMission, savedWaypoints) {
      const state = getState();
      const isSamePlan = savedMission.planVersion === state.savedMission.planVersion;
      if (isSamePlan && savedWaypoints === state.savedRoute?.waypoints && !state.isEditing) setState({ savedMission });
      else showMission(savedMission, savedWaypoints);
      scheduleAnalysis();
    },

    setContext(nextContext) {
      if (keepIfEqual(getState().context, nextContext) !== nextContext) return;
      const inspection = inspect(getState().editor.draft, nextContext);
      setState({ context: nextContext, ...inspection, swapPlan: null, isStandardStale: true });
      scheduleAnalysis();
    },

    /** Returns the draft's route without waiting for the pause, or null when it has none. */
    resolveRoute() {
      scheduleAnalysis();
      return planRoute();
    },
  };
}
