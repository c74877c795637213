import { strToU8 } from "fflate";
import {
  buildKml,
  buildKmlPolygon,
  buildZip,
  closeRing,
  SITE_POLYGON,
  SITE_POSITIONS,
} from "../../test/boundaryFiles.js";
import { createI18n, LANGUAGES } from "../i18n/createI18n.js";
import { MAX_IMPORT_BYTES, MAX_VERTEX_COUNT } from "../planning/limits.js";
import { createCirclePolygon } from "../planning/polygons.js";
import { BOUNDARY_IMPORT_ERROR_CODES } from "./boundary/BoundaryImportError.js";
import { parseBoundaryFile, parseBoundaryText } from "./parseBoundaryFile.js";

const SITE_KML = buildKml(["基坑", buildKmlPolygon(closeRing(SITE_POSITIONS))]);
const HOLE = closeRing([
  [114.059, 22.542],
  [114.059, 22.5425],
  [114.06, 22.5425],
]);

const parseFile = (fileName, content) =>
  parseBoundaryFile(fileName, typeof content === "string" ? strToU8(content) : content);
const parseGeoJson = (value) => parseFile("site.geojson", JSON.stringify(value));
const createPolygon = (...rings) => ({ type: "Polygon", coordinates: rings });
const createLine = (positions) => ({ type: "LineString", coordinates: positions });

describe("KML and KMZ", () => {
  test.each([
    ["a KML file", "site.kml", SITE_KML],
    ["an upper-case extension", "SITE.KML", SITE_KML],
    ["a byte-order mark", "site.kml", `\ufeff${SITE_KML}`],
    ["namespace prefixes", "site.kml", SITE_KML.replace(/<(\/?)(\w)/g, "<$1k:$2").replace("xmlns=", "xmlns:k=")],
    ["spaces after commas", "site.kml", SITE_KML.replace(/,/g, ", ")],
    ["an HTML entity", "site.kml", SITE_KML.replace("<Polygon>", "<description>a&nbsp;b</description><Polygon>")],
    ["a KMZ without doc.kml", "site.kmz", buildZip({ "wpmz/template.kml": SITE_KML })],
    ["a KMZ named .kml", "site.kml", buildZip({ "doc.kml": SITE_KML })],
    ["macOS metadata", "site.zip", buildZip({ "__MACOSX/._doc.kml": "\0\0", "doc.kml": SITE_KML })],
  ])("reads the boundary despite %s", (_, fileName, content) => {
    expect(parseFile(fileName, content)).toEqual([{ name: "基坑", polygon: SITE_POLYGON }]);
  });

  test("keeps an inner boundary as a hole", () => {
    const [{ polygon }] = parseFile("site.kml", buildKml(["Site", buildKmlPolygon(SITE_POSITIONS, [HOLE])]));
    expect(polygon.coordinates[1]).toEqual(HOLE);
  });

  test("numbers the parts of a MultiGeometry", () => {
    const geometry = `<MultiGeometry>${buildKmlPolygon(SITE_POSITIONS)}${buildKmlPolygon(HOLE)}</MultiGeometry>`;
    expect(parseFile("site.kml", buildKml(["Lot", geometry])).map(({ name }) => name)).toEqual(["Lot (1)", "Lot (2)"]);
  });

  test("uses the file's name when the placemark's is in a legacy encoding", () => {
    const bytes = Buffer.from(SITE_KML.replace("基坑", "\xb9\xa4\xb5\xd8"), "latin1");
    expect(parseFile("North field.kml", bytes)[0].name).toBe("North field");
  });

  test("reads pasted KML", () => {
    expect(parseBoundaryText(SITE_KML)[0].polygon).toEqual(SITE_POLYGON);
  });
});

