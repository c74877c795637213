import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useMap } from "./MapContext.js";
import { getCameraTransform } from "./viewport.js";

/**
 * Keeps `children`, laid out in the viewport's screen coordinates, fixed to the ground while the camera moves.
 *
 * The UI thread transforms from the anchor to the camera, and React from the viewport to the anchor. React's transform
 * is committed together with the children, so a redraw during a gesture never shows one without the other.
 */
export function MapPlane({ children }) {
  const { camera, viewport, anchor } = useMap();
  const cameraStyle = useAnimatedStyle(() => ({ transform: getCameraTransform(anchor, camera.get()) }));
  return (
    <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, cameraStyle]}>
      <View style={[StyleSheet.absoluteFill, { transform: getCameraTransform(viewport, anchor) }]}>{children}</View>
    </Animated.View>
  );
}
