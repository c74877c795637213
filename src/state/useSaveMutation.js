import { useTranslation } from "react-i18next";
import { useSnackbar } from "../components/Snackbar.js";
import { useLocalMutation } from "./useLocalQuery.js";

/** A `useLocalMutation` that tells the user when the write fails. */
export function useSaveMutation(write, options) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useLocalMutation(write, { onError: () => showSnackbar(t("common.saveFailed")), ...options });
}
