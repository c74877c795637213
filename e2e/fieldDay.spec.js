import { applyChosenBoundary, chooseBoundaryFile } from "./support/boundaryImport.js";
import { APP_URL } from "./support/environment.js";
import { expect, test } from "./support/fixtures.js";
import { callSimulator, callSimulatorAtPhoto, FLIGHT_TIMEOUT, readPhotoCount, takeOff } from "./support/flight.js";
import { getButton, getTextbox, getVisibleText } from "./support/locators.js";
import { downloadOfflineMap, getVisibleByTestId } from "./support/maps.js";
import {
  createSitePolygon,
  openPreflight,
  readProjection,
  saveMission,
  startMission,
  tapCorners,
} from "./support/planner.js";
import { createProject } from "./support/projects.js";
import { downloadPhotoPositions, openPhotoPositions } from "./support/summary.js";
import { getProjectBadge } from "./support/sync.js";

const L_SHAPED_SITE = createSitePolygon([
  [-220, -150],
  [220, -150],
  [220, 0],
  [20, 0],
  [20, 150],
  [-220, 150],
]);
/** Window positions at 1280 × 800, inside the site. */
const ZONE_CORNERS = [
  [340, 420],
  [420, 420],
  [380, 480],
];

/** Reloads the offline `page` during a flight. Only the app's own files, which a device has installed, can be fetched. */
async function restartOffline(page) {
  const isRemoteUrl = (url) => url.protocol === "http:" && url.origin !== APP_URL;
  await page.route(isRemoteUrl, (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false, configurable: true }));
  await page.context().setOffline(false);
  await page.reload(FLIGHT_TIMEOUT);
  await page.getByTestId("flight-status").waitFor(FLIGHT_TIMEOUT);
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  await page.evaluate(() => delete navigator.onLine);
  await page.unroute(isRemoteUrl);
}

function waitForSimulator(page, expectedState) {
  return expect.poll(() => callSimulator(page, "getState"), FLIGHT_TIMEOUT).toMatchObject(expectedState);
}

async function resumeFromGround(page, dialogTitle) {
  const dialog = page.getByTestId("ground-dialog");
  await dialog.getByText(dialogTitle).waitFor(FLIGHT_TIMEOUT);
  await getButton(dialog, /^Resume from photo/).click();
}

async function swapBatteryAndResume(page) {
  await page.getByTestId("ground-dialog").getByText("Swap the battery").waitFor(FLIGHT_TIMEOUT);
  await callSimulator(page, "swapBattery");
  await resumeFromGround(page, "Battery swapped");
}

async function exportSpreadsheet(page, t) {
  await openPhotoPositions(page, t);
  return (await downloadPhotoPositions(page, t)).text;
}

test("a site surveyed offline on three batteries reaches a second device with every photo", async ({
  page,
  context,
  t,
  openSecondDevice,
}) => {
  test.setTimeout(900_000);

  const plannedPhotoCount = await test.step("plan a concave site with an exclusion zone", async () => {
    await createProject(page, t);
    await startMission(page, t);
    await getButton(page, t("planner.tools.import")).first().click();
    await chooseBoundaryFile(page, t, { name: "North field.geojson", content: JSON.stringify(L_SHAPED_SITE) });
    await applyChosenBoundary(page, t);
    await readProjection(page, "photoCount");
    await getButton(page, "Add exclusion zone").click();
    await tapCorners(page, ZONE_CORNERS);
    await getTextbox(page, t("planner.zone.height")).fill("25");
    await getButton(page, "Done").click();
    await saveMission(page, t);
    return readProjection(page, "photoCount");
  });

  await test.step("download the map and go offline", async () => {
    await downloadOfflineMap(page, t);
    await context.setOffline(true);
  });

  await test.step("schedule the drone's events", async () => {
    await callSimulator(page, "setSpeed", 50);
    await callSimulator(page, "setAutoSwap", false);
    await callSimulatorAtPhoto(page, 15, "setBattery", 30);
    await callSimulatorAtPhoto(page, 35, "injectFault", "linkLoss");
    await callSimulatorAtPhoto(page, 55, "setBattery", 30);
    await callSimulatorAtPhoto(page, 70, "setSpeed", 1);
  });

  await test.step("fly battery 1 until it is low", async () => {
    await openPreflight(page, t);
    await takeOff(page, t);
    await swapBatteryAndResume(page);
  });

  await test.step("fly battery 2 through a link loss", async () => {
    await expect(page.getByTestId("flight-status")).toHaveText("Link lost", FLIGHT_TIMEOUT);
    await waitForSimulator(page, { flightMode: "onGround" });
    await callSimulator(page, "clearFault", "linkLoss");
    await resumeFromGround(page, "The drone has landed");
    await swapBatteryAndResume(page);
  });

  await test.step("fly battery 3 through an app restart", async () => {
    await waitForSimulator(page, { speedFactor: 1 });
    const confirmedPhotoCount = await readPhotoCount(page);
    await restartOffline(page);
    await expect(page.getByTestId("flight-status")).toContainText("Capturing line", FLIGHT_TIMEOUT);
    expect(await readPhotoCount(page)).toBeGreaterThanOrEqual(confirmedPhotoCount);
    await expect(getVisibleByTestId(page, "site-map").locator("img[src^='blob:']").first()).toBeVisible();
    await callSimulator(page, "injectFault", "missedPhoto");
    await callSimulator(page, "setSpeed", 50);
    await getVisibleText(page, "Mission complete").waitFor(FLIGHT_TIMEOUT);
  });

  const spreadsheet = await test.step("re-fly the gaps and export", async () => {
    await getButton(page, /^Re-fly the gap/).click();
    await takeOff(page, t);
    await getVisibleText(page, "No gaps").waitFor(FLIGHT_TIMEOUT);
    return exportSpreadsheet(page, t);
  });
  expect(spreadsheet.trim().split("\n").slice(1)).toHaveLength(plannedPhotoCount);

  await test.step("reconnect", async () => {
    await getButton(page.getByRole("dialog"), "Close").click();
    await getButton(page, "Done").click();
    await expect(getProjectBadge(page)).toHaveAccessibleName("On this device");
    await context.setOffline(false);
    await expect(getProjectBadge(page)).toHaveAccessibleName("Synced", { timeout: 60_000 });
  });

  await test.step("review on a second device", async () => {
    const officePage = await openSecondDevice();
    await getButton(officePage, "Site A").click();
    await getButton(officePage.getByTestId("mission-card"), /^Summary/).click();
    await expect(getVisibleText(officePage, "No gaps")).toBeVisible();
    await expect(getVisibleByTestId(officePage, "summary-batteries")).toHaveText(/^Batteries used\s*3$/);
    expect(await exportSpreadsheet(officePage, t)).toBe(spreadsheet);
  });
});
