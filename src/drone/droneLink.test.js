import { createVirtualClock } from "../../dev/simulator/virtualClock.js";
import { ORIGIN } from "../../test/planningFixtures.js";
import { COMMAND_TIMEOUTS_MS, createDroneEvents, createDroneLink, splitIntoChunks } from "./droneLink.js";

const createWaypoints = (count) =>
  Array.from({ length: count }, (_, index) => ({ index, ...ORIGIN, headingDeg: 0, takePhoto: true }));

describe("splitIntoChunks", () => {
  const waypointLists = Array.from({ length: 400 }, (_, index) => createWaypoints(index + 2));

  test("makes chunks of 2 to 99 waypoints", () => {
    const sizes = waypointLists.flatMap((waypoints) => splitIntoChunks(waypoints).map((chunk) => chunk.length));
    expect([Math.min(...sizes), Math.max(...sizes)]).toEqual([2, 99]);
  });

  test("keeps every waypoint in order", () => {
    for (const waypoints of waypointLists) expect(splitIntoChunks(waypoints).flat()).toEqual(waypoints);
  });

  test("gives a single waypoint a lead-in without a photo", () => {
    expect(splitIntoChunks(createWaypoints(1))).toMatchObject([[{ index: null, takePhoto: false }, { index: 0 }]]);
  });
});

test("an upload that keeps making progress outlasts its timeout", async () => {
  const clock = createVirtualClock();
  const events = createDroneEvents();
  events.emit("connection", { status: "connected" });
  async function uploadWaypoints(_route, { onProgress }) {
    for (const fraction of [0.3, 0.6, 1]) {
      await new Promise((resolve) => clock.setTimeout(resolve, COMMAND_TIMEOUTS_MS.uploadWaypoints - 1));
      onProgress(fraction);
    }
  }
  const droneLink = createDroneLink({ driver: { uploadWaypoints }, events, clock });
  await expect(clock.settle(droneLink.uploadWaypoints({}))).resolves.toBeUndefined();
});
