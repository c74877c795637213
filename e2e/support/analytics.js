import { signInToSeededAccount } from "./seededAccount.js";

export function openAnalytics(page, t) {
  return page.getByRole("tab", { name: t("common.tabs.analytics") }).click();
}

/** Signs in to `account`, seeded with `repositories`, and opens Analytics. */
export async function openAnalyticsOf({ page, t, account }, repositories) {
  await signInToSeededAccount({ page, t, account }, repositories);
  await openAnalytics(page, t);
}

export function selectMetric(page, field) {
  return page.getByTestId(`total-${field}`).click();
}

export function selectPeriod(page, t, period) {
  return page.getByRole("radio", { name: t(`analytics.periods.${period}`), exact: true }).click();
}

export function openProjectFilter(page, t, currentName = t("analytics.allProjects")) {
  return page.getByRole("button", { name: t("analytics.projectFilter", { name: currentName }) }).click();
}
