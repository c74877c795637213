import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/Card.js";
import { Dialog } from "../../components/Dialog.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { ProgressBar } from "../../components/ProgressBar.js";
import { useSnackbar } from "../../components/Snackbar.js";
import { Text } from "../../components/Text.js";
import { useFormatter } from "../../state/useFormatter.js";
import { countAreaTiles } from "./offlineArea.js";

const STATUS_APPEARANCES = {
  downloading: { icon: "cloud-download-outline", tone: "info" },
  paused: { icon: "pause", tone: "warning" },
  failed: { icon: "cloud-offline-outline", tone: "warning" },
  complete: { icon: "checkmark", tone: "success" },
};

/** Shows `download`, the result of `useAreaDownload` after its start, with the actions of its status. */
export function DownloadProgressDialog({ download, onDismiss }) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatter();
  const showSnackbar = useSnackbar();
  const { status, area, errorCode } = download;
  const tileCount = countAreaTiles(area);
  const fraction = area.finishedTileCount / tileCount;
  const { icon, tone } = STATUS_APPEARANCES[status];

  const cancel = () => download.cancel().then(onDismiss, () => showSnackbar(t("map.offline.removeFailed")));
  const resume = () => download.start(area);
  const cancelAction = { label: t("map.offline.cancel"), variant: "secondary", onPress: cancel };
  const closeAction = { label: t("common.close"), variant: "secondary", onPress: onDismiss };
  const actions = {
    downloading: [{ label: t("map.offline.pause"), variant: "tinted", onPress: download.pause }, cancelAction],
    paused: [{ label: t("map.offline.resume"), onPress: resume }, closeAction],
    failed: [{ label: t("common.retry"), onPress: resume }, closeAction],
    complete: [{ label: t("common.done"), onPress: onDismiss }],
  };

  return (
    <Dialog
      visible
      testID="offline-map-dialog"
      icon={icon}
      tone={tone}
      title={t(`map.offline.status.${status}`)}
      message={status === "failed" ? area.name : t(`map.offline.statusHelp.${status}`, { name: area.name })}
      onDismiss={status === "downloading" ? undefined : onDismiss}
      actions={actions[status]}
    >
      <Card className="gap-2">
        <View className="flex-row items-baseline justify-between">
          <Text variant="metric" isNumeric>
            {formatQuantity("percent", Math.floor(fraction * 100))}
          </Text>
          <Text variant="label" isNumeric className="text-muted">
            {formatQuantity("bytes", area.sizeBytes)}
          </Text>
        </View>
        <ProgressBar label={t("map.offline.progress")} fraction={fraction} tone={tone} />
        <Text variant="caption" isNumeric className="text-muted">
          {t("map.offline.tileProgress", {
            finished: formatNumber(area.finishedTileCount),
            total: formatNumber(tileCount),
          })}
        </Text>
      </Card>
      {errorCode && <InlineAlert tone="error" message={t(`map.offline.errors.${errorCode}`)} />}
    </Dialog>
  );
}
