import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button.js";
import { ConfirmDialog } from "../../components/ConfirmDialog.js";
import { useSnackbar } from "../../components/Snackbar.js";
import { Text } from "../../components/Text.js";
import { usePurgeableFlightCount } from "../../state/flightQueries.js";
import { useSaveMutation } from "../../state/useSaveMutation.js";
import { LoadErrorAlert } from "./LoadErrorAlert.js";
import { SettingsSection } from "./SettingsSection.js";

export function FlightLogSection() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { data: flightCount = 0, isPending, isError, refetch } = usePurgeableFlightCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const purge = useSaveMutation(({ flights }) => flights.purge(), {
    onSuccess: (count) => showSnackbar(t("settings.flightLogs.purged", { count })),
  });

  function confirmPurge() {
    setIsConfirming(false);
    purge.mutate();
  }

  const status =
    flightCount > 0 ? t("settings.flightLogs.purgeable", { count: flightCount }) : t("settings.flightLogs.none");
  return (
    <SettingsSection
      icon="file-tray-full-outline"
      title={t("settings.flightLogs.title")}
      description={t("settings.flightLogs.help")}
    >
      {isError ? (
        <LoadErrorAlert onRetry={refetch} />
      ) : (
        <View className="flex-row items-center gap-3">
          <Text className="flex-1">{isPending ? t("common.loading") : status}</Text>
          <Button
            isCompact
            variant="secondary"
            icon="trash-outline"
            label={t("settings.flightLogs.purge")}
            disabled={flightCount === 0}
            isLoading={purge.isPending}
            onPress={() => setIsConfirming(true)}
          />
        </View>
      )}
      <ConfirmDialog
        visible={isConfirming}
        isDestructive
        title={t("settings.flightLogs.confirmTitle", { count: flightCount })}
        message={t("settings.flightLogs.confirmHelp")}
        confirmLabel={t("settings.flightLogs.confirm")}
        onConfirm={confirmPurge}
        onDismiss={() => setIsConfirming(false)}
      />
    </SettingsSection>
  );
}
