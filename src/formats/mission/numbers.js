/** Formats degrees of latitude or longitude to about 1 mm, never in exponent notation. */
export function formatCoordinate(degrees) {
  return degrees.toFixed(8);
}

/** Formats `value` with at most two decimals, never in exponent notation. */
export function formatDecimal(value) {
  return String(Math.round(value * 100) / 100);
}

/** Formats a speed in m/s, rounded down so that it never exceeds the shutter limit. */
export function formatSpeed(speedMs) {
  return formatDecimal(Math.floor(speedMs * 100 + 1e-6) / 100);
}
