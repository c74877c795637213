import { memo, useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Polygon, Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import { useMapInsets } from "../components/MapInsetsContext.js";
import { fromGoogleRegion, toGoogleCamera, toLatLng } from "./googleCamera.js";
import { useMap } from "./MapContext.js";
import { SHAPE_STYLES } from "./shapeStyles.js";
import { MAX_ZOOM, MIN_ZOOM } from "./viewport.js";

/** Each halo is one more native object, so a shape with more paths than this has none. */
const MAX_HALO_PATH_COUNT = 20;
const TRANSPARENT = "transparent";

/**
 * Strokes are polylines, because Android ignores the `zIndex` of a polygon; fills lie under them. Lines are solid,
 * because `lineDashPattern` is measured in metres on iOS and becomes dots on Android.
 */
const GoogleShape = memo(function GoogleShape({ shape: { style, polygons, lines }, zIndex }) {
  const { stroke, width, fill, halo } = SHAPE_STYLES[style];
  const latLngPolygons = polygons.map((rings) => rings.map((ring) => ring.map(toLatLng)));
  const paths = [
    ...latLngPolygons.flat().map((ring) => [...ring, ring[0]]),
    ...lines.map((line) => line.map(toLatLng)),
  ];
  const renderStrokes = (name, strokeProps) =>
    paths.map((path, index) => <Polyline key={`${name}-${index}`} coordinates={path} {...strokeProps} />);
  return [
    fill &&
      latLngPolygons.map(([outerRing, ...holes], index) => (
        <Polygon
          key={`fill-${index}`}
          coordinates={outerRing}
          holes={holes.filter((hole) => hole.length >= 3)}
          fillColor={fill}
          strokeColor={TRANSPARENT}
          strokeWidth={0}
        />
      )),
    halo &&
      paths.length <= MAX_HALO_PATH_COUNT &&
      renderStrokes("halo", { strokeColor: halo.color, strokeWidth: width + halo.extraWidth, zIndex }),
    stroke && renderStrokes("stroke", { strokeColor: stroke, strokeWidth: width, zIndex: zIndex + 1 }),
  ];
});

/**
 * Google's satellite map, which handles its own gestures and copies its position into the shared camera. Its ref has
 * `moveCamera(camera, durationMs)`. It must not be mounted without an API key, which crashes Android.
 */
export function GoogleMap({
  ref,
  layers,
  isInteractive,
  hasDoubleTapZoom,
  settleCamera,
  onPress,
  onUserMove,
  onReady,
}) {
  const { camera, viewport, reportGesture } = useMap();
  const { width, height } = viewport;
  const insets = useMapInsets();
  const mapViewRef = useRef(null);
  const [initialCamera] = useState(() => toGoogleCamera({ ...camera.get(), width, height }, insets));
  // A change of `mapPadding` before the map is ready is a NullPointerException on Android.
  const [initialInsets] = useState(insets);
  const [isReady, setIsReady] = useState(false);

  // Google keeps its own centre when the padding changes, which would move the ground under the overlay.
  useEffect(() => {
    if (isReady) mapViewRef.current.setCamera(toGoogleCamera({ ...camera.get(), width, height }, insets));
  }, [isReady, camera, width, height, insets]);

  useImperativeHandle(ref, () => ({
    moveCamera(target, durationMs) {
      const googleCamera = toGoogleCamera({ ...target, width, height }, insets);
      if (isReady && durationMs > 0) {
        mapViewRef.current.animateCamera(googleCamera, { duration: durationMs });
        return;
      }
      if (isReady) mapViewRef.current.setCamera(googleCamera);
      camera.set(target);
      settleCamera(target);
    },
  }));

  function copyRegion(region, isFinal) {
    const nextCamera = isReady && fromGoogleRegion(region, { width, height }, insets);
    if (!nextCamera) return;
    camera.set(nextCamera);
    if (isFinal) settleCamera(nextCamera);
  }

  return (
    <MapView
      ref={mapViewRef}
      testID="google-map"
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      // Never "hybrid": in China its roads and labels are about 500 m from the imagery.
      mapType="satellite"
      initialCamera={initialCamera}
      // Keeps Google's logo, which its terms require, clear of the panels.
      mapPadding={isReady ? insets : initialInsets}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // Only iOS supports this. Android reports a tap after its own double-tap timeout.
      zoomTapEnabled={hasDoubleTapZoom}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onReady}
      onRegionChangeStart={(_, { isGesture }) => isGesture && onUserMove()}
      onRegionChange={(region) => copyRegion(region, false)}
      onRegionChangeComplete={(region) => {
        copyRegion(region, true);
        reportGesture(false);
      }}
      onPress={({ nativeEvent: { coordinate } }) => onPress({ lat: coordinate.latitude, lon: coordinate.longitude })}
    >
      {layers.flatMap(({ id, shapes }, layerIndex) =>
        shapes.map((shape, shapeIndex) => (
          <GoogleShape key={`${id}-${shapeIndex}`} shape={shape} zIndex={2 * layerIndex + 1} />
        )),
      )}
    </MapView>
  );
}
