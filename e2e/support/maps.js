import { expect } from "@playwright/test";
import { PORTS } from "./environment.js";
import { getButton } from "./locators.js";
import { startMission } from "./planner.js";
import { createProject } from "./projects.js";

export const TILE_ORIGIN = `http://localhost:${PORTS.TILE_PORT}`;
export const isTileUrl = (url) => url.port === String(PORTS.TILE_PORT);
/** Window positions at 1280 × 800 of the corners of the construction site at the default project site. */
const SITE_CORNERS = [
  [290, 190],
  [685, 255],
  [660, 465],
  [565, 530],
  [245, 480],
];

/** Locates the element with `testId` on the current screen. */
export function getVisibleByTestId(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

/** Returns the centre of `locator` in the window. */
export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Creates a project and opens the planner on a new mission. */
export async function openNewMission(page, t, projectFields) {
  await createProject(page, t, projectFields);
  await startMission(page, t);
}

/** Opens the planner on a new mission and taps the five corners of its boundary. */
export async function drawNewMission(page, t, projectFields) {
  await openNewMission(page, t, projectFields);
  for (const [x, y] of SITE_CORNERS) await page.mouse.click(x, y);
  await page.getByTestId(`vertex-${SITE_CORNERS.length - 1}`).waitFor();
}

/** Opens the offline map dialog from the planner's toolbar. */
export async function openOfflineMapDialog(page, t) {
  await getButton(page, t("planner.tools.downloadMap")).click();
  return page.getByTestId("offline-map-dialog");
}

/** Downloads the map of the mission that is open in the planner. */
export async function downloadOfflineMap(page, t) {
  const dialog = await openOfflineMapDialog(page, t);
  await getButton(dialog, t("map.offline.download")).click();
  await getButton(dialog, t("common.done")).click({ timeout: 60_000 });
}

/** Lets `allowedCount` tile downloads through, then passes each to `handleRoute`. Resolves to a function that ends this. */
export async function interceptTileDownloads(page, allowedCount, handleRoute) {
  let requestCount = 0;
  const handleRequest = (route) => {
    const isDownload = route.request().resourceType() !== "image";
    return isDownload && ++requestCount > allowedCount ? handleRoute(route) : route.continue();
  };
  await page.route(isTileUrl, handleRequest);
  return () => page.unroute(isTileUrl, handleRequest);
}

/** Opens Settings above the current screen. */
export async function openSettings(page, t) {
  await page.evaluate(() => globalThis.swathlineDev.navigationRef.navigate("Settings"));
  await expect(page.getByRole("heading", { name: t("settings.general.title") })).toBeVisible();
}
