import { getGimbalPitchDeg, getSpacing } from "./camera.js";
import { getHalfVerticalFov } from "./footprint.js";
import { toRadians } from "./geodesy.js";
import { LIMITS } from "./limits.js";
import { roundDown, roundUp } from "./rounding.js";

const MIN_RING_STEP_M = 5;
/** A ray steeper than this passes the object's axis too far below the camera to be of use. */
const MAX_DEPRESSION = toRadians(80);

/** Returns the number of photos in each ring. */
export function getRingPhotoCount(mission, droneModel) {
  return roundUp((2 * Math.PI * mission.radiusM) / getSpacing(mission, droneModel).photoSpacingM);
}

/** Returns how far below the camera the top and the bottom edge of the image cross the orbit's vertical axis. */
function getFrameDrops(mission, droneModel) {
  const axisDepression = toRadians(-getGimbalPitchDeg(mission));
  const halfFov = getHalfVerticalFov(droneModel);
  const getDropM = (depression) => mission.radiusM * Math.tan(Math.min(depression, MAX_DEPRESSION));
  return { topDropM: getDropM(axisDepression - halfFov), bottomDropM: getDropM(axisDepression + halfFov) };
}

/**
 * Returns an orbit's rings, from `altitudeM` up to the altitude that frames the top of the object. Unless
 * `orbitRingCount` is set, there are enough for neighbouring rings to overlap by the side overlap.
 * @returns {{ altM: number, gimbalPitchDeg: number }[]}
 */
export function getOrbitRings(mission, droneModel) {
  const { topDropM, bottomDropM } = getFrameDrops(mission, droneModel);
  const requiredClimbM = mission.objectHeightM > 0 ? roundUp(mission.objectHeightM + topDropM - mission.altitudeM) : 0;
  const maxStepM = Math.max(MIN_RING_STEP_M, (bottomDropM - topDropM) * (1 - mission.sideOverlapPct / 100));
  const automaticCount = Math.min(LIMITS.orbitRingCount.max, 1 + roundUp(Math.max(0, requiredClimbM) / maxStepM));
  const ringCount = Math.round(mission.orbitRingCount ?? automaticCount);
  const stepM = ringCount > 1 ? Math.max(MIN_RING_STEP_M, requiredClimbM / (ringCount - 1)) : 0;
  return Array.from({ length: ringCount }, (_, ringIndex) => ({
    altM: mission.altitudeM + roundDown(ringIndex * stepM, 1),
    gimbalPitchDeg: getGimbalPitchDeg(mission),
  }));
}

/** Returns whether the rings together frame the orbit's axis from the ground to `objectHeightM`. */
export function isObjectFramed(mission, droneModel) {
  const { topDropM, bottomDropM } = getFrameDrops(mission, droneModel);
  let framedHeightM = 0;
  for (const { altM } of getOrbitRings(mission, droneModel)) {
    if (altM - bottomDropM > framedHeightM) break;
    framedHeightM = Math.max(framedHeightM, altM - topDropM);
  }
  return framedHeightM > 0 && framedHeightM >= (mission.objectHeightM ?? 0);
}
