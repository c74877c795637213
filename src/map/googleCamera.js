/**
 * Converts between the app's camera, which is at the centre of the view, and Google's, which is at the centre of the
 * part inside `mapPadding`. Both measure zoom from a world 256 dp wide.
 */
import { getWorldSize, toPoint, toWorld } from "./mercator.js";
import { alignCamera, fromScreen, getVisibleCenter } from "./viewport.js";

/** Returns `point` as a LatLng of react-native-maps. */
export function toLatLng({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

/** Returns the Camera of react-native-maps for `viewport`. Android requires `heading` and `pitch`. */
export function toGoogleCamera(viewport, insets) {
  const center = toPoint(fromScreen(getVisibleCenter(viewport, insets), viewport));
  return { center: toLatLng(center), zoom: viewport.zoom, heading: 0, pitch: 0 };
}

/** Returns the camera of a map of `size` whose part inside `insets` shows `region`, or null for an empty region. */
export function fromGoogleRegion({ latitude, longitude, latitudeDelta }, size, insets) {
  // `latitude` is the mean of the edges, not the centre in Mercator. `longitudeDelta` is unusable: Android reports it
  // negative across 180°.
  const north = toWorld({ lat: latitude + latitudeDelta / 2, lon: longitude });
  const south = toWorld({ lat: latitude - latitudeDelta / 2, lon: longitude });
  const zoom = Math.log2((size.height - insets.top - insets.bottom) / (south.y - north.y) / getWorldSize(0));
  if (!Number.isFinite(zoom)) return null;
  return alignCamera({ x: north.x, y: (north.y + south.y) / 2 }, getVisibleCenter(size, insets), zoom, size);
}
