import { getSpacing } from "../../planning/camera.js";
import { getBearingDeg, getDestination } from "../../planning/geodesy.js";

/**
 * Groups missed waypoints into runs along a line, for the summary's map and the report.
 *
 * @param {object[]} missedWaypoints In ascending index order.
 * @returns {{ lineIndex: number, photoCount: number, center: object, ring: object[] | null }[]} `ring` is the strip of
 *   ground that the run was to photograph. An orbit looks sideways, so its runs have none.
 */
export function outlineGaps(missedWaypoints, mission, droneModel) {
  const spacing = getSpacing(mission, droneModel);
  return splitIntoRuns(missedWaypoints).map((run) => ({
    lineIndex: run[0].lineIndex,
    photoCount: run.length,
    center: run[Math.floor(run.length / 2)],
    ring: mission.mode === "orbit" ? null : outlineStrip(run[0], run[run.length - 1], spacing),
  }));
}

function splitIntoRuns(waypoints) {
  const runs = [];
  let previous = null;
  for (const waypoint of waypoints) {
    const continuesRun = previous?.index === waypoint.index - 1 && previous.lineIndex === waypoint.lineIndex;
    if (continuesRun) runs[runs.length - 1].push(waypoint);
    else runs.push([waypoint]);
    previous = waypoint;
  }
  return runs;
}

function outlineStrip(first, last, { lineSpacingM, photoSpacingM }) {
  const bearingDeg = first === last ? first.headingDeg : getBearingDeg(first, last);
  const start = getDestination(first, bearingDeg + 180, photoSpacingM / 2);
  const end = getDestination(last, bearingDeg, photoSpacingM / 2);
  const getCorner = (point, sideDeg) => getDestination(point, bearingDeg + sideDeg, lineSpacingM / 2);
  return [getCorner(start, 90), getCorner(end, 90), getCorner(end, -90), getCorner(start, -90)];
}
