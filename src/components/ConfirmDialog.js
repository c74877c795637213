import { useTranslation } from "react-i18next";
import { Dialog } from "./Dialog.js";

/** A Dialog that asks for one confirmation. `isDestructive` makes the confirming button red. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
  isDestructive = false,
  ...dialogProps
}) {
  const { t } = useTranslation();
  return (
    <Dialog
      icon={isDestructive ? "trash-outline" : "help"}
      tone={isDestructive ? "error" : "info"}
      onDismiss={onDismiss}
      actions={[
        { label: confirmLabel, variant: isDestructive ? "danger" : "primary", onPress: onConfirm },
        { label: cancelLabel ?? t("common.cancel"), variant: "secondary", onPress: onDismiss },
      ]}
      {...dialogProps}
    />
  );
}
