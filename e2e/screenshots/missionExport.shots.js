import { captureScreen } from "../support/captureScreen.js";
import { test } from "../support/fixtures.js";
import { answerObstacle } from "../support/flight.js";
import { getButton, getTextbox } from "../support/locators.js";
import {
  injectSharingFailure,
  CRANE_ZONE,
  downloadExport,
  getFormatButton,
  openExportDialog,
  tapTakeOffMap,
} from "../support/missionExport.js";
import { createRectangle } from "../support/planner.js";

test.use({ isSignedIn: false });

test("mission export to DJI Pilot 2", async ({ page, t, account }) => {
  const mission = { droneModelId: "mavic3Enterprise", exclusionZones: [{ ...CRANE_ZONE, heightM: 130 }] };
  await openExportDialog({ page, t, account }, { mission });
  await captureScreen(page, "export-formats");

  await getFormatButton(page, t, "kmz").click();
  await captureScreen(page, "export-take-off-empty");
  await tapTakeOffMap(page, 0.5, 0.5);
  await captureScreen(page, "export-take-off-error");
  await tapTakeOffMap(page, 0.7, 0.5);
  await captureScreen(page, "export-take-off-chosen");

  await getButton(page, t("common.continue")).click();
  await captureScreen(page, "export-kmz-hazard");
  await injectSharingFailure(page);
  await getButton(page, t("missionExport.kmz.share")).click();
  await page.getByText(t("missionExport.errors.shareFailed")).waitFor();
  await captureScreen(page, "export-error");
});

test("mission export of a remainder to Litchi", async ({ page, t, account }) => {
  const name = "Riverside Quarter phase two, eastern stockpiles and haul road";
  await openExportDialog({ page, t, account }, { mission: { name, droneModelId: "phantom4Pro" }, photoCount: 40 });
  await captureScreen(page, "export-remainder-long-text");

  await getFormatButton(page, t, "litchi").click();
  await captureScreen(page, "export-litchi");
  await getButton(page, t("missionExport.safety.check")).click();
  await answerObstacle(page, t, "height");
  await getTextbox(page, t("safety.fields.obstacleHeightM")).fill("40");
  await captureScreen(page, "export-safety");
  await getButton(page, t("missionExport.safety.confirm")).click();
  await downloadExport(page, getButton(page, t("missionExport.litchi.share")));
  await captureScreen(page, "export-litchi-shared");
});

test("mission export in progress", async ({ page, t, account }) => {
  const mission = { droneModelId: "mavic3Enterprise", polygon: createRectangle(1200, 800) };
  await openExportDialog({ page, t, account }, { mission });
  await getFormatButton(page, t, "kmz").click();
  await page.evaluate(() => {
    globalThis.swathlineDev.services.sharing.shareFile = () => new Promise(() => {});
  });
  await getButton(page, t("missionExport.kmz.share")).click();
  await captureScreen(page, "export-progress");
});
