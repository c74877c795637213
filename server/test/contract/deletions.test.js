import { describe, expect, test } from "vitest";
import {
  createFlight,
  createPhotos,
  createPlan,
  deleteMission,
  deleteProject,
  editPlan,
  editProject,
  purgeProject,
} from "../changes.js";
import { filterRecords } from "../protocolDevice.js";
import { createSyncedAccount, describeContract } from "./describeContract.js";

const PROJECT = {
  recordType: "project",
  createDeletion: ({ project }, deletedAt) => deleteProject(project, deletedAt),
};
const MISSION = { recordType: "progress", createDeletion: ({ plan }, deletedAt) => deleteMission(plan, deletedAt) };

const WORK_CASES = [
  ["a project and its edit", PROJECT, ({ project }) => editProject(project, { notes: "Gate code 4411" })],
  ["a project and a new mission", PROJECT, ({ project }) => createPlan(project)],
  ["a project and a flight", PROJECT, ({ plan }) => createFlight(plan)],
  ["a mission and its edit", MISSION, ({ plan }) => editPlan(plan, { altitudeM: 70 })],
  ["a mission and a flight", MISSION, ({ plan }) => createFlight(plan)],
];

describeContract("deletions", (backend) => {
  describe.each(WORK_CASES)("%s", (_, { recordType, createDeletion }, createWork) => {
    const readDeletedAt = async (account) => (await account.readRecords(recordType))[0].deletedAt;

    test("work that arrives after the deletion restores it", async () => {
      const account = await createSyncedAccount(backend);
      await account.office.push(createDeletion(account));
      expect(await account.tablet.push(createWork(account))).toMatchObject([{ code: "restored" }]);
      expect(await readDeletedAt(account)).toBeNull();
    });

    test("a deletion that arrives after unseen work is cancelled", async () => {
      const account = await createSyncedAccount(backend);
      await account.tablet.push(createWork(account));
      expect(await account.office.push(createDeletion(account))).toMatchObject([{ code: "deletionCancelled" }]);
      expect(await readDeletedAt(account)).toBeNull();
    });

    test("a deletion after pulling the work is applied", async () => {
      const account = await createSyncedAccount(backend);
      await account.tablet.push(createWork(account));
      await account.office.pull();
      await account.office.push(createDeletion(account, 1234));
      expect(await readDeletedAt(account)).toBe(1234);
    });

    test("a deletion after the device's own work is applied", async () => {
      const account = await createSyncedAccount(backend);
      await account.tablet.push(createWork(account), createDeletion(account, 1234));
      expect(await readDeletedAt(account)).toBe(1234);
    });
  });

  test("undo restores a mission", async () => {
    const { tablet, plan, readMissions } = await createSyncedAccount(backend);
    await tablet.push(deleteMission(plan), deleteMission(plan, null));
    expect(await readMissions()).toMatchObject([{ deletedAt: null }]);
  });

  async function createFlownAccount({ endedAt = 1234 } = {}) {
    const account = await createSyncedAccount(backend);
    const flight = createFlight(account.plan, { endedAt });
    await account.tablet.push(flight, createPhotos(flight, 3));
    await account.office.pull();
    return { ...account, flight };
  }

  test("a deleted project keeps its flights", async () => {
    const { office, project, readRecords } = await createFlownAccount();
    await office.push(deleteProject(project));
    expect(await readRecords("flight")).toMatchObject([{ data: { batteryIndex: 1 } }]);
  });

  test("a purge erases a deleted project's flights and photos", async () => {
    const { office, project, readRecords } = await createFlownAccount();
    await office.push(deleteProject(project), purgeProject(project));
    expect(await readRecords("flight")).toMatchObject([{ data: null }]);
    expect(await readRecords("photos")).toEqual([]);
  });

  test("a purge that meets an unseen flight is cancelled, and the device pulls the logs again", async () => {
    const { tablet, office, project, plan } = await createFlownAccount();
    await tablet.push(createFlight(plan));
    const [, purgeResult] = await office.push(deleteProject(project), purgeProject(project));
    const records = await office.pull();
    expect(purgeResult.code).toBe("deletionCancelled");
    expect(filterRecords(records, "flight")).toHaveLength(2);
    expect(filterRecords(records, "photos")).toMatchObject([{ photos: { length: 3 } }]);
  });

  test("a flight that was in the air during a purge comes back with all its photos", async () => {
    const { tablet, office, project, plan, flight } = await createFlownAccount({ endedAt: null });
    await office.push(deleteProject(project), purgeProject(project));
    await office.pull();
    const endedFlight = { ...createFlight(plan, { endedAt: 1234 }), flightId: flight.flightId };
    await tablet.push(endedFlight, createPhotos(flight, 2, 3));
    expect(filterRecords(await office.pull(), "photos").flatMap((record) => record.photos)).toHaveLength(5);
  });

  test("a flight that arrives after a purge is kept", async () => {
    const { tablet, office, project, plan, readRecords } = await createFlownAccount();
    await office.push(deleteProject(project), purgeProject(project));
    await tablet.push(createFlight(plan, { batteryIndex: 2 }));
    expect(await readRecords("flight")).toMatchObject([{ data: null }, { data: { batteryIndex: 2 } }]);
  });
});
