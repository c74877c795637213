/**
 * An offline area is `{ id, name, bounds, maxZoom, urlTemplate, attribution, createdAt }`, with `bounds` in world
 * coordinates, and the progress of its download: `finishedTileCount`, `sizeBytes` and `isComplete`.
 */
import { getMetersPerWorldUnit, getWorldBounds, getWorldSize, toPoint, unwrapX } from "../mercator.js";
import { countTiles, getTileRange, isTileInRange, listTiles } from "../tiles/tileGrid.js";

export const MAX_AREA_TILE_COUNT = 5000;
/** The highest stored zoom level of each level of detail. */
export const DETAIL_ZOOMS = { standard: 18, high: 19, highest: 20 };

const MIN_ZOOM = 11;
/** Ground around the mission area that is stored in full detail, for the take-off point and the way there. */
const MARGIN_M = 150;
/** Tiles around the bounds at each zoom level, which fill the screen when the map is zoomed out. */
const PADDING_TILE_COUNT = 2;
const TYPICAL_TILE_BYTES = 20_000;

function getAreaTileRange(area, zoom) {
  return getTileRange(area.bounds, zoom, PADDING_TILE_COUNT);
}

function getAreaTileRanges(area) {
  return Array.from({ length: area.maxZoom - MIN_ZOOM + 1 }, (_, index) => getAreaTileRange(area, MIN_ZOOM + index));
}

/** Returns the world bounds to store for the non-empty array `points`. */
export function getAreaBounds(points) {
  const { minX, minY, maxX, maxY } = getWorldBounds(points);
  const margin = MARGIN_M / getMetersPerWorldUnit(points[0].lat);
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

/** Returns the corners of world bounds as points. */
export function getAreaCorners({ minX, minY, maxX, maxY }) {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ].map(toPoint);
}

/** Returns the number of tiles in `area`, without listing them. */
export function countAreaTiles(area) {
  return getAreaTileRanges(area).reduce((tileCount, range) => tileCount + countTiles(range), 0);
}

/** Returns the tiles of `area`, lowest zoom first, so that a partial download already covers all of it. */
export function listAreaTiles(area) {
  return getAreaTileRanges(area).flatMap(listTiles);
}

/** Returns whether `tile` belongs to `area`. */
export function isTileInArea(tile, area) {
  return tile.zoom >= MIN_ZOOM && tile.zoom <= area.maxZoom && isTileInRange(tile, getAreaTileRange(area, tile.zoom));
}

/** Returns the expected download size of `area` in bytes. */
export function estimateAreaBytes(area) {
  return countAreaTiles(area) * TYPICAL_TILE_BYTES;
}

/** Returns the ground length in metres of one pixel of the area's most detailed tiles. */
export function getAreaResolutionM({ bounds, maxZoom }) {
  return getMetersPerWorldUnit(toPoint({ x: bounds.minX, y: bounds.minY }).lat) / getWorldSize(maxZoom);
}

/** Returns the one of `storedAreas` that has the imagery, extent and detail of `area`, preferring a complete one. */
export function findCoveringArea(storedAreas, area) {
  const coveringAreas = storedAreas.filter(({ bounds, maxZoom, urlTemplate }) => {
    const minX = unwrapX(area.bounds.minX, bounds.minX);
    const maxX = unwrapX(area.bounds.maxX, bounds.maxX);
    const containsBounds =
      minX >= bounds.minX && maxX <= bounds.maxX && area.bounds.minY >= bounds.minY && area.bounds.maxY <= bounds.maxY;
    return containsBounds && maxZoom >= area.maxZoom && urlTemplate === area.urlTemplate;
  });
  return coveringAreas.find(({ isComplete }) => isComplete) ?? coveringAreas[0] ?? null;
}
