import { roundDown } from "../../planning/rounding.js";

const MAX_LISTED_RANGE_COUNT = 3;

export const STATE_TONES = {
  draft: "neutral",
  ready: "neutral",
  inProgress: "info",
  paused: "warning",
  completed: "success",
  aborted: "error",
};

/**
 * Returns the four headline figures as `{ key, label, value, unit }`. `coverage` is undefined while it is computed.
 * An orbit photographs an object, so it shows its captured share instead of the ground covered.
 */
export function describeHeadlineFigures({ mission, summary, coverage, t, formatter }) {
  const { formatNumber, getQuantityParts } = formatter;
  const isOrbit = mission.mode === "orbit";
  const sharePct = isOrbit ? (100 * summary.capturedPhotoCount) / summary.plannedPhotoCount : coverage?.coveredPct;
  const figures = {
    photos: {
      value: formatNumber(summary.capturedPhotoCount),
      unit: t("summary.ofPlanned", { planned: summary.plannedPhotoCount }),
    },
    // Rounded down, so that 100% means no gap.
    [isOrbit ? "orbitCaptured" : "areaCovered"]: getQuantityParts(
      "percent",
      roundDown(sharePct, 1),
      sharePct === 100 ? 0 : 1,
    ),
    duration: getQuantityParts("duration", summary.durationS),
    batteries: getQuantityParts("count", summary.batteryCount),
  };
  return Object.entries(figures).map(([key, parts]) => ({ key, label: t(`summary.figures.${key}`), ...parts }));
}

/** Returns `{ title, lines }` for the non-empty `gaps`, with at most a few of them spelled out. */
export function describeGaps(gaps, { mission, t }) {
  const context = mission.mode === "orbit" ? "orbit" : undefined;
  const lines = gaps
    .slice(0, MAX_LISTED_RANGE_COUNT)
    .map(({ lineIndex, photoCount }) => t("summary.gapLine", { context, line: lineIndex + 1, count: photoCount }));
  if (gaps.length > lines.length) lines.push(t("summary.moreGaps", { count: gaps.length - lines.length }));
  return { title: t("summary.gapCount", { count: gaps.length }), lines };
}

/** Returns why `flight` ended, or that it has not. */
export function describeFlightEnd(flight, t) {
  return flight.endReason ? t(`common.endReasons.${flight.endReason}`) : t("common.missionStates.inProgress");
}

/** Returns the length of `flight` in seconds, or null while it is open. */
export function getFlightDurationS({ startedAt, endedAt }) {
  return endedAt === null ? null : (endedAt - startedAt) / 1000;
}
