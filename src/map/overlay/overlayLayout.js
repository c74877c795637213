/** Chooses which overlay items to mount, so that their number depends on the screen and not on the site. */
import { getLength, getSignedArea, interpolate } from "../../planning/plane.js";
import { toPoint, toWorld } from "../mercator.js";
import { fromScreen, isOnScreen, toScreen } from "../viewport.js";

const MAX_ITEM_COUNT = 80;
const MIN_LABELLED_EDGE_DP = 88;
/** From an edge to the near side of its label, which leaves room for a midpoint handle. */
const LABEL_GAP_DP = 12;
const DEFAULT_LABEL_SIZE = { width: 64, height: 26 };

/**
 * Returns the ascending indexes of at most 80 `points` within `marginDp` of the screen, at least `spacingDp` apart.
 * The spacing is widened until they fit, so that the chosen points spread over the whole shape.
 */
export function selectSpacedIndexes(points, viewport, spacingDp, marginDp) {
  const visibleItems = points
    .map((point, index) => ({ index, screen: toScreen(toWorld(point), viewport) }))
    .filter(({ screen }) => isOnScreen(screen, viewport, marginDp));
  for (let minSpacingDp = spacingDp; ; minSpacingDp = minSpacingDp * 1.5 + 1) {
    const chosenItems = [];
    for (const item of visibleItems) {
      // The latest chosen point is the likeliest to be too close, so the search runs backward.
      const isWithinMinSpacing =
        chosenItems.findLastIndex(({ screen }) => getLength(screen, item.screen) < minSpacingDp) >= 0;
      if (!isWithinMinSpacing && chosenItems.push(item) > MAX_ITEM_COUNT) break;
    }
    if (chosenItems.length <= MAX_ITEM_COUNT) return chosenItems.map(({ index }) => index);
  }
}

/**
 * Returns `{ index, point, offset }` for each edge of `points` that is long enough on the screen for a label: the index
 * of its first vertex, its midpoint, and the offset in dp that moves a label of `labelSize` outside the shape.
 * A label that `insets` would cut off, and so show another figure, moves inside.
 */
export function layOutEdgeLabels(
  points,
  isClosed,
  viewport,
  insets = { left: 0, right: 0 },
  labelSize = DEFAULT_LABEL_SIZE,
) {
  const vertices = points.map((point) => toScreen(toWorld(point), viewport));
  const outwardSign = vertices.length > 2 && getSignedArea(vertices) < 0 ? -1 : 1;
  const edgeCount = isClosed && vertices.length > 2 ? vertices.length : vertices.length - 1;
  const labels = [];
  for (let index = 0; index < edgeCount; index++) {
    const start = vertices[index];
    const end = vertices[(index + 1) % vertices.length];
    const lengthDp = getLength(start, end);
    if (lengthDp < MIN_LABELLED_EDGE_DP) continue;
    const midpoint = interpolate(start, end, 0.5);
    const x = (outwardSign * (labelSize.width / 2 + LABEL_GAP_DP) * (end.y - start.y)) / lengthDp;
    const y = (outwardSign * (labelSize.height / 2 + LABEL_GAP_DP) * (start.x - end.x)) / lengthDp;
    const marginDp = x < 0 ? midpoint.x - insets.left : viewport.width - insets.right - midpoint.x;
    const isCutOff = Math.abs(x) + labelSize.width / 2 > marginDp;
    labels.push({
      index,
      point: toPoint(fromScreen(midpoint, viewport)),
      offset: isCutOff ? { x: -x, y: -y } : { x, y },
    });
  }
  return labels;
}
