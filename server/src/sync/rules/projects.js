import { recordProjectEdit } from "./edits.js";
import { mergeProject } from "./mergeProject.js";
import { createConflict } from "./results.js";
import { getConflictLabels } from "./conflictLabels.js";

/** Creates a project, or merges an edit into it field by field. */
export async function applyProject(store, change) {
  const { projectId } = change;
  const project = await store.get("projects", projectId);
  if (!project) {
    store.publish("projects", { id: projectId, data: change.data, deletedAt: null, editVersionByDevice: {} });
    return recordProjectEdit(store, projectId, change);
  }

  const { data, hasConflict } = mergeProject({
    current: project.data,
    base: change.baseData ?? {},
    incoming: change.data,
    labels: await getConflictLabels(store),
  });
  store.publish("projects", { ...project, data });
  const result = await recordProjectEdit(store, projectId, change);
  return hasConflict ? createConflict("projectMerged", { projectId }) : result;
}
