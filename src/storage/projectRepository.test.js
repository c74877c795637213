import { createTestRepositories } from "../../test/database.js";
import { createSampleMission, createSampleProject, flySamplePhotos } from "../../test/storageFixtures.js";

let repositories;

beforeEach(async () => {
  let nowMs = 0;
  repositories = await createTestRepositories({ clock: { now: () => ++nowMs } });
});

test("a project without missions is listed as not flown", async () => {
  await createSampleProject(repositories);

  expect(await repositories.projects.list()).toMatchObject([
    { name: "Site A", missionCount: 0, pausedMissionCount: 0, lastFlownAt: null, latestMission: null },
  ]);
});

test("the list has a project's mission counts, last flight and latest mission", async () => {
  const pausedMission = await createSampleMission(repositories);
  const flight = await flySamplePhotos(repositories, pausedMission, 1);
  const { id, polygon } = await createSampleMission(repositories, { projectId: pausedMission.projectId });

  expect(await repositories.projects.list()).toMatchObject([
    { missionCount: 2, pausedMissionCount: 1, lastFlownAt: flight.startedAt, latestMission: { id, polygon } },
  ]);
});

test("a deleted mission is not counted", async () => {
  const mission = await createSampleMission(repositories);

  await repositories.missions.remove(mission.id);

  expect(await repositories.projects.list()).toMatchObject([{ missionCount: 0, latestMission: null }]);
});

test("the most recently flown or edited project is first", async () => {
  const mission = await createSampleMission(repositories);
  await createSampleProject(repositories, { name: "Site B" });

  await flySamplePhotos(repositories, mission, 1);

  expect((await repositories.projects.list()).map((project) => project.name)).toEqual(["Site A", "Site B"]);
});

test("text that looks like SQL is stored as typed", async () => {
  const name = `'); DROP TABLE projects; -- "深圳" ?`;

  expect(await createSampleProject(repositories, { name })).toMatchObject({ name });
});

test("an update keeps the fields that it omits", async () => {
  const { id } = await createSampleProject(repositories, { notes: "Gate code 12" });

  expect(await repositories.projects.update(id, { name: "Site B" })).toMatchObject({
    name: "Site B",
    notes: "Gate code 12",
  });
});

test("a form does not revert a field that changed after it loaded", async () => {
  const loadedProject = await createSampleProject(repositories);
  await repositories.projects.update(loadedProject.id, { notes: "From the office" });

  const project = await repositories.projects.update(
    loadedProject.id,
    { ...loadedProject, name: "Site B" },
    loadedProject,
  );

  expect(project).toMatchObject({ name: "Site B", notes: "From the office" });
});

test("deleting a project hides it and its missions", async () => {
  const { projectId } = await createSampleMission(repositories);

  await repositories.projects.remove(projectId);

  expect(await repositories.projects.list()).toEqual([]);
  expect(await repositories.missions.listByProject(projectId)).toEqual([]);
});

test("restoring a project restores only the missions that were deleted with it", async () => {
  const { id, projectId } = await createSampleMission(repositories);
  const deletedMission = await createSampleMission(repositories, { projectId });
  await repositories.missions.remove(deletedMission.id);
  await repositories.projects.remove(projectId);

  await repositories.projects.restore(projectId);

  expect(await repositories.missions.listByProject(projectId)).toMatchObject([{ id }]);
});
