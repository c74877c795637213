import { useEffect, useMemo, useState } from "react";
import { playTapHaptic } from "../../../components/haptics.js";
import {
  buildBoundaryLayer,
  buildCoverageLayer,
  buildFlownLayer,
  buildLinesLayer,
  buildRouteLayer,
  buildZonesLayer,
} from "../../../map/layers.js";
import { OperatorMarker } from "../../../map/overlay/markers.js";
import { SiteMap } from "../../../map/SiteMap.js";
import { DOUBLE_TAP_INTERVAL_MS } from "../../../map/useMapGestures.js";
import { selectIsAreaUndrawn } from "../editor/selectors.js";
import { useDraftField, usePlannerState, usePlannerStore } from "../PlannerContext.js";
import { EditingOverlay } from "./EditingOverlay.js";
import { RouteOverlay } from "./RouteOverlay.js";

function selectIsBoundaryInvalid(state) {
  return !selectIsAreaUndrawn(state) && state.errors.some((error) => error.field === "polygon");
}

function selectFlownEndIndex({ route, savedRoute, savedMission }) {
  return route === savedRoute && savedMission.state !== "completed" ? savedMission.resumeWaypointIndex - 1 : -1;
}

/** The map reports a tap only after the double-tap interval, so one made in review mode can arrive in edit mode. */
function useAcceptsTaps() {
  const isEditing = usePlannerState((state) => state.isEditing);
  const [wasEditing, setWasEditing] = useState(isEditing);
  useEffect(() => {
    const timerId = setTimeout(() => setWasEditing(isEditing), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [isEditing]);
  return isEditing && wasEditing;
}

function useBoundaryLayer() {
  const mode = useDraftField("mode");
  const polygon = useDraftField("polygon");
  const centerLat = useDraftField("centerLat");
  const centerLon = useDraftField("centerLon");
  const radiusM = useDraftField("radiusM");
  const isInvalid = usePlannerState(selectIsBoundaryInvalid);
  return useMemo(
    () => buildBoundaryLayer({ mode, polygon, centerLat, centerLon, radiusM }, { isInvalid }),
    [mode, polygon, centerLat, centerLon, radiusM, isInvalid],
  );
}

/**
 * The mission on the map. The preview's lines stand in for the route during an edit. `operator` is the result of
 * `useOperatorPosition`, whose alert any use of the map dismisses.
 */
export function PlannerMap({ ref, frame, isCoverageShown, operator }) {
  const { dispatch } = usePlannerStore();
  const acceptsTaps = useAcceptsTaps();
  const exclusionZones = useDraftField("exclusionZones");
  const waypoints = usePlannerState((state) => state.route?.waypoints);
  const previewLines = usePlannerState((state) => (state.route || state.routeError ? undefined : state.preview?.lines));
  const coverage = usePlannerState((state) => (isCoverageShown ? state.coverage : null));
  const flownEndIndex = usePlannerState(selectFlownEndIndex);

  const layers = [
    useMemo(() => buildCoverageLayer(coverage), [coverage]),
    useBoundaryLayer(),
    useMemo(() => buildZonesLayer({ exclusionZones }), [exclusionZones]),
    useMemo(() => previewLines && buildLinesLayer("route", previewLines, "route"), [previewLines]),
    useMemo(() => buildRouteLayer(waypoints), [waypoints]),
    useMemo(() => waypoints && buildFlownLayer(waypoints, flownEndIndex), [waypoints, flownEndIndex]),
  ];

  function handlePress(point) {
    operator.dismiss();
    if (!acceptsTaps) return;
    playTapHaptic();
    dispatch({ type: "tapMap", point });
  }

  return (
    <SiteMap ref={ref} frame={frame} layers={layers} onPress={handlePress} onUserMove={operator.dismiss}>
      <RouteOverlay />
      <OperatorMarker point={operator.position} />
      <EditingOverlay />
    </SiteMap>
  );
}
