import { APPLIED, createConflict } from "./results.js";

// A project and a mission store the account version of each device's last edit to them or to their contents.
// A deletion compares these with its `baseVersion` to learn whether it would remove work that its device has not seen.

function addEdit(store, row, change) {
  return { ...row, editVersionByDevice: { ...row.editVersionByDevice, [change.deviceId]: store.getVersion() } };
}

/** Returns true if another device edited `row` after the last pull that preceded `change`. */
export function hasUnseenEdits(row, change) {
  return Object.entries(row.editVersionByDevice).some(
    ([deviceId, version]) => deviceId !== change.deviceId && version > change.baseVersion,
  );
}

/** Records the published `change` as an edit of a project, and restores the project if it was deleted. */
export async function recordProjectEdit(store, projectId, change) {
  const project = addEdit(store, await store.get("projects", projectId), change);
  if (project.deletedAt === null) {
    store.put("projects", project);
    return APPLIED;
  }
  store.publish("projects", { ...project, deletedAt: null });
  return createConflict("restored", { projectId });
}

/** Records the published `change` as an edit of a mission and its project, and restores either if it was deleted. */
export async function recordMissionEdit(store, missionId, change) {
  const mission = addEdit(store, await store.get("missions", missionId), change);
  store.put("missions", mission);
  const projectResult = await recordProjectEdit(store, mission.projectId, change);

  const progress = await store.get("missionProgress", missionId);
  if (progress.deletedAt === null) return projectResult;
  store.publish("missionProgress", { ...progress, deletedAt: null });
  return createConflict("restored", { projectId: mission.projectId, missionId });
}
