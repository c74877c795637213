import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { MapInsetsContext } from "../../components/MapInsetsContext.js";
import { Text } from "../../components/Text.js";
import { colors, shadows } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.js";
import { useLayout } from "../../components/useLayout.js";
import { useFlightStore } from "../../state/FlightContext.js";
import { selectIsLive } from "./flightSelectors.js";

/** Keeps the home marker inside the thumbnail, in dp. */
const MAP_INSETS = { top: 8, right: 8, bottom: 8, left: 8 };

/** The thumbnail that swaps with the main view on a tap. Its `children` are the camera when `isCamera`, else the map. */
export function PictureInPicture({ isCamera, onPress, children }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const isLive = useFlightStore(selectIsLive);
  return (
    <Touchable
      aria-label={t(isCamera ? "flight.showCamera" : "flight.showMap")}
      onPress={onPress}
      className={`overflow-hidden rounded-2xl border-2 border-white bg-ink ${isPhone ? "h-[84px] w-28" : "h-[140px] w-[210px]"}`}
      style={shadows.floating}
    >
      <View aria-hidden pointerEvents="none" className={isCamera && !isLive ? "flex-1 opacity-30" : "flex-1"}>
        <MapInsetsContext value={MAP_INSETS}>{children}</MapInsetsContext>
      </View>
      {isCamera && (
        <View className="absolute left-1.5 top-1.5 flex-row items-center gap-1.5 rounded-full bg-overlay px-2 py-0.5">
          <View className={`h-2 w-2 rounded-full ${isLive ? "bg-exclusion" : "bg-outline"}`} />
          <Text variant="caption" maxFontSizeMultiplier={1.1} className="font-bold text-white">
            {t(isLive ? "flight.live" : "flight.notLive")}
          </Text>
        </View>
      )}
      <View className="absolute bottom-1.5 right-1.5 rounded-lg bg-overlay p-1">
        <Icon name="expand" size={14} color={colors.white} />
      </View>
    </Touchable>
  );
}
