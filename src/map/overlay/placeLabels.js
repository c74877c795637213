/** Keeps map labels off each other and off the handles. A box is `{ point, offset, width, height }`, sizes in dp. */
import { getLength } from "../../planning/plane.js";
import { toWorld } from "../mercator.js";
import { toScreen } from "../viewport.js";

const MIN_GAP_DP = 2;
/** The distances from a point to the near side of its label, in the order in which they are tried. */
const POINT_GAPS_DP = [6, 18, 36, 54];
const DIRECTIONS = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => ({ x, y }))).filter(({ x, y }) => x || y);
const NO_OFFSET = { x: 0, y: 0 };

function toScreenBox({ point, offset = NO_OFFSET, width, height }, viewport) {
  const { x, y } = toScreen(toWorld(point), viewport);
  return { x: x + offset.x, y: y + offset.y, width, height };
}

function areOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + MIN_GAP_DP &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + MIN_GAP_DP
  );
}

function isInsideInsets({ x, y, width, height }, viewport, insets) {
  return (
    x - width / 2 >= insets.left &&
    y - height / 2 >= insets.top &&
    x + width / 2 <= viewport.width - insets.right &&
    y + height / 2 <= viewport.height - insets.bottom
  );
}

/** Returns the offsets that put `box` beside its point, nearest first, and then by their distance from `target`. */
function listOffsets(box, target) {
  const getTargetDistance = ({ x, y }) => getLength({ x: box.x + x, y: box.y + y }, target);
  return POINT_GAPS_DP.flatMap((gapDp) =>
    DIRECTIONS.map(({ x, y }) => ({ x: x * (box.width / 2 + gapDp), y: y * (box.height / 2 + gapDp) })).sort(
      (first, second) => getTargetDistance(first) - getTargetDistance(second),
    ),
  );
}

/**
 * Returns the boxes of `labels` with an `offset` at which each overlaps neither `obstacles` nor an earlier label.
 * A label that `canCoverPoint` stays on its point, with no offset, when that is free. Otherwise it moves beside it,
 * inside `insets` if its point is: preferably towards the point `center`, or straight above or below if it
 * `hasOwnMarker`. A label with no free position is omitted, unless it `isRequired`: then it takes the first position
 * inside `insets`, whatever it overlaps.
 */
export function placeLabels(labels, obstacles, center, viewport, insets) {
  const occupiedBoxes = obstacles.map((obstacle) => toScreenBox(obstacle, viewport));
  const target = toScreen(toWorld(center), viewport);
  return labels.flatMap((label) => {
    const box = toScreenBox(label, viewport);
    const isPointVisible = isInsideInsets({ ...box, width: 0, height: 0 }, viewport, insets);
    const isVisible = (candidate) => !isPointVisible || isInsideInsets(candidate, viewport, insets);
    const isFree = (candidate) =>
      isVisible(candidate) && !occupiedBoxes.some((other) => areOverlapping(candidate, other));
    const candidates = listOffsets(box, target).map((offset) => ({
      ...box,
      x: box.x + offset.x,
      y: box.y + offset.y,
      offset,
    }));
    if (label.hasOwnMarker) candidates.sort((first, second) => Math.abs(first.offset.x) - Math.abs(second.offset.x));
    if (label.canCoverPoint) candidates.unshift(box);

    const placedBox = candidates.find(isFree) ?? (label.isRequired && (candidates.find(isVisible) ?? candidates[0]));
    if (!placedBox) return [];
    occupiedBoxes.push(placedBox);
    return [{ ...label, offset: placedBox.offset }];
  });
}
