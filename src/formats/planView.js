import { createLocalProjection, getCenter } from "../planning/geodesy.js";
import { getBounds } from "../planning/plane.js";
import { getRingPoints } from "../planning/polygons.js";

const MIN_EXTENT_M = 1;

/**
 * Fits the non-empty array `points` into a north-up SVG picture, at true scale. Sizes are in the picture's units.
 *
 * @returns {{ metersPerUnit: number, toPicture: Function, buildLinePath: Function, buildPolygonPath: Function }}
 */
export function createPlanView(points, { width, height, padding }) {
  const { toLocal } = createLocalProjection(getCenter(points));
  const { minX, minY, maxX, maxY } = getBounds(points.map(toLocal));
  const metersPerUnit = Math.max(
    Math.max(MIN_EXTENT_M, maxX - minX) / (width - 2 * padding),
    Math.max(MIN_EXTENT_M, maxY - minY) / (height - 2 * padding),
  );
  const roundToTenth = (value) => Math.round(value * 10) / 10;

  function toPicture(point) {
    const { x, y } = toLocal(point);
    return {
      x: roundToTenth(width / 2 + (x - (minX + maxX) / 2) / metersPerUnit),
      y: roundToTenth(height / 2 - (y - (minY + maxY) / 2) / metersPerUnit),
    };
  }

  /** Returns the path data of an open line through `linePoints`. */
  function buildLinePath(linePoints) {
    return linePoints
      .map(toPicture)
      .map(({ x, y }, index) => `${index === 0 ? "M" : "L"}${x} ${y}`)
      .join("");
  }

  /** Returns the path data of a GeoJSON Polygon, to be filled with the even-odd rule. */
  function buildPolygonPath(polygon) {
    return polygon.coordinates.map((ring) => `${buildLinePath(getRingPoints(ring))}Z`).join("");
  }

  return { metersPerUnit, toPicture, buildLinePath, buildPolygonPath };
}
