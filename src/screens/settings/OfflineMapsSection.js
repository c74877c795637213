import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../components/ConfirmDialog.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { useSnackbar } from "../../components/Snackbar.js";
import { DownloadProgressDialog } from "../../map/offline/DownloadProgressDialog.js";
import { useAreaDownload } from "../../map/offline/useAreaDownload.js";
import { useOfflineAreas, useOfflineAreaStore } from "../../map/offline/useOfflineAreas.js";
import { useFormatter } from "../../state/useFormatter.js";
import { LoadErrorAlert } from "./LoadErrorAlert.js";
import { OfflineAreaRow } from "./OfflineAreaRow.js";
import { SettingsSection } from "./SettingsSection.js";

export function OfflineMapsSection() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const showSnackbar = useSnackbar();
  const { data: areas = [], isPending, isError, isSuccess, refetch } = useOfflineAreas();
  const store = useOfflineAreaStore();
  const download = useAreaDownload();
  const [areaToRemove, setAreaToRemove] = useState(null);
  const removal = useMutation({
    mutationFn: (area) => store.removeArea(area.id),
    onError: () => showSnackbar(t("map.offline.removeFailed")),
  });

  function confirmRemoval() {
    removal.mutate(areaToRemove);
    setAreaToRemove(null);
  }

  const totalBytes = areas.reduce((total, area) => total + area.sizeBytes, 0);
  const summary =
    areas.length > 0
      ? t("settings.offline.summary", { count: areas.length, size: formatQuantity("bytes", totalBytes) })
      : t("settings.offline.help");
  return (
    <SettingsSection
      icon="cloud-download-outline"
      title={t("settings.offline.title")}
      description={isPending ? t("common.loading") : summary}
    >
      {isError && <LoadErrorAlert onRetry={refetch} />}
      {isSuccess && areas.length === 0 && (
        <InlineAlert tone="neutral" icon="information-circle-outline" message={t("settings.offline.empty")} />
      )}
      {areas.map((area) => (
        <OfflineAreaRow
          key={area.id}
          area={area}
          onResume={() => download.start(area)}
          onRemove={() => setAreaToRemove(area)}
        />
      ))}
      {download.status !== "idle" && <DownloadProgressDialog download={download} onDismiss={download.reset} />}
      {areaToRemove && (
        <ConfirmDialog
          visible
          isDestructive
          title={t("settings.offline.removeTitle")}
          message={t("settings.offline.removeHelp", {
            name: areaToRemove.name,
            size: formatQuantity("bytes", areaToRemove.sizeBytes),
          })}
          confirmLabel={t("settings.offline.removeConfirm")}
          onConfirm={confirmRemoval}
          onDismiss={() => setAreaToRemove(null)}
        />
      )}
    </SettingsSection>
  );
}
