import { createPoints, createRectangle, createRoute, SITE_ORIGIN } from "../../test/mapFixtures.js";
import { getDestination, getPathLengthM } from "../planning/geodesy.js";
import { createPolygon } from "../planning/polygons.js";
import {
  buildAreasLayer,
  buildBoundaryLayer,
  buildCoverageLayer,
  buildFlownLayer,
  buildRouteLayer,
  buildZonesLayer,
  getMissionPoints,
} from "./layers.js";
import { SHAPE_STYLES } from "./shapeStyles.js";

const RECTANGLE = createRectangle(400, 250);
const HOLE = createPoints([
  [150, 100],
  [250, 100],
  [250, 150],
]);
const getLine = (layer) => layer.shapes[0].lines[0];

test("a route of 50,000 photos is drawn with at most three vertices for each of its 200 lines", () => {
  expect(getLine(buildRouteLayer(createRoute(200, 250))).length).toBeLessThanOrEqual(600);
});

test("a route that doubles back keeps its far end", () => {
  const points = createPoints([
    [0, 0],
    [50, 0],
    [100, 0],
    [60, 0],
  ]);
  expect(getLine(buildRouteLayer(points))).toEqual([points[0], points[2], points[3]]);
});

test("an orbit stays round", () => {
  const ring = Array.from({ length: 361 }, (_, bearingDeg) => getDestination(SITE_ORIGIN, bearingDeg, 100));
  expect(getPathLengthM(getLine(buildRouteLayer(ring)))).toBeCloseTo(2 * Math.PI * 100, 0);
});

test("the flown path follows the turns up to the last photo", () => {
  const route = createRoute(3, 10);
  expect(getLine(buildFlownLayer(route, 14))).toEqual([0, 9, 10, 14].map((index) => route[index]));
});

test("nothing is flown before the second waypoint", () => {
  expect(buildFlownLayer(createRoute(3, 10), 0)).toBeNull();
});

test("a boundary keeps its holes", () => {
  const layer = buildBoundaryLayer({ mode: "grid", polygon: createPolygon(RECTANGLE, [HOLE]) });
  expect(layer.shapes[0].polygons).toEqual([[RECTANGLE, HOLE]]);
});

test("a mission with no area has no boundary layer", () => {
  expect(buildBoundaryLayer({ mode: "grid", polygon: null })).toBeNull();
});

test("an orbit's points lie on its circle", () => {
  const points = getMissionPoints({ mode: "orbit", centerLat: 51.45, centerLon: -0.97, radiusM: 40 });
  expect(getPathLengthM([SITE_ORIGIN, points[10]])).toBeCloseTo(40);
});

test("missions over the same area are drawn once", () => {
  const missions = ["first", "second"].map((id) => ({ id, mode: "grid", polygon: createPolygon(RECTANGLE) }));
  expect(buildAreasLayer(missions).shapes).toHaveLength(1);
});

test("the selected mission is drawn over the muted ones", () => {
  const missions = [RECTANGLE, HOLE].map((points, id) => ({ id, mode: "grid", polygon: createPolygon(points) }));
  expect(buildAreasLayer(missions, 0).shapes.map(({ style }) => style)).toEqual(["muted", "boundary"]);
});

test("each coverage band has a fill of its own", () => {
  const bands = ["low", "medium", "high"].map((id) => ({ id, polygons: [createPolygon(RECTANGLE)] }));
  const fills = buildCoverageLayer({ bands }).shapes.map(({ style }) => SHAPE_STYLES[style].fill);
  expect(new Set(fills).size).toBe(3);
});

test("a hole in the boundary is drawn as an exclusion zone", () => {
  const hole = createRectangle(40, 30);
  const { shapes } = buildZonesLayer({ mode: "grid", polygon: createPolygon(RECTANGLE, [hole]) });
  expect(shapes).toMatchObject([{ style: "zone", polygons: [[hole]] }]);
});
