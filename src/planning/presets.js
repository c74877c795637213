import { getEffectiveSpeed } from "./camera.js";
import { getCenter, getDistanceM, toDegrees, toRadians } from "./geodesy.js";
import { clampToLimits, DEFAULT_GIMBAL_PITCH_DEG, getAltitudeLimits, LIMITS, MIN_VERTEX_COUNT } from "./limits.js";
import { getOrbitRings, getRingPhotoCount, isObjectFramed } from "./orbit.js";
import { createCirclePolygon, getOrbitCenter, getRingPoints } from "./polygons.js";
import { roundDown } from "./rounding.js";

/** Each job type's starting settings, and what the capture standard requires of it. */
export const JOB_PRESETS = {
  topographic: {
    mode: "grid",
    altitudeM: 80,
    frontOverlapPct: 80,
    sideOverlapPct: 70,
    standard: { frontOverlapPct: 75, sideOverlapPct: 60 },
  },
  objectModel: {
    mode: "orbit",
    altitudeM: 50,
    frontOverlapPct: 85,
    sideOverlapPct: 70,
    standard: { maxStepDeg: 10 },
  },
  volume: {
    mode: "grid",
    altitudeM: 60,
    frontOverlapPct: 85,
    sideOverlapPct: 75,
    standard: { frontOverlapPct: 80, sideOverlapPct: 70 },
  },
  constructionProgress: {
    mode: "doubleGrid",
    altitudeM: 60,
    frontOverlapPct: 80,
    sideOverlapPct: 70,
    standard: { frontOverlapPct: 75, sideOverlapPct: 65 },
  },
};

export const JOB_TYPES = Object.keys(JOB_PRESETS);

/** Angles below the horizon from which an orbit views its object, in order of preference. */
const AIM_DEPRESSIONS_DEG = [-DEFAULT_GIMBAL_PITCH_DEG.orbit, 40, 35, 30, 25, 20, 15, 10, 5, 0];
/** An orbit's photos are slightly closer than the photo spacing, so it flies this fraction of the speed cap. */
const ORBIT_SPEED_FRACTION = 0.95;
const CONVERTED_CIRCLE_VERTEX_COUNT = 8;

/** Returns the plan fields of a new mission: the job type's preset, with the user's default overlaps on a grid. */
export function createMissionDefaults({ jobType, droneModel, settings = {} }) {
  const { mode, altitudeM, frontOverlapPct, sideOverlapPct } = JOB_PRESETS[jobType];
  const isOrbit = mode === "orbit";
  const mission = {
    mode,
    altitudeM: clampToLimits(altitudeM, getAltitudeLimits(settings.altitudeLimitM)),
    frontOverlapPct: isOrbit ? frontOverlapPct : (settings.defaultFrontOverlapPct ?? frontOverlapPct),
    sideOverlapPct: isOrbit ? sideOverlapPct : (settings.defaultSideOverlapPct ?? sideOverlapPct),
    gimbalPitchDeg: DEFAULT_GIMBAL_PITCH_DEG[mode],
    speedMs: LIMITS.speedMs.default,
    droneModelId: droneModel.id,
    polygon: null,
    centerLat: null,
    centerLon: null,
    radiusM: LIMITS.radiusM.default,
    marginM: LIMITS.marginM.default,
    lineDirectionDeg: LIMITS.lineDirectionDeg.default,
    exclusionZones: [],
    highestGroundM: LIMITS.highestGroundM.default,
    objectHeightM: LIMITS.objectHeightM.default,
    orbitRingCount: LIMITS.orbitRingCount.default,
  };
  const patch = isOrbit ? getOrbitAimPatch(mission, droneModel, settings) : capPatchSpeed(mission, {}, droneModel);
  return { ...mission, ...patch };
}

/** Returns `patch`, with a lower `speedMs` added when the patched mission would exceed its speed cap. */
export function capPatchSpeed(mission, patch, droneModel) {
  const patchedMission = { ...mission, ...patch };
  const fraction = patchedMission.mode === "orbit" ? ORBIT_SPEED_FRACTION : 1;
  const capMs = roundDown(getEffectiveSpeed(patchedMission, droneModel).maxSpeedMs * fraction, 1);
  return patchedMission.speedMs > capMs ? { ...patch, speedMs: clampToLimits(capMs, LIMITS.speedMs) } : patch;
}

