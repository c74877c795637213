import { MAX_VERTEX_COUNT, MIN_VERTEX_COUNT } from "../../planning/limits.js";
import { BoundaryImportError, MAX_QUOTED_LENGTH } from "./BoundaryImportError.js";
import { findCoordinateColumns } from "./findCoordinateColumns.js";
import { normalizeAngleSymbols, parseAngle } from "./parseAngle.js";
import { splitRows } from "./splitRows.js";

/** Leaves room for titles, repeated vertices and several boundaries, and refuses a point cloud before parsing it. */
const MAX_ROW_COUNT = 5 * MAX_VERTEX_COUNT;
const MAX_TEXT_LENGTH = 1000 * MAX_VERTEX_COUNT;

const DIGITS = "0123456789０１２３４５６７８９";
const DIGIT = new RegExp(`[${DIGITS}]`);

/** "#1" is a point number and "#N/A" is a spreadsheet's error value. */
const COMMENT_CELL = /^(\/\/|#(?!\d+$|N\/A|[A-Z/0]+[!?]))/;

/**
 * Returns the boundaries in a list of coordinates, one vertex per row. See `buildBoundaries` for their shape.
 *
 * @param {string} text
 * @param {"latLon" | "lonLat"} [axisOrder] Used only when the text does not settle the order.
 */
export function readCoordinateList(text, axisOrder) {
  const rows = splitRows(splitLines(text));
  const vertexRows = readVertexRows(rows, findCoordinateColumns(rows));
  const isLatitudeFirst = (detectAxisOrder(vertexRows) ?? axisOrder ?? requestAxisOrder(vertexRows)) === "latLon";
  const positions = vertexRows.map((row) => readPosition(row, isLatitudeFirst));
  return splitRings(positions).map((ring) => ({ name: "", rings: [ring] }));
}

function splitLines(text) {
  const listText = removeTrailingLines(text);
  if (listText.length > MAX_TEXT_LENGTH) throw createLimitError();
  const lines = listText.split(/\r\n|\r|\n/, MAX_ROW_COUNT + 1);
  const numericLines = lines.filter((line) => DIGIT.test(line));
  // One line may hold every vertex: "a,b; c,d", "a,b c,d" or "[a,b],[c,d]".
  const inlineVertices = numericLines.length === 1 ? splitInlineVertices(numericLines[0]) : null;
  if (Math.max(lines.length, inlineVertices?.length ?? 0) > MAX_ROW_COUNT) throw createLimitError();
  return (inlineVertices ?? lines).map(normalizeAngleSymbols);
}

/** Cuts the lines after the last digit. A spreadsheet can append a million empty rows. */
function removeTrailingLines(text) {
  const lastDigitIndex = Math.max(...Array.from(DIGITS, (digit) => text.lastIndexOf(digit)));
  if (lastDigitIndex === -1) throw new BoundaryImportError("noCoordinates");
  const lineEndOffset = text.slice(lastDigitIndex).search(/[\r\n]/);
  return lineEndOffset === -1 ? text : text.slice(0, lastDigitIndex + lineEndOffset);
}

function createLimitError() {
  return new BoundaryImportError("tooManyVertices", { limit: MAX_VERTEX_COUNT });
}

function splitInlineVertices(line) {
  const parts = line.replace(/(\d) (?=-?\d[\d.]*,)/g, "$1;").split(/[;；]|[)\]],? ?[([]/);
  return parts.length >= MIN_VERTEX_COUNT ? parts : null;
}

/** Skips titles, headers, comments and empty rows. Any other row is an error, so that no vertex is lost silently. */
function readVertexRows(rows, columns) {
  const parsedRows = rows.map((cells, index) => ({
    rowNumber: index + 1,
    cells,
    angles: columns.map((column) => readAngle(cells, column)),
  }));
  const contentRows = parsedRows.filter(
    ({ cells }) => cells.some((cell) => cell !== "") && !COMMENT_CELL.test(cells[0]),
  );
  const vertexFlags = contentRows.map(isVertexRow);
  const startIndex = vertexFlags.indexOf(true);
  // Joined files and printed pages repeat their header.
  const headerTexts = new Set(contentRows.slice(0, startIndex).map(({ cells }) => cells.join()));
  const vertexRows = contentRows
    .slice(startIndex, vertexFlags.lastIndexOf(true) + 1)
    .filter(({ cells }) => !headerTexts.has(cells.join()));

  const invalidRow = vertexRows.find(({ angles }) => angles.includes(null));
  if (invalidRow) throw createRowError(invalidRow);
  if (vertexRows.length === 0) throw new BoundaryImportError("noCoordinates");
  if (vertexRows.length < MIN_VERTEX_COUNT) throw new BoundaryImportError("tooFewVertices");
  if (vertexRows.every(({ angles }) => angles.some(({ degrees }) => Math.abs(degrees) > 360))) {
    throw new BoundaryImportError("projectedCoordinates");
  }
  return vertexRows;
}

function readAngle(cells, { index, axis, isNegated }) {
  const angle = parseAngle(cells[index]);
  if (!angle) return null;
  const degrees = isNegated && !angle.axis ? -Math.abs(angle.degrees) : angle.degrees;
  return { degrees, axis: angle.axis ?? axis, isInteger: angle.isInteger };
}

/** A first or last row with a mistake must count, but a title such as "Lot 12 2024" must not. */
function isVertexRow({ cells, angles }) {
  const hasPreciseNumber = cells.some((cell) => /\d[.,]\d{5}/.test(cell));
  const textCellCount = cells.filter((cell) => cell !== "" && !parseAngle(cell)).length;
  if (angles.includes(null))
    return hasPreciseNumber || (angles.some((angle) => angle?.isInteger === false) && textCellCount <= 1);
  return angles.some((angle) => !angle.isInteger) || angles.every((angle) => angle.axis) || textCellCount === 0;
}

function detectAxisOrder(vertexRows) {
  const [first, second] = vertexRows[0].angles;
  if (first.axis === "lat" || second.axis === "lon") return "latLon";
  if (first.axis === "lon" || second.axis === "lat") return "lonLat";
  const exceedsLatitude = (order) =>
    vertexRows.filter(({ angles }) => Math.abs(angles[order].degrees) > 90).length > vertexRows.length / 2;
  if (exceedsLatitude(0)) return "lonLat";
  return exceedsLatitude(1) ? "latLon" : null;
}

function requestAxisOrder(vertexRows) {
  throw new BoundaryImportError("ambiguousAxisOrder", {
    firstPair: vertexRows[0].angles.map(({ degrees }) => degrees),
  });
}

function readPosition(row, isLatitudeFirst) {
  const [first, second] = row.angles;
  const [lat, lon] = (first.axis ? first.axis === "lat" : isLatitudeFirst) ? [first, second] : [second, first];
  const isValid =
    Math.abs(lat.degrees) <= 90 && Math.abs(lon.degrees) <= 360 && lon.axis !== "lat" && lat.axis !== "lon";
  if (!isValid) throw createRowError(row);
  return [lon.degrees, lat.degrees];
}

/** A return to the first vertex closes a ring, and the rows after it begin another. */
function splitRings(positions) {
  const rings = [[]];
  for (const position of positions) {
    const ring = rings[rings.length - 1];
    const isAtStart = ([lon, lat]) => lon === ring[0][0] && lat === ring[0][1];
    const isClosed = ring.length > MIN_VERTEX_COUNT && isAtStart(ring[ring.length - 1]) && !ring.every(isAtStart);
    if (isClosed && !isAtStart(position)) rings.push([position]);
    else ring.push(position);
  }
  return rings;
}

function createRowError({ rowNumber, cells }) {
  return new BoundaryImportError("invalidRow", { rowNumber, text: cells.join(" ").trim().slice(0, MAX_QUOTED_LENGTH) });
}
