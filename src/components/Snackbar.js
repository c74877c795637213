import { createContext, useCallback, useContext, useState } from "react";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radii } from "./theme.js";
import { useLayout } from "./useLayout.js";

const SnackbarContext = createContext(null);
const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 8000;

/** Hosts the app's one snackbar. It shows at the top, where it cannot cover a screen's pinned buttons. */
export function SnackbarProvider({ children }) {
  const [notice, setNotice] = useState(null);
  const showSnackbar = useCallback(
    (message, action) => setNotice((previous) => ({ id: (previous?.id ?? 0) + 1, message, action })),
    [],
  );
  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {notice && <SnackbarNotice key={notice.id} notice={notice} onDismiss={() => setNotice(null)} />}
    </SnackbarContext>
  );
}

function SnackbarNotice({ notice, onDismiss }) {
  const { top } = useSafeAreaInsets();
  const { isShort } = useLayout();
  return (
    <Snackbar
      visible
      onDismiss={onDismiss}
      duration={notice.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      action={notice.action}
      wrapperStyle={{ top: top + (isShort ? 4 : 72), bottom: "auto", alignItems: "center" }}
      style={{ borderRadius: radii.button, width: "92%", maxWidth: 420 }}
    >
      {notice.message}
    </Snackbar>
  );
}

/** Returns `showSnackbar(message, action?)`, where `action` is `{ label, onPress }`. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}
