import { getLength } from "./plane.js";

/**
 * @typedef {object} Traversal One of the four ways to fly a part back and forth.
 * @property {object[]} segments In flight order.
 * @property {boolean} startsBackward Whether the first segment is flown from its `end` to its `start`.
 * @property {object} entry The first photo.
 * @property {object} exit The last photo.
 * @property {number} lengthM With straight turns.
 */

/**
 * Groups the segments of one pass into parts that can each be flown back and forth without interruption (a
 * boustrophedon decomposition). A part ends wherever the site splits or merges between neighbouring strips.
 * @returns {object[][]} The segments of each part, by ascending strip.
 */
export function groupIntoParts(segments) {
  const strips = [];
  for (const segment of segments) (strips[segment.stripIndex] ??= []).push(segment);
  const findNeighbors = (segment, stripOffset) =>
    (strips[segment.stripIndex + stripOffset] ?? []).filter(
      (other) => other.minX <= segment.maxX && other.maxX >= segment.minX,
    );

  const parts = [];
  const partBySegment = new Map();
  for (const segment of segments) {
    const predecessors = findNeighbors(segment, -1);
    const continuesPart = predecessors.length === 1 && findNeighbors(predecessors[0], 1).length === 1;
    const part = continuesPart ? partBySegment.get(predecessors[0]) : [];
    if (!continuesPart) parts.push(part);
    part.push(segment);
    partBySegment.set(segment, part);
  }
  return parts;
}

/** Returns whether the segment at `index` of `traversal` is flown from its `end` to its `start`. */
export function isFlownBackward(traversal, index) {
  return traversal.startsBackward === (index % 2 === 0);
}

/** Returns the part's four Traversals: from either outer line, and from either end of it. */
export function getTraversals(part) {
  const ascending = [createTraversal(part, false), createTraversal(part, true)];
  const reversedPart = [...part].reverse();
  const descending = ascending.map((traversal) => ({
    segments: reversedPart,
    startsBackward: !isFlownBackward(traversal, part.length - 1),
    entry: traversal.exit,
    exit: traversal.entry,
    lengthM: traversal.lengthM,
  }));
  return [...ascending, ...descending];
}

function createTraversal(segments, startsBackward) {
  const entry = startsBackward ? segments[0].end : segments[0].start;
  const traversal = { segments, startsBackward, entry, exit: entry, lengthM: 0 };
  segments.forEach(({ start, end, minX, maxX }, index) => {
    const isBackward = isFlownBackward(traversal, index);
    traversal.lengthM += getLength(traversal.exit, isBackward ? end : start) + maxX - minX;
    traversal.exit = isBackward ? start : end;
  });
  return traversal;
}

/** Estimates the length in metres of one pass without ordering its parts. It is exact for a site of one part. */
export function estimatePassLengthM(segments) {
  let lengthM = 0;
  let longestLinkM = 0;
  for (const part of groupIntoParts(segments)) {
    const [forward, backward] = getTraversals(part);
    // Every part but one needs a link to the next, which is about as long as the way back across it.
    const linkM = Math.min(getLength(part[0].start, part.at(-1).start), getLength(part[0].end, part.at(-1).end));
    lengthM += Math.min(forward.lengthM, backward.lengthM) + linkM;
    longestLinkM = Math.max(longestLinkM, linkM);
  }
  return lengthM - longestLinkM;
}
