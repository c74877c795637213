import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Pressable } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DialogCard } from "./DialogCard.js";

/** On iOS Paper splits the container into two views, and the inner one follows `height` but not `flex`. */
const CONTAINER_STYLE = { height: "100%", padding: 16, boxShadow: "none" };

/** A centred modal DialogCard. A tap outside or Android's Back calls `onDismiss`; without it they do nothing. */
export function Dialog({ visible, onDismiss, ...cardProps }) {
  const { t } = useTranslation();
  // Paper starts the modal below the status bar, which KeyboardAvoidingView does not measure.
  const { top, left, right } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("common.dismissDialog")}
        contentContainerStyle={CONTAINER_STYLE}
      >
        {/* The full-size container covers Paper's backdrop, which therefore receives no tap. */}
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} className="absolute inset-0" />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={top}
          pointerEvents="box-none"
          className="flex-1 justify-center"
          style={{ marginLeft: left, marginRight: right }}
        >
          <DialogCard {...cardProps} />
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}
