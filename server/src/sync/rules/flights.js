import { recordMissionEdit } from "./edits.js";
import { resolveFlownMission } from "./missions.js";
import { rejectMissingParent } from "./results.js";

export const hasEnded = (flightData) => typeof flightData.endedAt === "number";

/** Another device may end a flight as a link loss from an old report, after the device that flew it has sent a later one. */
function isOutdated(data, storedData) {
  if (data.photosTaken !== storedData.photosTaken) return data.photosTaken < storedData.photosTaken;
  return data.endReason === "linkLost" && hasEnded(storedData) && storedData.endReason !== "linkLost";
}

/** Stores a flight under the mission that holds the route that it flew. */
export async function applyFlight(store, change) {
  const { flightId, planVersion } = change;
  const plan = await store.get("plans", planVersion);
  if (!plan) return rejectMissingParent("planVersion", planVersion);

  const { missionId, conflict } = await resolveFlownMission(store, plan);
  const { projectId } = await store.get("missions", missionId);
  const storedData = (await store.get("flights", flightId))?.data;
  const wasPurged = storedData === null;
  const data = storedData && isOutdated(change.data, storedData) ? storedData : change.data;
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
