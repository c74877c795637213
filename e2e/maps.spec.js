import { expect, test } from "./support/fixtures.js";
import { getButton } from "./support/locators.js";
import {
  downloadOfflineMap,
  drawNewMission,
  getCenter,
  getVisibleByTestId,
  interceptTileDownloads,
  isTileUrl,
  openNewMission,
  openOfflineMapDialog,
  openSettings,
} from "./support/maps.js";
import { chooseMenuItem, createRectangle, importBoundary } from "./support/planner.js";

const getVertex = (page, index) => page.getByTestId(`vertex-${index}`);
const getTiles = (page) => getVisibleByTestId(page, "tile-map").locator("img");

async function getEdgeLengthDp(page) {
  const [start, end] = [await getCenter(getVertex(page, 2)), await getCenter(getVertex(page, 3))];
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Resolves to the distance in px, within one frame, between the boundary's top corner and the handle on it. */
function measureHandleOffset(page) {
  return page.evaluate(() => {
    const handle = document.querySelector('[data-testid="vertex-0"]').getBoundingClientRect();
    const path = [...document.querySelectorAll('[data-testid="map-layer-boundary"] path')].at(-1);
    const corner = path.getPointAtLength(0).matrixTransform(path.getScreenCTM());
    return Math.hypot(handle.x + handle.width / 2 - corner.x, handle.y + handle.height / 2 - corner.y);
  });
}

test.describe("gestures", () => {
  test.beforeEach(({ page, t }) => drawNewMission(page, t));

  test("a handle stays on its corner throughout a pan", async ({ page }) => {
    const start = await getCenter(getVertex(page, 0));
    await page.mouse.move(450, 380);
    await page.mouse.down();
    for (let step = 1; step <= 12; step++) {
      await page.mouse.move(450 + step * 20, 380 + step * 8);
      expect(await measureHandleOffset(page)).toBeLessThan(1.5);
    }
    expect((await getCenter(getVertex(page, 0))).x).toBeGreaterThan(start.x + 200);
  });

  test("a corner that is tapped just before Save is saved", async ({ page, t }) => {
    await page.mouse.click(180, 330);
    await getButton(page, t("common.save")).dispatchEvent("click");
    await getButton(page, t("common.edit")).click();
    await expect(getVertex(page, 5)).toBeVisible();
  });

  test("on a phone, the zoom buttons cover no corner of a fitted site", async ({ page, t }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    await chooseMenuItem(page, t, "frameSite");
    const { x: buttonsLeft } = await getButton(page, t("map.zoomIn")).boundingBox();
    await expect.poll(async () => (await getCenter(getVertex(page, 1))).x).toBeLessThan(buttonsLeft - 16);
  });

  test("the zoom-out button halves the scale", async ({ page, t }) => {
    const lengthDp = await getEdgeLengthDp(page);
    await getButton(page, t("map.zoomOut")).click();
    await expect.poll(() => getEdgeLengthDp(page)).toBeCloseTo(lengthDp / 2, 0);
  });

  test("spreading two fingers zooms in", async ({ page, context }) => {
    const lengthDp = await getEdgeLengthDp(page);
    const session = await context.newCDPSession(page);
    const getTouchPoints = (offsetDp) => [
      { id: 0, x: 520 - offsetDp, y: 400 },
      { id: 1, x: 520 + offsetDp, y: 400 },
    ];
    await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: getTouchPoints(50) });
    for (let offsetDp = 55; offsetDp <= 150; offsetDp += 5) {
      await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: getTouchPoints(offsetDp) });
    }
    await expect.poll(() => getEdgeLengthDp(page)).toBeGreaterThan(1.5 * lengthDp);
  });

  test("a handle follows a drag with no long press", async ({ page }) => {
    const start = await getCenter(getVertex(page, 0));
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x - 70, start.y + 40, { steps: 5 });
    await page.mouse.up();
    await expect
      .poll(() => getCenter(getVertex(page, 0)))
      .toEqual({ x: expect.closeTo(start.x - 70, 0), y: expect.closeTo(start.y + 40, 0) });
    await expect.poll(() => measureHandleOffset(page)).toBeLessThan(1.5);
  });
});

test("a boundary can be drawn across 180°", async ({ page, t }) => {
  await drawNewMission(page, t, { site: "-16.8, 179.9999" });
  await expect(getVisibleByTestId(page, "photo-points-light")).toHaveCount(1);
  await expect(getVisibleByTestId(page, "missing-tiles-banner")).toHaveCount(0);
  expect(await measureHandleOffset(page)).toBeLessThan(1.5);
});

test("offline with no stored map, the grid and the banner are shown", async ({ page, context, t }) => {
  await drawNewMission(page, t);
  await context.setOffline(true);
  await expect(getVisibleByTestId(page, "missing-tiles-banner")).toContainText(t("map.missingTiles.offline"));
  await expect(getVisibleByTestId(page, "map-grid")).toHaveCount(1);
});

