/** Absorbs floating-point error, so that 108.00000000000001 / 27 rounds up to 4 and not to 5. */
const TOLERANCE = 1e-9;

/** Rounds `value` up to `decimalCount` decimals. */
export function roundUp(value, decimalCount = 0) {
  const scale = 10 ** decimalCount;
  return Math.ceil(value * scale - TOLERANCE) / scale;
}

/** Rounds `value` down to `decimalCount` decimals. */
export function roundDown(value, decimalCount = 0) {
  const scale = 10 ** decimalCount;
  return Math.floor(value * scale + TOLERANCE) / scale;
}
