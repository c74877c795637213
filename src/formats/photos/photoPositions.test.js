import Papa from "papaparse";
import { createI18n } from "../../i18n/createI18n.js";
import { runSteps } from "../../utils/runSteps.js";
import { generatePhotoPositions } from "./photoPositions.js";

const FLIGHTS = [
  { id: "first", batteryIndex: 1 },
  { id: "second", batteryIndex: 2 },
];
const PHOTO = {
  flightId: "first",
  lat: 51.4543,
  lon: -0.9781,
  altM: 60,
  headingDeg: -90,
  pitchDeg: -60,
  takenAt: Date.UTC(2026, 4, 1, 9, 30),
  waypointIndex: 4,
  fileName: "DJI_0007.JPG",
  fileNumber: 7,
};

function buildFile(format, { language = "en", missionName = "Weekly map", photos = [PHOTO], takeOffElevationM } = {}) {
  const source = { project: { name: "深圳基坑" }, mission: { name: missionName }, flights: FLIGHTS, photos };
  return runSteps(generatePhotoPositions(format, { ...source, takeOffElevationM, t: createI18n(language).t }));
}

const buildRows = (options) =>
  Papa.parse(buildFile("spreadsheet", options).content, { header: true, skipEmptyLines: true }).data;

describe("spreadsheet", () => {
  test("has every field of a photo", () => {
    expect(buildRows()).toEqual([
      {
        photo: "1",
        file_name: "DJI_0007.JPG",
        file_number: "7",
        latitude: "51.4543000",
        longitude: "-0.9781000",
        altitude_above_takeoff_m: "60.00",
        heading_deg: "-90.00",
        gimbal_pitch_deg: "-60.00",
        taken_at_utc: "2026-05-01T09:30:00.000Z",
        flight: "1",
        battery: "1",
        waypoint_index: "4",
        mission: "Weekly map",
        project: "深圳基坑",
      },
    ]);
  });

  test("numbers photos on across batteries", () => {
    const rows = buildRows({ photos: [PHOTO, { ...PHOTO, flightId: "second" }] });
    expect(rows.map(({ photo, battery }) => [photo, battery])).toEqual([
      ["1", "1"],
      ["2", "2"],
    ]);
  });

  test("leaves an unreported file name empty", () => {
    expect(buildRows({ photos: [{ ...PHOTO, fileName: null }] })[0].file_name).toBe("");
  });

  test("keeps altitude relative when the take-off elevation is known", () => {
    expect(buildRows({ takeOffElevationM: 40 })[0].altitude_above_takeoff_m).toBe("60.00");
  });

  test("starts with a byte-order mark and a Chinese header", () => {
    expect(buildFile("spreadsheet", { language: "zh" }).content).toMatch(/^\ufeff照片序号,/);
  });

  test.each(["=1+1", "+A1", "-1+1", "@SUM(A1)", " =1", "＝1", "-1\n=2"])(
    "keeps the name %j from running as a formula",
    (missionName) => {
      expect(buildRows({ missionName })[0].mission).toBe(`'${missionName}`);
    },
  );

  test("keeps commas and quotes within a name", () => {
    expect(buildRows({ missionName: 'Pit "B", east' })[0].mission).toBe('Pit "B", east');
  });
});

describe("processing software", () => {
  const getRows = (format, options) => buildFile(format, options).content.trim().split("\n").slice(1);

  test("OpenDroneMap gets a geo.txt that starts with its coordinate system", () => {
    expect(buildFile("openDroneMap")).toMatchObject({
      fileName: "geo.txt",
      content: expect.stringMatching(/^EPSG:4326\n/),
    });
  });

  test.each([
    ["openDroneMap", "DJI_0007.JPG -0.9781000 51.4543000"],
    ["pix4d", "DJI_0007.JPG,51.4543000,-0.9781000,,270.00,30.00,0.00"],
    ["metashape", "DJI_0007.JPG,-0.9781000,51.4543000,,270.00,30.00,0.00"],
  ])("%s gets no altitude without the take-off elevation", (format, expectedRow) => {
    expect(getRows(format)).toEqual([expectedRow]);
  });

  test.each([
    ["openDroneMap", "DJI_0007.JPG -0.9781000 51.4543000 102.50 270.00 30.00 0.00"],
    ["pix4d", "DJI_0007.JPG,51.4543000,-0.9781000,102.50,270.00,30.00,0.00"],
    ["metashape", "DJI_0007.JPG,-0.9781000,51.4543000,102.50,270.00,30.00,0.00"],
  ])("%s gets an absolute altitude with the take-off elevation", (format, expectedRow) => {
    expect(getRows(format, { takeOffElevationM: 42.5 })).toEqual([expectedRow]);
  });

  test("a take-off at sea level counts as known", () => {
    expect(getRows("pix4d", { takeOffElevationM: 0 })[0]).toContain(",60.00,");
  });

  test.each([null, "=cmd.JPG", "my photo.JPG"])("a photo with the file name %j is left out", (fileName) => {
    expect(getRows("metashape", { photos: [{ ...PHOTO, fileName }, PHOTO] })).toHaveLength(1);
  });
});

test("yields increasing progress during a long list", () => {
  const source = { mission: { name: "Weekly map" }, photos: Array(1000).fill(PHOTO) };
  const fractions = [...generatePhotoPositions("pix4d", source)];
  expect(fractions.map((fraction) => fraction.toFixed(1))).toEqual(["0.2", "0.4", "0.6", "0.8", "1.0"]);
});
