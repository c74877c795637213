import { expect, test } from "vitest";
import { MAX_ROWS_PER_PAGE } from "../../src/sync/pages.js";
import {
  MAX_CHANGES_PER_PUSH,
  MAX_PUSH_BODY_BYTES,
  pullResponseSchema,
  pushResponseSchema,
} from "../../src/sync/schemas.js";
import {
  createFlight,
  createPhotos,
  createPlan,
  createProgress,
  createProject,
  createSafetyProfile,
  createWaypoints,
  deleteMission,
  deleteProject,
  editPlan,
  editProject,
  purgeProject,
} from "../changes.js";
import { filterRecords } from "../protocolDevice.js";
import { createSyncedAccount, describeContract } from "./describeContract.js";

const getStatuses = (results) => results.map((result) => result.code ?? result.status);

describeContract("push and pull", (backend) => {
  test("a pull returns only what changed since its cursor", async () => {
    const { tablet, office, project } = await createSyncedAccount(backend);
    await tablet.push(editProject(project, { name: "Quarry" }));
    expect(await office.pull()).toMatchObject([{ type: "project", data: { name: "Quarry" } }]);
    expect(await office.pull()).toEqual([]);
  });

  test("progress, flights and photos do not resend the plan", async () => {
    const { tablet, office, plan } = await createSyncedAccount(backend);
    const flight = createFlight(plan);
    await tablet.push(flight, createPhotos(flight, 2), createProgress(plan, "inProgress", 2));
    expect((await office.pull()).map((record) => record.type)).toEqual(["flight", "photos", "progress"]);
  });

  test("a pull of every record type matches the published schema", async () => {
    const { token, tablet, plan } = await createSyncedAccount(backend);
    const flight = createFlight(plan);
    await tablet.push(createSafetyProfile(plan, 80), flight, createPhotos(flight, 2));
    const page = await backend.apiClient.pullChanges(token, 0);
    expect(new Set(page.records.map((record) => record.type)).size).toBe(7);
    expect(pullResponseSchema.parse(page)).toEqual(page);
  });

  test("results of every status match the published schema", async () => {
    const { tablet, office, plan } = await createSyncedAccount(backend);
    await office.push(editPlan(plan, { altitudeM: 70 }));
    const results = await tablet.push(createProject(), editPlan(plan, { altitudeM: 80 }), createProject({ name: "" }));
    expect(results.map((result) => result.status)).toEqual(["applied", "conflict", "rejected"]);
    expect(pushResponseSchema.parse({ results })).toEqual({ results });
  });

  test.each([
    ["SQL and markup", `'); DROP TABLE projects; -- <b>"\\`],
    ["Chinese and emoji", "深圳湾 🚁"],
    ["a null character and an unpaired surrogate", "a\u0000b\ud83d"],
  ])("text with %s comes back unchanged", async (_, notes) => {
    const { tablet, office } = await createSyncedAccount(backend);
    await tablet.push(createProject({ notes }));
    expect((await office.pull())[0].data.notes).toBe(notes);
  });

  test("a field that only a newer app knows comes back unchanged", async () => {
    const { tablet, office, plan } = await createSyncedAccount(backend);
    await tablet.push(editPlan(plan, { terrainFollowing: true }));
    expect((await office.pull())[0].data.terrainFollowing).toBe(true);
  });

  test("a plan of 50,000 waypoints comes back exactly", async () => {
    const { tablet, office, project } = await createSyncedAccount(backend);
    const waypoints = createWaypoints(50_000);
    await tablet.push(createPlan(project, { waypoints }));
    const [pulledPlan] = await office.pull();
    expect(JSON.stringify(pulledPlan.waypoints) === JSON.stringify(waypoints)).toBe(true);
  });

  test("a retry returns the first result and makes no second copy", async () => {
    const { tablet, office, plan, readMissions } = await createSyncedAccount(backend);
    await office.push(editPlan(plan, { altitudeM: 70 }));
    const edit = editPlan(plan, { altitudeM: 80 });
    const [firstResults, ...retryResults] = await Promise.all([
      tablet.push(edit),
      tablet.push(edit),
      tablet.push(edit),
    ]);
    expect(retryResults).toEqual([firstResults, firstResults]);
    expect(await readMissions()).toHaveLength(2);
  });

  test("a late retry does not undo a later change", async () => {
    const { tablet, project, readRecords } = await createSyncedAccount(backend);
    const deletion = deleteProject(project);
    await tablet.push(deletion, deleteProject(project, null));
    await tablet.push(deletion);
    expect(await readRecords("project")).toMatchObject([{ deletedAt: null }]);
  });

  test("a photo that is sent twice is stored once", async () => {
    const { tablet, plan, readRecords } = await createSyncedAccount(backend);
    const flight = createFlight(plan);
    await tablet.push(flight, createPhotos(flight, 2), createPhotos(flight, 3));
    expect((await readRecords("photos"))[0].photos.map((photo) => photo.index)).toEqual([0, 1, 2]);
  });

  test("an invalid change is rejected with its field and does not block the next", async () => {
    const { tablet } = await createSyncedAccount(backend);
    expect(await tablet.push(createProject({ siteLat: 91 }), createProject())).toMatchObject([
      { status: "rejected", code: "invalidChange", message: expect.stringContaining("data.siteLat") },
      { status: "applied" },
    ]);
  });

  test("a change that lacked its parent succeeds when retried after it", async () => {
    const { tablet } = await createSyncedAccount(backend);
    const project = createProject();
    const plan = createPlan(project);
    expect(getStatuses(await tablet.push(plan, project, plan))).toEqual(["missingParent", "applied", "applied"]);
  });

  test("a push of too many changes is refused", async () => {
    const { tablet } = await createSyncedAccount(backend);
    const changes = Array.from({ length: MAX_CHANGES_PER_PUSH + 1 }, () => createProject());
    await expect(tablet.push(...changes)).rejects.toMatchObject({ code: "invalidRequest", status: 400 });
  });

  test("a push over the size limit is refused", async () => {
    const { tablet } = await createSyncedAccount(backend);
    const change = createProject({ notes: "x".repeat(MAX_PUSH_BODY_BYTES) });
    await expect(tablet.push(change)).rejects.toMatchObject({ code: "payloadTooLarge", status: 413 });
  });

  test("more photos than fit a page arrive once each, over several pages", async () => {
    const { token, tablet, office, plan } = await createSyncedAccount(backend);
    const flight = createFlight(plan);
    const photoChanges = [0, 1000, 2000, 3000].map((firstIndex) => createPhotos(flight, 1000, firstIndex));
    await tablet.push(flight, ...photoChanges);
    expect(await backend.apiClient.pullChanges(token, 0)).toMatchObject({ hasMore: true, cursor: MAX_ROWS_PER_PAGE });
    const photos = filterRecords(await office.pull(), "photos").flatMap((record) => record.photos);
    expect(photos).toEqual(photoChanges.flatMap((change) => change.photos));
  });

  test("a page ends after a large plan", async () => {
    const { token, tablet, project } = await createSyncedAccount(backend);
    const createLargePlan = () => createPlan(project, { waypoints: createWaypoints(30_000) });
    await tablet.push(createLargePlan(), createLargePlan());
    const { records, hasMore } = await backend.apiClient.pullChanges(token, 0);
    expect({ planCount: filterRecords(records, "plan").length, hasMore }).toEqual({ planCount: 2, hasMore: true });
  });

  test("a device that pulls during parallel pushes misses none of them", async () => {
    const { tablet, office } = await createSyncedAccount(backend);
    const records = [];
    const pushes = Array.from({ length: 40 }, () => tablet.push(createProject()));
    for (const push of pushes) {
      await push;
      records.push(...(await office.pull()));
    }
    expect(records).toHaveLength(40);
  });
});

