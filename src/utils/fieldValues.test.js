import { formatFieldValue, parseFieldValue } from "./fieldValues.js";
import { selectUnit } from "./units.js";

const METRE = selectUnit("length", "metric", 0);
const FOOT = selectUnit("length", "imperial", 0);
const ALTITUDE_LIMITS = { min: 20, max: 120 };

test.each([
  ["60.5", 60.5],
  ["60,5", 60.5],
  [" ６０．５ ", 60.5],
  ["60。5", 60.5],
  ["−45", -45],
  ["", null],
  ["sixty", NaN],
  ["1e3", NaN],
  ["1,000", NaN],
])("%j is parsed as %s", (text, expectedValue) => {
  expect(parseFieldValue(text, METRE, ALTITUDE_LIMITS)).toBe(expectedValue);
});

test("400 ft is over a limit of 120 m", () => {
  expect(parseFieldValue("400", FOOT, ALTITUDE_LIMITS)).toBeCloseTo(121.92);
});

test("the displayed limit of 394 ft is exactly 120 m", () => {
  expect(parseFieldValue("394", FOOT, ALTITUDE_LIMITS)).toBe(120);
});

test("a typed fraction is shown again", () => {
  expect(formatFieldValue(60.5, METRE)).toBe("60.5");
});

test("a converted value is shown in whole units", () => {
  expect(formatFieldValue(60, FOOT)).toBe("197");
});
