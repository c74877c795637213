/** Geometry of imagery.jpg: a seamless image that is repeated over the world as 16 × 16 tiles of zoom 18. */
import { getMetersPerWorldUnit, getWorldSize, toPoint, toWorld } from "../../src/map/mercator.js";

export const IMAGERY_SIZE_PX = 4096;
export const IMAGERY_ZOOM = 18;

const WORLD_SIZE_PX = getWorldSize(IMAGERY_ZOOM);
const SITE_CENTER_PX = { x: IMAGERY_SIZE_PX / 2, y: IMAGERY_SIZE_PX / 2 };
const SITE_FENCE_PX = [
  { x: 1695, y: 1695 },
  { x: 1609, y: 2273 },
  { x: 2247, y: 2374 },
  { x: 2434, y: 2243 },
  { x: 2487, y: 1823 },
];

/** Returns the `{ x, y }` pixel of the image that lies at `point`. */
export function getImageryPixel(point) {
  const { x, y } = toWorld(point);
  return { x: (x * WORLD_SIZE_PX) % IMAGERY_SIZE_PX, y: (y * WORLD_SIZE_PX) % IMAGERY_SIZE_PX };
}

/** Returns the ground length in metres of one image pixel at latitude `lat`. */
export function getImageryMetersPerPixel(lat) {
  return getMetersPerWorldUnit(lat) / WORLD_SIZE_PX;
}

/** Returns the point at image `pixel` in the repetition of the image that contains `site`. */
export function getPointNearSite(site, pixel) {
  const world = toWorld(site);
  const sitePixel = getImageryPixel(site);
  return toPoint({
    x: world.x + (pixel.x - sitePixel.x) / WORLD_SIZE_PX,
    y: world.y + (pixel.y - sitePixel.y) / WORLD_SIZE_PX,
  });
}

/** Returns the centre `{ lat, lon }` and the GeoJSON `polygon` of the construction site nearest to `point`. */
export function findNearestSite(point) {
  const ring = [...SITE_FENCE_PX, SITE_FENCE_PX[0]]
    .map((pixel) => getPointNearSite(point, pixel))
    .map(({ lat, lon }) => [lon, lat]);
  return { ...getPointNearSite(point, SITE_CENTER_PX), polygon: { type: "Polygon", coordinates: [ring] } };
}
