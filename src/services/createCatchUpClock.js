/** A timer this late is taken to be suspended. */
const OVERDUE_MS = 50;

/** Returns `baseClock` with `runOverdueTimers()`, which runs the timers that the system should have run by now. */
export function createCatchUpClock(baseClock) {
  const timersById = new Map();

  function cancelTimer(timerId) {
    timersById.delete(timerId);
    baseClock.clearTimeout(timerId);
  }

  function runTimer(timerId) {
    const { callback } = timersById.get(timerId);
    cancelTimer(timerId);
    callback();
  }

  return {
    now: baseClock.now,
    setTimeout(callback, delayMs) {
      const timerId = baseClock.setTimeout(() => runTimer(timerId), delayMs);
      timersById.set(timerId, { callback, dueMs: baseClock.now() + delayMs });
      return timerId;
    },
    clearTimeout: cancelTimer,
    runOverdueTimers() {
      const nowMs = baseClock.now();
      for (const [timerId, { dueMs }] of timersById) {
        if (nowMs - dueMs >= OVERDUE_MS) runTimer(timerId);
      }
    },
  };
}
