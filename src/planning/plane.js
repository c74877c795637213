/** Geometry on `{ x, y }` points in metres. A ring is an array of points without a closing duplicate. */

export function getLength(from, to) {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns a positive value when `point` is left of the line from `from` to `to`, and a negative one when right. */
export function getSide(from, to, point) {
  return (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);
}

/** Returns the point at `fraction` (0 to 1) of the way from `from` to `to`. */
export function interpolate(from, to, fraction) {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns the area of `ring`, positive when it runs counterclockwise. */
export function getSignedArea(ring) {
  let doubleArea = 0;
  let previous = ring[ring.length - 1];
  for (const point of ring) {
    doubleArea += previous.x * point.y - point.x * previous.y;
    previous = point;
  }
  return doubleArea / 2;
}

export function getBounds(points) {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  return bounds;
}
