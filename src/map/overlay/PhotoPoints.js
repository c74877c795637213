import { memo } from "react";
import { colors } from "../../components/theme.js";
import { arePointsTooDense, tracePhotoDots } from "../canvasPaths.js";
import { OVERSCAN_DP, useMap } from "../MapContext.js";
import { MapPlane } from "../MapPlane.js";
import { withOpacity } from "../shapeStyles.js";
import { SvgCanvas } from "../SvgCanvas.js";

/** The strokes of a dot, bottom first. */
const TONE_STROKES = {
  light: [
    { stroke: withOpacity(colors.ink, 0.35), strokeWidth: 6.5 },
    { stroke: colors.white, strokeWidth: 5 },
  ],
  warning: [
    { stroke: colors.white, strokeWidth: 10 },
    { stroke: colors.emergency, strokeWidth: 7 },
  ],
};

/**
 * Draws the first `count` of `points`, waypoints or Photo rows, as the dots of one path. Light dots are left out when
 * too dense to tell apart; `tone="warning"` marks missing photos, which stay visible.
 */
export const PhotoPoints = memo(function PhotoPoints({ points, count = Infinity, tone = "light" }) {
  const { viewport } = useMap();
  if (!points || (tone === "light" && arePointsTooDense(points, viewport))) return null;
  const drawing = tracePhotoDots(points, count, viewport, OVERSCAN_DP);
  if (!drawing) return null;
  const paths = TONE_STROKES[tone].map((strokeProps) => ({ d: drawing.pathData, ...strokeProps }));
  return (
    <MapPlane>
      <SvgCanvas testID={`photo-points-${tone}`} canvas={drawing.canvas} paths={paths} />
    </MapPlane>
  );
});
