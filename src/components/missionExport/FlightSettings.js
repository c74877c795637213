import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getCameraSettings } from "../../flight/cameraSettings.js";
import { getEffectiveSpeed } from "../../planning/camera.js";
import { useFormatter } from "../../state/useFormatter.js";
import { Card } from "../Card.js";
import { Icon } from "../Icon.js";
import { Text } from "../Text.js";
import { tones } from "../theme.js";

const SECTION_STYLES = {
  inFile: { icon: "checkmark-circle", color: tones.success.text },
  onController: { icon: "options", color: tones.info.text },
  inLitchi: { icon: "options", color: tones.info.text },
};

/** The settings that each format holds, and those that the pilot must enter because the format cannot hold them. */
const SECTIONS_BY_FORMAT = {
  kmz: { inFile: ["speed", "rthAltitude", "signalLoss"], onController: ["lowBattery", "geofence", "camera"] },
  litchi: {
    inLitchi: ["headingMode", "pathMode", "finishAction", "cruisingSpeed"],
    onController: ["rthAltitude", "signalLoss", "lowBattery", "geofence", "camera"],
  },
};

/** Lists the settings of a flight that is exported in `format`. */
export function FlightSettings({ format, mission, droneModel, profile }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const speed = formatQuantity("speed", getEffectiveSpeed(mission, droneModel).speedMs);
  const values = {
    speed,
    cruisingSpeed: speed,
    rthAltitude: formatQuantity("length", profile.rthAltM),
    signalLoss: t(`common.signalLossActions.${profile.signalLossAction}`),
    lowBattery: formatQuantity("percent", profile.lowBatteryPct),
    geofence: t("missionExport.values.geofence", { distance: formatQuantity("length", profile.maxDistanceM) }),
    camera: t("missionExport.values.camera", getCameraSettings(mission, droneModel)),
    headingMode: t("missionExport.values.headingMode"),
    pathMode: t("missionExport.values.pathMode"),
    finishAction: t("missionExport.values.finishAction"),
  };

  return Object.entries(SECTIONS_BY_FORMAT[format]).map(([section, settingNames]) => (
    <Card key={section} className="pb-1.5 pt-3">
      <View className="flex-row items-center gap-2 pb-2">
        <Icon name={SECTION_STYLES[section].icon} size={20} color={SECTION_STYLES[section].color} />
        <Text variant="label" role="heading" className="shrink font-bold">
          {t(`missionExport.sections.${section}`)}
        </Text>
      </View>
      {settingNames.map((name) => (
        <View
          key={name}
          accessible
          testID={`export-setting-${name}`}
          className="flex-row justify-between gap-4 border-t border-fill py-1.5"
        >
          <Text className="shrink text-muted">{t(`missionExport.settings.${name}`)}</Text>
          <Text variant="label" className="shrink text-right">
            {values[name]}
          </Text>
        </View>
      ))}
    </Card>
  ));
}
