import { appendNameSuffix, getRepeatName, MAX_MISSION_NAME_LENGTH } from "./missionNames.js";

test("a repeat takes the first unused number", () => {
  expect(getRepeatName("Roof (2)", ["Roof", "Roof (2)"])).toBe("Roof (3)");
});

test("a suffix never makes a name too long", () => {
  expect(appendNameSuffix("x".repeat(MAX_MISSION_NAME_LENGTH), " (copy)")).toHaveLength(MAX_MISSION_NAME_LENGTH);
});
