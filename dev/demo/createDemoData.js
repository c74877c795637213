import { randomUUID } from "node:crypto";
import { format } from "date-fns/format";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { DEFAULT_DRONE_MODEL_ID, findDroneModel } from "../../src/drone/droneModels.js";
import { planMission } from "../../src/planning/planMission.js";
import { createPolygon } from "../../src/planning/polygons.js";
import { getCenter } from "../../src/planning/geodesy.js";
import { capPatchSpeed, createMissionDefaults, getOrbitAimPatch } from "../../src/planning/presets.js";
import { createTestRepositories } from "../../test/database.js";
import { flyMissionInSimulator } from "../simulator/flyMissionInSimulator.js";
import { getPointNearSite } from "../tiles/imagery.js";

const TAKE_OFF_HOUR = 11;

/** Returns `{ plan, waypoints }` for `survey` from the project's preset, as the planner would save it. */
function planSurvey({ town, jobType }, survey) {
  const toPoint = ([x, y]) => getPointNearSite(town, { x, y });
  const droneModel = findDroneModel(survey.plan?.droneModelId ?? DEFAULT_DRONE_MODEL_ID);
  const plan = { ...createMissionDefaults({ jobType, droneModel }), ...survey.plan };
  if (survey.center) {
    const { lat: centerLat, lon: centerLon } = toPoint(survey.center);
    Object.assign(plan, { centerLat, centerLon }, getOrbitAimPatch(plan, droneModel));
  } else {
    Object.assign(plan, { polygon: createPolygon(survey.boundary.map(toPoint)) }, capPatchSpeed(plan, {}, droneModel));
  }
  const { waypoints, projection } = planMission(plan, droneModel);
  return { plan: { ...plan, projection }, waypoints };
}

/** Plans `projects` and flies them in the simulator, on a new device database. Resolves to its repositories. */
export async function createDemoData(projects) {
  const getTakeOffTime = (daysAgo) => setHours(startOfDay(subDays(Date.now(), daysAgo)), TAKE_OFF_HOUR).getTime();
  let currentTime = Date.now();
  const repositories = await createTestRepositories({ clock: { now: () => currentTime } });

  async function addSurvey(projectId, survey, { plan, waypoints }) {
    const saveMission = (name) => repositories.missions.save({ ...plan, projectId, name }, waypoints);
    for (const daysAgo of survey.flownDaysAgo) {
      currentTime = getTakeOffTime(daysAgo);
      const { id: missionId } = await saveMission(`${survey.name}, ${format(currentTime, "d MMM")}`);
      const batteryLimit = survey.isPaused && daysAgo === survey.flownDaysAgo.at(-1) ? 1 : undefined;
      await flyMissionInSimulator({
        repositories,
        missionId,
        startedAt: currentTime,
        createId: randomUUID,
        batteryLimit,
      });
    }
    if (survey.hasNextRun) {
      currentTime += 60_000;
      await saveMission(survey.name);
    }
  }

  for (const project of projects) {
    const plannedSurveys = project.surveys.map((survey) => planSurvey(project, survey));
    const { lat: siteLat, lon: siteLon } = getCenter(plannedSurveys.at(-1).waypoints);
    currentTime = getTakeOffTime(Math.max(30, ...project.surveys.flatMap((survey) => survey.flownDaysAgo)));
    const { id: projectId } = await repositories.projects.create({ ...project, siteLat, siteLon });
    for (const [index, survey] of project.surveys.entries()) await addSurvey(projectId, survey, plannedSurveys[index]);
  }
  return repositories;
}
