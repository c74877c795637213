import { fitCamera } from "./viewport.js";

/**
 * Returns the insets in which world `bounds` avoid the two bottom corners of the visible map: between them or above
 * them, whichever shows `bounds` larger. A corner is the `{ width, height }` in dp that it hides inside `insets`.
 * `rowHeight` is hidden along the whole bottom edge.
 */
export function chooseFitInsets(bounds, size, insets, { leftCorner, rightCorner, rowHeight }) {
  const { top, right, bottom, left } = insets;
  const between = { top, right: right + rightCorner.width, bottom: bottom + rowHeight, left: left + leftCorner.width };
  const above = { top, right, bottom: bottom + Math.max(rowHeight, leftCorner.height, rightCorner.height), left };
  return fitCamera(bounds, size, above).zoom > fitCamera(bounds, size, between).zoom ? above : between;
}
