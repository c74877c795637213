import { useStore } from "zustand";
import { useAccount } from "./AccountContext.js";
import { useLocalQuery } from "./useLocalQuery.js";

/** Returns one value of the sync engine's `statusStore`. Only for components that are mounted while signed in. */
export function useSyncStatus(selectValue) {
  return useStore(useAccount().syncEngine.statusStore, selectValue);
}

/** Queries the unsent changes, rejections and conflicts. See `outbox.getSummary`. */
export function useOutboxSummary() {
  return useLocalQuery(["outbox"], ({ outbox }) => outbox.getSummary());
}
