/**
 * Web Mercator. World coordinates `{ x, y }` run from 0 to 1, eastward from 180° W and southward from 85° N. `x` may
 * leave that range, so that a shape across 180° stays in one piece. Worklets also run on the UI thread.
 */

export const TILE_SIZE_DP = 256;
const EQUATOR_LENGTH_M = 40_075_016.686;
const MAX_LATITUDE_DEG = 85.0511;

/** Returns the world coordinates of `point`. */
export function toWorld({ lat, lon }) {
  const latitudeRad = (Math.max(-MAX_LATITUDE_DEG, Math.min(MAX_LATITUDE_DEG, lat)) * Math.PI) / 180;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitudeRad)) / (2 * Math.PI) };
}

/** Returns the `{ lat, lon }` of world coordinates, with `lon` from −180 to 180. */
export function toPoint({ x, y }) {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lon: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** Returns `x` shifted by whole turns of the Earth to lie nearest to `referenceX`. */
export function unwrapX(x, referenceX) {
  "worklet";
  return x - Math.round(x - referenceX);
}

/** Returns the width of the world in dp at `zoom`. */
export function getWorldSize(zoom) {
  "worklet";
  return TILE_SIZE_DP * 2 ** zoom;
}

/** Returns the ground length in metres of one world unit at latitude `lat`. */
export function getMetersPerWorldUnit(lat) {
  return EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180);
}

const EMPTY_BOUNDS = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
const projectedPathCache = new WeakMap();

/**
 * Returns `{ xs, ys, bounds }`, the world coordinates of the non-empty array `points`, continuous across 180°. The
 * result is cached by the identity of `points`. Points may be appended to it later, but not changed or removed.
 */
export function projectPath(points) {
  if (!projectedPathCache.has(points)) projectedPathCache.set(points, { xs: [], ys: [], bounds: EMPTY_BOUNDS });
  const path = projectedPathCache.get(points);
  const { xs, ys } = path;
  if (xs.length === points.length) return path;

  let { minX, minY, maxX, maxY } = path.bounds;
  for (let index = xs.length; index < points.length; index++) {
    const { x, y } = toWorld(points[index]);
    xs.push(unwrapX(x, xs[0] ?? x));
    ys.push(y);
    minX = Math.min(minX, xs[index]);
    maxX = Math.max(maxX, xs[index]);
    minY = Math.min(minY, y);
    maxY = Math.max(maxY, y);
  }
  path.bounds = { minX, minY, maxX, maxY };
  return path;
}

/** Returns `{ minX, minY, maxX, maxY }` of `points` in world coordinates, or null when there are none. */
export function getWorldBounds(points) {
  return points?.length ? projectPath(points).bounds : null;
}
