import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { InlineAlert } from "../../components/InlineAlert.js";
import { LIMITS } from "../../planning/limits.js";
import { useFormatter } from "../../state/useFormatter.js";
import { useSettings } from "../../state/useSettings.js";
import { SettingSlider } from "./SettingSlider.js";
import { SettingsSection } from "./SettingsSection.js";
import { useSaveSettings } from "./useSaveSettings.js";

export function OverlapSection() {
  const { t } = useTranslation();
  const { defaultFrontOverlapPct, defaultSideOverlapPct } = useSettings();
  const saveSettings = useSaveSettings();
  const isCustom = defaultFrontOverlapPct !== null || defaultSideOverlapPct !== null;
  const restorePresets = () => saveSettings({ defaultFrontOverlapPct: null, defaultSideOverlapPct: null });
  return (
    <SettingsSection icon="copy-outline" title={t("settings.overlap.title")} description={t("settings.overlap.help")}>
      <View>
        <SettingSlider
          name="defaultFrontOverlapPct"
          limits={LIMITS.frontOverlapPct}
          quantity="percent"
          label={t("settings.overlap.front")}
        />
        <SettingSlider
          name="defaultSideOverlapPct"
          limits={LIMITS.sideOverlapPct}
          quantity="percent"
          label={t("settings.overlap.side")}
        />
      </View>
      <InlineAlert
        tone={isCustom ? "info" : "neutral"}
        icon="information-circle-outline"
        message={t(isCustom ? "settings.overlap.custom" : "settings.overlap.presets")}
        action={isCustom && { label: t("settings.overlap.restorePresets"), onPress: restorePresets }}
      />
    </SettingsSection>
  );
}

export function AltitudeLimitSection() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { altitudeLimitM } = useSettings();
  const saveSettings = useSaveSettings();
  const defaultLimitM = LIMITS.altitudeLimitM.default;
  const limit = formatQuantity("length", defaultLimitM);
  return (
    <SettingsSection
      icon="arrow-up-circle-outline"
      title={t("settings.altitude.title")}
      description={t("settings.altitude.help")}
    >
      <SettingSlider
        name="altitudeLimitM"
        limits={LIMITS.altitudeLimitM}
        quantity="length"
        label={t("settings.altitude.limit")}
      />
      {altitudeLimitM > defaultLimitM && (
        <InlineAlert
          tone="warning"
          message={t("settings.altitude.warning", { limit })}
          action={{
            label: t("settings.altitude.restore"),
            onPress: () => saveSettings({ altitudeLimitM: defaultLimitM }),
          }}
        />
      )}
    </SettingsSection>
  );
}
