import { roundDown } from "../../planning/rounding.js";

const MAX_LISTED_LINE_COUNT = 3;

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

/** Returns `{ title, lines }` for the non-empty `gaps`, with the missing photos of the first few survey lines. */
export function describeGaps(gaps, { mission, t }) {
  const context = mission.mode === "orbit" ? "orbit" : undefined;
  const photoCountsByLine = new Map();
  for (const { lineIndex, photoCount } of gaps) {
    photoCountsByLine.set(lineIndex, (photoCountsByLine.get(lineIndex) ?? 0) + photoCount);
  }
  const lineEntries = [...photoCountsByLine];
  const lines = lineEntries
    .slice(0, MAX_LISTED_LINE_COUNT)
    .map(([lineIndex, count]) => t("summary.gapLine", { context, line: lineIndex + 1, count }));
  const unlistedCount = lineEntries.slice(MAX_LISTED_LINE_COUNT).reduce((total, [, count]) => total + count, 0);
  if (unlistedCount > 0) lines.push(t("summary.moreGaps", { count: unlistedCount }));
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
