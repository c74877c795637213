/** The server's limit. */
export const MAX_PHOTOS_PER_CHANGE = 1000;

/** Types whose payload is the target's whole state, so that a later change can replace a queued one. */
const REPLACEABLE_TYPES = ["progress", "flight"];

/**
 * Queues a change for the server, inside the transaction that writes its rows.
 *
 * @param {import("./database.js").Transaction} transaction
 * @param {object} change
 * @param {string} change.id The id of a rejected change replaces that change and queues it again.
 * @param {string} change.type One of the sync protocol's change types.
 * @param {string} change.targetId Id of the changed row.
 * @param {string} [change.projectId] The project whose badge shows this change.
 * @param {string} [change.missionId] The mission whose badge shows this change.
 * @param {object} change.payload The type's fields in the protocol.
 * @param {Uint8Array} [change.waypointBytes] A plan's waypoints, which are converted to JSON only when pushed.
 */
export async function enqueueChange(transaction, change) {
  const { id, type, targetId, projectId = null, missionId = null, payload, waypointBytes = null } = change;
  const planVersion = payload.planVersion ?? null;
  const payloadJson = JSON.stringify(payload);
  transaction.markChanged("outboxEntries");

  if (REPLACEABLE_TYPES.includes(type)) {
    // The new id keeps the entry queued if the old one is being pushed at this moment.
    const { changes } = await transaction.run(
      `UPDATE outbox SET id = ?, payloadJson = ?
       WHERE position = (SELECT MAX(position) FROM outbox WHERE type = ? AND targetId = ?)
         AND planVersion IS ? AND rejectionCode IS NULL`,
      [id, payloadJson, type, targetId, planVersion],
    );
    if (changes > 0) return;
  }
  await transaction.run(
    `INSERT INTO outbox (id, type, targetId, projectId, missionId, planVersion, payloadJson, waypointBytes, baseVersion)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, (SELECT COALESCE(completedCursor, 0) FROM syncState))
     ON CONFLICT (id) DO UPDATE
       SET payloadJson = excluded.payloadJson, waypointBytes = excluded.waypointBytes, rejectionCode = NULL`,
    [id, type, targetId, projectId, missionId, planVersion, payloadJson, waypointBytes],
  );
}

/** Lists the rejected changes of `type` to `targetId`, oldest first, each as its `id` and payload fields. */
export async function listRejectedChanges(transaction, type, targetId) {
  const entries = await transaction.getAll(
    "SELECT id, payloadJson FROM outbox WHERE type = ? AND targetId = ? AND rejectionCode IS NOT NULL ORDER BY position",
    [type, targetId],
  );
  return entries.map(({ id, payloadJson }) => ({ id, ...JSON.parse(payloadJson) }));
}

/** True for a rejected outbox entry, unless the user has since deleted its mission or project. */
export const IS_SHOWN_REJECTION_SQL = `outbox.rejectionCode IS NOT NULL
  AND NOT EXISTS (SELECT 1 FROM missions AS owner WHERE owner.id = outbox.missionId AND owner.deletedAt IS NOT NULL)
  AND NOT EXISTS (SELECT 1 FROM projects AS owner WHERE owner.id = outbox.projectId AND owner.deletedAt IS NOT NULL)`;

/** Returns the SQL expression for the `syncState` of a row of `table`, which is "projects" or "missions". */
export function buildSyncStateSql(table) {
  const isProject = table === "projects";
  const changeFilter = `outbox.${isProject ? "projectId" : "missionId"} = ${table}.id`;
  const conflictColumns = isProject ? "conflicts.projectId" : "conflicts.missionId, conflicts.copyMissionId";
  return `CASE
    WHEN EXISTS (SELECT 1 FROM outbox WHERE ${changeFilter} AND ${IS_SHOWN_REJECTION_SQL}) THEN 'failed'
    WHEN EXISTS (SELECT 1 FROM conflicts WHERE ${table}.id IN (${conflictColumns})) THEN 'conflict'
    WHEN EXISTS (SELECT 1 FROM outbox WHERE ${changeFilter} AND rejectionCode IS NULL) THEN 'local'
    ELSE 'synced' END`;
}
