import { recordMissionEdit } from "./edits.js";
import { republishRow, resolveFlownMission } from "./missions.js";
import { APPLIED, rejectMissingParent } from "./results.js";

const isFlown = ({ state }) => state !== "draft" && state !== "ready";

/** Returns true if `left` is further along the same route than `right`. */
function hasMoreProgress(left, right) {
  if (isFlown(left) !== isFlown(right)) return isFlown(left);
  if ((left.state === "completed") !== (right.state === "completed")) return left.state === "completed";
  if (left.resumeWaypointIndex !== right.resumeWaypointIndex)
    return left.resumeWaypointIndex > right.resumeWaypointIndex;
  return left.state === "aborted";
}

/** Stores a state and resume index with the route that they refer to. Progress never moves backwards. */
export async function applyProgress(store, change) {
  const plan = await store.get("plans", change.planVersion);
  if (!plan) return rejectMissingParent("planVersion", change.planVersion);

  const mission = await store.get("missions", plan.missionId);
  if (mission.routeId !== plan.routeId && !isFlown(change.data)) {
    await republishRow(store, "missionProgress", change.missionId);
    return APPLIED;
  }

  const { missionId, conflict } = await resolveFlownMission(store, plan);
  const progress = await store.get("missionProgress", missionId);
  const data = hasMoreProgress(progress.data, change.data) ? progress.data : change.data;
  store.publish("missionProgress", { ...progress, data });
  if (missionId !== change.missionId) await republishRow(store, "missionProgress", change.missionId);
  const result = await recordMissionEdit(store, missionId, change);
  return conflict ?? result;
}

/** The profile that arrives last wins; the pilot confirms it again before every take-off. */
export async function applySafetyProfile(store, change) {
  const plan = await store.get("plans", change.planVersion);
  if (!plan) return rejectMissingParent("planVersion", change.planVersion);

  if (plan.missionId !== change.missionId && (await store.get("missions", change.missionId))) {
    const addressedProfile = await store.get("safetyProfiles", change.missionId);
    store.publish("safetyProfiles", addressedProfile ?? { id: change.missionId, data: null });
  }
  store.publish("safetyProfiles", { id: plan.missionId, data: change.data });
  return recordMissionEdit(store, plan.missionId, change);
}
