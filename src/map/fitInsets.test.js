import { chooseFitInsets } from "./fitInsets.js";

const SIZE = { width: 400, height: 400 };
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const CONTROLS = { leftCorner: { width: 110, height: 120 }, rightCorner: { width: 50, height: 100 }, rowHeight: 24 };

const createBounds = (width, height) => ({ minX: 0.5, minY: 0.5, maxX: 0.5 + width / 1e5, maxY: 0.5 + height / 1e5 });

test("a wide site is fitted above the taller corner", () => {
  expect(chooseFitInsets(createBounds(2, 1), SIZE, INSETS, CONTROLS)).toEqual({ ...INSETS, bottom: 120 });
});

test("a tall site is fitted between the corners", () => {
  const fitInsets = chooseFitInsets(createBounds(1, 2), SIZE, INSETS, CONTROLS);
  expect(fitInsets).toEqual({ top: 0, right: 50, bottom: 24, left: 110 });
});
