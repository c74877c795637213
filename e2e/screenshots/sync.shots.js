import { captureScreen } from "../support/captureScreen.js";
import { expect, test } from "../support/fixtures.js";
import { getButton } from "../support/locators.js";
import { submitProject } from "../support/projects.js";
import {
  createMissionConflict,
  getMissionButton,
  getProjectBadge,
  invalidatePushes,
  openSignOutDialog,
  SYNC_URL_PATTERN,
} from "../support/sync.js";

const LONG_NAME = "Riverside Logistics Park, phase 2 earthworks and drainage (north of the A33)";

/** Captures the dialog of the badge on the first card of Projects. */
async function captureBadgeDialog(page, t, state) {
  await expect(getProjectBadge(page)).toHaveAccessibleName(t(`sync.states.${state}`));
  await getProjectBadge(page).click();
  await captureScreen(page, `sync-dialog-${state}`);
  await getButton(page, t(state === "conflict" ? "sync.later" : "common.close")).click();
}

test("unsent changes", async ({ page, context, t }) => {
  await submitProject(page, t);
  await captureBadgeDialog(page, t, "synced");

  await context.setOffline(true);
  await submitProject(page, t, { name: LONG_NAME });
  await captureScreen(page, "sync-notice-offline");
  await captureBadgeDialog(page, t, "local");

  await page.route(SYNC_URL_PATTERN, (route) => route.abort());
  await context.setOffline(false);
  await getButton(page, t("common.retry")).waitFor();
  await captureScreen(page, "sync-notice-unreachable");
  await openSignOutDialog(page, t);
  await captureScreen(page, "sync-sign-out-unsent");
});

test("a rejected change", async ({ page, t }) => {
  await invalidatePushes(page);
  await submitProject(page, t, { name: LONG_NAME });
  await getButton(page, t("sync.notice.review")).waitFor();
  await captureScreen(page, "sync-notice-failed");
  await captureBadgeDialog(page, t, "failed");
});

test("a conflict", async ({ page, t, openSecondDevice }) => {
  await createMissionConflict(page, t, openSecondDevice);
  await getMissionButton(page, /^North field( \(copy\)|（副本）)$/).waitFor();
  await captureScreen(page, "sync-project-conflict");
  await getButton(page, t("common.back")).click();
  await captureScreen(page, "sync-notice-conflict");
  await captureBadgeDialog(page, t, "conflict");
});

test("a long download", async ({ page, t }) => {
  await submitProject(page, t);
  await getButton(page, t("sync.states.synced")).waitFor();
  // The first page arrives, and the request for the second is never answered.
  await page.route(SYNC_URL_PATTERN, async (route) => {
    if (route.request().url().endsWith("since=400")) return;
    const json = { records: [], cursor: 400, hasMore: true, latestVersion: 1000 };
    await route.fulfill({ response: await route.fetch(), json });
  });
  await page.getByRole("progressbar", { name: t("sync.notice.pulling") }).waitFor();
  await captureScreen(page, "sync-notice-progress");
});
