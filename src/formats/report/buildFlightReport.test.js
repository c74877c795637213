import { prepareFlightReport } from "../../../test/flightReport.js";
import { createFlownMission } from "../../../test/flownMission.js";
import { createI18n, LANGUAGES } from "../../i18n/createI18n.js";

const RECORD = createFlownMission();
const ORBIT = { mode: "orbit", polygon: null, centerLat: 51.46, centerLon: -0.98, radiusM: 50, gimbalPitchDeg: -45 };

const buildReport = (record, { language = "en", units } = {}) =>
  prepareFlightReport(record, { t: createI18n(language).t, units })();

function buildText(record, options) {
  const body = buildReport(record, options).html.split("<body>")[1];
  return body.replace(/<[^>]+>/g, " ").replace(/\s+/g, " ");
}

test.each([
  ["captured against planned photos", "Photos captured 350 of 350"],
  ["the capture settings", "Front overlap 80% Side overlap 70%"],
  ["the standard over the project's highest ground", "78/67% planned, 75/60% required Met"],
  ["the safety profile", "Tallest obstacle None Return-to-home altitude 80 m"],
  ["each flight", "Completed 2 6 min 150 4.3 ha"],
  ["each flight's checklist readings", "Free storage OK 61.2 GB OK 61.2 GB"],
])("shows %s", (_, expectedText) => {
  expect(buildText(RECORD)).toContain(expectedText);
});

test("lists gaps by line", () => {
  expect(buildText(createFlownMission({ missedIndexes: [40, 41] }))).toContain(
    "1 coverage gap Line 2: 2 photos missing",
  );
});

test("adds up the gaps of one line, and counts the photos of the lines that it does not list", () => {
  const text = buildText(createFlownMission({ missedIndexes: [1, 5, 40, 80, 120, 160] }));
  expect(text).toContain(
    "Line 1: 2 photos missing · Line 2: 1 photo missing · Line 3: 1 photo missing · and 2 more photos",
  );
});

test("fails the coverage check of a half-flown site", () => {
  expect(buildText(createFlownMission({ state: "aborted", resumeWaypointIndex: 175 }))).toContain(
    "95% required Not met",
  );
});

test("says when the safety profile and the checklist were not recorded", () => {
  const text = buildText({ ...RECORD, safetyProfile: null, checklists: [[], []] });
  expect(text.match(/Not recorded/g)).toHaveLength(2);
});

test("uses imperial units", () => {
  expect(buildText(RECORD, { units: "imperial" })).toContain("Altitude above take-off 197 ft");
});

test("has no English words in Chinese, apart from names", () => {
  const record = {
    ...RECORD,
    project: { ...RECORD.project, name: "", siteLabel: "" },
    mission: { ...RECORD.mission, name: "" },
  };
  const text = buildText(record, { language: "zh" }).replace(/Swathline|OpenDroneMap|Pix4D|Phantom 4 Pro/g, "");
  expect(text.match(/[a-z]{2,}/g)).toBeNull();
});

test.each(LANGUAGES)("leaves no key or placeholder in an orbit's report in %s", (language) => {
  const record = createFlownMission({ ...ORBIT, missedIndexes: [2] });
  const { html } = buildReport({ ...record, project: { ...record.project, jobType: "objectModel" } }, { language });
  expect(html).not.toMatch(/(report|summary|common|map)\.\w|\{\{|NaN|undefined/);
});

test("keeps markup in a name as text", () => {
  const { html } = buildReport({ ...RECORD, mission: { ...RECORD.mission, name: "</title><img src=x>" } });
  expect(html).not.toContain("<img");
});

test("names the file after the mission", () => {
  expect(buildReport(RECORD).fileName).toBe("Weekly site map-report.pdf");
});
