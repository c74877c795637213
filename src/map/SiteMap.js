import { useContext, useImperativeHandle, useMemo, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { MapCornerContext, useMapInsets } from "../components/MapInsetsContext.js";
import { useLayout } from "../components/useLayout.js";
import { chooseFitInsets } from "./fitInsets.js";
import { MapContext } from "./MapContext.js";
import { MapControls, SCALE_BAR_HEIGHT_DP, ZOOM_BUTTONS_SIZE_DP } from "./MapControls.js";
import { getWorldBounds, toPoint, toWorld, unwrapX } from "./mercator.js";
import { useBaseMap } from "./useBaseMap.js";
import { useMapCamera } from "./useMapCamera.js";
import { useMapFraming } from "./useMapFraming.js";
import { useMapSize } from "./useMapSize.js";
import { useStableCallback } from "../state/useStableCallback.js";
import { alignCamera, fitCamera, fromScreen, getVisibleCenter, hasCameraMoved, SITE_ZOOM } from "./viewport.js";

const MOVE_DURATION_MS = 280;
/** The camera jumps to a target farther than this, because an animation would request every tile on the way. */
const MAX_ANIMATED_OFFSET_DP = 1500;
const MAX_ANIMATED_ZOOM_CHANGE = 3;
/** Below this zoom a site is too small to see, so `centerOn` also zooms in. */
const MIN_CENTERED_ZOOM = 13;
const NO_CORNER = { width: 0, height: 0 };

/** Returns the insets that `bounds` are fitted in. On a tablet, the fit padding alone clears the map's own controls. */
function useFitInsets(bounds, size, insets, hasControls) {
  const { isPhone } = useLayout();
  const hiddenCorner = useContext(MapCornerContext);
  const needsClearance = hasControls && isPhone;
  const { top, right, bottom, left } = chooseFitInsets(bounds, size, insets, {
    leftCorner: hiddenCorner ?? NO_CORNER,
    rightCorner: needsClearance ? ZOOM_BUTTONS_SIZE_DP : NO_CORNER,
    rowHeight: needsClearance ? SCALE_BAR_HEIGHT_DP : 0,
  });
  return useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
}

/**
 * The map of every screen: `layers` on Google's map or the tile map, under the overlay `children`.
 *
 * It fits the points of `frame` inside the map insets whenever their bounds change, and keeps them fitted through
 * layout changes until the user touches the map. Its ref has `fitTo(points)`, `centerOn(point)` and `getCenter()`.
 * `onPress(point)` reports a tap at once, and `onUserMove()` the start of a pan or pinch. A double tap zooms only a map
 * without `onPress`.
 */
export function SiteMap({
  ref,
  frame,
  layers = [],
  onPress,
  onUserMove,
  hasControls = true,
  isInteractive = true,
  children,
}) {
  const insets = useMapInsets();
  const { width, height } = useWindowDimensions();
  const [size, handleLayout] = useMapSize({ width, height });
  const frameBounds = getWorldBounds(frame);
  const fitInsets = useFitInsets(frameBounds, size, insets, hasControls);
  const { map, settleCamera } = useMapCamera(() => fitCamera(frameBounds, size, fitInsets), size);
  const [isGestureActive, setIsGestureActive] = useState(false);
  const [imagery, setImagery] = useState(null);
  const { BaseMap, onReady } = useBaseMap(isGestureActive);
  const baseMapRef = useRef(null);

  // The zoom that the latest move is heading for, so that a move which interrupts it does not stop halfway.
  const targetZoomRef = useRef(null);

  const getViewport = () => ({ ...map.camera.get(), ...size });
  const getTargetZoom = () => targetZoomRef.current ?? map.camera.get().zoom;

  function moveCamera(target, durationMs = MOVE_DURATION_MS) {
    const current = map.camera.get();
    const nearestTarget = { ...target, x: unwrapX(target.x, current.x) };
    const isFar = hasCameraMoved(nearestTarget, current, MAX_ANIMATED_OFFSET_DP, MAX_ANIMATED_ZOOM_CHANGE);
    targetZoomRef.current = target.zoom;
    baseMapRef.current.moveCamera(nearestTarget, isFar ? 0 : durationMs);
  }

  const { fitBounds, releaseFit } = useMapFraming({
    camera: map.camera,
    size,
    insets: fitInsets,
    frameBounds,
    moveCamera,
  });

  const zoomAround = useStableCallback((screen, zoomChange) => {
    releaseFit();
    moveCamera(alignCamera(fromScreen(screen, getViewport()), screen, getTargetZoom() + zoomChange, size));
  });
  const zoomAroundCenter = useStableCallback((zoomChange) => zoomAround(getVisibleCenter(size, insets), zoomChange));
  const handleDoubleTap = useStableCallback((screen) => {
    if (!onPress) zoomAround(screen, 1);
  });
  const handlePress = useStableCallback((point) => {
    releaseFit();
    onPress?.(point);
  });
  const reportGesture = useStableCallback((isActive) => {
    if (isActive) releaseFit();
    targetZoomRef.current = null;
    setIsGestureActive(isActive);
  });
  const handleUserMove = useStableCallback(() => {
    reportGesture(true);
    onUserMove?.();
  });
  const contextValue = useMemo(() => ({ ...map, reportGesture }), [map, reportGesture]);

  useImperativeHandle(ref, () => ({
    fitTo: (points) => fitBounds(getWorldBounds(points)),
    centerOn(point) {
      const zoom = getTargetZoom();
      releaseFit();
      moveCamera(
        alignCamera(toWorld(point), getVisibleCenter(size, insets), zoom < MIN_CENTERED_ZOOM ? SITE_ZOOM : zoom, size),
      );
    },
    getCenter: () => toPoint(fromScreen(getVisibleCenter(size, insets), getViewport())),
  }));

  return (
    <View testID="site-map" onLayout={handleLayout} className="flex-1 overflow-hidden bg-map-blank">
      <MapContext value={contextValue}>
        <BaseMap
          ref={baseMapRef}
          layers={layers.filter(Boolean)}
          isInteractive={isInteractive}
          settleCamera={settleCamera}
          onPress={handlePress}
          hasDoubleTapZoom={!onPress}
          onDoubleTap={handleDoubleTap}
          onUserMove={handleUserMove}
          onReady={onReady}
          onImageryChange={setImagery}
        />
        {children}
        {hasControls && <MapControls imagery={imagery} onZoom={zoomAroundCenter} />}
      </MapContext>
    </View>
  );
}
