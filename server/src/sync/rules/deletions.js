import { hasUnseenEdits } from "./edits.js";
import { hasEnded, republishPhotos } from "./flights.js";
import { APPLIED, createConflict, rejectMissingParent } from "./results.js";

/** Writes `change.deletedAt` to `row` unless that would delete unseen edits of `editedRow`. */
function writeDeletion(store, change, { table, row, editedRow, ids }) {
  const isCancelled = change.deletedAt !== null && row.deletedAt === null && hasUnseenEdits(editedRow, change);
  store.publish(table, isCancelled ? row : { ...row, deletedAt: change.deletedAt });
  return isCancelled ? createConflict("deletionCancelled", ids) : APPLIED;
}

/** Soft-deletes a project, or restores it when `deletedAt` is null. */
export async function applyProjectDeletion(store, change) {
  const { projectId } = change;
  const project = await store.get("projects", projectId);
  if (!project) return rejectMissingParent("projectId", projectId);
  return writeDeletion(store, change, { table: "projects", row: project, editedRow: project, ids: { projectId } });
}

/** Soft-deletes a mission, or restores it when `deletedAt` is null. */
export async function applyMissionDeletion(store, change) {
  const { missionId } = change;
  const mission = await store.get("missions", missionId);
  if (!mission) return rejectMissingParent("missionId", missionId);
  const progress = await store.get("missionProgress", missionId);
  const ids = { projectId: mission.projectId, missionId };
  return writeDeletion(store, change, { table: "missionProgress", row: progress, editedRow: mission, ids });
}

/** Erases the flights and photos of a deleted project. */
export async function applyPurge(store, change) {
  const { projectId } = change;
  const project = await store.get("projects", projectId);
  if (!project) return rejectMissingParent("projectId", projectId);

  const flights = (await store.list("flights", { projectId })).filter((flight) => flight.data !== null);
  if (project.deletedAt === null || hasUnseenEdits(project, change)) {
    // The device has already erased its own rows, so it must pull them again.
    for (const flight of flights) {
      store.publish("flights", flight);
      await republishPhotos(store, flight.id);
    }
    return createConflict("deletionCancelled", { projectId });
  }

  for (const flight of flights) {
    // A flight that has not ended may be in the air. Its device sends each photo once, so they must outlast the purge.
    if (hasEnded(flight.data)) await store.deletePhotos(flight.id);
    store.publish("flights", { ...flight, data: null });
  }
  return APPLIED;
}
