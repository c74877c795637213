import Svg, { Rect, Text as SvgText } from "react-native-svg";
import { VictoryAxis, VictoryBar, VictoryLine, VictoryScatter } from "victory-native";
import { colors, FONT_FAMILY } from "../../components/theme.js";
import { useFormatter } from "../../state/useFormatter.js";
import { getLabelledIndexes, getValueTicks, PLOT_PADDING } from "./chartScale.js";

const MIN_LABEL_SPACING_DP = 58;
const MAX_BAR_WIDTH_DP = 36;
const BAR_FILL_FRACTION = 0.7;

const TICK_TEXT_STYLE = { fill: colors.muted, fontFamily: FONT_FAMILY, fontSize: 12, fontWeight: "500", padding: 6 };
const TIME_AXIS_STYLE = { axis: { stroke: colors.line }, tickLabels: TICK_TEXT_STYLE };
const VALUE_AXIS_STYLE = {
  axis: { stroke: "none" },
  grid: { stroke: colors.fill },
  tickLabels: TICK_TEXT_STYLE,
};
/** Distance from a label's anchor down to its baseline, in dp. */
const BASELINE_OFFSETS_DP = { start: 10, middle: 4 };

/** Replaces VictoryLabel, which measures each text and so takes a large share of a chart's render time. */
function ChartLabel({ x, y, text, textAnchor, verticalAnchor, fontWeight = TICK_TEXT_STYLE.fontWeight }) {
  const { fill, fontFamily, fontSize } = TICK_TEXT_STYLE;
  return (
    <SvgText
      x={x}
      y={y + BASELINE_OFFSETS_DP[verticalAnchor]}
      {...{ textAnchor, fill, fontFamily, fontSize, fontWeight }}
    >
      {text}
    </SvgText>
  );
}

/**
 * Draws `series` (`{ field, color }`) of `intervals` in `unit`, as bars side by side or, when `isAverage`, as a line.
 * `width` and `height` are in dp.
 */
export function ChartPlot({ width, height, intervals, series, unit, axisLabel, isAverage, selectedIndex, formatTick }) {
  const { formatNumber } = useFormatter();
  const getValue = (interval, field) => interval[field] / unit.siPerUnit;
  const maxValue = Math.max(...series.flatMap(({ field }) => intervals.map((interval) => getValue(interval, field))));
  const { ticks, decimals } = getValueTicks(maxValue);

  const plotWidth = width - PLOT_PADDING.left - PLOT_PADDING.right;
  const columnWidth = plotWidth / intervals.length;
  const barWidth = Math.min(MAX_BAR_WIDTH_DP, (columnWidth * BAR_FILL_FRACTION) / series.length);
  const domain = { x: [0, intervals.length], y: [0, ticks.at(-1)] };
  const frame = { standalone: false, width, height, padding: PLOT_PADDING, domain };

  function renderSeries({ field, color }, seriesIndex) {
    const offset = ((seriesIndex - (series.length - 1) / 2) * barWidth) / columnWidth;
    const data = intervals
      .map((interval, index) => ({ x: index + 0.5 + offset, y: getValue(interval, field) }))
      .filter((point) => point.y > 0);
    if (data.length === 0) return null;
    if (!isAverage) {
      const cornerRadius = { top: Math.min(5, barWidth / 2) };
      return (
        <VictoryBar
          key={field}
          {...frame}
          data={data}
          barWidth={barWidth}
          cornerRadius={cornerRadius}
          style={{ data: { fill: color } }}
        />
      );
    }
    const lineStyle = { data: { stroke: color, strokeWidth: 2.5 } };
    const pointStyle = { data: { fill: colors.white, stroke: color, strokeWidth: 2.5 } };
    return [
      <VictoryLine key="line" {...frame} data={data} style={lineStyle} />,
      <VictoryScatter key="points" {...frame} data={data} size={4.5} style={pointStyle} />,
    ];
  }

  return (
    <Svg width={width} height={height}>
      <Rect
        x={PLOT_PADDING.left + selectedIndex * columnWidth}
        width={columnWidth}
        y={PLOT_PADDING.top / 2}
        height={height - PLOT_PADDING.bottom - PLOT_PADDING.top / 2}
        rx={Math.min(8, columnWidth / 3)}
        fill={colors.primaryTint}
      />
      <VictoryAxis
        {...frame}
        dependentAxis
        crossAxis={false}
        tickLabelComponent={<ChartLabel />}
        tickValues={ticks}
        tickFormat={(tick) => formatNumber(tick, decimals)}
        style={VALUE_AXIS_STYLE}
      />
      <VictoryAxis
        {...frame}
        crossAxis={false}
        tickLabelComponent={<ChartLabel />}
        tickValues={getLabelledIndexes(intervals.length, Math.floor(plotWidth / MIN_LABEL_SPACING_DP)).map(
          (index) => index + 0.5,
        )}
        tickFormat={(x) => formatTick(intervals[Math.floor(x)])}
        style={TIME_AXIS_STYLE}
      />
      <ChartLabel x={0} y={8} text={axisLabel} textAnchor="start" verticalAnchor="middle" fontWeight="700" />
      {series.map(renderSeries)}
    </Svg>
  );
}
