import { normalizeAngleSymbols, parseAngle } from "../../formats/boundary/parseAngle.js";
import { splitRows } from "../../formats/boundary/splitRows.js";

/**
 * Parses a typed position, latitude first unless hemisphere letters say otherwise.
 * Returns `{ lat, lon, isInRange }`, or null when `text` is not a pair of angles.
 */
export function parseSiteCoordinates(text) {
  const line = normalizeAngleSymbols(text).trim();
  // `splitRows` takes whole numbers for point numbers, so they are split here.
  const [cells = []] = /^-?[\d.]+(, |[ ;] ?)-?[\d.]+$|^-?\d+\.\d+,-?\d+$/.test(line)
    ? [line.split(/[ ,;]+/)]
    : splitRows([line]);
  const angles = cells.map((cell) => parseAngle(cell)).filter(Boolean);
  if (angles.length !== 2 || cells.some((cell) => !parseAngle(cell) && !/^[NSEW]$/i.test(cell))) return null;
  const [lat, lon] = (angles[0].axis === "lon" ? angles.reverse() : angles).map(({ degrees }) => degrees);
  return { lat, lon, isInRange: Math.abs(lat) <= 90 && Math.abs(lon) <= 180 };
}
