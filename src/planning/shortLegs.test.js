import { removeShortLegs } from "./shortLegs.js";

const FROM = { x: 0, y: 0 };
const CORNER = { x: 50, y: 20 };
const TO = { x: 100, y: 0 };

test.each([
  ["the start", [{ x: 0.3, y: 0.3 }, CORNER]],
  ["the previous point", [CORNER, { x: 50.4, y: 20 }]],
  ["the end", [CORNER, { x: 99.7, y: 0.3 }]],
])("a point within 0.6 m of %s is removed", (_, detour) => {
  expect(removeShortLegs(FROM, detour, TO)).toEqual([CORNER]);
});

test("a curve of short legs keeps a point after each 0.6 m", () => {
  const detour = [50, 50.4, 50.8, 51.2, 51.6].map((x) => ({ x, y: 20 }));
  expect(removeShortLegs(FROM, detour, TO).map(({ x }) => x)).toEqual([50, 50.8, 51.6]);
});
