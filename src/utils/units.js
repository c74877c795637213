export const BYTES_PER_MB = 1e6;

const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;
const SQUARE_METRES_PER_ACRE = 4046.8564224;

/**
 * @typedef {object} Unit
 * @property {string} key Key of its label under `common.units`.
 * @property {number} siPerUnit Stored value of one unit.
 * @property {number} decimals Decimal places shown.
 * @property {number} [below] The next unit takes over from this displayed value.
 * @property {boolean} [roundsUp]
 */

const createUnit = (key, siPerUnit, decimals, options) => ({ key, siPerUnit, decimals, ...options });
const createSharedUnits = (...units) => ({ metric: units, imperial: units });

/** The units of each quantity from small to large. Stored values are SI, except `gsd`, which is in cm/px. */
const QUANTITIES = {
  length: { metric: [createUnit("m", 1, 0)], imperial: [createUnit("ft", METRES_PER_FOOT, 0)] },
  distance: {
    metric: [createUnit("m", 1, 0, { below: 999.5 }), createUnit("km", 1000, 1)],
    imperial: [createUnit("ft", METRES_PER_FOOT, 0, { below: 5280 }), createUnit("mi", METRES_PER_MILE, 1)],
  },
  area: {
    metric: [createUnit("m2", 1, 0, { below: 10_000 }), createUnit("ha", 10_000, 1)],
    imperial: [
      createUnit("ft2", METRES_PER_FOOT ** 2, 0, { below: 43_560 }),
      createUnit("ac", SQUARE_METRES_PER_ACRE, 1),
    ],
  },
  speed: { metric: [createUnit("ms", 1, 1)], imperial: [createUnit("mph", METRES_PER_MILE / 3600, 1)] },
  // Rounded up, so that the displayed GSD is never finer than the actual one.
  gsd: {
    metric: [createUnit("cmPx", 1, 2, { roundsUp: true })],
    imperial: [createUnit("inPx", 2.54, 2, { roundsUp: true })],
  },
  duration: createSharedUnits(
    createUnit("s", 1, 0, { below: 59.5 }),
    createUnit("min", 60, 0, { below: 180 }),
    createUnit("h", 3600, 1),
  ),
  hours: createSharedUnits(createUnit("h", 3600, 1)),
  bytes: createSharedUnits(
    createUnit("kb", 1e3, 0, { below: 999.5 }),
    createUnit("mb", BYTES_PER_MB, 1, { below: 999.5 }),
    createUnit("gb", 1e9, 1),
  ),
  percent: createSharedUnits(createUnit("percent", 1, 0)),
  angle: createSharedUnits(createUnit("degree", 1, 0)),
  count: createSharedUnits(createUnit(null, 1, 0)),
};

/** Returns the Unit in which `siValue` of `quantity` is shown under `unitSystem`, "metric" or "imperial". */
export function selectUnit(quantity, unitSystem, siValue) {
  const units = QUANTITIES[quantity][unitSystem];
  return units.find((unit) => Math.abs(siValue) / unit.siPerUnit < unit.below) ?? units[units.length - 1];
}

/** Converts `siValue` to `unit`, rounded to `decimals` places. */
export function convertToUnit(siValue, unit, decimals = unit.decimals) {
  const scaledValue = (siValue / unit.siPerUnit) * 10 ** decimals;
  const floatingPointTolerance = 1e-7;
  const roundedValue = unit.roundsUp ? Math.ceil(scaledValue - floatingPointTolerance) : Math.round(scaledValue);
  // Adding zero turns -0 into 0.
  return roundedValue / 10 ** decimals + 0;
}
