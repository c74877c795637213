import { randomUUID } from "node:crypto";

// Builders of valid changes, without the `deviceId` and `baseVersion` that the pushing device adds.

const CREATED_AT = Date.UTC(2026, 5, 1);

export const createChange = (type, fields) => ({ id: randomUUID(), type, ...fields });

export function createProject(fields) {
  const site = { siteLabel: "Reading", siteLat: 51.45, siteLon: -0.97 };
  const data = {
    name: "Site A",
    jobType: "topographic",
    ...site,
    notes: "",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
  return createChange("project", { projectId: randomUUID(), baseData: null, data: { ...data, ...fields } });
}

export function editProject({ projectId, data }, fields) {
  return createChange("project", { projectId, baseData: data, data: { ...data, ...fields } });
}

export function createWaypoints(waypointCount, altitudeM = 60) {
  return Array.from({ length: waypointCount }, (_, index) => [
    51.45 + index / 1.3e6,
    -0.97 + index / 1.7e6,
    altitudeM,
    90,
    -90,
    1,
    0,
  ]);
}

export function createPlan({ projectId }, { waypoints = createWaypoints(3), ...fields } = {}) {
  const capture = { mode: "grid", altitudeM: 60, frontOverlapPct: 80, sideOverlapPct: 70, speedMs: 6 };
  const data = {
    name: "Survey",
    ...capture,
    droneModelId: "phantom4Pro",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
  return createChange("plan", {
    missionId: randomUUID(),
    projectId,
    basePlanVersion: null,
    data: { ...data, ...fields },
    waypoints,
  });
}

/** Edits a plan change or a pulled plan record. A new `altitudeM` gives a new route. */
export function editPlan({ id, planVersion = id, missionId, projectId, data, waypoints }, fields) {
  return createChange("plan", {
    missionId,
    projectId,
    basePlanVersion: planVersion,
    data: { ...data, ...fields },
    waypoints: fields.altitudeM ? createWaypoints(waypoints.length, fields.altitudeM) : waypoints,
  });
}

export function createProgress({ id: planVersion, missionId }, state, resumeWaypointIndex) {
  return createChange("progress", { missionId, planVersion, data: { state, resumeWaypointIndex } });
}

export function createSafetyProfile({ id: planVersion, missionId }, rthAltM) {
  const data = { rthAltM, lowBatteryPct: 30, maxDistanceM: 500, signalLossAction: "rth", obstacleHeightM: 0 };
  return createChange("safetyProfile", { missionId, planVersion, data });
}

export function createFlight({ id: planVersion }, fields) {
  const checklistResults = [{ itemKey: "gps", status: "ok", value: "18" }];
  const data = {
    batteryIndex: 1,
    startedAt: CREATED_AT,
    startWaypoint: 0,
    photosTaken: 0,
    checklistResults,
    ...fields,
  };
  return createChange("flight", { flightId: randomUUID(), planVersion, data });
}

export function createPhotos({ flightId }, photoCount, firstIndex = 0) {
  const photos = Array.from({ length: photoCount }, (_, offset) => {
    const index = firstIndex + offset;
    const position = {
      lat: 51.45 + index / 1.3e6,
      lon: -0.97 + index / 1.7e6,
      altM: 60,
      pitchDeg: -90,
      headingDeg: 90,
    };
    return {
      index,
      ...position,
      takenAt: CREATED_AT + index * 2000,
      waypointIndex: index,
      fileName: null,
      fileNumber: index,
    };
  });
  return createChange("photos", { flightId, photos });
}

export const deleteProject = ({ projectId }, deletedAt = CREATED_AT) =>
  createChange("projectDeletion", { projectId, deletedAt });
export const deleteMission = ({ missionId }, deletedAt = CREATED_AT) =>
  createChange("missionDeletion", { missionId, deletedAt });
export const purgeProject = ({ projectId }) => createChange("purge", { projectId });
