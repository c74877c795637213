import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { SliderField } from "../../components/SliderField.js";
import { useSettings } from "../../state/useSettings.js";
import { useStableCallback } from "../../state/useStableCallback.js";
import { useSaveSettings } from "./useSaveSettings.js";

/**
 * Edits the numeric setting `name` within `limits`. The value is saved when editing ends or the screen closes, never
 * on a keystroke: typing 600 passes through 60, which is in range.
 */
export function SettingSlider({ name, limits: { min, max, step, default: defaultValue }, quantity, label }) {
  const { t } = useTranslation();
  const savedValue = useSettings()[name];
  const saveSettings = useSaveSettings();
  const [draft, setDraft] = useState(null);
  // A tap on the slider's track changes and commits the value before the next render.
  const draftRef = useRef(null);

  function updateDraft(nextDraft) {
    draftRef.current = nextDraft;
    setDraft(nextDraft);
  }

  const commitDraft = useStableCallback(async () => {
    const committedDraft = draftRef.current;
    if (!committedDraft || !(committedDraft.value >= min && committedDraft.value <= max)) return;
    const value = quantity === "percent" ? Math.round(committedDraft.value) : committedDraft.value;
    await saveSettings({ [name]: value });
    if (draftRef.current === committedDraft) updateDraft(null);
  });
  useEffect(() => () => void commitDraft(), [commitDraft]);

  return (
    <SliderField
      label={label}
      error={draft?.value === null ? t("common.notANumber") : undefined}
      quantity={quantity}
      value={draft ? draft.value : (savedValue ?? defaultValue)}
      min={min}
      max={max}
      step={step}
      onChange={(value) => updateDraft({ value })}
      onCommit={commitDraft}
    />
  );
}
