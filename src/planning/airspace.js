import { createPathFinder } from "./pathFinder.js";
import { getEdges, getSide, isInsideRings } from "./plane.js";
import { PlanningError } from "./PlanningError.js";
import {
  ARC_TOLERANCE_FRACTION,
  expandByAtLeast,
  expandByAtMost,
  intersectRegions,
  splitRegion,
  subtractRegion,
} from "./regions.js";

/** A leg may be outside the survey region by the larger spacing. This leaves room for rounding. */
const MAX_OVERHANG_FRACTION = 0.97;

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
  const region = selectSurveyedPart(getParts(largerSpacingM * MAX_OVERHANG_FRACTION), site, largerSpacingM);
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
  if (surveyedParts.length > 1) throw new PlanningError({ code: "routeBlocked", field: "exclusionZones" });
  return surveyedParts[0] ?? [];
}
