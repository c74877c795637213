import {
  createOrbitMission,
  createRectangle,
  ORIGIN,
  PHANTOM,
  toPair,
  toPolygon,
} from "../../test/planningFixtures.js";
import { getDistanceRange } from "../../test/routeMeasures.js";
import { getDestination, getDistanceM } from "./geodesy.js";
import { getOrbitRings, isObjectFramed } from "./orbit.js";
import { planMission } from "./planMission.js";

function planOrbit(overrides) {
  return planMission(createOrbitMission(overrides), PHANTOM);
}

test("a ring has ceil(2πr ÷ photo spacing) photos, counts as one line and has an area of πr²", () => {
  expect(planOrbit().projection).toMatchObject({ photoCount: 32, lineCount: 1, areaM2: Math.PI * 3600 });
});

test("every photo is taken from the circle, facing the centre", () => {
  const aimPoints = planOrbit().waypoints.map((waypoint) => getDestination(waypoint, waypoint.headingDeg, 60));
  expect(Math.max(...aimPoints.map((point) => getDistanceM(point, ORIGIN)))).toBeLessThan(0.05);
});

test("the pitch defaults to −45°", () => {
  expect(planOrbit({ gimbalPitchDeg: undefined }).waypoints[0].gimbalPitchDeg).toBe(-45);
});

// At −45° and a radius of 60 m, the top of the image crosses the axis 20 m below the camera.
test.each([
  [null, [60]],
  [39, [60]],
  [69.5, [60, 90]],
  [99.5, [60, 90, 120]],
])("an object %p m tall has rings at %j m", (objectHeightM, expected) => {
  expect(getOrbitRings(createOrbitMission({ objectHeightM }), PHANTOM).map((ring) => ring.altM)).toEqual(expected);
});

test("a set ring count is flown upward, each ring with all of its photos", () => {
  const { waypoints } = planOrbit({ objectHeightM: 69.5, orbitRingCount: 3 });
  expect(waypoints.map(({ altM }) => altM)).toEqual([60, 75, 90].flatMap((altM) => Array(32).fill(altM)));
});

test.each([
  ["with automatic rings", { objectHeightM: 90 }, true],
  ["with too few rings for its top", { objectHeightM: 90, orbitRingCount: 1 }, false],
  ["when the lowest ring misses its base", { objectHeightM: 30, radiusM: 15 }, false],
])("framing an object %s", (_, overrides, expected) => {
  expect(isObjectFramed(createOrbitMission(overrides), PHANTOM)).toBe(expected);
});

test("no leg comes within 10 m of a zone on the circle", () => {
  const zone = createRectangle(20, 20, [50, 0]);
  const { waypoints } = planOrbit({ exclusionZones: [toPolygon(zone)], orbitRingCount: 2 });
  expect(
    getDistanceRange(
      waypoints.map((waypoint) => toPair(waypoint)),
      zone,
    ).minM,
  ).toBeGreaterThanOrEqual(10);
});
