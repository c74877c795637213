import { getEdges, getSide, interpolate } from "./plane.js";

/** Returns a point at which `ring` crosses or touches itself, or null when it is simple. */
export function findSelfIntersection(ring) {
  const edges = getEdges(ring)
    .map(({ from, to }) => ({ from, to, minX: Math.min(from.x, to.x), maxX: Math.max(from.x, to.x) }))
    .sort((left, right) => left.minX - right.minX);
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    for (let otherIndex = index + 1; otherIndex < edges.length && edges[otherIndex].minX <= edge.maxX; otherIndex++) {
      const other = edges[otherIndex];
      const areAdjacent = edge.to === other.from || edge.from === other.to;
      const intersection = areAdjacent ? null : findIntersection(edge, other);
      if (intersection) return intersection;
    }
  }
  return null;
}

/** Collinear edges are skipped: where two overlap, a neighbour of one touches the other. */
function findIntersection(edge, other) {
  const fromSide = getSide(other.from, other.to, edge.from);
  const toSide = getSide(other.from, other.to, edge.to);
  if (fromSide * toSide > 0 || fromSide === toSide) return null;
  if (getSide(edge.from, edge.to, other.from) * getSide(edge.from, edge.to, other.to) > 0) return null;
  // Rounding makes the sides of nearly collinear edges arbitrary, so they must also overlap in y.
  const isAbove = Math.min(edge.from.y, edge.to.y) > Math.max(other.from.y, other.to.y);
  const isBelow = Math.max(edge.from.y, edge.to.y) < Math.min(other.from.y, other.to.y);
  return isAbove || isBelow ? null : interpolate(edge.from, edge.to, fromSide / (fromSide - toSide));
}
