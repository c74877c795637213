import {
  createGridMission,
  createOrbitMission,
  createRectangle,
  PHANTOM,
  toPoint,
  toPolygon,
} from "../../test/planningFixtures.js";
import { planMission } from "../planning/planMission.js";
import { evaluateSafety, getDefaultSafetyProfile } from "./safety.js";

/** Returns the 400 × 250 m grid at 60 m, with home 60 m west of it. */
function createPlan({ mission = createGridMission(), home = [-60, 0], altitudeLimitM = 120 } = {}) {
  return { mission, waypoints: planMission(mission, PHANTOM).waypoints, home: toPoint(home), altitudeLimitM };
}

function createPlanWithZone(heightM, corner = [150, 100], home) {
  const exclusionZones = [{ ...toPolygon(createRectangle(40, 40, corner)), heightM }];
  return createPlan({ mission: createGridMission({ exclusionZones }), home });
}

function evaluate(plan, { obstacleHeightM = 0, ...changes } = {}) {
  const profile = { ...getDefaultSafetyProfile({ ...plan, obstacleHeightM }), ...changes };
  return evaluateSafety({ ...plan, profile });
}

const listBlockerCodes = (plan, changes) => evaluate(plan, changes).blockers.map((blocker) => blocker.code);

describe("defaults", () => {
  test("return at mission altitude, at 30%, within a geofence around the route", () => {
    expect(getDefaultSafetyProfile(createPlan())).toEqual({
      obstacleHeightM: null,
      rthAltM: 60,
      lowBatteryPct: 30,
      maxDistanceM: 600,
      signalLossAction: "rth",
    });
  });

  test("put the RTH altitude 15 m above the tallest obstacle", () => {
    expect(getDefaultSafetyProfile({ ...createPlan(), obstacleHeightM: 50 }).rthAltM).toBe(65);
  });

  test("keep the RTH altitude within the altitude limit", () => {
    expect(getDefaultSafetyProfile(createPlanWithZone(110)).rthAltM).toBe(120);
  });
});

describe("obstacles", () => {
  test("the height must be answered", () => {
    expect(listBlockerCodes(createPlan(), { obstacleHeightM: null })).toEqual(["obstacleUnanswered"]);
  });

  test.each([
    [50, []],
    [51, ["missionClearance"]],
  ])("one of %i m under a 60 m mission gives the blockers %j", (obstacleHeightM, expectedCodes) => {
    expect(listBlockerCodes(createPlan(), { obstacleHeightM })).toEqual(expectedCodes);
  });

  test("the highest ground counts even when the answer is none", () => {
    expect(listBlockerCodes(createPlan({ mission: createGridMission({ highestGroundM: 55 }) }))).toEqual([
      "missionClearance",
    ]);
  });

  test("an exclusion zone may be taller than the mission", () => {
    expect(listBlockerCodes(createPlanWithZone(80), { obstacleHeightM: 80 })).toEqual([]);
  });

  test("an exclusion zone does not excuse an obstacle of another height", () => {
    expect(listBlockerCodes(createPlanWithZone(80), { obstacleHeightM: 70 })).toEqual(["missionClearance"]);
  });

  test("an orbit's object may be taller than its lowest ring", () => {
    const mission = createOrbitMission({ objectHeightM: 70, orbitRingCount: 1 });
    expect(listBlockerCodes(createPlan({ mission, home: [-120, 0] }), { obstacleHeightM: 70 })).toEqual([]);
  });

  test("the side view has both clearances", () => {
    expect(evaluate(createPlan(), { obstacleHeightM: 35, rthAltM: 80 }).sideView).toMatchObject({
      missionClearanceM: 25,
      rthClearanceM: 45,
    });
  });
});

describe("the return path", () => {
  test("needs 10 m over an exclusion zone that it crosses", () => {
    expect(evaluate(createPlanWithZone(80), { rthAltM: 89 }).blockers).toEqual([
      { code: "returnClearance", params: { clearanceM: 9, requiredAltM: 90 }, fix: { rthAltM: 95 } },
    ]);
  });

  test("needs 10 m over a boundary hole that it crosses", () => {
    const holes = [createRectangle(40, 40, [150, 100])];
    const polygon = { ...toPolygon(createRectangle(400, 250), { holes }), holeHeightsM: [80] };
    const plan = createPlan({ mission: createGridMission({ polygon }) });
    expect(evaluate(plan, { rthAltM: 89 }).blockers).toMatchObject([{ code: "returnClearance" }]);
  });

  test("has no fix when the clearance would exceed the altitude limit", () => {
    expect(evaluate(createPlanWithZone(115)).blockers).toMatchObject([{ code: "returnClearance", fix: null }]);
  });

  test("ignores a zone that no return crosses", () => {
    expect(listBlockerCodes(createPlanWithZone(115, [450, 100]))).toEqual([]);
  });

  test("needs home more than 50 m from an obstacle above the mission", () => {
    expect(listBlockerCodes(createPlanWithZone(80, [-50, 30]))).toEqual(["homeNearObstacle"]);
  });
});

describe("limits", () => {
  test("a geofence that excludes a waypoint is blocked, and its fix clears the block", () => {
    const [blocker] = evaluate(createPlan(), { maxDistanceM: 500 }).blockers;
    expect(blocker.code).toBe("geofenceTooSmall");
    expect(listBlockerCodes(createPlan(), blocker.fix)).toEqual([]);
  });

  test("a site beyond the largest geofence is blocked", () => {
    expect(listBlockerCodes(createPlan({ home: [-9000, 0] }))).toEqual(["homeTooFar"]);
  });

  test("a mission above a lowered altitude limit is blocked", () => {
    expect(listBlockerCodes(createPlan({ altitudeLimitM: 50 }))).toEqual(["missionAboveLimit"]);
  });

  test.each([
    ["rthAltM", 121],
    ["rthAltM", NaN],
    ["lowBatteryPct", 14],
    ["lowBatteryPct", null],
    ["obstacleHeightM", -1],
  ])("%s of %s is out of range", (field, value) => {
    expect(evaluate(createPlan(), { [field]: value }).blockers).toMatchObject([
      { code: "outOfRange", params: { field } },
    ]);
  });
});
