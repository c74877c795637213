import { getCenter } from "../../planning/geodesy.js";
import { MAX_AREA_M2, MAX_VERTEX_COUNT } from "../../planning/limits.js";
import { getPolygonAreaM2, getRingPoints } from "../../planning/polygons.js";
import { countVertices } from "./buildBoundaries.js";

/** Measures an imported polygon. `exceededLimit` is "area" or "vertices" when a mission cannot use it, else null. */
export function describeBoundary(polygon) {
  const areaM2 = getPolygonAreaM2(polygon);
  const vertexCount = countVertices(polygon);
  return {
    areaM2,
    vertexCount,
    holeCount: polygon.coordinates.length - 1,
    center: getCenter(getRingPoints(polygon.coordinates[0])),
    exceededLimit: findExceededLimit(areaM2, vertexCount),
  };
}

function findExceededLimit(areaM2, vertexCount) {
  if (areaM2 > MAX_AREA_M2) return "area";
  return vertexCount > MAX_VERTEX_COUNT ? "vertices" : null;
}
