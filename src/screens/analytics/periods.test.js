import { subDays } from "date-fns/subDays";
import { dividePeriod } from "./periods.js";

const now = new Date(2026, 2, 31, 15, 30).getTime();

test.each([
  ["week", "day", 7, new Date(2026, 2, 25)],
  ["month", "day", 30, new Date(2026, 2, 2)],
  ["year", "month", 12, new Date(2025, 3, 1)],
])("the period %s has intervals of one %s, %i of them, up to the end of today", (period, step, length, startDate) => {
  const division = dividePeriod(period, { now });
  expect(division).toMatchObject({ step, intervals: { length } });
  expect(division.intervals[0].startAt).toBe(startDate.getTime());
  expect(division.intervals.at(-1).endAt).toBe(new Date(2026, 3, 1).getTime());
});

test.each([
  [0, "day", 7],
  [30, "day", 31],
  [60, "week", 10],
  [365, "month", 13],
  [2000, "year", 7],
])("all time from %i days ago has intervals of one %s, %i of them", (dayCount, step, length) => {
  const firstAt = subDays(now, dayCount).getTime();
  expect(dividePeriod("all", { now, firstAt, lastAt: firstAt })).toMatchObject({ step, intervals: { length } });
});

test("all time includes a flight that a wrong clock put in the future", () => {
  const lastAt = new Date(2031, 0, 1).getTime();
  expect(dividePeriod("all", { now, firstAt: now, lastAt }).intervals.at(-1).endAt).toBeGreaterThan(lastAt);
});
