import { parseNumber } from "./parseNumber.js";
import { convertToUnit } from "./units.js";

/** Returns the text of a number field for `siValue`. A typed fraction of a whole unit, such as 60.5 m, is kept. */
export function formatFieldValue(siValue, unit) {
  if (!Number.isFinite(siValue)) return "";
  const preciseValue = convertToUnit(siValue, unit, unit.decimals + 1);
  const isExact = Math.abs(preciseValue * unit.siPerUnit - siValue) < 1e-9;
  const roundedValue = convertToUnit(siValue, unit);
  return isExact && preciseValue !== roundedValue ? String(preciseValue) : roundedValue.toFixed(unit.decimals);
}

/**
 * Returns the SI value of `text` typed in `unit`: null when empty and NaN when it is not a number.
 * A limit typed as it is displayed, such as 394 ft for 120 m, gives that limit exactly.
 */
export function parseFieldValue(text, unit, { min, max }) {
  if (text.trim() === "") return null;
  const typedValue = parseNumber(text);
  return [min, max].find((limit) => convertToUnit(limit, unit) === typedValue) ?? typedValue * unit.siPerUnit;
}
