import { useListQuery } from "./useListQuery.js";
import { useLocalQuery } from "./useLocalQuery.js";

/** Queries a project's flights, newest first. */
export function useProjectFlights(projectId) {
  return useListQuery(["flights", "byProject", projectId], ({ flights }) => flights.listByProject(projectId), {
    enabled: Boolean(projectId),
  });
}

/** Queries a mission's flights, oldest first. */
export function useMissionFlights(missionId) {
  return useLocalQuery(["flights", "byMission", missionId], ({ flights }) => flights.listByMission(missionId), {
    enabled: Boolean(missionId),
  });
}

/** Queries a mission's photos. They reload when a flight ends or a pull brings photos, not at each confirmed photo. */
export function useMissionPhotos(missionId) {
  return useLocalQuery(["photos", missionId], ({ photos }) => photos.listByMission(missionId), {
    enabled: Boolean(missionId),
    structuralSharing: false,
  });
}

/** Queries the number of flights that belong to deleted projects. */
export function usePurgeableFlightCount() {
  return useLocalQuery(["flights", "purgeableCount"], ({ flights }) => flights.countPurgeable());
}
