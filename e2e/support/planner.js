import { expect } from "@playwright/test";
import { findNearestSite } from "../../dev/tiles/imagery.js";
import { toPolygon } from "../../test/planningFixtures.js";
import { applyChosenBoundary, chooseBoundaryFile } from "./boundaryImport.js";
import { getButton, getTextbox } from "./locators.js";

/** The construction site in the preview imagery at which test projects are created: `{ lat, lon, polygon }`. */
export const SITE = findNearestSite({ lat: 51.46085, lon: -0.97778 });

/** Returns the GeoJSON Polygon through `offsets`, each `[eastM, northM]` from SITE. */
export function createSitePolygon(offsets) {
  return toPolygon(offsets, { origin: SITE });
}

/** Returns a rectangle centred on SITE. */
export function createRectangle(widthM, heightM) {
  const [x, y] = [widthM / 2, heightM / 2];
  return createSitePolygon([
    [-x, -y],
    [x, -y],
    [x, y],
    [-x, y],
  ]);
}

export const getVertices = (page) => page.getByTestId(/^vertex-/);
export const getProjection = (page, field) => page.getByTestId(`projection-${field}`);

/** Switches to imperial units from the Projects screen and returns there. */
export async function chooseImperialUnits(page, t) {
  await page.getByRole("tab", { name: t("common.tabs.settings") }).click();
  await page.getByRole("radio", { name: t("settings.general.imperial") }).click();
  await page.getByRole("tab", { name: t("common.tabs.projects") }).click();
}

/** Opens the planner from Project detail. */
export async function startMission(page, t) {
  await getButton(page, t("projects.detail.newMission")).click();
  await page.getByTestId("drone-model").waitFor();
}

/** Chooses `planner.tools.<toolName>` from the overflow menu, which every layout has. */
export async function chooseMenuItem(page, t, toolName) {
  await getButton(page, t("planner.moreActions")).click();
  await getButton(page.getByTestId("menu-surface"), t(`planner.tools.${toolName}`)).click();
}

/** Imports `polygon` as a GeoJSON file. A new mission takes `name` from it. */
export async function importBoundary(page, t, polygon, name = "boundary") {
  await chooseMenuItem(page, t, "import");
  await chooseBoundaryFile(page, t, { name: `${name}.geojson`, content: JSON.stringify(polygon) });
  await applyChosenBoundary(page, t);
}

export async function chooseDroneModel(page, droneModelName) {
  await page.getByTestId("drone-model").click();
  await page.getByRole("radio", { name: droneModelName }).click();
}

/** Types `value` into the input of the mission's `field`. */
export async function setField(page, t, field, value) {
  await getTextbox(page, t(`planner.fields.${field}`)).fill(String(value));
}

export async function renameMission(page, t, name) {
  await getButton(page, t("planner.rename")).click();
  await getTextbox(page, t("planner.fields.name")).fill(name);
  await getButton(page.getByRole("dialog"), t("common.done")).click();
}

/** Saves the mission and waits for review mode. */
export async function saveMission(page, t) {
  await getButton(page, t("common.save")).click();
  await getButton(page, t("common.edit")).waitFor();
}

/** Resolves to the figure that the projections card shows for `field`, without its unit. */
export async function readProjection(page, field) {
  const metric = getProjection(page, field);
  await expect(metric).toContainText(/\d/);
  return Number((await metric.textContent()).replaceAll(",", "").match(/[\d.]+/)[0]);
}

/** Plans and saves a mission from Project detail, and ends in review mode. Resolves to `{ photoCount }`. */
export async function planMission(
  page,
  t,
  { polygon = createRectangle(120, 80), name, droneModelName, fields = {} } = {},
) {
  await startMission(page, t);
  await importBoundary(page, t, polygon, name ?? t("planner.defaultName", { number: 1 }));
  if (droneModelName) await chooseDroneModel(page, droneModelName);
  for (const [field, value] of Object.entries(fields)) await setField(page, t, field, value);
  await saveMission(page, t);
  return { photoCount: await readProjection(page, "photoCount") };
}

export async function openPreflight(page, t) {
  await getButton(page, t("planner.preflight")).click();
}

/** Taps the map at each of `positions`, `[x, y]` in CSS pixels, and waits for the vertex that each tap adds. */
export async function tapCorners(page, positions) {
  const handles = getVertices(page);
  for (const [x, y] of positions) {
    const handleCount = await handles.count();
    await page.mouse.click(x, y);
    await expect(handles).toHaveCount(handleCount + 1);
  }
}

/** Presses the handle `testId` and moves it by `[deltaX, deltaY]` CSS pixels, leaving the button down. */
export async function startHandleDrag(page, testId, [deltaX, deltaY]) {
  const handle = page.getByTestId(testId);
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 8 });
}

export async function dragHandle(page, testId, delta) {
  await startHandleDrag(page, testId, delta);
  await page.mouse.up();
}
