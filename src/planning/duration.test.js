import { createGridMission, PHANTOM, toPolygon, U_SHAPE } from "../../test/planningFixtures.js";
import { CLIMB_DURATION_S, estimateFlightTime, estimateRouteDurationS } from "./duration.js";
import { planMission } from "./planMission.js";

test("each turn adds 30 s and each battery 60 s", () => {
  expect(estimateFlightTime({ distanceM: 600, lineCount: 3, speedMs: 6 }, PHANTOM)).toEqual({
    durationS: 220,
    batteries: 1,
  });
});

test.each([
  [1380, 1],
  [1381, 2],
  [2760, 2],
  [2761, 3],
])("a route of %i s needs %i batteries of 24 usable minutes", (routeDurationS, expected) => {
  expect(estimateFlightTime({ distanceM: routeDurationS, lineCount: 1, speedMs: 1 }, PHANTOM).batteries).toBe(expected);
});

test("walking the waypoints gives the projected duration less the climbs", () => {
  const { waypoints, projection } = planMission(createGridMission({ polygon: toPolygon(U_SHAPE) }), PHANTOM);
  const expectedS = projection.durationS - projection.batteries * CLIMB_DURATION_S;
  expect(estimateRouteDurationS(waypoints, 6)).toBeCloseTo(expectedS, 1);
});
