import { readFile } from "node:fs/promises";
import { getButton } from "./locators.js";
import { chooseMenuItem, createSitePolygon } from "./planner.js";
import { openSeededMission } from "./seedMission.js";

/** An exclusion zone at the centre of the seeded mission. */
export const CRANE_ZONE = {
  // prettier-ignore
  ...createSitePolygon([[-25, -25], [25, -25], [25, 25], [-25, 25]]),
  heightM: 80,
};

/** Opens the export dialog from the planner of a mission that `openSeededMission` stores with `options`. */
export async function openExportDialog({ page, t, account }, options) {
  await openSeededMission(page, t, account, options);
  await chooseMenuItem(page, t, "export");
  await getFormatButton(page, t, "litchi").waitFor();
}

/** Locates the row of `format`: kmz, litchi or kml. */
export function getFormatButton(page, t, format) {
  return getButton(page.getByRole("dialog"), new RegExp(`^${t(`missionExport.${format}.title`)}`));
}

/** Taps the take-off map at fractions of its width and height. */
export async function tapTakeOffMap(page, xFraction, yFraction) {
  const map = page.getByTestId("take-off-map");
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width * xFraction, y: height * yFraction } });
}

/** Presses `button` and resolves to the shared file's `{ fileName, bytes }`. */
export async function downloadExport(page, button) {
  const [download] = await Promise.all([page.waitForEvent("download"), button.click()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Makes the share sheet fail until the page reloads. */
export function injectSharingFailure(page) {
  return page.evaluate(() => {
    globalThis.swathlineDev.services.sharing.shareFile = () => Promise.reject(new Error("No space left on device"));
  });
}
