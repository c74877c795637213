import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { addYears } from "date-fns/addYears";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { startOfDay } from "date-fns/startOfDay";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfYear } from "date-fns/startOfYear";

export const PERIODS = ["week", "month", "year", "all"];

/** From the shortest to the longest. "All time" uses the first whose `maxSpanDays` covers its flights. */
const STEPS = {
  day: { getStart: startOfDay, add: addDays, maxSpanDays: 30 },
  week: { getStart: startOfISOWeek, add: addWeeks, maxSpanDays: 120 },
  month: { getStart: startOfMonth, add: addMonths, maxSpanDays: 900 },
  year: { getStart: startOfYear, add: addYears, maxSpanDays: Infinity },
};

const FIXED_PERIODS = {
  week: { step: "day", intervalCount: 7 },
  month: { step: "day", intervalCount: 30 },
  year: { step: "month", intervalCount: 12 },
};

function getSpan(period, { now, firstAt, lastAt }) {
  if (period !== "all") {
    const { step, intervalCount } = FIXED_PERIODS[period];
    return { step, spanStartAt: STEPS[step].add(now, 1 - intervalCount), spanEndAt: now };
  }
  // A flight from a device with a wrong clock can lie in the future, and still counts.
  const spanEndAt = Math.max(now, lastAt);
  const spanStartAt = Math.min(firstAt, getSpan("week", { now }).spanStartAt);
  const spanDays = differenceInCalendarDays(spanEndAt, spanStartAt);
  return { step: Object.keys(STEPS).find((step) => spanDays <= STEPS[step].maxSpanDays), spanStartAt, spanEndAt };
}

/**
 * Divides `period` into local calendar days, weeks, months or years. `firstAt` and `lastAt` are the first and last
 * flight. Returns `{ step, intervals }`; each interval is `{ startAt, endAt }` in epoch ms, with `endAt` excluded.
 */
export function dividePeriod(period, { now, firstAt, lastAt }) {
  const { step, spanStartAt, spanEndAt } = getSpan(period, { now, firstAt, lastAt });
  const { getStart, add } = STEPS[step];
  const intervals = [];
  let startAt = getStart(spanStartAt).getTime();
  while (startAt <= spanEndAt) {
    const endAt = getStart(add(startAt, 1)).getTime();
    intervals.push({ startAt, endAt });
    startAt = endAt;
  }
  return { step, intervals };
}
