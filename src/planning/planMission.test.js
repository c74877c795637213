import {
  createGridMission,
  createRectangle,
  PHANTOM,
  toPair,
  toPolygon,
  U_SHAPE,
} from "../../test/planningFixtures.js";
import { getDistanceRange, getGeodesicDistanceM, toGeodesicPoint } from "../../test/routeMeasures.js";
import { planMission } from "./planMission.js";
import { createPolygon } from "./polygons.js";

const ZONE = createRectangle(100, 50, [150, 100]);

function planGrid(overrides) {
  return planMission(createGridMission(overrides), PHANTOM);
}

function getRoute(overrides) {
  return planGrid(overrides).waypoints.map((waypoint) => toPair(waypoint));
}

function getLegLengthsM(waypoints) {
  return waypoints.slice(1).map((waypoint, index) => getGeodesicDistanceM(waypoints[index], waypoint));
}

function listDistinct(values) {
  return [...new Set(values)].sort((left, right) => left - right);
}

describe.each([0, 60, 80])("400 × 250 m at latitude %i", (lat) => {
  const polygon = createPolygon(createRectangle(400, 250).map((pair) => toGeodesicPoint(pair, { lat, lon: 10 })));
  const { waypoints, projection } = planGrid({ polygon });

  test("has 10 lines and 350 photos", () => {
    expect(projection).toMatchObject({ lineCount: 10, photoCount: 350 });
  });

  test("has photos 12.0 m apart", () => {
    expect(getGeodesicDistanceM(waypoints[0], waypoints[1])).toBeCloseTo(12, 2);
  });

  test("has lines 27.0 m apart", () => {
    expect(getGeodesicDistanceM(waypoints[34], waypoints[35])).toBeCloseTo(27, 2);
  });
});

describe("line layout", () => {
  test.each([
    [400, 107, [13, 40, 67, 94]],
    [400, 108, [13.5, 40.5, 67.5, 94.5]],
    [300, 10, [5]],
  ])("%i × %i m has centred lines at %j", (widthM, heightM, expected) => {
    const route = getRoute({ polygon: toPolygon(createRectangle(widthM, heightM)) });
    expect(listDistinct(route.map(([, northM]) => Math.round(northM * 10) / 10))).toEqual(expected);
  });

  test("lines run along the longest edge", () => {
    const { waypoints } = planGrid({ polygon: toPolygon(createRectangle(100, 300)) });
    expect(listDistinct(waypoints.map((waypoint) => waypoint.headingDeg))).toEqual([0, 180]);
  });

  test("lines run in the direction that the user set", () => {
    const { waypoints } = planGrid({ lineDirectionDeg: 30 });
    expect(listDistinct(waypoints.map((waypoint) => waypoint.headingDeg))).toEqual([30, 210]);
  });

  test("a margin adds lines and lengthens them", () => {
    expect(planGrid({ marginM: 20 }).projection).toMatchObject({ lineCount: 11, photoCount: 11 * 38 });
  });

  test("an open, clockwise ring with a repeated vertex gives the same projection", () => {
    const [first, second, third, fourth] = createGridMission().polygon.coordinates[0];
    const polygon = { type: "Polygon", coordinates: [[second, first, first, fourth, third]] };
    expect(planGrid({ polygon }).projection).toMatchObject({ photoCount: 350, areaM2: expect.closeTo(100_000, 0) });
  });

  test("a double grid adds a perpendicular pass at −60° after a vertical one", () => {
    const { waypoints } = planGrid({ mode: "doubleGrid", gimbalPitchDeg: undefined });
    const poses = waypoints.map(({ headingDeg, gimbalPitchDeg }) => `${headingDeg % 180}° at ${gimbalPitchDeg}°`);
    expect(poses).toEqual([...Array(350).fill("90° at -90°"), ...Array(15 * 22).fill("0° at -60°")]);
  });
});

test("400 × 250 m at 6 m/s takes 17.5 minutes and one battery", () => {
  expect(planGrid().projection).toMatchObject({ durationS: expect.closeTo(1050.5, 1), batteries: 1 });
});

test("the duration uses the capped speed", () => {
  expect(planGrid({ speedMs: 15 }).projection).toEqual(planGrid({ speedMs: 6 }).projection);
});

test("photos that coincide on both sides of a narrow notch are not flown in succession", () => {
  // Each arm's photos overhang it by 4 m, which is half of the notch.
  // prettier-ignore
  const pairs = [[0, 0], [208, 0], [208, 81], [108, 81], [108, 54], [100, 54], [100, 81], [0, 81]];
  const { waypoints } = planGrid({ polygon: toPolygon(pairs) });
  expect(Math.min(...getLegLengthsM(waypoints))).toBeGreaterThanOrEqual(1);
});

