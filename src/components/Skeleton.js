import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { joinClassNames } from "./joinClassNames.js";
import { useHasElapsed } from "./useHasElapsed.js";

/** Most loads end sooner. A skeleton would only flash, and delay their content. */
export const SKELETON_DELAY_MS = 200;
const PULSE_MIN_OPACITY = 0.55;
const PULSE_DURATION_MS = 900;

function PulsingShapes({ className, children }) {
  const { t } = useTranslation();
  const label = t("common.loading");
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className={joinClassNames("grow overflow-hidden", className)}
    >
      <View className="absolute inset-x-0 top-0">
        <Animated.View style={pulseStyle}>{children}</Animated.View>
      </View>
    </View>
  );
}

/**
 * Shows `children`, the shapes of content that is slow to load, clipped to the free height. They pulse unless the
 * system asks for reduced motion, and a screen reader announces them as "Loading…".
 */
export function Skeleton(props) {
  return useHasElapsed(SKELETON_DELAY_MS) ? <PulsingShapes {...props} /> : null;
}

/** A grey shape for a text or chart in a Skeleton. `className` sets its size. */
export function SkeletonBlock({ className }) {
  return <View className={joinClassNames("rounded-full bg-fill", className)} />;
}
