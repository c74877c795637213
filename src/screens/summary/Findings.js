import { useTranslation } from "react-i18next";
import { InlineAlert } from "../../components/InlineAlert.js";
import { describeGaps } from "../../formats/report/describeReview.js";
import { MIN_COVERED_PCT, MIN_COVERED_PHOTO_COUNT } from "../../planning/coverage.js";

/** What the pilot should know before leaving the site: gaps, photos still to fly, or that nothing is missing. */
export function Findings({ mission, review, coverageQuery }) {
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
      {gaps.length > 0 && <GapAlert mission={mission} gaps={gaps} isCovered={coverageQuery.data?.isCovered} />}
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

function GapAlert({ mission, gaps, isCovered }) {
  const { t } = useTranslation();
  const { title, lines } = describeGaps(gaps, { mission, t });
  if (mission.state === "paused") lines.push(t("summary.reflyLater"));
  else if (isCovered) lines.push(t("summary.stillCovered"));
  return (
    <InlineAlert
      testID="summary-gaps"
      tone="warning"
      icon="alert-circle-outline"
      title={title}
      message={lines.join("\n")}
    />
  );
}
