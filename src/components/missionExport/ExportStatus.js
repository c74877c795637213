import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { InlineAlert } from "../InlineAlert.js";
import { ProgressBar } from "../ProgressBar.js";
import { Text } from "../Text.js";

/** Shows the progress or the outcome of `missionExport`, the result of `useMissionExport`. */
export function ExportStatus({ missionExport: { status, fraction, file, errorCode } }) {
  const { t } = useTranslation();
  if (status === "failed") return <InlineAlert tone="error" message={t(`missionExport.errors.${errorCode}`)} />;
  if (status === "shared") {
    const message =
      file.fileCount > 1
        ? t("missionExport.sharedArchive", { fileName: file.fileName, count: file.fileCount })
        : t("missionExport.shared", { fileName: file.fileName });
    return <InlineAlert tone="success" message={message} />;
  }
  return (
    <View className="min-h-11 justify-center gap-1.5">
      <Text variant="caption" className="text-muted">
        {t("missionExport.building")}
      </Text>
      <ProgressBar label={t("missionExport.building")} fraction={fraction} />
    </View>
  );
}
