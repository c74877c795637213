import { canFlyMission, canTransition } from "./missionState.js";

const STATES = ["draft", "ready", "inProgress", "paused", "completed", "aborted"];

test("allows only the specified state changes", () => {
  const changes = STATES.flatMap((from) => STATES.filter((to) => canTransition(from, to)).map((to) => `${from}→${to}`));
  expect(changes).toEqual([
    "draft→ready",
    "ready→inProgress",
    "inProgress→paused",
    "inProgress→completed",
    "inProgress→aborted",
    "paused→inProgress",
    "paused→completed",
    "paused→aborted",
  ]);
});

test("a draft, completed or aborted mission cannot be flown", () => {
  expect(STATES.filter((state) => !canFlyMission({ state }))).toEqual(["draft", "completed", "aborted"]);
});
