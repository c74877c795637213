import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors } from "../../components/theme.js";
import { useLayout } from "../../components/useLayout.js";
import { useFormatter } from "../../state/useFormatter.js";
import { BreakdownCard } from "./BreakdownCard.js";
import { ChartCard } from "./ChartCard.js";
import { formatMetric, METRICS } from "./metrics.js";
import { MetricTiles } from "./MetricTiles.js";

export const MIN_WIDTH_FOR_COLUMNS_DP = 1100;

function MetricChart({ metric, intervals, step }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ChartCard
      testID="metric-chart"
      title={t(`analytics.metrics.${metric.field}`)}
      caption={t(`analytics.${metric.isAverage ? "averageBy" : "totalBy"}.${step}`)}
      intervals={intervals}
      step={step}
      series={[{ field: metric.field, color: colors.primary }]}
      quantity={metric.quantity}
      isAverage={metric.isAverage}
      formatValue={(interval) =>
        `${formatMetric(formatter, metric, interval)} · ${t("analytics.flightCount", { count: interval.flightCount })}`
      }
    />
  );
}

function PlannedTimeChart({ totals, intervals, step }) {
  const { t } = useTranslation();
  const { formatQuantity, getUnit } = useFormatter();

  function getDurationTexts({ plannedDurationS, durationS }) {
    // The two figures are compared, so the longer one decides whether both are in hours.
    const isInHours = getUnit("duration", Math.max(plannedDurationS, durationS)).key === "h";
    const quantity = isInHours ? "hours" : "duration";
    return { planned: formatQuantity(quantity, plannedDurationS), actual: formatQuantity(quantity, durationS) };
  }

  const totalTexts = getDurationTexts(totals);
  const series = [
    { field: "plannedDurationS", color: colors.planned, label: t("analytics.planned", totalTexts) },
    { field: "durationS", color: colors.primary, label: t("analytics.actual", totalTexts) },
  ];
  return (
    <ChartCard
      testID="planned-time-chart"
      title={t("analytics.plannedAgainstActual")}
      intervals={intervals}
      step={step}
      series={series}
      quantity="duration"
      formatValue={(interval) => t("analytics.actualOfPlanned", getDurationTexts(interval))}
    />
  );
}

/** The figures and charts of `analytics`, which has at least one flight. `onSelectRow(id)` opens a project or mission. */
export function AnalyticsDashboard({ analytics, onSelectRow }) {
  const { t } = useTranslation();
  const hasColumns = useLayout().width >= MIN_WIDTH_FOR_COLUMNS_DP;
  const [metric, setMetric] = useState(METRICS[0]);
  const { projectId, period, totals, intervals, step, breakdown } = analytics;

  return (
    <View className="gap-3">
      <MetricTiles totals={totals} selectedMetric={metric} onSelect={setMetric} />
      <View className={hasColumns ? "flex-row gap-3" : "gap-3"}>
        <View key={`${projectId}:${period}`} className={hasColumns ? "flex-[2] gap-3" : "gap-3"}>
          <MetricChart metric={metric} intervals={intervals} step={step} />
          <PlannedTimeChart totals={totals} intervals={intervals} step={step} />
        </View>
        <BreakdownCard
          title={t(projectId ? "analytics.byMission" : "analytics.byProject")}
          rows={breakdown}
          metric={metric}
          onSelect={onSelectRow}
          className={hasColumns ? "flex-1" : undefined}
        />
      </View>
    </View>
  );
}
