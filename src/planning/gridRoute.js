import { createAirspace } from "./airspace.js";
import { getSpacing } from "./camera.js";
import { orderParts } from "./partOrder.js";
import { getPolylineLength } from "./plane.js";
import { createRouteBlockedError } from "./PlanningError.js";
import { removeShortLegs } from "./shortLegs.js";
import { groupIntoParts, isFlownBackward } from "./siteParts.js";

/**
 * @typedef {object} RoutedLine A segment in flight order, in the site's plane.
 * @property {object[]} detour Points to fly through between the previous line and `from`.
 * @property {object} from The first photo.
 * @property {object} to The last photo.
 * @property {number} photoCount
 * @property {number} headingDeg
 * @property {number} gimbalPitchDeg
 */

/**
 * Returns `routePasses(passes)`, which orders the segments part by part and links them within the site's airspace.
 * It returns `{ lines: RoutedLine[], distanceM }` and throws a PlanningError when exclusion zones leave no route.
 */
export function createGridRouter(mission, droneModel, site) {
  const airspace = createAirspace(site, getSpacing(mission, droneModel));

  function findDetour(from, to) {
    const detour = airspace.findPath(from, to);
    if (!detour) throw createRouteBlockedError(site, to);
    return removeShortLegs(from, detour, to);
  }
  const measureLinkM = (from, to) => getPolylineLength([from, ...findDetour(from, to), to]);

  return function routePasses(passes) {
    const lines = [];
    let distanceM = 0;
    let position = null;
    for (const { segments, directionDeg, gimbalPitchDeg } of passes) {
      const parts = groupIntoParts(segments.filter((segment) => airspace.contains(segment.start)));
      for (const traversal of orderParts(parts, position, measureLinkM)) {
        traversal.segments.forEach(({ start, end, photoCount }, index) => {
          const isBackward = isFlownBackward(traversal, index);
          const [from, to] = isBackward ? [end, start] : [start, end];
          const detour = position ? findDetour(position, from) : [];
          const headingDeg = isBackward ? directionDeg + 180 : directionDeg;
          lines.push({ detour, from, to, photoCount, headingDeg, gimbalPitchDeg });
          distanceM += getPolylineLength([position ?? from, ...detour, from, to]);
          position = to;
        });
      }
    }
    return { lines, distanceM };
  };
}
