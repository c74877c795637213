import { summarizeMission } from "./summarizeMission.js";

/** Two lines of four photos, with a detour at index 4. */
const WAYPOINTS = [0, 0, 0, 0, null, 1, 1, 1, 1].map((lineIndex, index) => ({
  index,
  lineIndex,
  takePhoto: lineIndex !== null,
}));

function summarize({ capturedIndexes = [], flights = [] }) {
  return summarizeMission({
    waypoints: WAYPOINTS,
    flights,
    photos: capturedIndexes.map((waypointIndex) => ({ waypointIndex })),
  });
}

test("does not count an unmatched photo as captured", () => {
  expect(summarize({ capturedIndexes: [0, null] })).toMatchObject({
    capturedPhotoCount: 1,
    unmatchedPhotoCount: 1,
    gapCount: 7,
  });
});

describe("three flights on two batteries", () => {
  const flights = [
    { batteryIndex: 1, startedAt: 0, endedAt: 60_000, areaM2: 1 },
    { batteryIndex: 1, startedAt: 60_000, endedAt: 90_000, areaM2: 1 },
    { batteryIndex: 2, startedAt: 500_000, endedAt: 530_000, areaM2: 1 },
  ];

  test("use two batteries", () => {
    expect(summarize({ flights }).batteryCount).toBe(2);
  });

  test("last their time in the air, without the swap", () => {
    expect(summarize({ flights }).durationS).toBe(120);
  });
});
