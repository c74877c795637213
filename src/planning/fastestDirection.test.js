import { createGridMission, PHANTOM, toPolygon, U_SHAPE } from "../../test/planningFixtures.js";
import { findFastestDirectionDeg } from "./fastestDirection.js";
import { planMission } from "./planMission.js";

test("a rectangle is fastest along its longest edge", () => {
  expect(findFastestDirectionDeg(createGridMission({ lineDirectionDeg: 45 }), PHANTOM)).toBeNull();
});

test("no whole bearing is faster on a concave site than the one found", () => {
  const mission = createGridMission({ polygon: toPolygon(U_SHAPE) });
  const getDurationS = (lineDirectionDeg) =>
    planMission({ ...mission, lineDirectionDeg }, PHANTOM).projection.durationS;
  const shortestS = Math.min(...Array.from({ length: 180 }, (_, directionDeg) => getDurationS(directionDeg)));
  expect(getDurationS(findFastestDirectionDeg(mission, PHANTOM))).toBe(shortestS);
});
