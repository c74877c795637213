import { generateCoverage } from "../src/planning/coverage.js";
import { runSteps } from "../src/utils/runSteps.js";

/** Returns the result of `generateCoverage`, without time slices. */
export function computeCoverage(options) {
  return runSteps(generateCoverage(options));
}
