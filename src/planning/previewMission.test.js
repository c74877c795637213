import {
  createGridMission,
  createOrbitMission,
  createRectangle,
  PHANTOM,
  toPair,
  toPolygon,
  U_SHAPE,
} from "../../test/planningFixtures.js";
import { planMission } from "./planMission.js";
import { previewMission } from "./previewMission.js";

test("a line runs from its first photo to its last", () => {
  const [firstLine] = previewMission(createGridMission(), PHANTOM).lines;
  expect(firstLine.map((point) => Math.round(toPair(point)[0]))).toEqual([-4, 404]);
});

test.each([
  ["a convex site", 0.001, createGridMission()],
  ["an orbit", 0.001, createOrbitMission({ objectHeightM: 70 })],
  ["a concave site", 0.05, createGridMission({ polygon: toPolygon(U_SHAPE) })],
  [
    "a site with a zone",
    0.05,
    createGridMission({ exclusionZones: [toPolygon(createRectangle(100, 50, [150, 100]))] }),
  ],
])("the duration of %s differs from the plan's by less than a fraction of %f", (_, tolerance, mission) => {
  const ratio =
    previewMission(mission, PHANTOM).projection.durationS / planMission(mission, PHANTOM).projection.durationS;
  expect(Math.abs(ratio - 1)).toBeLessThan(tolerance);
});

test("an invalid mission has no preview", () => {
  expect(previewMission(createGridMission({ polygon: null }), PHANTOM)).toBeNull();
});
