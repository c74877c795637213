import { expect } from "@playwright/test";
import { SERVER_URL } from "./environment.js";
import { getButton } from "./locators.js";
import { getVisibleByTestId } from "./maps.js";
import { planMission, saveMission, setField } from "./planner.js";
import { createProject } from "./projects.js";

export const SYNC_URL_PATTERN = `${SERVER_URL}/sync*`;

/** Locates the first project's badge on Projects, or the project's own on Project detail. */
export function getProjectBadge(page) {
  return getVisibleByTestId(page, "sync-badge").first();
}

/** Locates the button that opens a mission from the list on Project detail. */
export function getMissionButton(page, missionName = "North field") {
  return getButton(page.getByTestId("mission-card"), missionName);
}

function waitForPlanPush(page, altitudeM) {
  const isPlanPush = (response) => response.request().postData()?.includes(`"altitudeM":${altitudeM}`);
  return page.waitForResponse(isPlanPush, { timeout: 120_000 });
}

/** Creates "Site A" with the mission "North field" at 60 m, waits until it has synced, and ends on Project detail. */
export async function createSyncedMission(page, t) {
  await createProject(page, t);
  await Promise.all([
    waitForPlanPush(page, 60),
    planMission(page, t, { name: "North field", fields: { altitudeM: 60 } }),
  ]);
  await getButton(page, t("common.back")).click();
  await expect(getProjectBadge(page)).toHaveAccessibleName(t("sync.states.synced"));
}

/** Opens "North field" from Project detail, saves it at `altitudeM`, and returns there. */
export async function changeMissionAltitude(page, t, altitudeM) {
  await getMissionButton(page).click();
  await getButton(page, t("common.edit")).click();
  await setField(page, t, "altitudeM", altitudeM);
  await saveMission(page, t);
  await getButton(page, t("common.back")).click();
}

/** Edits one mission on `page` while offline and on a second device, then reconnects. Resolves to the second page. */
export async function createMissionConflict(page, t, openSecondDevice) {
  await createSyncedMission(page, t);
  await page.context().setOffline(true);
  await changeMissionAltitude(page, t, 90);

  const secondPage = await openSecondDevice();
  await getButton(secondPage, "Site A").click();
  const push = waitForPlanPush(secondPage, 70);
  await changeMissionAltitude(secondPage, t, 70);
  await push;

  await page.context().setOffline(false);
  return secondPage;
}

/** Makes the server reject the changes that `page` pushes, by removing their type. Resolves to a function that ends this. */
export async function invalidatePushes(page) {
  function handleRoute(route) {
    const changes = route
      .request()
      .postDataJSON()
      ?.changes.map(({ id }) => ({ id }));
    return route.continue(changes && { postData: { changes } });
  }
  await page.route(SYNC_URL_PATTERN, handleRoute);
  return () => page.unroute(SYNC_URL_PATTERN, handleRoute);
}

/** Ends the session of `page` on the server, as its expiry or a password reset does. */
export async function expireSession(page) {
  const { token } = await page.evaluate(() => JSON.parse(localStorage.getItem("session")));
  const response = await fetch(`${SERVER_URL}/auth/logout`, {
    method: "POST",
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(response.ok).toBe(true);
}

/** Opens the sign-out dialog from any screen with the tab bar. */
export async function openSignOutDialog(page, t) {
  await page.getByRole("tab", { name: t("common.tabs.settings") }).click();
  await getButton(page, t("settings.account.signOut")).click();
  return page.getByRole("dialog");
}
