import { useTranslation } from "react-i18next";
import { InlineAlert } from "../../../components/InlineAlert.js";
import { usePlannerState, usePlannerStore } from "../PlannerContext.js";

/** Names the selected corner and offers to delete it. */
export function SelectedCornerHint() {
  const { t } = useTranslation();
  const { dispatch } = usePlannerStore();
  const selectedIndex = usePlannerState((state) => (state.isEditing ? state.editor.selectedVertexIndex : null));
  if (selectedIndex === null) return null;
  return (
    <InlineAlert
      testID="editing-hint"
      icon="radio-button-on"
      message={t("planner.map.corner", { number: selectedIndex + 1 })}
      action={{ label: t("common.delete"), onPress: () => dispatch({ type: "deleteSelectedVertex" }) }}
    />
  );
}
