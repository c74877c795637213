import { addLeadIn, MAX_CHUNK_WAYPOINT_COUNT } from "../../drone/droneLink.js";
import {
  getBearingDeg,
  getDestination,
  getDistanceM,
  getPathLengthM,
  normalizeBearing,
  normalizeLongitude,
} from "../../planning/geodesy.js";
import { MIN_LEG_M } from "../../planning/limits.js";
import { formatCoordinate, formatDecimal, formatSpeed } from "./numbers.js";

/** Litchi's limit is 1,999 m on a sphere, which differs from the ellipsoid by up to 0.6%. */
const MAX_LEG_M = 1950;
const MAX_ROUTE_M = 29_500;
const ACTION_COUNT = 15;
const ACTION_TYPES = { none: -1, takePhoto: 1, rotateAircraft: 4, tiltCamera: 5 };

const HEADER = [
  "latitude,longitude,altitude(m),heading(deg),curvesize(m),rotationdir,gimbalmode,gimbalpitchangle",
  ...Array.from({ length: ACTION_COUNT }, (_, index) => `actiontype${index + 1},actionparam${index + 1}`),
  "altitudemode,speed(m/s),poi_latitude,poi_longitude,poi_altitude(m),poi_altitudemode,photo_timeinterval,photo_distinterval",
].join(",");

const PHOTO_ACTION = [ACTION_TYPES.takePhoto, 0];
const createTiltAction = (waypoint) => [ACTION_TYPES.tiltCamera, Math.round(waypoint.gimbalPitchDeg)];
const createRotateAction = (waypoint) => [ACTION_TYPES.rotateAircraft, Math.round(waypoint.headingDeg) % 360];

/** Returns the rows that divide the leg between `from` and `to` into legs that Litchi accepts. */
function createIntermediateRows(from, to) {
  const distanceM = getDistanceM(from, to);
  const legCount = Math.ceil(distanceM / MAX_LEG_M);
  return Array.from({ length: Math.max(0, legCount - 1) }, (_, index) => {
    const fraction = (index + 1) / legCount;
    const position = getDestination(from, getBearingDeg(from, to), distanceM * fraction);
    return { ...from, ...position, altM: from.altM + (to.altM - from.altM) * fraction, actions: [] };
  });
}

/** Returns waypoints with `actions`. A waypoint too close to the previous row becomes further actions of that row. */
function createRows(waypoints) {
  const rows = [];
  for (const waypoint of waypoints) {
    const previous = rows[rows.length - 1];
    if (previous && Math.hypot(getDistanceM(previous, waypoint), waypoint.altM - previous.altM) < MIN_LEG_M) {
      if (waypoint.takePhoto)
        previous.actions.push(createRotateAction(waypoint), createTiltAction(waypoint), PHOTO_ACTION);
      continue;
    }
    if (previous) rows.push(...createIntermediateRows(previous, waypoint));
    const actions = previous?.gimbalPitchDeg === waypoint.gimbalPitchDeg ? [] : [createTiltAction(waypoint)];
    rows.push({ ...waypoint, actions: waypoint.takePhoto ? [...actions, PHOTO_ACTION] : actions });
  }
  return rows.length === 1 ? [{ ...addLeadIn(rows)[0], actions: [] }, rows[0]] : rows;
}

function formatRow(row, nextRow, speedMs) {
  const isCounterclockwise = normalizeLongitude(nextRow.headingDeg - row.headingDeg) < 0;
  return [
    formatCoordinate(row.lat),
    formatCoordinate(row.lon),
    formatDecimal(row.altM),
    formatDecimal(normalizeBearing(row.headingDeg)),
    0, // curvesize: Litchi skips the actions of a curved turn.
    isCounterclockwise ? 1 : 0,
    2, // gimbalmode: interpolate.
    Math.round(row.gimbalPitchDeg),
    ...row.actions.flat(),
    ...Array(ACTION_COUNT - row.actions.length).fill(`${ACTION_TYPES.none},0`),
    0, // altitudemode: relative to take-off.
    formatSpeed(speedMs),
    "0,0,0,0", // No point of interest.
    "-1,-1", // No photo intervals.
  ].join(",");
}

/** Returns the rows of the longest flight from `startIndex` that fits one file, and how many waypoints it covers. */
function fitFile(waypoints, startIndex, addTransit) {
  let waypointCount = Math.min(MAX_CHUNK_WAYPOINT_COUNT, waypoints.length - startIndex);
  while (waypointCount > 0) {
    const rows = createRows(addTransit(waypoints.slice(startIndex, startIndex + waypointCount)));
    const excessRowCount = rows.length - MAX_CHUNK_WAYPOINT_COUNT;
    if (excessRowCount <= 0 && getPathLengthM(rows) <= MAX_ROUTE_M) return { rows, waypointCount };
    waypointCount -= Math.max(1, Math.min(excessRowCount, waypointCount - 1));
  }
  throw new RangeError(`The transit to waypoints[${startIndex}] does not fit in one Litchi mission.`);
}

/**
 * Builds Litchi missions of at most 99 rows. Yields the progress from 0 to 1 and returns the text of each CSV file.
 * Each file is a flight of its own, so `addTransit(waypoints)` gives each its own way from and to home.
 */
export function* generateLitchiCsvs({ waypoints, speedMs, addTransit }) {
  const csvTexts = [];
  let startIndex = 0;
  while (startIndex < waypoints.length) {
    const { rows, waypointCount } = fitFile(waypoints, startIndex, addTransit);
    const lines = rows.map((row, index) => formatRow(row, rows[index + 1] ?? row, speedMs));
    csvTexts.push(`${[HEADER, ...lines].join("\r\n")}\r\n`);
    startIndex += waypointCount;
    yield startIndex / waypoints.length;
  }
  return csvTexts;
}
