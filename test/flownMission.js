import { findDroneModel } from "../src/drone/droneModels.js";
import { createLocalProjection } from "../src/planning/geodesy.js";
import { planMission } from "../src/planning/planMission.js";
import { toPolygon } from "./planningFixtures.js";

const STARTED_AT = Date.UTC(2026, 4, 12, 9, 30);
const PHOTO_INTERVAL_MS = 2500;
const SWAP_DURATION_MS = 240_000;
const ORIGIN = { lat: 51.45973, lon: -0.98066 };
const { toGeographic } = createLocalProjection(ORIGIN);

const READINGS = {
  controller: "ok",
  model: "ok",
  gps: "18",
  battery: "98",
  storage: "61200",
  compass: "ok",
  imu: "ok",
  homePoint: "ok",
};
const CHECKLIST = [
  ...Object.entries(READINGS).map(([itemKey, value]) => ({ itemKey, status: "ok", value })),
  ...["propellers", "siteClear", "airspace"].map((itemKey) => ({ itemKey, status: "manualOk", value: "" })),
];

/** Returns a GeoJSON Polygon from `[x, y]` pairs in metres east and north of a point in Reading. */
export function createSitePolygon(corners) {
  return toPolygon(corners, { origin: ORIGIN });
}

/**
 * Returns the stored rows of a mission that was planned by `planMission` and flown exactly: by default 350 photos of a
 * 400 × 250 m site. `missedIndexes` have no photo, and a mission stops before `resumeWaypointIndex`.
 */
export function createFlownMission({ missedIndexes = [], photosPerFlight = 200, ...missionFields } = {}) {
  const home = toGeographic({ x: -35, y: 60 });
  const plan = {
    name: "Weekly site map",
    mode: "grid",
    polygon: createSitePolygon([
      [0, 0],
      [400, 0],
      [400, 250],
      [0, 250],
    ]),
    altitudeM: 60,
    frontOverlapPct: 80,
    sideOverlapPct: 70,
    gimbalPitchDeg: -90,
    speedMs: 6,
    droneModelId: "phantom4Pro",
    marginM: 0,
    exclusionZones: [],
    highestGroundM: null,
    state: "completed",
    homeLat: home.lat,
    homeLon: home.lon,
    ...missionFields,
  };
  const { waypoints, projection } = planMission(plan, findDroneModel(plan.droneModelId));
  const mission = { resumeWaypointIndex: waypoints.length, ...plan, projection };
  const capturedWaypoints = waypoints.filter(
    ({ index, takePhoto }) => takePhoto && index < mission.resumeWaypointIndex && !missedIndexes.includes(index),
  );

  const flights = [];
  const photosByFlight = [];
  for (let offset = 0; offset < capturedWaypoints.length; offset += photosPerFlight) {
    const flightWaypoints = capturedWaypoints.slice(offset, offset + photosPerFlight);
    const isLast = offset + photosPerFlight >= capturedWaypoints.length;
    const flight = createFlight(mission, flightWaypoints, flights.at(-1), isLast);
    flights.push(flight);
    photosByFlight.push(
      flightWaypoints.map((waypoint, index) => createPhoto(flight, waypoint, index, offset + index + 1)),
    );
  }
  return {
    project: {
      name: "Riverside Quarter",
      jobType: "topographic",
      siteLabel: "Reading, United Kingdom",
      highestGroundM: 4,
    },
    mission,
    waypoints,
    flights,
    photos: photosByFlight.flat(),
    checklists: flights.map(() => CHECKLIST),
    safetyProfile: { rthAltM: 80, lowBatteryPct: 30, maxDistanceM: 600, signalLossAction: "rth", obstacleHeightM: 0 },
  };
}

function createFlight({ state, projection }, flightWaypoints, previousFlight, isLast) {
  const startedAt = previousFlight ? previousFlight.endedAt + SWAP_DURATION_MS : STARTED_AT;
  const batteryIndex = (previousFlight?.batteryIndex ?? 0) + 1;
  const share = flightWaypoints.length / projection.photoCount;
  return {
    id: `flight-${batteryIndex}`,
    batteryIndex,
    startedAt,
    endedAt: startedAt + flightWaypoints.length * PHOTO_INTERVAL_MS,
    startWaypoint: flightWaypoints[0].index,
    endWaypoint: flightWaypoints.at(-1).index,
    photosTaken: flightWaypoints.length,
    endReason: (isLast && { completed: "completed", aborted: "emergency" }[state]) || "lowBattery",
    areaM2: projection.areaM2 * share,
    gsdCm: projection.gsdCm,
    plannedDurationS: projection.durationS * share,
    isGapReflight: false,
  };
}

function createPhoto(flight, waypoint, index, fileNumber) {
  return {
    flightId: flight.id,
    index,
    lat: waypoint.lat,
    lon: waypoint.lon,
    altM: waypoint.altM,
    pitchDeg: waypoint.gimbalPitchDeg,
    headingDeg: waypoint.headingDeg,
    takenAt: flight.startedAt + index * PHOTO_INTERVAL_MS,
    waypointIndex: waypoint.index,
    fileName: `DJI_${String(fileNumber).padStart(4, "0")}.JPG`,
    fileNumber,
  };
}
