import { createFlyingRig } from "../../test/flightRig.js";
import { endInterruptedFlights } from "./endInterruptedFlights.js";

let rig;

beforeEach(async () => {
  rig = await createFlyingRig({ photoCount: 5 });
  rig.executor.stop();
  const record = { mission: await rig.readMission(), flights: await rig.readFlights(), photos: await rig.readPhotos() };
  await endInterruptedFlights(rig.repositories, record);
});

afterEach(() => rig.dispose());

test("an open flight ends at its last photo, as a link loss", async () => {
  const { takenAt } = (await rig.readPhotos()).at(-1);
  expect(await rig.readFlights()).toMatchObject([{ endedAt: takenAt, endReason: "linkLost" }]);
});

test("the mission is paused after its last confirmed photo", async () => {
  expect(await rig.readMission()).toMatchObject({ state: "paused", resumeWaypointIndex: 5 });
});
