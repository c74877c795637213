import { useListQuery } from "./useListQuery.js";
import { useLocalQuery } from "./useLocalQuery.js";

/** Queries the projects with their mission counts, last flight and latest mission. */
export function useProjects() {
  return useListQuery(["projects"], ({ projects }) => projects.list());
}

/** Queries one project, deleted or not. Its data is null when there is none. */
export function useProject(projectId) {
  return useLocalQuery(["projects", "byId", projectId], ({ projects }) => projects.get(projectId), {
    enabled: Boolean(projectId),
  });
}
