import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionMenu } from "../../components/ActionMenu.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { MISSION_STATE_APPEARANCES } from "../../components/missionStateAppearances.js";
import { ProgressBar } from "../../components/ProgressBar.js";
import { StatusBadge } from "../../components/StatusBadge.js";
import { SyncBadge } from "../../components/sync/SyncBadge.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.js";
import { useFormatter } from "../../state/useFormatter.js";
import { useMissionActions } from "./useMissionActions.js";

/** A flown mission's progress, which opens its summary. */
function SummaryLink({ mission: { projection, state, capturedPhotoCount }, onPress }) {
  const { t } = useTranslation();
  const label = t("projects.detail.summary");
  const progressText = t("projects.detail.photoProgress", {
    captured: capturedPhotoCount,
    planned: projection.photoCount,
  });
  return (
    <Touchable
      aria-label={`${label}, ${progressText}`}
      onPress={onPress}
      className="min-h-12 justify-center gap-1.5 px-4"
    >
      <ProgressBar
        label={progressText}
        fraction={capturedPhotoCount / projection.photoCount}
        tone={MISSION_STATE_APPEARANCES[state].tone}
      />
      <View className="flex-row items-center">
        <Text variant="caption" className="flex-1 text-muted">
          {progressText}
        </Text>
        <Text variant="caption" className="font-semibold text-primary">
          {label}
        </Text>
        <Icon name="chevron-forward" size={14} color={colors.primary} />
      </View>
    </Touchable>
  );
}

export const MissionCard = memo(function MissionCard({ mission, onExport, onDelete }) {
  const { t } = useTranslation();
  const { formatQuantity, formatDuration } = useFormatter();
  const { openPlanner, openSummary, duplicateMission, nextAction } = useMissionActions(mission);
  const { projection, state } = mission;
  const isPlanned = state !== "draft";
  const isSynced = mission.syncState === "synced";
  const figures = isPlanned
    ? [
        formatQuantity("area", projection.areaM2),
        t("common.photoCount", { count: projection.photoCount }),
        formatDuration(projection.durationS),
      ]
    : [t("projects.detail.notPlanned")];

  return (
    <Card testID="mission-card" className="gap-1 p-0 pb-3">
      <Touchable aria-label={mission.name} onPress={openPlanner} className="gap-0.5 px-4 pb-1 pt-3.5">
        <Text variant="subheading" numberOfLines={2} className={isSynced ? "pr-8" : "pr-20"}>
          {mission.name}
        </Text>
        <Text variant="caption" className="text-muted">
          {[t(`common.modes.${mission.mode}`), ...figures].join(" · ")}
        </Text>
      </Touchable>
      <View className="absolute right-1 top-0.5 flex-row">
        {!isSynced && <SyncBadge mission={mission} isCompact />}
        <ActionMenu
          label={t("projects.actions", { name: mission.name })}
          items={[
            { icon: "copy-outline", label: t("projects.detail.duplicate"), onPress: duplicateMission },
            isPlanned && {
              icon: "share-outline",
              label: t("projects.detail.export"),
              onPress: () => onExport(mission),
            },
            { icon: "trash-outline", label: t("common.delete"), isDestructive: true, onPress: () => onDelete(mission) },
          ]}
        />
      </View>
      {mission.flightCount > 0 && <SummaryLink mission={mission} onPress={openSummary} />}
      <View className="flex-row flex-wrap items-center gap-x-1 pl-4 pr-3">
        <StatusBadge {...MISSION_STATE_APPEARANCES[state]} label={t(`common.missionStates.${state}`)} />
        <Button isCompact variant="tinted" className="ml-auto min-w-24" {...nextAction} />
      </View>
    </Card>
  );
});
