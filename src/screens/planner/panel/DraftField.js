import { useTranslation } from "react-i18next";
import { NumberField } from "../../../components/NumberField.js";
import { SliderField } from "../../../components/SliderField.js";
import { getAltitudeLimits, LIMITS } from "../../../planning/limits.js";
import { addOrbitAim } from "../editor/orbitPatches.js";
import { useDraftField, usePlannerState, usePlannerStore } from "../PlannerContext.js";
import { DRAFT_FIELDS } from "./draftFields.js";

/** The input of one numeric `field` of the draft. A slide, or one visit to its text input, is one undo step. */
export function DraftField({ field, hasSlider = true, ...fieldProps }) {
  const { t } = useTranslation();
  const store = usePlannerStore();
  const value = useDraftField(field);
  const altitudeLimitM = usePlannerState((state) => state.context.altitudeLimitM);
  const { quantity, isOptional, isInteger, aimsOrbit } = DRAFT_FIELDS[field];
  const { min, max, step } = field === "altitudeM" ? getAltitudeLimits(altitudeLimitM) : LIMITS[field];

  function parseValue(enteredValue) {
    if (enteredValue === null) return isOptional ? null : NaN;
    return isInteger ? Math.round(enteredValue) : enteredValue;
  }

  function handleChange(enteredValue) {
    const patch = { [field]: parseValue(enteredValue) };
    store.dispatch({
      type: "change",
      patch: aimsOrbit ? addOrbitAim(store.getState(), patch) : patch,
      gestureKey: field,
    });
  }

  const sharedProps = {
    testID: `field-${field}`,
    label: t(`planner.fields.${field}`),
    quantity,
    value,
    min,
    max,
    onChange: handleChange,
    onCommit: () => store.dispatch({ type: "endGesture" }),
    ...fieldProps,
  };
  if (!hasSlider) return <NumberField {...sharedProps} />;
  return <SliderField step={step} onSlideStart={() => store.dispatch({ type: "startDrag" })} {...sharedProps} />;
}
