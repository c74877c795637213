/**
 * A shape names one editable ring of a draft: `{ kind: "boundary" }`, `{ kind: "hole", index }` or
 * `{ kind: "zone", index }`. Repeated vertices are kept, so that an index is stable while a vertex is dragged.
 */
import { createLocalProjection } from "../../../planning/geodesy.js";
import { getEdges, getLength, getNearestPointOnSegment, isInsideRings } from "../../../planning/plane.js";
import { createPolygon, getHoles } from "../../../planning/polygons.js";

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
  const editedPolygon = { ...draft.polygon, ...polygon, coordinates };
  if (isRemoved && editedPolygon.holeHeightsM) {
    editedPolygon.holeHeightsM = replaceItem(editedPolygon.holeHeightsM, index, []);
  }
  return { polygon: editedPolygon };
}

/** Returns the height in metres of the exclusion zone or hole `shape`, or null when it has none. */
export function getShapeHeightM(draft, { kind, index }) {
  return (kind === "zone" ? draft.exclusionZones[index]?.heightM : draft.polygon?.holeHeightsM?.[index]) ?? null;
}

/** Returns the patch of `draft` that gives the exclusion zone or hole `shape` this `heightM`, which may be null. */
export function getShapeHeightPatch(draft, { kind, index }, heightM) {
  if (kind === "hole") {
    const heightsM = getHoles(draft).map((hole) => hole.heightM);
    return { polygon: { ...draft.polygon, holeHeightsM: replaceItem(heightsM, index, [heightM]) } };
  }
  const { heightM: _previousHeightM, ...polygon } = draft.exclusionZones[index];
  const zone = heightM === null ? polygon : { ...polygon, heightM };
  return { exclusionZones: replaceItem(draft.exclusionZones, index, [zone]) };
}

/** Returns the shapes of the draft's exclusion zones and holes. */
export function listExclusionShapes(draft) {
  return [
    ...draft.exclusionZones.map((_zone, index) => ({ kind: "zone", index })),
    ...getHoles(draft).map((_hole, index) => ({ kind: "hole", index })),
  ];
}

/** Returns the exclusion zone or hole that contains `point`, or undefined. */
export function findExclusionShape(draft, point) {
  const shapes = listExclusionShapes(draft);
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
