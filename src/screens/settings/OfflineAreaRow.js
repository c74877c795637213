import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/IconButton.js";
import { InlineAlert } from "../../components/InlineAlert.js";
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
    <View testID="offline-area" className="gap-2 rounded-card bg-canvas p-2">
      <View className="flex-row items-center">
        <AreaPreview bounds={bounds} className="h-16 w-16 rounded-alert" />
        <View className="flex-1 gap-0.5 pl-3">
          <Text variant="label" numberOfLines={2} className="font-bold">
            {name}
          </Text>
          <Text variant="caption" className="text-muted">
            {t("settings.offline.sizeAndDate", {
              size: formatQuantity("bytes", sizeBytes),
              date: formatDatePattern(createdAt, "date"),
            })}
          </Text>
        </View>
        <IconButton
          icon="trash-outline"
          color={colors.error}
          label={t("settings.offline.remove", { name })}
          onPress={onRemove}
        />
      </View>
      {!isComplete && (
        <InlineAlert
          tone="warning"
          icon="pause-circle-outline"
          message={t("settings.offline.incomplete", { percent })}
          action={{ label: t("settings.offline.resume"), onPress: onResume }}
        />
      )}
    </View>
  );
}
