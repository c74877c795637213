import { memo } from "react";
import { View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { Text } from "../../components/Text.js";
import { colors, shadows } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.js";
import { MAX_LABEL_FONT_SCALE } from "./labelSize.js";
import { MapMarker } from "./MapMarker.js";

const TONE_COLORS = {
  primary: colors.primary,
  success: colors.success,
  warning: colors.warning,
  danger: colors.emergency,
  dark: colors.ink,
  home: colors.home,
};

const Pill = memo(function Pill({ text, icon, tone, label }) {
  return (
    <View
      accessible
      role={label ? "img" : undefined}
      aria-label={label}
      className="min-h-[26px] flex-row items-center justify-center gap-1 rounded-[9px] border-[1.5px] border-white px-2"
      style={[shadows.floating, { backgroundColor: TONE_COLORS[tone] }]}
    >
      {icon && <Icon name={icon} size={15} color={colors.white} />}
      {text ? (
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          className="shrink font-bold text-white"
        >
          {text}
        </Text>
      ) : null}
    </View>
  );
});

/** The dot that marks `point` when its MapLabel lies beside it. */
export function MapLabelAnchor({ point, tone }) {
  return (
    <MapMarker point={point}>
      <View className="h-3 w-3 rounded-full border-2 border-white" style={{ backgroundColor: TONE_COLORS[tone] }} />
    </MapMarker>
  );
}

/** A coloured pill with `text` or `icon` at `point`. `label` replaces the text for screen readers. */
export function MapLabel({ point, offset, text, icon, tone = "primary", label, onPress }) {
  const pill = <Pill text={text} icon={icon} tone={tone} label={onPress ? undefined : label} />;
  return (
    <MapMarker point={point} offset={offset} isTouchable={Boolean(onPress)}>
      {onPress ? (
        <Touchable
          aria-label={label ?? text}
          onPress={onPress}
          className="min-h-12 min-w-12 items-center justify-center"
        >
          {pill}
        </Touchable>
      ) : (
        pill
      )}
    </MapMarker>
  );
}
