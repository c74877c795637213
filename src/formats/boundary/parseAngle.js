const NUMBER = "\\d+(?:[.,]\\d+)?";
const DECIMAL_DEGREES = new RegExp(`^(?:${NUMBER}|\\.\\d+)(?:E[+-]?\\d+)?$`);
const SEXAGESIMAL_DEGREES = new RegExp(`^(${NUMBER})(?:°|:(?=\\d)) ?(?:(${NUMBER})[':]? ?(?:(${NUMBER})"?)?)?$`);
const SIGNED_ANGLE = /^([NSEW])? ?([+-])? ?(.*?) ?([NSEW])?$/;
const MAX_CELL_LENGTH = 40;

const SYMBOL_REPLACEMENTS = [
  [/[º˚度]/g, "°"],
  [/[″”“秒]|′′|''|’’/g, '"'],
  [/[′’‘分]/g, "'"],
  [/[−–—]/g, "-"],
  // A spreadsheet's accounting format.
  [/\((\d+[.,]\d+)\)/g, "-$1"],
  [/北纬(?=\s*\d)/g, "N"],
  [/南纬(?=\s*\d)/g, "S"],
  [/东经(?=\s*\d)/g, "E"],
  [/西经(?=\s*\d)/g, "W"],
];

/** Rewrites full-width characters, typographic signs and Chinese angle words as the symbols that `parseAngle` reads. */
export function normalizeAngleSymbols(text) {
  return SYMBOL_REPLACEMENTS.reduce((result, [pattern, symbol]) => result.replace(pattern, symbol), text).normalize(
    "NFKC",
  );
}

/**
 * Parses decimal degrees, with a point or a comma, or degrees, minutes and seconds, with a sign or a hemisphere.
 *
 * @returns {{ degrees: number, axis: "lat" | "lon" | null, isInteger: boolean } | null} `axis` follows from the
 *   hemisphere letter. `isInteger` marks a bare integer, which may be a point number. Null when `cell` is no angle.
 */
export function parseAngle(cell = "") {
  if (cell.length > MAX_CELL_LENGTH) return null;
  // A leading apostrophe is a spreadsheet's text marker.
  const match = SIGNED_ANGLE.exec(cell.trim().toUpperCase().replace(/^'/, ""));
  if (!match) return null;
  const [, prefix, sign, magnitudeText, suffix] = match;
  const magnitude = parseMagnitude(magnitudeText);
  const hemisphere = prefix ?? suffix;
  if (magnitude === null || (prefix && suffix)) return null;

  const isNegative = sign === "-" || hemisphere === "S" || hemisphere === "W";
  return {
    degrees: isNegative ? -magnitude : magnitude,
    axis: { N: "lat", S: "lat", E: "lon", W: "lon" }[hemisphere] ?? null,
    isInteger: /^\d+$/.test(magnitudeText),
  };
}

function parseMagnitude(text) {
  if (DECIMAL_DEGREES.test(text)) return parseDecimal(text);
  const match = SEXAGESIMAL_DEGREES.exec(text);
  if (!match) return null;
  const [degrees, minutes, seconds] = match.slice(1).map((part = "0") => parseDecimal(part));
  return minutes <= 60 && seconds <= 60 ? degrees + minutes / 60 + seconds / 3600 : null;
}

function parseDecimal(text) {
  return Number(text.replace(",", "."));
}
