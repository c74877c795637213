import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { playTapHaptic } from "../../components/haptics.js";
import { useMap } from "../MapContext.js";
import { getWorldSize, toPoint, toWorld } from "../mercator.js";
import { useStableCallback } from "../../state/useStableCallback.js";

const DRAG_THRESHOLD_DP = 5;

/** Returns `{ gesture, draggedWorld }`: a handle's drag and tap, and its world position during a drag, or else null. */
export function useHandleGesture({ point, onDragStart, onDrag, onDragEnd, onPress, testID }) {
  const { camera, reportGesture } = useMap();
  const { x, y } = toWorld(point);
  const draggedWorld = useSharedValue(null);
  const dragOrigin = useSharedValue(null);
  const isReportPending = useSharedValue(false);

  const reportDragStart = useStableCallback(() => {
    playTapHaptic();
    reportGesture(true);
    onDragStart?.();
  });
  const reportDrag = useStableCallback(() => {
    isReportPending.set(false);
    const world = draggedWorld.get();
    if (world) onDrag?.(toPoint(world));
  });
  const reportDragEnd = useStableCallback((world) => {
    reportGesture(false);
    onDragEnd?.(toPoint(world));
    // The handle stays under the finger until React has drawn its new `point`.
    requestAnimationFrame(() => draggedWorld.set(null));
  });
  const reportPress = useStableCallback(() => {
    playTapHaptic();
    onPress?.();
  });

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId(`${testID}-pan`)
      .minDistance(DRAG_THRESHOLD_DP)
      .maxPointers(1)
      // `translationX` restarts when the gesture activates, which would leave the handle behind the finger.
      .onBegin(({ absoluteX, absoluteY }) => dragOrigin.set({ x, y, absoluteX, absoluteY }))
      .onStart(() => {
        draggedWorld.set({ x, y });
        scheduleOnRN(reportDragStart);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        const origin = dragOrigin.get();
        const worldSize = getWorldSize(camera.get().zoom);
        draggedWorld.set({
          x: origin.x + (absoluteX - origin.absoluteX) / worldSize,
          y: origin.y + (absoluteY - origin.absoluteY) / worldSize,
        });
        // At most one report waits for the JavaScript thread, so a slow redraw never builds a backlog.
        if (isReportPending.get()) return;
        isReportPending.set(true);
        scheduleOnRN(reportDrag);
      })
      .onEnd(() => scheduleOnRN(reportDragEnd, draggedWorld.get()));
    const tap = Gesture.Tap()
      .withTestId(`${testID}-tap`)
      .onEnd((_, isRecognized) => {
        if (isRecognized) scheduleOnRN(reportPress);
      });
    return Gesture.Race(pan, tap);
  }, [
    x,
    y,
    testID,
    camera,
    draggedWorld,
    dragOrigin,
    isReportPending,
    reportDragStart,
    reportDrag,
    reportDragEnd,
    reportPress,
  ]);

  return { gesture, draggedWorld };
}
