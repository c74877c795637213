import { createLocalProjection, getDistanceM, normalizeLongitude } from "../../planning/geodesy.js";
import { MAX_VERTEX_COUNT, MIN_VERTEX_COUNT } from "../../planning/limits.js";
import { getSignedArea } from "../../planning/plane.js";
import { createPolygon, getRingPoints } from "../../planning/polygons.js";
import { BoundaryImportError, MAX_QUOTED_LENGTH } from "./BoundaryImportError.js";

/** A path closed by hand in Google Earth ends near its start, not on it. */
const CLOSURE_TOLERANCE_M = 2;
/** Leaves room for an ordinal in the mission's name. */
const MAX_NAME_LENGTH = 70;

/**
 * Turns the features of any format into boundaries: two-dimensional, closed, without repeated vertices.
 *
 * @param {{ name: string, rings: (number | string)[][][], isLine?: boolean, unshiftedDatumName?: string }[]} features
 *   Positions are longitude first. The first ring is the outer ring, or the line itself.
 * @param {string} defaultName Names the features that have no readable name.
 */
export function buildBoundaries(features, defaultName) {
  if (features.length === 0) throw new BoundaryImportError("noPolygons");
  const closedFeatures = features.filter(({ isLine, rings }) => !isLine || isClosedLine(rings[0]));
  if (closedFeatures.length === 0) throw new BoundaryImportError("openLine");

  const boundaries = closedFeatures.flatMap(({ name, rings, unshiftedDatumName }) => {
    const polygon = buildPolygon(rings);
    if (!polygon) return [];
    return {
      name: cleanName(name) || cleanName(defaultName),
      polygon,
      ...(unshiftedDatumName && { unshiftedDatumName }),
    };
  });
  if (boundaries.length === 0) throw new BoundaryImportError("tooFewVertices");
  if (boundaries.every(({ polygon }) => countVertices(polygon) > MAX_VERTEX_COUNT)) {
    throw new BoundaryImportError("tooManyVertices", { limit: MAX_VERTEX_COUNT });
  }
  return numberRepeatedNames(boundaries);
}

function isClosedLine(positions) {
  if (positions.length <= MIN_VERTEX_COUNT) return false;
  const [start, end] = getRingPoints([positions[0], positions[positions.length - 1]].map(readPosition));
  return !end || getDistanceM(start, end) <= CLOSURE_TOLERANCE_M;
}

/** Returns null when the outer ring encloses nothing. */
function buildPolygon(rings) {
  const [outerRing = [], ...holes] = rings.map((ring) => getRingPoints(ring.map(readPosition)));
  if (outerRing.length < MIN_VERTEX_COUNT) return null;
  const { toLocal } = createLocalProjection(outerRing[0]);
  const isCounterclockwise = (points) => getSignedArea(points.map(toLocal)) >= 0;
  return createPolygon(
    isCounterclockwise(outerRing) ? outerRing : reverseRing(outerRing),
    holes
      .filter((hole) => hole.length >= MIN_VERTEX_COUNT)
      .map((hole) => (isCounterclockwise(hole) ? reverseRing(hole) : hole)),
  );
}

function reverseRing(points) {
  return [points[0], ...points.slice(1).reverse()];
}

function readPosition(position) {
  const [lon, lat] = Array.isArray(position) ? position.slice(0, 2).map(readNumber) : [];
  if (Number.isFinite(lon) && Math.abs(lon) <= 360 && Math.abs(lat) <= 90) {
    return [Math.abs(lon) > 180 ? normalizeLongitude(lon) : lon, lat];
  }
  const params = { text: String(position).slice(0, MAX_QUOTED_LENGTH) };
  if (!Number.isFinite(lon) || !Number.isFinite(lat)) throw new BoundaryImportError("invalidCoordinate", params);
  const isProjected = Math.abs(lon) > 360 && Math.abs(lat) > 360;
  throw new BoundaryImportError(isProjected ? "projectedCoordinates" : "coordinateOutOfRange", params);
}

/** Unlike `Number`, gives NaN for null and for empty text. */
function readNumber(value) {
  if (typeof value === "string") return value.trim() === "" ? NaN : Number(value);
  return typeof value === "number" ? value : NaN;
}

/** A name in a legacy encoding decodes to U+FFFD and counts as no name. */
function cleanName(name) {
  if (name.includes("\ufffd")) return "";
  return Array.from(name.replace(/\s+/g, " ").trim()).slice(0, MAX_NAME_LENGTH).join("");
}

function numberRepeatedNames(boundaries) {
  const totalCounts = new Map();
  const ordinals = boundaries.map(({ name }) => totalCounts.set(name, (totalCounts.get(name) ?? 0) + 1).get(name));
  return boundaries.map((boundary, index) => {
    const isRepeated = boundary.name !== "" && totalCounts.get(boundary.name) > 1;
    return isRepeated ? { ...boundary, name: `${boundary.name} (${ordinals[index]})` } : boundary;
  });
}

/** Returns the number of vertices in all rings of a closed GeoJSON Polygon. */
export function countVertices(polygon) {
  return polygon.coordinates.reduce((count, ring) => count + ring.length - 1, 0);
}