describe("a U-shaped site", () => {
  const polygon = toPolygon(U_SHAPE);

  test("has no leg across the notch", () => {
    expect(getDistanceRange(getRoute({ polygon }), U_SHAPE).maxM).toBeLessThan(27);
  });

  test("has a route of 5,600 m or less", () => {
    expect(planGrid({ polygon }).projection.distanceM).toBeLessThanOrEqual(5600);
  });
});

describe("exclusion zones", () => {
  test.each([
    ["a drawn zone", { exclusionZones: [toPolygon(ZONE)] }],
    ["a hole", { polygon: toPolygon(createRectangle(400, 250), { holes: [ZONE] }) }],
  ])("no leg comes within 10 m of %s", (_, overrides) => {
    expect(getDistanceRange(getRoute(overrides), ZONE).minM).toBeGreaterThanOrEqual(10);
  });

  test("detour waypoints take no photo and belong to no line", () => {
    const { waypoints, projection } = planGrid({
      exclusionZones: [toPolygon(createRectangle(60, 200, [170, 100]))],
      lineDirectionDeg: 70,
    });
    const detours = waypoints.filter((waypoint) => waypoint.lineIndex === null);
    expect(detours.length).toBeGreaterThan(0);
    expect(waypoints.filter((waypoint) => !waypoint.takePhoto)).toEqual(detours);
    expect(projection.photoCount).toBe(waypoints.length - detours.length);
  });

  test("a hole is subtracted from the area", () => {
    const polygon = toPolygon(createRectangle(400, 250), { holes: [ZONE] });
    expect(planGrid({ polygon }).projection.areaM2).toBeCloseTo(95_000, 0);
  });

  test("a zone from edge to edge is passed just outside the boundary", () => {
    const zone = createRectangle(20, 270, [190, -10]);
    expect(getDistanceRange(getRoute({ exclusionZones: [toPolygon(zone)] }), zone).minM).toBeGreaterThanOrEqual(10);
  });

  test("a zone that divides the site and reaches far beyond it is refused", () => {
    const exclusionZones = [toPolygon(createRectangle(20, 450, [190, -100]))];
    expect(() => planGrid({ exclusionZones })).toThrow(expect.objectContaining({ code: "routeBlocked" }));
  });

  test("the refusal of a divided site has a position beside the dividing zone", () => {
    const exclusionZones = [toPolygon(createRectangle(20, 450, [190, -100]))];
    const isBesideZone = (position) => Math.abs(toPair(position)[0] - 200) < 25;
    const position = { asymmetricMatch: isBesideZone };
    expect(() => planGrid({ exclusionZones })).toThrow(expect.objectContaining({ position }));
  });

  test("a margin links the two sides of a divided site", () => {
    const zone = createRectangle(20, 450, [190, -100]);
    const route = getRoute({ exclusionZones: [toPolygon(zone)], marginM: 100 });
    expect(getDistanceRange(route, zone).minM).toBeGreaterThanOrEqual(10);
  });

  test("a narrow fringe that a zone cuts off is left out", () => {
    const eastingsM = getRoute({ exclusionZones: [toPolygon(createRectangle(20, 450, [365, -100]))] }).map(
      ([eastM]) => eastM,
    );
    expect(Math.max(...eastingsM)).toBeLessThan(355);
  });
});

describe("a site across longitude 180°", () => {
  // prettier-ignore
  const ring = [[179.998, -16.8], [-179.998, -16.8], [-179.998, -16.802], [179.998, -16.802], [179.998, -16.8]];
  const { waypoints, projection } = planGrid({ polygon: { type: "Polygon", coordinates: [ring] } });

  test("has an area of 94,375 m²", () => {
    expect(projection.areaM2).toBeCloseTo(94_375, -1);
  });

  test("has no leg over 600 m", () => {
    expect(Math.max(...getLegLengthsM(waypoints))).toBeLessThan(600);
  });

  test("has longitudes within ±180°", () => {
    expect(Math.max(...waypoints.map(({ lon }) => Math.abs(lon)))).toBeLessThanOrEqual(180);
  });
});

test("5 km² at 20 m and 90/90 is refused for its photo count", () => {
  const overrides = {
    polygon: toPolygon(createRectangle(2500, 2000)),
    altitudeM: 20,
    frontOverlapPct: 90,
    sideOverlapPct: 90,
  };
  expect(() => planGrid(overrides)).toThrow(expect.objectContaining({ code: "tooManyPhotos" }));
});
