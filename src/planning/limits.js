/** The SI unit, range, input step and default of each parameter. A null default means "automatic" or "not answered". */
export const LIMITS = {
  altitudeM: { unit: "m", min: 20, max: 120, step: 1, default: 60 },
  altitudeLimitM: { unit: "m", min: 20, max: 500, step: 1, default: 120 },
  frontOverlapPct: { unit: "%", min: 50, max: 90, step: 1, default: 80 },
  sideOverlapPct: { unit: "%", min: 50, max: 90, step: 1, default: 70 },
  gimbalPitchDeg: { unit: "°", min: -90, max: 0, step: 1, default: -90 },
  speedMs: { unit: "m/s", min: 0.5, max: 30, step: 0.1, default: 10 },
  radiusM: { unit: "m", min: 5, max: 1000, step: 1, default: 50 },
  marginM: { unit: "m", min: 0, max: 200, step: 1, default: 0 },
  lineDirectionDeg: { unit: "°", min: 0, max: 360, step: 1, default: null },
  objectHeightM: { unit: "m", min: 0, max: 500, step: 1, default: null },
  highestGroundM: { unit: "m", min: -500, max: 500, step: 1, default: null },
  zoneHeightM: { unit: "m", min: 0, max: 1000, step: 1, default: null },
  orbitRingCount: { unit: "", min: 1, max: 10, step: 1, default: null },
};

export const DEFAULT_GIMBAL_PITCH_DEG = { grid: LIMITS.gimbalPitchDeg.default, doubleGrid: -60, orbit: -45 };
export const DEFAULT_LOW_BATTERY_PCT = 30;
/** Charge, in percentage points, that is kept beyond what the flight home needs. */
export const RETURN_RESERVE_PCT = 10;
export const EXCLUSION_CLEARANCE_M = 10;
/** DJI rejects consecutive waypoints that are under 0.5 m apart, and Litchi under 0.6 m. */
export const MIN_LEG_M = 0.6;
/** Least height of the flight above the highest ground or an obstacle. */
export const MIN_OBSTACLE_CLEARANCE_M = 10;

export const MIN_VERTEX_COUNT = 3;
export const MAX_VERTEX_COUNT = 2000;
export const MAX_AREA_M2 = 5_000_000;
export const MAX_PHOTO_COUNT = 50_000;
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

/** Returns the limits of `altitudeM` under the user's local legal maximum. */
export function getAltitudeLimits(altitudeLimitM = LIMITS.altitudeLimitM.default) {
  return { ...LIMITS.altitudeM, max: altitudeLimitM };
}

/** Returns the value within `limits` that is nearest to `value`. */
export function clampToLimits(value, limits) {
  return Math.min(limits.max, Math.max(limits.min, value));
}

/** Returns whether `value` is a number within `limits`. */
export function isWithinLimits(value, limits) {
  return Number.isFinite(value) && value >= limits.min && value <= limits.max;
}
