import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconTile } from "../../components/IconTile.js";
import { joinClassNames } from "../../components/joinClassNames.js";
import { Metric } from "../../components/Metric.js";
import { shadows } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.js";
import { useLayout } from "../../components/useLayout.js";
import { useFormatter } from "../../state/useFormatter.js";
import { getMetricParts, METRICS } from "./metrics.js";

const MIN_WIDTH_FOR_ICONS_DP = 1200;

/** Returns the class that wraps the tiles into a row of totals and a row of averages, unless `hasSidePanel`. */
export function getTileWidthClassName(metric, hasSidePanel) {
  return !hasSidePanel && (metric.isAverage ? "min-w-[40%]" : "min-w-[28%]");
}

/** The headline figures. The selected one is charted. */
export function MetricTiles({ totals, selectedMetric, onSelect }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width, hasSidePanel, isNarrow, isPhone } = useLayout();
  const hasIcons = hasSidePanel ? width >= MIN_WIDTH_FOR_ICONS_DP : !isNarrow;

  return (
    <View role="radiogroup" aria-label={t("analytics.chartedFigure")} className="flex-row flex-wrap gap-2 sm:gap-3">
      {METRICS.map((metric) => {
        const isSelected = metric === selectedMetric;
        return (
          <Touchable
            key={metric.field}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(metric)}
            className={joinClassNames(
              "min-h-[72px] shrink grow flex-row items-center gap-2.5 rounded-card border-2 bg-white px-2.5 py-2 sm:px-3",
              isSelected ? "border-primary" : "border-transparent",
              getTileWidthClassName(metric, hasSidePanel),
            )}
            style={shadows.card}
          >
            {hasIcons && <IconTile icon={metric.icon} tone={isSelected ? "info" : "neutral"} size={40} />}
            <Metric
              testID={`total-${metric.field}`}
              label={t(`analytics.metrics.${metric.field}`)}
              {...getMetricParts(formatter, metric, totals)}
              isCompact={isPhone}
              className="shrink"
            />
          </Touchable>
        );
      })}
    </View>
  );
}
