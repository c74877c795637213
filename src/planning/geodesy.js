/** @typedef {{ lat: number, lon: number }} Point WGS 84, in degrees. */
/** @typedef {{ x: number, y: number }} LocalPoint Metres east and north of a projection's origin. */

const SEMI_MAJOR_AXIS_M = 6378137;
const ECCENTRICITY_SQUARED = 6.69437999014e-3;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function toRadians(degrees) {
  return degrees * RADIANS_PER_DEGREE;
}

export function toDegrees(radians) {
  return radians / RADIANS_PER_DEGREE;
}

/** Wraps a longitude, or a difference of longitudes, into −180 to 180. */
export function normalizeLongitude(lon) {
  return lon >= -180 && lon <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

/** Wraps a bearing into 0 (inclusive) to 360 (exclusive). */
export function normalizeBearing(bearingDeg) {
  return ((bearingDeg % 360) + 360) % 360;
}

/** Returns the length on the WGS 84 ellipsoid of one degree of latitude and of longitude at `lat`. */
function getMetersPerDegree(lat) {
  const cosine = Math.cos(toRadians(lat));
  const curvatureTerm = 1 - ECCENTRICITY_SQUARED * (1 - cosine * cosine);
  const primeVerticalM = (SEMI_MAJOR_AXIS_M * RADIANS_PER_DEGREE) / Math.sqrt(curvatureTerm);
  return { north: (primeVerticalM * (1 - ECCENTRICITY_SQUARED)) / curvatureTerm, east: primeVerticalM * cosine };
}

/**
 * Returns conversions between WGS 84 and a plane in true metres around `origin`.
 *
 * The plane is the tangent plane to second order: it accounts for meridians converging and parallels curving. A fixed
 * scale for each axis would be 0.2% wrong only 2 km from an origin at latitude 80°.
 */
export function createLocalProjection(origin) {
  const scale = getMetersPerDegree(origin.lat);
  const convergencePerM = (Math.sin(toRadians(origin.lat)) * RADIANS_PER_DEGREE) / scale.east;
  return {
    toLocal({ lat, lon }) {
      const eastM = normalizeLongitude(lon - origin.lon) * scale.east;
      const northM = (lat - origin.lat) * scale.north;
      const x = eastM * (1 - convergencePerM * northM);
      return { x, y: northM + (convergencePerM * x * x) / 2 };
    },
    toGeographic({ x, y }) {
      const northM = y - (convergencePerM * x * x) / 2;
      const eastM = x / (1 - convergencePerM * northM);
      return { lat: origin.lat + northM / scale.north, lon: normalizeLongitude(origin.lon + eastM / scale.east) };
    },
  };
}

function getOffset(from, to) {
  const scale = getMetersPerDegree((from.lat + to.lat) / 2);
  return { x: normalizeLongitude(to.lon - from.lon) * scale.east, y: (to.lat - from.lat) * scale.north };
}

/** Returns the ground distance in metres. It is within 0.1% of the geodesic up to 100 km. */
export function getDistanceM(from, to) {
  const { x, y } = getOffset(from, to);
  return Math.sqrt(x * x + y * y);
}

/** Returns the bearing in degrees clockwise from north. */
export function getBearingDeg(from, to) {
  const { x, y } = getOffset(from, to);
  return normalizeBearing(toDegrees(Math.atan2(x, y)));
}

/** Returns the point `distanceM` from `origin` on `bearingDeg`. */
export function getDestination(origin, bearingDeg, distanceM) {
  const bearing = toRadians(bearingDeg);
  const offset = { x: distanceM * Math.sin(bearing), y: distanceM * Math.cos(bearing) };
  return createLocalProjection(origin).toGeographic(offset);
}

/** Returns the ground length in metres of the polyline through `points`. */
export function getPathLengthM(points) {
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) lengthM += getDistanceM(points[index - 1], points[index]);
  return lengthM;
}

/** Returns the centre of the bounds of one or more `points`, which may lie on both sides of longitude 180°. */
export function getCenter(points) {
  const referenceLon = points[0].lon;
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lon } of points) {
    const relativeLon = normalizeLongitude(lon - referenceLon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, relativeLon);
    east = Math.max(east, relativeLon);
  }
  return { lat: (south + north) / 2, lon: normalizeLongitude(referenceLon + (west + east) / 2) };
}
