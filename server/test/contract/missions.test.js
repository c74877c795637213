import { expect, test } from "vitest";
import { createFlight, createPlan, createProgress, createSafetyProfile, editPlan } from "../changes.js";
import { filterRecords } from "../protocolDevice.js";
import { createSyncedAccount, describeContract } from "./describeContract.js";

describeContract("mission edits", (backend) => {
  test("a plan without waypoints is a draft", async () => {
    const { tablet, project } = await createSyncedAccount(backend);
    await tablet.push(createPlan(project, { waypoints: [] }));
    expect(filterRecords(await tablet.pull(), "progress")).toMatchObject([{ data: { state: "draft" } }]);
  });

  test("an edit of the latest plan replaces it", async () => {
    const { office, plan, readMissions } = await createSyncedAccount(backend);
    await office.push(editPlan(plan, { altitudeM: 70 }));
    expect(await readMissions()).toMatchObject([{ name: "Survey", altitudeM: 70 }]);
  });

  test.each([
    ["en", "Survey (copy)"],
    ["zh", "Survey（副本）"],
  ])("edits on two devices keep both versions, with the suffix of language %s", async (language, copyName) => {
    const { tablet, office, plan, readMissions } = await createSyncedAccount(backend, { language });
    await office.push(editPlan(plan, { altitudeM: 70 }));
    const [result] = await tablet.push(editPlan(plan, { altitudeM: 80 }));
    expect(result).toMatchObject({ status: "conflict", code: "missionCopied", missionId: plan.missionId });
    expect(await readMissions()).toMatchObject([
      { name: "Survey", altitudeM: 70 },
      { name: copyName, altitudeM: 80, missionId: result.copyMissionId, copyOfMissionId: plan.missionId },
    ]);
  });

  test("edits queued behind a conflict go to the same copy", async () => {
    const { tablet, office, plan, readMissions } = await createSyncedAccount(backend);
    await office.push(editPlan(plan, { altitudeM: 70 }));
    const firstEdit = editPlan(plan, { altitudeM: 80 });
    await tablet.push(firstEdit, editPlan(firstEdit, { altitudeM: 90 }));
    expect(await readMissions()).toMatchObject([{ altitudeM: 70 }, { name: "Survey (copy)", altitudeM: 90 }]);
  });

  test("a copy can be renamed", async () => {
    const { tablet, office, plan, readMissions } = await createSyncedAccount(backend);
    await office.push(editPlan(plan, { altitudeM: 70 }));
    await tablet.push(editPlan(plan, { altitudeM: 80 }));
    const copy = (await tablet.pull()).find((record) => record.copyOfMissionId);
    await tablet.push(editPlan(copy, { name: "High pass" }));
    expect(await readMissions()).toMatchObject([{ name: "Survey" }, { name: "High pass" }]);
  });

  test("two saves of one device from the same base do not conflict", async () => {
    const { office, plan, readMissions } = await createSyncedAccount(backend);
    await office.push(editPlan(plan, { altitudeM: 70 }), editPlan(plan, { altitudeM: 80 }));
    expect(await readMissions()).toMatchObject([{ altitudeM: 80 }]);
  });

  test("an edit queued behind a rejected one does not conflict", async () => {
    const { office, plan, readMissions } = await createSyncedAccount(backend);
    const rejectedEdit = editPlan(plan, { mode: "spiral" });
    await office.push(rejectedEdit, editPlan(rejectedEdit, { mode: "orbit" }));
    expect(await readMissions()).toMatchObject([{ mode: "orbit" }]);
  });

  test("a device whose edit became a copy pulls the original again", async () => {
    const { tablet, office, plan } = await createSyncedAccount(backend);
    await office.push(editPlan(plan, { altitudeM: 70 }));
    await tablet.pull();
    await tablet.push(editPlan(plan, { altitudeM: 80 }));
    const originalRecords = (await tablet.pull()).filter((record) => record.missionId === plan.missionId);
    expect(originalRecords).toMatchObject([{ type: "plan", data: { altitudeM: 70 } }, { type: "progress" }]);
  });
});

