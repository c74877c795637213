import { DEV_LOGINS } from "../../dev/logins.js";
import { captureScreen, LONG_NAME } from "../support/captureScreen.js";
import { test } from "../support/fixtures.js";
import { getButton, getTextbox } from "../support/locators.js";
import { submitProject } from "../support/projects.js";
import { openSeededMission } from "../support/seedMission.js";
import { signIn, submitLogin } from "../support/signIn.js";
import { expireSession, SYNC_URL_PATTERN } from "../support/sync.js";

test.describe("signed out", () => {
  test.use({ isSignedIn: false });

  test("sign-in", async ({ page, context, t, account }) => {
    await getTextbox(page, t("signIn.email")).waitFor({ timeout: 90_000 });
    await captureScreen(page, "sign-in-empty");
    await getButton(page, t("signIn.submit")).click();
    await captureScreen(page, "sign-in-incomplete");
    await submitLogin(page, t, { ...account, password: "not the password" });
    await page.getByRole("alert").waitFor();
    await captureScreen(page, "sign-in-error");
    await context.setOffline(true);
    await captureScreen(page, "sign-in-offline");
    await context.setOffline(false);
    await page.route("**/auth/login", () => {});
    await submitLogin(page, t, account);
    await captureScreen(page, "sign-in-loading");
  });

  test("first sync", async ({ page, t, account }) => {
    await page.route(SYNC_URL_PATTERN, () => {});
    await signIn(page, t, account);
    await page.getByText(t("projects.firstSyncTitle")).waitFor();
    await captureScreen(page, "projects-first-sync");
  });

  test("unsent missions, long text", async ({ page, context, t, account }) => {
    await openSeededMission(page, t, account, { photoCount: 20, mission: { name: LONG_NAME } });
    await getButton(page, t("common.back")).click();
    await context.setOffline(true);
    await getButton(page, t("projects.actions", { name: LONG_NAME })).click();
    await getButton(page, t("projects.detail.duplicate")).click();
    await page.getByTestId("mission-card").getByTestId("sync-badge").waitFor();
    await captureScreen(page, "project-detail-offline-long-text");
  });

  test("demo projects", async ({ page, t, language }) => {
    await page.getByRole("radio", { name: t(`common.languages.${language}`) }).click();
    await signIn(page, t, DEV_LOGINS.demo);
    await page.getByText(t("projects.toResume"), { exact: true }).first().waitFor();
    await captureScreen(page, "projects-filled");
    await page.getByText(t("projects.toResume"), { exact: true }).first().click();
    await page.getByTestId("mission-card").first().waitFor();
    await captureScreen(page, "project-detail-missions");
    await page.getByRole("radio", { name: t("projects.detail.flights") }).click();
    await captureScreen(page, "project-detail-flights");
  });
});

test("expired session", async ({ page, t }) => {
  await expireSession(page);
  await page.getByText(t("signIn.expired")).waitFor();
  await captureScreen(page, "sign-in-expired");
});

test("new project", async ({ page, t }) => {
  await captureScreen(page, "projects-empty");
  await getButton(page, t("projects.create")).click();
  await getButton(page, t("projects.form.submitNew")).click();
  await captureScreen(page, "project-form-error");
  await getTextbox(page, t("projects.form.name")).fill("Riverside Logistics Park");
  await getTextbox(page, t("projects.form.site")).fill("Reading");
  await getButton(page, /^Reading/)
    .first()
    .waitFor();
  await captureScreen(page, "project-form-search");
  await getButton(page, /^Reading/)
    .first()
    .click();
  await captureScreen(page, "project-form-filled");
  await getButton(page, t("common.back")).click();
  await captureScreen(page, "project-form-discard");
});

test("long text, offline", async ({ page, context, t }) => {
  await submitProject(page, t, { name: LONG_NAME, notes: `${LONG_NAME}. `.repeat(4) });
  await context.setOffline(true);
  await submitProject(page, t, { name: "Site A", site: "" });
  await captureScreen(page, "projects-offline-long-text");
  await getButton(page, t("projects.actions", { name: LONG_NAME })).click();
  await getButton(page, t("common.delete")).click();
  await captureScreen(page, "projects-delete");
  await getButton(page, t("common.cancel")).click();
  await getTextbox(page, t("projects.search")).fill("quarry");
  await captureScreen(page, "projects-no-match");
  await getButton(page, t("projects.clearSearch")).click();
  await getButton(page, LONG_NAME).click();
  await captureScreen(page, "project-detail-empty-long-text");
  await page.getByRole("radio", { name: t("projects.detail.flights") }).click();
  await captureScreen(page, "project-detail-no-flights");
});

test("editing a project", async ({ page, context, t }) => {
  await submitProject(page, t, { name: LONG_NAME, notes: `${LONG_NAME}. `.repeat(4) });
  await context.setOffline(true);
  await getButton(page, t("projects.actions", { name: LONG_NAME })).click();
  await getButton(page, t("projects.rename")).click();
  await getTextbox(page, t("projects.form.name")).fill("");
  await captureScreen(page, "projects-rename-error");
  await getButton(page, t("common.cancel")).click();

  await getButton(page, t("projects.actions", { name: LONG_NAME })).click();
  await getButton(page, t("projects.editDetails")).click();
  await getTextbox(page, t("projects.form.site")).fill("Reading");
  await page.getByText(t("projects.form.searchUnavailable")).waitFor();
  await captureScreen(page, "project-form-offline-long-text");
});
