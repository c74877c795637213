import { countPhotosBefore } from "./photoNumbers.js";

/** Returns the set of waypoint indexes that `photos` were matched to. */
export function getCapturedIndexes(photos) {
  return new Set(photos.map((photo) => photo.waypointIndex).filter((waypointIndex) => waypointIndex !== null));
}

/** Returns the photo waypoints whose index is not in the set `capturedIndexes`. */
export function findGapWaypoints(waypoints, capturedIndexes) {
  return waypoints.filter((waypoint) => waypoint.takePhoto && !capturedIndexes.has(waypoint.index));
}

/**
 * Compares a mission's plan with what its `flights` (oldest first) captured. A gap is a planned photo that is not
 * captured. `durationS` is time in the air, so it leaves out battery swaps and a flight that has not ended.
 */
export function summarizeMission({ waypoints, flights, photos }) {
  const plannedPhotoCount = countPhotosBefore(waypoints)[waypoints.length];
  const gapWaypoints = findGapWaypoints(waypoints, getCapturedIndexes(photos));
  const endedFlights = flights.filter((flight) => flight.endedAt !== null);
  return {
    plannedPhotoCount,
    capturedPhotoCount: plannedPhotoCount - gapWaypoints.length,
    unmatchedPhotoCount: photos.filter((photo) => photo.waypointIndex === null).length,
    gapCount: gapWaypoints.length,
    gapWaypoints,
    durationS: endedFlights.reduce((totalS, flight) => totalS + (flight.endedAt - flight.startedAt) / 1000, 0),
    batteryCount: new Set(flights.map((flight) => flight.batteryIndex)).size,
    flightCount: flights.length,
    areaM2: flights.reduce((totalM2, flight) => totalM2 + flight.areaM2, 0),
    startedAt: flights[0]?.startedAt ?? null,
    endedAt: endedFlights.at(-1)?.endedAt ?? null,
  };
}

export function canReflyGaps(mission, summary) {
  return mission.state === "completed" && summary.gapCount > 0;
}
