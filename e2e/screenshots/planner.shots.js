import { captureScreen, LONG_NAME } from "../support/captureScreen.js";
import { failDatabaseWrites } from "../support/databaseFaults.js";
import { test } from "../support/fixtures.js";
import { getButton, getTextbox } from "../support/locators.js";
import {
  chooseDroneModel,
  chooseImperialUnits,
  chooseMenuItem,
  createRectangle,
  importBoundary,
  renameMission,
  saveMission,
  setField,
  SITE,
  startMission,
  tapCorners,
} from "../support/planner.js";
import { createProject } from "../support/projects.js";
import { openSeededMission } from "../support/seedMission.js";

const pressDialogButton = (page, name) => getButton(page.getByRole("dialog"), name).click();

async function planSite(page, t) {
  await createProject(page, t, { name: "Riverside Logistics Park" });
  await startMission(page, t);
  await importBoundary(page, t, SITE.polygon, t("planner.defaultName", { number: 1 }));
  await chooseDroneModel(page, "Phantom 4 Pro");
  await setField(page, t, "altitudeM", 60);
  await page.getByTestId("capture-standard").waitFor();
}

test("drawing", async ({ page, t }) => {
  await createProject(page, t);
  await startMission(page, t);
  await captureScreen(page, "planner-empty");
  await getButton(page, t("planner.tools.locate")).click();
  await getButton(page, t("common.openSystemSettings")).waitFor();
  await captureScreen(page, "planner-location-denied");

  await tapCorners(page, [
    [250, 250],
    [650, 250],
    [250, 520],
    [650, 520],
  ]);
  await chooseMenuItem(page, t, "frameSite");
  await captureScreen(page, "planner-self-intersection");
  await page.getByTestId("vertex-3").click();
  await setField(page, t, "frontOverlapPct", 95);
  await captureScreen(page, "planner-corner-selected-out-of-range");
  await chooseMenuItem(page, t, "export");
  await captureScreen(page, "planner-nothing-to-export");
});

test("a hole and a dividing zone", async ({ page, t }) => {
  await createProject(page, t);
  await startMission(page, t);
  const coordinates = [...createRectangle(400, 100).coordinates, ...createRectangle(40, 30).coordinates];
  await importBoundary(page, t, { type: "Polygon", coordinates });
  await getButton(page, new RegExp(`^${t("planner.zone.holeTitle", { number: 1 })}`)).click();
  await getTextbox(page, t("planner.zone.height")).fill("45");
  await captureScreen(page, "planner-hole");
  await getButton(page, t("common.done")).click();
  await getButton(page, t("planner.tools.addZone")).click();
  await tapCorners(page, [
    [620, 170],
    [680, 170],
    [680, 600],
    [620, 600],
  ]);
  await getButton(page, t("common.done")).click();
  await page.getByTestId("plan-error").waitFor();
  await chooseMenuItem(page, t, "frameSite");
  await captureScreen(page, "planner-route-blocked");
  await getButton(page, t("common.back")).click();
  await captureScreen(page, "planner-leave");
});

test("editing", async ({ page, t }) => {
  await planSite(page, t);
  await captureScreen(page, "planner-filled");
  await getButton(page, t("planner.tools.addZone")).click();
  await captureScreen(page, "planner-zone-empty");
  await tapCorners(page, [
    [400, 280],
    [530, 300],
    [510, 400],
    [390, 380],
  ]);
  await getTextbox(page, t("planner.zone.height")).fill("45");
  await chooseMenuItem(page, t, "frameSite");
  await captureScreen(page, "planner-zone");
  await getButton(page, t("common.done")).click();
  await page.getByRole("switch", { name: t("planner.tools.coverage") }).click();
  await getButton(page, t("planner.advanced.gridTitle")).click();
  await getTextbox(page, t("planner.fields.marginM")).scrollIntoViewIfNeeded();
  await captureScreen(page, "planner-coverage-advanced");
  await saveMission(page, t);
  await captureScreen(page, "planner-review");
});

test("dialogs", async ({ page, t }) => {
  await planSite(page, t);
  await page.getByTestId("drone-model").click();
  await captureScreen(page, "planner-drone-model");
  await pressDialogButton(page, t("common.cancel"));
  await getButton(page, t("planner.ground.answer")).click();
  await captureScreen(page, "planner-highest-ground");
  await getTextbox(page, t("planner.ground.height")).fill("20");
  await pressDialogButton(page, t("common.done"));
  await getButton(page, t("planner.standard.badge.fail")).click();
  await captureScreen(page, "planner-standard-fail");
  await getButton(page.getByTestId("check-overlap")).click();
  await page.getByRole("dialog", { name: t("planner.standard.badge.pass") }).waitFor();
  await captureScreen(page, "planner-standard-pass");
  await pressDialogButton(page, t("common.close"));
  await getButton(page, t("planner.rename")).click();
  await captureScreen(page, "planner-rename");
});

test("orbit", async ({ page, t }) => {
  await createProject(page, t, { jobType: "objectModel" });
  await startMission(page, t);
  await captureScreen(page, "planner-orbit-empty");
  await page.mouse.click(450, 400);
  await page.getByTestId("orbit-center").waitFor();
  await setField(page, t, "objectHeightM", 60);
  await chooseMenuItem(page, t, "frameSite");
  await captureScreen(page, "planner-orbit");
});

test("long text, offline, imperial", async ({ page, context, t }) => {
  await chooseImperialUnits(page, t);
  await createProject(page, t, { name: LONG_NAME, jobType: "constructionProgress" });
  await startMission(page, t);
  await context.setOffline(true);
  await importBoundary(page, t, createRectangle(1400, 900));
  await renameMission(page, t, LONG_NAME);
  await page.getByTestId("capture-standard").waitFor();
  await captureScreen(page, "planner-offline-long-text-imperial");
});

test("a project without a site", async ({ page, t }) => {
  await createProject(page, t, { site: "" });
  await startMission(page, t);
  await captureScreen(page, "planner-no-site");
});

test("battery swaps and a failed save", async ({ page, t }) => {
  await planSite(page, t);
  await importBoundary(page, t, createRectangle(600, 400));
  await page.getByText(t("planner.map.swap", { number: 1 })).waitFor();
  await captureScreen(page, "planner-swaps");
  await failDatabaseWrites(page);
  await getButton(page, t("common.save")).click();
  await page.getByText(t("common.saveFailed")).waitFor();
  await captureScreen(page, "planner-save-failed");
});

test("not found", async ({ page, t }) => {
  await page.evaluate(() => globalThis.swathlineDev.navigationRef.navigate("MissionPlanner", { projectId: "unknown" }));
  await page.getByText(t("common.notFound")).waitFor();
  await captureScreen(page, "planner-not-found");
});

test.describe("flown", () => {
  test.use({ isSignedIn: false });

  test("paused", async ({ page, t, account }) => {
    await openSeededMission(page, t, account, { photoCount: 110 });
    await captureScreen(page, "planner-paused");
    await getButton(page, t("common.edit")).click();
    await captureScreen(page, "planner-edit-paused");
  });

  test("completed", async ({ page, t, account }) => {
    await openSeededMission(page, t, account, { state: "completed", photoCount: 182 });
    await captureScreen(page, "planner-completed");
  });

  test("aborted", async ({ page, t, account }) => {
    await openSeededMission(page, t, account, { state: "aborted", photoCount: 60 });
    await captureScreen(page, "planner-aborted");
  });
});
