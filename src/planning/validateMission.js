import { getEffectiveSpeed } from "./camera.js";
import { createIssue } from "./inputErrors.js";
import { layOutMission } from "./layOutMission.js";
import { LIMITS } from "./limits.js";
import { getOrbitRings } from "./orbit.js";

const SPEED_CAP_FIELDS = ["droneModelId", "altitudeM", "frontOverlapPct", "speedMs"];

/**
 * Checks a mission against every limit. Errors and warnings are `{ code, field, params, position? }`.
 * @returns {{ isValid: boolean, errors: object[], warnings: object[] }}
 */
export function validateMission(mission, droneModel, { altitudeLimitM = LIMITS.altitudeLimitM.default } = {}) {
  return validateLayout(mission, droneModel, layOutMission(mission, droneModel, altitudeLimitM), altitudeLimitM);
}

/** `validateMission` for a mission that is already laid out. */
export function validateLayout(mission, droneModel, { errors }, altitudeLimitM) {
  const isValid = errors.length === 0;
  const warnings = [];

  if (!errors.some(({ field }) => SPEED_CAP_FIELDS.includes(field))) {
    const { speedMs, limitedBy } = getEffectiveSpeed(mission, droneModel);
    if (limitedBy) warnings.push(createIssue("speedCapped", "speedMs", { speedMs, limitedBy }));
  }
  const hasRings = isValid && mission.mode === "orbit";
  const topAltitudeM = hasRings ? getOrbitRings(mission, droneModel).at(-1).altM : mission.altitudeM;
  if (topAltitudeM > LIMITS.altitudeM.max && topAltitudeM <= altitudeLimitM) {
    warnings.push(createIssue("aboveDefaultAltitudeLimit", "altitudeM", { limitM: LIMITS.altitudeM.max }));
  }
  return { isValid, errors, warnings };
}
