import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useMapInsets } from "../../../components/MapInsetsContext.js";
import { getMissionPoints } from "../../../map/layers.js";
import { useMap } from "../../../map/MapContext.js";
import { estimateLabelSize } from "../../../map/overlay/labelSize.js";
import { MapLabel, MapLabelAnchor } from "../../../map/overlay/MapLabel.js";
import { placeLabels } from "../../../map/overlay/placeLabels.js";
import { useSpacedIndexes } from "../../../map/overlay/useSpacedIndexes.js";
import { getCenter } from "../../../planning/geodesy.js";
import { useFormatter } from "../../../state/useFormatter.js";
import { selectIsOrbit, selectIsZoneActive, selectSettledDraft } from "../editor/selectors.js";
import { getShapeHeightM, getShapeVertices, listExclusionShapes } from "../editor/shapes.js";
import { usePlannerState } from "../PlannerContext.js";
import { getShapeTitle } from "../useExclusionShapes.js";
import { useLabelObstacles } from "./useLabelObstacles.js";

const SWAP_LABEL_SPACING_DP = 64;
/** With more swaps than this, each label is only its icon and number. */
const MAX_FULL_SWAP_LABEL_COUNT = 4;
const NO_POINTS = [];

function useErrorLabels(error) {
  const { t } = useTranslation();
  if (!error) return [];
  const text = t(error.code === "routeBlocked" ? "planner.map.routeBlocked" : "planner.map.edgesCross");
  return [
    {
      id: "error",
      point: error.position,
      hasOwnMarker: true,
      isRequired: true,
      tone: "danger",
      icon: "close-circle",
      text,
    },
  ];
}

function useEndLabels() {
  const { t } = useTranslation();
  const waypoints = usePlannerState((state) => state.route?.waypoints);
  const isOrbit = usePlannerState(selectIsOrbit);
  if (!waypoints) return [];
  const start = { id: "start", point: waypoints[0], tone: "success", text: t("planner.map.start") };
  const end = { id: "end", point: waypoints.at(-1), tone: "dark", text: t("planner.map.end") };
  return isOrbit ? [start] : [start, end];
}

function useZoneLabels(draft) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const isZoneActive = usePlannerState(selectIsZoneActive);
  if (isZoneActive) return [];
  return listExclusionShapes(draft).map((shape) => {
    const heightM = getShapeHeightM(draft, shape);
    return {
      id: `${shape.kind}-${shape.index}`,
      point: getCenter(getShapeVertices(draft, shape)),
      canCoverPoint: true,
      tone: "danger",
      icon: "hand-left",
      label: getShapeTitle(shape, t),
      text: Number.isFinite(heightM) ? formatQuantity("length", heightM) : undefined,
    };
  });
}

function useSwapLabels() {
  const { t } = useTranslation();
  const swapPoints = usePlannerState((state) => state.swapPlan?.swapPoints ?? NO_POINTS);
  return useSpacedIndexes(swapPoints, SWAP_LABEL_SPACING_DP).map((index) => {
    const label = t("planner.map.swap", { number: index + 1 });
    return {
      id: `swap-${index}`,
      point: swapPoints[index],
      canCoverPoint: true,
      tone: "warning",
      icon: "battery-half",
      label,
      text: swapPoints.length > MAX_FULL_SWAP_LABEL_COUNT ? String(index + 1) : label,
    };
  });
}

/**
 * Labels the located `error`, the exclusion zones, the route's ends and the battery swaps, in that order of priority.
 * They avoid each other, the handles if `hasHandles`, and the edge lengths if `hasEdgeLabels`.
 */
export const PlanLabels = memo(function PlanLabels({ error, hasHandles, hasEdgeLabels }) {
  const { viewport } = useMap();
  const insets = useMapInsets();
  const { fontScale } = useWindowDimensions();
  const draft = usePlannerState(selectSettledDraft);
  const obstacles = useLabelObstacles({ hasHandles, hasEdgeLabels, errorPosition: error?.position });
  const labels = [...useErrorLabels(error), ...useZoneLabels(draft), ...useEndLabels(), ...useSwapLabels()];
  if (labels.length === 0) return null;

  const sitePoints = getMissionPoints(draft);
  const center = sitePoints.length > 0 ? getCenter(sitePoints) : labels[0].point;
  const sizedLabels = labels.map((label) => ({ ...label, ...estimateLabelSize(label, fontScale) }));
  const placedLabels = placeLabels(sizedLabels, obstacles, center, viewport, insets);
  const anchoredLabels = placedLabels.filter(({ offset, hasOwnMarker }) => offset && !hasOwnMarker);
  return (
    <>
      {anchoredLabels.map(({ id, point, tone }) => (
        <MapLabelAnchor key={id} point={point} tone={tone} />
      ))}
      {placedLabels.map((label) => (
        <MapLabel key={label.id} {...label} />
      ))}
    </>
  );
});
