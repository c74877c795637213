import { createStore } from "zustand/vanilla";
import { ApiError } from "../api/ApiError.js";
import { syncOnce } from "./syncOnce.js";

/** A local write waits this long for others to share its request. */
export const PUSH_DELAY_MS = 1000;

/** With PUSH_DELAY_MS, this bounds how long a photo takes to appear on another device. */
export const POLL_INTERVAL_MS = 5000;

const FIRST_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles with each failure. The random part keeps devices from retrying together after an outage. */
function getRetryDelayMs(failureCount) {
  const ceilingMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return ceilingMs * (0.5 + Math.random() / 2);
}

/**
 * Decides when an account syncs: after a local write, at an interval, on reconnection and on return to the foreground.
 * `onUnauthorized()` is called when the server refuses `token` and no flight is in progress.
 *
 * Its `statusStore` holds:
 * - `isPushing`
 * - `pullFraction`: 0 to 1 during the first pull or a pull of several pages, otherwise null
 * - `errorCode`: the ApiError code of the last attempt, "deviceError", or null after a success
 * - `isLocked`: whether a flight holds the lock of `acquireLock`
 */
export function createSyncEngine({
  repositories,
  apiClient,
  token,
  clock,
  connectivity,
  crashReporter,
  onUnauthorized,
}) {
  const statusStore = createStore(() => ({ isPushing: false, pullFraction: null, errorCode: null, isLocked: false }));
  let unsubscribeFunctions = [];
  let isRunning = false;
  let lockCount = 0;
  let failureCount = 0;
  let timerId = null;
  let isPushDue = false;
  let lastAttempt = Promise.resolve();
  let queuedAttempt = null;

  function addBreadcrumb(message) {
    crashReporter.addBreadcrumb({ category: "sync", message });
  }

  function scheduleSync(delayMs) {
    clock.clearTimeout(timerId);
    if (isRunning) timerId = clock.setTimeout(syncNow, delayMs);
  }

  /** An open flight counts before its lock exists, as at the launch after the app was killed in flight. */
  async function reportUnauthorized() {
    const hasOpenFlight = await repositories.flights.hasOpenFlight();
    if (isRunning && !hasOpenFlight && lockCount === 0 && connectivity.isOnline()) onUnauthorized();
  }

  function handleFailure(error) {
    const errorCode = error instanceof ApiError ? error.code : "deviceError";
    const previousErrorCode = statusStore.getState().errorCode;
    if (errorCode === "deviceError" && previousErrorCode !== errorCode) crashReporter.captureException(error);
    addBreadcrumb(`Sync failed: code=${errorCode} status=${error.status ?? "none"}`);
    failureCount++;
    statusStore.setState({ errorCode });
    if (errorCode === "unauthorized") reportUnauthorized().catch(crashReporter.captureException);
  }

  async function attemptSync() {
    queuedAttempt = null;
    isPushDue = false;
    clock.clearTimeout(timerId);
    if (!isRunning || !connectivity.isOnline()) return;
    try {
      await syncOnce({
        repositories,
        apiClient,
        token,
        isPullSuspended: () => lockCount > 0 || !isRunning,
        onPushStart: () => statusStore.setState({ isPushing: true }),
        onRejection: ({ type, code }) => addBreadcrumb(`Change rejected: type=${type} code=${code}`),
        onPullProgress: (pullFraction) => statusStore.setState({ isPushing: false, pullFraction }),
      });
      failureCount = 0;
      statusStore.setState({ errorCode: null });
    } catch (error) {
      // After `stop`, the database is closed under an attempt that was awaiting a response.
      if (isRunning) handleFailure(error);
    }
    statusStore.setState({ isPushing: false, pullFraction: null });
    if (failureCount > 0) scheduleSync(getRetryDelayMs(failureCount));
    else scheduleSync(isPushDue ? PUSH_DELAY_MS : POLL_INTERVAL_MS);
  }

  /** Syncs after any running attempt, ignoring the backoff. It never rejects: the outcome is in `statusStore`. */
  function syncNow() {
    queuedAttempt ??= lastAttempt.then(attemptSync);
    lastAttempt = queuedAttempt;
    return lastAttempt;
  }

  function handleDatabaseChange(changedTopics) {
    if (!changedTopics.has("outboxEntries") || isPushDue) return;
    isPushDue = true;
    if (failureCount === 0) scheduleSync(PUSH_DELAY_MS);
  }

  function changeLockCount(difference) {
    lockCount += difference;
    statusStore.setState({ isLocked: lockCount > 0 });
    if (lockCount === 0) scheduleSync(0);
  }

  return {
    statusStore,
    syncNow,

    /** Starts syncing, and resolves after the first attempt. */
    start() {
      isRunning = true;
      unsubscribeFunctions = [
        repositories.database.subscribe(handleDatabaseChange),
        connectivity.subscribe((isOnline) => isOnline && syncNow()),
        connectivity.subscribeToForeground(syncNow),
      ];
      return syncNow();
    },

    /** Stops without waiting for a request in progress. Its changes stay queued, and pushing them again is harmless. */
    stop() {
      isRunning = false;
      clock.clearTimeout(timerId);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },

    /** Until the returned function is called, changes are pushed but none is pulled and a 401 is not reported. */
    acquireLock() {
      changeLockCount(1);
      return () => changeLockCount(-1);
    },
  };
}
