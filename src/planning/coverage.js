import { traceContours } from "./contours.js";
import { getFootprintOffsets } from "./footprint.js";
import { createRotation, getBounds } from "./plane.js";
import { createPolygon } from "./polygons.js";
import { countRings, createRaster, downsampleByMinimum } from "./raster.js";
import { intersectRegions, simplifyRegion, splitRegion, subtractRegion } from "./regions.js";
import { createSite } from "./site.js";
import { getLineDirectionDeg } from "./surveyLines.js";

/** A site is covered when `MIN_COVERED_PCT` of it is in `MIN_COVERED_PHOTO_COUNT` photos or more. */
export const MIN_COVERED_PHOTO_COUNT = 5;
export const MIN_COVERED_PCT = 95;

const BANDS = [
  { id: "low", minPhotoCount: 0 },
  { id: "medium", minPhotoCount: 2 },
  { id: "high", minPhotoCount: MIN_COVERED_PHOTO_COUNT },
];
const CELL_COUNT = 100_000;
/** An outline with more vertices than this is traced again at half the resolution, so that a map can draw it. */
const MAX_CONTOUR_VERTEX_COUNT = 2000;
/** Above 1/√2 of a cell, simplification straightens a staircase. Below one cell, it keeps a gap one cell wide. */
const SIMPLIFICATION_CELL_FRACTION = 0.75;

/**
 * Counts the photos that contain each ground point of the site outside its exclusion zones. Yields between steps.
 * @param {object[]} photos Waypoints, of which those without a photo are skipped, or Photo rows.
 * @returns {{ coveredPct: number, isCovered: boolean, bands: object[] }} Each band is
 *   `{ id, minPhotoCount, areaPct, polygons }`, with GeoJSON Polygons that together tile the site.
 */
export function* generateCoverage({ mission, photos, droneModel }) {
  const samples = yield* samplePhotoCounts(mission, photos, droneModel);
  const areaPcts = measureBands(samples);
  yield;
  const regions = yield* outlineBands(samples);
  const toPolygon = (part) => {
    const [outerRing, ...holes] = part.map((ring) => ring.map(samples.toGeographic));
    return createPolygon(outerRing, holes);
  };
  const bands = regions.map((region, index) => ({
    ...BANDS[index],
    areaPct: areaPcts[index],
    polygons: splitRegion(region).map(toPolygon),
  }));
  const coveredPct = areaPcts.at(-1);
  return { coveredPct, isCovered: coveredPct >= MIN_COVERED_PCT, bands };
}

/** Returns `coveredPct` of `generateCoverage` without the cost of its polygons. Yields between steps. */
export function* measureCoveredPct({ mission, photos, droneModel }) {
  return measureBands(yield* samplePhotoCounts(mission, photos, droneModel)).at(-1);
}

/** The raster is aligned with the survey lines, so that the edges of planned footprints follow its rows and columns. */
function* samplePhotoCounts(mission, photos, droneModel) {
  const site = createSite(mission);
  const { rotate, unrotate } = createRotation(getLineDirectionDeg(mission, site));
  const boundary = site.boundary.map(rotate);
  const zoneRegion = site.zoneRegion.map((ring) => ring.map(rotate));
  const ground = subtractRegion([boundary], zoneRegion);
  const footprints = projectFootprints(photos, droneModel, site.projection, rotate);
  const raster = createRaster(getBounds(boundary), CELL_COUNT);
  return {
    raster,
    values: yield* countRings(raster, footprints),
    mask: yield* countRings(raster, ground),
    ground,
    toGeographic: (point) => site.projection.toGeographic(unrotate(point)),
  };
}

/** Yields each photo's footprint in the raster's frame. The photos of a planned line share one shape. */
function* projectFootprints(photos, droneModel, projection, rotate) {
  let previous = null;
  let offsets = null;
  for (const photo of photos) {
    if (photo.takePhoto === false || !(photo.altM > 0)) continue;
    if (!previous || !hasSamePose(photo, previous)) offsets = getFootprintOffsets(photo, droneModel).map(rotate);
    const camera = rotate(projection.toLocal(photo));
    yield offsets.map(({ x, y }) => ({ x: camera.x + x, y: camera.y + y }));
    previous = photo;
  }
}

function hasSamePose(photo, other) {
  const hasSamePitch = photo.gimbalPitchDeg === other.gimbalPitchDeg && photo.pitchDeg === other.pitchDeg;
  return hasSamePitch && photo.altM === other.altM && photo.headingDeg === other.headingDeg;
}

/** Returns each band's percentage of the ground. */
function measureBands({ values, mask }) {
  const cellCounts = BANDS.map(() => 0);
  let totalCellCount = 0;
  for (let index = 0; index < values.length; index++) {
    if (mask[index] === 0) continue;
    let bandIndex = BANDS.length - 1;
    while (bandIndex > 0 && values[index] < BANDS[bandIndex].minPhotoCount) bandIndex--;
    cellCounts[bandIndex]++;
    totalCellCount++;
  }
  return cellCounts.map((cellCount) => (100 * cellCount) / Math.max(1, totalCellCount));
}

/** Returns each band's region, clipped to the ground. */
function* outlineBands(samples) {
  const [mediumOrMore, high] = yield* traceThresholds(samples);
  const belowHigh = subtractRegion(samples.ground, high);
  yield;
  return [
    subtractRegion(belowHigh, mediumOrMore),
    intersectRegions(belowHigh, mediumOrMore),
    intersectRegions(samples.ground, high),
  ];
}

/** Downsampling keeps the least count, so a coarser outline overstates gaps instead of hiding them. */
function* traceThresholds(samples) {
  const { raster, values } = samples;
  const regions = [];
  for (const { minPhotoCount } of BANDS.slice(1)) {
    const region = traceContours(raster, values, minPhotoCount, MAX_CONTOUR_VERTEX_COUNT);
    yield;
    if (region === null) return yield* traceThresholds(downsampleByMinimum(samples));
    regions.push(simplifyRegion(region, raster.cellSizeM * SIMPLIFICATION_CELL_FRACTION));
    yield;
  }
  return regions;
}
