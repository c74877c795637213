import { DEFAULT_GIMBAL_PITCH_DEG } from "./limits.js";
import { roundDown } from "./rounding.js";

/** Denominators of the shutter speeds that DJI cameras offer, from the slowest that is usable in flight. */
const SHUTTER_DENOMINATORS = [
  100, 120, 160, 200, 240, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000, 2500, 3200, 4000, 5000, 6400, 8000,
];

/** Returns the exact ground sample distance, in cm per pixel, of a vertical photo. */
export function getGsdCm(droneModel, altitudeM) {
  return (droneModel.sensorWidthMm * altitudeM * 100) / (droneModel.focalMm * droneModel.imageWidthPx);
}

/** Returns the highest altitude, to 0.1 m, whose GSD is no coarser than `gsdCm`. */
export function getAltitudeForGsd(droneModel, gsdCm) {
  return roundDown(gsdCm / getGsdCm(droneModel, 1), 1);
}

/** Returns the ground size of a vertical photo: `widthM` across the heading and `heightM` along it. */
export function getFootprintSize(droneModel, altitudeM) {
  const gsdM = getGsdCm(droneModel, altitudeM) / 100;
  return { widthM: gsdM * droneModel.imageWidthPx, heightM: gsdM * droneModel.imageHeightPx };
}

/** Returns the distances between lines and between photos that give the mission's overlaps. */
export function getSpacing(mission, droneModel) {
  const { widthM, heightM } = getFootprintSize(droneModel, mission.altitudeM);
  return {
    lineSpacingM: (widthM * (100 - mission.sideOverlapPct)) / 100,
    photoSpacingM: (heightM * (100 - mission.frontOverlapPct)) / 100,
  };
}

/** Returns the mission's gimbal pitch, or the default of its mode. */
export function getGimbalPitchDeg(mission) {
  return mission.gimbalPitchDeg ?? DEFAULT_GIMBAL_PITCH_DEG[mission.mode];
}

/**
 * Returns the speed that is flown (the least of the requested speed, the shutter limit and the model's maximum), the
 * cap itself, and which limit lowered the requested speed.
 * @returns {{ speedMs: number, maxSpeedMs: number, limitedBy: null | "shutter" | "model" }}
 */
export function getEffectiveSpeed(mission, droneModel) {
  const shutterLimitMs = roundDown(getSpacing(mission, droneModel).photoSpacingM / droneModel.minShutterIntervalS, 6);
  const maxSpeedMs = Math.min(shutterLimitMs, droneModel.maxSpeedMs);
  if (mission.speedMs <= maxSpeedMs) return { speedMs: mission.speedMs, maxSpeedMs, limitedBy: null };
  return { speedMs: maxSpeedMs, maxSpeedMs, limitedBy: shutterLimitMs < droneModel.maxSpeedMs ? "shutter" : "model" };
}

/** Returns N for 1/N s, the slowest shutter speed that keeps motion blur under one pixel. */
export function getShutterDenominator(mission, droneModel) {
  const gsdM = getGsdCm(droneModel, mission.altitudeM) / 100;
  const pixelsPerSecond = getEffectiveSpeed(mission, droneModel).speedMs / gsdM;
  return SHUTTER_DENOMINATORS.find((denominator) => denominator > pixelsPerSecond) ?? SHUTTER_DENOMINATORS.at(-1);
}
