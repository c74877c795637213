import { getFootprintSize } from "./camera.js";
import { toRadians } from "./geodesy.js";

/** Ground seen at a shallower angle than this is too distant and foreshortened to reconstruct, so it is left out. */
const MIN_DEPRESSION = toRadians(10);

/** Returns half of the camera's vertical field of view, in radians. */
export function getHalfVerticalFov(droneModel) {
  return Math.atan(getFootprintSize(droneModel, 1).heightM / 2);
}

/**
 * Returns the corners of a photo on level ground, counterclockwise, in metres east and north of the camera.
 * A Waypoint has `gimbalPitchDeg` and a Photo has `pitchDeg`.
 */
export function getFootprintOffsets({ altM, headingDeg, gimbalPitchDeg, pitchDeg }, droneModel) {
  const axisDepression = toRadians(-(gimbalPitchDeg ?? pitchDeg));
  const halfFov = getHalfVerticalFov(droneModel);
  const halfWidthPerDepth = getFootprintSize(droneModel, 1).widthM / 2;
  const sine = Math.sin(toRadians(headingDeg ?? 0));
  const cosine = Math.cos(toRadians(headingDeg ?? 0));

  const getCorner = (edgeDepression, sideSign) => {
    const depression = Math.max(edgeDepression, MIN_DEPRESSION);
    const rangeM = altM / Math.sin(depression);
    const forwardM = rangeM * Math.cos(depression);
    const rightM = sideSign * halfWidthPerDepth * rangeM * Math.cos(depression - axisDepression);
    return { x: forwardM * sine + rightM * cosine, y: forwardM * cosine - rightM * sine };
  };
  const near = axisDepression + halfFov;
  const far = axisDepression - halfFov;
  return [getCorner(near, -1), getCorner(near, 1), getCorner(far, 1), getCorner(far, -1)];
}
