const TEN_HOURS_S = 36_000;

/**
 * The headline figures. `field` is a field of FlightTotals and `quantity` one of the formatter's. An average is
 * charted as points on a line, a sum as bars.
 */
export const METRICS = [
  {
    field: "durationS",
    icon: "time",
    quantity: "hours",
    getDecimals: (durationS) => (durationS < TEN_HOURS_S ? 2 : 1),
  },
  { field: "areaM2", icon: "map", quantity: "area" },
  { field: "photoCount", icon: "camera", quantity: "count" },
  { field: "batteriesPerMission", icon: "battery-half", quantity: "count", getDecimals: () => 1, isAverage: true },
  { field: "gsdCm", icon: "grid", quantity: "gsd", isAverage: true },
];

/** Returns `{ value, unit }` as text for `metric` in `totals`. */
export function getMetricParts(formatter, { field, quantity, getDecimals }, totals) {
  return formatter.getQuantityParts(quantity, totals[field], getDecimals?.(totals[field]));
}

export function formatMetric(formatter, metric, totals) {
  const { value, unit } = getMetricParts(formatter, metric, totals);
  return `${value} ${unit}`.trim();
}
