import { useEffect, useRef } from "react";
import { useStableCallback } from "../state/useStableCallback.js";
import { adaptCamera, fitCamera } from "./viewport.js";

/**
 * Keeps the right ground in view as the map's `size` and `insets` change, and fits `frameBounds` when they change.
 * Returns `fitBounds(bounds)`, which keeps `bounds` fitted from then on, and `releaseFit()`, to call when the user
 * takes over. After that only a change of width, as on rotation, moves the camera.
 */
export function useMapFraming({ camera, size, insets, frameBounds, moveCamera }) {
  // `{ bounds }` while fitted, `{ layout }` after a release, and `{ layout, camera }` after a rotation since then.
  const framingRef = useRef({ bounds: frameBounds });

  const fitBounds = useStableCallback((bounds) => {
    if (!bounds) return;
    framingRef.current = { bounds };
    moveCamera(fitCamera(bounds, size, insets));
  });

  const releaseFit = useStableCallback(() => {
    framingRef.current = { layout: { size, insets } };
  });

  const applyLayout = useStableCallback(() => {
    const framing = framingRef.current;
    if (!framing.layout) return moveCamera(fitCamera(framing.bounds, size, insets), 0);
    // The insets settle over several renders after a rotation, so each starts again from the camera before it.
    if (size.width !== framing.layout.size.width) framing.camera ??= camera.get();
    if (framing.camera) moveCamera(adaptCamera(framing.camera, framing.layout, { size, insets }), 0);
  });

  const fitFrame = useStableCallback(() => fitBounds(frameBounds));
  const frameKey = JSON.stringify(frameBounds);
  useEffect(() => fitFrame(), [frameKey, fitFrame]);
  useEffect(() => {
    applyLayout();
  }, [size, insets, applyLayout]);

  return { fitBounds, releaseFit };
}
