import { hashText } from "../../hashText.js";
import { idSchema } from "../schemas.js";
import { recordMissionEdit } from "./edits.js";
import { copyMission, createMission, publishMission, republishRow, resetProgress } from "./missions.js";
import { rejectMissingParent } from "./results.js";

/** Returns the stored plan that `planVersion` names or, if that version was rejected, the plan that it was based on. */
async function findBasePlan(store, planVersion) {
  if (!planVersion) return undefined;
  const plan = await store.get("plans", planVersion);
  if (plan) return plan;
  const receipt = await store.get("receipts", planVersion);
  return receipt?.basePlanVersion ? store.get("plans", receipt.basePlanVersion) : undefined;
}

/** Stores the base of a rejected plan, so that the device's next edit does not conflict with its own history. */
export async function recordRejectedPlan(store, { id, basePlanVersion }) {
  const basePlan = await findBasePlan(store, idSchema.safeParse(basePlanVersion).data);
  if (basePlan) store.put("receipts", { id, result: null, basePlanVersion: basePlan.id });
}

/** Stores the route of `change` and returns its plan row, still without a mission. */
function storeRoute(store, { id, deviceId, data, waypoints }) {
  const routeText = JSON.stringify([data.droneModelId, waypoints]);
  const routeId = hashText(routeText);
  store.put("routes", { id: routeId, waypoints });
  return {
    id,
    deviceId,
    replacedPlanVersion: null,
    routeId,
    data,
    sizeBytes: routeText.length + JSON.stringify(data).length,
  };
}

/** Returns true if another device has saved the mission's plan since `basePlan`. A device's own saves never count. */
async function hasUnseenPlan(store, { mission, basePlan, deviceId }) {
  let planVersion = mission.planVersion;
  while (planVersion !== null && planVersion !== basePlan?.id) {
    const plan = await store.get("plans", planVersion);
    if (plan.deviceId !== deviceId) return true;
    planVersion = plan.replacedPlanVersion;
  }
  return false;
}

/** An edit replaces a plan if it overwrites no other device's edit and leaves no flight on a route that it did not fly. */
async function canReplacePlan(store, { mission, basePlan, plan }) {
  if (await hasUnseenPlan(store, { mission, basePlan, deviceId: plan.deviceId })) return false;
  if (mission.routeId === plan.routeId) return true;
  const flights = await store.list("flights", { missionId: mission.id });
  return flights.length === 0;
}

/** Writes `change` to a new mission, to the mission that holds its base, or to a copy. Returns `{ missionId, conflict? }`. */
async function writePlan(store, change) {
  const plan = storeRoute(store, change);
  const state = change.waypoints.length > 0 ? "ready" : "draft";
  const basePlan = await findBasePlan(store, change.basePlanVersion);
  // The base may have gone to a copy that the device has not pulled yet. The edit follows it there.
  const mission = await store.get("missions", basePlan?.missionId ?? change.missionId);

  if (!mission) {
    await createMission(store, { id: change.missionId, projectId: change.projectId, plan, state });
    return { missionId: change.missionId };
  }
  if (!(await canReplacePlan(store, { mission, basePlan, plan }))) {
    const conflict = await copyMission(store, { mission, plan, state });
    return { missionId: conflict.copyMissionId, conflict };
  }

  // A device that addresses the copy has pulled it, so the name that it sends is final.
  const nameSuffix = mission.id === change.missionId ? "" : mission.nameSuffix;
  publishMission(store, { ...mission, nameSuffix }, { ...plan, replacedPlanVersion: mission.planVersion });
  if (mission.routeId !== plan.routeId) await resetProgress(store, mission.id, state);
  return { missionId: mission.id };
}

/** Saves a mission's plan. The id of `change` becomes its plan version. */
export async function applyPlan(store, change) {
  if (!(await store.get("projects", change.projectId))) return rejectMissingParent("projectId", change.projectId);

  const { missionId, conflict } = await writePlan(store, change);
  if (missionId !== change.missionId) {
    await republishRow(store, "missions", change.missionId);
    await republishRow(store, "missionProgress", change.missionId);
  }
  const result = await recordMissionEdit(store, missionId, change);
  return conflict ?? result;
}
