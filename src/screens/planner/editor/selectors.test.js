import { selectFlownEndIndex } from "./selectors.js";

const ROUTE = { waypoints: [{}, {}, {}, {}, {}] };

function createState(savedMission, route = ROUTE) {
  return { route, savedRoute: ROUTE, savedMission };
}

describe("selectFlownEndIndex", () => {
  test("a paused mission is flown up to the waypoint before its resume index", () => {
    expect(selectFlownEndIndex(createState({ state: "paused", resumeWaypointIndex: 3 }))).toBe(2);
  });

  test("a completed mission is flown to its last waypoint", () => {
    expect(selectFlownEndIndex(createState({ state: "completed", resumeWaypointIndex: 0 }))).toBe(4);
  });

  test("an edited route is not flown", () => {
    expect(selectFlownEndIndex(createState({ state: "paused", resumeWaypointIndex: 3 }, { ...ROUTE }))).toBe(-1);
  });
});
