import { useCallback, useMemo, useState } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { hasCameraMoved } from "./viewport.js";

const REDRAW_OFFSET_DP = 112;
const REDRAW_ZOOM_CHANGE = 0.4;
/** Native transforms are single precision, which stays well under a pixel within these distances of the anchor. */
const MAX_ANCHOR_OFFSET_DP = 100_000;
const MAX_ANCHOR_ZOOM_CHANGE = 6;

/**
 * Holds the camera of a map of `size` on the UI thread, and tells React about it only when it has moved far enough to
 * need a redraw. Returns `{ map, settleCamera }`: the camera state of MapContext, and a worklet to call when a movement ends,
 * which redraws at the exact zoom so that strokes are sharp.
 */
export function useMapCamera(getInitialCamera, size) {
  const [drawn, setDrawn] = useState(() => {
    const initialCamera = getInitialCamera();
    return { camera: initialCamera, anchor: initialCamera };
  });
  const camera = useSharedValue(drawn.camera);
  const requestedCamera = useSharedValue(drawn.camera);

  const drawCamera = useCallback((nextCamera) => {
    setDrawn(({ anchor }) => ({
      camera: nextCamera,
      anchor: hasCameraMoved(nextCamera, anchor, MAX_ANCHOR_OFFSET_DP, MAX_ANCHOR_ZOOM_CHANGE) ? nextCamera : anchor,
    }));
  }, []);

  const requestRedraw = useCallback(
    (nextCamera, maxZoomChange) => {
      "worklet";
      if (!hasCameraMoved(nextCamera, requestedCamera.get(), REDRAW_OFFSET_DP, maxZoomChange)) return;
      const { x, y, zoom } = nextCamera;
      requestedCamera.set({ x, y, zoom });
      scheduleOnRN(drawCamera, { x, y, zoom });
    },
    [requestedCamera, drawCamera],
  );

  useAnimatedReaction(
    () => camera.get(),
    (currentCamera) => requestRedraw(currentCamera, REDRAW_ZOOM_CHANGE),
  );

  const settleCamera = useCallback(
    (finalCamera) => {
      "worklet";
      requestRedraw(finalCamera, 0.001);
    },
    [requestRedraw],
  );

  const map = useMemo(
    () => ({ camera, viewport: { ...drawn.camera, ...size }, anchor: drawn.anchor }),
    [camera, drawn, size],
  );
  return { map, settleCamera };
}
