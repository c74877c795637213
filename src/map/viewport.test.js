import { getWorldBounds, toPoint, toWorld } from "./mercator.js";
import { getScaleBar } from "./scaleBar.js";
import {
  adaptCamera,
  alignCamera,
  fitCamera,
  fromScreen,
  getCameraTransform,
  getMetersPerDp,
  getVisibleCenter,
  MAX_ZOOM,
  SITE_ZOOM,
  toScreen,
} from "./viewport.js";

const SIZE = { width: 1280, height: 800 };
const INSETS = { top: 66, right: 416, bottom: 110, left: 66 };
const SITE = [
  { lat: 51.45, lon: -0.98 },
  { lat: 51.452, lon: -0.97 },
];
const SITE_ACROSS_180 = [
  { lat: -16.8, lon: 179.998 },
  { lat: -16.802, lon: -179.998 },
];

const fitViewport = (points) => ({ ...fitCamera(getWorldBounds(points), SIZE, INSETS), ...SIZE });

test("London falls in the published XYZ tile 10/511/340", () => {
  const { x, y } = toWorld({ lat: 51.5074, lon: -0.1278 });
  expect([Math.floor(x * 1024), Math.floor(y * 1024)]).toEqual([511, 340]);
});

test("a point survives the round trip through the screen", () => {
  const viewport = fitViewport(SITE);
  const point = toPoint(fromScreen(toScreen(toWorld(SITE[1]), viewport), viewport));
  expect(point).toEqual({ lat: expect.closeTo(51.452, 9), lon: expect.closeTo(-0.97, 9) });
});

test("a position east of 180° has a negative longitude", () => {
  expect(toPoint({ x: 1 + 1 / 360, y: 0.5 }).lon).toBeCloseTo(-179);
});

test.each([
  ["in England", SITE],
  ["across 180°", SITE_ACROSS_180],
])("a fitted site %s lies inside the insets", (_, points) => {
  const [first, second] = points.map((point) => toScreen(toWorld(point), fitViewport(points)));
  expect(first.x).toBeGreaterThan(INSETS.left);
  expect(second.x).toBeLessThan(SIZE.width - INSETS.right);
  expect(Math.min(first.y, second.y)).toBeGreaterThan(INSETS.top);
  expect(Math.max(first.y, second.y)).toBeLessThan(SIZE.height - INSETS.bottom);
});

test("a site across 180° is framed at the zoom of a site, not of the world", () => {
  expect(fitViewport(SITE_ACROSS_180).zoom).toBeGreaterThan(17);
});

test("a single point is framed at the site zoom", () => {
  expect(fitViewport([SITE[0]]).zoom).toBe(SITE_ZOOM);
});

test("insets larger than the map still give a finite camera", () => {
  const camera = fitCamera(getWorldBounds(SITE), { width: 100, height: 100 }, INSETS);
  expect(Object.values(camera).every(Number.isFinite)).toBe(true);
});

test("after a rotation the same ground is at the centre of the visible map", () => {
  const portrait = { size: { width: 800, height: 1280 }, insets: { top: 60, right: 0, bottom: 620, left: 0 } };
  const camera = adaptCamera(fitViewport([SITE[0]]), { size: SIZE, insets: INSETS }, portrait);
  expect(toScreen(toWorld(SITE[0]), { ...camera, ...portrait.size })).toEqual({
    x: expect.closeTo(400),
    y: expect.closeTo(360),
  });
});

test("zooming past the limit keeps the ground under the fingers", () => {
  const camera = alignCamera(toWorld(SITE[0]), { x: 200, y: 300 }, MAX_ZOOM + 2, SIZE);
  expect(toScreen(toWorld(SITE[0]), { ...camera, ...SIZE })).toEqual({
    x: expect.closeTo(200),
    y: expect.closeTo(300),
  });
});

test("the camera transform moves a drawn point to where the new camera sees it", () => {
  const drawn = fitViewport(SITE);
  const shown = { ...drawn, x: drawn.x + 2e-6, y: drawn.y - 1e-6, zoom: drawn.zoom + 0.7 };
  const [{ translateX }, { translateY }, { scale }] = getCameraTransform(drawn, shown);
  const { x, y } = toScreen(toWorld(SITE[0]), drawn);
  expect(toScreen(toWorld(SITE[0]), shown)).toEqual({
    x: expect.closeTo(640 + translateX + (x - 640) * scale),
    y: expect.closeTo(400 + translateY + (y - 400) * scale),
  });
});

test("a dp at 60° N covers half the ground that it does at the equator", () => {
  expect(getMetersPerDp({ ...toWorld({ lat: 60, lon: 0 }), zoom: 18 })).toBeCloseTo(0.5972 / 2, 3);
});

test.each([
  ["metric", 0.6, 50],
  ["metric", 30, 2000],
  ["imperial", 0.6, 100 * 0.3048],
  ["imperial", 30, 1609.344],
])("the %s scale bar at %d m per dp has a round length", (unitSystem, metersPerDp, lengthM) => {
  expect(getScaleBar(metersPerDp, unitSystem)).toEqual({
    lengthM: expect.closeTo(lengthM),
    widthDp: expect.closeTo(lengthM / metersPerDp),
  });
});

test("the world view is centred in the part that the insets leave visible", () => {
  const getCenterPoint = (insets) =>
    toPoint(fromScreen(getVisibleCenter(SIZE, insets), { ...fitCamera(null, SIZE, insets), ...SIZE }));
  const withSheet = getCenterPoint({ top: 0, right: 0, bottom: 400, left: 0 });
  const withoutSheet = getCenterPoint({ top: 0, right: 0, bottom: 0, left: 0 });
  expect(withSheet.lat).toBeCloseTo(withoutSheet.lat);
});
