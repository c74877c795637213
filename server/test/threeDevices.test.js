import { beforeAll, describe, expect, test } from "vitest";
import { createRandom } from "../../test/createRandom.js";
import { createDevice } from "./simulation/createDevice.js";
import { createUserActions } from "./simulation/createUserActions.js";
import { setUpServer, signInToNewAccount } from "./testServer.js";

const SEEDS = Array.from({ length: Number(process.env.SYNC_SEED_COUNT ?? 5) }, (_, index) => index + 1);
const STEP_COUNT = 200;
const YEAR_MS = 365 * 86_400_000;
const ACTION_WEIGHTS = {
  createProject: 1,
  renameProject: 3,
  appendNote: 4,
  deleteProject: 1,
  createMission: 2,
  editRoute: 7,
  editDetails: 4,
  deleteMission: 1,
  flyMission: 6,
};
const ACTION_NAMES = Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name));

const server = setUpServer({ instanceCount: 2 });

/** Runs a random history on three devices, then syncs them without faults and reads them and a fourth, new device. */
async function runHistory(seed) {
  const random = createRandom(seed);
  const { token } = await signInToNewAccount(server);
  const addDevice = (clockErrorMs) => createDevice({ instances: server.instances, token, random, clockErrorMs });
  const devices = await Promise.all([0, -3 * YEAR_MS, 5 * YEAR_MS].map(addDevice));
  const syncAll = () => Promise.all(devices.map((device) => device.sync()));
  const { actions, history } = createUserActions(random);

  await actions.createProject(devices[0]);
  await actions.createMission(devices[0]);
  await devices[0].sync();
  await syncAll();
  // Every history has at least one conflict.
  for (const device of devices) await actions.editRoute(device);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const device = random.pick(devices);
    if (random.next() < 0.3) await device.sync({ lossRate: 0.25 });
    else await actions[random.pick(ACTION_NAMES)](device);
  }

  // The first round pushes in parallel; the second pulls what the others pushed.
  await syncAll();
  devices.push(await addDevice(0));
  await syncAll();
  return { history, devices, rowsByDevice: await Promise.all(devices.map((device) => device.readRows())) };
}

describe.each(SEEDS)("three devices on two instances, seed %i", (seed) => {
  let history, devices, rowsByDevice, rows;

  beforeAll(async () => {
    ({ history, devices, rowsByDevice } = await runHistory(seed));
    [rows] = rowsByDevice;
  });

  test("every device ends with the same rows as a new one", () => {
    for (const deviceRows of rowsByDevice) expect(deviceRows).toEqual(rowsByDevice.at(-1));
  });

  test("no change stays unsent or rejected", async () => {
    for (const { outbox } of devices) expect(await outbox.getSummary()).toMatchObject({ unsentCount: 0 });
  });

  test("every project text survives unless a user replaced it", () => {
    const allText = rows.projects.map(({ name, notes }) => name + notes).join();
    expect([...history.projectTexts].filter((text) => !allText.includes(text))).toEqual([]);
  });

  test("every plan survives unless a user edited it further", () => {
    expect(rows.missions.map((mission) => mission.marginM)).toEqual(expect.arrayContaining([...history.planMarkers]));
  });

  test("conflicts made copies, and no plan is in two missions", () => {
    expect(rows.missions.some((mission) => mission.name.endsWith("(copy)"))).toBe(true);
    expect(new Set(rows.missions.map((mission) => mission.marginM)).size).toBe(rows.missions.length);
  });

  test("every flight keeps its photos, its route and its resume index", () => {
    expect(rows.flights).toHaveLength(history.flights.length);
    for (const { flightId, altitudeM, photoCount, endIndex } of history.flights) {
      const flight = rows.flights.find(({ id }) => id === flightId);
      const mission = rows.missions.find(({ id }) => id === flight.missionId);
      expect(rows.photos.filter((photo) => photo.flightId === flightId)).toHaveLength(photoCount);
      expect(mission.altitudeM).toBe(altitudeM);
      expect(mission.resumeWaypointIndex).toBeGreaterThanOrEqual(endIndex);
    }
  });
});
