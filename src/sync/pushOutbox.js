import { buildPlaceholders } from "../storage/rows.js";
import { saveConflict } from "./conflicts.js";
import { readPushBatch } from "./pushBatch.js";

/** The server refused the request's body, so sending it again cannot succeed. */
const REFUSED_BODY_CODES = ["invalidRequest", "payloadTooLarge"];

/** Accepting one of these may supply the parent for whose lack other changes were rejected. */
const PARENT_TYPES = ["project", "plan"];

/** Pushes `changes` and returns one result for each. A refused body is halved until the change at fault is alone. */
async function pushChanges(connection, changes) {
  try {
    const { results } = await connection.apiClient.pushChanges(connection.token, changes);
    return results;
  } catch (error) {
    if (!REFUSED_BODY_CODES.includes(error.code)) throw error;
    if (changes.length === 1) return [{ status: "rejected", code: error.code }];
    const middleIndex = Math.ceil(changes.length / 2);
    const firstResults = await pushChanges(connection, changes.slice(0, middleIndex));
    return [...firstResults, ...(await pushChanges(connection, changes.slice(middleIndex)))];
  }
}

function rejectEntries(transaction, entryIds, code) {
  const sql = `UPDATE outbox SET rejectionCode = ? WHERE id IN (${buildPlaceholders(entryIds.length)})`;
  return transaction.run(sql, [code, ...entryIds]);
}

/** Deletes accepted entries, and the rejected ones that they supersede. Photos add up, so they supersede none. */
async function deleteAcceptedEntries(transaction, entryIds) {
  const idList = buildPlaceholders(entryIds.length);
  await transaction.run(
    `DELETE FROM outbox AS rejected WHERE rejectionCode IS NOT NULL AND type != 'photos' AND EXISTS (
       SELECT 1 FROM outbox WHERE id IN (${idList})
         AND type = rejected.type AND targetId = rejected.targetId AND position > rejected.position)`,
    entryIds,
  );
  await transaction.run(`DELETE FROM outbox WHERE id IN (${idList})`, entryIds);
}

async function saveResults(transaction, items, results) {
  const hasAcceptedParent = items.some(
    ({ change }, itemIndex) => PARENT_TYPES.includes(change.type) && results[itemIndex].status !== "rejected",
  );
  if (hasAcceptedParent) {
    await transaction.run("UPDATE outbox SET rejectionCode = NULL WHERE rejectionCode = 'missingParent'");
  }

  const acceptedEntryIds = [];
  for (const [itemIndex, result] of results.entries()) {
    const { entryIds } = items[itemIndex];
    if (result.status === "rejected") await rejectEntries(transaction, entryIds, result.code);
    else acceptedEntryIds.push(...entryIds);
    if (result.status === "conflict") await saveConflict(transaction, result);
  }
  await deleteAcceptedEntries(transaction, acceptedEntryIds);
  transaction.markChanged("syncResults");
}

/**
 * Pushes every pending change in order. Throws the ApiError of a failed request, whose changes stay queued.
 * `onPushStart()` is called before each request, and `onRejection({ type, code })` for each rejected change.
 */
export async function pushOutbox({ repositories, apiClient, token, onPushStart, onRejection }) {
  const { database } = repositories;
  let items = await readPushBatch(repositories);
  while (items.length > 0) {
    onPushStart?.();
    const changes = items.map((item) => item.change);
    const results = await pushChanges({ apiClient, token }, changes);
    await database.transact((transaction) => saveResults(transaction, items, results));
    results.forEach(({ status, code }, index) => {
      if (status === "rejected") onRejection?.({ type: changes[index].type, code });
    });
    items = await readPushBatch(repositories);
  }
}
