/**
 * Boolean operations and offsets on regions. A region is an array of rings in metres: outer rings run counterclockwise
 * and holes clockwise, so its interior is left of every edge. Results are rounded to 1 cm.
 */

import {
  booleanOpDWithPolyTree,
  ClipType,
  differenceD,
  EndType,
  FillRule,
  inflatePathsD,
  intersectD,
  JoinType,
  PolyTreeD,
  ramerDouglasPeuckerPathsD,
  unionD,
} from "clipper2-ts";
import { getSignedArea } from "./plane.js";

const DECIMAL_COUNT = 2;
/** Corners that turn more than about 50° are cut square instead of extended to a point. */
const MITER_LIMIT = 1.1;
/** How far the chords of a rounded corner may lie inside the true arc, as a fraction of its radius. */
export const ARC_TOLERANCE_FRACTION = 0.05;

/** Returns the union of `rings`, whatever their windings. */
export function createRegion(rings) {
  return uniteRegions(rings.map(orientCounterclockwise), []);
}

export function orientCounterclockwise(ring) {
  return getSignedArea(ring) < 0 ? [...ring].reverse() : ring;
}

export function uniteRegions(region, otherRegion) {
  return unionD(region, otherRegion, FillRule.NonZero, DECIMAL_COUNT);
}

export function intersectRegions(region, otherRegion) {
  return intersectD(region, otherRegion, FillRule.NonZero, DECIMAL_COUNT);
}

export function subtractRegion(region, subtrahend) {
  return differenceD(region, subtrahend, FillRule.NonZero, DECIMAL_COUNT);
}

/** Grows `region` by no more than `distanceM` anywhere: corners are rounded. */
export function expandByAtMost(region, distanceM) {
  const arcToleranceM = distanceM * ARC_TOLERANCE_FRACTION;
  return inflatePathsD(region, distanceM, JoinType.Round, EndType.Polygon, MITER_LIMIT, DECIMAL_COUNT, arcToleranceM);
}

/** Grows `region` by no less than `distanceM` anywhere: each corner gains one or two vertices outside the arc. */
export function expandByAtLeast(region, distanceM) {
  return inflatePathsD(region, distanceM, JoinType.Miter, EndType.Polygon, MITER_LIMIT, DECIMAL_COUNT);
}

/** Removes vertices while moving no edge by more than `toleranceM`. */
export function simplifyRegion(region, toleranceM) {
  return ramerDouglasPeuckerPathsD(region, toleranceM).filter((ring) => ring.length >= 3);
}

/** Returns the connected parts of `region`, each as its outer ring followed by its holes. */
export function splitRegion(region) {
  const tree = new PolyTreeD();
  booleanOpDWithPolyTree(ClipType.Union, region, null, tree, FillRule.NonZero, DECIMAL_COUNT);
  const getChildren = (node) => Array.from({ length: node.count }, (_, index) => node.child(index));
  const getParts = (parent) =>
    getChildren(parent).flatMap((outer) => {
      const holes = getChildren(outer);
      return [[outer.poly, ...holes.map((hole) => hole.poly)], ...holes.flatMap(getParts)];
    });
  return getParts(tree);
}
