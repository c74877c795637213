/**
 * Turns layers and photo points into SVG path data. A canvas is the `{ left, top, width, height }` of one SVG view in
 * screen dp. Android backs each SVG view with a bitmap, so a canvas covers only its content near the screen.
 */
import { getLength, interpolate } from "../planning/plane.js";
import { getWorldSize, projectPath } from "./mercator.js";
import { toScreen } from "./viewport.js";

/** Room for the widest stroke and its glow. */
const STROKE_PADDING_DP = 16;
const MIN_DOT_SPACING_DP = 10;
const MAX_DOT_COUNT = 4000;
const SPACING_SAMPLE_COUNT = 15;

const roundCoordinate = (value) => Math.round(value * 10) / 10;

/** Returns the screen bounds of `points` and `getVertex(index)`, which gives the screen position of one of them. */
function projectToScreen(points, viewport) {
  const { xs, ys, bounds } = projectPath(points);
  const worldSize = getWorldSize(viewport.zoom);
  const { x: left, y: top } = toScreen({ x: bounds.minX, y: bounds.minY }, viewport);
  return {
    left,
    top,
    right: left + (bounds.maxX - bounds.minX) * worldSize,
    bottom: top + (bounds.maxY - bounds.minY) * worldSize,
    getVertex: (index) => ({
      x: left + (xs[index] - bounds.minX) * worldSize,
      y: top + (ys[index] - bounds.minY) * worldSize,
    }),
  };
}

/** Returns the canvas around `paths`, at most `overscanDp` beyond the screen, or null when none of them is there. */
function fitCanvas(paths, viewport, overscanDp) {
  const getExtreme = (select, side) => paths.reduce((extreme, path) => select(extreme, path[side]), paths[0][side]);
  const left = Math.max(-overscanDp, getExtreme(Math.min, "left") - STROKE_PADDING_DP);
  const top = Math.max(-overscanDp, getExtreme(Math.min, "top") - STROKE_PADDING_DP);
  const right = Math.min(viewport.width + overscanDp, getExtreme(Math.max, "right") + STROKE_PADDING_DP);
  const bottom = Math.min(viewport.height + overscanDp, getExtreme(Math.max, "bottom") + STROKE_PADDING_DP);
  if (right - left < 1 || bottom - top < 1) return null;
  return { left, top, width: Math.ceil(right - left), height: Math.ceil(bottom - top) };
}

/** One Sutherland–Hodgman pass: keeps the part of the path where `getDistance(vertex)` is not negative. */
function clipToHalfPlane(vertices, isClosed, getDistance) {
  const clippedVertices = [];
  let previous = isClosed ? vertices[vertices.length - 1] : vertices[0];
  for (const vertex of vertices) {
    const previousDistance = getDistance(previous);
    const distance = getDistance(vertex);
    if (previousDistance < 0 !== distance < 0) {
      clippedVertices.push(interpolate(previous, vertex, previousDistance / (previousDistance - distance)));
    }
    if (distance >= 0) clippedVertices.push(vertex);
    previous = vertex;
  }
  return clippedVertices;
}

/** Returns the path's vertices, clipped just outside `canvas`, so that the edges which clipping adds are not seen. */
function clipPath(path, canvas) {
  const left = canvas.left - STROKE_PADDING_DP;
  const top = canvas.top - STROKE_PADDING_DP;
  const right = canvas.left + canvas.width + STROKE_PADDING_DP;
  const bottom = canvas.top + canvas.height + STROKE_PADDING_DP;
  let vertices = path.points.map((_, index) => path.getVertex(index));
  if (path.left < left) vertices = clipToHalfPlane(vertices, path.isClosed, ({ x }) => x - left);
  if (path.right > right) vertices = clipToHalfPlane(vertices, path.isClosed, ({ x }) => right - x);
  if (path.top < top) vertices = clipToHalfPlane(vertices, path.isClosed, ({ y }) => y - top);
  if (path.bottom > bottom) vertices = clipToHalfPlane(vertices, path.isClosed, ({ y }) => bottom - y);
  return vertices;
}

