/**
 * Chooses the images that draw a viewport. A tile source is `{ id, attribution }` with either `area`, a stored offline
 * area, or `urlTemplate`. An image is `{ key, tile, source }`.
 */
import { isTileInArea } from "../offline/offlineArea.js";
import { fromScreen } from "../viewport.js";
import { getChildTiles, getParentTile, getTileRange, isTileInRange, listTiles } from "./tileGrid.js";

/** Above this zoom, tiles are scaled up. */
const MAX_TILE_ZOOM = 20;
/** How many lower zoom levels are requested from a server that lacks a tile. */
const MAX_ONLINE_FALLBACK_DEPTH = 3;

function getViewportTileRange(viewport, overscanDp) {
  const { x: minX, y: minY } = fromScreen({ x: -overscanDp, y: -overscanDp }, viewport);
  const { x: maxX, y: maxY } = fromScreen(
    { x: viewport.width + overscanDp, y: viewport.height + overscanDp },
    viewport,
  );
  return getTileRange({ minX, minY, maxX, maxY }, Math.min(MAX_TILE_ZOOM, Math.round(viewport.zoom)));
}

function listImages(tile, sources) {
  return sources
    .filter((source) => !source.area || isTileInArea(tile, source.area))
    .map((source) => ({ key: `${source.id}/${tile.zoom}/${tile.column}/${tile.row}`, tile, source }));
}

/** Returns the most detailed image of `tile` or of one of its ancestors that satisfies `isAccepted`, or null. */
function findImage(tile, sources, isAccepted) {
  for (let ancestor = tile; ancestor.zoom >= 0; ancestor = getParentTile(ancestor)) {
    const image = listImages(ancestor, sources).find(isAccepted);
    if (image) return image;
  }
  return null;
}

/**
 * Returns `{ images, hasMissingTiles }` for `viewport`, with the images in drawing order. `sources` are in order of
 * preference. `loadStates` maps an image's key to "loaded" or "failed".
 */
export function selectTileImages({ viewport, overscanDp, sources, loadStates }) {
  const isLoaded = (image) => loadStates[image.key] === "loaded";
  const visibleRange = getViewportTileRange(viewport, 0);
  const imagesByKey = new Map();
  let hasMissingTiles = false;

  for (const tile of listTiles(getViewportTileRange(viewport, overscanDp))) {
    const isUsable = ({ key, source, tile: { zoom } }) =>
      loadStates[key] !== "failed" && (source.area || tile.zoom - zoom <= MAX_ONLINE_FALLBACK_DEPTH);
    const image = findImage(tile, sources, isUsable);
    if (!image) {
      hasMissingTiles ||= isTileInRange(tile, visibleRange);
      continue;
    }
    imagesByKey.set(image.key, image);
    if (isLoaded(image)) continue;
    // Until the image has loaded, which on a weak signal may be never, the previous zoom level and stored tiles show.
    const storedImage = findImage(tile, sources, (candidate) => candidate.source.area && isUsable(candidate));
    const loadedChildren = getChildTiles(tile).map((child) => listImages(child, sources).find(isLoaded));
    for (const fallbackImage of [storedImage, findImage(tile, sources, isLoaded), ...loadedChildren]) {
      if (fallbackImage) imagesByKey.set(fallbackImage.key, fallbackImage);
    }
  }
  const images = [...imagesByKey.values()].sort((left, right) => left.tile.zoom - right.tile.zoom);
  return { images, hasMissingTiles };
}
