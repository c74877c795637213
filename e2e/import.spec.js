import {
  buildKml,
  buildKmlPolygon,
  buildShp,
  buildZip,
  buildGaussKruegerPrj,
  closeRing,
} from "../test/boundaryFiles.js";
import { createSitePolygon } from "../test/flownMission.js";
import { createRectangle } from "../test/planningFixtures.js";
import {
  applyChosenBoundary,
  chooseBoundaryFile,
  openBoundaryImport,
  pasteCoordinates,
} from "./support/boundaryImport.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getTextbox, getVisibleText } from "./support/locators.js";

const createRectangleRing = (widthM, heightM) => createSitePolygon(createRectangle(widthM, heightM)).coordinates[0];
const TEN_HECTARES = createRectangleRing(400, 250);
const GRID_SHP = buildShp([
  closeRing([
    [500_000, 2_490_000],
    [500_000, 2_490_250],
    [500_400, 2_490_250],
    [500_400, 2_490_000],
  ]),
]);

async function confirmBoundary(page, t) {
  await applyChosenBoundary(page, t);
  await expect(page.getByRole("dialog")).toBeHidden();
}

const getPlannedArea = (page, area) => getVisibleText(page, area, { exact: true });

test.beforeEach(({ page, t }) => openBoundaryImport(page, t));

test("a zipped Shapefile becomes the mission's boundary", async ({ page, t }) => {
  await chooseBoundaryFile(page, t, {
    name: "LOT.ZIP",
    content: buildZip({ "lot.shp": GRID_SHP, "lot.prj": buildGaussKruegerPrj() }),
  });
  await confirmBoundary(page, t);
  await expect(getPlannedArea(page, "10.0 ha")).toBeVisible();
});

test("the chosen one of several polygons is imported", async ({ page, t }) => {
  const kml = buildKml(
    ["North lot", buildKmlPolygon(TEN_HECTARES)],
    ["South lot", buildKmlPolygon(createRectangleRing(200, 100))],
  );
  await chooseBoundaryFile(page, t, { name: "lots.kmz", content: buildZip({ "doc.kml": kml }) });
  await page.getByRole("radio", { name: "South lot" }).click();
  await confirmBoundary(page, t);
  await expect(getPlannedArea(page, "2.0 ha")).toBeVisible();
});

test("a polygon over the area limit cannot be chosen", async ({ page, t }) => {
  await chooseBoundaryFile(page, t, {
    name: "county.kml",
    content: buildKml(["County", buildKmlPolygon(createRectangleRing(3000, 2000))]),
  });
  await expect(page.getByRole("radio", { name: "Larger than the limit" })).toBeDisabled();
  await expect(getButton(page, t("import.useBoundary"))).toBeHidden();
});

test("ambiguous pasted coordinates are read in the order that the user chooses", async ({ page, t }) => {
  await pasteCoordinates(page, t, TEN_HECTARES.join("\n"));
  await page.getByRole("button", { name: t("import.axisOrders.lonLat") }).click();
  await confirmBoundary(page, t);
  await expect(getPlannedArea(page, "10.0 ha")).toBeVisible();
});

test("a mistake in pasted coordinates names its row and keeps the text", async ({ page, t }) => {
  const text = "22.541,114.057\n22.541,114.O61\n22.543,114.061\n22.543,114.057";
  await pasteCoordinates(page, t, text);
  await expect(getVisibleText(page, "Row 2 has no valid latitude and longitude")).toBeVisible();
  await expect(getTextbox(page, t("import.coordinates"))).toHaveValue(text);
});

test("a file that cannot be read names the cause and leaves the mission unchanged", async ({ page, t }) => {
  await chooseBoundaryFile(page, t, { name: "site.kml", content: buildKml(["Site", buildKmlPolygon(TEN_HECTARES)]) });
  await confirmBoundary(page, t);
  await getButton(page, t("planner.tools.import")).first().click();
  await chooseBoundaryFile(page, t, { name: "lot.zip", content: buildZip({ "lot.shp": GRID_SHP }) });
  await expect(page.getByRole("alert")).toContainText("“lot.prj” is missing");
  await getButton(page, t("common.cancel")).click();
  await expect(getPlannedArea(page, "10.0 ha")).toBeVisible();
});
