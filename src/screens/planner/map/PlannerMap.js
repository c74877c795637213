import { useMemo } from "react";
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
import { selectFlownEndIndex, selectIsAreaUndrawn } from "../editor/selectors.js";
import { useDraftField, usePlannerState, usePlannerStore } from "../PlannerContext.js";
import { EditingOverlay } from "./EditingOverlay.js";
import { RouteOverlay } from "./RouteOverlay.js";

function selectIsBoundaryInvalid(state) {
  return !selectIsAreaUndrawn(state) && state.errors.some((error) => error.field === "polygon");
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

function useZonesLayer() {
  const mode = useDraftField("mode");
  const polygon = useDraftField("polygon");
  const exclusionZones = useDraftField("exclusionZones");
  return useMemo(() => buildZonesLayer({ mode, polygon, exclusionZones }), [mode, polygon, exclusionZones]);
}

/**
 * The mission on the map. The preview's lines stand in for the route during an edit. `operator` is the result of
 * `useOperatorPosition`, whose alert a pan or an edit on the map dismisses.
 */
export function PlannerMap({ ref, frame, isCoverageShown, operator }) {
  const { dispatch } = usePlannerStore();
  const isEditing = usePlannerState((state) => state.isEditing);
  const waypoints = usePlannerState((state) => state.route?.waypoints);
  const previewLines = usePlannerState((state) => (state.route || state.routeError ? undefined : state.preview?.lines));
  const coverage = usePlannerState((state) => (isCoverageShown ? state.coverage : null));
  const flownEndIndex = usePlannerState(selectFlownEndIndex);

  const layers = [
    useMemo(() => buildCoverageLayer(coverage), [coverage]),
    useBoundaryLayer(),
    useZonesLayer(),
    useMemo(() => previewLines && buildLinesLayer("route", previewLines, "route"), [previewLines]),
    useMemo(() => buildRouteLayer(waypoints), [waypoints]),
    useMemo(() => waypoints && buildFlownLayer(waypoints, flownEndIndex), [waypoints, flownEndIndex]),
  ];

  function handlePress(point) {
    operator.dismiss();
    playTapHaptic();
    dispatch({ type: "tapMap", point });
  }

  return (
    <SiteMap
      ref={ref}
      frame={frame}
      layers={layers}
      onPress={isEditing ? handlePress : undefined}
      onUserMove={operator.dismiss}
    >
      <RouteOverlay />
      <OperatorMarker point={operator.position} />
      <EditingOverlay />
    </SiteMap>
  );
}