describe("GeoJSON", () => {
  test.each([
    ["Z values", createPolygon(closeRing(SITE_POSITIONS).map((position) => [...position, 12]))],
    ["clockwise winding", createPolygon(closeRing(SITE_POSITIONS).reverse())],
    ["an open ring", createPolygon(SITE_POSITIONS)],
    ["repeated vertices", createPolygon(closeRing(SITE_POSITIONS).flatMap((position) => [position, position]))],
    ["numbers as strings", createPolygon(SITE_POSITIONS.map((position) => position.map(String)))],
    ["a closed line", createLine(closeRing(SITE_POSITIONS))],
    [
      "a point beside it",
      { type: "GeometryCollection", geometries: [{ type: "Point", coordinates: [0, 0] }, SITE_POLYGON] },
    ],
  ])("gives the same polygon with %s", (_, geometry) => {
    expect(parseGeoJson(geometry)).toEqual([{ name: "site", polygon: SITE_POLYGON }]);
  });

  test("accepts a line that ends within 2 m of its start", () => {
    expect(parseGeoJson(createLine([...SITE_POSITIONS, [114.057902, 22.54092]]))).toHaveLength(1);
  });

  test("names a feature from its properties", () => {
    const feature = { type: "Feature", properties: { id: 3, FIELD_NAME: "Top field" }, geometry: SITE_POLYGON };
    expect(parseGeoJson({ type: "FeatureCollection", features: [feature] })[0].name).toBe("Top field");
  });

  test("wraps a longitude past 180°", () => {
    const [{ polygon }] = parseGeoJson(
      createPolygon([
        [179.998, -16.802],
        [180.002, -16.802],
        [180.002, -16.8],
      ]),
    );
    expect(polygon.coordinates[0][1][0]).toBeCloseTo(-179.998, 9);
  });
});

describe("refusals", () => {
  const toJson = JSON.stringify;
  const denseCircle = createCirclePolygon({ lat: 0, lon: 0 }, 500, MAX_VERTEX_COUNT + 1);

  test.each([
    ["emptyFile", "site.kml", ""],
    ["fileTooLarge", "site.kml", new Uint8Array(MAX_IMPORT_BYTES + 1)],
    ["unzippedTooLarge", "site.kmz", buildZip({ "doc.kml": new Uint8Array(MAX_IMPORT_BYTES + 1) })],
    ["damagedArchive", "site.kmz", buildZip({ "doc.kml": SITE_KML }).slice(0, 100)],
    ["emptyArchive", "site.zip", buildZip({ "notes.pdf": "" })],
    ["damagedKml", "site.kml", SITE_KML.slice(0, SITE_KML.indexOf("114.057709"))],
    ["networkLink", "site.kml", "<kml><NetworkLink/></kml>"],
    ["noPolygons", "site.kml", buildKml(["Gate", "<Point><coordinates>1,2</coordinates></Point>"])],
    ["invalidCoordinate", "site.kml", SITE_KML.replace("22.541003", "")],
    ["damagedGeoJson", "site.json", toJson(SITE_POLYGON).slice(0, -5)],
    ["openLine", "site.json", toJson(createLine(SITE_POSITIONS))],
    ["tooFewVertices", "site.json", toJson(createPolygon(closeRing(SITE_POSITIONS.slice(0, 2))))],
    ["tooManyVertices", "site.json", toJson(denseCircle)],
    ["coordinateOutOfRange", "site.json", toJson(createPolygon(SITE_POSITIONS.map(([lon, lat]) => [lat, lon])))],
    ["projectedCoordinates", "site.json", toJson(createPolygon([[500000, 2490000]]))],
    ["notUtf8", "site.txt", Buffer.from("\ufeff22.5\t114.0", "utf16le")],
    ["shapefileNotZipped", "site.shp", "x"],
    ["workbook", "site.xlsx", buildZip({ "xl/workbook.xml": "" })],
    ["unsupportedFormat", "site.dwg", "AC1032"],
  ])("reports %s", (code, fileName, content) => {
    expect(() => parseFile(fileName, content)).toThrow(expect.objectContaining({ code }));
  });

  test.each(LANGUAGES)("has a message in %s for each error", (language) => {
    const i18n = createI18n(language);
    const shownCodes = BOUNDARY_IMPORT_ERROR_CODES.filter((code) => code !== "ambiguousAxisOrder");
    expect(shownCodes.filter((code) => !i18n.getResource(language, "translation", `import.errors.${code}`))).toEqual(
      [],
    );
  });
});
