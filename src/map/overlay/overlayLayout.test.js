import { createPoints, createRectangle, createViewport, SITE_ORIGIN } from "../../../test/mapFixtures.js";
import { getDestination } from "../../planning/geodesy.js";
import { layOutEdgeLabels, selectSpacedIndexes } from "./overlayLayout.js";

const RECTANGLE = createRectangle(400, 250);
const CIRCLE = Array.from({ length: 2000 }, (_, index) => getDestination(SITE_ORIGIN, index * 0.18, 500));

test("every corner of a small boundary is selected", () => {
  expect(selectSpacedIndexes(RECTANGLE, createViewport(RECTANGLE), 28, 0)).toEqual([0, 1, 2, 3]);
});

test("at most 80 of 2,000 vertices are selected", () => {
  expect(selectSpacedIndexes(CIRCLE, createViewport(CIRCLE), 10, 0).length).toBeLessThanOrEqual(80);
});

test("the selected vertices spread around the whole boundary", () => {
  expect(selectSpacedIndexes(CIRCLE, createViewport(CIRCLE), 10, 0).pop()).toBeGreaterThan(1900);
});

test("a vertex off the screen is not selected", () => {
  expect(selectSpacedIndexes(RECTANGLE, createViewport([RECTANGLE[2]], 2), 28, 0)).toEqual([2]);
});

test.each([
  ["counter-clockwise", RECTANGLE, 0],
  ["clockwise", [...RECTANGLE].reverse(), 2],
])("the label of the south edge of a %s boundary is below it", (_, points, edgeIndex) => {
  expect(layOutEdgeLabels(points, true, createViewport(points))[edgeIndex].offset.y).toBeGreaterThan(20);
});

test("the label of the west edge moves inside when a toolbar would cover it", () => {
  const viewport = createViewport(RECTANGLE);
  const insets = { left: viewport.width / 2, right: 0 };
  expect(layOutEdgeLabels(RECTANGLE, true, viewport, insets)[3].offset.x).toBeGreaterThan(20);
});

test("a wide label keeps its gap from the west edge", () => {
  const labels = layOutEdgeLabels(RECTANGLE, true, createViewport(RECTANGLE, -1), undefined, {
    width: 100,
    height: 26,
  });
  expect(labels[3].offset.x).toBeCloseTo(-62);
});

test("an edge too short for its label has none", () => {
  const points = createPoints([
    [0, 0],
    [400, 0],
    [400, 10],
  ]);
  expect(layOutEdgeLabels(points, true, createViewport(points)).map(({ index }) => index)).toEqual([0, 2]);
});

test("an open line has no closing label", () => {
  expect(layOutEdgeLabels(RECTANGLE, false, createViewport(RECTANGLE))).toHaveLength(3);
});
