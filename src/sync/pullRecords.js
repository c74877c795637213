import { HAS_OPEN_FLIGHT_SQL } from "../storage/flightRows.js";
import { applyRecords } from "./applyRecords.js";

const PULL_STATE_SQL = `
  SELECT cursor, completedCursor,
    EXISTS (SELECT 1 FROM outbox WHERE rejectionCode IS NULL) AS hasPendingChanges,
    ${HAS_OPEN_FLIGHT_SQL} AS hasOpenFlight
  FROM syncState`;

/** A pulled row could overwrite an unsent edit, or replace the plan that the drone is flying. */
const isPullBlocked = (pullState, isPullSuspended) =>
  Boolean(pullState.hasPendingChanges || pullState.hasOpenFlight) || isPullSuspended();

/** Writes a page with its cursor, unless the pull became blocked during the request. */
async function applyPage(transaction, page, isPullSuspended) {
  const pullState = await transaction.getFirst(PULL_STATE_SQL);
  if (isPullBlocked(pullState, isPullSuspended)) return;
  await applyRecords(transaction, page.records, { isFirstSync: pullState.completedCursor === null });
  const completedCursor = page.hasMore ? pullState.completedCursor : page.cursor;
  await transaction.run("UPDATE syncState SET cursor = ?, completedCursor = ?", [page.cursor, completedCursor]);
}

/**
 * Pulls pages until this device is up to date or the pull is blocked. Throws the ApiError of a failed request.
 * `onPullProgress(fraction)` is called, with 0 to 1, when the first sync starts and after each page but the last.
 */
export async function pullRecords({ repositories, apiClient, token, isPullSuspended = () => false, onPullProgress }) {
  const { database } = repositories;
  for (;;) {
    const pullState = await database.getFirst(PULL_STATE_SQL);
    if (isPullBlocked(pullState, isPullSuspended)) return;

    if (pullState.completedCursor === null && pullState.cursor === 0) onPullProgress?.(0);
    const page = await apiClient.pullChanges(token, pullState.cursor);
    const isUnchanged = page.records.length === 0 && page.cursor === pullState.completedCursor;
    if (isUnchanged) return;

    await database.transact((transaction) => applyPage(transaction, page, isPullSuspended));
    if (!page.hasMore) return;
    const startCursor = pullState.completedCursor ?? 0;
    onPullProgress?.((page.cursor - startCursor) / (page.latestVersion - startCursor));
  }
}
