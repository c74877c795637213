import { getBounds, getSide } from "./plane.js";

/** Consecutive edges share a bounding box, so that a query skips most of them together. */
const EDGES_PER_CHAIN = 12;

/** Returns `hasLineOfSight(from, to)`, which is true when the segment crosses no edge of `rings`. */
export function createLineOfSightTest(rings) {
  const chains = rings.flatMap(splitIntoChains);
  return (from, to) => {
    const { minX, minY, maxX, maxY } = getBounds([from, to]);
    for (const chain of chains) {
      if (chain.maxX < minX || chain.minX > maxX || chain.maxY < minY || chain.minY > maxY) continue;
      if (crossesChain(from, to, chain.points)) return false;
    }
    return true;
  };
}

function splitIntoChains(ring) {
  const closedRing = [...ring, ring[0]];
  const chains = [];
  for (let index = 0; index < ring.length; index += EDGES_PER_CHAIN) {
    const points = closedRing.slice(index, index + EDGES_PER_CHAIN + 1);
    chains.push({ points, ...getBounds(points) });
  }
  return chains;
}

function crossesChain(from, to, points) {
  let wasLeft = getSide(from, to, points[0]) > 0;
  for (let index = 1; index < points.length; index++) {
    const isLeft = getSide(from, to, points[index]) > 0;
    if (isLeft === wasLeft) continue;
    const isFromLeftOfEdge = getSide(points[index - 1], points[index], from) > 0;
    const isToLeftOfEdge = getSide(points[index - 1], points[index], to) > 0;
    if (isFromLeftOfEdge !== isToLeftOfEdge) return true;
    wasLeft = isLeft;
  }
  return false;
}
