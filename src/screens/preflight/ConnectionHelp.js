import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { IconTile } from "../../components/IconTile.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { MissionExportDialog } from "../../components/missionExport/MissionExportDialog.js";
import { Text } from "../../components/Text.js";
import { useFlightStore, useMissionExecutor } from "../../state/FlightContext.js";
import { getConnectionKey } from "./describeItem.js";

/** The connection statuses of a device or a build that can never reach a drone. */
export const PERMANENT_STATUSES = ["unsupportedPlatform", "missingAppKey"];

/** Explains why the drone is not connected, and offers a retry and the mission export. */
export function ConnectionHelp() {
  const { t } = useTranslation();
  const executor = useMissionExecutor();
  const status = useFlightStore((state) => state.connection.status);
  const mission = useFlightStore((state) => state.mission);
  const waypoints = useFlightStore((state) => state.waypoints);
  const droneModel = useFlightStore((state) => state.droneModel);
  const [isExporting, setIsExporting] = useState(false);
  const isPermanent = PERMANENT_STATUSES.includes(status);
  const isExportOnlyModel = droneModel.flightMethod === "litchi";
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconTile icon={isPermanent ? "share-outline" : "game-controller-outline"} tone="warning" />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading">{t(`${getConnectionKey(status)}.title`)}</Text>
          <Text variant="caption" className="text-muted">
            {t(`${getConnectionKey(status)}.help`)}
          </Text>
        </View>
      </View>
      {isExportOnlyModel && !isPermanent && (
        <InlineAlert message={t("preflight.exportOnlyModel", { model: droneModel.name })} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {!isPermanent && (
          <Button
            isCompact
            variant="secondary"
            className="grow px-2"
            label={t("common.retry")}
            onPress={() => executor.connect()}
          />
        )}
        <Button
          isCompact
          variant={isPermanent || isExportOnlyModel ? "primary" : "tinted"}
          className="grow px-2"
          label={t("preflight.exportInstead")}
          onPress={() => setIsExporting(true)}
        />
      </View>
      {isExporting && (
        <MissionExportDialog visible mission={mission} waypoints={waypoints} onDismiss={() => setIsExporting(false)} />
      )}
    </Card>
  );
}
