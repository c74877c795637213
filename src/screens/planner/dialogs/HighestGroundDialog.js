import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Checkbox } from "../../../components/Checkbox.js";
import { Dialog } from "../../../components/Dialog.js";
import { InlineAlert } from "../../../components/InlineAlert.js";
import { NumberField } from "../../../components/NumberField.js";
import { isWithinLimits, LIMITS } from "../../../planning/limits.js";
import { useLocalMutation } from "../../../state/useLocalQuery.js";
import { useDraftField, usePlannerState, usePlannerStore } from "../PlannerContext.js";

/** Asks for the height of the highest ground. The first answer is the project's; a later one may be the mission's. */
export function HighestGroundDialog({ project, onDismiss }) {
  const { t } = useTranslation();
  const { dispatch } = usePlannerStore();
  const isEditing = usePlannerState((state) => state.isEditing);
  const [heightM, setHeightM] = useState(useDraftField("highestGroundM") ?? project.highestGroundM);
  const [isFirstAnswer] = useState(project.highestGroundM === null);
  const [isForProject, setIsForProject] = useState(isFirstAnswer);
  const update = useLocalMutation(({ projects }, highestGroundM) => projects.update(project.id, { highestGroundM }));
  const { min, max } = LIMITS.highestGroundM;

  function setMissionHeight(highestGroundM) {
    if (isEditing) dispatch({ type: "change", patch: { highestGroundM } });
    onDismiss();
  }

  function applyHeight(answerM) {
    if (isForProject) update.mutate(answerM, { onSuccess: () => setMissionHeight(null) });
    else setMissionHeight(answerM);
  }

  const saveAction = {
    label: t("common.done"),
    disabled: !isWithinLimits(heightM, LIMITS.highestGroundM),
    onPress: () => applyHeight(heightM),
  };
  const levelAction = { label: t("planner.ground.level"), variant: "tinted", onPress: () => applyHeight(0) };

  return (
    <Dialog
      visible
      onDismiss={onDismiss}
      icon="trending-up-outline"
      title={t("planner.ground.question")}
      message={t("planner.ground.help")}
      actions={[
        { ...(heightM === null ? levelAction : saveAction), isLoading: update.isPending },
        { label: t("common.cancel"), variant: "secondary", onPress: onDismiss },
      ]}
    >
      <NumberField
        testID="field-highestGroundM"
        label={t("planner.ground.height")}
        hint={isFirstAnswer ? t("planner.ground.askedOnce") : undefined}
        quantity="length"
        value={heightM}
        min={min}
        max={max}
        onChange={setHeightM}
      />
      {!isFirstAnswer && (
        <Checkbox label={t("planner.ground.forProject")} isChecked={isForProject} onChange={setIsForProject} />
      )}
      {update.isError && <InlineAlert tone="error" message={t("common.saveFailed")} />}
    </Dialog>
  );
}
