import { getTileName, getTileUrl } from "../tiles/tileGrid.js";
import { countAreaTiles, listAreaTiles, MAX_AREA_TILE_COUNT } from "./offlineArea.js";
import { TileDownloadError } from "./TileDownloadError.js";

const STORAGE_KEY = "offlineAreas";
const CONCURRENT_REQUEST_COUNT = 4;
/** The area's record is saved after this many tiles, so that its size is nearly right if the app is killed. */
const CHECKPOINT_TILE_COUNT = 200;

/** Resolves to the offline areas recorded in `localValues`, newest first. */
export async function listOfflineAreas(localValues) {
  const areas = (await localValues.get(STORAGE_KEY)) ?? [];
  return areas.sort((left, right) => right.createdAt - left.createdAt);
}

/** Calls `processItem` for each of `items`, several at once. After a failure or an abort it starts no more. */
async function processConcurrently(items, signal, processItem) {
  const errors = [];
  let nextIndex = 0;
  async function runWorker() {
    while (nextIndex < items.length && errors.length === 0 && !signal.aborted) {
      await processItem(items[nextIndex++]).catch((error) => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, runWorker));
  if (errors.length > 0 && !signal.aborted) throw errors[0];
}

/** Returns the operations on offline areas: records in `localValues`, tiles from `fetchTile` in `tileStorage`. */
export function createOfflineAreaStore({ localValues, tileStorage, fetchTile }) {
  async function listOtherAreas(areaId) {
    return (await listOfflineAreas(localValues)).filter(({ id }) => id !== areaId);
  }

  async function saveArea(area) {
    await localValues.set(STORAGE_KEY, [...(await listOtherAreas(area.id)), area]);
  }

  /** Deletes the tiles before the record, so that a failure never leaves tiles that Settings does not list. */
  async function removeArea(areaId) {
    await tileStorage.removeArea(areaId);
    await localValues.set(STORAGE_KEY, await listOtherAreas(areaId));
  }

  /** Stores one tile and resolves to its size in bytes, which is 0 when the source has no imagery there. */
  async function downloadTile(area, tile, signal) {
    const bytes = await fetchTile(getTileUrl(area.urlTemplate, tile), signal);
    if (!bytes) return 0;
    await tileStorage.writeTile(area.id, getTileName(tile), bytes).catch((error) => {
      throw new TileDownloadError("storage", `writeTile failed: ${error.message}`);
    });
    return bytes.length;
  }

  /**
   * Downloads the tiles of `area` that are not stored yet, and calls `onProgress(area)` after each. Resolves to the
   * saved area, which is incomplete if `signal` aborted. Rejects with a TileDownloadError and keeps the stored tiles.
   */
  async function downloadArea(area, { signal, onProgress }) {
    const tileCount = countAreaTiles(area);
    if (tileCount > MAX_AREA_TILE_COUNT) {
      throw new TileDownloadError("tooManyTiles", `tileCount ${tileCount} exceeds ${MAX_AREA_TILE_COUNT}.`);
    }
    const storedTiles = await tileStorage.listTiles(area.id);
    const storedNames = new Set(storedTiles.map(({ name }) => name));
    const pendingTiles = listAreaTiles(area).filter((tile) => !storedNames.has(getTileName(tile)));
    let finishedTileCount = tileCount - pendingTiles.length;
    let sizeBytes = storedTiles.reduce((total, tile) => total + tile.sizeBytes, 0);
    const getCurrentArea = () => ({
      ...area,
      finishedTileCount,
      sizeBytes,
      isComplete: finishedTileCount === tileCount,
    });

    await saveArea(getCurrentArea());
    try {
      await processConcurrently(pendingTiles, signal, async (tile) => {
        const tileBytes = await downloadTile(area, tile, signal);
        sizeBytes += tileBytes;
        finishedTileCount += 1;
        onProgress(getCurrentArea());
        if (finishedTileCount % CHECKPOINT_TILE_COUNT === 0) await saveArea(getCurrentArea());
      });
    } finally {
      await (sizeBytes > 0 ? saveArea(getCurrentArea()) : removeArea(area.id));
    }
    if (sizeBytes === 0 && !signal.aborted) {
      throw new TileDownloadError("noImagery", `The source has none of the area's ${tileCount} tiles.`);
    }
    return getCurrentArea();
  }

  return { downloadArea, removeArea };
}
