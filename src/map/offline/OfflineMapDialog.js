import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../components/Dialog.js";
import { useImagerySource } from "../tiles/useImagerySource.js";
import { DownloadOptionsDialog } from "./DownloadOptionsDialog.js";
import { DownloadProgressDialog } from "./DownloadProgressDialog.js";
import { useAreaDownload } from "./useAreaDownload.js";

function OpenOfflineMapDialog({ name, points, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { urlTemplate } = useImagerySource();
  const download = useAreaDownload();

  function openImagerySettings() {
    onDismiss();
    navigation.navigate("Settings", { section: "map" });
  }

  if (download.status !== "idle") return <DownloadProgressDialog download={download} onDismiss={onDismiss} />;
  if (urlTemplate && points?.length > 0) {
    return <DownloadOptionsDialog name={name} points={points} onStart={download.start} onDismiss={onDismiss} />;
  }
  const cause = urlTemplate ? "noArea" : "noSource";
  return (
    <Dialog
      visible
      testID="offline-map-dialog"
      icon="map-outline"
      title={t(`map.offline.${cause}.title`)}
      message={t(`map.offline.${cause}.help`)}
      onDismiss={onDismiss}
      actions={[
        !urlTemplate && { label: t("map.offline.noSource.action"), onPress: openImagerySettings },
        { label: t("common.close"), variant: "secondary", onPress: onDismiss },
      ]}
    />
  );
}

/** "Download map for offline" for the area around `points`, which Settings then lists as `name`. */
export function OfflineMapDialog({ visible, ...dialogProps }) {
  return visible ? <OpenOfflineMapDialog {...dialogProps} /> : null;
}
