import { createDemoData } from "./createDemoData.js";
import { DEMO_PROJECTS } from "./demoProjects.js";

test("every demo survey can be planned", async () => {
  const removeFlights = (survey) => ({ ...survey, flownDaysAgo: [], hasNextRun: true });
  const repositories = await createDemoData(
    DEMO_PROJECTS.map((project) => ({ ...project, surveys: project.surveys.map(removeFlights) })),
  );
  const missions = await repositories.database.getAll("SELECT state FROM missions");
  expect(missions).toEqual(DEMO_PROJECTS.flatMap((project) => project.surveys).map(() => ({ state: "ready" })));
});

test("a flown demo survey has every planned photo", async () => {
  const { projects, missions } = await createDemoData(DEMO_PROJECTS.slice(0, 1));
  const [project] = await projects.list();
  const [mission] = await missions.listByProject(project.id);
  expect(mission).toMatchObject({ state: "completed", capturedPhotoCount: mission.projection.photoCount });
});