test("imagery that failed to load returns after a tap on the banner", async ({ page, t }) => {
  await page.route(isTileUrl, (route) => route.abort());
  await drawNewMission(page, t);
  const banner = getVisibleByTestId(page, "missing-tiles-banner");
  await banner.waitFor();
  await page.unroute(isTileUrl);
  await banner.click();
  await expect(banner).toHaveCount(0);
  await expect(getTiles(page).first()).toHaveJSProperty("naturalWidth", 256);
});

test("a download over the tile limit is refused with its reason", async ({ page, t }) => {
  await openNewMission(page, t);
  await importBoundary(page, t, createRectangle(2000, 2000));
  const dialog = await openOfflineMapDialog(page, t);
  await dialog.getByRole("radio", { name: t("map.offline.details.highest") }).click();
  await expect(dialog).toContainText(t("map.offline.blockers.detailTooHigh", { limit: "5,000" }));
  await expect(getButton(dialog, t("map.offline.download"))).toBeDisabled();
});

test.describe("offline maps", () => {
  test.beforeEach(({ page, t }) => drawNewMission(page, t));

  test("a downloaded map is shown offline, also past its stored zoom", async ({ page, context, t }) => {
    await downloadOfflineMap(page, t);
    await context.setOffline(true);
    const zoomInButton = getButton(page, t("map.zoomIn"));
    await expect(async () => {
      await zoomInButton.click({ timeout: 2000 }).catch(() => {});
      await expect(zoomInButton).toBeDisabled({ timeout: 600 });
    }).toPass();
    await expect(getTiles(page).last()).toHaveAttribute("src", /^blob:/);
    await expect(getVisibleByTestId(page, "missing-tiles-banner")).toHaveCount(0);
  });

  test("a stored area is not offered for download again", async ({ page, t }) => {
    await downloadOfflineMap(page, t);
    await expect(await openOfflineMapDialog(page, t)).toContainText(t("map.offline.blockers.alreadyStored"));
  });

  test("a download continues by itself when the connection returns", async ({ page, context, t }) => {
    const dialog = await openOfflineMapDialog(page, t);
    const stopFailing = await interceptTileDownloads(page, 50, (route) => route.abort());
    await getButton(dialog, t("map.offline.download")).click();
    await expect(dialog).toContainText(t("map.offline.errors.unreachable"));
    await context.setOffline(true);
    await getVisibleByTestId(page, "tile-map").locator('img[src^="http"]').first().waitFor({ state: "detached" });
    await stopFailing();
    await context.setOffline(false);
    await expect(dialog).toContainText(t("map.offline.status.complete"), { timeout: 60_000 });
  });

  test("a download that the app's restart interrupted is resumed from Settings", async ({ page, t }) => {
    const dialog = await openOfflineMapDialog(page, t);
    const stopHolding = await interceptTileDownloads(page, 50, () => {});
    await getButton(dialog, t("map.offline.download")).click();
    await expect(dialog).toContainText("50 of");
    await page.reload();
    await stopHolding();
    await page.getByRole("tab", { name: t("common.tabs.settings") }).click();
    await getButton(page, t("settings.offline.resume")).click();
    await expect(dialog).toContainText(t("map.offline.status.complete"), { timeout: 60_000 });
  });

  test("a Wi-Fi sign-in page is never stored as a tile", async ({ page, t }) => {
    const dialog = await openOfflineMapDialog(page, t);
    await interceptTileDownloads(page, 0, (route) =>
      route.fulfill({ contentType: "image/jpeg", body: "<html>Sign in</html>" }),
    );
    await getButton(dialog, t("map.offline.download")).click();
    await expect(dialog).toContainText(t("map.offline.errors.notImage"));
    expect(await page.evaluate(() => caches.keys())).toEqual([]);
  });

  test("cancelling a download leaves nothing stored", async ({ page, t }) => {
    const dialog = await openOfflineMapDialog(page, t);
    await interceptTileDownloads(page, 20, () => {});
    await getButton(dialog, t("map.offline.download")).click();
    await expect(dialog).toContainText("20 of");
    await getButton(dialog, t("map.offline.cancel")).click();
    await expect(dialog).toHaveCount(0);
    expect(await page.evaluate(() => caches.keys())).toEqual([]);
  });

  test("Settings lists a stored map with its size and removes it", async ({ page, t }) => {
    await downloadOfflineMap(page, t);
    await openSettings(page, t);
    await expect(page.getByTestId("offline-area")).toContainText(/\d\.\d\sMB/);
    await page.getByRole("button", { name: /^Remove the map/ }).click();
    await getButton(page, t("settings.offline.removeConfirm")).click();
    await expect(page.getByText(t("settings.offline.empty"))).toBeVisible();
  });
});
