import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { playOutcomeHaptic, playTapHaptic } from "../../components/haptics.js";
import { Icon } from "../../components/Icon.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../components/theme.js";

const HOLD_DURATION_MS = 1000;
/** A gloved or shaking finger may drift this far without cancelling the hold. */
const MAX_DRIFT_DP = 60;
/** The fill reports the time held, so it also runs under reduced motion. */
const FILL_TIMING = { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
const FILL_STYLE = { right: "auto", backgroundColor: colors.emergencyPressed };

/** Calls `onHold` after a press of one second. A shorter press does nothing. */
export function EmergencyLandButton({ onHold, onAccessibilityActivate, disabled }) {
  const { t } = useTranslation();
  const heldFraction = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${heldFraction.get() * 100}%` }));

  function confirmHold() {
    onHold();
    playOutcomeHaptic("error");
  }

  const holdGesture = Gesture.LongPress()
    .withTestId("emergency-land-hold")
    .enabled(!disabled)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_DRIFT_DP)
    .onBegin(() => {
      heldFraction.set(withTiming(1, FILL_TIMING));
      scheduleOnRN(playTapHaptic);
    })
    .onStart(() => scheduleOnRN(confirmHold))
    .onFinalize(() => heldFraction.set(withTiming(0, { duration: 150 })));

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t("flight.emergencyLand")}
        aria-disabled={disabled}
        accessibilityActions={[{ name: "activate", label: t("flight.emergencyLand") }]}
        // TalkBack's double tap sends the "activate" action, and VoiceOver's an accessibility tap.
        onAccessibilityAction={onAccessibilityActivate}
        onAccessibilityTap={onAccessibilityActivate}
        className="mt-1 min-h-[72px] flex-row items-center justify-center gap-3 overflow-hidden rounded-card bg-emergency"
      >
        <Animated.View style={[StyleSheet.absoluteFill, FILL_STYLE, fillStyle]} />
        <Icon name="warning" size={26} color={colors.white} />
        <View className="shrink">
          <Text variant="subheading" maxFontSizeMultiplier={1.3} className="text-white">
            {t("flight.emergencyLand")}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-white">
            {t("flight.holdHint")}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}
