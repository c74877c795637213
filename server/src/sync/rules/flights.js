import { recordMissionEdit } from "./edits.js";
import { resolveFlownMission } from "./missions.js";
import { rejectMissingParent } from "./results.js";

/** Stores a flight under the mission that holds the route that it flew. */
export async function applyFlight(store, change) {
  const { flightId, planVersion, data } = change;
  const plan = await store.get("plans", planVersion);
  if (!plan) return rejectMissingParent("planVersion", planVersion);

  const { missionId, conflict } = await resolveFlownMission(store, plan);
  const { projectId } = await store.get("missions", missionId);
  const wasPurged = (await store.get("flights", flightId))?.data === null;
  store.publish("flights", { id: flightId, projectId, missionId, planVersion, data });
  if (wasPurged) await republishPhotos(store, flightId);
  const result = await recordMissionEdit(store, missionId, change);
  return conflict ?? result;
}

function publishPhoto(store, flightId, photo) {
  store.publish("photos", { id: `${flightId}:${photo.index}`, flightId, index: photo.index, data: photo });
}

/** Makes devices pull a flight's photos again, after a purge erased their copies. */
export async function republishPhotos(store, flightId) {
  for (const photo of await store.list("photos", { flightId })) publishPhoto(store, flightId, photo.data);
}

export async function applyPhotos(store, change) {
  const flight = await store.get("flights", change.flightId);
  if (!flight) return rejectMissingParent("flightId", change.flightId);

  for (const photo of change.photos) publishPhoto(store, flight.id, photo);
  return recordMissionEdit(store, flight.missionId, change);
}
