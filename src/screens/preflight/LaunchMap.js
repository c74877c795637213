import { useMemo } from "react";
import {
  buildBoundaryLayer,
  buildCircleLayer,
  buildFlownLayer,
  buildRouteLayer,
  buildZonesLayer,
  getMissionPoints,
} from "../../map/layers.js";
import { HomeMarker } from "../../map/overlay/markers.js";
import { PhotoPoints } from "../../map/overlay/PhotoPoints.js";
import { SiteMap } from "../../map/SiteMap.js";
import { getDestination } from "../../planning/geodesy.js";
import { useFlightStore } from "../../state/FlightContext.js";

const CARDINAL_BEARINGS_DEG = [0, 90, 180, 270];

/** The open mission's route and the drone's home point, with a geofence of `geofenceRadiusM` around it if given. */
export function LaunchMap({ geofenceRadiusM, framedRadiusM, children }) {
  const mission = useFlightStore((state) => state.mission);
  const waypoints = useFlightStore((state) => state.waypoints);
  const home = useFlightStore((state) => state.health?.home ?? null);
  const gapWaypoints = useFlightStore((state) => (state.isGapReflight ? state.gapWaypoints : null));

  const planLayers = useMemo(
    () => [
      buildBoundaryLayer(mission),
      buildZonesLayer(mission),
      buildRouteLayer(waypoints),
      buildFlownLayer(waypoints, mission.resumeWaypointIndex - 1),
    ],
    [mission, waypoints],
  );
  const geofenceLayer = useMemo(
    () => buildCircleLayer("geofence", home, geofenceRadiusM, "geofence"),
    [home, geofenceRadiusM],
  );
  const frame = useMemo(() => {
    const homePoints = home
      ? CARDINAL_BEARINGS_DEG.map((bearingDeg) => getDestination(home, bearingDeg, framedRadiusM ?? 0))
      : [];
    return [...getMissionPoints(mission), ...homePoints];
  }, [mission, home, framedRadiusM]);

  return (
    <SiteMap frame={frame} layers={[geofenceLayer, ...planLayers]}>
      {gapWaypoints ? <PhotoPoints points={gapWaypoints} tone="warning" /> : <PhotoPoints points={waypoints} />}
      <HomeMarker point={home} />
      {children}
    </SiteMap>
  );
}
