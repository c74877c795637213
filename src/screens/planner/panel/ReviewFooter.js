import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button.js";
import { ConfirmDialog } from "../../../components/ConfirmDialog.js";

import { isMissionFinished } from "../../../flight/missionState.js";
import { getNextPhotoNumber } from "../../../flight/photoNumbers.js";
import { useFlyAgain } from "../../../state/useFlyAgain.js";
import { selectIsEditable } from "../editor/selectors.js";
import { usePlannerState, usePlannerStore } from "../PlannerContext.js";

function FlyableActions({ mission, waypoints }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = usePlannerStore();
  const [isEditDialogVisible, setIsEditDialogVisible] = useState(false);
  const isPaused = mission.state === "paused";
  const photoNumber = isPaused ? getNextPhotoNumber(waypoints, mission.resumeWaypointIndex) : null;
  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        label={t("common.edit")}
        onPress={isPaused ? () => setIsEditDialogVisible(true) : store.startEditing}
      />
      <Button
        className="flex-1 px-3"
        trailingIcon={isPaused ? undefined : "arrow-forward"}
        label={photoNumber ? t("planner.resume", { number: photoNumber }) : t("planner.preflight")}
        onPress={() => navigation.navigate("Preflight", { missionId: mission.id })}
      />
      <ConfirmDialog
        visible={isEditDialogVisible}
        tone="warning"
        icon="pause"
        title={t("planner.editPaused.title")}
        message={t("planner.editPaused.message")}
        confirmLabel={t("planner.editPaused.confirm")}
        onConfirm={store.startEditing}
        onDismiss={() => setIsEditDialogVisible(false)}
      />
    </View>
  );
}

function FlownActions({ mission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flyAgain = useFlyAgain(mission);
  const isFinished = isMissionFinished(mission);

  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        className={isFinished ? undefined : "flex-1"}
        label={t("planner.summary")}
        onPress={() => navigation.navigate("FlightSummary", { missionId: mission.id })}
      />
      {isFinished && (
        <Button
          className="flex-1"
          icon="repeat"
          label={t("planner.flyAgain")}
          isLoading={flyAgain.isPending}
          onPress={() => flyAgain.mutate()}
        />
      )}
    </View>
  );
}

/** The next actions on a saved mission, which follow from its state. */
export function ReviewFooter() {
  const mission = usePlannerState((state) => state.savedMission);
  const waypoints = usePlannerState((state) => state.savedRoute.waypoints);
  const Actions = usePlannerState(selectIsEditable) ? FlyableActions : FlownActions;
  return <Actions mission={mission} waypoints={waypoints} />;
}
