import { createGridMission, PHANTOM, toPolygon, U_SHAPE } from "../../test/planningFixtures.js";
import { runSteps } from "../utils/runSteps.js";
import { searchFastestDirectionDeg } from "./fastestDirection.js";
import { planMission } from "./planMission.js";

const findFastestDirectionDeg = (mission, droneModel) => runSteps(searchFastestDirectionDeg(mission, droneModel));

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

test("the search's progress rises from 0 to almost 1", () => {
  const fractions = [...searchFastestDirectionDeg(createGridMission({ polygon: toPolygon(U_SHAPE) }), PHANTOM)];
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, expect.closeTo(1, 1)]);
});
