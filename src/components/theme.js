/** Design tokens, read by Tailwind, Paper and the map. In a class name, `primaryTint` is `primary-tint`. */
export const colors = {
  ink: "#1C1C1E",
  muted: "#5B5B63",
  white: "#FFFFFF",
  canvas: "#F2F2F7",
  panel: "rgba(244,245,248,0.93)",
  fill: "rgba(60,60,67,0.08)",
  line: "#D9DAE0",
  outline: "#85858D",
  overlay: "rgba(20,22,26,0.76)",
  onOverlay: "#E4E5EA",
  scrim: "rgba(20,22,26,0.5)",
  primary: "#2563EB",
  primaryText: "#1D4ED8",
  primaryTint: "#E3ECFE",
  planned: "#8391B2",
  success: "#17703A",
  successTint: "#DFF6E5",
  successBar: "#22A04B",
  warning: "#8A4B00",
  warningTint: "#FFF1D6",
  warningBar: "#F59E0B",
  error: "#C0231A",
  errorTint: "#FFE3E1",
  returnHome: "#FFB340",
  emergency: "#D92D20",
  emergencyPressed: "#8F1710",
  boundary: "#3B82F6",
  routePlanned: "#FFFFFF",
  routeFlown: "#34D399",
  home: "#5856D6",
  exclusion: "#FF453A",
  footprint: "#FBBF24",
  coverageGood: "#34D399",
  coverageLow: "#FF9500",
  coverageNone: "#FF453A",
  mapBlank: "#2B3340",
  mapGrid: "#3E4859",
};

export const BACKGROUND_GRADIENT = ["#E8F0FE", colors.canvas, "#ECEBFA"];
export const HERO_GRADIENT = ["#16264F", "#0C1326"];

/** Corner radii in dp. */
export const radii = { panel: 24, card: 20, button: 14, alert: 12 };

export const FONT_FAMILY = "Inter";

/** Type scale in dp. */
export const textStyles = {
  display: { fontSize: 44, lineHeight: 50 },
  title: { fontSize: 32, lineHeight: 38 },
  metric: { fontSize: 24, lineHeight: 30 },
  heading: { fontSize: 20, lineHeight: 26 },
  subheading: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
};

export const shadows = {
  card: { boxShadow: "0 4px 16px rgba(40,48,90,0.07)" },
  floating: { boxShadow: "0 6px 24px rgba(0,0,0,0.18)" },
  glow: { boxShadow: "0 4px 12px rgba(37,99,235,0.28)" },
};

export const SPRING = { damping: 20, stiffness: 260, mass: 0.7 };

/** The colours and icon of each status tone. `text` has a contrast of 4.5:1 or more on `tint` and with white. */
export const tones = {
  info: { text: colors.primaryText, tint: colors.primaryTint, bar: colors.primary, icon: "information-circle" },
  success: { text: colors.success, tint: colors.successTint, bar: colors.successBar, icon: "checkmark-circle" },
  warning: { text: colors.warning, tint: colors.warningTint, bar: colors.warningBar, icon: "warning" },
  error: { text: colors.error, tint: colors.errorTint, bar: colors.emergency, icon: "alert-circle" },
  neutral: { text: colors.muted, tint: "#ECECF1", bar: colors.outline, icon: "ellipse" },
};
