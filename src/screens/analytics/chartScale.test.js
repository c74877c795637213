import { getLabelledIndexes, getValueTicks } from "./chartScale.js";

test.each([
  [0, [0, 0.5, 1], 1],
  [1.64, [0, 0.5, 1, 1.5, 2], 1],
  [40, [0, 10, 20, 30, 40], 0],
  [41, [0, 20, 40, 60], 0],
  [15_400, [0, 5000, 10_000, 15_000, 20_000], 0],
])("an axis up to %d has round ticks", (maxValue, ticks, decimals) => {
  expect(getValueTicks(maxValue)).toEqual({ ticks, decimals });
});

test("labels are evenly spaced and end at the last interval", () => {
  expect(getLabelledIndexes(30, 4)).toEqual([5, 13, 21, 29]);
});
