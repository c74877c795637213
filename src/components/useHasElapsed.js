import { useEffect, useState } from "react";

/** Returns whether `delayMs` has passed since the component mounted. */
export function useHasElapsed(delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timerId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timerId);
  }, [delayMs]);
  return hasElapsed;
}
