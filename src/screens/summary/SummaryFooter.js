import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button.js";
import { getNextPhotoNumber } from "../../flight/photoNumbers.js";
import { canReflyGaps } from "../../flight/summarizeMission.js";
import { CLIMB_DURATION_S, estimateRouteDurationS } from "../../planning/duration.js";
import { useFlyAgain } from "../../state/useFlyAgain.js";
import { useFormatter } from "../../state/useFormatter.js";

/** "Done", beside the way to finish the job when the mission has gaps, is paused or is aborted. */
export function SummaryFooter({ mission, waypoints, review, onResume, onRefly, onLeave }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const flyAgain = useFlyAgain(mission);

  function getNextAction() {
    if (mission.deletedAt !== null) return null;
    if (mission.state === "aborted") {
      return {
        label: t("summary.flyAgain"),
        icon: "repeat",
        isLoading: flyAgain.isPending,
        onPress: () => flyAgain.mutate(),
      };
    }
    const { gaps, missedWaypoints, pendingPhotoCount, summary } = review;
    if (pendingPhotoCount === 0 && gaps.length > 0 && canReflyGaps(mission, summary)) {
      const durationS = estimateRouteDurationS(missedWaypoints, mission.projection.speedMs) + CLIMB_DURATION_S;
      return {
        label: t("summary.refly", { count: gaps.length, duration: formatDuration(durationS) }),
        onPress: onRefly,
      };
    }
    const number = mission.state === "paused" ? getNextPhotoNumber(waypoints, mission.resumeWaypointIndex) : null;
    return number === null ? null : { label: t("summary.resume", { number }), onPress: onResume };
  }

  const nextAction = getNextAction();
  if (!nextAction) return <Button label={t("common.done")} onPress={onLeave} />;
  return (
    <View className="flex-row gap-2">
      <Button variant="secondary" label={t("common.done")} onPress={onLeave} />
      <Button className="flex-1 px-3" {...nextAction} />
    </View>
  );
}
