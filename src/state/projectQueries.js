import { useLocalQuery } from "./useLocalQuery.js";
import { useSyncStatus } from "./useSyncStatus.js";

/** Queries the projects with their mission counts, last flight and latest mission. */
export function useProjects() {
  // Projects stays mounted under the Flight screen, where each push would reload the whole list.
  const isInFlight = useSyncStatus((status) => status.isLocked);
  return useLocalQuery(["projects"], ({ projects }) => projects.list(), {
    enabled: (query) => !isInFlight || query.state.data === undefined,
  });
}

/** Queries one project, deleted or not. Its data is null when there is none. */
export function useProject(projectId) {
  return useLocalQuery(["projects", "byId", projectId], ({ projects }) => projects.get(projectId), {
    enabled: Boolean(projectId),
  });
}
