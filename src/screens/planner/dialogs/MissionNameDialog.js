import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../../components/Dialog.js";
import { TextField } from "../../../components/TextField.js";
import { MAX_MISSION_NAME_LENGTH } from "../../../utils/missionNames.js";
import { useDraftField, usePlannerStore } from "../PlannerContext.js";

/** Changes the draft's name. */
export function MissionNameDialog({ onDismiss }) {
  const { t } = useTranslation();
  const { dispatch } = usePlannerStore();
  const [text, setText] = useState(useDraftField("name"));
  const name = text.trim();

  function applyName() {
    if (name === "") return;
    dispatch({ type: "change", patch: { name } });
    onDismiss();
  }

  return (
    <Dialog
      visible
      onDismiss={onDismiss}
      icon="pencil"
      title={t("planner.rename")}
      actions={[
        { label: t("common.done"), disabled: name === "", onPress: applyName },
        { label: t("common.cancel"), variant: "secondary", onPress: onDismiss },
      ]}
    >
      <TextField
        label={t("planner.fields.name")}
        value={text}
        onChangeText={setText}
        onSubmitEditing={applyName}
        error={name === "" ? t("planner.errors.nameRequired") : undefined}
        maxLength={MAX_MISSION_NAME_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