/** Returns the patch that switches a mission to `mode` and carries its site over to the other kind of geometry. */
export function getModePatch(mission, mode, droneModel, { altitudeLimitM } = {}) {
  const patch = { mode, gimbalPitchDeg: DEFAULT_GIMBAL_PITCH_DEG[mode] };
  const center = getOrbitCenter(mission);
  const points = getRingPoints(mission.polygon?.coordinates[0] ?? []);
  const hasBoundary = points.length >= MIN_VERTEX_COUNT;
  if (mode !== "orbit") {
    if (hasBoundary || !center) return patch;
    return { ...patch, polygon: createCirclePolygon(center, mission.radiusM, CONVERTED_CIRCLE_VERTEX_COUNT) };
  }
  const circle =
    hasBoundary && !center ? getEnclosingCircle(points) : { radiusM: mission.radiusM ?? LIMITS.radiusM.default };
  const orbit = { ...mission, ...patch, ...circle };
  return { ...patch, ...circle, ...getOrbitAimPatch(orbit, droneModel, { altitudeLimitM }) };
}

function getEnclosingCircle(points) {
  const center = getCenter(points);
  const radiusM = points.reduce((maxM, point) => Math.max(maxM, getDistanceM(center, point)), 0);
  return { centerLat: center.lat, centerLon: center.lon, radiusM: clampToLimits(Math.ceil(radiusM), LIMITS.radiusM) };
}

/**
 * Returns the altitude, pitch, front overlap and speed that aim an orbit at its object. The pitch is −45° unless the
 * altitude limits need another to frame the whole object.
 */
export function getOrbitAimPatch(mission, droneModel, { altitudeLimitM } = {}) {
  const altitudeLimits = getAltitudeLimits(altitudeLimitM);
  const aims = AIM_DEPRESSIONS_DEG.map((depressionDeg) => getAim(mission, depressionDeg, altitudeLimits));
  const framesObject = (candidate) => {
    const aimedMission = { ...mission, ...candidate };
    const topAltitudeM = getOrbitRings(aimedMission, droneModel).at(-1)?.altM;
    return topAltitudeM <= altitudeLimits.max && isObjectFramed(aimedMission, droneModel);
  };
  const aim = aims.find(framesObject) ?? aims[0];
  const frontOverlapPct = findOrbitOverlapPct(
    { ...mission, ...aim },
    droneModel,
    JOB_PRESETS.objectModel.frontOverlapPct,
  );
  return capPatchSpeed(mission, { ...aim, frontOverlapPct }, droneModel);
}

function getAim({ radiusM, objectHeightM }, depressionDeg, altitudeLimits) {
  const dropM = radiusM * Math.tan(toRadians(depressionDeg));
  // The lowest ring must see the base, so a tall object is aimed at below its middle.
  const targetHeightM = Math.min((objectHeightM ?? 0) / 2, Math.max(dropM, radiusM / 2) / 2);
  const altitudeM = clampToLimits(Math.round(dropM + targetHeightM), altitudeLimits);
  const aimedDepressionDeg = Math.round(toDegrees(Math.atan2(altitudeM - targetHeightM, radiusM)));
  return { altitudeM, gimbalPitchDeg: clampToLimits(0 - aimedDepressionDeg, LIMITS.gimbalPitchDeg) };
}

/** Returns the angle around the object between neighbouring photos of a ring. */
export function getOrbitStepDeg(mission, droneModel) {
  return 360 / getRingPhotoCount(mission, droneModel);
}

/** Returns the least front overlap from `minPct` up that meets the standard's step, or the maximum when none does. */
export function findOrbitOverlapPct(mission, droneModel, minPct) {
  const { maxStepDeg } = JOB_PRESETS.objectModel.standard;
  for (let frontOverlapPct = minPct; frontOverlapPct < LIMITS.frontOverlapPct.max; frontOverlapPct++) {
    if (getOrbitStepDeg({ ...mission, frontOverlapPct }, droneModel) <= maxStepDeg) return frontOverlapPct;
  }
  return LIMITS.frontOverlapPct.max;
}
