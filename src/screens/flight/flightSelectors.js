/** Returns whether the store's telemetry describes the drone as it is now. */
export function selectIsLive(state) {
  return (
    state.connection.status === "connected" && state.telemetry !== null && !state.isTelemetryStale && !state.isLinkLost
  );
}

/** Returns whether the drone is neither in the air nor being launched. */
export function selectIsOnGround(state) {
  return state.phase === "idle" || state.phase === "landed";
}
