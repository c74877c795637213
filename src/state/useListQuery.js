import { useIsFocused } from "@react-navigation/native";
import { useLocalQuery } from "./useLocalQuery.js";
import { useSyncStatus } from "./useSyncStatus.js";

/**
 * `useLocalQuery` for a screen that stays mounted under the Flight screen. Each photo and push would reload its list
 * there, so during a flight it reloads only while its screen is in view.
 */
export function useListQuery(queryKey, readData, { enabled = true } = {}) {
  const isFocused = useIsFocused();
  const isInFlight = useSyncStatus((status) => status.isLocked);
  return useLocalQuery(queryKey, readData, { enabled: enabled && (isFocused || !isInFlight) });
}
