import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { joinClassNames } from "../../components/joinClassNames.js";
import { Metric } from "../../components/Metric.js";
import { Text } from "../../components/Text.js";
import { useLayout } from "../../components/useLayout.js";
import { getGsdCm } from "../../planning/camera.js";
import { useFormatter } from "../../state/useFormatter.js";
import { selectDroneModel, selectIsOrbit, selectProjection } from "./editor/selectors.js";
import { usePlannerState } from "./PlannerContext.js";

/** Below this window width, the map beside the panel has no room for all seven metrics in one row. */
const FULL_ROW_MIN_WIDTH = 1200;

const METRICS = [
  { field: "areaM2", quantity: "area", isSecondary: true },
  { field: "gsdCm", quantity: "gsd" },
  { field: "photoCount", quantity: "count" },
  { field: "lineCount", quantity: "count", isSecondary: true },
  { field: "distanceM", quantity: "distance", isSecondary: true },
  { field: "durationS", quantity: "duration" },
  { field: "batteries", quantity: "count" },
];

/** The card renders on each frame of a drag, in which most rounded figures do not change. */
const MemoizedMetric = memo(Metric);

/** The GSD does not depend on the area, so it shows before one is drawn. */
function selectGsdCm(state) {
  const hasGsd = !state.errors.some(({ field }) => field === "altitudeM" || field === "droneModelId");
  return hasGsd ? getGsdCm(selectDroneModel(state), state.editor.draft.altitudeM) : undefined;
}

/**
 * The live estimates of the mission. `isOnDark` is for the map; the sheet has the light card.
 * `footer` replaces the line of secondary figures.
 */
export function ProjectionsCard({ isOnDark = false, footer }) {
  const { t } = useTranslation();
  const { getQuantityParts, formatQuantity } = useFormatter();
  const { width, hasSidePanel, isNarrow } = useLayout();
  const projection = usePlannerState(selectProjection);
  const gsdCm = usePlannerState(selectGsdCm);
  const batteriesToBring = usePlannerState((state) => state.swapPlan?.batteries);
  const isOrbit = usePlannerState(selectIsOrbit);
  const values = { gsdCm, ...projection };
  const isCompact = hasSidePanel ? width < FULL_ROW_MIN_WIDTH : isNarrow;

  const getLabel = (field) => t(`planner.projections.${isOrbit && field === "lineCount" ? "ringCount" : field}`);

  function getParts({ field, quantity }) {
    const parts = getQuantityParts(quantity, values[field]);
    if (field !== "batteries" || !(batteriesToBring > values.batteries)) return parts;
    return { ...parts, unit: t("planner.projections.bring", { count: batteriesToBring }) };
  }

  return (
    <View
      testID="projections"
      role="group"
      aria-label={t("planner.projections.title")}
      className={joinClassNames(
        "self-stretch rounded-card",
        isOnDark ? "bg-overlay" : "bg-white",
        isCompact ? "gap-0.5 px-4 py-2" : "px-6 py-4",
      )}
    >
      <View className="flex-row flex-wrap justify-between gap-x-2">
        {METRICS.filter((metric) => !(isCompact && metric.isSecondary)).map((metric) => (
          <MemoizedMetric
            key={metric.field}
            testID={`projection-${metric.field}`}
            label={getLabel(metric.field)}
            isOnDark={isOnDark}
            isCompact={isCompact}
            {...getParts(metric)}
          />
        ))}
      </View>
      {footer}
      {isCompact && !footer && (
        <Text variant="caption" isNumeric className={isOnDark ? "text-on-overlay" : "text-muted"}>
          {METRICS.filter((metric) => metric.isSecondary)
            .map(({ field, quantity }) => `${getLabel(field)} ${formatQuantity(quantity, values[field])}`)
            .join("  ·  ")}
        </Text>
      )}
    </View>
  );
}
