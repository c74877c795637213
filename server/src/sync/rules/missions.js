import { randomUUID } from "node:crypto";
import { createConflict } from "./results.js";
import { getConflictLabels } from "./conflictLabels.js";

/** Makes `plan` the current plan of `mission`. */
export function publishMission(store, mission, plan) {
  store.put("plans", { ...plan, missionId: mission.id });
  store.publish("missions", { ...mission, planVersion: plan.id, routeId: plan.routeId, sizeBytes: plan.sizeBytes });
}

/** Sets a mission's progress to that of a route which has not been flown. */
export async function resetProgress(store, missionId, state) {
  const progress = await store.get("missionProgress", missionId);
  const data = { homeLat: null, homeLon: null, ...progress?.data, state, resumeWaypointIndex: 0 };
  store.publish("missionProgress", { id: missionId, data, deletedAt: progress?.deletedAt ?? null });
}

export async function createMission(store, { plan, state, ...fields }) {
  publishMission(store, { copyOfMissionId: null, nameSuffix: "", editVersionByDevice: {}, ...fields }, plan);
  await resetProgress(store, fields.id, state);
}

/** Creates a conflict copy of `mission` that holds `plan`, and returns the conflict to report. */
export async function copyMission(store, { mission, plan, state }) {
  const { id: missionId, projectId } = mission;
  const copyMissionId = randomUUID();
  const { copySuffix: nameSuffix } = await getConflictLabels(store);
  await createMission(store, { id: copyMissionId, projectId, copyOfMissionId: missionId, nameSuffix, plan, state });

  const safetyProfile = await store.get("safetyProfiles", missionId);
  if (safetyProfile?.data) store.publish("safetyProfiles", { id: copyMissionId, data: safetyProfile.data });
  return createConflict("missionCopied", { projectId, missionId, copyMissionId });
}

/** Makes devices pull a mission's row in `table` again, after one of them wrote to it a change that went to a copy. */
export async function republishRow(store, table, missionId) {
  const row = await store.get(table, missionId);
  if (row) store.publish(table, row);
}

/**
 * Returns `{ missionId, conflict? }` for the mission that holds the route of `plan`, which a device has flown.
 * If another device has replaced that route meanwhile, the route is restored as a copy.
 */
export async function resolveFlownMission(store, plan) {
  const mission = await store.get("missions", plan.missionId);
  if (mission.routeId === plan.routeId) return { missionId: mission.id };

  const routePlans = await store.list("plans", { missionId: mission.id, routeId: plan.routeId });
  const conflict = await copyMission(store, { mission, plan, state: "ready" });
  for (const routePlan of routePlans) store.put("plans", { ...routePlan, missionId: conflict.copyMissionId });
  return { missionId: conflict.copyMissionId, conflict };
}
