import { MIN_LEG_M } from "./limits.js";
import { createPathFinder } from "./pathFinder.js";
import { getBounds, getEdges, getLength, getNearestPointOnSegment, getSide, isInsideRings } from "./plane.js";
import { createRouteBlockedError } from "./PlanningError.js";
import {
  ARC_TOLERANCE_FRACTION,
  expandByAtLeast,
  expandByAtMost,
  intersectRegions,
  splitRegion,
  subtractRegion,
} from "./regions.js";

/** A leg may be outside the survey region by the larger spacing. This leaves room for `removeShortLegs` and rounding. */
const OVERHANG_ALLOWANCE_M = MIN_LEG_M + 0.05;

/**
 * Returns where a grid's legs may go: close to the survey region and clear of its exclusion zones.
 * @returns {{ contains: (point: object) => boolean, findPath: (from: object, to: object) => object[] | null }}
 * @throws {PlanningError} `routeBlocked` when the zones divide the site.
 */
export function createAirspace(site, { lineSpacingM, photoSpacingM }) {
  if (site.clearanceRegion.length === 0 && isConvex(site.boundary)) return { contains: () => true, findPath: () => [] };

  const getParts = (overhangM) =>
    splitRegion(subtractRegion(expandByAtMost(site.surveyRegion, overhangM), site.clearanceRegion));
  // Photos overhang the site by up to half of each spacing. Detours go no farther out unless a zone forces them to.
  const photoOverhangM = Math.hypot(lineSpacingM, photoSpacingM) / 2;
  const narrowParts = getParts(photoOverhangM / (1 - 3 * ARC_TOLERANCE_FRACTION));
  if (narrowParts.length === 1) return { contains: () => true, findPath: createPathFinder(narrowParts[0]) };

  const largerSpacingM = Math.max(lineSpacingM, photoSpacingM);
  const region = selectSurveyedPart(getParts(largerSpacingM - OVERHANG_ALLOWANCE_M), site, largerSpacingM);
  return { contains: (point) => isInsideRings(point, region), findPath: createPathFinder(region) };
}

function isConvex(counterclockwiseRing) {
  const edges = getEdges(counterclockwiseRing);
  return edges.every(({ from, to }, index) => getSide(from, to, edges[(index + 1) % edges.length].to) >= 0);
}

/** Returns the one part that holds ground to survey. Pockets that hold only the fringe of a zone are not flown. */
function selectSurveyedPart(parts, site, fringeWidthM) {
  const groundBeyondFringe = subtractRegion([site.boundary], expandByAtLeast(site.clearanceRegion, fringeWidthM));
  const findPartsOn = (ground) => parts.filter((part) => intersectRegions(part, ground).length > 0);
  const surveyedParts = findPartsOn(groundBeyondFringe.length > 0 ? groundBeyondFringe : [site.boundary]);
  if (surveyedParts.length > 1)
    throw createRouteBlockedError(site, findFacingPoint(surveyedParts[0], surveyedParts[1]));
  return surveyedParts[0] ?? [];
}

/** Returns the point on the outline of `part` that is nearest to the centre of `otherPart`. */
function findFacingPoint(part, otherPart) {
  const { minX, minY, maxX, maxY } = getBounds(otherPart[0]);
  const center = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
  return part
    .flatMap(getEdges)
    .map(({ from, to }) => getNearestPointOnSegment(from, to, center))
    .reduce((nearest, point) => (getLength(point, center) < getLength(nearest, center) ? point : nearest));
}
