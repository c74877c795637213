import { cssInterop } from "nativewind";
import { Pressable } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { playTapHaptic } from "./haptics.js";
import { SPRING } from "./theme.js";

const PRESSED_SCALE = 0.97;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every tappable control: a button role, a haptic, and a press scale that obeys reduced motion. */
export function Touchable({ onPress, style, role = "button", ...pressableProps }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      onPress={() => {
        playTapHaptic();
        onPress();
      }}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}

// Resolves `className` before it meets the animated style; NativeWind drops classes that share a view with one.
cssInterop(Touchable, { className: "style" });
