import { formatValidationError } from "../http/errors.js";
import { applyMissionDeletion, applyProjectDeletion, applyPurge } from "./rules/deletions.js";
import { applyFlight, applyPhotos } from "./rules/flights.js";
import { applyPlan, recordRejectedPlan } from "./rules/plans.js";
import { applyProgress, applySafetyProfile } from "./rules/progress.js";
import { applyProject } from "./rules/projects.js";
import { createRejection } from "./rules/results.js";
import { applySettings } from "./rules/settings.js";
import { changeSchema, idSchema } from "./schemas.js";

/**
 * One account's rows during a push. The rules depend only on this interface, not on PostgreSQL.
 * Tables are named as in `database/schema.js`. Rows are replaced, never mutated.
 *
 * @typedef {object} AccountStore
 * @property {string} userId
 * @property {() => number} getVersion The account's counter.
 * @property {(ids: string[]) => Promise<void>} preload Reads ahead for `get`.
 * @property {(table: string, id: string) => Promise<object | undefined>} get
 * @property {(table: string, fields: object) => Promise<object[]>} list Rows whose columns equal `fields`.
 * @property {(table: string, row: object) => void} put Writes a row without making devices pull it.
 * @property {(table: string, row: object) => void} publish Writes a row under the next version, so devices pull it.
 * @property {(flightId: string) => Promise<void>} deletePhotos
 */

/** A rule that rejects a change does so before its first write. */
const RULE_BY_CHANGE_TYPE = {
  user: applySettings,
  project: applyProject,
  plan: applyPlan,
  progress: applyProgress,
  safetyProfile: applySafetyProfile,
  flight: applyFlight,
  photos: applyPhotos,
  projectDeletion: applyProjectDeletion,
  missionDeletion: applyMissionDeletion,
  purge: applyPurge,
};

const ID_FIELDS = ["id", "projectId", "missionId", "planVersion", "basePlanVersion", "flightId"];

/** Lists the distinct valid ids in `uncheckedChanges`. */
function listNamedIds(uncheckedChanges) {
  const values = new Set(uncheckedChanges.flatMap((change) => ID_FIELDS.map((field) => change[field])));
  return [...values].filter((value) => value && idSchema.safeParse(value).success);
}

async function applyChange(store, uncheckedChange) {
  const receipt = await store.get("receipts", uncheckedChange.id);
  if (receipt?.result) return receipt.result;

  const { data: change, error } = changeSchema.safeParse(uncheckedChange);
  const result = error
    ? createRejection("invalidChange", formatValidationError(error))
    : await RULE_BY_CHANGE_TYPE[change.type](store, change);

  if (result.status !== "rejected") store.put("receipts", { id: change.id, result, basePlanVersion: null });
  else if (uncheckedChange.type === "plan") await recordRejectedPlan(store, uncheckedChange);
  return result;
}

/**
 * Applies `changes` in order and returns one result for each. A change that was accepted before returns its first result.
 * @param {AccountStore} store
 */
export async function applyChanges(store, changes) {
  await store.preload(listNamedIds(changes));
  const results = [];
  for (const change of changes) results.push({ id: change.id, ...(await applyChange(store, change)) });
  return results;
}
