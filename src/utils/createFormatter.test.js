import { createI18n } from "../i18n/createI18n.js";
import { createFormatter } from "./createFormatter.js";

const NOW_MS = new Date(2027, 5, 15, 12).getTime();

function createTestFormatter({ language = "en", units = "metric" } = {}) {
  return createFormatter({ t: createI18n(language).t, units, getNow: () => NOW_MS });
}

test.each([
  ["metric", "length", 60, "60 m"],
  ["imperial", "length", 60, "197 ft"],
  ["metric", "distance", 999.6, "1.0 km"],
  ["imperial", "distance", 4600, "2.9 mi"],
  ["metric", "area", 4633, "4,633 m²"],
  ["metric", "area", 100_000, "10.0 ha"],
  ["imperial", "area", 100_000, "24.7 ac"],
  ["imperial", "speed", 6, "13.4 mph"],
  ["metric", "angle", -90, "−90°"],
  ["metric", "length", -0.2, "0 m"],
  ["metric", "length", null, "–"],
])("%s %s of %s is %s", (units, quantity, siValue, expectedText) => {
  expect(createTestFormatter({ units }).formatQuantity(quantity, siValue)).toBe(expectedText);
});

test.each([
  [1.6447, "1.65 cm/px"],
  [1.1, "1.10 cm/px"],
])("a GSD of %s is rounded up to %s", (gsdCm, expectedText) => {
  expect(createTestFormatter().formatQuantity("gsd", gsdCm)).toBe(expectedText);
});

test.each([
  [45, "45 s"],
  [1140, "19 min"],
  [3590, "1 h 0 min"],
  [4320, "1 h 12 min"],
])("%s seconds is %s", (durationS, expectedText) => {
  expect(createTestFormatter().formatDuration(durationS)).toBe(expectedText);
});

test.each([
  ["en", new Date(2027, 5, 15, 1), "today"],
  ["en", new Date(2027, 0, 4), "4 Jan"],
  ["en", new Date(2026, 11, 18), "18 Dec 2026"],
  ["zh", new Date(2026, 11, 18), "2026年12月18日"],
])("in %s the day %s is %s", (language, date, expectedText) => {
  expect(createTestFormatter({ language }).formatDay(date.getTime())).toBe(expectedText);
});
