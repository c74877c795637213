import { DEV_LOGINS } from "../../dev/logins.js";
import { createTestRepositories } from "../../test/database.js";
import { addFlight, addFlightHistory } from "../../test/flightHistory.js";
import { createSampleMission, createSampleProject } from "../../test/storageFixtures.js";
import { openAnalytics, openAnalyticsOf, openProjectFilter, selectMetric, selectPeriod } from "../support/analytics.js";
import { captureScreen, LONG_NAME } from "../support/captureScreen.js";
import { expect, test } from "../support/fixtures.js";
import { getTextbox } from "../support/locators.js";
import { signIn } from "../support/signIn.js";

const DAY_MS = 86_400_000;

test.use({ isSignedIn: false });

test("no flights", async ({ page, t, account }) => {
  await openAnalyticsOf({ page, t, account }, await createTestRepositories());
  await page.getByText(t("analytics.emptyTitle")).waitFor();
  await captureScreen(page, "analytics-empty");
});

test("one flight, long text, offline", async ({ page, context, t, account }) => {
  const repositories = await createTestRepositories();
  const { id: projectId } = await createSampleProject(repositories, { name: LONG_NAME });
  const mission = await createSampleMission(repositories, { projectId, name: LONG_NAME });
  await addFlight(repositories, mission, { startedAt: Date.now() - 9 * DAY_MS });
  await openAnalyticsOf({ page, t, account }, repositories);
  await page.getByTestId("breakdown").getByRole("button").click();
  await context.setOffline(true);
  await captureScreen(page, "analytics-one-flight-offline");
  await selectMetric(page, "gsdCm");
  await captureScreen(page, "analytics-one-flight-average");
  await selectPeriod(page, t, "week");
  await captureScreen(page, "analytics-empty-period");
});

test("demo account", async ({ page, t, language }) => {
  await page.getByRole("radio", { name: t(`common.languages.${language}`) }).click({ timeout: 90_000 });
  const lastPage = page.waitForResponse(
    async (response) =>
      response.url().includes("/sync?") && response.request().method() === "GET" && !(await response.json()).hasMore,
  );
  await signIn(page, t, DEV_LOGINS.demo);
  await lastPage;
  await openAnalytics(page, t);
  await page.getByTestId("metric-chart").waitFor();
  await captureScreen(page, "analytics-filled");
  await selectMetric(page, "gsdCm");
  await selectPeriod(page, t, "year");
  await captureScreen(page, "analytics-average");
  await openProjectFilter(page, t);
  await captureScreen(page, "analytics-project-filter");
});

test("5,000 flights", async ({ page, t, account }) => {
  const repositories = await createTestRepositories();
  await addFlightHistory(repositories, 5000, Date.now());
  await openAnalyticsOf({ page, t, account }, repositories);
  await expect(page.getByText(t("analytics.flightCount", { count: 5000 }))).toBeVisible({ timeout: 120_000 });
  await selectMetric(page, "photoCount");
  await captureScreen(page, "analytics-5000-flights");
  await openProjectFilter(page, t);
  await getTextbox(page, t("projects.search")).fill("quarry");
  await captureScreen(page, "analytics-project-filter-no-match");
});
