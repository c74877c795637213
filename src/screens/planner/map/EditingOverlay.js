import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLayout } from "../../../components/useLayout.js";
import { EdgeLengthLabels } from "../../../map/overlay/EdgeLengthLabels.js";
import { MapLabel } from "../../../map/overlay/MapLabel.js";
import { MapMarker } from "../../../map/overlay/MapMarker.js";
import { getCenter } from "../../../planning/geodesy.js";
import { MIN_VERTEX_COUNT } from "../../../planning/limits.js";
import { useFormatter } from "../../../state/useFormatter.js";
import { selectIsOrbit, selectIsZoneActive } from "../editor/selectors.js";
import { getShapeVertices } from "../editor/shapes.js";
import { useDraftField, usePlannerState } from "../PlannerContext.js";
import { useExclusionShapes } from "../useExclusionShapes.js";
import { OrbitHandles } from "./OrbitHandles.js";
import { ShapeHandles } from "./ShapeHandles.js";

const ERROR_LABEL_OFFSET = { x: 0, y: -36 };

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

function ZoneLabels() {
  const { formatQuantity } = useFormatter();
  return useExclusionShapes().map(({ title, heightM, vertices }) => (
    <MapLabel
      key={title}
      point={getCenter(vertices)}
      tone="danger"
      icon="hand-left"
      label={title}
      text={Number.isFinite(heightM) ? formatQuantity("length", heightM) : undefined}
    />
  ));
}

function ErrorMarker({ error }) {
  const { t } = useTranslation();
  const text = t(error.code === "routeBlocked" ? "planner.map.routeBlocked" : "planner.map.edgesCross");
  return (
    <>
      <MapMarker point={error.position}>
        <View className="h-9 w-9 rounded-full border-[3px] border-white bg-emergency/60" />
      </MapMarker>
      <MapLabel point={error.position} offset={ERROR_LABEL_OFFSET} tone="danger" icon="close-circle" text={text} />
    </>
  );
}

/** The labels of the shape being edited and, in edit mode, its handles. */
export const EditingOverlay = memo(function EditingOverlay() {
  const isEditing = usePlannerState((state) => state.isEditing);
  const isZoneActive = usePlannerState(selectIsZoneActive);
  const isOrbitActive = usePlannerState(selectIsOrbit) && !isZoneActive;
  const locatedError = usePlannerState(selectLocatedError);
  const isShapeChanging = usePlannerState(selectIsShapeChanging);
  const { isNarrow, isShort } = useLayout();
  // A phone has no room beside a framed site, so it shows lengths only while they change.
  const hasEdgeLabels = !isOrbitActive && !locatedError && (isShapeChanging || !(isNarrow || isShort));
  const tone = isZoneActive ? "danger" : "primary";
  return (
    <>
      {!isZoneActive && <ZoneLabels />}
      {isOrbitActive && <OrbitHandles isEditing={isEditing} />}
      {hasEdgeLabels && <ActiveEdgeLabels tone={tone} />}
      {locatedError && <ErrorMarker error={locatedError} />}
      {isEditing && !isOrbitActive && <ShapeHandles tone={tone} />}
    </>
  );
});
