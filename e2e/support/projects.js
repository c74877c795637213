import { getButton, getTextbox } from "./locators.js";

/** The centre of a construction site in the preview imagery, near Reading. */
const DEFAULT_SITE = "51.46085, -0.97778";

/** Creates a project from the Projects screen and returns there. `site` is typed coordinates, or "" for none. */
export async function submitProject(page, t, { name = "Site A", jobType, site = DEFAULT_SITE, notes } = {}) {
  await getButton(page, t("projects.create")).click();
  await getTextbox(page, t("projects.form.name")).fill(name);
  await getTextbox(page, t("projects.form.site")).fill(site);
  if (jobType) await page.getByRole("radio", { name: t(`common.jobTypes.${jobType}`) }).click();
  if (notes) await getTextbox(page, t("projects.form.notes")).fill(notes);
  await getButton(page, t("projects.form.submitNew")).click();
  await getButton(page, name).waitFor();
}

/** Creates a project and opens its Project detail screen. */
export async function createProject(page, t, fields = {}) {
  await submitProject(page, t, fields);
  await getButton(page, fields.name ?? "Site A").click();
  await getButton(page, t("projects.detail.newMission")).waitFor();
}
