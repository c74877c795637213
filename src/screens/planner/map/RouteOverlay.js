import { memo } from "react";
import { HomeMarker } from "../../../map/overlay/markers.js";
import { PhotoPoints } from "../../../map/overlay/PhotoPoints.js";
import { usePlannerState } from "../PlannerContext.js";

/** Marks the route's photos and the last take-off point. */
export const RouteOverlay = memo(function RouteOverlay() {
  const waypoints = usePlannerState((state) => state.route?.waypoints);
  const home = usePlannerState((state) => state.context.home);
  return (
    <>
      {waypoints && <PhotoPoints points={waypoints} />}
      <HomeMarker point={home ?? null} />
    </>
  );
});
