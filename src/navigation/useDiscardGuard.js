import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../components/ConfirmDialog.js";

/**
 * Blocks any navigation, Android's Back included, that would remove a screen that `hasUnsavedChanges`. While
 * `isBlocking`, `leave()` completes that navigation and `stay()` drops it. Call `allowLeaving()` after a save, before
 * navigating in the same handler.
 */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isBlocking: blockedAction !== null,
    stay: () => setBlockedAction(null),
    leave() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}

/** `useLeaveGuard` with a dialog that offers to discard the changes. Render `discardDialog`. */
export function useDiscardGuard(hasUnsavedChanges) {
  const { t } = useTranslation();
  const { isBlocking, stay, leave, allowLeaving } = useLeaveGuard(hasUnsavedChanges);
  const discardDialog = (
    <ConfirmDialog
      visible={isBlocking}
      isDestructive
      icon="create-outline"
      title={t("common.discardTitle")}
      message={t("common.discardMessage")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      onDismiss={stay}
      onConfirm={leave}
    />
  );
  return { discardDialog, allowLeaving };
}
