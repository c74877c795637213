import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { minutesToHours } from "date-fns/minutesToHours";
import { convertToUnit, selectUnit } from "./units.js";

const numberFormats = new Map();

/** Formats `value` with `decimals` places. English and Chinese use the same separators. */
function formatNumber(value, decimals = 0) {
  if (!numberFormats.has(decimals)) {
    numberFormats.set(
      decimals,
      new Intl.NumberFormat("en", { minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
    );
  }
  return numberFormats.get(decimals).format(value).replace("-", "−");
}

/**
 * Returns the functions that turn stored values into text.
 * @param {{ t: Function, units: "metric" | "imperial", getNow: () => number }} options `getNow` returns epoch ms.
 */
export function createFormatter({ t, units, getNow }) {
  /** Returns the labelled unit that suits `siValue` of `quantity`, for example for a chart's axis. */
  function getUnit(quantity, siValue) {
    const unit = selectUnit(quantity, units, siValue);
    return { ...unit, label: unit.key ? t(`common.units.${unit.key}`) : "" };
  }

  /** Returns `{ value, unit }` as text. The value is a dash when `siValue` is not a finite number. */
  function getQuantityParts(quantity, siValue, decimals) {
    if (!Number.isFinite(siValue)) return { value: "–", unit: "" };
    const unit = getUnit(quantity, siValue);
    const shownDecimals = decimals ?? unit.decimals;
    return { value: formatNumber(convertToUnit(siValue, unit, shownDecimals), shownDecimals), unit: unit.label };
  }

  function formatQuantity(quantity, siValue, decimals) {
    const { value, unit } = getQuantityParts(quantity, siValue, decimals);
    return ["", "°", "%"].includes(unit) ? value + unit : `${value} ${unit}`;
  }

  /** Formats `durationS` as "45 s", "19 min" or "1 h 12 min". */
  function formatDuration(durationS) {
    const minuteCount = Math.round(durationS / 60);
    if (!(minuteCount >= 60)) return formatQuantity("duration", durationS);
    return t("common.hoursAndMinutes", { hours: minutesToHours(minuteCount), minutes: minuteCount % 60 });
  }

  /** Formats `timeMs` with the pattern `common.datePatterns.<patternName>`. */
  function formatDatePattern(timeMs, patternName) {
    return format(timeMs, t(`common.datePatterns.${patternName}`));
  }

  /** Formats `timeMs` as "today", "yesterday", or a date with the year only when it is not the current one. */
  function formatDay(timeMs) {
    const dayCount = differenceInCalendarDays(getNow(), timeMs);
    if (dayCount === 0) return t("common.today");
    if (dayCount === 1) return t("common.yesterday");
    return formatDatePattern(timeMs, isSameYear(getNow(), timeMs) ? "day" : "date");
  }

  return {
    getUnit,
    getInputUnit: (quantity) => getUnit(quantity, 0),
    getQuantityParts,
    formatQuantity,
    formatNumber,
    formatDuration,
    formatDatePattern,
    formatDay,
    formatCoordinates: ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
  };
}
