import { normalizeLongitude } from "../../planning/geodesy.js";
import { BoundaryImportError } from "./BoundaryImportError.js";
import { parseAngle } from "./parseAngle.js";
import { hasAnglePair } from "./splitRows.js";

/** X and Y are absent on purpose: X is east in GIS, and north in Chinese and German surveying. */
const AXIS_HEADERS = {
  lat: /(^|[^a-z])(lat|latitude|latitud|breite|breitengrad)($|[^a-z])|纬度|緯度|[北南]纬/,
  lon: /(^|[^a-z])(lon|lng|long|longitude|longitud|länge|längengrad)($|[^a-z])|经度|經度|[东西]经/,
};
const NEGATIVE_HEMISPHERE_HEADER = /[\s(°_](s|w|south|west)\)?$|^[南西][纬经]/;
const EITHER_HEMISPHERE_HEADER = /[/+-]|negative/;

/** A site of 5 km² spans far less, which distinguishes its coordinates from heights and other measurements. */
const MAX_SITE_SPAN_DEG = 1;

/**
 * Finds the two columns that hold coordinates.
 *
 * @param {string[][]} rows
 * @returns {{ index: number, axis: "lat" | "lon" | null, isNegated: boolean }[]} Left to right. `axis` is null when no
 *   header names it. `isNegated` is set by a header such as "Longitude (W)".
 */
export function findCoordinateColumns(rows) {
  const headerColumns = findHeaderColumns(rows);
  const dataRows = rows.filter(hasAnglePair);
  const containsAngles = ({ index }) => isMajority(dataRows, (cells) => parseAngle(cells[index])?.isInteger === false);
  if (headerColumns && (dataRows.length === 0 || headerColumns.every(containsAngles))) return headerColumns;
  if (dataRows.length === 0 && rows.some(hasGridPair)) throw new BoundaryImportError("projectedCoordinates");

  // A typed header with spaces in its titles is not aligned with the values, but it still gives their order.
  return inferColumnIndexes(dataRows).map((index, order) => ({
    axis: null,
    isNegated: false,
    ...headerColumns?.[order],
    index,
  }));
}

/** Returns the last header above the data, so that a title which mentions both axes does not count. */
function findHeaderColumns(rows) {
  const firstDataIndex = rows.findIndex(hasAnglePair);
  const leadingRows = firstDataIndex === -1 ? rows : rows.slice(0, firstDataIndex);
  return leadingRows.map(readHeader).filter(Boolean).pop();
}

function readHeader(cells) {
  const titles = cells.map((cell) => cell.replace(/([a-z])([A-Z])/g, "$1 $2").toLowerCase());
  const columns = Object.entries(AXIS_HEADERS).map(([axis, pattern]) => {
    const index = titles.findIndex((title) => pattern.test(title));
    const title = titles[index] ?? "";
    return { index, axis, isNegated: NEGATIVE_HEMISPHERE_HEADER.test(title) && !EITHER_HEMISPHERE_HEADER.test(title) };
  });
  const isHeader = columns.every(({ index }) => index !== -1) && columns[0].index !== columns[1].index;
  return isHeader ? columns.sort((left, right) => left.index - right.index) : null;
}

function inferColumnIndexes(dataRows) {
  const columnCount = dataRows.reduce((count, cells) => Math.max(count, cells.length), 0);
  const numericColumns = Array.from({ length: columnCount }, (_, index) => ({
    index,
    angles: dataRows.map((cells) => parseAngle(cells[index])).filter(Boolean),
  })).filter(({ angles }) => angles.length > dataRows.length / 2 && angles.some((angle) => !angle.isInteger));
  if (numericColumns.length < 2) throw new BoundaryImportError("noCoordinates");

  const degreeColumns = numericColumns.filter(({ angles }) =>
    isMajority(angles, ({ degrees }) => Math.abs(degrees) <= 180),
  );
  const siteColumns = degreeColumns.filter(({ angles }) => variesWithinSite(angles));
  if (siteColumns.length < 2 && degreeColumns.length <= numericColumns.length - 2) {
    throw new BoundaryImportError("projectedCoordinates");
  }
  // Heights on level ground also vary little, but they have fewer decimals.
  const columns = [siteColumns, degreeColumns, numericColumns].find((candidates) => candidates.length >= 2);
  const preciseColumns = columns.filter(({ angles }) => angles.some(({ degrees }) => degrees !== +degrees.toFixed(3)));
  return (preciseColumns.length >= 2 ? preciseColumns : columns).slice(0, 2).map(({ index }) => index);
}

function hasGridPair(cells) {
  return /\b\d{5,8}[\s,;|]+\d{5,8}\b/.test(cells.join(" "));
}

function variesWithinSite(angles) {
  const offsetsDeg = angles.map(({ degrees }) => Math.abs(normalizeLongitude(degrees - angles[0].degrees)));
  return (
    offsetsDeg.some((offsetDeg) => offsetDeg > 0) && offsetsDeg.every((offsetDeg) => offsetDeg < MAX_SITE_SPAN_DEG)
  );
}

function isMajority(items, predicate) {
  return items.filter(predicate).length > items.length / 2;
}
