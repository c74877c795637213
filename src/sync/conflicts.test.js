import { changeAltitude, createSampleMission, flySamplePhotos } from "../../test/storageFixtures.js";
import { createPilotBackend, createSyncedDevice } from "../../test/syncFixtures.js";

let backend;
let tablet;
let office;
let mission;

async function listAltitudesByName(device) {
  const missions = await device.missions.listByProject(mission.projectId);
  return missions.map(({ name, altitudeM }) => `${name}: ${altitudeM}`).sort();
}

/** The office's changes reach the server first. */
async function syncBothDevices() {
  await office.sync();
  await tablet.sync();
  await office.sync();
}

beforeEach(async () => {
  backend = createPilotBackend();
  tablet = await createSyncedDevice(backend);
  office = await createSyncedDevice(backend);
  mission = await createSampleMission(office);
  await syncBothDevices();
});

describe("a mission edited on two devices", () => {
  const BOTH_VERSIONS = ["North field (copy): 90", "North field: 80"];

  beforeEach(async () => {
    await changeAltitude(office, mission, 80);
    await changeAltitude(tablet, mission, 90);
  });

  test("keeps both versions on both devices", async () => {
    await syncBothDevices();

    expect(await listAltitudesByName(tablet)).toEqual(BOTH_VERSIONS);
    expect(await listAltitudesByName(office)).toEqual(BOTH_VERSIONS);
  });

  test("keeps the waypoints of each version", async () => {
    await syncBothDevices();

    expect((await tablet.missions.getWaypoints(mission.id))[0].altM).toBe(80);
  });

  test("is reported once on each device", async () => {
    await syncBothDevices();

    const expected = [{ code: "missionCopied", name: "North field", copyName: "North field (copy)" }];
    expect((await tablet.outbox.getSummary()).conflicts).toMatchObject(expected);
    expect((await office.outbox.getSummary()).conflicts).toMatchObject(expected);
  });

  test("is not reported on a device that signs in later", async () => {
    await syncBothDevices();
    const newDevice = await createSyncedDevice(backend);

    await newDevice.sync();

    expect((await newDevice.outbox.getSummary()).conflicts).toEqual([]);
  });

  test("has the conflict state until it is acknowledged", async () => {
    await syncBothDevices();
    const { conflicts } = await tablet.outbox.getSummary();
    expect(await tablet.missions.get(mission.id)).toMatchObject({ syncState: "conflict" });

    await tablet.outbox.acknowledgeConflicts([conflicts[0].id]);

    expect(await tablet.missions.get(mission.id)).toMatchObject({ syncState: "synced" });
  });

  test("is copied once when a response is lost", async () => {
    await office.sync();
    backend.dropNextResponse();
    await expect(tablet.sync()).rejects.toThrow();

    await tablet.sync();

    expect(await listAltitudesByName(tablet)).toEqual(BOTH_VERSIONS);
  });

  test("is copied once when one editor saves twice", async () => {
    await changeAltitude(tablet, mission, 100);

    await syncBothDevices();

    expect(await listAltitudesByName(tablet)).toEqual(["North field (copy): 100", "North field: 80"]);
  });
});

test("an editor that was open during a pull does not overwrite the pulled edit", async () => {
  await changeAltitude(office, mission, 80);
  await syncBothDevices();

  await changeAltitude(tablet, mission, 90);
  await tablet.sync();

  expect(await listAltitudesByName(tablet)).toEqual(["North field (copy): 90", "North field: 80"]);
});

test("a device does not conflict with itself", async () => {
  await changeAltitude(tablet, mission, 80);
  await tablet.sync();

  await changeAltitude(tablet, mission, 90);
  await tablet.sync();

  expect(await listAltitudesByName(tablet)).toEqual(["North field: 90"]);
});

test("flights and the resume index stay with the plan that they flew", async () => {
  await flySamplePhotos(tablet, mission, 3);
  await changeAltitude(office, mission, 80);

  await syncBothDevices();

  const missions = await tablet.missions.listByProject(mission.projectId);
  expect(missions.sort((left, right) => left.altitudeM - right.altitudeM)).toMatchObject([
    { altitudeM: 60, state: "paused", resumeWaypointIndex: 3, capturedPhotoCount: 3 },
    { altitudeM: 80, state: "ready", resumeWaypointIndex: 0, capturedPhotoCount: 0 },
  ]);
});

test("a flight restores a project that another device deleted", async () => {
  await office.projects.remove(mission.projectId);
  await flySamplePhotos(tablet, mission, 1);

  await syncBothDevices();

  expect(await office.projects.list()).toMatchObject([{ pausedMissionCount: 1 }]);
});

test("an edit cancels a deletion that did not see it", async () => {
  await changeAltitude(office, mission, 80);
  await tablet.missions.remove(mission.id);

  await syncBothDevices();

  expect(await listAltitudesByName(tablet)).toEqual(["North field: 80"]);
});

test("a deletion that saw every edit takes effect", async () => {
  await tablet.missions.remove(mission.id);

  await syncBothDevices();

  expect(await listAltitudesByName(office)).toEqual([]);
});

test("a purge that meets an edit restores the erased photos", async () => {
  const flight = await flySamplePhotos(tablet, mission, 2);
  await syncBothDevices();
  await office.projects.update(mission.projectId, { notes: "Still needed" });
  await tablet.projects.remove(mission.projectId);
  await tablet.flights.purge();

  await syncBothDevices();

  expect(await tablet.photos.listByFlight(flight.id)).toHaveLength(2);
});

test("two edits of a project's notes keep both texts", async () => {
  await office.projects.update(mission.projectId, { notes: "From the office" });
  await tablet.projects.update(mission.projectId, { notes: "From the field" });

  await syncBothDevices();

  expect((await tablet.projects.get(mission.projectId)).notes).toMatch(/From the field.*From the office/s);
});
