import { createPoints, createRectangle, createRoute, createViewport, MAP_SIZE } from "../../test/mapFixtures.js";
import { arePointsTooDense, tracePhotoDots, traceShapes } from "./canvasPaths.js";
import { OVERSCAN_DP } from "./MapContext.js";
import { buildLinesLayer, buildPolygonsLayer } from "./layers.js";
import { getWorldSize } from "./mercator.js";

const RECTANGLE = createRectangle(400, 250);

const traceRing = (ring, viewport) =>
  traceShapes(buildPolygonsLayer("area", [ring], "boundary").shapes, viewport, OVERSCAN_DP);
const listCoordinates = (drawing) => drawing.shapes[0].pathData.match(/-?[\d.]+/g).map(Number);
const countDots = (drawing) => drawing.pathData.split("M").length - 1;

test("a canvas is no larger than the screen and its overscan at any zoom", () => {
  const { canvas } = traceRing(RECTANGLE, createViewport(RECTANGLE, 5));
  expect(canvas).toEqual({ left: -128, top: -128, width: MAP_SIZE.width + 256, height: MAP_SIZE.height + 256 });
});

test("a small shape has a small canvas", () => {
  expect(traceRing(RECTANGLE, createViewport(RECTANGLE, -3)).canvas.width).toBeLessThan(170);
});

test("a polygon around the whole screen is clipped just outside the canvas", () => {
  const coordinates = listCoordinates(traceRing(RECTANGLE, createViewport(RECTANGLE, 5)));
  expect(new Set(coordinates)).toEqual(new Set([-16, 1552, 1072]));
});

test("a line with both ends off the screen still crosses it", () => {
  const line = createPoints([
    [0, 0],
    [400, 0],
  ]);
  const drawing = traceShapes(buildLinesLayer("line", [line], "route").shapes, createViewport(line, 4), OVERSCAN_DP);
  const [startX, , endX] = listCoordinates(drawing);
  expect([startX, endX]).toEqual([-16, 1552]);
});

test("a shape off the screen is not drawn", () => {
  expect(traceRing(createRectangle(400, 250, { lat: 52, lon: 0 }), createViewport(RECTANGLE))).toBeNull();
});

test("a pan leaves the path of a visible shape unchanged", () => {
  const viewport = createViewport(RECTANGLE, -1);
  const pannedViewport = { ...viewport, x: viewport.x + 112.3 / getWorldSize(viewport.zoom) };
  expect(traceRing(RECTANGLE, pannedViewport).shapes).toEqual([
    expect.objectContaining({ pathData: traceRing(RECTANGLE, viewport).shapes[0].pathData }),
  ]);
});

test("a shape across 180° is drawn like the same shape elsewhere", () => {
  const [crossing, reference] = [179.998, 20].map((lon) => createRectangle(400, 250, { lat: -16.8, lon }));
  expect(traceRing(crossing, createViewport(crossing)).shapes[0].pathData).toBe(
    traceRing(reference, createViewport(reference)).shapes[0].pathData,
  );
});

describe("photo dots", () => {
  const route = createRoute(10, 35);
  const viewport = createViewport(route);

  test("each photo is one dot", () => {
    expect(countDots(tracePhotoDots(route, Infinity, viewport, OVERSCAN_DP))).toBe(350);
  });

  test("a detour waypoint has no dot", () => {
    const waypoints = route.map((point, index) => ({ ...point, takePhoto: index >= 5 }));
    expect(countDots(tracePhotoDots(waypoints, Infinity, viewport, OVERSCAN_DP))).toBe(345);
  });

  test("only the first `count` points have dots", () => {
    expect(countDots(tracePhotoDots(route, 120, viewport, OVERSCAN_DP))).toBe(120);
  });

  test("a photo appended to the same array gets its dot", () => {
    const photos = route.slice(0, 20);
    tracePhotoDots(photos, Infinity, viewport, OVERSCAN_DP);
    photos.push(route[100]);
    expect(tracePhotoDots(photos, Infinity, viewport, OVERSCAN_DP)).toEqual(
      tracePhotoDots([...photos], Infinity, viewport, OVERSCAN_DP),
    );
  });

  test("50,000 photos are too dense when the whole site is shown", () => {
    const largeRoute = createRoute(200, 250);
    expect(arePointsTooDense(largeRoute, createViewport(largeRoute))).toBe(true);
  });

  test("zoomed in on 50,000 photos, only those near the screen are drawn", () => {
    const largeRoute = createRoute(200, 250);
    expect(countDots(tracePhotoDots(largeRoute, Infinity, createViewport(largeRoute, 4), OVERSCAN_DP))).toBeLessThan(
      1500,
    );
  });
});
