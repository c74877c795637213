import { createLocalProjection, getCenter, getDestination } from "./geodesy.js";
import { getNetArea } from "./plane.js";

/** Returns the points of a GeoJSON ring, open or closed, without repeated vertices or the closing one. */
export function getRingPoints(ring) {
  const points = [];
  for (const [lon, lat] of ring) {
    const previous = points[points.length - 1];
    if (previous?.lat !== lat || previous?.lon !== lon) points.push({ lat, lon });
  }
  const last = points[points.length - 1];
  if (points.length > 1 && last.lat === points[0].lat && last.lon === points[0].lon) points.pop();
  return points;
}

/** Returns a closed GeoJSON Polygon with the outer ring `points` and the point arrays `holes`. */
export function createPolygon(points, holes = []) {
  const toClosedRing = (ring) => [...ring, ...ring.slice(0, 1)].map(({ lat, lon }) => [lon, lat]);
  return { type: "Polygon", coordinates: [points, ...holes].map(toClosedRing) };
}

/** Returns the area in m² of a GeoJSON Polygon, less its holes. */
export function getPolygonAreaM2(polygon) {
  const rings = polygon.coordinates.map(getRingPoints);
  if (!rings[0]?.length) return 0;
  const { toLocal } = createLocalProjection(getCenter(rings[0]));
  const [outerRing, ...holes] = rings.map((ring) => ring.map(toLocal));
  return getNetArea(outerRing, holes);
}

/** Returns a circle as a GeoJSON Polygon. */
export function createCirclePolygon(center, radiusM, vertexCount = 72) {
  const getVertex = (_, index) => getDestination(center, (-360 * index) / vertexCount, radiusM);
  return createPolygon(Array.from({ length: vertexCount }, getVertex));
}

/** Returns an orbit's centre, or null until it is set. */
export function getOrbitCenter({ centerLat, centerLon }) {
  return Number.isFinite(centerLat) && Number.isFinite(centerLon) ? { lat: centerLat, lon: centerLon } : null;
}

/** Returns the mission's boundary or its orbit's circle as a GeoJSON Polygon, or null until it is drawn. */
export function getMissionOutline(mission) {
  if (mission.mode !== "orbit") return mission.polygon ?? null;
  const center = getOrbitCenter(mission);
  return center && mission.radiusM > 0 ? createCirclePolygon(center, mission.radiusM) : null;
}

/**
 * Returns the holes of the mission's boundary as `{ points, heightM }`. A hole's optional height is at its index in the
 * polygon's `holeHeightsM`.
 */
export function getHoles({ mode, polygon }) {
  if (mode === "orbit" || !polygon) return [];
  return polygon.coordinates
    .slice(1)
    .map((ring, index) => ({ points: getRingPoints(ring), heightM: polygon.holeHeightsM?.[index] ?? null }));
}

/** Returns everything that the route must avoid, as `{ points, heightM }`: the holes, then the drawn zones. */
export function getExclusionAreas(mission) {
  const zones = (mission.exclusionZones ?? []).map(({ coordinates, heightM = null }) => ({
    points: getRingPoints(coordinates[0]),
    heightM,
  }));
  return [...getHoles(mission), ...zones];
}

/** Returns the point arrays of `getExclusionAreas`. */
export function getExclusionRings(mission) {
  return getExclusionAreas(mission).map(({ points }) => points);
}
