import fc from "fast-check";
import { strFromU8, unzipSync } from "fflate";
import { parseKmz } from "../../test/parseMissionFiles.js";
import {
  createGridMission,
  createOrbitMission,
  createRectangle,
  toPoint,
  toPolygon,
} from "../../test/planningFixtures.js";
import { DRONE_MODELS, findDroneModel } from "../drone/droneModels.js";
import { getDistanceM, normalizeLongitude } from "../planning/geodesy.js";
import { planMission } from "../planning/planMission.js";
import { buildDjiKmz } from "./buildDjiKmz.js";

const MAVIC = findDroneModel("mavic3Enterprise");
const SAFETY_PROFILE = { rthAltM: 85, lowBatteryPct: 30, maxDistanceM: 1000, signalLossAction: "rth" };
const PASS_TURN_MODE = "toPointAndPassWithContinuityCurvature";
const SMALL_SITE = toPolygon(createRectangle(150, 100));

const MISSIONS = {
  grid: createGridMission({ polygon: SMALL_SITE }),
  "double grid": createGridMission({ polygon: SMALL_SITE, mode: "doubleGrid", gimbalPitchDeg: -60 }),
  "grid with a zone": createGridMission({ exclusionZones: [toPolygon(createRectangle(100, 50, [150, 100]))] }),
  "grid across 180°": createGridMission({
    polygon: toPolygon(createRectangle(150, 100), { origin: { lat: -16.8, lon: 179.9995 } }),
  }),
  orbit: createOrbitMission({ objectHeightM: 40, orbitRingCount: 2 }),
};

function exportMission({
  mission = MISSIONS.grid,
  droneModel = MAVIC,
  safetyProfile = SAFETY_PROFILE,
  ...options
} = {}) {
  const waypoints = options.waypoints ?? planMission(mission, droneModel).waypoints;
  const kmz = buildDjiKmz({ mission, waypoints, droneModel, safetyProfile });
  const { config, waylines } = parseKmz(kmz);
  return { kmz, config, waypoints, placemarks: waylines[0] };
}

describe.each(Object.entries(MISSIONS))("a %s", (_name, mission) => {
  const { kmz, waypoints, placemarks } = exportMission({ mission });

  it("parses back to the planned waypoints", () => {
    const expectedPlacemarks = waypoints.map(({ index, lat, lon, altM, headingDeg, gimbalPitchDeg, takePhoto }) => ({
      index,
      lat: expect.closeTo(lat, 7),
      lon: expect.closeTo(lon, 7),
      altM: expect.closeTo(altM, 1),
      headingDeg: expect.closeTo(normalizeLongitude(headingDeg), 1),
      gimbalPitchDeg: expect.closeTo(gimbalPitchDeg, 1),
      takePhoto,
    }));
    expect(placemarks).toMatchObject(expectedPlacemarks);
  });

  it("is the same flight in the template and in the waylines", () => {
    expect(parseKmz(kmz, "wpmz/template.kml")).toEqual(parseKmz(kmz));
  });

  it("passes most photos without stopping", () => {
    const passedCount = placemarks.filter(({ turnMode }) => turnMode === PASS_TURN_MODE).length;
    expect(passedCount / placemarks.length).toBeGreaterThan(0.7);
  });

  it("has unique action group ids", () => {
    const actionGroupIds = placemarks.map(({ actionGroupId }) => actionGroupId).filter((id) => id !== null);
    expect(new Set(actionGroupIds).size).toBe(actionGroupIds.length);
  });
});

it("contains exactly the two WPML files", () => {
  expect(Object.keys(unzipSync(exportMission().kmz))).toEqual(["wpmz/template.kml", "wpmz/waylines.wpml"]);
});

it.each([
  ["rth", "goBack"],
  ["hover", "hover"],
  ["land", "landing"],
])("writes the signal-loss action %s as %s, with the RTH altitude", (signalLossAction, executeRCLostAction) => {
  const { config } = exportMission({ safetyProfile: { ...SAFETY_PROFILE, signalLossAction } });
  expect(config).toMatchObject({ exitOnRCLost: "executeLostAction", executeRCLostAction, globalRTHHeight: "85" });
});

