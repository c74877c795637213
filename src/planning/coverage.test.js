import { computeCoverage } from "../../test/computeCoverage.js";
import {
  createGridMission,
  createRectangle,
  PHANTOM,
  toPair,
  toPoint,
  toPolygon,
  U_SHAPE,
} from "../../test/planningFixtures.js";
import { getDistanceToArea } from "../../test/routeMeasures.js";
import { planMission } from "./planMission.js";
import { getPolygonAreaM2, getRingPoints } from "./polygons.js";

function computePlannedCoverage(overrides, isCaptured = () => true) {
  const mission = createGridMission(overrides);
  const photos = planMission(mission, PHANTOM).waypoints.filter(isCaptured);
  return computeCoverage({ mission, photos, droneModel: PHANTOM });
}

/** Returns the coverage of 400 × 250 m by identical Photo rows. */
function computeStackCoverage(photoCount, overrides) {
  const photo = { ...toPoint([200, 30]), altM: 60, headingDeg: 0, pitchDeg: -90, ...overrides };
  return computeCoverage({ mission: createGridMission(), photos: Array(photoCount).fill(photo), droneModel: PHANTOM });
}

function getBandAreaM2(band) {
  return band.polygons.reduce((areaM2, polygon) => areaM2 + getPolygonAreaM2(polygon), 0);
}

test("a plan at 80/70 covers the whole site with one polygon", () => {
  const { coveredPct, isCovered, bands } = computePlannedCoverage();
  expect({ coveredPct, isCovered }).toEqual({ coveredPct: 100, isCovered: true });
  expect(bands.map((band) => band.polygons.length)).toEqual([0, 0, 1]);
});

test("a plan at 50/50 is not covered", () => {
  expect(computePlannedCoverage({ frontOverlapPct: 50, sideOverlapPct: 50 }).isCovered).toBe(false);
});

test("without photos the whole site is in the lowest band", () => {
  expect(computeStackCoverage(0).bands.map((band) => band.areaPct)).toEqual([100, 0, 0]);
});

test.each([
  [2, "medium"],
  [4, "medium"],
  [5, "high"],
])("%i photos put their 5,400 m² footprint in the %s band", (photoCount, id) => {
  expect(computeStackCoverage(photoCount).bands.find((band) => band.id === id).areaPct).toBeCloseTo(5.4, 0);
});

test("an oblique photo counts its whole trapezoid", () => {
  // From 20 m to 180 m ahead, 85 m to 255 m wide.
  expect(computeStackCoverage(5, { pitchDeg: -45 }).coveredPct).toBeCloseTo(27.2, 0);
});

test("waypoints that take no photo are not counted", () => {
  expect(computeStackCoverage(5, { takePhoto: false }).coveredPct).toBe(0);
});

test("missed lines leave a gap between the captured ones", () => {
  const [low] = computePlannedCoverage({}, ({ lineIndex }) => lineIndex < 3 || lineIndex > 6).bands;
  // The captured lines are 135 m apart and each reaches 45 m to the side.
  expect(getBandAreaM2(low) / 400).toBeGreaterThan(44);
  expect(getBandAreaM2(low) / 400).toBeLessThan(47);
});

describe("the bands of a half-flown concave site with a zone", () => {
  const overrides = { polygon: toPolygon(U_SHAPE), exclusionZones: [toPolygon(createRectangle(40, 30, [230, 30]))] };
  const { bands } = computePlannedCoverage(overrides, ({ index }) => index < 150);

  test("add up to the area outside the zone", () => {
    expect(bands.reduce((areaM2, band) => areaM2 + getBandAreaM2(band), 0)).toBeCloseTo(100_000 - 1200, -2);
  });

  test("stay inside the boundary", () => {
    const vertices = bands.flatMap((band) =>
      band.polygons.flatMap(({ coordinates }) => coordinates.flatMap(getRingPoints)),
    );
    expect(Math.max(...vertices.map((vertex) => getDistanceToArea(toPair(vertex), U_SHAPE)))).toBeLessThan(0.05);
  });
});

test("a fine pattern of gaps on a large site stays small enough to draw", () => {
  const { bands } = computePlannedCoverage({
    polygon: toPolygon(createRectangle(2400, 2000)),
    frontOverlapPct: 62,
    sideOverlapPct: 56,
  });
  const vertices = bands.flatMap((band) => band.polygons.flatMap(({ coordinates }) => coordinates.flat()));
  expect(vertices.length).toBeLessThan(5000);
});
