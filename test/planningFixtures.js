import { findDroneModel } from "../src/drone/droneModels.js";
import { createLocalProjection } from "../src/planning/geodesy.js";
import { createPolygon } from "../src/planning/polygons.js";

/** At 60 m and 80/70 its footprint is 90 × 60 m, its lines are 27 m apart and its photos 12 m. */
export const PHANTOM = findDroneModel("phantom4Pro");
export const ORIGIN = { lat: 47, lon: 8 };

// prettier-ignore
export const U_SHAPE = [[0, 0], [500, 0], [500, 350], [400, 350], [400, 100], [100, 100], [100, 350], [0, 350]];

/** Returns the corners of a rectangle as `[eastM, northM]` pairs. */
export function createRectangle(widthM, heightM, [eastM, northM] = [0, 0]) {
  // prettier-ignore
  return [[eastM, northM], [eastM + widthM, northM], [eastM + widthM, northM + heightM], [eastM, northM + heightM]];
}

/** Returns the point that is `[eastM, northM]` from `origin`. */
export function toPoint([x, y], origin = ORIGIN) {
  return createLocalProjection(origin).toGeographic({ x, y });
}

/** Returns the `[eastM, northM]` of `point` from `origin`. */
export function toPair(point, origin = ORIGIN) {
  const { x, y } = createLocalProjection(origin).toLocal(point);
  return [x, y];
}

/** Returns a GeoJSON Polygon from `[eastM, northM]` pairs. */
export function toPolygon(pairs, { holes = [], origin = ORIGIN } = {}) {
  const toPoints = (ring) => ring.map((pair) => toPoint(pair, origin));
  return createPolygon(toPoints(pairs), holes.map(toPoints));
}

/** Returns a 400 × 250 m grid at 60 m and 80/70 that has only the required fields. */
export function createGridMission(overrides = {}) {
  return {
    mode: "grid",
    polygon: toPolygon(createRectangle(400, 250)),
    altitudeM: 60,
    frontOverlapPct: 80,
    sideOverlapPct: 70,
    gimbalPitchDeg: -90,
    speedMs: 6,
    droneModelId: PHANTOM.id,
    ...overrides,
  };
}

/** Returns an orbit of radius 60 m around `ORIGIN` that has only the required fields. */
export function createOrbitMission(overrides = {}) {
  const circle = { polygon: null, centerLat: ORIGIN.lat, centerLon: ORIGIN.lon, radiusM: 60 };
  return createGridMission({ mode: "orbit", gimbalPitchDeg: -45, ...circle, ...overrides });
}
