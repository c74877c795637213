import { useTranslation } from "react-i18next";
import { useSnackbar } from "../../components/Snackbar.js";
import { useUpdateSettings } from "../../state/useSettings.js";

/** Returns `saveSettings(changes)`, which reports a failure to the user and resolves to whether it saved. */
export function useSaveSettings() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const showSnackbar = useSnackbar();
  return async function saveSettings(changes) {
    try {
      await updateSettings(changes);
      return true;
    } catch {
      showSnackbar(t("common.saveFailed"));
      return false;
    }
  };
}
