import { layOutMission } from "./layOutMission.js";
import { LIMITS } from "./limits.js";
import { previewLayout } from "./previewMission.js";
import { validateLayout } from "./validateMission.js";

/**
 * Returns the results of `validateMission` and `previewMission` from one layout, for an editor that needs both on each
 * frame. `preview` is null when there is an error.
 * @returns {{ isValid: boolean, errors: object[], warnings: object[], preview: object | null }}
 */
export function inspectMission(mission, droneModel, { altitudeLimitM = LIMITS.altitudeLimitM.default } = {}) {
  const layout = layOutMission(mission, droneModel, altitudeLimitM);
  return {
    ...validateLayout(mission, droneModel, layout, altitudeLimitM),
    preview: previewLayout(mission, droneModel, layout),
  };
}
