import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../components/Dialog.js";
import { TextField } from "../../components/TextField.js";
import { useSaveMutation } from "../../state/useSaveMutation.js";
import { getProjectNameError } from "../projectForm/projectFields.js";

export function RenameProjectDialog({ project, onDismiss }) {
  const { t } = useTranslation();
  const [name, setName] = useState(project.name);
  const nameError = getProjectNameError(name, t);
  const rename = useSaveMutation(({ projects }) => projects.update(project.id, { name: name.trim() }), {
    onSuccess: onDismiss,
  });
  const submitName = () => !nameError && rename.mutate();

  return (
    <Dialog
      visible
      onDismiss={onDismiss}
      icon="pencil"
      title={t("projects.renameTitle")}
      actions={[
        { label: t("common.save"), disabled: Boolean(nameError), isLoading: rename.isPending, onPress: submitName },
        { label: t("common.cancel"), variant: "secondary", onPress: onDismiss },
      ]}
    >
      <TextField
        label={t("projects.form.name")}
        value={name}
        onChangeText={setName}
        error={nameError}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
