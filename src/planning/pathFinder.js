import { createLineOfSightTest } from "./lineOfSight.js";
import { getLength } from "./plane.js";

/** A path turns this far off a corner, so that no leg touches an edge. */
const CORNER_OFFSET_M = 0.02;
/** Sine of the angle by which a leg may miss being a tangent. It absorbs the corner offset. */
const TANGENT_TOLERANCE = 0.02;
const MIN_TURN_SINE = 1e-6;

/**
 * Returns `findPath(from, to)`: the intermediate points of the shortest path that crosses no edge of `rings`, or null
 * when there is none. Free space is left of every edge, and both ends must lie in it.
 *
 * This is A* on a visibility graph. A shortest path bends only at corners that jut into free space, and only along
 * tangents, so the other vertices and edges are left out. A point's edges are found when first needed, and kept.
 */
export function createPathFinder(rings) {
  const hasLineOfSight = createLineOfSightTest(rings);
  const corners = rings.flatMap(findCorners);
  const visibleCornersByPoint = new Map();

  function getVisibleCorners(point) {
    if (!visibleCornersByPoint.has(point)) {
      const isReachable = (corner) =>
        corner !== point &&
        isTangent(corner, point) &&
        (!point.incoming || isTangent(point, corner)) &&
        hasLineOfSight(point, corner);
      visibleCornersByPoint.set(point, corners.filter(isReachable));
    }
    return visibleCornersByPoint.get(point);
  }

  return function findPath(from, to) {
    if (hasLineOfSight(from, to)) return [];
    const openSteps = [{ point: from, previous: null, lengthM: 0, estimateM: 0 }];
    const shortestLengthByPoint = new Map();
    while (openSteps.length > 0) {
      const step = removeBestStep(openSteps);
      if (step.lengthM > shortestLengthByPoint.get(step.point)) continue;
      if (step.previous && hasLineOfSight(step.point, to)) return tracePath(step);
      for (const corner of getVisibleCorners(step.point)) {
        const lengthM = step.lengthM + getLength(step.point, corner);
        if (lengthM >= shortestLengthByPoint.get(corner)) continue;
        shortestLengthByPoint.set(corner, lengthM);
        openSteps.push({ point: corner, previous: step, lengthM, estimateM: lengthM + getLength(corner, to) });
      }
    }
    return null;
  };
}

function getDirection(from, to) {
  const lengthM = getLength(from, to);
  return { x: (to.x - from.x) / lengthM, y: (to.y - from.y) / lengthM };
}

/** Returns the vertices at which `ring` turns right, each moved slightly into free space. */
function findCorners(ring) {
  return ring.flatMap((vertex, index) => {
    const incoming = getDirection(ring.at(index - 1), vertex);
    const outgoing = getDirection(vertex, ring[(index + 1) % ring.length]);
    const turnsRight = incoming.x * outgoing.y - incoming.y * outgoing.x < -MIN_TURN_SINE;
    if (!turnsRight) return [];
    const outward = getDirection(outgoing, incoming);
    const x = vertex.x + outward.x * CORNER_OFFSET_M;
    const y = vertex.y + outward.y * CORNER_OFFSET_M;
    return [{ x, y, incoming, outgoing }];
  });
}

/** Returns whether the line through `point` and `corner` has both edges of the corner on one side. */
function isTangent(corner, point) {
  const deltaX = point.x - corner.x;
  const deltaY = point.y - corner.y;
  const incomingSide = deltaX * corner.incoming.y - deltaY * corner.incoming.x;
  const outgoingSide = deltaX * corner.outgoing.y - deltaY * corner.outgoing.x;
  if (incomingSide * outgoingSide <= 0) return true;
  const toleranceM = TANGENT_TOLERANCE * getLength(corner, point) + 2 * CORNER_OFFSET_M;
  return Math.abs(incomingSide) < toleranceM || Math.abs(outgoingSide) < toleranceM;
}

function removeBestStep(steps) {
  let bestIndex = 0;
  for (let index = 1; index < steps.length; index++) {
    if (steps[index].estimateM < steps[bestIndex].estimateM) bestIndex = index;
  }
  return steps.splice(bestIndex, 1)[0];
}

function tracePath(lastStep) {
  const path = [];
  for (let step = lastStep; step.previous; step = step.previous) path.unshift({ x: step.point.x, y: step.point.y });
  return path;
}
