import { closeRing, SITE_POLYGON, SITE_POSITIONS } from "../../../test/boundaryFiles.js";
import { parseBoundaryFile, parseBoundaryText } from "../parseBoundaryFile.js";

const READING_TEXT = "51.4514,-0.9783\n51.4522,-0.975\n51.4544,-0.9752";

const buildRows = (formatRow, separator = "\n") =>
  SITE_POSITIONS.map(([lon, lat], index) => formatRow(lat, lon, index + 1)).join(separator);
const toDecimalComma = (value) => String(value).replace(".", ",");
const parseFirstPosition = (text, options) => parseBoundaryText(text, options)[0].polygon.coordinates[0][0];
const PLAIN_ROWS = buildRows((lat, lon) => `${lat},${lon}`);

test.each([
  ["commas", PLAIN_ROWS],
  ["longitude first", buildRows((lat, lon) => `${lon},${lat}`)],
  ["tabs and CRLF", buildRows((lat, lon) => `${lat}\t${lon}`, "\r\n")],
  ["aligned spaces", buildRows((lat, lon) => `  ${lat}    ${lon}`)],
  ["mixed separators", buildRows((lat, lon, number) => `${lat}${[", ", " ", ";", "\t"][number - 1]}${lon}`)],
  ["semicolons and decimal commas", buildRows((lat, lon) => `${toDecimalComma(lat)};${toDecimalComma(lon)}`)],
  ["spaces and decimal commas", buildRows((lat, lon) => `${toDecimalComma(lat)}, ${toDecimalComma(lon)}`)],
  ["quoted decimal commas", buildRows((lat, lon) => `"${toDecimalComma(lat)}","${toDecimalComma(lon)}"`)],
  ["full-width characters", PLAIN_ROWS.replace(/,/g, "，").replace(/2/g, "２")],
  ["point numbers and heights", buildRows((lat, lon, number) => `${number},${lat},${lon},12.${number}`)],
  ["heights before the coordinates", buildRows((lat, lon, number) => `12.${number},${lat},${lon}`)],
  [
    "a title and empty rows",
    `Lot 12 2024\n\n${buildRows((lat, lon, number) => `${number} ${lat} ${lon}`, "\n\n")}\n\n`,
  ],
  ["a comment and a footer", `# WGS 84\n${PLAIN_ROWS}\nChecked on site`],
  ["an upper-case header", `ID,LONGITUDE,LATITUDE\n${buildRows((lat, lon, number) => `${number},${lon},${lat}`)}`],
  ["a Chinese header", `点号,纬度,经度\n${buildRows((lat, lon, number) => `J${number},${lat},${lon}`)}`],
  ["a repeated header", buildRows((lat, lon) => `lat,lon\n${lat},${lon}`)],
  ["a stray quote in a note", buildRows((lat, lon, number) => `${lat},${lon},${number === 2 ? '"gate' : "post"}`)],
  ["labels", buildRows((lat, lon, number) => `Point ${number}: ${lat}, ${lon}`)],
  ["brackets", buildRows((lat, lon) => `(${lat}, ${lon})`)],
  ["one line with semicolons", buildRows((lat, lon) => `${lat}, ${lon}`, "; ")],
  ["one line of KML tuples", buildRows((lat, lon) => `${lon},${lat},0`, " ")],
  ["one line of JSON", JSON.stringify(SITE_POSITIONS)],
  ["a spreadsheet's empty trailing rows", PLAIN_ROWS + "\r\n,".repeat(100_000)],
  ["a closing row", closeRing(SITE_POSITIONS).join("\n")],
])("reads a list with %s", (_, text) => {
  expect(parseBoundaryText(text)).toEqual([{ name: "", polygon: SITE_POLYGON }]);
});

test("treats a GBK header as an unknown header", () => {
  const bytes = Buffer.from(`\xce\xb3\xb6\xc8,\xbe\xad\xb6\xc8\r\n${PLAIN_ROWS}`, "latin1");
  expect(parseBoundaryFile("site.csv", bytes)[0].polygon).toEqual(SITE_POLYGON);
});

