import { useIsOnline } from "../../state/useIsOnline.js";
import { useSyncStatus } from "../../state/useSyncStatus.js";
import { getBlockingReason } from "./syncStates.js";

/** Returns the key in `sync.reasons` that says why the account cannot sync now, or null. */
export function useBlockingReason() {
  const isOnline = useIsOnline();
  const errorCode = useSyncStatus((status) => status.errorCode);
  return getBlockingReason({ isOnline, errorCode });
}
