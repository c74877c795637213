import { createTestRepositories } from "../../test/database.js";
import {
  changeAltitude,
  createSampleMission,
  createSampleProject,
  flySamplePhotos,
  planSmallMission,
  SAMPLE_SAFETY_PROFILE,
} from "../../test/storageFixtures.js";

let repositories;
let missions;

beforeEach(async () => {
  repositories = await createTestRepositories();
  missions = repositories.missions;
});

describe("saving", () => {
  test("a mission is read back with its plan and waypoints, ready to fly", async () => {
    const { mission, waypoints } = planSmallMission((await createSampleProject(repositories)).id);

    const { id } = await missions.save(mission, waypoints);

    expect(await missions.get(id)).toMatchObject({ ...mission, state: "ready", resumeWaypointIndex: 0 });
    expect(await missions.getWaypoints(id)).toEqual(waypoints);
  });

  test("a mission without waypoints is a draft", async () => {
    const { mission } = planSmallMission((await createSampleProject(repositories)).id);

    expect(await missions.save(mission, [])).toMatchObject({ state: "draft" });
  });

  test("an unchanged mission keeps its plan version", async () => {
    const mission = await createSampleMission(repositories);

    expect(await changeAltitude(repositories, mission, mission.altitudeM)).toEqual(mission);
  });

  test("a new route replaces that of an unflown mission", async () => {
    const mission = await createSampleMission(repositories);

    await changeAltitude(repositories, mission, 80);

    expect((await missions.getWaypoints(mission.id))[0].altM).toBe(80);
  });
});

describe("a paused mission", () => {
  let mission;

  beforeEach(async () => {
    const unflownMission = await createSampleMission(repositories);
    await flySamplePhotos(repositories, unflownMission, 3);
    mission = await missions.get(unflownMission.id);
  });

  test("can still be resumed after a rename", async () => {
    const renamedMission = await missions.save({ id: mission.id, name: "South field" });

    expect(renamedMission).toMatchObject({
      id: mission.id,
      name: "South field",
      state: "paused",
      resumeWaypointIndex: 3,
    });
  });

  test("is aborted by a new route, and keeps the route that it flew", async () => {
    await changeAltitude(repositories, mission, 80);

    expect(await missions.get(mission.id)).toMatchObject({ state: "aborted", altitudeM: 60, capturedPhotoCount: 3 });
  });

  test("is not aborted by an editor that loaded it before the flight", async () => {
    await changeAltitude(repositories, { ...mission, state: "ready" }, 80);

    expect(await missions.get(mission.id)).toMatchObject({ state: "paused", altitudeM: 60 });
  });

  test("passes a new route to a new, unflown mission", async () => {
    const editedMission = await changeAltitude(repositories, mission, 80);

    expect(editedMission).toMatchObject({ state: "ready", altitudeM: 80, resumeWaypointIndex: 0, flightCount: 0 });
  });

  test("cannot be resumed with another drone model", async () => {
    await missions.save({ id: mission.id, droneModelId: "phantom4Rtk" });

    expect(await missions.get(mission.id)).toMatchObject({ state: "aborted" });
  });

  test("counts a waypoint that was photographed twice once", async () => {
    await flySamplePhotos(repositories, mission, 4);

    expect(await missions.get(mission.id)).toMatchObject({ capturedPhotoCount: 4, flightCount: 2 });
  });
});

describe("a duplicate", () => {
  test("has identical waypoints", async () => {
    const mission = await createSampleMission(repositories);

    const duplicate = await missions.duplicate(mission.id, { name: "Again" });

    expect(await missions.getWaypoints(duplicate.id)).toEqual(await missions.getWaypoints(mission.id));
  });

  test("of a completed mission is ready, with the same home point", async () => {
    const { id } = await createSampleMission(repositories);
    await missions.updateProgress(id, { state: "completed", resumeWaypointIndex: 20, homeLat: 47, homeLon: 8 });

    const duplicate = await missions.duplicate(id, { name: "Again" });

    expect(duplicate).toMatchObject({ name: "Again", state: "ready", resumeWaypointIndex: 0, homeLat: 47, homeLon: 8 });
  });

  test("has the safety profile without the obstacle height", async () => {
    const { id } = await createSampleMission(repositories);
    await repositories.safetyProfiles.save({ missionId: id, ...SAMPLE_SAFETY_PROFILE });

    const duplicate = await missions.duplicate(id, { name: "Again" });

    expect(await repositories.safetyProfiles.get(duplicate.id)).toMatchObject({ rthAltM: 80, obstacleHeightM: null });
  });
});

test("a deleted mission can be restored", async () => {
  const { id, projectId } = await createSampleMission(repositories);
  await missions.remove(id);

  await missions.restore(id);

  expect(await missions.listByProject(projectId)).toMatchObject([{ id, deletedAt: null }]);
});
