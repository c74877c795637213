import { createLocalProjection, getCenter } from "./geodesy.js";
import { EXCLUSION_CLEARANCE_M, MIN_LEG_M } from "./limits.js";
import { getEdges, getLength, getNetArea, getPlaneBearingDeg } from "./plane.js";
import { getExclusionRings, getHoles, getMissionOutline, getOrbitCenter, getRingPoints } from "./polygons.js";
import {
  createRegion,
  expandByAtLeast,
  expandByAtMost,
  orientCounterclockwise,
  simplifyRegion,
  uniteRegions,
} from "./regions.js";

/** Simplifying the clearance outline keeps a detour around a curved zone to a few waypoints. */
const SIMPLIFICATION_TOLERANCE_M = 0.5;
const ROUNDING_ALLOWANCE_M = 0.1;
/** Edges whose lengths differ by less than this tie, and the first one wins. */
const EDGE_LENGTH_TOLERANCE_M = 0.01;

/**
 * @typedef {object} Site A mission's geometry in local metres. An orbit's centre is the origin.
 * @property {object} projection See `createLocalProjection`.
 * @property {object[]} boundary The outer ring, counterclockwise.
 * @property {number} areaM2 Without the boundary's holes.
 * @property {object[][]} surveyRegion The boundary with its margin.
 * @property {object[][]} zoneRegion The holes and the drawn exclusion zones.
 * @property {object[][]} clearanceRegion `zoneRegion` with the clearance that every leg keeps.
 */

/** Returns the Site of a mission with valid geometry. */
export function createSite(mission) {
  const isOrbit = mission.mode === "orbit";
  const boundaryPoints = getRingPoints(getMissionOutline(mission).coordinates[0]);
  const projection = createLocalProjection(isOrbit ? getOrbitCenter(mission) : getCenter(boundaryPoints));
  const boundary = orientCounterclockwise(boundaryPoints.map(projection.toLocal));
  const holes = getHoles(mission).map(({ points }) => points.map(projection.toLocal));
  const zoneRings = getExclusionRings(mission).map((ring) => ring.map(projection.toLocal));
  const zoneRegion = zoneRings.length > 0 ? createRegion(zoneRings) : [];
  return {
    projection,
    boundary,
    areaM2: isOrbit ? Math.PI * mission.radiusM ** 2 : getNetArea(boundary, holes),
    surveyRegion: !isOrbit && mission.marginM > 0 ? expandByAtMost([boundary], mission.marginM) : [boundary],
    zoneRegion,
    clearanceRegion: zoneRegion.length > 0 ? addClearance(zoneRegion) : [],
  };
}

function addClearance(zoneRegion) {
  // `removeShortLegs` can move a leg by up to MIN_LEG_M.
  const distanceM = EXCLUSION_CLEARANCE_M + MIN_LEG_M + SIMPLIFICATION_TOLERANCE_M + ROUNDING_ALLOWANCE_M;
  const outline = simplifyRegion(expandByAtLeast(zoneRegion, distanceM), SIMPLIFICATION_TOLERANCE_M);
  // Simplification can make neighbouring rings overlap.
  return uniteRegions(outline, []);
}

/** Returns the bearing of the longest edge of `ring`, from 0 to 180. */
export function getLongestEdgeBearingDeg(ring) {
  let longest = { lengthM: -Infinity };
  for (const { from, to } of getEdges(ring)) {
    const lengthM = getLength(from, to);
    if (lengthM > longest.lengthM + EDGE_LENGTH_TOLERANCE_M) longest = { from, to, lengthM };
  }
  return getPlaneBearingDeg(longest.from, longest.to) % 180;
}
