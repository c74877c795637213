import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { EdgeLengthLabels } from "../../../map/overlay/EdgeLengthLabels.js";
import { MapLabel } from "../../../map/overlay/MapLabel.js";
import { getCenter } from "../../../planning/geodesy.js";
import { MIN_VERTEX_COUNT } from "../../../planning/limits.js";
import { getRingPoints } from "../../../planning/polygons.js";
import { useFormatter } from "../../../state/useFormatter.js";
import { selectBlockingError, selectIsOrbit, selectIsZoneActive } from "../editor/selectors.js";
import { getShapeVertices } from "../editor/shapes.js";
import { useDraftField, usePlannerState } from "../PlannerContext.js";
import { OrbitHandles } from "./OrbitHandles.js";
import { ShapeHandles } from "./ShapeHandles.js";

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
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return useDraftField("exclusionZones").map(({ coordinates, heightM }, index) => (
    <MapLabel
      key={index}
      point={getCenter(getRingPoints(coordinates[0]))}
      tone="danger"
      icon="hand-left"
      label={t("planner.zone.title", { number: index + 1 })}
      text={Number.isFinite(heightM) ? formatQuantity("length", heightM) : undefined}
    />
  ));
}

function ErrorLabel() {
  const { t } = useTranslation();
  const error = usePlannerState(selectBlockingError);
  if (!error?.position) return null;
  const text = t(error.code === "routeBlocked" ? "planner.map.routeBlocked" : "planner.map.edgesCross");
  return <MapLabel point={error.position} tone="danger" icon="close-circle" text={text} />;
}

/** The labels of the shape being edited and, in edit mode, its handles. */
export const EditingOverlay = memo(function EditingOverlay() {
  const isEditing = usePlannerState((state) => state.isEditing);
  const isZoneActive = usePlannerState(selectIsZoneActive);
  const isOrbitActive = usePlannerState(selectIsOrbit) && !isZoneActive;
  const tone = isZoneActive ? "danger" : "primary";
  return (
    <>
      {!isZoneActive && <ZoneLabels />}
      {isOrbitActive ? <OrbitHandles isEditing={isEditing} /> : <ActiveEdgeLabels tone={tone} />}
      <ErrorLabel />
      {isEditing && !isOrbitActive && <ShapeHandles tone={tone} />}
    </>
  );
});