test.each([
  ["a header", `lon,lat\n${READING_TEXT.replace(/(.+),(.+)/g, "$2,$1")}`],
  ["a header that names the hemisphere", `Lat (N),Long (W)\n${READING_TEXT.replace(/-/g, "")}`],
  ["hemisphere suffixes", READING_TEXT.replace(/(.+),-(.+)/g, "$2° W, $1° N")],
  ["hemisphere prefixes", READING_TEXT.replace(/(.+),-(.+)/g, "N $1 W $2")],
  ["hemisphere columns", READING_TEXT.replace(/(.+),-(.+)/g, "$1,N,$2,W")],
  ["accounting negatives", `lat,lon\n${READING_TEXT.replace(/-(.+)/g, "($1)")}`],
])("takes the order and the sign from %s", (_, text) => {
  expect(parseFirstPosition(text)).toEqual([-0.9783, 51.4514]);
});

test.each([
  ["symbols", (seconds) => `33°51'${seconds}"S 151°12'${seconds}"E`],
  ["typographic symbols and spaces", (seconds) => `33° 51′ ${seconds}″ S 151° 12′ ${seconds}″ E`],
  ["spaces alone", (seconds) => `33 51 ${seconds} S 151 12 ${seconds} E`],
  ["Chinese words", (seconds) => `南纬33度51分${seconds}秒，东经151度12分${seconds}秒`],
])("reads degrees, minutes and seconds written with %s", (_, formatRow) => {
  const text = ["36.0", "40.5", "45.5"].map(formatRow).join("\n");
  expect(parseFirstPosition(text)).toEqual([expect.closeTo(151.21, 9), expect.closeTo(-33.86, 9)]);
});

test.each([
  ["no header", READING_TEXT],
  ["X and Y headers", `X,Y\n${READING_TEXT}`],
])("asks for the axis order of a list with %s", (_, text) => {
  expect(() => parseBoundaryText(text)).toThrow(expect.objectContaining({ code: "ambiguousAxisOrder" }));
});

test.each([
  ["latLon", [-0.9783, 51.4514]],
  ["lonLat", [51.4514, -0.9783]],
])("applies the axis order %s", (axisOrder, expectedPosition) => {
  expect(parseFirstPosition(READING_TEXT, { axisOrder })).toEqual(expectedPosition);
});

test("keeps a first vertex at whole degrees", () => {
  expect(parseFirstPosition("22,114\n22.001,114.002\n22.002,114.001\n22.002,114")).toEqual([114, 22]);
});

test("begins a second boundary after a closed one", () => {
  const secondRing = SITE_POSITIONS.map(([lon, lat]) => [lon + 0.01, lat]);
  expect(parseBoundaryText([...closeRing(SITE_POSITIONS), ...secondRing].join("\n"))).toHaveLength(2);
});

test.each([
  ["first", "22.540911", 1],
  ["middle", "22.541003", 2],
  ["last", "22.543101", 4],
])("names the %s row when it has a mistake", (_, value, rowNumber) => {
  expect(() => parseBoundaryText(PLAIN_ROWS.replace(value, "22.54O"))).toThrow(
    expect.objectContaining({ code: "invalidRow", params: { rowNumber, text: expect.stringContaining("22.54O") } }),
  );
});

test.each([
  ["noCoordinates", "See the attached drawing"],
  ["tooFewVertices", "22.5,114.1\n22.6,114.2"],
  ["projectedCoordinates", "500000.1,2490000.1\n500400.1,2490000.1\n500400.1,2490250.1"],
  ["projectedCoordinates", "500000,2490000\n500400,2490000\n500400,2490250"],
  ["tooManyVertices", "22.5,114.1\n".repeat(20_000)],
])("reports %s (case %#)", (code, text) => {
  expect(() => parseBoundaryText(text)).toThrow(expect.objectContaining({ code }));
});
