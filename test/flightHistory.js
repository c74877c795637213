import { createSampleMission } from "./storageFixtures.js";

const HOUR_MS = 3_600_000;
const FLIGHT_DEFAULTS = {
  batteryIndex: 1,
  startWaypoint: 0,
  photosTaken: 100,
  endReason: "completed",
  areaM2: 50_000,
  gsdCm: 2,
  plannedDurationS: 1500,
};

/** Stores a finished flight of `mission` that starts at `fields.startedAt` and lasts `durationS`, without photo rows. */
export function addFlight(repositories, mission, { durationS = 1800, ...fields }) {
  const endedAt = fields.startedAt + durationS * 1000;
  return repositories.flights.start({ ...FLIGHT_DEFAULTS, missionId: mission.id, endedAt, ...fields });
}

/** Stores `flightCount` flights in 50 projects, two to a mission, one every four hours up to `now`. */
export async function addFlightHistory(repositories, flightCount, now) {
  const projectIds = [];
  let mission;
  for (let index = 0; index < flightCount; index++) {
    if (index % 2 === 0) {
      const projectIndex = (index / 2) % 50;
      mission = await createSampleMission(repositories, {
        projectId: projectIds[projectIndex],
        name: `Survey ${index / 2 + 1}`,
      });
      projectIds[projectIndex] = mission.projectId;
    }
    const figures = {
      durationS: 900 + ((index * 37) % 900),
      gsdCm: 1.2 + (index % 7) / 5,
      photosTaken: 150 + (index % 200),
    };
    await addFlight(repositories, mission, {
      startedAt: now - (index + 1) * 4 * HOUR_MS,
      batteryIndex: 1 + (index % 2),
      ...figures,
    });
  }
  return projectIds;
}
