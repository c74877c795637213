import { findDroneModel } from "../../../drone/droneModels.js";
import { generateCaptureStandard } from "../../../planning/captureStandard.js";
import { generateCoverage } from "../../../planning/coverage.js";
import { createIssue } from "../../../planning/inputErrors.js";
import { inspectMission } from "../../../planning/inspectMission.js";
import { isWithinLimits, LIMITS, MIN_VERTEX_COUNT } from "../../../planning/limits.js";
import { planMission } from "../../../planning/planMission.js";
import { PlanningError } from "../../../planning/PlanningError.js";
import { getExclusionAreas, getRingPoints } from "../../../planning/polygons.js";
import { previewMission } from "../../../planning/previewMission.js";
import { planBatterySwaps } from "../../../planning/swapPlan.js";

const isCompleteZone = (zone) => getRingPoints(zone.coordinates[0]).length >= MIN_VERTEX_COUNT;
const hasValidHeight = ({ heightM }) => isWithinLimits(heightM ?? 0, LIMITS.zoneHeightM);

/**
 * Returns `{ errors, warnings, preview }`: all that is computed during an edit. The preview leaves out a zone that is
 * still being drawn, so that the lines stay on the map.
 */
export function inspectDraft(draft, { altitudeLimitM }) {
  const droneModel = findDroneModel(draft.droneModelId);
  const { errors, warnings, preview } = inspectMission(draft, droneModel, { altitudeLimitM });
  const zones = draft.exclusionZones;
  return {
    errors: getExclusionAreas(draft).every(hasValidHeight)
      ? errors
      : [...errors, createIssue("outOfRange", "zoneHeightM")],
    warnings,
    preview: zones.every(isCompleteZone)
      ? preview
      : previewMission({ ...draft, exclusionZones: zones.filter(isCompleteZone) }, droneModel),
  };
}

/** Returns `{ route, routeError }` for a valid `draft`. One of them is null. */
export function routeDraft(draft) {
  try {
    return { route: planMission(draft, findDroneModel(draft.droneModelId)), routeError: null };
  } catch (error) {
    if (!(error instanceof PlanningError)) throw error;
    return { route: null, routeError: error };
  }
}

/** The transit is left out when an exclusion zone blocks it. */
function planDraftSwaps(draft, route, { home, lowBatteryPct }) {
  const droneModel = findDroneModel(draft.droneModelId);
  const options = { mission: draft, waypoints: route.waypoints, droneModel, lowBatteryPct };
  try {
    return planBatterySwaps({ ...options, home });
  } catch (error) {
    if (!(error instanceof PlanningError)) throw error;
    return planBatterySwaps(options);
  }
}

/** Returns the `swapPlan` of `route`, and `batteryAdvice`: null when the projection's battery count is enough. */
export function planDraftBatteries(draft, route, context) {
  const swapPlan = planDraftSwaps(draft, route, context);
  const { batteries, isFeasible } = swapPlan;
  const needsAdvice = !isFeasible || batteries > route.projection.batteries;
  return { swapPlan, batteryAdvice: needsAdvice ? { batteries, isFeasible } : null };
}

/** Returns the steps that compute the coverage of `route`. */
export function generateDraftCoverage(draft, route) {
  return generateCoverage({ mission: draft, photos: route.waypoints, droneModel: findDroneModel(draft.droneModelId) });
}

/** Returns the steps that check `draft` against the standard of `jobType`. Its highest ground overrides the project's. */
export function generateDraftStandard(draft, coverage, { jobType, projectHighestGroundM, altitudeLimitM }) {
  const mission = { ...draft, highestGroundM: draft.highestGroundM ?? projectHighestGroundM };
  const droneModel = findDroneModel(draft.droneModelId);
  return generateCaptureStandard({ mission, droneModel, jobType, coverage, altitudeLimitM });
}
