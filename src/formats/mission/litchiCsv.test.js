import { parseLitchiCsv } from "../../../test/parseMissionFiles.js";
import { createGridMission, PHANTOM, toPoint } from "../../../test/planningFixtures.js";
import { getDistanceM, getPathLengthM } from "../../planning/geodesy.js";
import { planMission } from "../../planning/planMission.js";
import { runSteps } from "../../utils/runSteps.js";
import { generateLitchiCsvs } from "./litchiCsv.js";

const exportFiles = (waypoints, addTransit = (fileWaypoints) => fileWaypoints) =>
  runSteps(generateLitchiCsvs({ waypoints, speedMs: 6, addTransit })).map(parseLitchiCsv);

const createWaypoint = (eastM, overrides) => ({
  ...toPoint([eastM, 0]),
  altM: 60,
  headingDeg: 90,
  gimbalPitchDeg: -90,
  takePhoto: true,
  ...overrides,
});
const createLine = (count, spacingM = 12) =>
  Array.from({ length: count }, (_, index) => createWaypoint(index * spacingM));
const getLegsM = (rows) => rows.slice(1).map((row, index) => getDistanceM(rows[index], row));
const countPhotos = (rows) => rows.reduce((count, row) => count + row.photoCount, 0);

it("parses back to the planned waypoints", () => {
  const { waypoints } = planMission(createGridMission({ mode: "doubleGrid", gimbalPitchDeg: -60 }), PHANTOM);
  const expectedRows = waypoints.map((waypoint) => ({
    latitude: expect.closeTo(waypoint.lat, 7),
    longitude: expect.closeTo(waypoint.lon, 7),
    "altitude(m)": 60,
    "heading(deg)": expect.closeTo(waypoint.headingDeg, 1),
    gimbalpitchangle: waypoint.gimbalPitchDeg,
    photoCount: waypoint.takePhoto ? 1 : 0,
  }));
  expect(exportFiles(waypoints).flat()).toMatchObject(expectedRows);
});

it("has Litchi's 46 columns", () => {
  const [csvText] = runSteps(
    generateLitchiCsvs({ waypoints: createLine(2), speedMs: 6, addTransit: (waypoints) => waypoints }),
  );
  expect(
    csvText
      .trim()
      .split("\r\n")
      .map((line) => line.split(",").length),
  ).toEqual([46, 46, 46]);
});

it("flies straight legs at the mission's speed, at heights above the take-off point", () => {
  expect(exportFiles(createLine(2))[0][0]).toMatchObject({
    "curvesize(m)": 0,
    "speed(m/s)": 6,
    altitudemode: 0,
    gimbalmode: 2,
  });
});

it.each([
  [1, [2]],
  [99, [99]],
  [100, [99, 2]],
  [200, [99, 99, 2]],
])("splits %i photos into files of %j rows", (photoCount, expectedRowCounts) => {
  const files = exportFiles(createLine(photoCount));
  expect(files.map((rows) => rows.length)).toEqual(expectedRowCounts);
  expect(countPhotos(files.flat())).toBe(photoCount);
});

it("counts a file's transit toward its 99 rows", () => {
  const transit = [-60, -30].map((eastM) => createWaypoint(eastM, { takePhoto: false }));
  const files = exportFiles(createLine(120), (waypoints) => [...transit, ...waypoints]);
  expect(files.map(countPhotos)).toEqual([97, 23]);
});

it("divides a leg of more than 1,999 m", () => {
  const [rows] = exportFiles(createLine(2, 4500));
  expect(getLegsM(rows)).toEqual(Array(3).fill(expect.closeTo(1500, -1)));
});

it("starts a new file before the route reaches 30 km", () => {
  expect(Math.max(...exportFiles(createLine(99, 400)).map(getPathLengthM))).toBeLessThan(30_000);
});

it("takes two photos that are under 0.6 m apart from one row", () => {
  const [rows] = exportFiles([
    createWaypoint(0),
    createWaypoint(12),
    createWaypoint(12.3, { headingDeg: 180, gimbalPitchDeg: -60 }),
  ]);
  expect(rows[1]).toMatchObject({
    actiontype1: 1,
    actiontype2: 4,
    actionparam2: 180,
    actiontype3: 5,
    actionparam3: -60,
    actiontype4: 1,
  });
});

it("turns the shorter way to the next heading", () => {
  const [rows] = exportFiles([350, 10, 340].map((headingDeg, index) => createWaypoint(index * 12, { headingDeg })));
  expect(rows.map((row) => row.rotationdir)).toEqual([0, 1, 0]);
});
