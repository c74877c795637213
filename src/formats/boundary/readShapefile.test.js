import { buildDbf, buildGaussKruegerPrj, buildShp, buildZip, closeRing } from "../../../test/boundaryFiles.js";
import { getPolygonAreaM2 } from "../../planning/polygons.js";
import { parseBoundaryFile } from "../parseBoundaryFile.js";

/** A 400 × 250 m rectangle whose first corner is where the central meridian crosses the equator. */
const GRID_RING = closeRing([
  [500_000, 0],
  [500_000, 250],
  [500_400, 250],
  [500_400, 0],
]);
const SHP = buildShp([GRID_RING]);
const PRJ = buildGaussKruegerPrj();

const parseZip = (contentByPath) => parseBoundaryFile("site.zip", buildZip(contentByPath));

test("converts grid coordinates to longitude and latitude", () => {
  const [{ polygon }] = parseZip({ "lot.shp": SHP, "lot.prj": PRJ });
  expect(polygon.coordinates[0][0]).toEqual([expect.closeTo(114, 8), expect.closeTo(0, 8)]);
});

test("keeps the area of a projected polygon", () => {
  const [{ polygon }] = parseZip({ "lot.shp": SHP, "lot.prj": PRJ });
  expect(getPolygonAreaM2(polygon)).toBeCloseTo(100_000, -1);
});

test("finds a layer's files in a directory, whatever their case", () => {
  expect(parseZip({ "data/LOT.SHP": SHP, "data/lot.prj": PRJ })).toHaveLength(1);
});

test("names each polygon from the attribute table", () => {
  const layer = { "lot.shp": buildShp([GRID_RING, GRID_RING]), "lot.dbf": buildDbf(["East", "西区"]), "lot.prj": PRJ };
  expect(parseZip(layer).map(({ name }) => name)).toEqual(["East", "西区"]);
});

test("flags a datum that has no shift to WGS 84", () => {
  const prj = buildGaussKruegerPrj("Beijing_1954", '"Krasovsky_1940",6378245.0,298.3');
  expect(parseZip({ "lot.shp": SHP, "lot.prj": prj })[0].unshiftedDatumName).toBe("Beijing 1954 GK 114E");
});

test("does not flag a geocentric datum", () => {
  expect(parseZip({ "lot.shp": SHP, "lot.prj": PRJ })[0]).not.toHaveProperty("unshiftedDatumName");
});

test.each([
  ["no .prj", "missingProjection", { "lot.shp": SHP }],
  ["an invalid .prj", "unsupportedProjection", { "lot.shp": SHP, "lot.prj": "unknown" }],
  ["a site grid", "unsupportedProjection", { "lot.shp": SHP, "lot.prj": 'LOCAL_CS["Site",UNIT["m",1]]' }],
  ["a truncated .shp", "damagedShapefile", { "lot.shp": SHP.slice(0, -16), "lot.prj": PRJ }],
  ["a negative record length", "damagedShapefile", { "lot.shp": SHP.slice().fill(0xff, 104, 108), "lot.prj": PRJ }],
  [
    "a wrong row count",
    "damagedShapefile",
    { "lot.shp": SHP, "lot.dbf": buildDbf(["A"]).fill(0x7f, 4, 8), "lot.prj": PRJ },
  ],
])("refuses a layer with %s", (_, code, contentByPath) => {
  expect(() => parseZip(contentByPath)).toThrow(expect.objectContaining({ code, params: { layerName: "lot" } }));
});
