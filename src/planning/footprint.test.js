import { PHANTOM } from "../../test/planningFixtures.js";
import { getFootprintOffsets } from "./footprint.js";

function getCorners(pose) {
  const corners = getFootprintOffsets({ altM: 60, ...pose }, PHANTOM);
  return corners.map(({ x, y }) => [x, y].map(Math.round));
}

test("a vertical photo has its long side across the heading", () => {
  expect(getCorners({ headingDeg: 90, gimbalPitchDeg: -90 })).toEqual([
    [-30, 45],
    [-30, -45],
    [30, -45],
    [30, 45],
  ]);
});

test("an oblique photo is a trapezoid that widens ahead of the camera", () => {
  expect(getCorners({ headingDeg: 0, pitchDeg: -45 })).toEqual([
    [-42, 20],
    [42, 20],
    [127, 180],
    [-127, 180],
  ]);
});

test("a photo that includes the horizon ends 10° below it", () => {
  const [, , [, farNorthM]] = getCorners({ headingDeg: 0, gimbalPitchDeg: 0 });
  expect(farNorthM).toBe(340);
});
