import { BlurView } from "expo-blur";
import { StyleSheet, View } from "react-native";
import { joinClassNames } from "./joinClassNames.js";

/** A light translucent surface over the map. It is opaque enough to read on Android, which cannot blur a map. */
export function FrostedPanel({ className, children, ...viewProps }) {
  return (
    <View className={joinClassNames("overflow-hidden rounded-panel border border-white/70", className)} {...viewProps}>
      <BlurView intensity={40} tint="light" style={StyleSheet.absoluteFill} />
      <View className="absolute inset-0 bg-panel" />
      {children}
    </View>
  );
}
