import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.js";
import { useFormatter } from "../../state/useFormatter.js";
import { formatMetric } from "./metrics.js";

const MAX_ROW_COUNT = 6;

function BreakdownRow({ row, metric, maxValue, onPress }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isDeleted = row.deletedAt !== null;
  const fraction = maxValue > 0 ? row[metric.field] / maxValue : 0;
  return (
    <Touchable disabled={isDeleted} onPress={onPress} className="min-h-[78px] flex-row items-center gap-2">
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-3">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {isDeleted ? t("analytics.deletedName", { name: row.name }) : row.name}
          </Text>
          <Text variant="label" isNumeric className="font-bold">
            {formatMetric(formatter, metric, row)}
          </Text>
        </View>
        <View className="h-2 rounded-full bg-fill">
          <View
            className={isDeleted ? "h-2 rounded-full bg-outline" : "h-2 rounded-full bg-primary"}
            style={{ width: `${fraction * 100}%` }}
          />
        </View>
        <Text variant="caption" className="text-muted">
          {t("analytics.flightCount", { count: row.flightCount })} · {t("common.photoCount", { count: row.photoCount })}
        </Text>
      </View>
      <View className="w-4">{!isDeleted && <Icon name="chevron-forward" size={16} color={colors.outline} />}</View>
    </Touchable>
  );
}

/** Ranks `rows`, the totals of projects or of missions, by `metric`. `onSelect(id)` opens one that is not deleted. */
export function BreakdownCard({ title, rows, metric, onSelect, className }) {
  const { t } = useTranslation();
  const topRows = [...rows].sort((left, right) => right[metric.field] - left[metric.field]).slice(0, MAX_ROW_COUNT);
  return (
    <Card testID="breakdown" className={className}>
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      <Text variant="caption" className="mb-2 text-muted">
        {t(`analytics.metrics.${metric.field}`)}
      </Text>
      {topRows.map((row) => (
        <BreakdownRow
          key={row.id}
          row={row}
          metric={metric}
          maxValue={topRows[0][metric.field]}
          onPress={() => onSelect(row.id)}
        />
      ))}
      {rows.length > topRows.length && (
        <Text variant="caption" className="mt-2 text-muted">
          {t("analytics.topRows", { shownCount: topRows.length, totalCount: rows.length })}
        </Text>
      )}
    </Card>
  );
}
