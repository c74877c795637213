import { useMemo, useRef } from "react";
import { Gesture } from "react-native-gesture-handler";
import { cancelAnimation, Easing, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { getLength } from "../planning/plane.js";
import { useMap } from "./MapContext.js";
import { getWorldSize, toPoint } from "./mercator.js";
import { useStableCallback } from "../state/useStableCallback.js";
import { alignCamera, clamp, fromScreen } from "./viewport.js";

const TAP_SLOP_DP = 8;
const DOUBLE_TAP_INTERVAL_MS = 250;
const DOUBLE_TAP_RADIUS_DP = 24;
const INERTIA_DURATION_MS = 750;
const MIN_INERTIA_SPEED_DP_PER_S = 150;

function moveCameraBy({ x, y, zoom }, offsetXDp, offsetYDp) {
  "worklet";
  const worldSize = getWorldSize(zoom);
  return { x: x - offsetXDp / worldSize, y: clamp(y - offsetYDp / worldSize, 0, 1), zoom };
}

/**
 * Returns the handler of a tap at `screen`, which calls `onPress(point)` at once, or `onDoubleTap(screen)` for the second
 * tap of a double tap. Gesture.Exclusive would delay each tap, and drop the second of two that are far apart.
 */
function useTapHandler(onPress, onDoubleTap) {
  const previousTapRef = useRef(null);
  return useStableCallback((screen, world) => {
    const previousTap = previousTapRef.current;
    const timeMs = Date.now();
    const isDoubleTap =
      previousTap !== null &&
      timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
      getLength(previousTap.screen, screen) < DOUBLE_TAP_RADIUS_DP;
    previousTapRef.current = isDoubleTap ? null : { screen, timeMs };
    if (isDoubleTap) onDoubleTap(screen);
    else onPress(toPoint(world));
  });
}

/** Returns the pan, pinch and tap gesture of TileMap. The callbacks must have constant identities. */
export function useMapGestures({ isEnabled, settleCamera, onPress, onDoubleTap, onUserMove }) {
  const { camera, viewport, reportGesture } = useMap();
  const { width, height } = viewport;
  const handleTap = useTapHandler(onPress, onDoubleTap);

  return useMemo(() => {
    const finishGesture = () => {
      "worklet";
      settleCamera(camera.get());
      scheduleOnRN(reportGesture, false);
    };

    const pan = Gesture.Pan()
      .withTestId("map-pan")
      .enabled(isEnabled)
      .minDistance(TAP_SLOP_DP)
      .averageTouches(true)
      .onBegin(() => cancelAnimation(camera))
      .onStart(() => scheduleOnRN(onUserMove))
      .onChange(({ changeX, changeY }) => camera.set(moveCameraBy(camera.get(), changeX, changeY)))
      .onEnd(({ velocityX, velocityY }) => {
        if (Math.hypot(velocityX, velocityY) < MIN_INERTIA_SPEED_DP_PER_S) return;
        // A cubic ease-out starts at three times its mean speed, so it continues at the finger's speed.
        const travelTimeS = INERTIA_DURATION_MS / 1000 / 3;
        const target = moveCameraBy(camera.get(), velocityX * travelTimeS, velocityY * travelTimeS);
        camera.set(withTiming(target, { duration: INERTIA_DURATION_MS, easing: Easing.out(Easing.cubic) }));
      })
      .onFinalize(finishGesture);

    const pinch = Gesture.Pinch()
      .withTestId("map-pinch")
      .enabled(isEnabled)
      .onStart(() => scheduleOnRN(onUserMove))
      .onChange(({ focalX, focalY, scaleChange }) => {
        const viewport = { ...camera.get(), width, height };
        const focus = { x: focalX, y: focalY };
        camera.set(alignCamera(fromScreen(focus, viewport), focus, viewport.zoom + Math.log2(scaleChange), viewport));
      })
      .onEnd(finishGesture);

    const tap = Gesture.Tap()
      .withTestId("map-tap")
      .enabled(isEnabled)
      .maxDistance(TAP_SLOP_DP)
      .onEnd(({ x, y }, isRecognized) => {
        if (isRecognized) scheduleOnRN(handleTap, { x, y }, fromScreen({ x, y }, { ...camera.get(), width, height }));
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [camera, width, height, isEnabled, settleCamera, handleTap, onUserMove, reportGesture]);
}
