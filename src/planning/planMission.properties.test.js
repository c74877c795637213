import fc from "fast-check";
import {
  getDistanceRange,
  getDistanceToArea,
  getGeodesicAreaM2,
  toGeodesicPair,
  toGeodesicPoint,
} from "../../test/routeMeasures.js";
import { DRONE_MODELS } from "../drone/droneModels.js";
import { getFootprintSize, getSpacing } from "./camera.js";
import { planMission } from "./planMission.js";
import { createPolygon } from "./polygons.js";
import { previewMission } from "./previewMission.js";
import { planFlightPath } from "./transit.js";

const RUN_OPTIONS = { seed: 20_260, numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 60) };
const SITE_RADIUS_M = 250;

const integerBetween = (min, max) => fc.noBias(fc.integer({ min, max }));
const createOffsetArbitrary = (radiusM) =>
  fc.tuple(integerBetween(-radiusM, radiusM), integerBetween(-radiusM, radiusM));

/** Vertices in order of bearing around a centre, which makes a simple and usually concave ring. */
function createRingArbitrary(center, maxRadiusM, maxVertexCount) {
  const vertex = fc.tuple(integerBetween(Math.ceil(maxRadiusM / 8), maxRadiusM), integerBetween(0, 45));
  const vertices = fc.array(vertex, { minLength: 3, maxLength: maxVertexCount, size: "max" });
  return fc.tuple(center, vertices).map(([[centerX, centerY], polarVertices]) =>
    polarVertices.map(([radiusM, jitterPct], index) => {
      const angle = (2 * Math.PI * (index + jitterPct / 100)) / polarVertices.length;
      return [centerX + radiusM * Math.cos(angle), centerY + radiusM * Math.sin(angle)];
    }),
  );
}

const scenarios = fc.record({
  origin: fc.record({ lat: integerBetween(-80, 80), lon: fc.constantFrom(-180, -74, 0, 114, 179.999) }),
  boundary: createRingArbitrary(fc.constant([0, 0]), SITE_RADIUS_M, 24),
  zones: fc.array(createRingArbitrary(createOffsetArbitrary(SITE_RADIUS_M), 60, 7), { maxLength: 4 }),
  home: createOffsetArbitrary(2 * SITE_RADIUS_M),
  droneModel: fc.constantFrom(...DRONE_MODELS),
  settings: fc.record({
    mode: fc.constantFrom("grid", "doubleGrid"),
    altitudeM: integerBetween(30, 120),
    frontOverlapPct: integerBetween(50, 90),
    sideOverlapPct: integerBetween(50, 90),
    marginM: fc.oneof(fc.constant(0), integerBetween(1, 60)),
    lineDirectionDeg: fc.option(integerBetween(0, 359), { freq: 2 }),
  }),
});

/** Plans a scenario, and skips it when its zones leave no route. */
function planScenario(scenario) {
  const { origin, boundary, zones, droneModel, settings } = scenario;
  const toPolygon = (ring) => createPolygon(ring.map((pair) => toGeodesicPoint(pair, origin)));
  const mission = { ...settings, speedMs: 5, polygon: toPolygon(boundary), exclusionZones: zones.map(toPolygon) };
  const { lineSpacingM, photoSpacingM } = getSpacing(mission, droneModel);
  try {
    const plan = planMission(mission, droneModel);
    const route = plan.waypoints.map((waypoint) => toGeodesicPair(waypoint, origin));
    return { ...scenario, ...plan, mission, route, largerSpacingM: Math.max(lineSpacingM, photoSpacingM) };
  } catch (error) {
    fc.pre(zones.length === 0 || !["routeBlocked", "siteExcluded"].includes(error.code));
    throw error;
  }
}

function assertForAllPlans(assertPlan) {
  fc.assert(
    fc.property(scenarios, (scenario) => assertPlan(planScenario(scenario))),
    RUN_OPTIONS,
  );
}

