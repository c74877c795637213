import { getNextPhotoNumber } from "./photoNumbers.js";

/** Two lines of four photos, with a detour at index 4. */
const WAYPOINTS = Array.from({ length: 9 }, (_, index) => ({ index, takePhoto: index !== 4 }));

test.each([
  [0, 1],
  [4, 5],
  [5, 5],
  [9, null],
])("resuming at waypoint %i starts from photo %s", (resumeWaypointIndex, expectedNumber) => {
  expect(getNextPhotoNumber(WAYPOINTS, resumeWaypointIndex)).toBe(expectedNumber);
});
