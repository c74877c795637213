import { captureScreen } from "../support/captureScreen.js";
import { test } from "../support/fixtures.js";
import { getButton, getTextbox } from "../support/locators.js";
import { openSettings } from "../support/maps.js";
import { openSettingsAfterDeletingFlownProject } from "../support/settings.js";

test("settings", async ({ page, context, t }) => {
  await openSettings(page, t);
  await captureScreen(page, "settings");

  await getTextbox(page, t("settings.overlap.side")).fill("75");
  await getTextbox(page, t("settings.altitude.limit")).fill("300");
  await getTextbox(page, t("settings.overlap.front")).fill("95");
  await page.getByRole("radio", { name: t("settings.general.imperial") }).click();
  await captureScreen(page, "settings-edited", { scrollTarget: getTextbox(page, t("settings.overlap.side")) });

  await context.setOffline(true);
  await captureScreen(page, "settings-offline", { scrollTarget: getButton(page, t("settings.account.signOut")) });
});

test("settings dialogs", async ({ page, t }) => {
  await openSettings(page, t);
  await page.getByRole("button", { name: t("settings.imagery.title") }).click();
  await captureScreen(page, "settings-imagery");
  await getTextbox(page, t("settings.imagery.url")).fill("https://{s}.example.com/{z}/{x}/{y}.png");
  await getButton(page, t("common.save")).click();
  await captureScreen(page, "settings-imagery-error");
  await getButton(page, t("common.cancel")).click();

  await page.getByRole("button", { name: t("settings.credits.title") }).click();
  await page.getByRole("dialog").getByRole("button", { expanded: false }).click();
  await captureScreen(page, "settings-credits");
});

test.describe("with a deleted project", () => {
  test.use({ isSignedIn: false });

  test("settings purge", async ({ page, t, account }) => {
    await openSettingsAfterDeletingFlownProject(page, t, account);
    await getButton(page, t("settings.flightLogs.purge")).click();
    await captureScreen(page, "settings-purge");
  });
});
