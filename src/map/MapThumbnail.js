import { memo, useMemo } from "react";
import { View } from "react-native";
import { joinClassNames } from "../components/joinClassNames.js";
import { getWorldBounds } from "./mercator.js";
import { SitePin } from "./overlay/markers.js";
import { ShapeLayer } from "./ShapeLayer.js";
import { BlankGrid, TileLayer } from "./tiles/TileLayer.js";
import { useTileImages } from "./tiles/useTileImages.js";
import { useMapSize } from "./useMapSize.js";
import { fitCamera } from "./viewport.js";

function Imagery({ viewport }) {
  return <TileLayer tiles={useTileImages(viewport, 0)} viewport={viewport} overscanDp={0} />;
}

/**
 * A static picture of `layers` over the tiles around `points`, sized by `className`. One point shows a pin, and none
 * the blank grid. It has no gestures, no animated values and a single SVG view, so that a long list stays light.
 * `insets` are the dp at each edge that the points are kept out of.
 */
export const MapThumbnail = memo(function MapThumbnail({ points, layers, insets, className }) {
  const [size, handleLayout] = useMapSize(null);
  const bounds = getWorldBounds(points);
  const viewport = useMemo(() => size && { ...fitCamera(bounds, size, insets), ...size }, [bounds, size, insets]);
  const layer = useMemo(
    () => ({ id: "thumbnail", shapes: (layers ?? []).filter(Boolean).flatMap(({ shapes }) => shapes) }),
    [layers],
  );
  return (
    <View
      testID="map-thumbnail"
      aria-hidden
      pointerEvents="none"
      onLayout={handleLayout}
      className={joinClassNames("items-center justify-center overflow-hidden bg-map-blank", className)}
      style={
        insets && {
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        }
      }
    >
      {viewport && (bounds ? <Imagery viewport={viewport} /> : <BlankGrid viewport={viewport} overscanDp={0} />)}
      {viewport && <ShapeLayer layer={layer} viewport={viewport} overscanDp={0} />}
      {points?.length === 1 && <SitePin />}
    </View>
  );
});
