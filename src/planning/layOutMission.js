import { getSpacing } from "./camera.js";
import { createIssue, findInputErrors } from "./inputErrors.js";
import { LIMITS, MAX_PHOTO_COUNT } from "./limits.js";
import { getOrbitRings } from "./orbit.js";
import { layOutRingPhotos } from "./orbitRoute.js";
import { getBounds, getSignedArea } from "./plane.js";
import { createSite } from "./site.js";
import { countPhotos, layOutPasses } from "./surveyLines.js";

/** A mission whose estimate exceeds this is refused without a layout. Zones can put the real count below an estimate. */
const MAX_ESTIMATED_PHOTO_COUNT = 4 * MAX_PHOTO_COUNT;

/**
 * Checks a mission and lays out its lines, without routing them or allocating waypoints. Validation, the drag preview
 * and the planner all start here.
 * @returns {{ errors: object[], site?: object, passes?: object[], photoCount?: number }} An orbit has no passes.
 */
export function layOutMission(mission, droneModel, altitudeLimitM = LIMITS.altitudeLimitM.max) {
  const inputErrors = findInputErrors(mission, droneModel, altitudeLimitM);
  if (inputErrors.length > 0) return { errors: inputErrors };

  const site = createSite(mission);
  const layout =
    mission.mode === "orbit" ? layOutOrbit(mission, droneModel, site) : layOutGrid(mission, droneModel, site);
  return { errors: findPhotoCountErrors(layout.photoCount), site, ...layout };
}

/** Returns the errors for a mission with no photos or with too many. */
export function findPhotoCountErrors(photoCount) {
  if (photoCount === 0) return [createIssue("siteExcluded", "exclusionZones")];
  if (photoCount <= MAX_PHOTO_COUNT) return [];
  return [createIssue("tooManyPhotos", "photoCount", { photoCount, max: MAX_PHOTO_COUNT })];
}

function layOutOrbit(mission, droneModel, site) {
  return { photoCount: layOutRingPhotos(mission, droneModel, site).length * getOrbitRings(mission, droneModel).length };
}

function layOutGrid(mission, droneModel, site) {
  const estimatedPhotoCount = estimatePhotoCount(mission, droneModel, site);
  if (estimatedPhotoCount > MAX_ESTIMATED_PHOTO_COUNT) return { photoCount: estimatedPhotoCount };
  const passes = layOutPasses(mission, droneModel, site);
  return { passes, photoCount: countPhotos(passes.flatMap((pass) => pass.segments)) };
}

/** Estimates from the area, or from the extent when the site is a sliver. */
function estimatePhotoCount(mission, droneModel, site) {
  const { lineSpacingM, photoSpacingM } = getSpacing(mission, droneModel);
  const { minX, minY, maxX, maxY } = getBounds(site.boundary);
  const countByArea = getSignedArea(site.boundary) / (lineSpacingM * photoSpacingM);
  const countByExtent = Math.hypot(maxX - minX, maxY - minY) / Math.max(lineSpacingM, photoSpacingM);
  return Math.ceil(Math.max(countByArea, countByExtent)) * (mission.mode === "doubleGrid" ? 2 : 1);
}
