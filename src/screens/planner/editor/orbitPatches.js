import { findDroneModel } from "../../../drone/droneModels.js";
import { isWithinLimits, LIMITS } from "../../../planning/limits.js";
import { getOrbitAimPatch } from "../../../planning/presets.js";

/** Returns `patch`, a change of the orbit's radius or object height, with the settings that aim at the object again. */
export function addOrbitAim({ editor, context }, patch) {
  const draft = { ...editor.draft, ...patch };
  const canAim =
    isWithinLimits(draft.radiusM, LIMITS.radiusM) && isWithinLimits(draft.objectHeightM ?? 0, LIMITS.objectHeightM);
  if (!canAim) return patch;
  return { ...getOrbitAimPatch(draft, findDroneModel(draft.droneModelId), context), ...patch };
}
