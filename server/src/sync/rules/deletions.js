import { hasUnseenEdits } from "./edits.js";
import { publishPhoto } from "./flights.js";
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
      for (const photo of await store.list("photos", { flightId: flight.id }))
        publishPhoto(store, flight.id, photo.data);
    }
    return createConflict("deletionCancelled", { projectId });
  }

  for (const flight of flights) {
    await store.deletePhotos(flight.id);
    store.publish("flights", { ...flight, data: null });
  }
  return APPLIED;
}
