import { describe } from "vitest";
import { createMemoryBackend } from "../../../test/backend/createMemoryBackend.js";
import { createPlan, createProject } from "../changes.js";
import { createProtocolDevice, filterRecords } from "../protocolDevice.js";
import { setUpServer, signInToNewAccount } from "../testServer.js";

/** Runs `defineTests(backend)` against the in-memory backend and against the real server. */
export function describeContract(title, defineTests) {
  describe(`${title}, in-memory backend`, () => defineTests(createMemoryBackend()));
  describe(`${title}, server`, () => defineTests(setUpServer()));
}

/** Creates an account with one project and one mission, which the devices `tablet` and `office` have both pulled. */
export async function createSyncedAccount(backend, settings) {
  const { token } = await signInToNewAccount(backend, settings);
  const createDevice = () => createProtocolDevice(backend.apiClient, token);
  const [tablet, office] = [createDevice(), createDevice()];
  const project = createProject();
  const plan = createPlan(project);
  await tablet.push(project, plan);
  await Promise.all([tablet.pull(), office.pull()]);

  const readRecords = async (type) => filterRecords(await createDevice().pull(), type);

  /** Returns what a new device would show of each mission, the original first. */
  async function readMissions() {
    const records = await createDevice().pull();
    const missions = filterRecords(records, "plan").map(({ missionId, copyOfMissionId, data }) => {
      const filterOwn = (type) => filterRecords(records, type).filter((record) => record.missionId === missionId);
      const [{ deletedAt, data: progress }] = filterOwn("progress");
      const flightIds = filterOwn("flight").map((flight) => flight.flightId);
      const rthAltM = filterOwn("safetyProfile")[0]?.data?.rthAltM;
      return { missionId, copyOfMissionId, ...data, ...progress, deletedAt, flightIds, rthAltM };
    });
    return missions.sort((left, right) => Boolean(left.copyOfMissionId) - Boolean(right.copyOfMissionId));
  }

  return { token, tablet, office, project, plan, readRecords, readMissions };
}
