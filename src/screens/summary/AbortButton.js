import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { ConfirmDialog } from "../../components/ConfirmDialog.js";
import { useSaveMutation } from "../../state/useSaveMutation.js";

/** Aborts a paused mission whose drone has landed, after a confirmation. */
export function AbortButton({ missionId }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const abort = useSaveMutation(({ missions }) => missions.updateProgress(missionId, { state: "aborted" }));
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="stop-circle-outline"
        label={t("summary.abort.action")}
        isLoading={abort.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        visible={isConfirming}
        icon="stop-circle-outline"
        title={t("summary.abort.title")}
        message={t("summary.abort.message")}
        confirmLabel={t("summary.abort.action")}
        onConfirm={() => {
          setIsConfirming(false);
          abort.mutate();
        }}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
