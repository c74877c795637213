import { createRectangle } from "../../../test/mapFixtures.js";
import {
  countAreaTiles,
  DETAIL_ZOOMS,
  findCoveringArea,
  getAreaBounds,
  listAreaTiles,
  MAX_AREA_TILE_COUNT,
} from "./offlineArea.js";

const createArea = (points, fields) => ({
  bounds: getAreaBounds(points),
  maxZoom: 19,
  urlTemplate: "first",
  ...fields,
});
const SITE = createRectangle(400, 250);

test("the tile count equals the number of listed tiles", () => {
  expect(countAreaTiles(createArea(SITE))).toBe(listAreaTiles(createArea(SITE)).length);
});

test("a square site of 5 km² at 60° N is within the limit at standard detail", () => {
  const area = createArea(createRectangle(2236, 2236, { lat: 60, lon: 10 }), { maxZoom: DETAIL_ZOOMS.standard });
  expect(countAreaTiles(area)).toBeLessThan(MAX_AREA_TILE_COUNT);
});

test("a site across 180° needs no more tiles than any other", () => {
  expect(countAreaTiles(createArea(createRectangle(400, 250, { lat: -16.8, lon: 179.998 })))).toBeLessThan(600);
});

test("a stored area covers a smaller site inside it", () => {
  const storedArea = createArea(SITE);
  expect(findCoveringArea([storedArea], createArea(createRectangle(100, 100)))).toBe(storedArea);
});

test.each([
  ["a larger site", createArea(createRectangle(500, 250))],
  ["more detail", createArea(SITE, { maxZoom: 20 })],
  ["other imagery", createArea(SITE, { urlTemplate: "second" })],
])("a stored area does not cover %s", (_, area) => {
  expect(findCoveringArea([createArea(SITE)], area)).toBeNull();
});
