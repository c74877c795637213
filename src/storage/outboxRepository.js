import { IS_SHOWN_REJECTION_SQL } from "./outbox.js";
import { buildPlaceholders } from "./rows.js";

/** A mission with its flights and photos counts as one item, as it does to the user. */
const ITEM_ID_SQL = "COALESCE(outbox.missionId, outbox.targetId)";

/** What the user sees of unsent changes and conflicts, and can do about them. */
export function createOutboxRepository({ database }) {
  return {
    /**
     * Resolves to `{ pendingCount, unsentCount, rejections, conflicts }`. The counts are of projects, missions and
     * the settings: `pendingCount` of those waiting to be pushed, `unsentCount` of those waiting or rejected.
     */
    getSummary: () =>
      database.transact(async (transaction) => ({
        ...(await transaction.getFirst(
          `SELECT COUNT(DISTINCT CASE WHEN rejectionCode IS NULL THEN ${ITEM_ID_SQL} END) AS pendingCount,
             COUNT(DISTINCT ${ITEM_ID_SQL}) AS unsentCount
           FROM outbox WHERE rejectionCode IS NULL OR ${IS_SHOWN_REJECTION_SQL}`,
        )),
        rejections: await transaction.getAll(
          `SELECT ${ITEM_ID_SQL} AS id, MIN(position) AS position, rejectionCode AS code, outbox.projectId, missionId,
             COALESCE(missions.name, projects.name) AS name
           FROM outbox
           LEFT JOIN projects ON projects.id = outbox.projectId
           LEFT JOIN missions ON missions.id = outbox.missionId
           WHERE ${IS_SHOWN_REJECTION_SQL}
           GROUP BY ${ITEM_ID_SQL} ORDER BY position`,
        ),
        conflicts: await transaction.getAll(
          `SELECT conflicts.*, COALESCE(missions.name, projects.name) AS name, copies.name AS copyName
           FROM conflicts
           LEFT JOIN projects ON projects.id = conflicts.projectId
           LEFT JOIN missions ON missions.id = conflicts.missionId
           LEFT JOIN missions AS copies ON copies.id = conflicts.copyMissionId
           ORDER BY conflicts.rowid`,
        ),
      })),

    /** Queues every rejected change again. */
    retryRejected: () =>
      database.transact(async (transaction) => {
        await transaction.run("UPDATE outbox SET rejectionCode = NULL WHERE rejectionCode IS NOT NULL");
        transaction.markChanged("outboxEntries");
        transaction.markChanged("syncResults");
      }),

    /** Removes the notices of `conflictIds`. The server has already kept both versions. */
    acknowledgeConflicts: (conflictIds) =>
      database.transact(async (transaction) => {
        const placeholders = buildPlaceholders(conflictIds.length);
        await transaction.run(`DELETE FROM conflicts WHERE id IN (${placeholders})`, conflictIds);
        transaction.markChanged("syncResults");
      }),
  };
}
