import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../state/AccountContext.js";
import { ConfirmDialog } from "./ConfirmDialog.js";
import { useSnackbar } from "./Snackbar.js";

/**
 * Deletes a row of `repositoryName` ("projects" or "missions") after a confirmation that shows `message`, then
 * offers Undo. Render `deleteDialog` and call `requestDelete({ id, name })`.
 */
export function useSoftDelete(repositoryName, message) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const repository = useAccount().repositories[repositoryName];
  const [row, requestDelete] = useState(null);
  const showFailure = () => showSnackbar(t("common.saveFailed"));

  function deleteRow() {
    requestDelete(null);
    const undoAction = { label: t("common.undo"), onPress: () => repository.restore(row.id).catch(showFailure) };
    repository
      .remove(row.id)
      .then(() => showSnackbar(t("projects.deleted", { name: row.name }), undoAction), showFailure);
  }

  const deleteDialog = row && (
    <ConfirmDialog
      visible
      isDestructive
      title={t("projects.deleteTitle", { name: row.name })}
      message={message}
      confirmLabel={t("common.delete")}
      onConfirm={deleteRow}
      onDismiss={() => requestDelete(null)}
    />
  );
  return { deleteDialog, requestDelete };
}