it.each([
  ["mavic3Enterprise", "77", "0", "66"],
  ["mavic3Multispectral", "77", "2", "68"],
  ["matrice4E", "99", "0", "88"],
  ["matrice30", "67", "0", "52"],
  ["matrice350RtkP1", "89", "0", "50"],
  ["mini4Pro", "68", "0", undefined],
])("identifies the %s", (droneModelId, ...expectedValues) => {
  const { config } = exportMission({ droneModel: findDroneModel(droneModelId) });
  expect([config.droneEnumValue, config.droneSubEnumValue, config.payloadEnumValue]).toEqual(expectedValues);
});

it.each(DRONE_MODELS.filter(({ flightMethod }) => flightMethod === "litchi"))("rejects the $name", (droneModel) => {
  expect(() => exportMission({ droneModel })).toThrow(/no WPML identifier/);
});

it("flies at the shutter limit when the requested speed is above it", () => {
  const { placemarks } = exportMission({
    mission: { ...MISSIONS.grid, speedMs: 15 },
    droneModel: findDroneModel("matrice30"),
  });
  // Photos are 13.09 m apart and the camera needs 2 s.
  expect(placemarks[0].speedMs).toBe(6.54);
});

it("stops at every photo when the shutter needs less than WPML's slowest speed", () => {
  const mission = createGridMission({
    polygon: toPolygon(createRectangle(20, 10)),
    altitudeM: 20,
    frontOverlapPct: 90,
  });
  const { placemarks } = exportMission({ mission, droneModel: findDroneModel("mini4Pro") });
  expect(placemarks.filter(({ speedMs, dampingM }) => speedMs !== 1 || dampingM !== 0)).toEqual([]);
});

it("gives a single waypoint a lead-in without a photo", () => {
  const { placemarks } = exportMission({ waypoints: planMission(MISSIONS.grid, MAVIC).waypoints.slice(-1) });
  expect(placemarks.map(({ takePhoto }) => takePhoto)).toEqual([false, true]);
});

it("rejects a mission without waypoints", () => {
  expect(() => exportMission({ waypoints: [] })).toThrow(RangeError);
});

it("writes coordinates near zero without an exponent", () => {
  const [waypoint] = planMission(MISSIONS.grid, MAVIC).waypoints;
  const { kmz } = exportMission({ waypoints: [{ ...waypoint, lat: 1e-7, lon: -2e-7, headingDeg: 1e-9 }] });
  expect(strFromU8(unzipSync(kmz)["wpmz/waylines.wpml"])).not.toMatch(/\de-\d/);
});

it("keeps headings and damping distances in range on any route", () => {
  const step = fc.record({
    eastM: fc.double({ min: 0, max: 8, noNaN: true }),
    northM: fc.integer({ min: -2, max: 2 }),
    headingDeg: fc.integer({ min: 0, max: 359 }),
  });
  const property = fc.property(fc.array(step, { minLength: 2, maxLength: 12 }), (steps) => {
    let totalEastM = 0;
    const waypoints = steps.map(({ eastM, northM, headingDeg }) => ({
      ...toPoint([(totalEastM += eastM), northM]),
      altM: 60,
      headingDeg,
      gimbalPitchDeg: -90,
      takePhoto: true,
    }));
    const { placemarks } = exportMission({ waypoints });
    expect([placemarks[0].dampingM, placemarks.at(-1).dampingM]).toEqual([0, 0]);
    placemarks.slice(1).forEach((placemark, index) => {
      const dampingSumM = placemark.dampingM + placemarks[index].dampingM;
      expect(dampingSumM).toBeLessThanOrEqual(getDistanceM(placemarks[index], placemark) / 2);
      expect(placemark.dampingM >= 0.2).toBe(placemark.turnMode === PASS_TURN_MODE);
      expect(Math.abs(placemark.headingDeg)).toBeLessThanOrEqual(180);
    });
  });
  fc.assert(property, { seed: 6, numRuns: 60 });
});
