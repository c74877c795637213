import { useEffect, useMemo } from "react";
import { View } from "react-native";
import {
  buildBoundaryLayer,
  buildFlownLayer,
  buildLinesLayer,
  buildRouteLayer,
  buildZonesLayer,
  getMissionPoints,
} from "../../map/layers.js";
import { useMetersPerDp } from "../../map/MapContext.js";
import { MapMarker } from "../../map/overlay/MapMarker.js";
import { DroneMarker, HomeMarker } from "../../map/overlay/markers.js";
import { PhotoPoints } from "../../map/overlay/PhotoPoints.js";
import { SiteMap } from "../../map/SiteMap.js";
import { getFootprintSize } from "../../planning/camera.js";
import { useFlightStore, useMissionExecutor } from "../../state/FlightContext.js";
import { selectIsLive } from "./flightSelectors.js";

/** At a shallower pitch the footprint is not a rectangle under the drone. */
const MAX_NADIR_PITCH_DEG = -85;
const MAX_FOOTPRINT_DP = 600;

/** Returns the mission as it was opened. Its progress changes with every photo, but its geometry does not. */
function useOpenedMission() {
  const { store } = useMissionExecutor();
  return useMemo(() => store.getState().mission, [store]);
}

/** Returns the points that show the whole flight: the site and the home point. */
export function useFlightFrame() {
  const mission = useOpenedMission();
  const home = useFlightStore((state) => state.health?.home);
  return useMemo(() => [...getMissionPoints(mission), ...(home ? [home] : [])], [mission, home]);
}

function Footprint({ telemetry }) {
  const metersPerDp = useMetersPerDp();
  const { widthM, heightM } = getFootprintSize(
    useFlightStore((state) => state.droneModel),
    telemetry.altM,
  );
  const [width, height] = [widthM / metersPerDp, heightM / metersPerDp];
  if (telemetry.gimbalPitchDeg > MAX_NADIR_PITCH_DEG || width > MAX_FOOTPRINT_DP) return null;
  return (
    <MapMarker point={telemetry}>
      <View
        className="rounded border-2 border-footprint bg-footprint/20"
        style={{ width, height, transform: [{ rotate: `${telemetry.headingDeg}deg` }] }}
      />
    </MapMarker>
  );
}

function LiveDrone({ onMove }) {
  const telemetry = useFlightStore((state) => (state.telemetry?.lat === null ? null : state.telemetry));
  const isLive = useFlightStore(selectIsLive);
  const isCapturing = useFlightStore((state) => state.phase === "capturing");
  useEffect(() => {
    if (telemetry) onMove?.(telemetry);
  }, [telemetry, onMove]);
  if (!telemetry) return null;
  return (
    <>
      {isCapturing && isLive && <Footprint telemetry={telemetry} />}
      <DroneMarker point={telemetry} headingDeg={telemetry.headingDeg} isStale={!isLive} />
    </>
  );
}

/** The route flown and remaining, and the drone. `isFollowing` keeps the drone in the centre. */
export function FlightMap({ mapRef, isFollowing = false, isThumbnail = false, onUserMove }) {
  const mission = useOpenedMission();
  const frame = useFlightFrame();
  const gapWaypoints = useFlightStore((state) => state.gapWaypoints);
  const waypoints = useFlightStore((state) => state.waypoints);
  const home = useFlightStore((state) => state.health?.home ?? null);
  const flownEndIndex = useFlightStore((state) =>
    state.isGapReflight ? state.waypoints.length - 1 : state.lastCapturedWaypointIndex,
  );
  // On the route, the flown layer already shows where the drone has been.
  const trail = useFlightStore((state) => (state.phase === "capturing" ? null : state.trail));

  const planLayers = useMemo(
    () => [buildBoundaryLayer(mission), buildZonesLayer(mission), buildRouteLayer(waypoints, "remaining")],
    [mission, waypoints],
  );
  const flownLayer = useMemo(() => buildFlownLayer(waypoints, flownEndIndex), [waypoints, flownEndIndex]);
  const trailLayer = useMemo(() => trail?.length > 1 && buildLinesLayer("trail", [trail], "transit"), [trail]);

  return (
    <SiteMap
      ref={mapRef}
      frame={frame}
      layers={[...planLayers, trailLayer, flownLayer]}
      hasControls={!isThumbnail}
      isInteractive={!isThumbnail}
      onUserMove={onUserMove}
    >
      {!isThumbnail && <PhotoPoints points={waypoints} count={flownEndIndex + 1} />}
      {gapWaypoints.length > 0 && <PhotoPoints points={gapWaypoints} tone="warning" />}
      <HomeMarker point={home} />
      <LiveDrone onMove={isFollowing ? (point) => mapRef.current.centerOn(point) : undefined} />
    </SiteMap>
  );
}
