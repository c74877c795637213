import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/IconButton.js";
import { StatusBadge } from "../../components/StatusBadge.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../components/theme.js";
import { AreaPreview } from "../../map/offline/AreaPreview.js";
import { countAreaTiles } from "../../map/offline/offlineArea.js";
import { useFormatter } from "../../state/useFormatter.js";

/** One stored area with its size and date, a button to remove it, and one to resume an unfinished download. */
export function OfflineAreaRow({ area, onResume, onRemove }) {
  const { t } = useTranslation();
  const { formatQuantity, formatDatePattern } = useFormatter();
  const { name, bounds, sizeBytes, createdAt, isComplete, finishedTileCount } = area;
  const percent = formatQuantity("percent", Math.floor((100 * finishedTileCount) / countAreaTiles(area)));
  return (
    <View testID="offline-area" className="flex-row items-center rounded-card bg-canvas p-2">
      <AreaPreview bounds={bounds} className="h-16 w-16 rounded-alert" />
      <View className="flex-1 items-start gap-0.5 pl-3">
        <Text variant="label" numberOfLines={2} className="max-w-full font-bold">
          {name}
        </Text>
        <Text variant="caption" className="text-muted">
          {t("settings.offline.sizeAndDate", {
            size: formatQuantity("bytes", sizeBytes),
            date: formatDatePattern(createdAt, "date"),
          })}
        </Text>
        {!isComplete && (
          <StatusBadge tone="warning" icon="pause" label={t("settings.offline.incomplete", { percent })} />
        )}
      </View>
      {!isComplete && (
        <IconButton
          icon="cloud-download-outline"
          color={colors.primaryText}
          label={t("settings.offline.resume", { name })}
          onPress={onResume}
        />
      )}
      <IconButton
        icon="trash-outline"
        color={colors.error}
        label={t("settings.offline.remove", { name })}
        onPress={onRemove}
      />
    </View>
  );
}
