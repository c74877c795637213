import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { joinClassNames } from "../../components/joinClassNames.js";
import { colors, shadows } from "../../components/theme.js";
import { MapLabel } from "./MapLabel.js";
import { MapMarker } from "./MapMarker.js";

/** Ionicons' "navigate" arrow points north-east. */
const ARROW_HEADING_DEG = 45;

/** The take-off point. */
export function HomeMarker({ point }) {
  const { t } = useTranslation();
  return <MapLabel point={point} tone="home" text={t("map.markers.homeLetter")} label={t("map.markers.home")} />;
}

/** The drone, turned to `headingDeg`. It is grey while its position `isStale`. */
export function DroneMarker({ point, headingDeg, isStale = false }) {
  const { t } = useTranslation();
  return (
    <MapMarker point={point}>
      <View
        accessible
        testID="drone-marker"
        role="img"
        aria-label={t(isStale ? "map.markers.staleDrone" : "map.markers.drone")}
        className={joinClassNames(
          "h-10 w-10 items-center justify-center rounded-full border-[3px] border-white",
          isStale ? "bg-muted" : "bg-primary",
        )}
        style={shadows.floating}
      >
        <View
          className="pr-0.5 pt-0.5"
          style={{ transform: [{ rotate: `${(headingDeg ?? 0) - ARROW_HEADING_DEG}deg` }] }}
        >
          <Icon name="navigate" size={20} color={colors.white} />
        </View>
      </View>
    </MapMarker>
  );
}

/** The position of the device. */
export function OperatorMarker({ point }) {
  const { t } = useTranslation();
  return (
    <MapMarker point={point}>
      <View
        accessible
        role="img"
        aria-label={t("map.markers.operator")}
        className="h-12 w-12 items-center justify-center rounded-full bg-boundary/35"
      >
        <View className="h-7 w-7 items-center justify-center rounded-full bg-white" style={shadows.floating}>
          <Icon name="person" size={16} color={colors.primary} />
        </View>
      </View>
    </MapMarker>
  );
}

/** A pin whose tip is at the centre of its own box. */
export function SitePin() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("map.markers.site")} className="h-24 items-center">
      <View
        className="h-9 w-9 items-center justify-center rounded-full border-[3px] border-white bg-primary"
        style={shadows.floating}
      >
        <Icon name="flag" size={16} color={colors.white} />
      </View>
      <View className="h-3 w-[3px] rounded-b-full bg-white" />
    </View>
  );
}

/** A project's site. */
export function SiteMarker({ point }) {
  return (
    <MapMarker point={point}>
      <SitePin />
    </MapMarker>
  );
}
