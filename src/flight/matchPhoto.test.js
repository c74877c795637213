import { toPair, toPoint } from "../../test/planningFixtures.js";
import { getShutterSample, matchPhoto } from "./matchPhoto.js";

const createPose = (eastM) => ({ ...toPoint([eastM, 0]), altM: 60, gimbalPitchDeg: -90 });

/** 100 photos, 10 m apart. */
const ROUTE = Array.from({ length: 100 }, (_, index) => ({ ...createPose(index * 10), takePhoto: true }));

function createSample(eastM, overrides = {}) {
  return { ...createPose(eastM), speedMs: 10, flightMode: "mission", routeIndex: null, ...overrides };
}

describe("matchPhoto", () => {
  test.each([43, 50, 57])("matches a photo at %i m to the expected waypoint at 50 m", (eastM) => {
    expect(matchPhoto(ROUTE, createSample(eastM), 5)).toBe(5);
  });

  test("skips a waypoint whose photo was missed", () => {
    expect(matchPhoto(ROUTE, createSample(61), 5)).toBe(6);
  });

  test("finds a waypoint far ahead without a route index", () => {
    expect(matchPhoto(ROUTE, createSample(900), 5)).toBe(90);
  });

  test("does not give a second photo at one waypoint to the next", () => {
    expect(matchPhoto(ROUTE, createSample(41), 5)).toBeNull();
  });

  test("uses the route index where the route passes a point twice", () => {
    expect(matchPhoto([...ROUTE, ...ROUTE], createSample(50, { routeIndex: 104 }), 0)).toBe(105);
  });

  test.each([
    ["in manual flight", { flightMode: "manual" }],
    ["at another altitude", { altM: 80 }],
    ["at another gimbal pitch", { gimbalPitchDeg: -60 }],
  ])("does not match a photo taken %s", (_name, overrides) => {
    expect(matchPhoto(ROUTE, createSample(50, overrides), 5)).toBeNull();
  });
});

describe("getShutterSample", () => {
  test("interpolates between two samples", () => {
    const samples = [createSample(0, { t: 0 }), createSample(10, { t: 100 })];
    expect(toPair(getShutterSample(samples, 30))[0]).toBeCloseTo(3);
  });

  test("interpolates across longitude 180°", () => {
    const samples = [createSample(0, { t: 0, lon: 179.9999 }), createSample(0, { t: 100, lon: -179.9997 })];
    expect(getShutterSample(samples, 50).lon).toBeCloseTo(-179.9999, 6);
  });

  test("gives no position for a moment without telemetry", () => {
    expect(getShutterSample([createSample(0, { t: 0 }), createSample(50, { t: 1500 })], 700)).toBeNull();
  });
});
