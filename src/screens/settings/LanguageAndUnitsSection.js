import { useTranslation } from "react-i18next";
import { LanguageControl } from "../../components/LanguageControl.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { useSettings } from "../../state/useSettings.js";
import { SettingsSection } from "./SettingsSection.js";
import { useSaveSettings } from "./useSaveSettings.js";

const UNIT_SYSTEMS = ["metric", "imperial"];

export function LanguageAndUnitsSection() {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <SettingsSection
      icon="language-outline"
      title={t("settings.general.title")}
      description={t("settings.general.help")}
    >
      <LanguageControl />
      <SegmentedControl
        label={t("settings.general.units")}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.general.${value}`) }))}
        value={settings.units}
        onChange={(units) => saveSettings({ units })}
      />
    </SettingsSection>
  );
}
