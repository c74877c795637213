import { DATABASE_URL, SERVER_URL } from "./support/environment.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getTextbox, getVisibleText } from "./support/locators.js";
import { downloadOfflineMap, getVisibleByTestId } from "./support/maps.js";
import { signIn } from "./support/signIn.js";
import { submitProject } from "./support/projects.js";
import {
  changeMissionAltitude,
  createMissionConflict,
  createSyncedMission,
  expireSession,
  getMissionButton,
  getProjectBadge,
  invalidatePushes,
  openSignOutDialog,
  SYNC_URL_PATTERN,
} from "./support/sync.js";

async function expectAltitude(page, t, missionName, altitudeM) {
  await getMissionButton(page, missionName).click();
  await getButton(page, "Edit").click();
  await expect(getTextbox(page, t("planner.fields.altitudeM"))).toHaveValue(String(altitudeM));
}

test("acceptance check 10: a mission edited offline over cached tiles saves locally and syncs after reconnecting", async ({
  page,
  context,
  t,
  openSecondDevice,
}) => {
  await createSyncedMission(page, t);
  await getMissionButton(page).click();
  await downloadOfflineMap(page, t);
  await getButton(page, "Back").click();

  await context.setOffline(true);
  await changeMissionAltitude(page, t, 90);
  await expect(getProjectBadge(page)).toHaveAccessibleName("On this device");
  await expect(getVisibleByTestId(page, "site-map").locator("img[src^='blob:']").first()).toBeVisible();

  await context.setOffline(false);
  await expect(getProjectBadge(page)).toHaveAccessibleName("Synced");
  const secondPage = await openSecondDevice();
  await getButton(secondPage, "Site A").click();
  await expectAltitude(secondPage, t, "North field", 90);
});

test("a mission edited on two devices is kept twice, and both devices say so", async ({
  page,
  t,
  openSecondDevice,
}) => {
  const secondPage = await createMissionConflict(page, t, openSecondDevice);

  for (const devicePage of [page, secondPage]) {
    await expect(getMissionButton(devicePage, "North field (copy)")).toBeVisible();
    await getProjectBadge(devicePage).click();
    await expect(devicePage.getByRole("dialog")).toContainText("The second is “North field (copy)”");
    await getButton(devicePage, "Got it").click();
    await expect(getProjectBadge(devicePage)).toHaveAccessibleName("Synced");
  }
  await expectAltitude(page, t, "North field", 70);
  await expectAltitude(secondPage, t, "North field (copy)", 90);
});

test("an offline launch goes straight to Projects, with the unsent work", async ({ page, t }) => {
  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await submitProject(page, t);
  // Taking the whole browser offline would also block the app's own bundle, which a device has installed.
  await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));

  await page.reload();

  await expect(page.getByTestId("project-card")).toContainText("On this device", { timeout: 60_000 });
  await expect(page.getByTestId("sync-notice")).toContainText("You are offline");
});

test("a rejected change shows its reason and syncs on a retry", async ({ page, t }) => {
  const restorePushes = await invalidatePushes(page);
  await submitProject(page, t);
  await getButton(page, "Sync failed").click();
  await expect(page.getByRole("dialog")).toContainText("The server did not accept its details");
  await restorePushes();

  await getButton(page.getByRole("dialog"), "Try again").click();

  await expect(page.getByRole("dialog")).toContainText("Everything here is saved to your account");
});

test("a 401 leads to Sign-in only once online, and the queue survives it", async ({ page, context, t, account }) => {
  await context.setOffline(true);
  await expireSession(page);
  await submitProject(page, t);
  await expect(getProjectBadge(page)).toHaveAccessibleName("On this device");

  await context.setOffline(false);
  await expect(getVisibleText(page, t("signIn.expired"))).toBeVisible();
  await signIn(page, t, account);

  await expect(getProjectBadge(page)).toHaveAccessibleName("Synced");
});

test.describe("signing out with an unsent change", () => {
  test.beforeEach(async ({ page, t }) => {
    await page.route(SYNC_URL_PATTERN, (route) => route.abort());
    await submitProject(page, t);
    await expect(await openSignOutDialog(page, t)).toContainText("1 change has not synced");
    await getButton(page, "Sign out anyway").click();
    await getButton(page, "Sign in").waitFor();
    await page.unroute(SYNC_URL_PATTERN);
  });

  test("keeps it for that account", async ({ page, t, account }) => {
    await signIn(page, t, account);

    await expect(page.getByTestId("project-card")).toContainText(/Site A.*Synced/);
  });

  test("shows nothing to a second account", async ({ page, t, account }) => {
    const { createAccount } = await import("../dev/seedAccounts.mjs");
    const secondLogin = { ...account, email: `second-${account.email}` };
    await createAccount(DATABASE_URL, secondLogin);

    await signIn(page, t, secondLogin);

    await expect(page.getByText(t("projects.emptyTitle"))).toBeVisible();
    await expect(await openSignOutDialog(page, t)).not.toContainText("not synced");
  });
});
