import { FlightError } from "../FlightError.js";

const RETRY_DELAY_MS = 1000;

/**
 * Runs database writes in order, and retries a failed one until it succeeds, so that no photo is dropped and no
 * flight command waits for the database. `onStatusChange(error | null)` reports the start and the end of a failure.
 */
export function createWriteQueue({ clock, isStopped, onStatusChange }) {
  const writes = [];
  let flushRequests = [];
  let retryTimerId = null;
  let isRunning = false;
  let isFailing = false;

  function settleFlushRequests(error) {
    for (const { resolve, reject } of flushRequests) {
      if (error === null) resolve();
      else reject(new FlightError("storageFailed"));
    }
    flushRequests = [];
  }

  function reportStatus(error) {
    if (isFailing === (error !== null)) return;
    isFailing = error !== null;
    onStatusChange(error);
  }

  async function runWrites() {
    if (isRunning) return;
    isRunning = true;
    clock.clearTimeout(retryTimerId);
    let failure = null;
    try {
      while (writes.length > 0 && !isStopped()) {
        await writes[0]();
        writes.shift();
      }
    } catch (error) {
      failure = error;
      retryTimerId = clock.setTimeout(runWrites, RETRY_DELAY_MS);
    }
    isRunning = false;
    reportStatus(failure);
    settleFlushRequests(failure);
  }

  return {
    enqueue(write) {
      writes.push(write);
      if (!isFailing) runWrites();
    },
    /** Returns whether `write` is at the end of the queue and has not been attempted yet. */
    isLastWaiting: (write) => writes.length > 1 && writes.at(-1) === write,
    /** Resolves when every write is committed. Rejects with "storageFailed" if one fails; it stays queued. */
    flush() {
      const request = new Promise((resolve, reject) => flushRequests.push({ resolve, reject }));
      runWrites();
      return request;
    },
  };
}
