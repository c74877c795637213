import { useListQuery } from "./useListQuery.js";
import { useLocalQuery } from "./useLocalQuery.js";

/** Queries a project's missions, without their waypoints. */
export function useMissions(projectId) {
  return useListQuery(["missions", "byProject", projectId], ({ missions }) => missions.listByProject(projectId), {
    enabled: Boolean(projectId),
  });
}

/** Queries one mission, deleted or not, without its waypoints. Its data is null when there is none. */
export function useMission(missionId) {
  return useLocalQuery(["missions", "byId", missionId], ({ missions }) => missions.get(missionId), {
    enabled: Boolean(missionId),
  });
}

/** Queries a mission's waypoints, which reload only when its route changes. */
export function useWaypoints(missionId) {
  return useLocalQuery(["waypoints", missionId], ({ missions }) => missions.getWaypoints(missionId), {
    enabled: Boolean(missionId),
    structuralSharing: false,
  });
}

/** Queries a mission's safety profile. Its data is null until the safety wizard has saved one. */
export function useSafetyProfile(missionId) {
  return useLocalQuery(["safetyProfiles", missionId], ({ safetyProfiles }) => safetyProfiles.get(missionId), {
    enabled: Boolean(missionId),
  });
}
