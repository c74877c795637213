import { openAnalytics } from "../support/analytics.js";
import { captureScreen } from "../support/captureScreen.js";
import { suspendDatabaseReads } from "../support/databaseFaults.js";
import { test } from "../support/fixtures.js";
import { getButton, getTextbox, getVisibleText } from "../support/locators.js";
import { openSettings } from "../support/maps.js";
import { submitLogin } from "../support/signIn.js";

const SAMPLE_PARAMS = { projectId: "site-a" };

function openScreen(page, routeName, params) {
  return page.evaluate((args) => window.swathlineDev.navigationRef.navigate(...args), [routeName, params]);
}

async function captureLoadingAndError({ page, t }, screenName, rejectReads) {
  await getVisibleText(page, t("common.loading")).waitFor();
  await captureScreen(page, `${screenName}-loading`);
  await rejectReads();
  await getVisibleText(page, t("common.loadFailed"), { exact: true }).waitFor();
  await captureScreen(page, `${screenName}-error`);
}

test.describe("signed out", () => {
  test.use({ isSignedIn: false });

  test("Projects", async ({ page, t, account }) => {
    await getTextbox(page, t("signIn.email")).waitFor({ timeout: 90_000 });
    const rejectReads = await suspendDatabaseReads(page, "AS pausedMissionCount");
    await submitLogin(page, t, account);
    await page.getByRole("heading", { name: t("projects.title") }).waitFor();
    await captureLoadingAndError({ page, t }, "projects", rejectReads);
  });
});

for (const [screenName, routeName] of [
  ["project-detail", "ProjectDetail"],
  ["planner", "MissionPlanner"],
]) {
  test(routeName, async ({ page, t }) => {
    const rejectReads = await suspendDatabaseReads(page, "FROM projects WHERE id");
    await openScreen(page, routeName, SAMPLE_PARAMS);
    await captureLoadingAndError({ page, t }, screenName, rejectReads);
  });
}

test("Analytics", async ({ page, t }) => {
  await getButton(page, t("projects.create")).waitFor();
  const rejectReads = await suspendDatabaseReads(page, "FROM flights");
  await openAnalytics(page, t);
  await captureLoadingAndError({ page, t }, "analytics", rejectReads);
});

test("a project that no longer exists", async ({ page, t }) => {
  await openScreen(page, "ProjectDetail", SAMPLE_PARAMS);
  await getVisibleText(page, t("common.notFound")).waitFor();
  await captureScreen(page, "project-detail-not-found");
});

test("Settings", async ({ page, t }) => {
  await getButton(page, t("projects.create")).waitFor();
  const rejectReads = await suspendDatabaseReads(page, "FROM flights");
  await openSettings(page, t);
  await captureScreen(page, "settings-loading", { scrollTarget: getButton(page, t("settings.flightLogs.purge")) });
  await rejectReads();
  await captureScreen(page, "settings-error", { scrollTarget: page.getByRole("alert").last() });
});

test("crash notice", async ({ page, t, errorMessages }) => {
  // Project detail throws while it renders without its route parameters.
  await openScreen(page, "ProjectDetail");
  await getButton(page, t("common.crashReload")).waitFor();
  errorMessages.length = 0;
  await captureScreen(page, "crash-notice");
});
