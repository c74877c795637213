import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { MapScreen } from "../../components/MapScreen.js";
import { StatusBadge } from "../../components/StatusBadge.js";
import { Text } from "../../components/Text.js";
import { useLayout } from "../../components/useLayout.js";
import { findDroneModel } from "../../drone/droneModels.js";
import { useFlightStore } from "../../state/FlightContext.js";
import { useFormatter } from "../../state/useFormatter.js";
import { getConnectionKey } from "./describeItem.js";

function ConnectionBadge() {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const { status, droneModelId } = useFlightStore((state) => state.connection);
  if (status !== "connected") {
    return <StatusBadge isSolid tone="warning" icon="unlink" label={t(`${getConnectionKey(status)}.badge`)} />;
  }
  return (
    <StatusBadge
      isSolid
      tone="success"
      icon="radio-outline"
      label={
        isShort ? t("preflight.connectedShort") : t("preflight.connected", { model: findDroneModel(droneModelId).name })
      }
    />
  );
}

function useMissionSubtitle() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const [{ projection }, isGapReflight, isResume, number, remainingPhotoCount] = useFlightStore(
    useShallow((state) => [
      state.mission,
      state.isGapReflight,
      state.isResume,
      state.nextPhotoNumber,
      state.remainingPhotoCount,
    ]),
  );
  const photos = t("common.photoCount", { count: remainingPhotoCount });
  if (isGapReflight) return t("preflight.gapSubtitle", { photos });
  if (isResume) return t("preflight.resumeSubtitle", { number, total: projection.photoCount });
  return [photos, formatDuration(projection.durationS), t("common.batteryCount", { count: projection.batteries })].join(
    " · ",
  );
}

/**
 * The MapScreen of the two steps before take-off, for the mission that the executor has open. `advice` is the alert
 * for the button in `footer`. It lies above it, or beside it on a phone in landscape, where it would fill the panel.
 */
export function LaunchStepScreen({ stepTitle, stepNumber, advice, footer, ...mapScreenProps }) {
  const { isShort } = useLayout();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missionName = useFlightStore((state) => state.mission.name);
  return (
    <MapScreen
      title={missionName}
      subtitle={useMissionSubtitle()}
      onBack={navigation.goBack}
      badge={<ConnectionBadge />}
      sheetFraction={0.66}
      header={
        <View className="flex-row items-baseline justify-between gap-2">
          <Text variant="heading" role="heading" className="shrink">
            {stepTitle}
          </Text>
          {stepNumber ? (
            <Text variant="caption" className="text-muted">
              {t("preflight.step", { number: stepNumber })}
            </Text>
          ) : null}
        </View>
      }
      legend={isShort && advice && <View className="w-full pt-2">{advice}</View>}
      footer={
        footer && (
          <>
            {!isShort && advice}
            {footer}
          </>
        )
      }
      {...mapScreenProps}
    />
  );
}
