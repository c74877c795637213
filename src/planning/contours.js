/** East, north, west and south, so that the next entry is a left turn. */
const STEPS = [
  { column: 1, row: 0 },
  { column: 0, row: 1 },
  { column: -1, row: 0 },
  { column: 0, row: -1 },
];
const EAST = 0;

/**
 * Returns the region of the cells whose value is `threshold` or more, or null when its outline has more than
 * `maxVertexCount` vertices. The outline follows the cells' sides and has a vertex at each corner.
 */
export function traceContours({ minX, minY, cellSizeM, columnCount, rowCount }, values, threshold, maxVertexCount) {
  const isFilled = (column, row) =>
    column >= 0 &&
    column < columnCount &&
    row >= 0 &&
    row < rowCount &&
    values[row * columnCount + column] >= threshold;
  const isSouthSideTraced = new Uint8Array(values.length);

  /** Walks along the sides of cells with the filled cell on the left, starting east along a south side. */
  function traceRing(startColumn, startRow) {
    const ring = [];
    let [column, row, direction] = [startColumn, startRow, EAST];
    do {
      if (direction === EAST) isSouthSideTraced[row * columnCount + column] = 1;
      const ahead = STEPS[direction];
      const right = STEPS[(direction + 3) % 4];
      const isAheadFilled = isFilled(column + ahead.column, row + ahead.row);
      const turnsRight = isAheadFilled && isFilled(column + ahead.column + right.column, row + ahead.row + right.row);
      if (turnsRight || !isAheadFilled) {
        const x = minX + (column + (1 + ahead.column + right.column) / 2) * cellSizeM;
        const y = minY + (row + (1 + ahead.row + right.row) / 2) * cellSizeM;
        ring.push({ x, y });
        direction = (direction + (turnsRight ? 3 : 1)) % 4;
      }
      if (isAheadFilled) {
        column += ahead.column + (turnsRight ? right.column : 0);
        row += ahead.row + (turnsRight ? right.row : 0);
      }
    } while (column !== startColumn || row !== startRow || direction !== EAST);
    return ring;
  }

  const region = [];
  let vertexCount = 0;
  for (let index = 0; index < values.length; index++) {
    if (values[index] < threshold) continue;
    const hasSouthSide = index < columnCount || values[index - columnCount] < threshold;
    if (!hasSouthSide || isSouthSideTraced[index]) continue;
    const ring = traceRing(index % columnCount, Math.floor(index / columnCount));
    vertexCount += ring.length;
    if (vertexCount > maxVertexCount) return null;
    region.push(ring);
  }
  return region;
}