describeContract("account scoping", (backend) => {
  test("changes that name another account's rows are rejected", async () => {
    const { tablet, project, plan } = await createSyncedAccount(backend);
    const flight = createFlight(plan);
    await tablet.push(flight);
    const { tablet: otherDevice } = await createSyncedAccount(backend);
    const changes = [
      createPlan(project),
      editPlan(plan, { name: "Other" }),
      createProgress(plan, "aborted", 1),
      createSafetyProfile(plan, 20),
      createFlight(plan),
      createPhotos(flight, 1),
      deleteMission(plan),
      deleteProject(project),
      purgeProject(project),
    ];
    expect(getStatuses(await otherDevice.push(...changes))).toEqual(changes.map(() => "missingParent"));
  });

  test("ids and change ids that another account uses make separate rows", async () => {
    const { tablet, project, plan } = await createSyncedAccount(backend);
    const { tablet: otherDevice } = await createSyncedAccount(backend);
    await otherDevice.push({ ...project, data: { ...project.data, name: "Other" } }, plan);
    expect(await otherDevice.pull()).toMatchObject([
      { data: { name: "Other" } },
      { type: "plan" },
      { type: "progress" },
    ]);
    expect(await tablet.pull()).toEqual([]);
  });

  test("a purge leaves the photos of another account that uses the same ids", async () => {
    const { tablet, project, plan, readRecords } = await createSyncedAccount(backend);
    const flight = createFlight(plan, { endedAt: 1, endReason: "completed" });
    await tablet.push(flight, createPhotos(flight, 3));
    const { tablet: otherDevice } = await createSyncedAccount(backend);
    const changes = [project, plan, flight, deleteProject(project), purgeProject(project)];
    expect(getStatuses(await otherDevice.push(...changes))).toEqual(changes.map(() => "applied"));
    expect(await readRecords("photos")).toMatchObject([{ photos: { length: 3 } }]);
  });

  test("a first pull holds only the account's own rows", async () => {
    await createSyncedAccount(backend);
    const { project, readRecords } = await createSyncedAccount(backend);
    expect(await readRecords("project")).toMatchObject([{ projectId: project.projectId }]);
  });
});
