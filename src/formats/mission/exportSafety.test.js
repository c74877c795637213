import { createGridMission, createRectangle, PHANTOM, toPoint, toPolygon } from "../../../test/planningFixtures.js";
import { planMission } from "../../planning/planMission.js";
import { getExportSafety } from "./exportSafety.js";

const STORED_PROFILE = {
  obstacleHeightM: 0,
  rthAltM: 70,
  lowBatteryPct: 25,
  maxDistanceM: 900,
  signalLossAction: "hover",
};

function getSafety({ craneHeightM, storedProfile }) {
  const exclusionZones = craneHeightM
    ? [{ ...toPolygon(createRectangle(40, 40, [180, 100])), heightM: craneHeightM }]
    : [];
  const mission = createGridMission({ exclusionZones });
  const { waypoints } = planMission(mission, PHANTOM);
  return getExportSafety({ mission, waypoints, home: toPoint([0, -20]), altitudeLimitM: 120, storedProfile });
}

it("uses the stored profile", () => {
  expect(getSafety({ storedProfile: STORED_PROFILE })).toEqual({ profile: STORED_PROFILE, hazards: [] });
});

it("defaults to a return home 15 m above the tallest zone", () => {
  expect(getSafety({ craneHeightM: 80 }).profile).toMatchObject({ rthAltM: 95, signalLossAction: "rth" });
});

it("raises a stored RTH altitude that a newer zone makes unsafe", () => {
  expect(getSafety({ craneHeightM: 80, storedProfile: STORED_PROFILE }).profile.rthAltM).toBe(95);
});

it("reports an obstacle that no RTH altitude within the limit clears", () => {
  expect(getSafety({ craneHeightM: 130 }).hazards).toMatchObject([{ code: "returnClearance" }]);
});
