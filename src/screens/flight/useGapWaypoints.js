import { useState } from "react";
import { summarizeMission } from "../../flight/summarizeMission.js";
import { useMissionExecutor } from "../../state/FlightContext.js";

/** Returns the waypoints whose photos were missing when the caller mounted, or null unless this is a gap re-flight. */
export function useGapWaypoints() {
  const { store } = useMissionExecutor();
  const [gapWaypoints] = useState(() => {
    const { isGapReflight, waypoints, photos } = store.getState();
    return isGapReflight ? summarizeMission({ waypoints, photos, flights: [] }).gapWaypoints : null;
  });
  return gapWaypoints;
}
