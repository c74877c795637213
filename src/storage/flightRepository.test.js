import { createTestRepositories } from "../../test/database.js";
import {
  confirmSamplePhoto,
  createSampleMission,
  createSamplePhoto,
  flySamplePhotos,
  startSampleFlight,
} from "../../test/storageFixtures.js";
import { getCapturedIndexes } from "../flight/summarizeMission.js";

let repositories;
let mission;

beforeEach(async () => {
  repositories = await createTestRepositories();
  mission = await createSampleMission(repositories);
});

test("a flight keeps its checklist results while it is updated", async () => {
  const checklistResults = [{ itemKey: "gps", status: "ok", value: "14" }];
  const flight = await startSampleFlight(repositories, mission, { checklistResults });

  await confirmSamplePhoto(repositories, flight, 0);

  expect(await repositories.checklistResults.listByFlight(flight.id)).toEqual(checklistResults);
});

describe("confirming a photo", () => {
  let flight;

  beforeEach(async () => {
    flight = await startSampleFlight(repositories, mission);
  });

  test("stores it and advances the flight and the resume index", async () => {
    await confirmSamplePhoto(repositories, flight, 0);

    expect(await repositories.photos.listByMission(mission.id)).toEqual([createSamplePhoto(flight.id, 0)]);
    expect(await repositories.flights.get(flight.id)).toMatchObject({ photosTaken: 1, endedAt: null });
    expect(await repositories.missions.get(mission.id)).toMatchObject({ state: "inProgress", resumeWaypointIndex: 1 });
  });

  test("a second time changes nothing", async () => {
    await confirmSamplePhoto(repositories, flight, 0);
    await confirmSamplePhoto(repositories, flight, 1);

    expect(await confirmSamplePhoto(repositories, flight, 0)).toBe(false);
    expect(await repositories.missions.get(mission.id)).toMatchObject({ resumeWaypointIndex: 2 });
  });

  test("stores nothing when one of its writes fails", async () => {
    const relatedWrites = { missionProgress: { resumeWaypointIndex: null } };

    const confirmation = repositories.flights.confirmPhotos(
      [createSamplePhoto(flight.id, 0)],
      { photosTaken: 1 },
      relatedWrites,
    );

    await expect(confirmation).rejects.toThrow("NOT NULL");
    expect(await repositories.photos.listByFlight(flight.id)).toEqual([]);
    expect(await repositories.flights.get(flight.id)).toMatchObject({ photosTaken: 0 });
  });

  test("writes the given local values", async () => {
    const localValues = { recovery: { nextIndex: 1 } };

    await repositories.flights.confirmPhotos([createSamplePhoto(flight.id, 0)], {}, { localValues });

    expect(await repositories.localValues.get("recovery")).toEqual({ nextIndex: 1 });
  });

  test("without a waypoint captures none", async () => {
    await confirmSamplePhoto(repositories, flight, 4);

    await repositories.flights.confirmPhotos([{ ...createSamplePhoto(flight.id, 5), waypointIndex: null }], {});

    expect(getCapturedIndexes(await repositories.photos.listByMission(mission.id))).toEqual(new Set([4]));
  });
});

test("a deleted mission's flights stay in its project", async () => {
  await flySamplePhotos(repositories, mission, 1);

  await repositories.missions.remove(mission.id);

  expect(await repositories.flights.listByProject(mission.projectId)).toMatchObject([
    { missionName: "North field", isMissionDeleted: true },
  ]);
});

describe("flight logs of a deleted project", () => {
  let flight;

  beforeEach(async () => {
    flight = await flySamplePhotos(repositories, mission, 2);
    await repositories.projects.remove(mission.projectId);
  });

  test("stay until they are purged", async () => {
    expect(await repositories.flights.countPurgeable()).toBe(1);
  });

  test("are erased by a purge, with their photos", async () => {
    await repositories.flights.purge();

    expect(await repositories.flights.get(flight.id)).toBeNull();
    expect(await repositories.photos.listByFlight(flight.id)).toEqual([]);
  });

  test("are the only ones that a purge erases", async () => {
    const keptFlight = await flySamplePhotos(repositories, await createSampleMission(repositories), 2);

    await repositories.flights.purge();

    expect(await repositories.flights.get(keptFlight.id)).toEqual(keptFlight);
  });
});
