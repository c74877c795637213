import { useTranslation } from "react-i18next";
import { EmptyState } from "./EmptyState.js";

/** Says that stored data could not be read, and offers `onRetry`. */
export function LoadErrorState({ onRetry }) {
  const { t } = useTranslation();
  const retryAction = { label: t("common.retry"), icon: "refresh", onPress: onRetry };
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t("common.loadFailed")}
      message={t("common.loadFailedHelp")}
      action={retryAction}
    />
  );
}
