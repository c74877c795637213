/** A button that moves the drone ignores taps for this long, because it may have appeared under a tapping finger. */
export const TAP_GUARD_MS = 1000;
