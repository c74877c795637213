import { getEffectiveSpeed } from "./camera.js";
import { estimateFlightTime } from "./duration.js";
import { createGridRouter } from "./gridRoute.js";
import { findPhotoCountErrors, layOutMission } from "./layOutMission.js";
import { PlanningError } from "./PlanningError.js";
import { estimatePassLengthM } from "./siteParts.js";
import { countPhotos, layOutPasses } from "./surveyLines.js";

/** Directions are routed, best estimate first, until they hold this many lines together. A small site routes all. */
const ROUTED_LINE_BUDGET = 3000;
const MIN_SAVING_S = 0.5;
const DIRECTION_COUNT = 180;

/**
 * Searches for the `lineDirectionDeg` with the shortest duration. The generator yields its progress from 0 to 1 after
 * each direction, and returns a whole bearing from 0 to 179, or null for the longest edge.
 * @throws {PlanningError} When the mission cannot be planned.
 */
export function* searchFastestDirectionDeg(mission, droneModel) {
  const { errors, site, passes } = layOutMission({ ...mission, lineDirectionDeg: null }, droneModel);
  if (errors.length > 0) throw new PlanningError(errors[0]);
  const { speedMs } = getEffectiveSpeed(mission, droneModel);
  const getDurationS = (distanceM, lineCount) =>
    estimateFlightTime({ distanceM, lineCount, speedMs }, droneModel).durationS;
  const layOutDirection = (lineDirectionDeg) => layOutPasses({ ...mission, lineDirectionDeg }, droneModel, site);

  const candidates = [];
  for (let directionDeg = 0; directionDeg < DIRECTION_COUNT; directionDeg++) {
    yield directionDeg / DIRECTION_COUNT / 2;
    const candidatePasses = layOutDirection(directionDeg);
    const segments = candidatePasses.flatMap((pass) => pass.segments);
    if (findPhotoCountErrors(countPhotos(segments)).length > 0) continue;
    const distanceM = candidatePasses.reduce((totalM, pass) => totalM + estimatePassLengthM(pass.segments), 0);
    candidates.push({ directionDeg, estimateS: getDurationS(distanceM, segments.length) });
  }
  candidates.sort((left, right) => left.estimateS - right.estimateS);

  const routePasses = createGridRouter(mission, droneModel, site);
  let routedLineCount = 0;
  function measureDurationS(routedPasses) {
    const { lines, distanceM } = routePasses(routedPasses);
    routedLineCount += lines.length;
    return lines.length > 0 ? getDurationS(distanceM, lines.length) : Infinity;
  }

  let fastest = { directionDeg: null, durationS: measureDurationS(passes) - MIN_SAVING_S };
  for (const [index, { directionDeg }] of candidates.entries()) {
    yield (1 + Math.min(1, Math.max(index / candidates.length, routedLineCount / ROUTED_LINE_BUDGET))) / 2;
    const durationS = measureDurationS(layOutDirection(directionDeg));
    if (durationS < fastest.durationS) fastest = { directionDeg, durationS };
    if (routedLineCount > ROUTED_LINE_BUDGET) break;
  }
  return fastest.directionDeg;
}
