import { useEffect, useState } from "react";

/** A button that moves the drone ignores taps for this long, because it may have appeared under a tapping finger. */
export const TAP_GUARD_MS = 1000;

/** Returns whether `delayMs` has passed since the component mounted. */
export function useHasElapsed(delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timerId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timerId);
  }, [delayMs]);
  return hasElapsed;
}
