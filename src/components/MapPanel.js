import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { FrostedPanel } from "./FrostedPanel.js";
import { SPRING } from "./theme.js";

export const SHEET_HANDLE_HEIGHT = 28;
/** A released sheet settles at the height nearest to where its velocity would carry it in this time. */
const FLING_PROJECTION_S = 0.15;

/**
 * A bottom sheet that snaps to `snapHeights[snapIndex]`, where `snapHeights` is `[collapsed, default, expanded]` in dp,
 * or a fixed side panel when `isSheet` is false. One component is both, so that a rotation keeps its children mounted.
 */
export function MapPanel({ isSheet, snapHeights, snapIndex, onSnapIndexChange, children }) {
  const { t } = useTranslation();
  const [isKeyboardShown, setIsKeyboardShown] = useState(false);
  const expandedIndex = snapHeights.length - 1;
  const isExpanded = isKeyboardShown || snapIndex === expandedIndex;
  const snapHeight = snapHeights[isExpanded ? expandedIndex : snapIndex];
  const height = useSharedValue(snapHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: isSheet ? height.get() : "100%" }));

  useEffect(() => {
    height.set(withSpring(snapHeight, SPRING));
  }, [height, snapHeight]);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setIsKeyboardShown(true)),
      Keyboard.addListener("keyboardDidHide", () => setIsKeyboardShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  const dragGesture = Gesture.Pan()
    .enabled(!isKeyboardShown)
    .activeOffsetY([-6, 6])
    .onChange((event) => height.set(clamp(height.get() - event.changeY, snapHeights[0], snapHeights[expandedIndex])))
    .onEnd((event) => {
      const projectedHeight = height.get() - event.velocityY * FLING_PROJECTION_S;
      const distances = snapHeights.map((candidateHeight) => Math.abs(candidateHeight - projectedHeight));
      const nearestIndex = distances.indexOf(Math.min(...distances));
      height.set(withSpring(snapHeights[nearestIndex], SPRING));
      scheduleOnRN(onSnapIndexChange, nearestIndex);
    });

  return (
    <Animated.View style={heightStyle}>
      <FrostedPanel
        className={isSheet ? "flex-1 rounded-b-none border-b-0" : "flex-1"}
        style={{ paddingTop: isSheet ? SHEET_HANDLE_HEIGHT : 16 }}
      >
        {children}
      </FrostedPanel>
      {isSheet && (
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="absolute inset-x-0 -top-5 h-12">
            <Pressable
              role="button"
              aria-label={t(isExpanded ? "common.collapsePanel" : "common.expandPanel")}
              onPress={() => onSnapIndexChange(isExpanded ? 1 : snapIndex + 1)}
              className="flex-1 items-center justify-end pb-3"
            >
              <View className="h-[5px] w-10 rounded-full bg-outline" />
            </Pressable>
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}
