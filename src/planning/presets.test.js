import { computeCoverage } from "../../test/computeCoverage.js";
import {
  createGridMission,
  createOrbitMission,
  ORIGIN,
  PHANTOM,
  toPair,
  toPolygon,
  U_SHAPE,
} from "../../test/planningFixtures.js";
import { DRONE_MODELS } from "../drone/droneModels.js";
import { checkCaptureStandard } from "./captureStandard.js";
import { planMission } from "./planMission.js";
import { createMissionDefaults, getModePatch, getOrbitAimPatch, JOB_TYPES } from "./presets.js";
import { validateMission } from "./validateMission.js";

const SITE = {
  polygon: toPolygon(U_SHAPE),
  centerLat: ORIGIN.lat,
  centerLon: ORIGIN.lon,
  highestGroundM: 0,
  objectHeightM: 20,
};

describe.each(DRONE_MODELS)("on the $name", (droneModel) => {
  test.each(JOB_TYPES)("the %s preset opens with no warning", (jobType) => {
    const mission = { ...createMissionDefaults({ jobType, droneModel }), ...SITE };
    expect(validateMission(mission, droneModel)).toEqual({ isValid: true, errors: [], warnings: [] });
  });

  test.each(JOB_TYPES)("the %s preset passes the capture standard on level ground", (jobType) => {
    const mission = { ...createMissionDefaults({ jobType, droneModel }), ...SITE };
    const coverage = computeCoverage({ mission, photos: planMission(mission, droneModel).waypoints, droneModel });
    expect(checkCaptureStandard({ mission, droneModel, jobType, coverage }).status).toBe("pass");
  });

  test.each([
    [15, 5],
    [30, 60],
    [60, 110],
    [300, 40],
  ])("an aimed orbit of radius %i m passes for an object %i m tall", (radiusM, objectHeightM) => {
    const orbit = createOrbitMission({ radiusM, objectHeightM });
    const mission = { ...orbit, ...getOrbitAimPatch(orbit, droneModel) };
    expect(validateMission(mission, droneModel).errors).toEqual([]);
    expect(checkCaptureStandard({ mission, droneModel, jobType: "objectModel" }).status).toBe("pass");
  });
});

test.each([
  ["topographic", { mode: "grid", altitudeM: 80, frontOverlapPct: 80, sideOverlapPct: 70, gimbalPitchDeg: -90 }],
  ["volume", { mode: "grid", altitudeM: 60, frontOverlapPct: 85, sideOverlapPct: 75, gimbalPitchDeg: -90 }],
  ["constructionProgress", { mode: "doubleGrid", altitudeM: 60, frontOverlapPct: 80, gimbalPitchDeg: -60 }],
  ["objectModel", { mode: "orbit", frontOverlapPct: 85, gimbalPitchDeg: -45 }],
])("a new %s mission starts from its preset", (jobType, expected) => {
  expect(createMissionDefaults({ jobType, droneModel: PHANTOM })).toMatchObject(expected);
});

test.each([
  ["volume", 72],
  ["objectModel", 85],
])("with a default front overlap of 72%%, a new %s mission has %i%%", (jobType, expected) => {
  const settings = { defaultFrontOverlapPct: 72, defaultSideOverlapPct: null };
  expect(createMissionDefaults({ jobType, droneModel: PHANTOM, settings }).frontOverlapPct).toBe(expected);
});

test("a new mission starts within a lowered altitude limit", () => {
  const settings = { altitudeLimitM: 50 };
  expect(createMissionDefaults({ jobType: "topographic", droneModel: PHANTOM, settings }).altitudeM).toBe(50);
});

test("switching a grid to an orbit circles its boundary", () => {
  const { centerLat, centerLon, radiusM } = getModePatch(createGridMission(), "orbit", PHANTOM);
  expect([...toPair({ lat: centerLat, lon: centerLon }).map(Math.round), radiusM]).toEqual([200, 125, 236]);
});

test("switching an orbit to a grid gives a valid boundary", () => {
  const orbit = createOrbitMission();
  expect(validateMission({ ...orbit, ...getModePatch(orbit, "grid", PHANTOM) }, PHANTOM).errors).toEqual([]);
});
