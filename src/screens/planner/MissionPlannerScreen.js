import { QueryScreen } from "../../components/QueryScreen.js";
import { useMission, useMissions, useWaypoints } from "../../state/missionQueries.js";
import { useProject } from "../../state/projectQueries.js";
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
        <PlannerProvider project={project} projectMissions={projectMissions} mission={mission} waypoints={waypoints}>
          <Planner project={project} projectMissions={projectMissions} />
        </PlannerProvider>
      )}
    </QueryScreen>
  );
}
