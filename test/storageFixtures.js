import { planMission } from "../src/planning/planMission.js";
import { createGridMission, createRectangle, PHANTOM, toPolygon } from "./planningFixtures.js";

/** Returns `{ mission, waypoints }` for a small grid in the project `projectId`. */
export function planSmallMission(projectId, overrides = {}) {
  const plan = createGridMission({ name: "North field", polygon: toPolygon(createRectangle(100, 50)), ...overrides });
  const { waypoints, projection } = planMission(plan, PHANTOM);
  return { mission: { ...plan, projectId, projection }, waypoints };
}

export function createSampleProject(repositories, fields = {}) {
  return repositories.projects.create({ name: "Site A", jobType: "topographic", ...fields });
}

/** Saves a small mission, in a new project unless `overrides.projectId` names one. */
export async function createSampleMission(repositories, overrides = {}) {
  const projectId = overrides.projectId ?? (await createSampleProject(repositories)).id;
  const { mission, waypoints } = planSmallMission(projectId, overrides);
  return repositories.missions.save(mission, waypoints);
}

/** Saves `mission` with another altitude, and so another route. */
export function changeAltitude(repositories, mission, altitudeM) {
  const { mission: plan, waypoints } = planSmallMission(mission.projectId, { ...mission, altitudeM });
  return repositories.missions.save(plan, waypoints);
}

export function startSampleFlight(repositories, mission, relatedWrites = {}) {
  const flight = { missionId: mission.id, batteryIndex: 1, startWaypoint: 0, gsdCm: 1.65 };
  return repositories.flights.start(flight, { missionProgress: { state: "inProgress" }, ...relatedWrites });
}

/** Returns the photo number `index` of a flight, taken at the waypoint of the same index. */
export function createSamplePhoto(flightId, index) {
  const position = { lat: 47 + index * 1e-6, lon: 8, altM: 60, pitchDeg: -90, headingDeg: 90 };
  return {
    flightId,
    index,
    ...position,
    takenAt: index * 2000,
    waypointIndex: index,
    fileName: null,
    fileNumber: index,
  };
}

export function confirmSamplePhoto(repositories, flight, index) {
  return repositories.flights.confirmPhotos(
    [createSamplePhoto(flight.id, index)],
    { photosTaken: index + 1, endWaypoint: index },
    { missionProgress: { resumeWaypointIndex: index + 1 } },
  );
}

/** Flies the first `photoCount` waypoints of `mission` and leaves it paused. */
export async function flySamplePhotos(repositories, mission, photoCount) {
  const flight = await startSampleFlight(repositories, mission);
  for (let index = 0; index < photoCount; index++) await confirmSamplePhoto(repositories, flight, index);
  const changes = { endedAt: flight.startedAt + 60_000, endReason: "lowBattery" };
  return repositories.flights.update(flight.id, changes, { missionProgress: { state: "paused" } });
}

export const SAMPLE_SAFETY_PROFILE = {
  rthAltM: 80,
  lowBatteryPct: 30,
  maxDistanceM: 500,
  signalLossAction: "rth",
  obstacleHeightM: 12,
};
