import { expect, test } from "./support/fixtures.js";
import { getButton, getTextbox, getVisibleText } from "./support/locators.js";
import { getVisibleByTestId, openNewMission, TILE_ORIGIN } from "./support/maps.js";
import { openSettingsAfterDeletingFlownProject } from "./support/settings.js";

const openTab = (page, t, name) => page.getByRole("tab", { name: t(`common.tabs.${name}`) }).click();
const getRadio = (page, name) => page.getByRole("radio", { name, exact: true });

async function enterValue(page, label, text) {
  await getTextbox(page, label).fill(text);
  await getTextbox(page, label).blur();
}

test.describe("preferences", () => {
  test.beforeEach(({ page, t }) => openTab(page, t, "settings"));

  test("the language changes at once", async ({ page }) => {
    await getRadio(page, "简体中文").click();
    await expect(getTextbox(page, "航向重叠率")).toBeVisible();
  });

  test("the units follow the account to a second device", async ({ page, t, openSecondDevice }) => {
    const push = page.waitForResponse(
      (response) => response.url().endsWith("/sync") && response.request().method() === "POST",
    );
    await getRadio(page, t("settings.general.imperial")).click();
    await push;
    const secondPage = await openSecondDevice();
    await openTab(secondPage, t, "settings");
    await expect(getRadio(secondPage, t("settings.general.imperial"))).toBeChecked();
  });

  test("switching units back and forth leaves the altitude limit unchanged", async ({ page, t }) => {
    const limit = getTextbox(page, t("settings.altitude.limit"));
    await getRadio(page, t("settings.general.imperial")).click();
    await expect(limit).toHaveValue("394");
    await limit.focus();
    await getRadio(page, t("settings.general.metric")).click();
    await expect(limit).toHaveValue("120");
  });

  test("a limit of 400 ft shows the warning", async ({ page, t }) => {
    await getRadio(page, t("settings.general.imperial")).click();
    await expect(getTextbox(page, t("settings.altitude.limit"))).toHaveValue("394");
    await enterValue(page, t("settings.altitude.limit"), "400");
    await expect(getVisibleText(page, t("settings.altitude.warning", { limit: "394 ft" }))).toBeVisible();
  });

  test("a limit over 500 m is refused and not saved", async ({ page, t }) => {
    const limit = getTextbox(page, t("settings.altitude.limit"));
    await limit.clear();
    await limit.pressSequentially("600");
    await expect(getVisibleText(page, t("common.outOfRange", { min: "20 m", max: "500 m" }))).toBeVisible();
    await openTab(page, t, "projects");
    await openTab(page, t, "settings");
    await expect(limit).toHaveValue("120");
  });

  test("a new mission starts from the default overlap", async ({ page, t }) => {
    await enterValue(page, t("settings.overlap.side"), "78");
    await openTab(page, t, "projects");
    await openNewMission(page, t);
    await expect(getTextbox(page, t("planner.fields.sideOverlapPct"))).toHaveValue("78");
  });

  test("the job type presets can be restored", async ({ page, t }) => {
    await enterValue(page, t("settings.overlap.side"), "78");
    await getButton(page, t("settings.overlap.restorePresets")).click();
    await expect(getTextbox(page, t("settings.overlap.side"))).toHaveValue("70");
  });

  test("the map draws from the user's own imagery source, with its attribution", async ({ page, t }) => {
    const secureOrigin = "https://tiles.example.com";
    await page.route(`${secureOrigin}/**`, async (route) => {
      const url = route.request().url().replace(secureOrigin, TILE_ORIGIN);
      await route.fulfill({ response: await route.fetch({ url }) });
    });
    await page.getByRole("button", { name: t("settings.imagery.title") }).click();
    await getTextbox(page, t("settings.imagery.url")).fill(` ${secureOrigin}/{Z}/{X}/{Y}.jpg?key=site `);
    await getTextbox(page, t("settings.imagery.attribution")).fill("© Site survey");
    await getButton(page, t("common.save")).click();
    await openTab(page, t, "projects");
    await openNewMission(page, t);
    const map = getVisibleByTestId(page, "site-map");
    await expect(map.locator("img").first()).toHaveAttribute("src", /\.jpg\?key=site$/);
    await expect(map).toContainText("© Site survey");
    await page.unrouteAll({ behavior: "ignoreErrors" });
  });

  test("an http:// tile address is refused at the field", async ({ page, t }) => {
    await page.getByRole("button", { name: t("settings.imagery.title") }).click();
    await getTextbox(page, t("settings.imagery.url")).fill("http://tiles.example.com/{z}/{x}/{y}.jpg");
    await getButton(page, t("common.save")).click();
    await expect(getVisibleText(page, t("settings.imagery.errors.insecureUrl"))).toBeVisible();
  });

  test("a tile address without {y} is refused and stays in the field", async ({ page, t }) => {
    await page.getByRole("button", { name: t("settings.imagery.title") }).click();
    await getTextbox(page, t("settings.imagery.url")).fill("https://example.com/{z}/{x}");
    await getButton(page, t("common.save")).click();
    await expect(page.getByRole("dialog")).toContainText("The address needs {y}.");
    await expect(getTextbox(page, t("settings.imagery.url"))).toHaveValue("https://example.com/{z}/{x}");
  });

  test("the credits name the data, guidance and assets in the app", async ({ page, t }) => {
    await page.getByRole("button", { name: t("settings.credits.title") }).click();
    await expect(page.getByRole("dialog")).toContainText(
      /Simulated imagery.*GeoNames.*OpenDroneMap and Pix4D.*Inter.*Ionicons/,
    );
  });

  test("signing out leads to Sign-in", async ({ page, t }) => {
    await getButton(page, t("settings.account.signOut")).click();
    await getButton(page.getByRole("dialog"), t("sync.signOut.confirm")).click();
    await expect(getTextbox(page, t("signIn.email"))).toBeVisible();
  });
});

test.describe("flight logs", () => {
  test.use({ isSignedIn: false });

  test("the flight log of a deleted project is kept until it is purged", async ({ page, t, account }) => {
    await openSettingsAfterDeletingFlownProject(page, t, account);
    await expect(getVisibleText(page, "1 flight log is kept")).toBeVisible();
    await getButton(page, t("settings.flightLogs.purge")).click();
    await getButton(page, t("settings.flightLogs.confirm")).click();
    await expect(getVisibleText(page, t("settings.flightLogs.none"))).toBeVisible();
  });
});
