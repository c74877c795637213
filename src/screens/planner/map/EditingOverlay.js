import { memo, useMemo } from "react";
import { View } from "react-native";
import { useLayout } from "../../../components/useLayout.js";
import { EdgeLengthLabels } from "../../../map/overlay/EdgeLengthLabels.js";
import { MapMarker } from "../../../map/overlay/MapMarker.js";
import { MIN_VERTEX_COUNT } from "../../../planning/limits.js";
import { selectIsOrbit, selectIsZoneActive } from "../editor/selectors.js";
import { getShapeVertices } from "../editor/shapes.js";
import { useDraftField, usePlannerState } from "../PlannerContext.js";
import { OrbitHandles } from "./OrbitHandles.js";
import { PlanLabels } from "./PlanLabels.js";
import { ShapeHandles } from "./ShapeHandles.js";

const selectLocatedError = ({ errors, routeError }) => [...errors, routeError].find((error) => error?.position);
const selectIsShapeChanging = ({ editor }) => editor.isDrawing || editor.dragStartDraft !== null;

function ActiveEdgeLabels({ tone }) {
  const polygon = useDraftField("polygon");
  const exclusionZones = useDraftField("exclusionZones");
  const activeShape = usePlannerState((state) => state.editor.activeShape);
  const vertices = useMemo(
    () => getShapeVertices({ polygon, exclusionZones }, activeShape),
    [polygon, exclusionZones, activeShape],
  );
  return <EdgeLengthLabels points={vertices} isClosed={vertices.length >= MIN_VERTEX_COUNT} tone={tone} />;
}

function ErrorMarker({ point }) {
  return (
    <MapMarker point={point}>
      <View className="h-8 w-8 rounded-full border-[3px] border-white bg-emergency/60" />
    </MapMarker>
  );
}

/** The labels of the plan and, in edit mode, the handles of the active shape. */
export const EditingOverlay = memo(function EditingOverlay() {
  const isEditing = usePlannerState((state) => state.isEditing);
  const isZoneActive = usePlannerState(selectIsZoneActive);
  const isOrbitActive = usePlannerState(selectIsOrbit) && !isZoneActive;
  const locatedError = usePlannerState(selectLocatedError);
  const isShapeChanging = usePlannerState(selectIsShapeChanging);
  const { isPhone } = useLayout();
  // A phone has no room beside a framed site, so it shows lengths only while they change.
  const hasEdgeLabels = !isOrbitActive && !locatedError && (isShapeChanging || !isPhone);
  const hasHandles = isEditing && !isOrbitActive;
  const tone = isZoneActive ? "danger" : "primary";
  return (
    <>
      <PlanLabels error={locatedError} hasHandles={hasHandles} hasEdgeLabels={hasEdgeLabels} />
      {isOrbitActive && <OrbitHandles isEditing={isEditing} />}
      {hasEdgeLabels && <ActiveEdgeLabels tone={tone} />}
      {locatedError && <ErrorMarker point={locatedError.position} />}
      {hasHandles && <ShapeHandles tone={tone} />}
    </>
  );
});
