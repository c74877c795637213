import {
  changeAltitude,
  confirmSamplePhoto,
  createSampleMission,
  createSamplePhoto,
  createSampleProject,
  flySamplePhotos,
  SAMPLE_SAFETY_PROFILE,
  startSampleFlight,
} from "../../test/storageFixtures.js";
import { createPilotBackend, createSyncedDevice } from "../../test/syncFixtures.js";
import { ApiError } from "../api/ApiError.js";

const INVALID_NAME = "x".repeat(201);

let backend;
let tablet;
let office;

/** Returns the backend's client with `beforeRequest(...parameters)` awaited before each call of `methodName`. */
function interceptRequests(methodName, beforeRequest) {
  async function sendRequest(...parameters) {
    await beforeRequest(...parameters);
    return backend.apiClient[methodName](...parameters);
  }
  return { ...backend.apiClient, [methodName]: sendRequest };
}

async function listPushedChanges(device) {
  const pushedChanges = [];
  await device.sync({
    apiClient: interceptRequests("pushChanges", (_token, changes) => pushedChanges.push(...changes)),
  });
  return pushedChanges;
}

async function syncBothDevices() {
  await tablet.sync();
  await office.sync();
}

beforeEach(async () => {
  backend = createPilotBackend();
  tablet = await createSyncedDevice(backend);
  office = await createSyncedDevice(backend);
});

describe("another device receives", () => {
  test("a project and its mission with identical waypoints", async () => {
    const { id } = await createSampleMission(tablet);

    await syncBothDevices();

    expect(await office.projects.list()).toEqual(await tablet.projects.list());
    expect(await office.missions.get(id)).toEqual(await tablet.missions.get(id));
    expect(await office.missions.getWaypoints(id)).toEqual(await tablet.missions.getWaypoints(id));
  });

  test("a flight with its photos and the resume index", async () => {
    const mission = await createSampleMission(tablet);
    const flight = await flySamplePhotos(tablet, mission, 3);

    await syncBothDevices();

    expect(await office.flights.get(flight.id)).toEqual(flight);
    expect(await office.photos.listByFlight(flight.id)).toEqual(await tablet.photos.listByFlight(flight.id));
    expect(await office.missions.get(mission.id)).toMatchObject({ state: "paused", resumeWaypointIndex: 3 });
  });

  test("checklist results", async () => {
    const checklistResults = [{ itemKey: "gps", status: "ok", value: "14" }];
    const flight = await startSampleFlight(tablet, await createSampleMission(tablet), { checklistResults });

    await syncBothDevices();

    expect(await office.checklistResults.listByFlight(flight.id)).toEqual(checklistResults);
  });

  test("a safety profile", async () => {
    const safetyProfile = { missionId: (await createSampleMission(tablet)).id, ...SAMPLE_SAFETY_PROFILE };
    await tablet.safetyProfiles.save(safetyProfile);

    await syncBothDevices();

    expect(await office.safetyProfiles.get(safetyProfile.missionId)).toEqual(safetyProfile);
  });

  test("the language and units, but no other setting", async () => {
    await tablet.settings.update({ language: "zh", units: "imperial", altitudeLimitM: 150 });

    await syncBothDevices();

    expect(await office.settings.get()).toMatchObject({ language: "zh", units: "imperial", altitudeLimitM: 120 });
  });

  test("a purge", async () => {
    const flight = await flySamplePhotos(tablet, await createSampleMission(tablet), 2);
    await syncBothDevices();
    await tablet.projects.remove(flight.projectId);
    await tablet.flights.purge();

    await syncBothDevices();

    expect(await office.flights.get(flight.id)).toBeNull();
    expect(await office.photos.listByFlight(flight.id)).toEqual([]);
  });

  test("more photos than fit in one change or one page, with progress", async () => {
    const flight = await startSampleFlight(tablet, await createSampleMission(tablet));
    const photos = Array.from({ length: 2100 }, (_, index) => createSamplePhoto(flight.id, index));
    await tablet.flights.confirmPhotos(photos, { photosTaken: photos.length });
    await tablet.sync();
    const onPullProgress = jest.fn();

    await office.sync({ onPullProgress });

    expect(await office.photos.listByFlight(flight.id)).toHaveLength(2100);
    expect(onPullProgress.mock.calls).toEqual([[0], [expect.closeTo(0.95, 1)]]);
  });
});

describe("pushing", () => {
  test("turns a local project into a synced one", async () => {
    const { id } = await createSampleProject(tablet);

    await tablet.sync();

    expect(await tablet.projects.get(id)).toMatchObject({ syncState: "synced" });
  });

  test("a flight sends no waypoints, and one change of each type", async () => {
    const mission = await createSampleMission(tablet);
    await tablet.sync();
    await flySamplePhotos(tablet, mission, 10);

    expect((await listPushedChanges(tablet)).map((change) => change.type)).toEqual(["flight", "progress", "photos"]);
  });

  test("more changes than fit in one request sends them all", async () => {
    await flySamplePhotos(tablet, await createSampleMission(tablet), 600);

    await tablet.sync();

    expect(await tablet.outbox.getSummary()).toMatchObject({ unsentCount: 0 });
  });

  test("keeps the changes queued when the server is unreachable", async () => {
    const { id } = await createSampleProject(tablet);
    backend.setReachable(false);

    await expect(tablet.sync()).rejects.toMatchObject({ code: "unreachable" });

    expect(await tablet.projects.get(id)).toMatchObject({ syncState: "local" });
  });

  test("also sends progress that was made during the request", async () => {
    const mission = await createSampleMission(tablet);
    const flight = await startSampleFlight(tablet, mission);
    const confirmOnce = jest.fn().mockImplementationOnce(() => confirmSamplePhoto(tablet, flight, 0));

    await tablet.sync({ apiClient: interceptRequests("pushChanges", confirmOnce) });
    await office.sync();

    expect(await office.missions.get(mission.id)).toMatchObject({ resumeWaypointIndex: 1, capturedPhotoCount: 1 });
  });

  test("loses no photo that was taken between a lost response and its retry", async () => {
    const flight = await startSampleFlight(tablet, await createSampleMission(tablet));
    await confirmSamplePhoto(tablet, flight, 0);
    backend.dropNextResponse();
    await expect(tablet.sync()).rejects.toThrow();
    await confirmSamplePhoto(tablet, flight, 1);

    await syncBothDevices();

    expect(await office.photos.listByFlight(flight.id)).toHaveLength(2);
  });
});