describeContract("flights and progress", (backend) => {
  function flyUntilPaused(plan) {
    const flight = createFlight(plan);
    const changes = [createSafetyProfile(plan, 85), flight, createProgress(plan, "paused", 2)];
    return {
      changes,
      flownFields: { state: "paused", resumeWaypointIndex: 2, flightIds: [flight.flightId], rthAltM: 85 },
    };
  }
  const UNFLOWN_FIELDS = { state: "ready", resumeWaypointIndex: 0, flightIds: [] };

  test("a flight of an edit that became a copy stays with the copy", async () => {
    const { tablet, office, plan, readMissions } = await createSyncedAccount(backend);
    await office.push(editPlan(plan, { altitudeM: 70 }));
    const edit = editPlan(plan, { altitudeM: 80 });
    const { changes, flownFields } = flyUntilPaused(edit);
    await tablet.push(edit, ...changes);
    expect(await readMissions()).toMatchObject([
      { altitudeM: 70, ...UNFLOWN_FIELDS, rthAltM: undefined },
      { altitudeM: 80, ...flownFields },
    ]);
  });

  test("a flight of a route that was replaced meanwhile brings that route back as a copy", async () => {
    const { tablet, office, plan, readMissions } = await createSyncedAccount(backend);
    await office.push(editPlan(plan, { altitudeM: 70 }));
    const { changes, flownFields } = flyUntilPaused(plan);
    await tablet.push(...changes);
    expect(await readMissions()).toMatchObject([
      { altitudeM: 70, ...UNFLOWN_FIELDS },
      { name: "Survey (copy)", altitudeM: 60, ...flownFields },
    ]);
  });

  test.each([{ altitudeM: 70 }, { droneModelId: "mavic3Enterprise" }])(
    "the edit %o of a mission that was flown meanwhile becomes a copy",
    async (fields) => {
      const { tablet, office, plan, readMissions } = await createSyncedAccount(backend);
      const { changes, flownFields } = flyUntilPaused(plan);
      await tablet.push(...changes);
      await office.push(editPlan(plan, fields));
      expect(await readMissions()).toMatchObject([
        { ...plan.data, ...flownFields },
        { ...fields, ...UNFLOWN_FIELDS },
      ]);
    },
  );

  test("a rename between two batteries leaves one mission", async () => {
    const { tablet, office, plan, readMissions } = await createSyncedAccount(backend);
    await tablet.push(...flyUntilPaused(plan).changes);
    await office.push(editPlan(plan, { name: "North field" }));
    await tablet.push(createFlight(plan, { batteryIndex: 2 }), createProgress(plan, "completed", 3));
    expect(await readMissions()).toMatchObject([{ name: "North field", state: "completed", flightIds: { length: 2 } }]);
  });

  test.each([
    ["fewer photos", 4],
    ["as many photos", 9],
  ])("a link loss with %s from another device does not replace a flight's landing", async (_, photosTaken) => {
    const { tablet, office, plan } = await createSyncedAccount(backend);
    const flight = createFlight(plan, { photosTaken: 9, endedAt: 2000, endReason: "completed" });
    await tablet.push(flight);
    await office.pull();
    const linkLoss = createFlight(plan, { photosTaken, endedAt: 1000, endReason: "linkLost" });
    await office.push({ ...linkLoss, flightId: flight.flightId });
    expect(filterRecords(await office.pull(), "flight")).toMatchObject([{ data: flight.data }]);
  });

  test("a flight's landing replaces the link loss that another device recorded", async () => {
    const { tablet, office, plan, readRecords } = await createSyncedAccount(backend);
    const linkLoss = createFlight(plan, { photosTaken: 9, endedAt: 1000, endReason: "linkLost" });
    await office.push(linkLoss);
    const flight = createFlight(plan, { photosTaken: 9, endedAt: 2000, endReason: "completed" });
    await tablet.push({ ...flight, flightId: linkLoss.flightId });
    expect(await readRecords("flight")).toMatchObject([{ data: flight.data }]);
  });

  test("the progress of a replaced route that was never flown makes no copy", async () => {
    const { tablet, office, plan, readMissions } = await createSyncedAccount(backend);
    await office.push(editPlan(plan, { altitudeM: 70 }));
    await tablet.push(createProgress(plan, "ready", 0));
    expect(await readMissions()).toHaveLength(1);
  });

  test.each([
    [
      ["paused", 2],
      ["ready", 0],
      ["paused", 2],
    ],
    [
      ["paused", 2],
      ["paused", 1],
      ["paused", 2],
    ],
    [
      ["paused", 2],
      ["inProgress", 2],
      ["inProgress", 2],
    ],
    [
      ["completed", 2],
      ["paused", 3],
      ["completed", 2],
    ],
    [
      ["aborted", 2],
      ["paused", 2],
      ["aborted", 2],
    ],
    [
      ["aborted", 1],
      ["paused", 2],
      ["paused", 2],
    ],
  ])("progress %j and then %j gives %j", async (first, second, [state, resumeWaypointIndex]) => {
    const { tablet, office, plan, readMissions } = await createSyncedAccount(backend);
    await tablet.push(createProgress(plan, ...first));
    await office.push(createProgress(plan, ...second));
    expect(await readMissions()).toMatchObject([{ state, resumeWaypointIndex }]);
  });
});
