import { useTranslation } from "react-i18next";
import { Dialog } from "../../../components/Dialog.js";
import { InlineAlert } from "../../../components/InlineAlert.js";
import { useLeaveGuard } from "../../../navigation/useDiscardGuard.js";
import { selectBlockingError, selectHasSavedRoute, selectHasUnsavedChanges } from "../editor/selectors.js";
import { usePlannerState } from "../PlannerContext.js";
import { useSaveMission } from "../useSaveMission.js";

function selectMessageName(state) {
  if (selectBlockingError(state) === null) return "valid";
  return selectHasSavedRoute(state) ? "unfinishedEdit" : "unfinished";
}

/** Asks what to do with unsaved edits when the user leaves the planner. An invalid plan can be kept as a draft. */
export function LeaveDialog() {
  const { t } = useTranslation();
  const { isBlocking, stay, leave } = useLeaveGuard(usePlannerState(selectHasUnsavedChanges));
  const { saveMission, saveUnfinishedMission, isSaving, saveError } = useSaveMission();
  const messageName = usePlannerState(selectMessageName);
  const saveAction =
    messageName === "valid"
      ? { label: t("planner.leave.save"), onPress: () => saveMission(leave) }
      : { label: t("planner.leave.saveDraft"), onPress: () => saveUnfinishedMission(leave) };
  return (
    <Dialog
      visible={isBlocking}
      onDismiss={isSaving ? undefined : stay}
      icon="create-outline"
      title={t("planner.leave.title")}
      message={t(`planner.leave.${messageName}`)}
      actions={[
        { ...saveAction, isLoading: isSaving },
        { label: t("common.discard"), variant: "secondary", icon: "trash-outline", disabled: isSaving, onPress: leave },
        { label: t("common.keepEditing"), variant: "plain", disabled: isSaving, onPress: stay },
      ]}
    >
      {saveError ? <InlineAlert tone="error" message={saveError} /> : null}
    </Dialog>
  );
}
