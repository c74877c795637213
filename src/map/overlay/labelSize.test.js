import { estimateLabelSize } from "./labelSize.js";

const getWidth = (text, fontScale = 1) => estimateLabelSize({ text }, fontScale).width;

test("Chinese characters are wider than Latin ones", () => {
  expect(getWidth("起点")).toBeGreaterThan(getWidth("Go"));
});

test("large system text widens a label", () => {
  expect(getWidth("Start", 1.3)).toBeGreaterThan(getWidth("Start"));
});

test("a label stops growing at its maximum font scale", () => {
  expect(getWidth("Start", 2)).toBe(getWidth("Start", 1.3));
});
