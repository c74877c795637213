import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../components/ConfirmDialog.js";

/**
 * Asks before any navigation, Android's Back included, removes a screen that `hasUnsavedChanges`.
 * Render `discardDialog`. Call `allowLeaving()` after a save, before navigating in the same handler.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const discardDialog = (
    <ConfirmDialog
      visible={blockedAction !== null}
      isDestructive
      icon="create-outline"
      title={t("common.discardTitle")}
      message={t("common.discardMessage")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      onDismiss={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );

  function allowLeaving() {
    isLeavingAllowedRef.current = true;
  }

  return { discardDialog, allowLeaving };
}
