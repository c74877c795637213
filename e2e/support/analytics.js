import { createApiClient } from "../../src/api/createApiClient.js";
import { pushOutbox } from "../../src/sync/pushOutbox.js";
import { SERVER_URL } from "./environment.js";
import { signIn } from "./signIn.js";

export function openAnalytics(page, t) {
  return page.getByRole("tab", { name: t("common.tabs.analytics") }).click();
}

/** Pushes `repositories` to `account` as another device would, then signs in and opens Analytics. */
export async function openAnalyticsOf({ page, t, account }, repositories) {
  const apiClient = createApiClient({ baseUrl: SERVER_URL });
  const { token } = await apiClient.login(account);
  await pushOutbox({ repositories, apiClient, token });
  await signIn(page, t, account);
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
