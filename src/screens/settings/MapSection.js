import { useState } from "react";
import { useTranslation } from "react-i18next";
import { InlineAlert } from "../../components/InlineAlert.js";
import { OptionRow } from "../../components/OptionRow.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { Text } from "../../components/Text.js";
import { useImagerySource } from "../../map/tiles/useImagerySource.js";
import { useServices } from "../../state/ServicesContext.js";
import { useSettings } from "../../state/useSettings.js";
import { ImagerySourceDialog } from "./ImagerySourceDialog.js";
import { SettingsSection } from "./SettingsSection.js";
import { useSaveSettings } from "./useSaveSettings.js";

const MAP_PROVIDERS = ["google", "tiles"];

export function MapSection() {
  const { t } = useTranslation();
  const { GoogleMap } = useServices();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const { urlTemplate, attribution } = useImagerySource();
  const [isEditing, setIsEditing] = useState(false);
  const origin = settings.tileUrlTemplate ? "custom" : "builtIn";

  return (
    <SettingsSection icon="map-outline" title={t("settings.map.title")} description={t("settings.map.help")}>
      {GoogleMap && (
        <SegmentedControl
          label={t("settings.map.provider")}
          options={MAP_PROVIDERS.map((value) => ({ value, label: t(`settings.map.providers.${value}`) }))}
          value={settings.mapProvider}
          onChange={(mapProvider) => saveSettings({ mapProvider })}
        />
      )}
      <OptionRow
        icon="globe-outline"
        title={t("settings.imagery.title")}
        description={urlTemplate ? t(`settings.imagery.${origin}`, { attribution }) : t("settings.imagery.notSet")}
        onPress={() => setIsEditing(true)}
        className="bg-canvas"
      />
      {urlTemplate ? (
        <Text variant="caption" className="text-muted">
          {t(`settings.map.providerHelp.${GoogleMap ? settings.mapProvider : "withoutGoogle"}`)}
        </Text>
      ) : (
        <InlineAlert tone="warning" message={t("settings.imagery.notSetHelp")} />
      )}
      {isEditing && <ImagerySourceDialog onDismiss={() => setIsEditing(false)} />}
    </SettingsSection>
  );
}
