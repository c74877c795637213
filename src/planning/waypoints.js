import { normalizeBearing } from "./geodesy.js";

/** Returns a bearing as a waypoint's heading: 0 to 360, with two decimals. */
export function toHeadingDeg(bearingDeg) {
  return (Math.round(normalizeBearing(bearingDeg) * 100) % 36000) / 100;
}

/** Returns a Waypoint at `point`. One that belongs to a line takes a photo; `lineIndex` is null on a detour. */
export function createWaypoint(index, { lat, lon }, { altM, headingDeg, gimbalPitchDeg }, lineIndex) {
  return { index, lat, lon, altM, headingDeg, gimbalPitchDeg, takePhoto: lineIndex !== null, lineIndex };
}
