import { colors } from "../components/theme.js";

/** Returns the six-digit hex `color` with `opacity` from 0 to 1. */
export function withOpacity(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}

const createGlowStyle = (color, fillOpacity) => ({
  stroke: color,
  width: 3.5,
  fill: withOpacity(color, fillOpacity),
  halo: { color: withOpacity(color, 0.28), extraWidth: 7 },
});
const DARK_CASING = { color: withOpacity(colors.ink, 0.42), extraWidth: 2 };

/**
 * How both maps draw each kind of shape. Lengths are dp. `halo` is a wider stroke under the line: a glow, or a dark
 * casing that keeps a light line visible on light ground. `thinsWhenDense` lets the imagery show between close lines.
 */
export const SHAPE_STYLES = {
  boundary: createGlowStyle(colors.boundary, 0.14),
  invalid: createGlowStyle(colors.exclusion, 0.14),
  zone: { ...createGlowStyle(colors.exclusion, 0.32), width: 2.5 },
  muted: {
    stroke: withOpacity(colors.white, 0.85),
    width: 2,
    fill: withOpacity(colors.white, 0.08),
    halo: DARK_CASING,
  },
  route: { stroke: colors.routePlanned, width: 2, halo: DARK_CASING, thinsWhenDense: true },
  routePreview: { stroke: withOpacity(colors.routePlanned, 0.8), width: 1.25 },
  remaining: { stroke: colors.routePlanned, width: 1.75, dash: [7, 7], halo: DARK_CASING, thinsWhenDense: true },
  flown: { stroke: colors.routeFlown, width: 3.5, halo: DARK_CASING, thinsWhenDense: true },
  transit: { stroke: colors.returnHome, width: 2, dash: [4, 6], halo: DARK_CASING },
  geofence: {
    stroke: colors.returnHome,
    width: 2.5,
    dash: [10, 8],
    fill: withOpacity(colors.returnHome, 0.08),
    halo: DARK_CASING,
  },
  footprint: { stroke: colors.footprint, width: 1.5, fill: withOpacity(colors.footprint, 0.2) },
  gap: { stroke: colors.returnHome, width: 2, fill: withOpacity(colors.coverageLow, 0.3) },
  highCoverage: { fill: withOpacity(colors.coverageGood, 0.42) },
  mediumCoverage: { fill: withOpacity(colors.coverageLow, 0.6) },
  lowCoverage: { fill: withOpacity(colors.coverageNone, 0.6) },
};
