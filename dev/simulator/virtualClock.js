const DEFAULT_START_MS = Date.UTC(2026, 0, 15, 9);
const DEFAULT_TIMEOUT_MS = 6 * 3_600_000;

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Creates a clock whose time passes only on request. Pending promise callbacks run after each timer. Node only. */
export function createVirtualClock(startMs = DEFAULT_START_MS) {
  let nowMs = startMs;
  let nextTimerId = 1;
  const timers = new Map();

  /** Runs the earliest timer that is due by `limitMs`, and returns false if there is none. */
  async function runNextTimer(limitMs) {
    let earliest = null;
    for (const timer of timers.values()) {
      if (timer.dueMs <= limitMs && (earliest === null || timer.dueMs < earliest.dueMs)) earliest = timer;
    }
    if (earliest === null) return false;
    timers.delete(earliest.id);
    nowMs = earliest.dueMs;
    earliest.callback();
    await flushPromises();
    return true;
  }

  async function advance(durationMs) {
    const limitMs = nowMs + durationMs;
    await flushPromises();
    while (await runNextTimer(limitMs));
    nowMs = limitMs;
  }

  async function runUntil(predicate, timeoutMs = DEFAULT_TIMEOUT_MS) {
    const limitMs = nowMs + timeoutMs;
    await flushPromises();
    while (!predicate()) {
      if (!(await runNextTimer(limitMs))) throw new Error(`Condition not met in timeoutMs=${timeoutMs}: ${predicate}`);
    }
  }

  /** Advances time until `promise` settles, and returns it. */
  async function settle(promise) {
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    promise.then(markSettled, markSettled);
    await runUntil(() => isSettled);
    return promise;
  }

  return {
    now: () => nowMs,
    setTimeout(callback, delayMs) {
      const id = nextTimerId++;
      timers.set(id, { id, callback, dueMs: nowMs + delayMs });
      return id;
    },
    clearTimeout: (id) => void timers.delete(id),
    advance,
    runUntil,
    settle,
  };
}
