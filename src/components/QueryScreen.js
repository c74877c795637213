import { FallbackScreen } from "./FallbackScreen.js";
import { MapScreenSkeleton } from "./MapScreenSkeleton.js";
import { QueryState } from "./QueryState.js";

const isUnavailable = ({ data, isError }) => data === null || (isError && data === undefined);

/** A QueryState for a whole map screen. Its loading, error and not-found states have a back button. */
export function QueryScreen({ queries, children }) {
  const state = (
    <QueryState queries={queries} skeleton={<MapScreenSkeleton />}>
      {children}
    </QueryState>
  );
  return queries.some(isUnavailable) ? <FallbackScreen>{state}</FallbackScreen> : state;
}
