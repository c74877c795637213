import { findDroneModel } from "../drone/droneModels.js";
import { previewMission } from "../planning/previewMission.js";
import { buildLinesLayer } from "./layers.js";

/** More lines than this would merge into a solid fill at a card's size. */
const MAX_LINE_COUNT = 30;

/** Returns the layer of a mission's survey lines without loading its waypoints, or null for a draft or a dense route. */
export function buildRoutePreviewLayer(mission) {
  const isDrawable = mission?.projection?.lineCount <= MAX_LINE_COUNT;
  const preview = isDrawable && previewMission(mission, findDroneModel(mission.droneModelId));
  return preview ? buildLinesLayer("routePreview", preview.lines, "routePreview") : null;
}
