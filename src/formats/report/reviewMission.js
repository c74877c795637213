import { findDroneModel } from "../../drone/droneModels.js";
import { summarizeMission } from "../../flight/summarizeMission.js";
import { outlineGaps } from "./outlineGaps.js";

/**
 * Returns what the summary screen and the report both show: the figures of `summarizeMission`, and the uncaptured
 * photos divided into those that the drone passed (`missedWaypoints`, outlined as `gaps`) and those still ahead of it.
 */
export function reviewMission({ mission, waypoints, flights, photos }) {
  const droneModel = findDroneModel(mission.droneModelId);
  const summary = summarizeMission({ waypoints, flights, photos });
  const firstUnflownIndex = mission.state === "completed" ? waypoints.length : mission.resumeWaypointIndex;
  const pendingPhotoCount = Math.max(
    0,
    flights.reduce((count, flight) => count + flight.photosTaken, 0) - photos.length,
  );
  // On a second device, photos that have not arrived yet would look like gaps.
  const gapWaypoints = pendingPhotoCount > 0 ? [] : summary.gapWaypoints;
  const missedWaypoints = gapWaypoints.filter(({ index }) => index < firstUnflownIndex);
  return {
    droneModel,
    summary,
    missedWaypoints,
    gaps: outlineGaps(missedWaypoints, mission, droneModel),
    pendingPhotoCount,
    unflownPhotoCount: gapWaypoints.length - missedWaypoints.length,
    unflownWaypoints: waypoints.slice(firstUnflownIndex),
    home: Number.isFinite(mission.homeLat) ? { lat: mission.homeLat, lon: mission.homeLon } : null,
  };
}
