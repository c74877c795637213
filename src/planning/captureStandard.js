import { getShutterDenominator } from "./camera.js";
import { findGroundClearanceFix, findOrbitFix, findOverlapFix, searchCoverageFix } from "./captureFixes.js";
import { MIN_COVERED_PCT, MIN_COVERED_PHOTO_COUNT } from "./coverage.js";
import { LIMITS, MIN_OBSTACLE_CLEARANCE_M } from "./limits.js";
import { isObjectFramed } from "./orbit.js";
import { getModePatch, getOrbitStepDeg, JOB_PRESETS } from "./presets.js";
import { roundDown, roundUp } from "./rounding.js";

/**
 * Checks a valid mission against its job type's capture standard.
 * @param {object} options.coverage The result of `generateCoverage`. An object model does not need it.
 * @returns {{ status: "pass" | "warn" | "fail", checks: object[], shutterDenominator: number }} A check is
 *   `{ code, status, params, fix }`. `warn` means that a height is not answered yet. `fix` is a mission patch or null.
 *   Only `generateCaptureStandard` has the fix of the coverage check.
 */
export function checkCaptureStandard({
  mission,
  droneModel,
  jobType,
  coverage,
  altitudeLimitM = LIMITS.altitudeLimitM.default,
}) {
  const checks = runChecks({ mission, droneModel, jobType, altitudeLimitM }, coverage);
  const status = ["fail", "warn"].find((candidate) => checks.some((check) => check.status === candidate)) ?? "pass";
  return { status, checks, shutterDenominator: getShutterDenominator(mission, droneModel) };
}

/** Like `checkCaptureStandard`, with the slow search for a coverage fix. Yields between steps. */
export function* generateCaptureStandard({ altitudeLimitM = LIMITS.altitudeLimitM.default, ...options }) {
  const standard = checkCaptureStandard({ ...options, altitudeLimitM });
  const failedCheck = standard.checks.find(({ code, status }) => code === "coverage" && status === "fail");
  if (failedCheck) failedCheck.fix = yield* searchCoverageFix({ ...options, altitudeLimitM });
  return standard;
}

function runChecks(context, coverage) {
  const { mission, droneModel, jobType } = context;
  const { mode } = JOB_PRESETS[jobType];
  if ((mode === "orbit") !== (mission.mode === "orbit")) {
    return [createCheck("captureMode", { mode }, false, () => getModePatch(mission, mode, droneModel, context))];
  }
  return mode === "orbit"
    ? checkOrbit(context)
    : [checkHighestGround(context), checkOverlap(context), checkCoverage(coverage)];
}

function createCheck(code, params, isPassed, findFix) {
  return { code, status: isPassed ? "pass" : "fail", params, fix: isPassed ? null : findFix() };
}

function createUnansweredCheck(code, field) {
  return { code, status: "warn", params: { [field]: null }, fix: null };
}

function checkHighestGround(context) {
  const highestGroundM = context.mission.highestGroundM ?? null;
  if (highestGroundM === null) return createUnansweredCheck("highestGround", "highestGroundM");
  const isPassing = (mission) => mission.altitudeM - highestGroundM >= MIN_OBSTACLE_CLEARANCE_M;
  return createCheck("highestGround", { highestGroundM }, isPassing(context.mission), () =>
    findGroundClearanceFix(context, isPassing),
  );
}

/** The spacing is fixed by the altitude above take-off, while the footprint shrinks with the height above the ground. */
function getOverlapOverHighestGround(mission) {
  const heightAboveGroundM = Math.max(0, mission.altitudeM - (mission.highestGroundM ?? 0));
  const getOverlapPct = (plannedPct) =>
    Math.max(0, roundDown(100 - ((100 - plannedPct) * mission.altitudeM) / heightAboveGroundM));
  return { frontPct: getOverlapPct(mission.frontOverlapPct), sidePct: getOverlapPct(mission.sideOverlapPct) };
}

function checkOverlap(context) {
  const { mission, jobType } = context;
  const { frontOverlapPct: requiredFrontPct, sideOverlapPct: requiredSidePct } = JOB_PRESETS[jobType].standard;
  const isPassing = (candidate) => {
    const { frontPct, sidePct } = getOverlapOverHighestGround(candidate);
    return frontPct >= requiredFrontPct && sidePct >= requiredSidePct;
  };
  const params = {
    ...getOverlapOverHighestGround(mission),
    plannedFrontPct: mission.frontOverlapPct,
    plannedSidePct: mission.sideOverlapPct,
    requiredFrontPct,
    requiredSidePct,
    highestGroundM: mission.highestGroundM ?? 0,
  };
  return createCheck("overlap", params, isPassing(mission), () => findOverlapFix(context, isPassing));
}

function checkCoverage({ coveredPct, isCovered }) {
  const params = {
    coveredPct: roundDown(coveredPct, 1),
    requiredPct: MIN_COVERED_PCT,
    minPhotoCount: MIN_COVERED_PHOTO_COUNT,
  };
  return createCheck("coverage", params, isCovered, () => null);
}

function checkOrbit(context) {
  const { mission, droneModel, jobType } = context;
  const { maxStepDeg } = JOB_PRESETS[jobType].standard;
  const objectHeightM = mission.objectHeightM ?? null;
  const isStepSmall = (candidate) => getOrbitStepDeg(candidate, droneModel) <= maxStepDeg;
  const isFramed = (candidate) => objectHeightM === null || isObjectFramed(candidate, droneModel);
  // Both checks depend on the altitude and the radius, so one fix has to satisfy both.
  const findFix = () => findOrbitFix(context, (candidate) => isStepSmall(candidate) && isFramed(candidate));
  const stepDeg = roundUp(getOrbitStepDeg(mission, droneModel), 1);
  return [
    createCheck("orbitStep", { stepDeg, maxStepDeg }, isStepSmall(mission), findFix),
    objectHeightM === null
      ? createUnansweredCheck("objectFramed", "objectHeightM")
      : createCheck("objectFramed", { objectHeightM }, isFramed(mission), findFix),
  ];
}
