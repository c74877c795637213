import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../components/ConfirmDialog.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { endInterruptedFlights } from "../../flight/endInterruptedFlights.js";
import { useSaveMutation } from "../../state/useSaveMutation.js";

/** Ends, after a confirmation, a flight that another device started and will never report. */
export function UnreportedLanding({ record }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const endFlights = useSaveMutation((repositories) => endInterruptedFlights(repositories, record));
  return (
    <>
      <InlineAlert
        message={t("summary.unreportedLanding.notice")}
        action={{ label: t("summary.unreportedLanding.action"), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmDialog
        visible={isConfirming}
        icon="tablet-landscape-outline"
        tone="warning"
        title={t("summary.unreportedLanding.title")}
        message={t("summary.unreportedLanding.message")}
        confirmLabel={t("summary.unreportedLanding.confirm")}
        onConfirm={() => {
          setIsConfirming(false);
          endFlights.mutate();
        }}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
