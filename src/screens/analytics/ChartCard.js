import { format } from "date-fns/format";
import { createElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Card } from "../../components/Card.js";
import { playTapHaptic } from "../../components/haptics.js";
import { IconButton } from "../../components/IconButton.js";
import { joinClassNames } from "../../components/joinClassNames.js";
import { Text } from "../../components/Text.js";
import { useLayout } from "../../components/useLayout.js";
import { useFormatter } from "../../state/useFormatter.js";
import { PLOT_PADDING } from "./chartScale.js";
import { loadChartPlot } from "./loadChartPlot.js";

const PLOT_HEIGHT_DP = 206;
/** Fits a whole chart under the header and the figures on a phone in landscape. */
const SHORT_PLOT_HEIGHT_DP = 136;

function LazyChartPlot(props) {
  return createElement(loadChartPlot(), props);
}

function Legend({ series }) {
  return (
    <View className="flex-row gap-4">
      {series.map(({ field, color, label }) => (
        <View key={field} className="flex-row items-center gap-1.5">
          <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />
          <Text variant="caption" className="text-muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The selected interval's value, between buttons that step to the neighbouring intervals with flights. */
function Readout({ dateText, valueText, previousIndex, nextIndex, onSelect }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  return (
    <View
      className={joinClassNames(
        "flex-row items-center rounded-button bg-canvas",
        isNarrow ? "w-full" : "min-w-[300px]",
      )}
    >
      <IconButton
        icon="chevron-back"
        label={t("analytics.earlier")}
        disabled={previousIndex === undefined}
        onPress={() => onSelect(previousIndex)}
      />
      <View testID="chart-readout" aria-live="polite" className="shrink grow items-center">
        <Text variant="caption" className="text-center text-muted">
          {dateText}
        </Text>
        <Text variant="label" isNumeric className="text-center font-bold">
          {valueText}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        label={t("analytics.later")}
        disabled={nextIndex === undefined}
        onPress={() => onSelect(nextIndex)}
      />
    </View>
  );
}

/**
 * A chart of `series` (`{ field, color, label? }`) of `quantity` over `intervals`. A tap selects an interval and shows
 * `formatValue(interval)`.
 */
export function ChartCard({ title, caption, intervals, step, series, quantity, isAverage, formatValue, testID }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const plotHeight = useLayout().isShort ? SHORT_PLOT_HEIGHT_DP : PLOT_HEIGHT_DP;
  const [width, setWidth] = useState(0);
  const [selectedStartAt, setSelectedStartAt] = useState(null);

  const flownIndexes = intervals.flatMap((interval, index) => (interval.flightCount > 0 ? [index] : []));
  const tappedIndex = intervals.findIndex((interval) => interval.startAt === selectedStartAt);
  const selectedIndex = tappedIndex === -1 ? flownIndexes.at(-1) : tappedIndex;
  const selectInterval = (index) => setSelectedStartAt(intervals[index].startAt);

  const maxSiValue = Math.max(...series.flatMap(({ field }) => intervals.map((interval) => interval[field])));
  const unit = formatter.getUnit(quantity, maxSiValue);
  const formatDate = ({ startAt }, patternGroup) => format(startAt, t(`analytics.${patternGroup}.${step}`));
  const describeValue = (interval) => (interval.flightCount > 0 ? formatValue(interval) : t("analytics.noFlights"));

  return (
    <Card testID={testID} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Text variant="subheading" role="heading">
            {title}
          </Text>
          {series.length > 1 && <Legend series={series} />}
          {caption ? (
            <Text variant="caption" className="text-muted">
              {caption}
            </Text>
          ) : null}
        </View>
        <Readout
          dateText={formatDate(intervals[selectedIndex], "intervalPatterns")}
          valueText={describeValue(intervals[selectedIndex])}
          previousIndex={flownIndexes.filter((index) => index < selectedIndex).at(-1)}
          nextIndex={flownIndexes.find((index) => index > selectedIndex)}
          onSelect={selectInterval}
        />
      </View>

      <View style={{ height: plotHeight }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View aria-hidden className="absolute">
          {width > 0 && (
            <LazyChartPlot
              width={width}
              height={plotHeight}
              intervals={intervals}
              series={series}
              unit={unit}
              axisLabel={unit.label || t("analytics.countAxis")}
              isAverage={isAverage}
              selectedIndex={selectedIndex}
              formatTick={(interval) => formatDate(interval, "tickPatterns")}
            />
          )}
        </View>
        <View className="flex-1 flex-row" style={{ marginLeft: PLOT_PADDING.left, marginRight: PLOT_PADDING.right }}>
          {intervals.map((interval, index) => (
            <Pressable
              key={interval.startAt}
              role="button"
              aria-label={`${formatDate(interval, "intervalPatterns")}, ${describeValue(interval)}`}
              className="flex-1"
              onPress={() => {
                playTapHaptic();
                selectInterval(index);
              }}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}
