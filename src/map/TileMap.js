import { useEffect, useImperativeHandle } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { Easing, withTiming } from "react-native-reanimated";
import { OVERSCAN_DP, useMap } from "./MapContext.js";
import { MapPlane } from "./MapPlane.js";
import { ShapeLayer } from "./ShapeLayer.js";
import { TileLayer } from "./tiles/TileLayer.js";
import { useTileImages } from "./tiles/useTileImages.js";
import { useMapGestures } from "./useMapGestures.js";

/**
 * The map of stored or online XYZ tiles, or of the blank grid. It has the props and the ref of GoogleMap, and reports
 * `{ attribution, hasMissingTiles, retryFailedTiles }` through `onImageryChange`.
 */
export function TileMap({
  ref,
  layers,
  isInteractive,
  settleCamera,
  onPress,
  onDoubleTap,
  onUserMove,
  onImageryChange,
}) {
  const { camera, viewport } = useMap();
  const gesture = useMapGestures({ isEnabled: isInteractive, settleCamera, onPress, onDoubleTap, onUserMove });
  const tiles = useTileImages(viewport, OVERSCAN_DP);
  const { attribution, hasMissingTiles, retryFailedTiles } = tiles;

  useEffect(() => {
    onImageryChange({ attribution, hasMissingTiles, retryFailedTiles });
    return () => onImageryChange(null);
  }, [attribution, hasMissingTiles, retryFailedTiles, onImageryChange]);

  useImperativeHandle(ref, () => ({
    moveCamera(target, durationMs) {
      if (durationMs === 0) {
        camera.set(target);
        settleCamera(target);
        return;
      }
      const handleEnd = (isFinished) => {
        "worklet";
        if (isFinished) settleCamera(target);
      };
      camera.set(withTiming(target, { duration: durationMs, easing: Easing.out(Easing.quad) }, handleEnd));
    },
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View testID="tile-map" collapsable={false} style={StyleSheet.absoluteFill}>
        <MapPlane>
          <TileLayer tiles={tiles} viewport={viewport} overscanDp={OVERSCAN_DP} />
          {layers.map((layer) => (
            <ShapeLayer key={layer.id} layer={layer} viewport={viewport} overscanDp={OVERSCAN_DP} />
          ))}
        </MapPlane>
      </View>
    </GestureDetector>
  );
}
