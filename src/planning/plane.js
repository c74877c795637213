/** Geometry on `{ x, y }` points in metres. A ring is an array of points without a closing duplicate. */

import { normalizeBearing, toDegrees, toRadians } from "./geodesy.js";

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

/** Returns the area of `outerRing` less that of `holes`, whatever their windings. */
export function getNetArea(outerRing, holes) {
  return holes.reduce((area, hole) => area - Math.abs(getSignedArea(hole)), Math.abs(getSignedArea(outerRing)));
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

/** Returns the point of the segment from `from` to `to` that is nearest to `point`. */
export function getNearestPointOnSegment(from, to, point) {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const fraction = ((point.x - from.x) * deltaX + (point.y - from.y) * deltaY) / (deltaX * deltaX + deltaY * deltaY);
  return interpolate(from, to, Math.min(1, Math.max(0, fraction)));
}

/** Returns the edges of `ring` as `{ from, to }`, the closing edge last. */
export function getEdges(ring) {
  return ring.map((from, index) => ({ from, to: ring[(index + 1) % ring.length] }));
}

/** Returns whether `point` is inside `rings` by the even-odd rule. */
export function isInsideRings(point, rings) {
  let isInside = false;
  for (const ring of rings) {
    let from = ring[ring.length - 1];
    for (const to of ring) {
      const spansPoint = from.y > point.y !== to.y > point.y;
      if (spansPoint && getSide(from, to, point) > 0 === to.y > from.y) isInside = !isInside;
      from = to;
    }
  }
  return isInside;
}

/** Returns conversions to and from a frame whose x axis points along `bearingDeg`. */
export function createRotation(bearingDeg) {
  const east = Math.sin(toRadians(bearingDeg));
  const north = Math.cos(toRadians(bearingDeg));
  return {
    rotate: ({ x, y }) => ({ x: x * east + y * north, y: y * east - x * north }),
    unrotate: ({ x, y }) => ({ x: x * east - y * north, y: x * north + y * east }),
  };
}

/** Returns the bearing in degrees clockwise from the y axis. */
export function getPlaneBearingDeg(from, to) {
  return normalizeBearing(toDegrees(Math.atan2(to.x - from.x, to.y - from.y)));
}

export function getPolylineLength(points) {
  let length = 0;
  for (let index = 1; index < points.length; index++) length += getLength(points[index - 1], points[index]);
  return length;
}
