import Papa from "papaparse";
import { parseAngle } from "./parseAngle.js";

const SAMPLE_LINE_COUNT = 60;

/** Delimited formats come first, because they keep empty cells and so the index of each column. */
const SPLITTERS = [
  ...["\t", ";", ",", "|"].map((delimiter) => (lines) => splitDelimitedLines(lines, delimiter)),
  (lines) => lines.map((line) => splitTypedLine(line, /[\s;|,]+/)),
  // Keeps a decimal comma, which no space follows.
  (lines) => lines.map((line) => splitTypedLine(line, /,?[\s;|]+/)),
];

/** Splits lines into rows of trimmed cells, with the separator that yields the most pairs of angles. */
export function splitRows(lines) {
  const sampleLines = lines.filter((line) => /\d/.test(line)).slice(0, SAMPLE_LINE_COUNT);
  const pairCounts = SPLITTERS.map((split) => split(sampleLines).filter(hasAnglePair).length);
  const split = SPLITTERS[pairCounts.indexOf(Math.max(...pairCounts))];
  return split(lines).map(attachHemispheres);
}

/** Whether two of `cells` are angles that cannot be point numbers. */
export function hasAnglePair(cells) {
  return cells.filter(isFractionalAngle).length >= 2;
}

function isFractionalAngle(cell) {
  return parseAngle(cell)?.isInteger === false;
}

function splitDelimitedLines(lines, delimiter) {
  const { data, errors } = Papa.parse(lines.join("\n"), { delimiter, newline: "\n" });
  // An unmatched quote would merge the rows after it into one cell, so such text is split without quoting.
  const rows = errors.length === 0 ? data : lines.map((line) => line.split(delimiter));
  return rows.map((cells) => cells.map(unquoteCell));
}

function splitTypedLine(line, separator) {
  return line
    .replace(/[()[\]]/g, " ")
    .replace(/\b(\d{1,3}) (\d{1,2}) (\d{1,2}(?:\.\d+)?) ?(?=[NSEW]\b)/g, "$1°$2'$3\"")
    .replace(/([°']) (?=[\d.,]+['"])/g, "$1")
    .split(separator)
    .filter((cell) => cell !== "")
    .map(unquoteCell);
}

function unquoteCell(cell) {
  return cell.trim().replace(/^=?(["'])(.*)\1$/, "$2");
}

/** Moves N/S and E/W letters that have cells of their own onto the angles that they precede or follow. */
function attachHemispheres(cells) {
  const letterIndexes = cells.flatMap((cell, index) => (/^[NSEW]$/i.test(cell) ? [index] : []));
  const isAttachable = (offset) =>
    letterIndexes.filter((index) => isFractionalAngle(cells[index + offset])).length === 2;
  const offset = [-1, 1].find(isAttachable);
  if (offset === undefined) return cells;
  return cells.map((cell, index) =>
    letterIndexes.includes(index - offset) && isFractionalAngle(cell) ? cell + cells[index - offset] : cell,
  );
}
