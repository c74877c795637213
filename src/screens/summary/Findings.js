import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button.js";
import { Icon } from "../../components/Icon.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../components/theme.js";
import { canReflyGaps } from "../../flight/summarizeMission.js";
import { describeGaps } from "../../formats/report/describeReview.js";
import { MIN_COVERED_PCT, MIN_COVERED_PHOTO_COUNT } from "../../planning/coverage.js";
import { CLIMB_DURATION_S, estimateRouteDurationS } from "../../planning/duration.js";
import { useFormatter } from "../../state/useFormatter.js";

/** What the pilot should know before leaving the site: gaps, photos still to fly, or that nothing is missing. */
export function Findings({ mission, review, coverageQuery, onRefly }) {
  const { t } = useTranslation();
  const { gaps, pendingPhotoCount, summary, unflownPhotoCount } = review;
  if (pendingPhotoCount > 0) {
    return <InlineAlert icon="sync" message={t("summary.photosPending", { count: pendingPhotoCount })} />;
  }

  const hasEveryPhoto = summary.gapCount === 0;
  const isThin = coverageQuery.data?.isCovered === false;
  return (
    <>
      {coverageQuery.isError && (
        <InlineAlert
          tone="error"
          message={t("summary.coverageFailed")}
          action={{ label: t("common.retry"), onPress: coverageQuery.refetch }}
        />
      )}
      {unflownPhotoCount > 0 && (
        <InlineAlert icon="camera-outline" message={t("summary.unflown", { count: unflownPhotoCount })} />
      )}
      {gaps.length > 0 && (
        <GapCard
          isCovered={coverageQuery.data?.isCovered}
          mission={mission}
          review={review}
          onRefly={canReflyGaps(mission, summary) ? onRefly : null}
        />
      )}
      {hasEveryPhoto && !isThin && (
        <InlineAlert tone="success" title={t("summary.noGaps")} message={t("summary.noGapsHelp")} />
      )}
      {hasEveryPhoto && isThin && (
        <InlineAlert
          tone="warning"
          title={t("summary.thinCoverage")}
          message={t("summary.thinCoverageHelp", { pct: MIN_COVERED_PCT, photos: MIN_COVERED_PHOTO_COUNT })}
        />
      )}
      {summary.unmatchedPhotoCount > 0 && (
        <InlineAlert message={t("summary.unmatched", { count: summary.unmatchedPhotoCount })} />
      )}
    </>
  );
}

function GapCard({ mission, review: { gaps, missedWaypoints }, isCovered, onRefly }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { title, lines } = describeGaps(gaps, { mission, t });
  if (mission.state === "paused") lines.push(t("summary.reflyLater"));
  else if (isCovered) lines.push(t("summary.stillCovered"));
  const reflyDurationS = estimateRouteDurationS(missedWaypoints, mission.projection.speedMs) + CLIMB_DURATION_S;
  return (
    <View testID="summary-gaps" className="gap-3 rounded-card bg-warning-tint p-4">
      <View className="flex-row gap-2.5">
        <Icon name="alert-circle-outline" size={22} color={colors.warning} />
        <View className="flex-1">
          <Text variant="label" className="font-bold text-warning">
            {title}
          </Text>
          <Text variant="caption" className="text-warning">
            {lines.join("\n")}
          </Text>
        </View>
      </View>
      {onRefly && (
        <Button
          isCompact
          variant="white"
          icon="refresh"
          label={t("summary.refly", { count: gaps.length, duration: formatDuration(reflyDurationS) })}
          onPress={onRefly}
        />
      )}
    </View>
  );
}
