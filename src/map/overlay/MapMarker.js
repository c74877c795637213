import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { OVERSCAN_DP, useMap } from "../MapContext.js";
import { toWorld } from "../mercator.js";
import { isOnScreen, toScreen } from "../viewport.js";

/** The content is centred in a box of this size, because Android delivers no touch outside a parent's bounds. */
const BOX_WIDTH_DP = 280;
const BOX_HEIGHT_DP = 96;

const styles = StyleSheet.create({
  box: {
    position: "absolute",
    left: 0,
    top: 0,
    width: BOX_WIDTH_DP,
    height: BOX_HEIGHT_DP,
    alignItems: "center",
    justifyContent: "center",
  },
});

function MarkerBox({ world: { x, y }, offset, draggedWorld, isTouchable, children }) {
  const { camera, viewport } = useMap();
  const { width, height } = viewport;
  const shiftX = (offset?.x ?? 0) - BOX_WIDTH_DP / 2;
  const shiftY = (offset?.y ?? 0) - BOX_HEIGHT_DP / 2;
  const positionStyle = useAnimatedStyle(() => {
    const screen = toScreen(draggedWorld?.get() ?? { x, y }, { ...camera.get(), width, height });
    return { transform: [{ translateX: screen.x + shiftX }, { translateY: screen.y + shiftY }] };
  });
  return (
    <Animated.View pointerEvents={isTouchable ? "box-none" : "none"} style={[styles.box, positionStyle]}>
      {children}
    </Animated.View>
  );
}

/**
 * Centres `children` on `point`, shifted by `offset` dp, at a constant size. It mounts nothing while `point` is null or
 * off the screen. Touches pass through to the map unless `isTouchable`. While the shared value `draggedWorld` holds
 * world coordinates, they replace `point`.
 */
export function MapMarker({ point, ...boxProps }) {
  const { viewport } = useMap();
  const world = point && toWorld(point);
  if (!world || !isOnScreen(toScreen(world, viewport), viewport, OVERSCAN_DP)) return null;
  return <MarkerBox world={world} {...boxProps} />;
}
