import { getMetersPerWorldUnit, projectPath } from "./mercator.js";

const TOLERANCE_M = 0.1;
const turnIndexCache = new WeakMap();

/** Reumann–Witkam simplification: a straight run ends where a point leaves its corridor or moves backward. */
function simplifyPath({ xs, ys }, tolerance) {
  const indexes = [0];
  let startIndex = 0;
  for (let index = 2; index < xs.length; index++) {
    const directionX = xs[startIndex + 1] - xs[startIndex];
    const directionY = ys[startIndex + 1] - ys[startIndex];
    const crossProduct = directionX * (ys[index] - ys[startIndex]) - directionY * (xs[index] - xs[startIndex]);
    const advance = directionX * (xs[index] - xs[index - 1]) + directionY * (ys[index] - ys[index - 1]);
    if (advance <= 0 || Math.abs(crossProduct) > tolerance * Math.hypot(directionX, directionY)) {
      startIndex = index - 1;
      indexes.push(startIndex);
    }
  }
  if (xs.length > 1) indexes.push(xs.length - 1);
  return indexes;
}

/**
 * Returns the ascending indexes of the ends and turns of the non-empty array `points`. A line through them alone stays
 * within 0.2 m of every point. The result is cached by the identity and length of `points`.
 */
export function getTurnIndexes(points) {
  if (turnIndexCache.get(points)?.at(-1) !== points.length - 1) {
    turnIndexCache.set(points, simplifyPath(projectPath(points), TOLERANCE_M / getMetersPerWorldUnit(points[0].lat)));
  }
  return turnIndexCache.get(points);
}
