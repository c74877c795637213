import { PHANTOM } from "../../test/planningFixtures.js";
import { getDrainPctPerS, getReturnAtPct, isDifferentBattery } from "./battery.js";

const RATED_DRAIN_PCT_PER_S = 100 / 1800;

test.each([
  ["near home", { distanceFromHomeM: 200 }, 30],
  ["5 km from home", { distanceFromHomeM: 5000 }, 40],
  ["when the aircraft says that it needs 33%", { distanceFromHomeM: 200, aircraftEstimatePct: 33 }, 43],
])("computes the return level %s", (_name, input, expectedPct) => {
  expect(getReturnAtPct({ lowBatteryPct: 30, drainPctPerS: RATED_DRAIN_PCT_PER_S, ...input })).toBe(expectedPct);
});

test("a battery that drains faster than rated raises the estimate", () => {
  expect(getDrainPctPerS(PHANTOM, { t: 0, batteryPct: 100 }, { t: 100_000, batteryPct: 92 })).toBeCloseTo(0.08);
});

test.each([
  ["the same battery after a rest", { serial: "A", batteryPct: 62 }, false],
  ["another battery with less charge", { serial: "B", batteryPct: 55 }, true],
  ["a full battery without a serial number", { serial: null, batteryPct: 100 }, true],
])("tells whether %s is a swap", (_name, battery, expected) => {
  expect(isDifferentBattery({ serial: "A", batteryPct: 60 }, battery)).toBe(expected);
});
