/** The layers that screens share. Each builder returns null when there is nothing to draw. */
import { createCirclePolygon, getExclusionRings, getMissionOutline, getRingPoints } from "../planning/polygons.js";
import { createGeoJsonShape, createLayer, createShape } from "./createLayer.js";
import { getTurnIndexes } from "./routeTurns.js";

/** Returns the vertices of the mission's boundary or of its orbit's circle; empty until it is drawn. */
export function getMissionPoints(mission) {
  return getRingPoints(getMissionOutline(mission)?.coordinates[0] ?? []);
}

/** Returns the layer of the mission's boundary or its orbit's circle. */
export function buildBoundaryLayer(mission, { isInvalid = false } = {}) {
  return createLayer("boundary", [
    createGeoJsonShape(isInvalid ? "invalid" : "boundary", [getMissionOutline(mission)]),
  ]);
}

/** Returns the layer of every mission's area. With `selectedMissionId`, the other areas are muted. */
export function buildAreasLayer(missions, selectedMissionId = null) {
  const isMuted = (mission) => selectedMissionId !== null && mission.id !== selectedMissionId;
  // A site that is flown again has the same outline many times, and stacked fills would hide the imagery.
  const getDistinctOutlines = (group) => [
    ...new Map(group.map(getMissionOutline).map((outline) => [JSON.stringify(outline), outline])).values(),
  ];
  const createShapes = (style, group) =>
    getDistinctOutlines(group).map((outline) => createGeoJsonShape(style, [outline]));
  return createLayer("areas", [
    ...createShapes("muted", missions.filter(isMuted)),
    ...createShapes(
      "boundary",
      missions.filter((mission) => !isMuted(mission)),
    ),
  ]);
}

/** Returns the layer of the mission's exclusion zones and of its boundary's holes. */
export function buildZonesLayer(mission) {
  return buildPolygonsLayer("zones", getExclusionRings(mission), "zone");
}

/** Returns the layer of a route through `waypoints`, reduced to its turns. */
export function buildRouteLayer(waypoints, style = "route") {
  if (!waypoints?.length) return null;
  return buildLinesLayer(style, [getTurnIndexes(waypoints).map((index) => waypoints[index])], style);
}

/** Returns the layer of the route from `waypoints[startIndex]` to `waypoints[endIndex]`. */
export function buildFlownLayer(waypoints, endIndex, startIndex = 0) {
  const lastIndex = Math.min(endIndex, waypoints.length - 1);
  if (!(lastIndex > startIndex)) return null;
  const turnIndexes = getTurnIndexes(waypoints).filter((index) => index > startIndex && index < lastIndex);
  return buildLinesLayer("flown", [[startIndex, ...turnIndexes, lastIndex].map((index) => waypoints[index])], "flown");
}

/** Returns a layer of open `lines`. */
export function buildLinesLayer(id, lines, style) {
  return createLayer(id, [createShape(style, { lines })]);
}

/** Returns a layer of closed `rings`, which may overlap. */
export function buildPolygonsLayer(id, rings, style) {
  return createLayer(
    id,
    rings.map((ring) => createShape(style, { polygons: [[ring]] })),
  );
}

/** Returns the layer of a circle of `radiusM` metres around `center`. */
export function buildCircleLayer(id, center, radiusM, style) {
  if (!center || !(radiusM > 0)) return null;
  return createLayer(id, [createGeoJsonShape(style, [createCirclePolygon(center, radiusM, 180)])]);
}

/** Returns the layer of `coverage`, a result of `generateCoverage`, with one shape for each band. */
export function buildCoverageLayer(coverage) {
  return createLayer(
    "coverage",
    (coverage?.bands ?? []).map((band) => createGeoJsonShape(`${band.id}Coverage`, band.polygons)),
  );
}
