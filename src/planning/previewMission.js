import { layOutMission } from "./layOutMission.js";
import { getOrbitRings, getRingPhotoCount } from "./orbit.js";
import { createProjection } from "./projection.js";
import { estimatePassLengthM } from "./siteParts.js";

/**
 * Returns the survey lines and the Projection of a mission without routing it, quickly enough for each frame of a drag.
 * The distance, and what follows from it, is an estimate. Returns null for a mission that is not valid.
 * @returns {{ lines: { lat: number, lon: number }[][], projection: object } | null}
 */
export function previewMission(mission, droneModel) {
  return previewLayout(mission, droneModel, layOutMission(mission, droneModel));
}

/** `previewMission` for a mission that is already laid out. */
export function previewLayout(mission, droneModel, { errors, site, passes, photoCount }) {
  if (errors.length > 0) return null;
  const { lines, lineCount, distanceM } = passes ? previewGrid(passes) : previewOrbit(mission, droneModel, site);
  return {
    lines: lines.map((line) => line.map(site.projection.toGeographic)),
    projection: createProjection(mission, droneModel, { areaM2: site.areaM2, photoCount, lineCount, distanceM }),
  };
}

function previewGrid(passes) {
  const lines = passes.flatMap((pass) => pass.segments.map(({ start, end }) => [start, end]));
  const distanceM = passes.reduce((totalM, pass) => totalM + estimatePassLengthM(pass.segments), 0);
  return { lines, lineCount: lines.length, distanceM };
}

function previewOrbit(mission, droneModel, site) {
  const rings = getOrbitRings(mission, droneModel);
  const ringPhotoCount = getRingPhotoCount(mission, droneModel);
  const legLengthM = 2 * mission.radiusM * Math.sin(Math.PI / ringPhotoCount);
  const climbM = rings.at(-1).altM - rings[0].altM;
  const distanceM =
    rings.length * (ringPhotoCount - 1) * legLengthM + Math.hypot((rings.length - 1) * legLengthM, climbM);
  return { lines: [[...site.boundary, site.boundary[0]]], lineCount: rings.length, distanceM };
}
