import { getGimbalPitchDeg, getSpacing } from "./camera.js";
import { DEFAULT_GIMBAL_PITCH_DEG } from "./limits.js";
import { createRotation, getBounds } from "./plane.js";
import { createSite, getLongestEdgeBearingDeg } from "./site.js";
import { getStripIntervals } from "./strips.js";

/** Lengths are compared to this precision, so that a site of exactly 4 line spacings has 4 lines. */
const LENGTH_TOLERANCE_M = 0.01;
/** Photos keep this far from the clearance outline, so that a detour can start from each. */
const CLEARANCE_PADDING_M = 0.1;

/**
 * @typedef {object} Segment A straight run of evenly spaced photos.
 * @property {number} stripIndex
 * @property {number} minX Position of the first photo along the line direction.
 * @property {number} maxX Position of the last photo.
 * @property {number} photoCount
 * @property {object} start The first photo, in the site's plane.
 * @property {object} end The last photo.
 */

/** Returns the bearing of the mission's lines, from 0 to 180: the one that the user set, or the longest edge's. */
export function getLineDirectionDeg(mission, site = createSite(mission)) {
  return (mission.lineDirectionDeg ?? getLongestEdgeBearingDeg(site.boundary)) % 180;
}

/**
 * Lays out the lines of a grid (one pass) or a double grid (two), without allocating photos.
 * @returns {{ directionDeg: number, gimbalPitchDeg: number, segments: Segment[] }[]}
 */
export function layOutPasses(mission, droneModel, site) {
  const spacing = getSpacing(mission, droneModel);
  const lineDirectionDeg = getLineDirectionDeg(mission, site);
  const createPass = (directionDeg, gimbalPitchDeg) => ({
    directionDeg,
    gimbalPitchDeg,
    segments: layOutSegments(site, directionDeg, spacing),
  });
  if (mission.mode !== "doubleGrid") return [createPass(lineDirectionDeg, getGimbalPitchDeg(mission))];
  return [
    createPass(lineDirectionDeg, DEFAULT_GIMBAL_PITCH_DEG.grid),
    createPass(lineDirectionDeg + 90, getGimbalPitchDeg(mission)),
  ];
}

export function countPhotos(segments) {
  return segments.reduce((photoCount, segment) => photoCount + segment.photoCount, 0);
}

function countSpacings(lengthM, spacingM) {
  return Math.max(1, Math.ceil((lengthM - LENGTH_TOLERANCE_M) / spacingM));
}

function layOutSegments(site, directionDeg, { lineSpacingM, photoSpacingM }) {
  const { rotate, unrotate } = createRotation(directionDeg);
  const rotateRegion = (region) => region.map((ring) => ring.map(rotate));
  const surveyRegion = rotateRegion(site.surveyRegion);
  const { minY, maxY } = getBounds(surveyRegion.flat());
  const count = countSpacings(maxY - minY, lineSpacingM);
  const lines = { count, spacingM: lineSpacingM, firstY: (minY + maxY - (count - 1) * lineSpacingM) / 2 };
  const siteIntervals = getStripIntervals(surveyRegion, {
    ...lines,
    halfWidthM: lineSpacingM / 2 - LENGTH_TOLERANCE_M,
  });
  const obstacles = getStripIntervals(rotateRegion(site.clearanceRegion), {
    ...lines,
    halfWidthM: CLEARANCE_PADDING_M,
  });

  const segments = [];
  siteIntervals.forEach((intervals, stripIndex) => {
    const y = lines.firstY + stripIndex * lineSpacingM;
    for (const interval of intervals) {
      for (const { minX, maxX, photoCount } of layOutPhotoRuns(interval, obstacles[stripIndex], photoSpacingM)) {
        const start = unrotate({ x: minX, y });
        const end = unrotate({ x: maxX, y });
        segments.push({ stripIndex, minX, maxX, photoCount, start, end });
      }
    }
  });
  return segments;
}

/**
 * Centres photos on `interval` and returns the runs that remain between `obstacles`. The photos beside an obstacle are not
 * moved closer together, because the camera could not take them at the planned speed.
 */
function layOutPhotoRuns(interval, obstacles, photoSpacingM) {
  const lastIndex = countSpacings(interval.maxX - interval.minX, photoSpacingM);
  const firstX = (interval.minX + interval.maxX - lastIndex * photoSpacingM) / 2;
  const runs = [];
  const addRun = (fromIndex, toIndex) => {
    if (toIndex < fromIndex) return;
    const photoCount = toIndex - fromIndex + 1;
    runs.push({ minX: firstX + fromIndex * photoSpacingM, maxX: firstX + toIndex * photoSpacingM, photoCount });
  };
  let nextIndex = 0;
  for (const { minX, maxX } of obstacles) {
    addRun(nextIndex, Math.min(lastIndex, Math.floor((minX - CLEARANCE_PADDING_M - firstX) / photoSpacingM)));
    nextIndex = Math.max(nextIndex, Math.ceil((maxX + CLEARANCE_PADDING_M - firstX) / photoSpacingM));
  }
  addRun(nextIndex, lastIndex);
  return runs;
}