describe("pulling", () => {
  test("does not overwrite an edit that was made during the request", async () => {
    const { id } = await createSampleProject(tablet);
    const renameOnce = jest.fn().mockImplementationOnce(() => tablet.projects.update(id, { name: "Site B" }));

    await tablet.sync({ apiClient: interceptRequests("pullChanges", renameOnce) });

    expect(await tablet.projects.get(id)).toMatchObject({ name: "Site B" });
  });

  test("does not replace the route of a mission that this device is flying", async () => {
    const mission = await createSampleMission(tablet);
    await syncBothDevices();
    await startSampleFlight(tablet, mission);
    await changeAltitude(office, mission, 80);
    await office.sync();

    await tablet.sync();

    expect(await tablet.missions.get(mission.id)).toMatchObject({ altitudeM: 60, state: "inProgress" });
  });

  test("continues while another device is flying", async () => {
    const mission = await createSampleMission(tablet);
    const flight = await startSampleFlight(tablet, mission);
    await syncBothDevices();
    await confirmSamplePhoto(tablet, flight, 0);

    await syncBothDevices();

    expect(await office.missions.get(mission.id)).toMatchObject({ capturedPhotoCount: 1 });
  });

  test("skips a record type that only a newer app knows", async () => {
    const page = { records: [{ type: "groundControlPoint" }], cursor: 1, hasMore: false, latestVersion: 1 };

    await expect(tablet.sync({ apiClient: { pullChanges: async () => page } })).resolves.toBeUndefined();
  });
});

describe("a rejected change", () => {
  test("is shown and does not block the others", async () => {
    const { id, projectId } = await createSampleMission(tablet, { name: INVALID_NAME });
    await createSampleMission(tablet, { projectId, name: "Valid" });

    await syncBothDevices();

    expect((await tablet.outbox.getSummary()).rejections).toMatchObject([{ missionId: id, code: "invalidChange" }]);
    expect(await office.missions.listByProject(projectId)).toMatchObject([{ name: "Valid" }]);
  });

  test("is not overwritten by the server's version", async () => {
    const mission = await createSampleMission(tablet);
    await tablet.missions.save({ ...mission, name: INVALID_NAME });

    await tablet.sync();

    expect(await tablet.missions.get(mission.id)).toMatchObject({ name: INVALID_NAME, syncState: "failed" });
  });

  test("syncs with the flights that depend on it once it is corrected", async () => {
    const mission = await createSampleMission(tablet, { name: INVALID_NAME });
    await flySamplePhotos(tablet, mission, 2);
    await tablet.sync();

    await tablet.missions.save({ id: mission.id, name: "Valid" });
    await syncBothDevices();

    expect(await office.missions.get(mission.id)).toMatchObject({ name: "Valid", capturedPhotoCount: 2 });
    expect(await tablet.outbox.getSummary()).toMatchObject({ unsentCount: 0 });
  });

  test("is no longer shown once its mission is deleted", async () => {
    const { id, projectId } = await createSampleMission(tablet, { name: INVALID_NAME });
    await tablet.sync();

    await tablet.missions.remove(id);
    await tablet.sync();

    expect(await tablet.outbox.getSummary()).toMatchObject({ unsentCount: 0, rejections: [] });
    expect(await tablet.projects.get(projectId)).toMatchObject({ syncState: "synced" });
  });

  test("of a project loses none of its other edits when it is corrected", async () => {
    const { id } = await createSampleProject(tablet);
    await tablet.projects.update(id, { name: INVALID_NAME, notes: "Gate code 12" });
    await tablet.sync();

    await tablet.projects.update(id, { name: "Valid" });
    await tablet.sync();

    expect(await tablet.projects.get(id)).toMatchObject({ name: "Valid", notes: "Gate code 12", syncState: "synced" });
  });

  describe("in a body that a proxy refuses", () => {
    let projectId;

    beforeEach(async () => {
      ({ projectId } = await createSampleMission(tablet));
      const apiClient = interceptRequests("pushChanges", (_token, changes) => {
        if (changes.some((change) => change.type === "plan"))
          throw new ApiError({ code: "payloadTooLarge", status: 413 });
      });
      await tablet.sync({ apiClient });
    });

    test("is separated from the rest", async () => {
      await office.sync();

      expect(await office.projects.list()).toMatchObject([{ id: projectId, missionCount: 0 }]);
    });

    test("is sent again on request", async () => {
      await tablet.outbox.retryRejected();
      await syncBothDevices();

      expect(await office.projects.list()).toMatchObject([{ id: projectId, missionCount: 1 }]);
    });
  });
});
