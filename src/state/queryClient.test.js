import { QueryObserver } from "@tanstack/react-query";
import { createVirtualClock } from "../../dev/simulator/virtualClock.js";
import {
  changeAltitude,
  confirmSamplePhoto,
  createSampleMission,
  flySamplePhotos,
  startSampleFlight,
} from "../../test/storageFixtures.js";
import { createPilotBackend, createSyncedDevice } from "../../test/syncFixtures.js";
import { createQueryClient, PROGRESS_REFRESH_INTERVAL_MS, refreshQueriesOnChange } from "./queryClient.js";

let backend;
let clock;
let device;
let mission;
let queryClient;

/** Mounts a query, and returns a function that resolves to the number of times it has been reloaded since. */
async function observeReloads(queryKey) {
  await clock.advance(PROGRESS_REFRESH_INTERVAL_MS);
  let reloadCount = -1;
  new QueryObserver(queryClient, { queryKey, queryFn: () => ++reloadCount }).subscribe(() => {});
  await clock.advance(0);
  return async (delayMs = PROGRESS_REFRESH_INTERVAL_MS) => {
    await clock.advance(delayMs);
    return reloadCount;
  };
}

beforeEach(async () => {
  backend = createPilotBackend();
  clock = createVirtualClock();
  device = await createSyncedDevice(backend);
  mission = await createSampleMission(device);
  queryClient = createQueryClient();
  refreshQueriesOnChange({ queryClient, database: device.database, clock });
});

test("a rename reloads the mission at once", async () => {
  const countReloads = await observeReloads(["missions", "byId", mission.id]);

  await device.missions.save({ id: mission.id, name: "South field" });

  expect(await countReloads(0)).toBe(1);
});

test("a new route reloads the waypoints of that mission only", async () => {
  const countOwnReloads = await observeReloads(["waypoints", mission.id]);
  const countOtherReloads = await observeReloads(["waypoints", "another mission"]);

  await changeAltitude(device, mission, 80);

  expect([await countOwnReloads(), await countOtherReloads()]).toEqual([1, 0]);
});

test("a rename, a flight and their sync reload no waypoints", async () => {
  const countReloads = await observeReloads(["waypoints", mission.id]);

  await device.missions.save({ id: mission.id, name: "South field" });
  await flySamplePhotos(device, mission, 3);
  await device.sync();

  expect(await countReloads()).toBe(0);
});

test.each([
  { queryRoot: "missions", expectedCount: 1 },
  { queryRoot: "flights", expectedCount: 1 },
  { queryRoot: "photos", expectedCount: 0 },
])("20 confirmed photos reload $queryRoot $expectedCount times", async ({ queryRoot, expectedCount }) => {
  const flight = await startSampleFlight(device, mission);
  const countReloads = await observeReloads([queryRoot]);

  for (let index = 0; index < 20; index++) await confirmSamplePhoto(device, flight, index);

  expect(await countReloads()).toBe(expectedCount);
});

test("the end of a flight reloads the photos", async () => {
  const countReloads = await observeReloads(["photos", mission.id]);

  await flySamplePhotos(device, mission, 3);

  expect(await countReloads()).toBe(1);
});

test("a pull reloads the projects", async () => {
  const otherDevice = await createSyncedDevice(backend);
  await device.sync();
  await createSampleMission(otherDevice);
  await otherDevice.sync();
  const countReloads = await observeReloads(["projects"]);

  await device.sync();

  expect(await countReloads()).toBe(1);
});
