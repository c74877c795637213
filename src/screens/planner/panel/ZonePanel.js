import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button.js";
import { IconTile } from "../../../components/IconTile.js";
import { InlineAlert } from "../../../components/InlineAlert.js";
import { NumberField } from "../../../components/NumberField.js";
import { Text } from "../../../components/Text.js";
import { useLayout } from "../../../components/useLayout.js";
import { EXCLUSION_CLEARANCE_M, LIMITS, MIN_VERTEX_COUNT } from "../../../planning/limits.js";
import { useFormatter } from "../../../state/useFormatter.js";
import { getShapeHeightM, getShapeVertices } from "../editor/shapes.js";
import { usePlannerState, usePlannerStore } from "../PlannerContext.js";
import { getShapeTitle } from "../useExclusionShapes.js";
import { BlockingErrorAlert } from "./BlockingErrorAlert.js";
import { PanelColumns } from "./PanelColumns.js";
import { ZoneIllustration } from "./ZoneIllustration.js";

const selectIsComplete = ({ editor }) => getShapeVertices(editor.draft, editor.activeShape).length >= MIN_VERTEX_COUNT;
const selectHeightM = ({ editor }) => getShapeHeightM(editor.draft, editor.activeShape);

/** The panel while an exclusion zone or a hole of the boundary is drawn or edited. */
export function ZonePanel() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { dispatch } = usePlannerStore();
  const { isPhone } = useLayout();
  const shape = usePlannerState((state) => state.editor.activeShape);
  const isComplete = usePlannerState(selectIsComplete);
  const heightM = usePlannerState(selectHeightM);
  const clearance = formatQuantity("length", EXCLUSION_CLEARANCE_M);
  return (
    <PanelColumns className="gap-y-3">
      <View className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile icon="hand-left-outline" tone="error" />
          <View className="flex-1">
            <Text variant="heading" role="heading">
              {getShapeTitle(shape, t)}
            </Text>
            <Text variant="caption" className="text-muted">
              {t("planner.zone.clearance", { clearance })}
            </Text>
          </View>
        </View>
        {isComplete && (
          <NumberField
            testID="field-zoneHeightM"
            label={t("planner.zone.height")}
            hint={t("planner.zone.heightHint")}
            quantity="length"
            value={heightM}
            min={LIMITS.zoneHeightM.min}
            max={LIMITS.zoneHeightM.max}
            onChange={(enteredHeightM) => dispatch({ type: "setZoneHeight", heightM: enteredHeightM })}
            onCommit={() => dispatch({ type: "endGesture" })}
          />
        )}
        <InlineAlert
          icon="finger-print-outline"
          message={t(isComplete ? "planner.zone.editHelp" : "planner.zone.drawHelp")}
        />
      </View>
      {!isPhone && <ZoneIllustration />}
    </PanelColumns>
  );
}

/** The footer of ZonePanel. */
export function ZoneFooter() {
  const { t } = useTranslation();
  const { dispatch } = usePlannerStore();
  const isComplete = usePlannerState(selectIsComplete);
  const deleteZone = () => dispatch({ type: "deleteShape" });
  if (!isComplete) return <Button variant="secondary" label={t("common.cancel")} onPress={deleteZone} />;
  return (
    <>
      <BlockingErrorAlert />
      <View className="flex-row gap-2">
        <Button variant="secondary" icon="trash-outline" label={t("common.delete")} onPress={deleteZone} />
        <Button className="flex-1" label={t("common.done")} onPress={() => dispatch({ type: "finishShape" })} />
      </View>
    </>
  );
}
