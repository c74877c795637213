import { Asset } from "expo-asset";
import { FONT_FAMILY } from "../../src/components/theme.js";

const FONT_ASSETS_BY_WEIGHT = {
  500: require("../../assets/fonts/Inter-Medium.ttf"),
  600: require("../../assets/fonts/Inter-SemiBold.ttf"),
  700: require("../../assets/fonts/Inter-Bold.ttf"),
  800: require("../../assets/fonts/Inter-ExtraBold.ttf"),
};

/** Registers the fonts that a native build embeds. */
export function loadFonts() {
  for (const [weight, asset] of Object.entries(FONT_ASSETS_BY_WEIGHT)) {
    document.fonts.add(new FontFace(FONT_FAMILY, `url("${Asset.fromModule(asset).uri}")`, { weight }));
  }
  // Selects the Simplified Chinese forms of the glyphs that Inter lacks.
  document.documentElement.lang = "zh-Hans";
}
