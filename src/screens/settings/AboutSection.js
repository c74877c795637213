import { useState } from "react";
import { useTranslation } from "react-i18next";
import { OptionRow } from "../../components/OptionRow.js";
import { useServices } from "../../state/ServicesContext.js";
import { CreditsDialog } from "./CreditsDialog.js";
import { SettingsSection } from "./SettingsSection.js";

export function AboutSection() {
  const { t } = useTranslation();
  const { appVersion } = useServices().config;
  const [showsCredits, setShowsCredits] = useState(false);
  return (
    <SettingsSection
      icon="information-circle-outline"
      title={t("settings.about.title")}
      description={t("settings.about.version", { version: appVersion })}
    >
      <OptionRow
        icon="ribbon-outline"
        title={t("settings.credits.title")}
        description={t("settings.credits.help")}
        onPress={() => setShowsCredits(true)}
        className="bg-canvas"
      />
      {showsCredits && <CreditsDialog onDismiss={() => setShowsCredits(false)} />}
    </SettingsSection>
  );
}
