import { useTranslation } from "react-i18next";
import { InlineAlert } from "../components/InlineAlert.js";
import { useServices } from "../state/ServicesContext.js";

/** Returns whether LocationAlert has something to show for `operator`. */
export function hasLocationFailed({ status }) {
  return status === "denied" || status === "unavailable";
}

/** Explains why `operator`, the result of `useOperatorPosition`, has no position, and what to do about it. */
export function LocationAlert({ operator: { status, locate, dismiss } }) {
  const { t } = useTranslation();
  const { location } = useServices();
  if (!hasLocationFailed({ status })) return null;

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
