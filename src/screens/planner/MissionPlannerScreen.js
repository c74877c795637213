import { useState } from "react";
import { QueryScreen } from "../../components/QueryScreen.js";
import { getMissionPoints } from "../../map/layers.js";
import { useMission, useMissions, useWaypoints } from "../../state/missionQueries.js";
import { useProject } from "../../state/projectQueries.js";
import { getSitePoints } from "../projectForm/projectFields.js";
import { Planner } from "./Planner.js";
import { PlannerProvider } from "./PlannerProvider.js";

/** Plans a new mission of `projectId`, or opens `missionId` for review. */
export function MissionPlannerScreen({ route }) {
  const { projectId, missionId } = route.params;
  return <MissionLoader key={`${projectId}/${missionId}`} projectId={projectId} missionId={missionId} />;
}

function MissionLoader({ projectId, missionId }) {
  const projectQueries = [useProject(projectId), useMissions(projectId)];
  const missionQueries = [useMission(missionId), useWaypoints(missionId)];
  return (
    <QueryScreen queries={missionId ? [...projectQueries, ...missionQueries] : projectQueries}>
      {(project, projectMissions, mission, waypoints) => (
        <LoadedPlanner project={project} projectMissions={projectMissions} mission={mission} waypoints={waypoints} />
      )}
    </QueryScreen>
  );
}

/** Returns the points of the project's areas, or of its site when it has none. */
function getProjectPoints(project, projectMissions) {
  const areaPoints = projectMissions.flatMap(getMissionPoints);
  return areaPoints.length > 0 ? areaPoints : getSitePoints(project);
}

function LoadedPlanner({ project, projectMissions, mission, waypoints }) {
  // Read once, because `projectMissions` changes with each save, sync and photo.
  const [projectPoints] = useState(() => getProjectPoints(project, projectMissions));
  return (
    <PlannerProvider project={project} projectMissions={projectMissions} mission={mission} waypoints={waypoints}>
      <Planner project={project} projectPoints={projectPoints} />
    </PlannerProvider>
  );
}
