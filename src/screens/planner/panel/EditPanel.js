import { memo } from "react";
import { useTranslation } from "react-i18next";
import { OptionRow } from "../../../components/OptionRow.js";
import { SegmentedControl } from "../../../components/SegmentedControl.js";
import { useLayout } from "../../../components/useLayout.js";
import { getModePatch } from "../../../planning/presets.js";
import { describeCamera } from "../describeCamera.js";
import { selectDroneModel } from "../editor/selectors.js";
import { useDraftField, usePlannerState, usePlannerStore } from "../PlannerContext.js";
import { AdvancedSettings } from "./AdvancedSettings.js";
import { DraftField } from "./DraftField.js";
import { PanelColumns } from "./PanelColumns.js";
import { HighestGroundPrompt, PlanWarnings } from "./PlanWarnings.js";
import { ZoneList } from "./ZoneList.js";

const MODE_ICONS = { grid: "reorder-four-outline", doubleGrid: "grid-outline", orbit: "sync-outline" };
const RADIUS_SLIDER_MAX_M = 200;

function ObjectHeightField() {
  const { t } = useTranslation();
  const isUnanswered = usePlannerState((state) => state.editor.draft.objectHeightM === null);
  return (
    <DraftField
      field="objectHeightM"
      hasSlider={false}
      hint={isUnanswered ? t("planner.objectHeightQuestion") : undefined}
    />
  );
}

/** The controls of edit mode. */
export const EditPanel = memo(function EditPanel({ onOpenDialog }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const store = usePlannerStore();
  const mode = useDraftField("mode");
  const droneModel = usePlannerState(selectDroneModel);

  function changeMode(nextMode) {
    if (nextMode === mode) return;
    const { editor, context } = store.getState();
    store.dispatch({ type: "replaceArea", patch: getModePatch(editor.draft, nextMode, droneModel, context) });
  }

  // A phone's sheet shows few rows at first, and the sliders are changed more often than the model.
  const droneModelRow = (
    <OptionRow
      testID="drone-model"
      icon="camera-outline"
      title={droneModel?.name ?? t("planner.drone.title")}
      description={droneModel && describeCamera(droneModel, t)}
      onPress={() => onOpenDialog("droneModel")}
    />
  );

  return (
    <>
      <PanelColumns className="items-center gap-y-3">
        <SegmentedControl
          label={t("planner.fields.mode")}
          options={Object.entries(MODE_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`common.modes.${value}`),
          }))}
          value={mode}
          onChange={changeMode}
          disabled={!droneModel}
        />
        {!(isNarrow && droneModel) && droneModelRow}
      </PanelColumns>
      {droneModel && (
        <>
          <PanelColumns className="gap-y-0.5">
            {mode === "orbit" && <ObjectHeightField />}
            {mode === "orbit" && <DraftField field="radiusM" sliderMax={RADIUS_SLIDER_MAX_M} />}
            <DraftField field="altitudeM" />
            <DraftField field="frontOverlapPct" />
            <DraftField field="sideOverlapPct" />
            <DraftField field="gimbalPitchDeg" />
            <DraftField field="speedMs" sliderMax={droneModel.maxSpeedMs} />
          </PanelColumns>
          <PlanWarnings />
          {isNarrow && droneModelRow}
          <AdvancedSettings />
          <HighestGroundPrompt onPress={() => onOpenDialog("highestGround")} />
          <ZoneList />
        </>
      )}
    </>
  );
});
