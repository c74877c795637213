import { selectUnit } from "../utils/units.js";

const MAX_WIDTH_DP = 96;

/** Returns `{ lengthM, widthDp }` of the longest scale bar that is 1, 2 or 5 × 10ⁿ of its unit under `unitSystem`. */
export function getScaleBar(metersPerDp, unitSystem) {
  const maxLengthM = MAX_WIDTH_DP * metersPerDp;
  const { siPerUnit } = selectUnit("distance", unitSystem, maxLengthM);
  const maxValue = Math.max(1, maxLengthM / siPerUnit);
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const lengthM = [5, 2, 1].find((factor) => factor * magnitude <= maxValue) * magnitude * siPerUnit;
  return { lengthM, widthDp: lengthM / metersPerDp };
}
