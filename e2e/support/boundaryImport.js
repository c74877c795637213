import { getButton, getTextbox } from "./locators.js";
import { createProject } from "./projects.js";

/** Creates a project, starts a mission and opens the import dialog. */
export async function openBoundaryImport(page, t) {
  await createProject(page, t);
  await getButton(page, t("projects.detail.newMission")).click();
  await getButton(page, t("planner.tools.import")).first().click();
}

/** Picks a file with `content`, text or bytes, in the open import dialog. */
export async function chooseBoundaryFile(page, t, { name, content }) {
  const fileChooserPromise = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: t("import.chooseFile") }).click();
  await (
    await fileChooserPromise
  ).setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}

/** Submits `text` as pasted coordinates in the open import dialog. */
export async function pasteCoordinates(page, t, text) {
  await getTextbox(page, t("import.coordinates")).fill(text);
  await getButton(page, t("import.useCoordinates")).click();
}

/** Uses the selected boundary, and waits until its dialog has closed. */
export async function applyChosenBoundary(page, t) {
  const button = getButton(page, t("import.useBoundary"));
  await button.click();
  await button.waitFor({ state: "detached" });
}
