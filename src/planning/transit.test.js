import {
  createGridMission,
  createOrbitMission,
  createRectangle,
  PHANTOM,
  toPair,
  toPoint,
  toPolygon,
} from "../../test/planningFixtures.js";
import { getDistanceRange, samplePolyline } from "../../test/routeMeasures.js";
import { planMission } from "./planMission.js";
import { createTransitPlanner, planFlightPath } from "./transit.js";

const ZONE = createRectangle(100, 50, [150, 100]);
const missionWithZone = createGridMission({ exclusionZones: [toPolygon(ZONE)] });

function getTransitRoute(mission, from, to) {
  const points = createTransitPlanner(mission)(toPoint(from), toPoint(to));
  return [from, ...points.map((point) => toPair(point)), to];
}

function getClosestApproachToCenterM(route) {
  return Math.min(...samplePolyline(route).map((pair) => Math.hypot(...pair)));
}

test("a clear transit is straight", () => {
  expect(getTransitRoute(missionWithZone, [0, 0], [400, 0])).toHaveLength(2);
});

test("a transit passes a zone on the shorter side, 10 m clear of it", () => {
  const route = getTransitRoute(missionWithZone, [0, 140], [400, 140]);
  expect(getDistanceRange(route, ZONE).minM).toBeGreaterThanOrEqual(10);
  expect(Math.min(...route.map(([, northM]) => northM))).toBe(140);
});

test("a transit from within a zone's clearance gets no closer to the zone", () => {
  expect(getDistanceRange(getTransitRoute(missionWithZone, [200, 96], [200, 240]), ZONE).minM).toBeCloseTo(4);
});

test("a home inside a zone is refused", () => {
  expect(() => getTransitRoute(missionWithZone, [200, 120], [0, 0])).toThrow(
    expect.objectContaining({ code: "homeInExclusionZone" }),
  );
});

test("a home that zones enclose is refused", () => {
  const walls = [
    createRectangle(100, 5, [500, 0]),
    createRectangle(100, 5, [500, 95]),
    createRectangle(5, 100, [500, 0]),
    createRectangle(5, 100, [595, 0]),
  ];
  const mission = createGridMission({ exclusionZones: walls.map((wall) => toPolygon(wall)) });
  expect(() => getTransitRoute(mission, [550, 50], [0, 0])).toThrow(
    expect.objectContaining({ code: "transitBlocked" }),
  );
});

test("a transit to the far side of an orbit goes around it", () => {
  expect(getClosestApproachToCenterM(getTransitRoute(createOrbitMission(), [0, -100], [0, 60]))).toBeGreaterThan(59);
});

test("a transit from inside an orbit leaves it outward", () => {
  expect(getClosestApproachToCenterM(getTransitRoute(createOrbitMission(), [0, -30], [0, 60]))).toBeCloseTo(30);
});

test("a transit from inside an orbit keeps 10 m from a zone on its way out", () => {
  const zone = createRectangle(10, 5, [3, -38]);
  const mission = createOrbitMission({ exclusionZones: [toPolygon(zone)] });
  expect(getDistanceRange(getTransitRoute(mission, [0, -15], [0, 60]), zone).minM).toBeGreaterThanOrEqual(10);
});

describe("planFlightPath", () => {
  const { waypoints } = planMission(missionWithZone, PHANTOM);
  const findPhotoNear = ([eastM, northM]) =>
    waypoints.find((waypoint) => Math.hypot(toPair(waypoint)[0] - eastM, toPair(waypoint)[1] - northM) < 15);
  const gaps = [findPhotoNear([100, 112]), findPhotoNear([300, 138])].sort((left, right) => left.index - right.index);
  const home = [200, -50];
  const path = planFlightPath(missionWithZone, gaps, toPoint(home));

  test("only the given waypoints have an index or take a photo", () => {
    expect(path.filter(({ index, takePhoto }) => index !== null || takePhoto)).toEqual(gaps);
  });

  test("the legs between gaps keep clear of zones", () => {
    expect(getDistanceRange([home, ...path.map((point) => toPair(point)), home], ZONE).minM).toBeGreaterThanOrEqual(10);
  });
});
