import { format, subDays } from "date-fns";
import { createDemoData } from "../dev/demo/createDemoData.js";
import { DEMO_PROJECTS } from "../dev/demo/demoProjects.js";
import { createTestRepositories } from "../test/database.js";
import { addFlight } from "../test/flightHistory.js";
import { createSampleMission, createSampleProject } from "../test/storageFixtures.js";
import { openAnalyticsOf, openProjectFilter, selectMetric, selectPeriod } from "./support/analytics.js";
import { expect, test } from "./support/fixtures.js";
import { getButton } from "./support/locators.js";

test.use({ isSignedIn: false });

const getDaysAgo = (dayCount) => subDays(Date.now(), dayCount).getTime();

/** Returns a device with "Quarry", flown for 1 h three days ago, and "Depot", flown for 30 min twenty days ago. */
async function createTwoProjects() {
  const repositories = await createTestRepositories();
  const flights = [
    { name: "Quarry", startedAt: getDaysAgo(3), durationS: 3600, areaM2: 80_000 },
    { name: "Depot", startedAt: getDaysAgo(20), durationS: 1800, areaM2: 20_000 },
  ];
  for (const { name, ...flight } of flights) {
    const { id: projectId } = await createSampleProject(repositories, { name });
    await addFlight(repositories, await createSampleMission(repositories, { projectId }), flight);
  }
  return repositories;
}

test("acceptance check 12: flight hours and area match the sum of two completed flights", async ({
  page,
  t,
  account,
}) => {
  const housingProject = DEMO_PROJECTS.find((project) => project.name === "Elm Road housing");
  const surveys = [{ ...housingProject.surveys[0], flownDaysAgo: [9, 2] }];
  const repositories = await createDemoData([{ ...housingProject, surveys }]);
  const flights = await repositories.database.getAll("SELECT * FROM flights");
  expect(flights.map((flight) => flight.endReason)).toEqual(["completed", "completed"]);
  const [first, second] = flights;
  const hours = (first.endedAt - first.startedAt + (second.endedAt - second.startedAt)) / 3_600_000;
  const hectares = (first.areaM2 + second.areaM2) / 10_000;

  await openAnalyticsOf({ page, t, account }, repositories);

  await expect(page.getByTestId("total-durationS")).toHaveText(`Flight hours${hours.toFixed(2)} h`);
  await expect(page.getByTestId("total-areaM2")).toHaveText(`Area mapped${hectares.toFixed(1)} ha`);
});

test("a period leaves out older flights", async ({ page, t, account }) => {
  await openAnalyticsOf({ page, t, account }, await createTwoProjects());
  await expect(page.getByTestId("total-durationS")).toContainText("1.50 h");
  await selectPeriod(page, t, "week");
  await expect(page.getByTestId("total-durationS")).toContainText("1.00 h");
});

test("a tap on a chart shows that day's value", async ({ page, t, account }) => {
  await openAnalyticsOf({ page, t, account }, await createTwoProjects());
  await selectMetric(page, "areaM2");
  const chart = page.getByTestId("metric-chart");
  const dateText = format(getDaysAgo(20), "d MMM yyyy");
  await getButton(chart, new RegExp(`^${dateText}`)).click();
  await expect(chart.getByTestId("chart-readout")).toHaveText(`${dateText}2.0 ha · 1 flight`);
});

test("the project filter shows one project", async ({ page, t, account }) => {
  await openAnalyticsOf({ page, t, account }, await createTwoProjects());
  await openProjectFilter(page, t);
  await page.getByRole("radio", { name: "Depot" }).click();
  await expect(page.getByTestId("total-durationS")).toContainText("0.50 h");
});

test("Project detail opens the analytics of its project", async ({ page, t, account }) => {
  await openAnalyticsOf({ page, t, account }, await createTwoProjects());
  await page.getByRole("tab", { name: t("common.tabs.projects") }).click();
  await getButton(page, "Quarry").click();
  await getButton(page, t("projects.detail.analytics")).click();
  await expect(page.getByTestId("total-areaM2")).toContainText("8.0 ha");
});

test("imperial units apply to the figures and the chart's axis", async ({ page, t, account }) => {
  const repositories = await createTwoProjects();
  await repositories.settings.update({ units: "imperial" });
  await openAnalyticsOf({ page, t, account }, repositories);
  await selectMetric(page, "areaM2");
  await expect(page.getByTestId("total-areaM2")).toContainText("24.7 ac");
  await expect(page.getByTestId("metric-chart").getByText("ac", { exact: true })).toBeVisible();
});
