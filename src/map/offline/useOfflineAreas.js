import { useMemo } from "react";
import { useAccount } from "../../state/AccountContext.js";
import { useServices } from "../../state/ServicesContext.js";
import { useLocalQuery } from "../../state/useLocalQuery.js";
import { fetchTile } from "./fetchTile.js";
import { createOfflineAreaStore, listOfflineAreas } from "./offlineAreaStore.js";

/** Returns the query of the account's offline areas on this device. */
export function useOfflineAreas() {
  return useLocalQuery(["localValues", "offlineAreas"], ({ localValues }) => listOfflineAreas(localValues));
}

/** Returns `{ downloadArea, removeArea }`. See `createOfflineAreaStore`. */
export function useOfflineAreaStore() {
  const { localValues } = useAccount().repositories;
  const { tileStorage } = useServices();
  return useMemo(() => createOfflineAreaStore({ localValues, tileStorage, fetchTile }), [localValues, tileStorage]);
}
