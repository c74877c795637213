import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button.js";
import { Disclosure } from "../../../components/Disclosure.js";
import { NumberField } from "../../../components/NumberField.js";
import { ProgressBar } from "../../../components/ProgressBar.js";
import { useSnackbar } from "../../../components/Snackbar.js";
import { getAltitudeForGsd, getGsdCm } from "../../../planning/camera.js";
import { getAltitudeLimits } from "../../../planning/limits.js";
import { useFormatter } from "../../../state/useFormatter.js";
import { selectDroneModel, selectIsOrbit, selectIsRoutable, selectProjection } from "../editor/selectors.js";
import { useDraftField, usePlannerState, usePlannerStore } from "../PlannerContext.js";
import { useFastestDirection } from "../useFastestDirection.js";
import { DraftField } from "./DraftField.js";

const ADVANCED_FIELDS = ["lineDirectionDeg", "marginM", "orbitRingCount"];
const DIRECTION_SLIDER_MAX_DEG = 180;
const MARGIN_SLIDER_MAX_M = 50;

function TargetGsdField() {
  const { t } = useTranslation();
  const { dispatch } = usePlannerStore();
  const droneModel = usePlannerState(selectDroneModel);
  const altitudeM = useDraftField("altitudeM");
  const limits = getAltitudeLimits(usePlannerState((state) => state.context.altitudeLimitM));
  // The altitude is rounded, so its own GSD would replace the typed one at each keystroke.
  const [target, setTarget] = useState(null);
  const isTargetCurrent = target?.droneModel === droneModel && Object.is(target.altitudeM, altitudeM);

  function changeTarget(gsdCm) {
    const targetAltitudeM = gsdCm === null ? NaN : getAltitudeForGsd(droneModel, gsdCm);
    setTarget({ gsdCm, droneModel, altitudeM: targetAltitudeM });
    dispatch({ type: "change", patch: { altitudeM: targetAltitudeM }, gestureKey: "targetGsd" });
  }

  return (
    <NumberField
      testID="field-targetGsd"
      label={t("planner.fields.targetGsd")}
      hint={t("planner.advanced.targetGsdHint")}
      quantity="gsd"
      value={isTargetCurrent ? target.gsdCm : getGsdCm(droneModel, altitudeM)}
      min={getGsdCm(droneModel, limits.min)}
      max={getGsdCm(droneModel, limits.max)}
      onChange={changeTarget}
      onCommit={() => dispatch({ type: "endGesture" })}
    />
  );
}

function LineDirectionFields() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const showSnackbar = useSnackbar();
  const store = usePlannerStore();
  const isRoutable = usePlannerState(selectIsRoutable);
  const isAutomatic = usePlannerState((state) => state.editor.draft.lineDirectionDeg === null);
  const { startSearch, fraction } = useFastestDirection(applyFastestDirection);
  const isSearching = fraction !== null;
  const setDirection = (lineDirectionDeg) => store.dispatch({ type: "change", patch: { lineDirectionDeg } });

  function applyFastestDirection(directionDeg) {
    setDirection(directionDeg);
    const direction = formatQuantity("angle", directionDeg);
    showSnackbar(
      t(directionDeg === null ? "planner.advanced.edgeIsFastest" : "planner.advanced.fastestFound", { direction }),
    );
  }

  return (
    <View className="gap-2 pb-1">
      <DraftField
        field="lineDirectionDeg"
        sliderMax={DIRECTION_SLIDER_MAX_DEG}
        placeholder={t("planner.advanced.automatic")}
        hint={isRoutable ? undefined : t("planner.advanced.fastestUnavailable")}
      />
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant={isAutomatic ? "tinted" : "secondary"}
          icon={isAutomatic ? "checkmark" : undefined}
          className="flex-1 px-2"
          label={t("planner.advanced.longestEdge")}
          onPress={() => setDirection(null)}
        />
        <Button
          isCompact
          variant="secondary"
          icon="flash-outline"
          className="flex-1 px-2"
          label={t("planner.advanced.fastest")}
          disabled={!isRoutable}
          isLoading={isSearching}
          onPress={startSearch}
        />
      </View>
      {isSearching && <ProgressBar label={t("planner.advanced.searching")} fraction={fraction} />}
    </View>
  );
}

function OrbitRingField() {
  const { t } = useTranslation();
  const ringCount = usePlannerState((state) => selectProjection(state)?.lineCount);
  return (
    <DraftField
      field="orbitRingCount"
      hasSlider={false}
      placeholder={ringCount ? String(ringCount) : t("planner.advanced.automatic")}
      hint={t("planner.advanced.ringsHint")}
    />
  );
}

/** The planner's one disclosure. It opens by itself when one of its fields is invalid. */
export function AdvancedSettings() {
  const { t } = useTranslation();
  const isOrbit = usePlannerState(selectIsOrbit);
  const hasError = usePlannerState((state) => state.errors.some((error) => ADVANCED_FIELDS.includes(error.field)));
  return (
    <Disclosure
      title={t(isOrbit ? "planner.advanced.orbitTitle" : "planner.advanced.gridTitle")}
      isForcedOpen={hasError}
    >
      <TargetGsdField />
      {isOrbit ? (
        <OrbitRingField />
      ) : (
        <>
          <LineDirectionFields />
          <DraftField field="marginM" sliderMax={MARGIN_SLIDER_MAX_M} hint={t("planner.advanced.marginHint")} />
        </>
      )}
    </Disclosure>
  );
}
