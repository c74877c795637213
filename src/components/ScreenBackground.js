import { LinearGradient } from "expo-linear-gradient";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BACKGROUND_GRADIENT } from "./theme.js";

/** The gradient behind a screen without a map. Keeps `children` clear of the system bars and the keyboard. */
export function ScreenBackground({ children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <LinearGradient
        colors={BACKGROUND_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View
        className="flex-1"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
