import { BoundaryImportError } from "./BoundaryImportError.js";

/** In order of preference. */
const NAME_KEY_PATTERNS = [/^(name|名称)$/i, /name$|^title$|^label$|名称$|地块/i];

/** Returns the features of a GeoJSON document. See `buildBoundaries` for their shape. */
export function readGeoJson(text) {
  try {
    return flattenGeoJson(JSON.parse(text));
  } catch (error) {
    throw new BoundaryImportError("damagedGeoJson", {}, { cause: error });
  }
}

/** Returns one feature for each polygon and line in a GeoJSON object, or in an array of them. */
export function flattenGeoJson(node, name = "") {
  if (Array.isArray(node)) return node.flatMap((child) => flattenGeoJson(child, name));
  if (node === null || node === undefined) return [];
  switch (node.type) {
    case "FeatureCollection":
      return flattenGeoJson(node.features);
    case "Feature":
      return flattenGeoJson(node.geometry, findName(node.properties ?? {}));
    case "GeometryCollection":
      return flattenGeoJson(node.geometries, name);
    case "Polygon":
      return [createPolygonFeature(name, node.coordinates)];
    case "MultiPolygon":
      return node.coordinates.map((rings) => createPolygonFeature(name, rings));
    case "LineString":
      return [createLineFeature(name, node.coordinates)];
    case "MultiLineString":
      return node.coordinates.map((positions) => createLineFeature(name, positions));
    case "Point":
    case "MultiPoint":
      return [];
    default:
      throw new TypeError(`Unknown GeoJSON type: ${node.type}`);
  }
}

function createPolygonFeature(name, rings) {
  if (!rings.every(Array.isArray)) throw new TypeError("coordinates must be an array of position arrays");
  return { name, rings };
}

function createLineFeature(name, positions) {
  return { ...createPolygonFeature(name, [positions]), isLine: true };
}

function findName(properties) {
  const entries = Object.entries(properties).filter(
    ([, value]) => Number.isFinite(value) || (typeof value === "string" && value !== ""),
  );
  const nameEntries = NAME_KEY_PATTERNS.flatMap((pattern) => entries.filter(([key]) => pattern.test(key)));
  return String(nameEntries[0]?.[1] ?? "");
}