function formatVertex({ x, y }, canvas) {
  return `${roundCoordinate(x - canvas.left)} ${roundCoordinate(y - canvas.top)}`;
}

/** Returns the SVG data of `paths` and `spacingDp`, the mean distance between their strokes on `canvas`. */
function tracePaths(paths, canvas) {
  let pathData = "";
  let lengthDp = 0;
  for (const path of paths) {
    const vertices = clipPath(path, canvas);
    if (vertices.length < 2) continue;
    pathData += `M${vertices.map((vertex) => formatVertex(vertex, canvas)).join("L")}${path.isClosed ? "Z" : ""}`;
    for (let index = 1; index < vertices.length; index++) lengthDp += getLength(vertices[index - 1], vertices[index]);
  }
  return { pathData, spacingDp: (canvas.width * canvas.height) / lengthDp };
}

/** Returns `{ canvas, shapes: [{ style, isClosed, pathData, spacingDp }] }`, or null when all are off the screen. */
export function traceShapes(shapes, viewport, overscanDp) {
  const projectPaths = (pointArrays, isClosed) =>
    pointArrays.map((points) => ({ points, isClosed, ...projectToScreen(points, viewport) }));
  const pathsByShape = shapes.map(({ polygons, lines }) => [
    ...projectPaths(polygons.flat(), true),
    ...projectPaths(lines, false),
  ]);
  const canvas = shapes.length > 0 ? fitCanvas(pathsByShape.flat(), viewport, overscanDp) : null;
  if (!canvas) return null;
  return {
    canvas,
    shapes: shapes.map(({ style, polygons }, index) => ({
      style,
      isClosed: polygons.length > 0,
      ...tracePaths(pathsByShape[index], canvas),
    })),
  };
}

/** Returns whether consecutive `points` are, by the median of a sample, too close on the screen to distinguish. */
export function arePointsTooDense(points, viewport) {
  if (points.length <= SPACING_SAMPLE_COUNT) return false;
  const { getVertex } = projectToScreen(points, viewport);
  const spacingsDp = Array.from({ length: SPACING_SAMPLE_COUNT }, (_, sampleIndex) => {
    const index = Math.floor((sampleIndex * (points.length - 1)) / SPACING_SAMPLE_COUNT);
    return getLength(getVertex(index), getVertex(index + 1));
  }).sort((left, right) => left - right);
  return spacingsDp[Math.floor(SPACING_SAMPLE_COUNT / 2)] < MIN_DOT_SPACING_DP;
}

/**
 * Returns `{ canvas, pathData }` with one very short segment, a dot under a round line cap, for each of the first
 * `count` points that takes a photo. Returns null when none, or more than MAX_DOT_COUNT, are near the screen.
 */
export function tracePhotoDots(points, count, viewport, overscanDp) {
  if (points.length === 0) return null;
  const path = projectToScreen(points, viewport);
  const canvas = fitCanvas([path], viewport, overscanDp);
  if (!canvas) return null;
  const { xs, ys, bounds } = projectPath(points);
  const worldSize = getWorldSize(viewport.zoom);
  // The canvas in world coordinates, so that the loop allocates nothing for a point outside it.
  const minX = bounds.minX + (canvas.left - path.left) / worldSize;
  const minY = bounds.minY + (canvas.top - path.top) / worldSize;
  const maxX = minX + canvas.width / worldSize;
  const maxY = minY + canvas.height / worldSize;
  const dots = [];
  const endIndex = Math.min(count, points.length);
  for (let index = 0; index < endIndex; index++) {
    if (xs[index] < minX || xs[index] > maxX || ys[index] < minY || ys[index] > maxY) continue;
    if (points[index].takePhoto === false) continue;
    if (dots.length === MAX_DOT_COUNT) return null;
    dots.push(`M${formatVertex(path.getVertex(index), canvas)}h0.1`);
  }
  return dots.length > 0 ? { canvas, pathData: dots.join("") } : null;
}
