import { useTranslation } from "react-i18next";
import { InlineAlert } from "../../components/InlineAlert.js";

/** Says that a section's stored data could not be read, and offers `onRetry`. */
export function LoadErrorAlert({ onRetry }) {
  const { t } = useTranslation();
  return (
    <InlineAlert
      tone="error"
      title={t("common.loadFailed")}
      message={t("common.loadFailedHelp")}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
