import { getWorldBounds } from "../src/map/mercator.js";
import { fitCamera } from "../src/map/viewport.js";
import { createRectangle as createRectangleOffsets, toPoint } from "./planningFixtures.js";

export const MAP_SIZE = { width: 1280, height: 800 };
export const SITE_ORIGIN = { lat: 51.45, lon: -0.97 };

/** Returns the points at `offsets`, pairs of metres east and north of `origin`. */
export function createPoints(offsets, origin = SITE_ORIGIN) {
  return offsets.map((offset) => toPoint(offset, origin));
}

/** Returns the corners of a rectangle whose south-west corner is `origin`. */
export function createRectangle(widthM, heightM, origin) {
  return createPoints(createRectangleOffsets(widthM, heightM), origin);
}

/** Returns a back-and-forth route with photos 8 m apart on lines 12 m apart. */
export function createRoute(lineCount, photosPerLine) {
  const offsets = Array.from({ length: lineCount * photosPerLine }, (_, index) => {
    const lineIndex = Math.floor(index / photosPerLine);
    const step = index % photosPerLine;
    return [8 * (lineIndex % 2 === 0 ? step : photosPerLine - 1 - step), 12 * lineIndex];
  });
  return createPoints(offsets);
}

/** Returns the tablet viewport that frames `points`, zoomed in by `zoomChange`. */
export function createViewport(points, zoomChange = 0) {
  const camera = fitCamera(getWorldBounds(points), MAP_SIZE);
  return { ...camera, zoom: camera.zoom + zoomChange, ...MAP_SIZE };
}