/** Returns the boundary's vertices and the points of a 15 m lattice inside it. */
function sampleGround(boundary) {
  const offsetsM = Array.from({ length: (2 * SITE_RADIUS_M) / 15 }, (_, index) => index * 15 - SITE_RADIUS_M);
  const lattice = offsetsM.flatMap((x) => offsetsM.map((y) => [x, y]));
  return [...boundary, ...lattice.filter((pair) => getDistanceToArea(pair, boundary) === 0)];
}

test("every point away from an exclusion zone is in a vertical photo", () => {
  assertForAllPlans(({ boundary, zones, mission, droneModel, waypoints, route, largerSpacingM }) => {
    const { widthM, heightM } = getFootprintSize(droneModel, mission.altitudeM);
    const photos = waypoints
      .filter(({ takePhoto, gimbalPitchDeg }) => takePhoto && gimbalPitchDeg === -90)
      .map(({ index, headingDeg }) => {
        const heading = (headingDeg * Math.PI) / 180;
        return { x: route[index][0], y: route[index][1], east: Math.sin(heading), north: Math.cos(heading) };
      });
    const isInPhoto = ([pointX, pointY]) =>
      photos.some(({ x, y, east, north }) => {
        const alongM = (pointX - x) * east + (pointY - y) * north;
        const acrossM = (pointX - x) * north - (pointY - y) * east;
        return Math.abs(alongM) <= heightM / 2 && Math.abs(acrossM) <= widthM / 2;
      });
    const isAwayFromZones = (pair) => zones.every((zone) => getDistanceToArea(pair, zone) > 15 + 1.5 * largerSpacingM);

    expect(sampleGround(boundary).filter((pair) => isAwayFromZones(pair) && !isInPhoto(pair))).toEqual([]);
  });
});

test("no leg is farther outside the boundary than the margin plus the larger spacing", () => {
  assertForAllPlans(({ boundary, mission, route, largerSpacingM }) => {
    expect(getDistanceRange(route, boundary).maxM).toBeLessThanOrEqual(mission.marginM + largerSpacingM);
  });
});

test("no leg comes within 10 m of an exclusion zone", () => {
  assertForAllPlans(({ zones, route }) => {
    expect(zones.filter((zone) => getDistanceRange(route, zone).minM < 10)).toEqual([]);
  });
});

test("no leg is shorter than the 0.5 m that DJI accepts", () => {
  assertForAllPlans(({ route }) => {
    const legsM = route.slice(1).map(([x, y], index) => Math.hypot(x - route[index][0], y - route[index][1]));
    expect(legsM.filter((legM) => legM < 0.5)).toEqual([]);
  });
});

test("no transit to, between or from scattered waypoints comes within 10 m of an exclusion zone", () => {
  assertForAllPlans(({ zones, origin, home, mission, waypoints }) => {
    fc.pre(zones.every((zone) => getDistanceToArea(home, zone) > 16));
    const gaps = waypoints.filter(({ index }) => index % 97 === 0);
    const path = planFlightPath(mission, gaps, toGeodesicPoint(home, origin));
    const route = [home, ...path.map((waypoint) => toGeodesicPair(waypoint, origin)), home];
    expect(zones.filter((zone) => getDistanceRange(route, zone).minM < 10)).toEqual([]);
  });
});

test("the area is within 0.01% of the geodesic area", () => {
  assertForAllPlans(({ mission, projection }) => {
    expect(Math.abs(projection.areaM2 / getGeodesicAreaM2(mission.polygon) - 1)).toBeLessThan(0.0001);
  });
});

test("without zones, the preview has the plan's photo and line counts", () => {
  assertForAllPlans(({ mission, droneModel }) => {
    const openMission = { ...mission, exclusionZones: [] };
    const { photoCount, lineCount } = planMission(openMission, droneModel).projection;
    expect(previewMission(openMission, droneModel).projection).toMatchObject({ photoCount, lineCount });
  });
});
