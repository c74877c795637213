import { getButton } from "./locators.js";
import { openSeededMission } from "./seedMission.js";

/** Signs in to an account whose only project has one flight, deletes that project, and opens Settings. */
export async function openSettingsAfterDeletingFlownProject(page, t, account) {
  await openSeededMission(page, t, account, { photoCount: 5 });
  await page.evaluate(() => globalThis.swathlineDev.navigationRef.reset({ routes: [{ name: "Projects" }] }));
  await getButton(page, t("projects.actions", { name: "Site A" })).click();
  await getButton(page.getByTestId("menu-surface"), t("common.delete")).click();
  await getButton(page.getByRole("dialog"), t("common.delete")).click();
  await page.getByRole("tab", { name: t("common.tabs.settings") }).click();
}
