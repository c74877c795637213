import { useSyncExternalStore } from "react";
import { useServices } from "./ServicesContext.js";

/** Returns whether the device has a network connection. */
export function useIsOnline() {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
