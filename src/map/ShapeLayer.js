import { memo } from "react";
import { traceShapes } from "./canvasPaths.js";
import { SHAPE_STYLES } from "./shapeStyles.js";
import { SvgCanvas } from "./SvgCanvas.js";
import { clamp } from "./viewport.js";

/** Lines this far apart, in dp, have their full width. */
const FULL_WIDTH_SPACING_DP = 10;
const MIN_WIDTH_SCALE = 0.2;
/** Thinner lines lose their dashes and casing, which would merge into noise. */
const MIN_DECORATED_WIDTH_SCALE = 0.5;

function getPathProps({ style, isClosed, pathData, spacingDp }) {
  const { stroke, width, fill, halo, dash, thinsWhenDense } = SHAPE_STYLES[style];
  const widthScale = thinsWhenDense ? clamp(spacingDp / FULL_WIDTH_SPACING_DP, MIN_WIDTH_SCALE, 1) : 1;
  const isDecorated = widthScale >= MIN_DECORATED_WIDTH_SCALE;
  const createStroke = (color, strokeWidth) => ({
    d: pathData,
    stroke: color,
    strokeWidth: Math.round(strokeWidth * widthScale * 10) / 10,
    strokeDasharray: isDecorated ? dash : undefined,
  });
  return [
    fill && isClosed && { d: pathData, fill },
    halo && isDecorated && createStroke(halo.color, width + halo.extraWidth),
    stroke && createStroke(stroke, width),
  ].filter(Boolean);
}

/** Draws one layer for `viewport` in an SVG view of its own, so that a change to another layer costs it nothing. */
export const ShapeLayer = memo(function ShapeLayer({ layer, viewport, overscanDp }) {
  const drawing = traceShapes(layer.shapes, viewport, overscanDp);
  if (!drawing) return null;
  return (
    <SvgCanvas testID={`map-layer-${layer.id}`} canvas={drawing.canvas} paths={drawing.shapes.flatMap(getPathProps)} />
  );
});
