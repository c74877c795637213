/**
 * A layer is `{ id, shapes }`, and a shape is `{ style, polygons, lines }`: a key of SHAPE_STYLES, an array of polygons
 * (each an outer ring and its holes) and an array of open lines. Rings and lines are arrays of `{ lat, lon }`.
 */
import { getRingPoints } from "../planning/polygons.js";

const hasLength = (path) => path?.length >= 2;

/** Returns a shape without the paths that have fewer than two points. */
export function createShape(style, { polygons = [], lines = [] }) {
  return {
    style,
    polygons: polygons.filter(([outerRing]) => hasLength(outerRing)).map((rings) => rings.filter(hasLength)),
    lines: lines.filter(hasLength),
  };
}

/** Returns a layer of the `shapes` that draw something, or null when none does. */
export function createLayer(id, shapes) {
  const drawnShapes = shapes.filter(({ polygons, lines }) => polygons.length + lines.length > 0);
  return drawnShapes.length > 0 ? { id, shapes: drawnShapes } : null;
}

/** Returns a shape of GeoJSON `polygons`, skipping null entries. */
export function createGeoJsonShape(style, polygons) {
  return createShape(style, {
    polygons: polygons.filter(Boolean).map(({ coordinates }) => coordinates.map(getRingPoints)),
  });
}
