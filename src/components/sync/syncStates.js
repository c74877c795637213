/** The tone and icon of each state that a badge or dialog can show. */
export const SYNC_STATE_STYLES = {
  local: { tone: "warning", icon: "cloud-offline-outline" },
  syncing: { tone: "info", icon: "sync-outline" },
  synced: { tone: "success", icon: "cloud-done-outline" },
  conflict: { tone: "warning", icon: "git-compare-outline" },
  failed: { tone: "error", icon: "alert-circle-outline" },
};

const REASONS_BY_ERROR_CODE = {
  unreachable: "unreachable",
  unexpectedResponse: "unexpectedResponse",
  unauthorized: "unauthorized",
  deviceError: "deviceError",
};

/** Returns the key in `sync.reasons` that says why nothing can be sent, or null when nothing prevents it. */
export function getBlockingReason({ isOnline, errorCode }) {
  if (!isOnline) return "offline";
  return errorCode && (REASONS_BY_ERROR_CODE[errorCode] ?? "serverError");
}

/** Refines a row's stored `syncState` with what the sync engine is doing. A missing connection is not a failure. */
export function getShownState({ syncState, isPushing, blockingReason }) {
  if (syncState !== "local") return syncState;
  if (isPushing) return "syncing";
  return [null, "offline", "unreachable"].includes(blockingReason) ? "local" : "failed";
}
