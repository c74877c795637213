/**
 * Returns, for each of a set of evenly spaced strips parallel to the x axis, the x intervals over which `region` is
 * present anywhere in the strip. The intervals of a strip are disjoint and ascending.
 *
 * The region is present either on the strip's centre line or between that line and one of its own edges, so the
 * intervals are the union of the centre line's spans and the extents of the edges inside the strip.
 * @returns {{ minX: number, maxX: number }[][]}
 */
export function getStripIntervals(region, { firstY, spacingM, count, halfWidthM }) {
  const strips = Array.from({ length: count }, () => ({ intervals: [], crossingsX: [] }));
  for (const ring of region) {
    let previous = ring[ring.length - 1];
    for (const point of ring) {
      const low = previous.y < point.y ? previous : point;
      const high = previous.y < point.y ? point : previous;
      const slope = (high.x - low.x) / (high.y - low.y);
      const firstIndex = Math.max(0, Math.ceil((low.y - halfWidthM - firstY) / spacingM));
      const lastIndex = Math.min(count - 1, Math.floor((high.y + halfWidthM - firstY) / spacingM));
      for (let index = firstIndex; index <= lastIndex; index++) {
        const centerY = firstY + index * spacingM;
        const entryX = getEdgeX(low, high, slope, centerY - halfWidthM, low);
        const exitX = getEdgeX(low, high, slope, centerY + halfWidthM, high);
        strips[index].intervals.push(entryX < exitX ? { minX: entryX, maxX: exitX } : { minX: exitX, maxX: entryX });
        if (low.y <= centerY && centerY < high.y) strips[index].crossingsX.push(low.x + (centerY - low.y) * slope);
      }
      previous = point;
    }
  }
  return strips.map(({ intervals, crossingsX }) => {
    crossingsX.sort((left, right) => left - right);
    for (let index = 0; index < crossingsX.length; index += 2) {
      intervals.push({ minX: crossingsX[index], maxX: crossingsX[index + 1] });
    }
    return mergeIntervals(intervals);
  });
}

/** Returns the edge's x at `y`, or that of `endpoint` when the edge ends before it reaches `y`. */
function getEdgeX(low, high, slope, y, endpoint) {
  return low.y < y && y < high.y ? low.x + (y - low.y) * slope : endpoint.x;
}

function mergeIntervals(intervals) {
  const merged = [];
  for (const interval of intervals.sort((left, right) => left.minX - right.minX)) {
    const last = merged[merged.length - 1];
    if (!last || interval.minX > last.maxX) merged.push(interval);
    else if (interval.maxX > last.maxX) last.maxX = interval.maxX;
  }
  return merged;
}
