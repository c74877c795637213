/**
 * @typedef {object} Raster Square cells in row-major order, each holding the value at its centre.
 * @property {number} minX
 * @property {number} minY
 * @property {number} cellSizeM
 * @property {number} columnCount
 * @property {number} rowCount
 */

/** Cells around the bounds, so that a contour along the raster's border lies outside them. */
const PADDING_CELL_COUNT = 2;
const RINGS_PER_STEP = 50;

/** Returns a Raster of about `cellCount` cells over `bounds`. */
export function createRaster({ minX, minY, maxX, maxY }, cellCount) {
  const cellSizeM = Math.sqrt(((maxX - minX) * (maxY - minY)) / cellCount);
  return {
    minX: minX - PADDING_CELL_COUNT * cellSizeM,
    minY: minY - PADDING_CELL_COUNT * cellSizeM,
    cellSizeM,
    columnCount: Math.ceil((maxX - minX) / cellSizeM) + 2 * PADDING_CELL_COUNT,
    rowCount: Math.ceil((maxY - minY) / cellSizeM) + 2 * PADDING_CELL_COUNT,
  };
}

/**
 * Returns the winding number of `rings` at each cell: for counterclockwise rings, how many contain it. Each edge marks
 * where it crosses each row and a running sum fills the rows, so a ring costs its height and not its area.
 * `rings` is any iterable. Yields between steps.
 */
export function* countRings(raster, rings) {
  const { columnCount, rowCount } = raster;
  const counts = new Int32Array(columnCount * rowCount);
  let ringCount = 0;
  for (const ring of rings) {
    let previous = ring[ring.length - 1];
    for (const point of ring) {
      if (point.y < previous.y) markEdge(raster, counts, point, previous, 1);
      else markEdge(raster, counts, previous, point, -1);
      previous = point;
    }
    if (++ringCount % RINGS_PER_STEP === 0) yield;
  }
  for (let rowStart = 0; rowStart < counts.length; rowStart += columnCount) {
    for (let index = rowStart + 1; index < rowStart + columnCount; index++) counts[index] += counts[index - 1];
  }
  yield;
  return counts;
}

function markEdge({ minX, minY, cellSizeM, columnCount, rowCount }, counts, low, high, change) {
  const lowRow = (low.y - minY) / cellSizeM - 0.5;
  const highRow = (high.y - minY) / cellSizeM - 0.5;
  const firstRow = lowRow > 0 ? Math.ceil(lowRow) : 0;
  const endRow = highRow < rowCount ? highRow : rowCount;
  const slope = (high.x - low.x) / (high.y - low.y);
  // Adding 0.5 makes the truncation below give the first cell whose centre is right of the edge.
  let column = (low.x - minX) / cellSizeM + 0.5 + (firstRow - lowRow) * slope;
  for (let row = firstRow; row < endRow; row++, column += slope) {
    if (column < columnCount) counts[row * columnCount + (column > 0 ? column | 0 : 0)] += change;
  }
}

/**
 * Returns a raster of half the resolution. Each new cell takes the least of the four values that it replaces; those
 * outside `mask` count only when all four are.
 */
export function downsampleByMinimum({ raster, values, mask }) {
  const columnCount = Math.ceil(raster.columnCount / 2);
  const rowCount = Math.ceil(raster.rowCount / 2);
  const coarseValues = new Int32Array(columnCount * rowCount).fill(2 ** 31 - 1);
  const coarseMask = new Int32Array(columnCount * rowCount);
  for (let row = 0, index = 0; row < raster.rowCount; row++) {
    for (let column = 0; column < raster.columnCount; column++, index++) {
      const coarseIndex = (row >> 1) * columnCount + (column >> 1);
      const isFirstInMask = mask[index] > coarseMask[coarseIndex];
      const isLower = mask[index] === coarseMask[coarseIndex] && values[index] < coarseValues[coarseIndex];
      if (!isFirstInMask && !isLower) continue;
      coarseValues[coarseIndex] = values[index];
      coarseMask[coarseIndex] = mask[index];
    }
  }
  const coarseRaster = { ...raster, cellSizeM: raster.cellSizeM * 2, columnCount, rowCount };
  return { raster: coarseRaster, values: coarseValues, mask: coarseMask };
}
