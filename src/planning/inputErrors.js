import { createLocalProjection, getCenter } from "./geodesy.js";
import {
  getAltitudeLimits,
  isWithinLimits,
  LIMITS,
  MAX_AREA_M2,
  MAX_VERTEX_COUNT,
  MIN_VERTEX_COUNT,
} from "./limits.js";
import { getOrbitRings } from "./orbit.js";
import { getNetArea, getPolylineLength } from "./plane.js";
import { getOrbitCenter, getRingPoints } from "./polygons.js";
import { findSelfIntersection } from "./selfIntersection.js";

/** The maps end here, and the local projection is undefined at the poles. */
const MAX_LATITUDE = 85;
/** A boundary that is narrower than this on average is a line. */
const MIN_MEAN_WIDTH_M = 0.1;
/** A site that measures exactly the maximum area in a map projection is accepted. */
const AREA_TOLERANCE_FACTOR = 1.001;

const REQUIRED_FIELDS = ["altitudeM", "frontOverlapPct", "sideOverlapPct", "speedMs"];
const GRID_FIELDS = { required: REQUIRED_FIELDS, optional: ["gimbalPitchDeg", "marginM", "lineDirectionDeg"] };
const ORBIT_FIELDS = {
  required: [...REQUIRED_FIELDS, "radiusM"],
  optional: ["gimbalPitchDeg", "objectHeightM", "orbitRingCount"],
};

/** Returns the errors in a mission's parameters and geometry, as `{ code, field, params, position? }`. */
export function findInputErrors(mission, droneModel, altitudeLimitM) {
  const isOrbit = mission.mode === "orbit";
  const errors = [
    droneModel ? null : createIssue("unknownDroneModel", "droneModelId"),
    ...findRangeErrors(mission, isOrbit ? ORBIT_FIELDS : GRID_FIELDS, altitudeLimitM),
    isOrbit ? findCenterError(mission) : findBoundaryError(mission.polygon),
    ...(mission.exclusionZones ?? []).map(findZoneError),
  ].filter(Boolean);
  return isOrbit && errors.length === 0 ? findRingErrors(mission, droneModel, altitudeLimitM) : errors;
}

export function createIssue(code, field, params = {}) {
  return { code, field, params };
}

function findRangeErrors(mission, { required, optional }, altitudeLimitM) {
  const answeredFields = [...optional, "highestGroundM"].filter((field) => (mission[field] ?? null) !== null);
  return [...required, ...answeredFields].map((field) => {
    const limits = field === "altitudeM" ? getAltitudeLimits(altitudeLimitM) : LIMITS[field];
    const { min, max, unit } = limits;
    return isWithinLimits(mission[field], limits) ? null : createIssue("outOfRange", field, { min, max, unit });
  });
}

function findRingErrors(mission, droneModel, maxAltitudeM) {
  const topAltitudeM = getOrbitRings(mission, droneModel).at(-1).altM;
  if (topAltitudeM <= maxAltitudeM) return [];
  return [createIssue("ringAboveLimit", "altitudeM", { topAltitudeM, maxAltitudeM })];
}

function isValidPoint({ lat, lon }) {
  return Number.isFinite(lat) && Number.isFinite(lon) && Math.abs(lat) <= MAX_LATITUDE && Math.abs(lon) <= 360;
}

function findCenterError(mission) {
  const center = getOrbitCenter(mission);
  if (!center) return createIssue("missingCenter", "center");
  return isValidPoint(center) ? null : createIssue("invalidCoordinates", "center");
}

function findBoundaryError(polygon) {
  const { error, areaM2 } = checkShape(polygon?.coordinates ?? [], "polygon");
  if (error || areaM2 <= MAX_AREA_M2 * AREA_TOLERANCE_FACTOR) return error;
  return createIssue("areaTooLarge", "polygon", { areaM2, maxAreaM2: MAX_AREA_M2 });
}

function findZoneError(zone, zoneIndex) {
  const field = "exclusionZones";
  const { error } = checkShape(zone.coordinates.slice(0, 1), field);
  if (error?.code === "selfIntersection") return { ...error, code: "zoneSelfIntersection", params: { zoneIndex } };
  // A zone without area would vanish from the region that the route avoids.
  const isDegenerate = error?.code === "tooFewVertices" || error?.code === "zeroArea";
  return isDegenerate ? createIssue("zoneTooFewVertices", field, { zoneIndex }) : error;
}

/** Returns `{ error }` for the `coordinates` of an invalid GeoJSON Polygon, and `{ areaM2 }` for those of a valid one. */
function checkShape(coordinates, field) {
  const createErrorResult = (code, params) => ({ error: createIssue(code, field, params) });
  const rings = coordinates.map(getRingPoints);
  const points = rings.flat();
  if (rings.length === 0 || rings.some((ring) => ring.length < MIN_VERTEX_COUNT)) {
    return createErrorResult("tooFewVertices", { min: MIN_VERTEX_COUNT });
  }
  if (points.length > MAX_VERTEX_COUNT) return createErrorResult("tooManyVertices", { max: MAX_VERTEX_COUNT });
  if (!points.every(isValidPoint)) return createErrorResult("invalidCoordinates");

  const { toLocal, toGeographic } = createLocalProjection(getCenter(points));
  const [outerRing, ...holes] = rings.map((ring) => ring.map(toLocal));
  const intersection = [outerRing, ...holes].map(findSelfIntersection).find(Boolean);
  if (intersection) {
    return { error: { ...createIssue("selfIntersection", field), position: toGeographic(intersection) } };
  }
  const areaM2 = getNetArea(outerRing, holes);
  const perimeterM = getPolylineLength([...outerRing, outerRing[0]]);
  return areaM2 < (MIN_MEAN_WIDTH_M * perimeterM) / 2 ? createErrorResult("zeroArea") : { areaM2 };
}
