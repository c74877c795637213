import { useTranslation } from "react-i18next";
import { LANGUAGES } from "../i18n/createI18n.js";
import { useSettings, useUpdateSettings } from "../state/useSettings.js";
import { SegmentedControl } from "./SegmentedControl.js";

/** Chooses the app's language, signed in or not. */
export function LanguageControl({ className }) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label={t("common.language")}
      options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
      value={language}
      onChange={(value) => updateSettings({ language: value })}
      className={className}
    />
  );
}
