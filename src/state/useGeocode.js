import { useQuery } from "@tanstack/react-query";
import { ApiError } from "../api/ApiError.js";
import { useAccount } from "./AccountContext.js";
import { useServices } from "./ServicesContext.js";
import { useIsOnline } from "./useIsOnline.js";

export const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 100;
const DEBOUNCE_MS = 250;
const CACHE_DURATION_MS = 60_000;

/** Queries the places that match `text`, as `[{ label, lat, lon }]`. It is disabled for fewer than two characters. */
export function useGeocode(text) {
  const { apiClient, clock } = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const searchText = text.trim().slice(0, MAX_QUERY_LENGTH);

  return useQuery({
    queryKey: ["geocode", searchText, isOnline],
    enabled: account !== null && searchText.length >= MIN_QUERY_LENGTH,
    gcTime: CACHE_DURATION_MS,
    async queryFn({ signal }) {
      if (!isOnline) throw new ApiError({ code: "unreachable", status: null });
      await new Promise((resolve) => clock.setTimeout(resolve, DEBOUNCE_MS));
      // react-query aborts the signal when the next keystroke changes the key, and ignores this result.
      return signal.aborted ? [] : apiClient.geocode(account.token, searchText);
    },
  });
}
