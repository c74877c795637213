import { MIN_LEG_M } from "./limits.js";
import { getLength } from "./plane.js";

/**
 * Returns `detour`, the points between `from` and `to`, without those that would make a leg shorter than MIN_LEG_M.
 * No leg moves by more than MIN_LEG_M, which the site's clearance and airspace allow for.
 */
export function removeShortLegs(from, detour, to) {
  const keptPoints = [];
  for (const point of detour) {
    const shorterLegM = Math.min(getLength(keptPoints.at(-1) ?? from, point), getLength(point, to));
    if (shorterLegM >= MIN_LEG_M) keptPoints.push(point);
  }
  return keptPoints;
}
