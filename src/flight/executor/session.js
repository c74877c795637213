/** A session is the executor's working state for one opened mission. It changes in place; the store is its public view. */
import { findDroneModel } from "../../drone/droneModels.js";
import { DEFAULT_LOW_BATTERY_PCT } from "../../planning/limits.js";
import { FlightError } from "../FlightError.js";
import { countPhotosBefore } from "../photoNumbers.js";
import { findGapWaypoints, getCapturedIndexes } from "../summarizeMission.js";

/** Keys of the device-only values from which a killed app continues. */
export const RECOVERY_KEY = "flight.recovery";
export const ROUTE_KEY = "flight.route";
export const BATTERY_KEY = "flight.battery";

/** Loads a mission and what has been flown of it. Throws FlightError "missionNotFound". */
export async function loadSession(repositories, { missionId, isGapReflight }) {
  const mission = await repositories.missions.get(missionId);
  if (mission === null) throw new FlightError("missionNotFound");
  const [project, waypoints, flights, photos, safetyProfile, battery] = await Promise.all([
    repositories.projects.get(mission.projectId),
    repositories.missions.getWaypoints(missionId),
    repositories.flights.listByMission(missionId),
    repositories.photos.listByMission(missionId),
    repositories.safetyProfiles.get(missionId),
    repositories.localValues.get(BATTERY_KEY),
  ]);
  const capturedIndexes = getCapturedIndexes(photos);
  const flownWaypoints = isGapReflight ? waypoints : waypoints.slice(0, mission.resumeWaypointIndex);

  return {
    mission: { ...mission, highestGroundM: mission.highestGroundM ?? project?.highestGroundM ?? null },
    waypoints,
    droneModel: findDroneModel(mission.droneModelId),
    isGapReflight,
    isRecovered: false,
    interruptedLaunchStep: null,
    safetyProfile,
    photoCountsBefore: countPhotosBefore(waypoints),

    capturedIndexes,
    resumeWaypointIndex: mission.resumeWaypointIndex,
    firstGapIndex: 0,
    recentFileNumbers: [],
    photoBatch: null,
    // These three follow the database, and so trail `capturedIndexes` while a write is pending.
    storedPhotoCount: capturedIndexes.size,
    lastStoredWaypointIndex: mission.resumeWaypointIndex - 1,
    gapWaypoints: findGapWaypoints(flownWaypoints, capturedIndexes),

    batteryIndex: Math.max(0, ...flights.map((flight) => flight.batteryIndex)),
    lastFlownBattery: battery?.missionId === missionId ? battery : null,

    // `route` outlives its flight for late photo events. `isRouteLoaded` is true while the aircraft may be flying it.
    route: null,
    isRouteLoaded: false,
    firstOpenRouteIndex: 0,
    checklistResults: [],
    launch: null,

    // The open Flight row. `isOnRoute` is true while it is capturing or in transit, and false while it is paused.
    flight: null,
    isOnRoute: false,
    hasLanded: false,
    flightMode: "onGround",
    firstFlightSample: null,
    lastAirborneAt: null,
    isReconciling: false,
    commandIntent: null,
    pauseReason: null,
    outcome: null,
    // The earliest times at which the app may send these commands by itself.
    lowBatteryReturnAfter: 0,
    routeStopAfter: 0,
  };
}

export const getPlannedPhotoCount = (session) => session.photoCountsBefore[session.waypoints.length];
export const getLowBatteryPct = (session) => session.safetyProfile?.lowBatteryPct ?? DEFAULT_LOW_BATTERY_PCT;

/** Returns the index of the waypoint at which the next flight starts; `waypoints.length` when none is left. */
export function getNextWaypointIndex(session) {
  if (!session.isGapReflight) return session.resumeWaypointIndex;
  const isGap = (waypoint) => waypoint.takePhoto && !session.capturedIndexes.has(waypoint.index);
  while (session.firstGapIndex < session.waypoints.length && !isGap(session.waypoints[session.firstGapIndex])) {
    session.firstGapIndex++;
  }
  return session.firstGapIndex;
}

export function getRemainingPhotoCount(session) {
  const doneCount = session.isGapReflight
    ? session.capturedIndexes.size
    : session.photoCountsBefore[session.resumeWaypointIndex];
  return getPlannedPhotoCount(session) - doneCount;
}

/** Returns the mission's waypoints that are still to be flown, from the first that takes a photo. */
export function getRemainingWaypoints(session) {
  if (session.isGapReflight) return findGapWaypoints(session.waypoints, session.capturedIndexes);
  const remaining = session.waypoints.slice(session.resumeWaypointIndex);
  return remaining.slice(remaining.findIndex((waypoint) => waypoint.takePhoto));
}

/** Returns the route index of the waypoint that the aircraft is flying to. */
export function getNextRouteIndex(session, sample) {
  return Math.max(session.firstOpenRouteIndex, (sample?.routeIndex ?? -1) + 1);
}
