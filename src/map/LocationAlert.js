import { useTranslation } from "react-i18next";
import { InlineAlert } from "../components/InlineAlert.js";
import { useServices } from "../state/ServicesContext.js";

/** Explains why `operator`, the result of `useOperatorPosition`, has no position, and what to do about it. */
export function LocationAlert({ operator: { status, locate, dismiss } }) {
  const { t } = useTranslation();
  const { location } = useServices();
  if (status !== "denied" && status !== "unavailable") return null;

  function openSystemSettings() {
    dismiss();
    location.openSettings();
  }

  const actions = {
    denied: { label: t("common.openSystemSettings"), onPress: openSystemSettings },
    unavailable: { label: t("common.retry"), onPress: locate },
  };
  return (
    <InlineAlert
      testID="location-alert"
      tone="warning"
      icon="location-outline"
      message={t(`map.location.${status}`)}
      action={actions[status]}
    />
  );
}
