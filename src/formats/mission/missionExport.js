import { getEffectiveSpeed } from "../../planning/camera.js";
import { getExclusionRings } from "../../planning/polygons.js";
import { planFlightPath } from "../../planning/transit.js";
import { scaleProgress } from "../../utils/runSteps.js";
import { generateDjiKmz } from "../buildDjiKmz.js";
import { generateLitchiCsvs } from "./litchiCsv.js";
import { buildMissionKml } from "./missionKml.js";
import { generateZip } from "./zipStream.js";

/** Returns true when the way to the mission depends on the take-off point. */
export function needsTakeOffPoint(mission) {
  return mission.mode === "orbit" || getExclusionRings(mission).length > 0;
}

/** Returns the waypoints from the next photo of a paused mission, or [] when it has no part that is flown or left. */
export function getRemainingWaypoints(mission, waypoints) {
  if (mission.state !== "paused" || !(mission.resumeWaypointIndex > 0)) return [];
  const startIndex = waypoints.findIndex(({ index, takePhoto }) => takePhoto && index >= mission.resumeWaypointIndex);
  return startIndex === -1 ? [] : waypoints.slice(startIndex);
}

function addTransit({ mission, home }, waypoints) {
  return needsTakeOffPoint(mission) ? planFlightPath(mission, waypoints, home) : waypoints;
}

function* generateKmzFile(request) {
  const content = yield* generateDjiKmz({ ...request, waypoints: addTransit(request, request.waypoints) });
  // DJI takes the route's name from the file name and rejects "." and "_" in it.
  const fileName = `${request.baseName.replace(/[._]/g, "-")}.kmz`;
  return { fileName, content, mimeType: "application/vnd.google-earth.kmz", fileCount: 1 };
}

function* generateLitchiFile(request) {
  const { mission, waypoints, droneModel, baseName } = request;
  const csvSteps = generateLitchiCsvs({
    waypoints,
    speedMs: getEffectiveSpeed(mission, droneModel).speedMs,
    addTransit: (fileWaypoints) => addTransit(request, fileWaypoints),
  });
  const csvTexts = yield* scaleProgress(csvSteps, 0, 0.5);
  const fileCount = csvTexts.length;
  if (fileCount === 1) return { fileName: `${baseName}.csv`, content: csvTexts[0], mimeType: "text/csv", fileCount };

  const files = csvTexts.map((csvText, index) => ({
    name: `${baseName}-${String(index + 1).padStart(String(fileCount).length, "0")}.csv`,
    fragments: [csvText],
  }));
  const content = yield* scaleProgress(generateZip(files, fileCount), 0.5, 1);
  return { fileName: `${baseName}.zip`, content, mimeType: "application/zip", fileCount };
}

function* generateKmlFile(request) {
  const content = buildMissionKml(request);
  return {
    fileName: `${request.baseName}.kml`,
    content,
    mimeType: "application/vnd.google-earth.kml+xml",
    fileCount: 1,
  };
}

const FILE_GENERATORS = { kmz: generateKmzFile, litchi: generateLitchiFile, kml: generateKmlFile };

/**
 * Builds the file to share. Yields the progress from 0 to 1 and returns `{ fileName, content, mimeType, fileCount }`.
 * Throws a PlanningError when there is no transit from `home`.
 * @param {object} request `mission`, `waypoints` (whole or remaining), `droneModel`, and:
 * @param {"kmz" | "litchi" | "kml"} request.format
 * @param {string} request.baseName A valid file name without an extension.
 * @param {object} [request.safetyProfile] For "kmz".
 * @param {{ lat: number, lon: number }} [request.home] For "kmz" and "litchi", when `needsTakeOffPoint(mission)`.
 * @param {object} [request.labels] For "kml"; see `buildMissionKml`.
 */
export function generateMissionExport(request) {
  return FILE_GENERATORS[request.format](request);
}
