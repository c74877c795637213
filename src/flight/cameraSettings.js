import { getShutterDenominator } from "../planning/camera.js";

/** Between 4:3 (1.33) and 3:2 (1.5). */
const MIN_THREE_BY_TWO_RATIO = 1.42;

/** Returns the CameraSettings that the plan assumes: the whole sensor of the wide lens, with blur under one pixel. */
export function getCameraSettings(mission, droneModel) {
  return {
    mode: "photo",
    lens: "wide",
    aspectRatio: droneModel.imageWidthPx / droneModel.imageHeightPx >= MIN_THREE_BY_TWO_RATIO ? "3:2" : "4:3",
    shutterSpeedDenominator: getShutterDenominator(mission, droneModel),
  };
}
