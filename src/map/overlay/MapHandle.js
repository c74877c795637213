import { memo } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { Icon } from "../../components/Icon.js";
import { joinClassNames } from "../../components/joinClassNames.js";
import { colors, shadows } from "../../components/theme.js";
import { MapMarker } from "./MapMarker.js";
import { useHandleGesture } from "./useHandleGesture.js";

const TONE_COLORS = { primary: colors.primary, danger: colors.emergency };
const TARGET_STYLE = { width: 48, height: 48, alignItems: "center", justifyContent: "center" };
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

const Knob = memo(function Knob({ variant, tone, isSelected }) {
  const color = TONE_COLORS[tone];
  if (variant === "midpoint") {
    return (
      <View className="h-[18px] w-[18px] items-center justify-center rounded-full bg-white" style={shadows.floating}>
        <Icon name="add" size={14} color={color} />
      </View>
    );
  }
  return (
    <View
      className={joinClassNames(
        "h-11 w-11 items-center justify-center rounded-full",
        isSelected ? "bg-white/45" : "bg-transparent",
      )}
    >
      <View
        className={joinClassNames(
          "items-center justify-center rounded-full border-[3px] border-white",
          variant === "center" || isSelected ? "h-8 w-8" : "h-6 w-6",
        )}
        style={[shadows.floating, { backgroundColor: color }]}
      >
        {variant === "center" && <Icon name="move" size={18} color={colors.white} />}
      </View>
    </View>
  );
});

/**
 * A 48 dp handle at `point` that follows the finger at once. `variant` is vertex, midpoint or center, and `tone` primary
 * or danger. It calls `onDragStart()`, `onDrag(point)`, `onDragEnd(point)` and `onPress()`.
 */
export function MapHandle({ label, variant = "vertex", tone = "primary", isSelected = false, ...gestureProps }) {
  const { point, onPress, testID } = gestureProps;
  const { gesture, draggedWorld } = useHandleGesture(gestureProps);
  return (
    <MapMarker point={point} draggedWorld={draggedWorld} isTouchable>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          testID={testID}
          role="button"
          aria-label={label}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onPress?.()}
          onAccessibilityTap={() => onPress?.()}
          style={TARGET_STYLE}
        >
          <Knob variant={variant} tone={tone} isSelected={isSelected} />
        </View>
      </GestureDetector>
    </MapMarker>
  );
}
