import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button.js";
import { getNextPhotoNumber } from "../../flight/photoNumbers.js";
import { useFlyAgain } from "../../state/useFlyAgain.js";

/** "Done", beside the way to finish the job when the mission is paused or aborted. */
export function SummaryFooter({ mission, waypoints, onResume, onLeave }) {
  const { t } = useTranslation();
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
