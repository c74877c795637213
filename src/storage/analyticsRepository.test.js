import { createTestRepositories } from "../../test/database.js";
import { addFlight } from "../../test/flightHistory.js";
import { createSampleMission } from "../../test/storageFixtures.js";

const ALL_FLIGHTS = { projectId: null, startAt: 0, endAt: Number.MAX_SAFE_INTEGER };

let repositories;
let analytics;
let mission;

beforeEach(async () => {
  repositories = await createTestRepositories();
  analytics = repositories.analytics;
  mission = await createSampleMission(repositories);
});

const addFlightAt = (startedAt, fields, flownMission = mission) =>
  addFlight(repositories, flownMission, { startedAt, ...fields });

test("totals are the sums of the flight rows", async () => {
  await addFlightAt(1000, { durationS: 600, plannedDurationS: 500, areaM2: 30_000, photosTaken: 120 });
  await addFlightAt(2000, { durationS: 300, plannedDurationS: 350, areaM2: 10_000, photosTaken: 40 });
  expect(await analytics.getTotals(ALL_FLIGHTS)).toMatchObject({
    flightCount: 2,
    missionCount: 1,
    durationS: 900,
    plannedDurationS: 850,
    areaM2: 40_000,
    photoCount: 160,
  });
});

test("without flights the sums are zero and the averages null", async () => {
  expect(await analytics.getTotals(ALL_FLIGHTS)).toMatchObject({
    durationS: 0,
    batteriesPerMission: null,
    gsdCm: null,
  });
});

test("a resume on the same battery counts one battery", async () => {
  for (const batteryIndex of [1, 1, 2]) await addFlightAt(1000, { batteryIndex });
  await addFlightAt(1000, {}, await createSampleMission(repositories));
  expect((await analytics.getTotals(ALL_FLIGHTS)).batteriesPerMission).toBe(1.5);
});

test.each([
  ["is weighted by area", [30_000, 10_000], 1.5],
  ["is the plain mean when no area was captured", [0, 0], 2],
])("the average GSD %s", async (_, areasM2, gsdCm) => {
  await addFlightAt(1000, { gsdCm: 1, areaM2: areasM2[0] });
  await addFlightAt(2000, { gsdCm: 3, areaM2: areasM2[1] });
  expect((await analytics.getTotals(ALL_FLIGHTS)).gsdCm).toBe(gsdCm);
});

test("a flight in the air adds its photos and no time", async () => {
  await addFlightAt(1000, { endedAt: null, photosTaken: 12 });
  expect(await analytics.getTotals(ALL_FLIGHTS)).toMatchObject({ photoCount: 12, durationS: 0, plannedDurationS: 0 });
});

test("a flight whose clock was set back subtracts no time", async () => {
  await addFlightAt(1_000_000, { durationS: -600 });
  expect((await analytics.getTotals(ALL_FLIGHTS)).durationS).toBe(0);
});

test("a project's totals leave out other projects", async () => {
  await addFlightAt(1000);
  await addFlightAt(1000, {}, await createSampleMission(repositories));
  expect((await analytics.getTotals({ ...ALL_FLIGHTS, projectId: mission.projectId })).flightCount).toBe(1);
});

test("a deleted project counts until it is purged", async () => {
  await addFlightAt(1000);
  await repositories.projects.remove(mission.projectId);
  expect(await analytics.listBreakdown(ALL_FLIGHTS)).toMatchObject([
    { name: "Site A", flightCount: 1, deletedAt: expect.any(Number) },
  ]);
  await repositories.flights.purge();
  expect(await analytics.listBreakdown(ALL_FLIGHTS)).toEqual([]);
});

test("a project breaks down by mission", async () => {
  await addFlightAt(1000);
  expect(await analytics.listBreakdown({ ...ALL_FLIGHTS, projectId: mission.projectId })).toMatchObject([
    { id: mission.id, name: "North field" },
  ]);
});

test("an interval includes its start and excludes its end", async () => {
  for (const startedAt of [999, 1000, 1999, 3000, 4000]) await addFlightAt(startedAt);
  const intervals = [1000, 2000, 3000].map((startAt) => ({ startAt, endAt: startAt + 1000 }));
  const totals = await analytics.listByInterval(null, intervals);
  expect(totals.map((interval) => interval.flightCount)).toEqual([2, 0, 1]);
});
