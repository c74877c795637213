import { computeCoverage } from "../../test/computeCoverage.js";
import {
  createGridMission,
  createOrbitMission,
  createRectangle,
  PHANTOM,
  toPolygon,
} from "../../test/planningFixtures.js";
import { runSteps } from "../utils/runSteps.js";
import { generateCaptureStandard } from "./captureStandard.js";
import { planMission } from "./planMission.js";

function checkMission(mission, jobType = "topographic") {
  const coverage = computeCoverage({ mission, photos: planMission(mission, PHANTOM).waypoints, droneModel: PHANTOM });
  return runSteps(generateCaptureStandard({ mission, droneModel: PHANTOM, jobType, coverage }));
}

function findCheck(code, mission, jobType) {
  return checkMission(mission, jobType).checks.find((check) => check.code === code);
}

test("the result is amber until the highest ground is answered", () => {
  expect(checkMission(createGridMission()).status).toBe("warn");
});

test("an object model is amber until the object's height is answered", () => {
  expect(checkMission(createOrbitMission({ frontOverlapPct: 85 }), "objectModel").status).toBe("warn");
});

test("a failure outranks an unanswered height", () => {
  expect(checkMission(createGridMission({ frontOverlapPct: 70 })).status).toBe("fail");
});

test("ground 20 m above take-off at 60 m turns 80/70 into 70/55", () => {
  const check = findCheck("overlap", createGridMission({ highestGroundM: 20 }));
  expect(check).toMatchObject({ status: "fail", params: { frontPct: 70, sidePct: 55 } });
});

test("overlaps exactly at the standard pass", () => {
  const mission = createGridMission({ highestGroundM: 0, frontOverlapPct: 75, sideOverlapPct: 60 });
  expect(findCheck("overlap", mission)).toMatchObject({ status: "pass", fix: null });
});

test("the overlap fix takes the least overlaps that pass and keeps the speed under its new cap", () => {
  const { fix } = findCheck("overlap", createGridMission({ highestGroundM: 20 }));
  expect(fix).toEqual({ frontOverlapPct: 84, sideOverlapPct: 74, speedMs: 4.8 });
});

test("there is no fix for ground near the altitude limit", () => {
  const { checks } = checkMission(createGridMission({ highestGroundM: 115 }));
  expect(checks.filter((check) => check.status === "fail")).toMatchObject([
    { code: "highestGround", fix: null },
    { code: "overlap", fix: null },
  ]);
});

test.each([
  ["overlap", "ground too high for overlap alone", "volume", createGridMission({ highestGroundM: 45 })],
  ["highestGround", "ground at flight altitude", "topographic", createGridMission({ highestGroundM: 55 })],
  ["coverage", "low overlaps", "topographic", createGridMission({ frontOverlapPct: 55, sideOverlapPct: 55 })],
  [
    "coverage",
    "a site one line wide",
    "topographic",
    createGridMission({ polygon: toPolygon(createRectangle(300, 10)) }),
  ],
  [
    "coverage",
    "a site that the preset's overlaps do not cover",
    "topographic",
    createGridMission({ polygon: toPolygon(createRectangle(200, 15)), frontOverlapPct: 60, sideOverlapPct: 50 }),
  ],
  ["orbitStep", "a low front overlap", "objectModel", createOrbitMission({ frontOverlapPct: 70 })],
  ["orbitStep", "a very small radius", "objectModel", createOrbitMission({ radiusM: 6 })],
  ["objectFramed", "too few rings", "objectModel", createOrbitMission({ objectHeightM: 80, orbitRingCount: 1 })],
  [
    "objectFramed",
    "a view above the base",
    "objectModel",
    createOrbitMission({ objectHeightM: 20, gimbalPitchDeg: -10 }),
  ],
])("the %s check fails for %s and passes after its fix", (code, _, jobType, mission) => {
  const { status, fix } = findCheck(code, mission, jobType);
  expect(status).toBe("fail");
  expect(findCheck(code, { ...mission, ...fix }, jobType).status).toBe("pass");
});

test.each([
  ["objectModel", createGridMission({ objectHeightM: 20 })],
  ["topographic", createOrbitMission({ highestGroundM: 0 })],
])("a %s job in the wrong capture mode passes after its fix", (jobType, mission) => {
  const { fix } = findCheck("captureMode", mission, jobType);
  expect(checkMission({ ...mission, ...fix }, jobType).status).toBe("pass");
});

test("the result gives the blur-limited shutter speed", () => {
  expect(checkMission(createGridMission()).shutterDenominator).toBe(400);
});
