import { MAX_PHOTOS_PER_CHANGE } from "../storage/outbox.js";
import { toWaypointTuples } from "./wireWaypoints.js";

/** The server's limit of changes in a push. */
const MAX_BATCH_ENTRIES = 500;

/** Small enough to finish on a weak connection. A single larger entry is pushed alone. */
const MAX_BATCH_BYTES = 500_000;

/**
 * @typedef {object} BatchItem
 * @property {object} change The change as the protocol sends it.
 * @property {string[]} entryIds The outbox entries that it carries.
 */

async function readPendingEntries(transaction) {
  const entrySizes = await transaction.getAll(
    `SELECT position, LENGTH(payloadJson) + COALESCE(LENGTH(waypointBytes), 0) AS sizeBytes
     FROM outbox WHERE rejectionCode IS NULL ORDER BY position LIMIT ?`,
    [MAX_BATCH_ENTRIES],
  );
  let entryCount = 0;
  let totalBytes = 0;
  for (const { sizeBytes } of entrySizes) {
    totalBytes += sizeBytes;
    if (entryCount > 0 && totalBytes > MAX_BATCH_BYTES) break;
    entryCount++;
  }
  return transaction.getAll(
    `SELECT outbox.*, deviceId FROM outbox CROSS JOIN syncState WHERE rejectionCode IS NULL ORDER BY position LIMIT ?`,
    [entryCount],
  );
}

function toChange({ id, deviceId, baseVersion, type, payloadJson, waypointBytes }) {
  const change = { id, deviceId, baseVersion, type, ...JSON.parse(payloadJson) };
  return type === "plan" ? { ...change, waypoints: toWaypointTuples(waypointBytes ?? []) } : change;
}

/**
 * Reads the oldest pending changes. The photos of each flight are merged into as few changes as the server's limit allows.
 * @returns {Promise<BatchItem[]>}
 */
export async function readPushBatch({ database, createId }) {
  const items = [];
  const photoItemsByFlightId = new Map();
  for (const entry of await database.transact(readPendingEntries)) {
    const change = toChange(entry);
    const photoItem = change.type === "photos" && photoItemsByFlightId.get(change.flightId);
    if (photoItem && photoItem.change.photos.length + change.photos.length <= MAX_PHOTOS_PER_CHANGE) {
      // The server applies an id once, and a retry may merge other photos.
      photoItem.change.id = createId();
      photoItem.change.photos.push(...change.photos);
      photoItem.entryIds.push(entry.id);
    } else {
      items.push({ change, entryIds: [entry.id] });
      if (change.type === "photos") photoItemsByFlightId.set(change.flightId, items[items.length - 1]);
    }
  }
  return items;
}
