import { createGridMission, createOrbitMission } from "../../../../test/planningFixtures.js";
import { getDefaultMissionName, resetUnusedFields, revertOutOfRangeFields } from "./missionDraft.js";

test("a saved orbit drops the boundary that its draft kept", () => {
  expect(resetUnusedFields(createOrbitMission({ polygon: createGridMission().polygon })).polygon).toBeNull();
});

test("a saved grid drops an invalid radius that its draft kept", () => {
  expect(resetUnusedFields(createGridMission({ radiusM: NaN })).radiusM).toBe(50);
});

test("a default name skips the names in use", () => {
  expect(getDefaultMissionName([{ name: "Mission 2" }], (number) => `Mission ${number}`)).toBe("Mission 3");
});

test("only the fields that are out of range revert to their saved values", () => {
  const draft = createGridMission({ altitudeM: NaN, speedMs: 4 });
  const errors = [{ code: "outOfRange", field: "altitudeM" }];
  expect(revertOutOfRangeFields(draft, createGridMission(), errors)).toMatchObject({ altitudeM: 60, speedMs: 4 });
});
