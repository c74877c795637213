/** A tile is `{ zoom, column, row }` in the XYZ scheme. `column` may lie outside 0 to 2^zoom − 1 across 180°. */

/** Returns the range of tiles at `zoom` that covers world `bounds`, widened by `paddingTileCount` on each side. */
export function getTileRange(bounds, zoom, paddingTileCount = 0) {
  const tilesPerSide = 2 ** zoom;
  return {
    zoom,
    minColumn: Math.floor(bounds.minX * tilesPerSide) - paddingTileCount,
    maxColumn: Math.floor(bounds.maxX * tilesPerSide) + paddingTileCount,
    minRow: Math.max(0, Math.floor(bounds.minY * tilesPerSide) - paddingTileCount),
    maxRow: Math.min(tilesPerSide - 1, Math.floor(bounds.maxY * tilesPerSide) + paddingTileCount),
  };
}

/** Returns the number of tiles in `range`. */
export function countTiles({ minColumn, maxColumn, minRow, maxRow }) {
  return (maxColumn - minColumn + 1) * (maxRow - minRow + 1);
}

/** Returns the tiles of `range`, row by row. */
export function listTiles({ zoom, minColumn, maxColumn, minRow, maxRow }) {
  const tiles = [];
  for (let row = minRow; row <= maxRow; row++) {
    for (let column = minColumn; column <= maxColumn; column++) tiles.push({ zoom, column, row });
  }
  return tiles;
}

function wrapColumn(column, zoom) {
  return column - Math.floor(column / 2 ** zoom) * 2 ** zoom;
}

/** Returns whether `range`, which has the zoom of `tile`, contains it. */
export function isTileInRange({ zoom, column, row }, range) {
  const columnOffset = wrapColumn(column - range.minColumn, zoom);
  return columnOffset <= range.maxColumn - range.minColumn && row >= range.minRow && row <= range.maxRow;
}

/** Returns the tile one zoom level lower that contains `tile`. */
export function getParentTile({ zoom, column, row }) {
  return { zoom: zoom - 1, column: Math.floor(column / 2), row: Math.floor(row / 2) };
}

/** Returns the four tiles one zoom level higher that make up `tile`. */
export function getChildTiles({ zoom, column, row }) {
  return listTiles({
    zoom: zoom + 1,
    minColumn: column * 2,
    maxColumn: column * 2 + 1,
    minRow: row * 2,
    maxRow: row * 2 + 1,
  });
}

/** Returns the name under which `tile` is stored. */
export function getTileName({ zoom, column, row }) {
  return `${zoom}-${wrapColumn(column, zoom)}-${row}`;
}

/** Returns the URL of `tile`. In `urlTemplate`, `{-y}` counts rows from the south, as TMS and gdal2tiles do. */
export function getTileUrl(urlTemplate, { zoom, column, row }) {
  const values = { z: zoom, x: wrapColumn(column, zoom), y: row, "-y": 2 ** zoom - 1 - row };
  return urlTemplate.replace(/\{(z|x|y|-y)\}/g, (_, name) => values[name]);
}
