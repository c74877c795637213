import { decodeWaypoints, encodeWaypoints } from "../storage/waypointCodec.js";

/** Converts stored waypoints to the sync protocol's tuples. */
export function toWaypointTuples(waypointBytes) {
  return decodeWaypoints(waypointBytes).map(({ lat, lon, altM, headingDeg, gimbalPitchDeg, takePhoto, lineIndex }) => [
    lat,
    lon,
    altM,
    headingDeg,
    gimbalPitchDeg,
    takePhoto ? 1 : 0,
    lineIndex,
  ]);
}

/** Converts the sync protocol's tuples to stored waypoints. */
export function toWaypointBytes(tuples) {
  return encodeWaypoints(
    tuples.map(([lat, lon, altM, headingDeg, gimbalPitchDeg, takePhoto, lineIndex]) => ({
      lat,
      lon,
      altM,
      headingDeg,
      gimbalPitchDeg,
      takePhoto,
      lineIndex,
    })),
  );
}
