import { createFlownMission, createSitePolygon } from "../../test/flownMission.js";
import { captureScreen } from "../support/captureScreen.js";
import { suspendDatabaseReads } from "../support/databaseFaults.js";
import { test } from "../support/fixtures.js";
import { getButton, getVisibleText } from "../support/locators.js";
import { openFlownMission, openPhotoPositions } from "../support/summary.js";

const SITE = {
  polygon: createSitePolygon([
    [20, 30],
    [370, -20],
    [420, 110],
    [400, 230],
    [55, 280],
  ]),
  exclusionZones: [
    createSitePolygon([
      [280, 150],
      [330, 143],
      [336, 185],
      [286, 192],
    ]),
  ],
  altitudeM: 70,
};
const ORBIT = {
  mode: "orbit",
  polygon: null,
  centerLat: 51.4603,
  centerLon: -0.9798,
  radiusM: 45,
  altitudeM: 45,
  gimbalPitchDeg: -45,
  frontOverlapPct: 88,
  objectHeightM: 20,
};
const LONG_NAME = "Weekly progress map of the north-east basement excavation and the haul road";

const createRange = (firstIndex, length) => Array.from({ length }, (_, offset) => firstIndex + offset);
const removeFileNames = (record) => ({
  ...record,
  photos: record.photos.map((photo) => ({ ...photo, fileName: null })),
});

const RECORD_FACTORIES = {
  complete: () => createFlownMission(SITE),
  gaps: () => createFlownMission({ ...SITE, missedIndexes: [...createRange(118, 7), 230] }),
  paused: () => createFlownMission({ ...SITE, state: "paused", resumeWaypointIndex: 150, missedIndexes: [40, 41] }),
  aborted: () => createFlownMission({ ...SITE, name: LONG_NAME, state: "aborted", resumeWaypointIndex: 90 }),
  orbit: () => createFlownMission({ ...ORBIT, missedIndexes: createRange(5, 3) }),
  "photos-pending": () => {
    const record = createFlownMission(SITE);
    return { ...record, photos: record.photos.slice(0, 200) };
  },
  "in-progress": () => createFlownMission({ ...SITE, state: "inProgress", resumeWaypointIndex: 150 }),
  "not-flown": () => createFlownMission({ ...SITE, state: "ready", resumeWaypointIndex: 0 }),
};

test.use({ isSignedIn: false });

for (const [name, createRecord] of Object.entries(RECORD_FACTORIES)) {
  test(`summary: ${name}`, async ({ page, t, account }) => {
    await openFlownMission({ page, t, account }, createRecord());
    await getButton(page, t("common.done"))
      .or(getButton(page, t("summary.backToProject")))
      .waitFor();
    await captureScreen(page, `summary-${name}`);
  });
}

test("summary: loading and error", async ({ page, t, account }) => {
  await getButton(page, t("signIn.submit")).waitFor({ timeout: 90_000 });
  const rejectReads = await suspendDatabaseReads(page, "FROM photos WHERE flightId = flights.id");
  await openFlownMission({ page, t, account }, createFlownMission(SITE));
  await captureScreen(page, "summary-loading");
  await rejectReads();
  await getVisibleText(page, t("common.loadFailed"), { exact: true }).waitFor();
  await captureScreen(page, "summary-error");
});

test("summary: failed report", async ({ page, t, account }) => {
  await openFlownMission({ page, t, account }, createFlownMission(SITE));
  await page.evaluate(() => {
    globalThis.swathlineDev.services.printing.sharePdf = () => Promise.reject(new Error("No space left on device"));
  });
  await page.getByRole("button", { name: t("report.title") }).click();
  await captureScreen(page, "summary-report-error", { scrollTarget: page.getByText(t("summary.exportFailed")) });
});

test("summary: photo positions", async ({ page, t, account }) => {
  await openFlownMission({ page, t, account }, createFlownMission(SITE));
  await openPhotoPositions(page, t);
  await captureScreen(page, "summary-positions");
});

test("summary: photo positions without file names", async ({ page, t, account }) => {
  await openFlownMission({ page, t, account }, removeFileNames(createFlownMission(SITE)));
  await openPhotoPositions(page, t);
  await captureScreen(page, "summary-positions-unnamed");
});

test("summary: flights and abort", async ({ page, t, account }) => {
  await openFlownMission(
    { page, t, account },
    createFlownMission({ ...SITE, state: "paused", resumeWaypointIndex: 220, photosPerFlight: 100 }),
  );
  await captureScreen(page, "summary-flights", { scrollTarget: getButton(page, t("summary.abort.action")) });
  await getButton(page, t("summary.abort.action")).click();
  await captureScreen(page, "summary-abort");
});
