import { captureScreen } from "../support/captureScreen.js";
import { test } from "../support/fixtures.js";
import { getButton } from "../support/locators.js";
import {
  drawNewMission,
  getVisibleByTestId,
  interceptTileDownloads,
  isTileUrl,
  openNewMission,
  openOfflineMapDialog,
  openSettings,
} from "../support/maps.js";
import { createRectangle, importBoundary } from "../support/planner.js";

test("map without imagery", async ({ page, context, t }) => {
  await page.route(isTileUrl, (route) => route.abort());
  await drawNewMission(page, t);
  await getVisibleByTestId(page, "missing-tiles-banner").waitFor();
  await captureScreen(page, "map-tiles-failed");
  await context.setOffline(true);
  await captureScreen(page, "map-offline-grid");
  await openOfflineMapDialog(page, t);
  await captureScreen(page, "offline-map-no-connection");
});

test("offline map before there is an area or a source", async ({ page, t }) => {
  await openNewMission(page, t);
  const dialog = await openOfflineMapDialog(page, t);
  await captureScreen(page, "offline-map-no-area");
  await getButton(dialog, t("common.close")).click();
  await page.evaluate(() =>
    Object.assign(globalThis.swathlineDev.services.config, { tileUrlTemplate: null, tileAttribution: null }),
  );
  await openOfflineMapDialog(page, t);
  await captureScreen(page, "offline-map-no-source");
  await getButton(dialog, t("map.offline.noSource.action")).click();
  await captureScreen(page, "settings-no-source");
});

test("offline map over the tile limit", async ({ page, t }) => {
  await openNewMission(page, t);
  await importBoundary(page, t, createRectangle(2000, 2000));
  const dialog = await openOfflineMapDialog(page, t);
  await dialog.getByRole("radio", { name: t("map.offline.details.highest") }).click();
  await captureScreen(page, "offline-map-over-limit");
});

test("offline map download", async ({ page, t }) => {
  await drawNewMission(page, t, { name: "Riverside Logistics Park, phase 2: northern earthworks and access road" });
  await captureScreen(page, "map-mission");
  const dialog = await openOfflineMapDialog(page, t);
  await captureScreen(page, "offline-map-options");

  const stopHolding = await interceptTileDownloads(page, 180, () => {});
  await getButton(dialog, t("map.offline.download")).click();
  await captureScreen(page, "offline-map-downloading");
  await getButton(dialog, t("map.offline.pause")).click();
  await captureScreen(page, "offline-map-paused");
  await stopHolding();

  const stopFailing = await interceptTileDownloads(page, 40, (route) => route.abort());
  await getButton(dialog, t("map.offline.resume")).click();
  await getButton(dialog, t("common.retry")).waitFor();
  await captureScreen(page, "offline-map-failed");
  await getButton(dialog, t("common.close")).click();
  await stopFailing();

  await openSettings(page, t);
  await captureScreen(page, "settings-incomplete-map", { scrollTarget: page.getByTestId("offline-area") });
  await getButton(page, t("settings.offline.resume")).click();
  await getButton(dialog, t("common.done")).waitFor({ timeout: 60_000 });
  await captureScreen(page, "offline-map-complete");
  await getButton(dialog, t("common.done")).click();
  await page.getByTestId("offline-area").getByRole("button").click();
  await captureScreen(page, "settings-remove-map");
});
