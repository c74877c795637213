import { createTestRepositories } from "../../../test/database.js";
import { createRectangle } from "../../../test/mapFixtures.js";
import { createMemoryTileStorage } from "../../../test/memoryTileStorage.js";
import { countAreaTiles, getAreaBounds } from "./offlineArea.js";
import { createOfflineAreaStore, listOfflineAreas } from "./offlineAreaStore.js";
import { TileDownloadError } from "./TileDownloadError.js";

const TILE_BYTES = new Uint8Array(100);
const AREA = {
  id: "area-1",
  name: "Site A",
  bounds: getAreaBounds(createRectangle(400, 250)),
  maxZoom: 18,
  urlTemplate: "{z}/{x}/{y}",
  createdAt: 1,
};
const TILE_COUNT = countAreaTiles(AREA);

async function setUpStore() {
  const { localValues } = await createTestRepositories();
  const tileStorage = createMemoryTileStorage();
  const fetchTile = jest.fn(async () => TILE_BYTES);
  const store = createOfflineAreaStore({ localValues, tileStorage, fetchTile });
  const download = (area = AREA, options) =>
    store.downloadArea(area, { signal: new AbortController().signal, onProgress() {}, ...options });
  return { store, tileStorage, fetchTile, download, listAreas: () => listOfflineAreas(localValues) };
}

function failAfter(fetchTile, successCount) {
  fetchTile.mockImplementation(async () => {
    if (fetchTile.mock.calls.length > successCount) throw new TileDownloadError("unreachable", "No connection.");
    return TILE_BYTES;
  });
}

test("a finished download is listed with its size", async () => {
  const { download, listAreas } = await setUpStore();
  await download();
  expect(await listAreas()).toMatchObject([{ name: "Site A", isComplete: true, sizeBytes: 100 * TILE_COUNT }]);
});

test("an interrupted download is listed with the tiles that it stored", async () => {
  const { download, fetchTile, listAreas } = await setUpStore();
  failAfter(fetchTile, 30);
  await expect(download()).rejects.toMatchObject({ code: "unreachable" });
  expect(await listAreas()).toMatchObject([{ isComplete: false, finishedTileCount: 30, sizeBytes: 3000 }]);
});

test("a resumed download requests only the missing tiles", async () => {
  const { download, fetchTile } = await setUpStore();
  failAfter(fetchTile, 30);
  await download().catch(() => {});
  fetchTile.mockReset().mockResolvedValue(TILE_BYTES);
  expect(await download()).toMatchObject({ isComplete: true, sizeBytes: 100 * TILE_COUNT });
  expect(fetchTile).toHaveBeenCalledTimes(TILE_COUNT - 30);
});

test("an abort starts no further request", async () => {
  const { download, fetchTile } = await setUpStore();
  const controller = new AbortController();
  const area = await download(AREA, { signal: controller.signal, onProgress: () => controller.abort() });
  expect(area.isComplete).toBe(false);
  expect(fetchTile).toHaveBeenCalledTimes(4);
});

test("tiles beyond the edge of an orthomosaic do not fail the download", async () => {
  const { download, fetchTile } = await setUpStore();
  fetchTile.mockImplementation(async (url) => (url.startsWith("18/") ? TILE_BYTES : null));
  expect((await download()).isComplete).toBe(true);
});

test("a source with no tile for the area leaves no record", async () => {
  const { download, fetchTile, listAreas } = await setUpStore();
  fetchTile.mockResolvedValue(null);
  await expect(download()).rejects.toMatchObject({ code: "noImagery" });
  expect(await listAreas()).toEqual([]);
});

test("an area over the tile limit is refused before any request", async () => {
  const { download, fetchTile } = await setUpStore();
  const largeArea = { ...AREA, bounds: getAreaBounds(createRectangle(2000, 2000)), maxZoom: 20 };
  await expect(download(largeArea)).rejects.toMatchObject({ code: "tooManyTiles" });
  expect(fetchTile).not.toHaveBeenCalled();
});

test("full storage is reported as such", async () => {
  const { download, tileStorage } = await setUpStore();
  tileStorage.writeTile = () => Promise.reject(new Error("ENOSPC"));
  await expect(download()).rejects.toMatchObject({ code: "storage" });
});

test("removing an area deletes its record and tiles", async () => {
  const { store, download, tileStorage, listAreas } = await setUpStore();
  await download();
  await store.removeArea(AREA.id);
  expect([await listAreas(), await tileStorage.listTiles(AREA.id)]).toEqual([[], []]);
});

test("removing an area keeps the tiles of one that overlaps it", async () => {
  const { store, download, tileStorage } = await setUpStore();
  await download();
  await download({ ...AREA, id: "area-2" });
  await store.removeArea(AREA.id);
  expect(await tileStorage.listTiles("area-2")).toHaveLength(TILE_COUNT);
});
