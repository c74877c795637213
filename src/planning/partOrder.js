import { getLength } from "./plane.js";
import { getTraversals } from "./siteParts.js";

/** Each step routes a link to at most this many traversals, nearest in a straight line first. */
const MAX_ROUTED_CANDIDATE_COUNT = 6;
/** Starts tried × parts². A site of up to 5 parts tries every start, and one of 18 or more tries one. */
const SEARCH_BUDGET = 600;
/** Aircraft reject consecutive waypoints that almost coincide, so a shorter link is the last resort. */
const MIN_LINK_M = 1;
const SHORT_LINK_PENALTY_M = 100_000;

/**
 * Chooses an order and a traversal for `parts` that keep the route short: greedy nearest neighbour, from several starts.
 * @param {object | null} origin Where the aircraft is before this pass, or null when it may start anywhere.
 * @param {(from: object, to: object) => number} measureLinkM Length of the route between two photos.
 * @returns {object[]} One Traversal for each part, in flight order.
 */
export function orderParts(parts, origin, measureLinkM) {
  const options = parts.flatMap((part) => {
    const traversals = getTraversals(part);
    const shortestM = Math.min(traversals[0].lengthM, traversals[1].lengthM);
    return traversals.map((traversal) => ({ part, traversal, excessM: traversal.lengthM - shortestM }));
  });
  const startCount = Math.max(1, Math.floor(SEARCH_BUDGET / parts.length ** 2));
  const starts = origin ? findNearestOptions(options, origin, startCount) : options.slice(0, startCount);

  let best = { traversals: [], costM: Infinity };
  for (const start of starts) {
    const tour = buildGreedyTour(start, options, measureLinkM);
    const costM = tour.costM + (origin ? getRoutedCostM(start, origin, measureLinkM) : start.excessM);
    if (costM < best.costM) best = { traversals: tour.traversals, costM };
  }
  return best.traversals;
}

/** The tour's cost leaves out that of `start`. */
function buildGreedyTour(start, options, measureLinkM) {
  const tour = { traversals: [], costM: 0 };
  let remainingOptions = options;
  let next = { option: start, costM: 0 };
  while (next) {
    const { part, traversal } = next.option;
    tour.traversals.push(traversal);
    tour.costM += next.costM;
    remainingOptions = remainingOptions.filter((option) => option.part !== part);
    next = findCheapestOption(remainingOptions, traversal.exit, measureLinkM);
  }
  return tour;
}

function findCheapestOption(options, position, measureLinkM) {
  let cheapest = null;
  for (const option of findNearestOptions(options, position, MAX_ROUTED_CANDIDATE_COUNT)) {
    if (cheapest && getStraightCostM(option, position) >= cheapest.costM) break;
    const costM = getRoutedCostM(option, position, measureLinkM);
    if (!cheapest || costM < cheapest.costM) cheapest = { option, costM };
  }
  return cheapest;
}

function getStraightCostM(option, position) {
  const linkM = getLength(position, option.traversal.entry);
  return (linkM < MIN_LINK_M ? SHORT_LINK_PENALTY_M : linkM) + option.excessM;
}

function getRoutedCostM(option, position, measureLinkM) {
  return Math.max(getStraightCostM(option, position), measureLinkM(position, option.traversal.entry) + option.excessM);
}

/** Returns the `count` options with the least straight cost, ascending, without sorting all of them. */
function findNearestOptions(options, position, count) {
  const nearest = [];
  for (const option of options) {
    const costM = getStraightCostM(option, position);
    if (nearest.length === count && costM >= nearest[count - 1].costM) continue;
    let index = nearest.length;
    while (index > 0 && nearest[index - 1].costM > costM) index--;
    nearest.splice(index, 0, { option, costM });
    if (nearest.length > count) nearest.pop();
  }
  return nearest.map(({ option }) => option);
}
