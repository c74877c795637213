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

/** Returns whether live telemetry confirms that the drone is on the ground, where no flight command applies. */
export function selectIsParked(state) {
  return selectIsOnGround(state) && selectIsLive(state) && state.telemetry.flightMode === "onGround";
}

/** Returns whether the start command may have reached the drone although no answer came back. */
export function selectIsStartUnanswered({ launchError }) {
  return launchError?.params.command === "start" && ["timeout", "notConnected"].includes(launchError.code);
}

/** Returns whether the drone may have obeyed a start command while there is no telemetry to show it. */
export function selectMayHaveTakenOff(state) {
  const isStartUnconfirmed = state.interruptedLaunchStep === "start" || selectIsStartUnanswered(state);
  return isStartUnconfirmed && state.outcome === null && selectIsOnGround(state) && !selectIsLive(state);
}

/** Returns whether the mission can be closed without a question. The app does not follow the drone after that. */
export function selectCanLeave(state) {
  return selectIsOnGround(state) && !selectMayHaveTakenOff(state);
}

/** Returns whether the mission is paused, in the air or on the ground. */
export function selectCanAbort(state) {
  return state.outcome === null && (state.isAirborne ? state.pauseReason !== null : state.phase === "landed");
}
