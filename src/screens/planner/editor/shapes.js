/**
 * A shape names one editable ring of a draft: `{ kind: "boundary" }`, `{ kind: "hole", index }` or
 * `{ kind: "zone", index }`. Repeated vertices are kept, so that an index is stable while a vertex is dragged.
 */
import { createLocalProjection } from "../../../planning/geodesy.js";
import { getEdges, getLength, getNearestPointOnSegment, isInsideRings } from "../../../planning/plane.js";
import { createPolygon } from "../../../planning/polygons.js";

export const BOUNDARY = { kind: "boundary" };

function getShapeRing(draft, { kind, index }) {
  if (kind === "zone") return draft.exclusionZones[index]?.coordinates[0];
  return draft.polygon?.coordinates[kind === "hole" ? index + 1 : 0];
}

/** Returns `items` with the item at `index` replaced by `replacements`, which may be empty. */
export function replaceItem(items, index, replacements) {
  return [...items.slice(0, index), ...replacements, ...items.slice(index + 1)];
}

/** Returns the vertices of `shape` without the closing one. A shape that is not drawn yet has none. */
export function getShapeVertices(draft, shape) {
  const vertices = (getShapeRing(draft, shape) ?? []).map(([lon, lat]) => ({ lat, lon }));
  const [first, last] = [vertices[0], vertices[vertices.length - 1]];
  if (vertices.length > 1 && first.lat === last.lat && first.lon === last.lon) vertices.pop();
  return vertices;
}

/** Returns the patch of `draft` that gives `shape` these `vertices`. With no vertices, it removes the shape. */
export function getShapePatch(draft, { kind, index }, vertices) {
  const isRemoved = vertices.length === 0;
  const polygon = createPolygon(vertices);
  if (kind === "zone") {
    const zones = isRemoved ? [] : [{ ...draft.exclusionZones[index], ...polygon }];
    return { exclusionZones: replaceItem(draft.exclusionZones, index, zones) };
  }
  if (kind === "boundary" && isRemoved) return { polygon: null };
  const ringIndex = kind === "hole" ? index + 1 : 0;
  const coordinates = replaceItem(draft.polygon?.coordinates ?? [], ringIndex, isRemoved ? [] : polygon.coordinates);
  return { polygon: { ...polygon, coordinates } };
}

/** Returns the exclusion zone or hole that contains `point`, or undefined. */
export function findExclusionShape(draft, point) {
  const holes = draft.mode === "orbit" ? [] : (draft.polygon?.coordinates.slice(1) ?? []);
  const shapes = [
    ...draft.exclusionZones.map((_zone, index) => ({ kind: "zone", index })),
    ...holes.map((_hole, index) => ({ kind: "hole", index })),
  ];
  const { toLocal } = createLocalProjection(point);
  return shapes.find((shape) => isInsideRings(toLocal(point), [getShapeVertices(draft, shape).map(toLocal)]));
}

/** Returns the index at which `point` splits the edge of the ring `vertices` that is nearest to it. */
export function findInsertionIndex(vertices, point) {
  const { toLocal } = createLocalProjection(point);
  const target = toLocal(point);
  let nearest = { index: 0, distanceM: Infinity };
  getEdges(vertices.map(toLocal)).forEach(({ from, to }, index) => {
    const distanceM = getLength(target, getNearestPointOnSegment(from, to, target));
    if (distanceM < nearest.distanceM) nearest = { index, distanceM };
  });
  return nearest.index + 1;
}
