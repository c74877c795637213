import { View } from "react-native";
import { colors } from "./theme.js";

export const THUMB_SIZE_DP = 28;

const TRACK_STYLE = { height: 6, borderRadius: 3 };
const THUMB_STYLE = {
  width: THUMB_SIZE_DP,
  height: THUMB_SIZE_DP,
  borderRadius: THUMB_SIZE_DP / 2,
  borderWidth: 1,
  borderColor: colors.line,
  backgroundColor: colors.white,
  boxShadow: "0 2px 6px rgba(0,0,0,0.28)",
  // The thumb covers the rounded inner ends of both parts of the track.
  marginHorizontal: -4,
  zIndex: 1,
};

/** Draws a slider's track and thumb at `fraction` (0 to 1) of its parent's width. It takes no touches. */
export function SliderTrack({ fraction, disabled }) {
  const fillColor = disabled ? colors.outline : colors.primary;
  return (
    <View pointerEvents="none" className="absolute inset-0 flex-row items-center">
      <View
        testID="slider-fill"
        style={[TRACK_STYLE, { flexGrow: fraction, flexBasis: 4, backgroundColor: fillColor }]}
      />
      <View style={THUMB_STYLE} />
      <View style={[TRACK_STYLE, { flexGrow: 1 - fraction, flexBasis: 4, backgroundColor: colors.line }]} />
    </View>
  );
}
