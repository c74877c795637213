import {
  buildGaussKruegerPrj,
  buildKml,
  buildKmlPolygon,
  buildShp,
  buildZip,
  closeRing,
} from "../../test/boundaryFiles.js";
import { createSitePolygon } from "../../test/flownMission.js";
import { chooseBoundaryFile, openBoundaryImport, pasteCoordinates } from "../support/boundaryImport.js";
import { captureScreen } from "../support/captureScreen.js";
import { test } from "../support/fixtures.js";
import { getButton, getTextbox } from "../support/locators.js";

const createRing = (corners) => createSitePolygon(corners).coordinates[0];
const L_SHAPE = createRing([
  [0, 0],
  [400, 0],
  [400, 120],
  [180, 140],
  [160, 300],
  [0, 280],
]);
const PENTAGON = createRing([
  [0, 30],
  [420, -20],
  [470, 150],
  [380, 290],
  [30, 320],
]);
const HOLE = createRing([
  [200, 120],
  [300, 110],
  [310, 200],
  [210, 210],
]);
const COUNTY = createRing([
  [0, 0],
  [4000, 500],
  [3000, 3000],
  [-500, 2200],
]);
const GRID_SHP = buildShp([
  closeRing([
    [500_000, 2_490_000],
    [500_050, 2_490_250],
    [500_400, 2_490_210],
    [500_380, 2_490_000],
  ]),
]);

test("boundary import", async ({ page, t }) => {
  async function captureStep(name) {
    await getButton(page.getByRole("dialog"), t("common.back")).waitFor();
    await captureScreen(page, name);
    await getButton(page.getByRole("dialog"), t("common.back")).click();
  }

  await openBoundaryImport(page, t);
  await captureScreen(page, "import-source");

  await chooseBoundaryFile(page, t, {
    name: "Riverside Quarter phase 2 boundary, revision C.zip",
    content: buildZip({ "lot.shp": GRID_SHP }),
  });
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "import-file-error");

  const lots = buildKml(
    ["Phase 1", buildKmlPolygon(L_SHAPE)],
    ["Phase 2, with the tower crane and the temporary haul road", buildKmlPolygon(PENTAGON, [HOLE])],
    ["Land holding", buildKmlPolygon(COUNTY)],
  );
  await chooseBoundaryFile(page, t, { name: "lots.kml", content: lots });
  await captureStep("import-chooser");

  const parcels = Array.from({ length: 300 }, (_, index) => [
    `Parcel ${index + 1}`,
    buildKmlPolygon(index % 2 ? L_SHAPE : PENTAGON),
  ]);
  await chooseBoundaryFile(page, t, { name: "cadastre.kml", content: buildKml(...parcels) });
  await getTextbox(page, t("import.search")).waitFor();
  await captureScreen(page, "import-chooser-search");
  await getTextbox(page, t("import.search")).fill("Quarry");
  await captureStep("import-chooser-no-matches");

  await chooseBoundaryFile(page, t, { name: "county.kml", content: buildKml(["County", buildKmlPolygon(COUNTY)]) });
  await captureStep("import-over-limit");

  const prj = buildGaussKruegerPrj("Beijing_1954", '"Krasovsky_1940",6378245.0,298.3');
  await chooseBoundaryFile(page, t, { name: "lot.zip", content: buildZip({ "lot.shp": GRID_SHP, "lot.prj": prj }) });
  await captureStep("import-datum-warning");

  await pasteCoordinates(page, t, L_SHAPE.map(([lon, lat]) => `${lat.toFixed(6)}, ${lon.toFixed(6)}`).join("\n"));
  await captureStep("import-axis-order");

  await pasteCoordinates(page, t, "22.541, 114.057\n22.541, 114.O61\n22.543, 114.061");
  await captureScreen(page, "import-text-error");
});

test("a file that is slow to read", async ({ page, t }) => {
  await openBoundaryImport(page, t);
  await page.evaluate(() => {
    const file = { name: "site.kml", sizeBytes: 1000, readBytes: () => new Promise(() => {}) };
    globalThis.swathlineDev.services.files.pickFile = async () => file;
  });
  await page.getByRole("button", { name: t("import.chooseFile") }).click();
  await page.getByText(t("import.reading")).waitFor();
  await captureScreen(page, "import-reading");
});
