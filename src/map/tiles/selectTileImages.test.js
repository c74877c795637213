import { createRectangle, createViewport } from "../../../test/mapFixtures.js";
import { getAreaBounds } from "../offline/offlineArea.js";
import { selectTileImages } from "./selectTileImages.js";

const SITE = createRectangle(400, 250);
const ONLINE_SOURCE = { id: "online", urlTemplate: "https://tiles.example.com/{z}/{x}/{y}.jpg" };
const createStoredSource = (points) => ({ id: "stored", area: { bounds: getAreaBounds(points), maxZoom: 18 } });

function select({ zoom = 18, sources, loadStates = {}, points = SITE }) {
  return selectTileImages({ viewport: { ...createViewport(points), zoom }, overscanDp: 0, sources, loadStates });
}
const markImages = ({ images }, loadState) => Object.fromEntries(images.map(({ key }) => [key, loadState]));
const listOrigins = ({ images }) => [...new Set(images.map(({ source, tile }) => `${source.id} ${tile.zoom}`))];

test("a stored tile is preferred to a request", () => {
  expect(listOrigins(select({ sources: [createStoredSource(SITE), ONLINE_SOURCE] }))).toEqual(["stored 18"]);
});

test("past the stored zoom, stored tiles are scaled up", () => {
  expect(listOrigins(select({ zoom: 21, sources: [createStoredSource(SITE)] }))).toEqual(["stored 18"]);
});

test("past the stored zoom, stored tiles show while sharper ones are requested", () => {
  expect(listOrigins(select({ zoom: 20, sources: [createStoredSource(SITE), ONLINE_SOURCE] }))).toEqual([
    "stored 18",
    "online 20",
  ]);
});

test("a tile that fails is replaced by its parent", () => {
  const loadStates = markImages(select({ sources: [ONLINE_SOURCE] }), "failed");
  expect(listOrigins(select({ sources: [ONLINE_SOURCE], loadStates }))).toEqual(["online 17"]);
});

test("tiles are missing after four zoom levels have failed", () => {
  const loadStates = {};
  for (let attempt = 0; attempt < 4; attempt++) {
    Object.assign(loadStates, markImages(select({ sources: [ONLINE_SOURCE], loadStates }), "failed"));
  }
  expect(select({ sources: [ONLINE_SOURCE], loadStates })).toEqual({ images: [], hasMissingTiles: true });
});

test("tiles are missing away from every stored area", () => {
  const sources = [createStoredSource(createRectangle(400, 250, { lat: 22.5, lon: 114 }))];
  expect(select({ sources }).hasMissingTiles).toBe(true);
});

test.each([
  ["in", 19, ["online 18", "online 19"]],
  ["out", 17, ["online 17", "online 18"]],
])("after zooming %s, the previous tiles stay until the new ones load", (_, zoom, origins) => {
  const loadStates = markImages(select({ sources: [ONLINE_SOURCE] }), "loaded");
  expect(listOrigins(select({ zoom, sources: [ONLINE_SOURCE], loadStates }))).toEqual(origins);
});

test("an area stored from east of 180° is found from the west", () => {
  const points = createRectangle(400, 250, { lat: -16.8, lon: 179.998 });
  const sources = [createStoredSource([points[1], points[3]])];
  expect(listOrigins(select({ sources, points }))).toEqual(["stored 18"]);
});
