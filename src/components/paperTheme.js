import { configureFonts, MD3LightTheme } from "react-native-paper";
import { colors, FONT_FAMILY } from "./theme.js";

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: FONT_FAMILY, fontWeight: "500", letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    error: colors.error,
    background: colors.white,
    surface: colors.white,
    onSurface: colors.ink,
    onSurfaceVariant: colors.muted,
    outline: colors.line,
    inverseSurface: colors.ink,
    inverseOnSurface: colors.white,
    inversePrimary: colors.primaryTint,
    backdrop: colors.scrim,
    elevation: { ...MD3LightTheme.colors.elevation, level2: colors.white, level3: colors.white },
  },
};
