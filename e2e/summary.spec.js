import { createFlownMission } from "../test/flownMission.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getTextbox, getVisibleText } from "./support/locators.js";
import { downloadPhotoPositions, openFlownMission, openPhotoPositions } from "./support/summary.js";

const PAUSED = { state: "paused", resumeWaypointIndex: 120 };

const getCurrentRoute = (page) => page.evaluate(() => globalThis.swathlineDev.navigationRef.getCurrentRoute());

test.use({ isSignedIn: false });

test("a complete mission shows its photos, coverage and batteries", async ({ page, t, account }) => {
  await openFlownMission({ page, t, account }, createFlownMission());
  await expect(page.getByTestId("summary-photos")).toContainText("350 of 350");
  await expect(page.getByTestId("summary-areaCovered")).toContainText(/(99\.\d|100) %/);
  await expect(page.getByTestId("summary-batteries")).toContainText("2");
  await expect(getVisibleText(page, t("summary.noGapsHelp"))).toBeVisible();
});

test("a gap is marked on the map and leads to a re-flight", async ({ page, t, account }) => {
  await openFlownMission({ page, t, account }, createFlownMission({ missedIndexes: [190, 191, 192] }));
  await expect(getVisibleText(page, "3 photos missing", { exact: true })).toBeVisible();
  await getButton(page, /^Re-fly the gap/).click();
  await expect.poll(() => getCurrentRoute(page)).toMatchObject({ name: "Preflight", params: { isGapReflight: true } });
});

test("a paused mission resumes from the next photo", async ({ page, t, account }) => {
  await openFlownMission({ page, t, account }, createFlownMission(PAUSED));
  await getButton(page, "Resume from photo 121").click();
  await expect.poll(() => getCurrentRoute(page)).toMatchObject({ name: "Preflight" });
});

test("a paused mission is aborted after a confirmation", async ({ page, t, account }) => {
  await openFlownMission({ page, t, account }, createFlownMission(PAUSED));
  await getButton(page, t("summary.abort.action")).click();
  await getButton(page.getByRole("dialog"), t("summary.abort.action")).click();
  await expect(page.getByRole("heading", { name: t("summary.states.aborted.title") })).toBeVisible();
});

test("the spreadsheet has one row for each photo of every battery", async ({ page, t, account }) => {
  await openFlownMission({ page, t, account }, createFlownMission());
  await openPhotoPositions(page, t);
  const { fileName, text } = await downloadPhotoPositions(page, t);
  expect(fileName).toBe("Weekly site map-photos.csv");
  expect(text.trim().split("\r\n").slice(1)).toHaveLength(350);
});

test("the take-off elevation gives geo.txt absolute altitudes", async ({ page, t, account }) => {
  await openFlownMission({ page, t, account }, createFlownMission());
  await openPhotoPositions(page, t);
  await getTextbox(page, t("summary.positions.elevation")).fill("42");
  const { text } = await downloadPhotoPositions(page, t, "openDroneMap");
  expect(text.split("\n")[1].split(" ")[3]).toBe("102.00");
});

test("the report is printed with the stored checklist and safety profile", async ({ page, t, account }) => {
  await openFlownMission({ page, t, account }, createFlownMission());
  await page.getByRole("button", { name: t("report.title") }).click();
  const report = page.frameLocator("iframe[name=print]").locator("body");
  await expect(report).toContainText(/GPS satellites\s*OK\s*18/);
  await expect(report).toContainText(/Return-to-home altitude\s*80 m/);
});

test("a failed export says so", async ({ page, t, account }) => {
  await openFlownMission({ page, t, account }, createFlownMission());
  await page.evaluate(() => {
    globalThis.swathlineDev.services.printing.sharePdf = () => Promise.reject(new Error("No space left on device"));
  });
  await page.getByRole("button", { name: t("report.title") }).click();
  await expect(page.getByRole("alert")).toContainText(t("summary.exportFailed"));
});
