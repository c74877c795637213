/**
 * A camera is `{ x, y, zoom }`: the world coordinates at the centre of the map and a fractional zoom level. A viewport
 * is a camera with the map's `width` and `height` in dp. Screen coordinates are dp from the map's top left corner.
 */
import { getMetersPerWorldUnit, getWorldSize, toPoint, unwrapX } from "./mercator.js";

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 21;
/** The zoom at which a single point is shown: about 1 km across a tablet. */
export const SITE_ZOOM = 17;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const MAX_FIT_ZOOM = 19.5;
/** Free space around fitted content, as a fraction of the shorter visible side. */
const FIT_PADDING_RATIO = 0.11;
const MIN_VISIBLE_SIZE_DP = 64;
const WORLD_VIEW_CENTER = { x: 0.5, y: 0.42 };

/** Returns `value` limited to the range from `min` to `max`. */
export function clamp(value, min, max) {
  "worklet";
  return Math.max(min, Math.min(max, value));
}

/** Returns the screen coordinates of `world`. */
export function toScreen(world, viewport) {
  "worklet";
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: (unwrapX(world.x, viewport.x) - viewport.x) * worldSize + viewport.width / 2,
    y: (world.y - viewport.y) * worldSize + viewport.height / 2,
  };
}

/** Returns the world coordinates of `screen`. */
export function fromScreen(screen, viewport) {
  "worklet";
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: viewport.x + (screen.x - viewport.width / 2) / worldSize,
    y: viewport.y + (screen.y - viewport.height / 2) / worldSize,
  };
}

/** Returns the camera at `zoom` that shows `world` at `screen` on a map of `size`. */
export function alignCamera(world, screen, zoom, size) {
  "worklet";
  const limitedZoom = clamp(zoom, MIN_ZOOM, MAX_ZOOM);
  const worldSize = getWorldSize(limitedZoom);
  return {
    x: world.x - (screen.x - size.width / 2) / worldSize,
    y: clamp(world.y - (screen.y - size.height / 2) / worldSize, 0, 1),
    zoom: limitedZoom,
  };
}

/** Returns the screen coordinates of the centre of the part of the map that `insets` leave visible. */
export function getVisibleCenter(size, insets) {
  return { x: (size.width + insets.left - insets.right) / 2, y: (size.height + insets.top - insets.bottom) / 2 };
}

function getVisibleSize(size, insets) {
  return {
    width: Math.max(MIN_VISIBLE_SIZE_DP, size.width - insets.left - insets.right),
    height: Math.max(MIN_VISIBLE_SIZE_DP, size.height - insets.top - insets.bottom),
  };
}

/** Returns the camera that shows in `nextLayout` the ground that `camera` shows in `layout`, each `{ size, insets }`. */
export function adaptCamera(camera, layout, nextLayout) {
  const getShorterSide = ({ size, insets }) => Math.min(...Object.values(getVisibleSize(size, insets)));
  const center = fromScreen(getVisibleCenter(layout.size, layout.insets), { ...camera, ...layout.size });
  const zoom = camera.zoom + Math.log2(getShorterSide(nextLayout) / getShorterSide(layout));
  return alignCamera(center, getVisibleCenter(nextLayout.size, nextLayout.insets), zoom, nextLayout.size);
}

/** Returns the camera that fits world `bounds` inside `insets` on a map of `size`. Null bounds give the world view. */
export function fitCamera(bounds, size, insets = NO_INSETS) {
  if (!bounds) return alignCamera(WORLD_VIEW_CENTER, getVisibleCenter(size, insets), MIN_ZOOM, size);
  const { width: visibleWidth, height: visibleHeight } = getVisibleSize(size, insets);
  const paddingDp = 2 * FIT_PADDING_RATIO * Math.min(visibleWidth, visibleHeight);
  const worldSize = Math.min(
    (visibleWidth - paddingDp) / (bounds.maxX - bounds.minX),
    (visibleHeight - paddingDp) / (bounds.maxY - bounds.minY),
  );
  const zoom = worldSize === Infinity ? SITE_ZOOM : Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / getWorldSize(0)));
  const center = { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 };
  return alignCamera(center, getVisibleCenter(size, insets), zoom, size);
}

/** Returns the transform that shows a map-sized view, drawn for `drawnCamera`, as `shownCamera` sees it. */
export function getCameraTransform(drawnCamera, shownCamera) {
  "worklet";
  const worldSize = getWorldSize(shownCamera.zoom);
  return [
    { translateX: (unwrapX(drawnCamera.x, shownCamera.x) - shownCamera.x) * worldSize },
    { translateY: (drawnCamera.y - shownCamera.y) * worldSize },
    { scale: 2 ** (shownCamera.zoom - drawnCamera.zoom) },
  ];
}

/** Returns whether `camera` has moved more than `maxOffsetDp` or `maxZoomChange` from `referenceCamera`. */
export function hasCameraMoved(camera, referenceCamera, maxOffsetDp, maxZoomChange) {
  "worklet";
  const offset = Math.max(Math.abs(camera.x - referenceCamera.x), Math.abs(camera.y - referenceCamera.y));
  return (
    offset * getWorldSize(camera.zoom) > maxOffsetDp || Math.abs(camera.zoom - referenceCamera.zoom) > maxZoomChange
  );
}

/** Returns whether `screen` is within `marginDp` of the map. */
export function isOnScreen(screen, viewport, marginDp) {
  return (
    screen.x >= -marginDp &&
    screen.y >= -marginDp &&
    screen.x <= viewport.width + marginDp &&
    screen.y <= viewport.height + marginDp
  );
}

/** Returns the ground length in metres of one dp at the centre of `camera`. */
export function getMetersPerDp(camera) {
  return getMetersPerWorldUnit(toPoint(camera).lat) / getWorldSize(camera.zoom);
}
