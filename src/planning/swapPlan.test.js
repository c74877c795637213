import { createGridMission, createRectangle, PHANTOM, toPoint, toPolygon } from "../../test/planningFixtures.js";
import { planMission } from "./planMission.js";
import { planBatterySwaps } from "./swapPlan.js";

/** One line east from the origin, with a photo every 12 m and 2 s. */
function planLineSwaps(lengthM, options) {
  const mission = createGridMission({ polygon: toPolygon(createRectangle(lengthM, 10)) });
  const { waypoints, projection } = planMission(mission, PHANTOM);
  return { projection, ...planBatterySwaps({ mission, waypoints, droneModel: PHANTOM, ...options }) };
}

test("a short mission has no swap", () => {
  expect(planLineSwaps(600)).toMatchObject({ batteries: 1, swapPoints: [], isFeasible: true });
});

test("the 30% threshold can need more batteries than the projection's 80% formula", () => {
  expect(planLineSwaps(7800)).toMatchObject({ batteries: 2, projection: { batteries: 1 } });
});

test("the swap is at the last photo before the threshold", () => {
  // 49.5% of 30 minutes is 891 s. The climb takes 60 s, which leaves 415 whole legs.
  expect(planLineSwaps(7800, { lowBatteryPct: 50.5 }).swapPoints).toMatchObject([{ waypointIndex: 415 }]);
});

test("the flight out from home counts against the battery", () => {
  // The first photo is 2,232 m and 372 s from home, which leaves 229 whole legs.
  const { swapPoints } = planLineSwaps(3996, { lowBatteryPct: 50.5, home: toPoint([1998, 1000]) });
  expect(swapPoints).toMatchObject([{ waypointIndex: 229 }]);
});

test("a photo beyond a battery's range from home makes the plan infeasible", () => {
  expect(planLineSwaps(6000, { home: toPoint([0, 0]) }).isFeasible).toBe(false);
});
