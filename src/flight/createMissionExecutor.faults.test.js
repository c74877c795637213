import { checkFlightProperty } from "../../test/flightProperty.js";
import { createFlightRig, createFlyingRig } from "../../test/flightRig.js";
import { ROUTE_KEY } from "./executor/session.js";
import { FlightError } from "./FlightError.js";

const PLANNED_PHOTO_COUNT = 33;
const pausedBy = (pauseReason) => ({ pauseReason, mission: { state: "paused" } });

describe("the fault table", () => {
  test.each([
    ["refusedCommand", "refused"],
    ["commandTimeout", "timeout"],
    ["compassError", "preflightFailed"],
    ["fullStorage", "preflightFailed"],
    ["wrongReadBack", "safetyMismatch"],
    ["linkLoss", "preflightFailed"],
  ])("%s before take-off gives the error %s and leaves the mission ready", async (faultName, errorCode) => {
    const rig = await createFlightRig();
    await rig.passWizard();
    rig.simulator.injectFault(faultName);
    expect(await rig.getErrorCode(rig.executor.takeOff())).toBe(errorCode);
    expect(rig.getState()).toMatchObject({ phase: "idle", mission: { state: "ready" } });
  });

  test.each([
    ["refusedCommand", { command: { status: "failed", error: { code: "refused" } }, mission: { state: "inProgress" } }],
    ["commandTimeout", { command: { status: "failed", error: { code: "timeout" } }, mission: { state: "inProgress" } }],
    ["lostAcknowledgement", { command: { status: "accepted" }, ...pausedBy("userPause") }],
    ["linkLoss", { command: { status: "failed", error: { code: "notConnected" } }, ...pausedBy("linkLost") }],
  ])("%s on Pause reports what the drone did", async (faultName, expectedState) => {
    const rig = await createFlyingRig();
    rig.simulator.injectFault(faultName);
    await rig.getErrorCode(rig.executor.pause());
    expect(rig.getState()).toMatchObject(expectedState);
  });

  test.each([
    { fault: "linkLoss", signalLossAction: "rth", state: { phase: "returning", ...pausedBy("linkLost") }, gapCount: 0 },
    {
      fault: "linkLoss",
      signalLossAction: "hover",
      state: { phase: "hovering", ...pausedBy("linkLost") },
      gapCount: 0,
    },
    { fault: "linkLoss", signalLossAction: "land", state: { phase: "landing", ...pausedBy("linkLost") }, gapCount: 0 },
    { fault: "controllerRth", state: { phase: "returning", ...pausedBy("controllerRth") }, gapCount: 0 },
    { fault: "takeOver", state: { phase: "manual", ...pausedBy("takeOver") }, gapCount: 0 },
    { fault: "fullStorage", state: { phase: "hovering", ...pausedBy("storageFull") }, gapCount: 0 },
    { fault: "duplicatedPhoto", state: { phase: "capturing" }, gapCount: 0 },
    { fault: "missedPhoto", state: { phase: "capturing" }, gapCount: 1 },
  ])(
    "$fault ($signalLossAction) in flight ends with $gapCount gaps",
    async ({ fault, signalLossAction = "rth", state, gapCount }) => {
      const rig = await createFlyingRig({ profile: { signalLossAction } });
      rig.simulator.injectFault(fault);
      await rig.clock.advance(3000);
      rig.simulator.clearFault(fault);
      await rig.clock.advance(200);
      expect(rig.getState()).toMatchObject(state);

      if (state.pauseReason) {
        await rig.clock.runUntil(() => rig.getState().canResume);
        await rig.getErrorCode(rig.executor.resume({ isHomeConfirmed: true }));
      }
      await rig.flyToEnd();
      expect(await rig.readSummary()).toMatchObject({ gapCount, unmatchedPhotoCount: 0 });
    },
  );

  test("a lost acknowledgement of the start still begins the flight", async () => {
    const rig = await createFlightRig();
    await rig.passWizard();
    const takingOff = rig.executor.takeOff();
    await rig.waitForPhase("uploading");
    rig.simulator.injectFault("lostAcknowledgement");
    expect(await rig.getErrorCode(takingOff)).toBeNull();
    expect((await rig.readMission()).state).toBe("inProgress");
  });

  test("a missed photo is published as a gap once the next one is stored", async () => {
    const rig = await createFlyingRig({ photoCount: 5 });
    rig.simulator.injectFault("missedPhoto");
    await rig.waitForPhotos(6);
    expect(rig.getState().gapWaypoints).toEqual([rig.waypoints[5]]);
  });

  test("a missed last photo still completes the mission", async () => {
    const rig = await createFlyingRig({ photoCount: PLANNED_PHOTO_COUNT - 1 });
    rig.simulator.injectFault("missedPhoto");
    await rig.waitForPhase("landed");
    expect((await rig.readMission()).state).toBe("completed");
  });
});

describe("a silent link", () => {
  test("marks telemetry as stale before it pauses the mission", async () => {
    const rig = await createFlyingRig();
    rig.simulator.injectFault("staleTelemetry");
    await rig.clock.advance(3100);
    expect(rig.getState()).toMatchObject({ isTelemetryStale: true, isLinkLost: false });
    await rig.clock.advance(3000);
    expect(rig.getState()).toMatchObject({ isLinkLost: true, ...pausedBy("linkLost") });
  });

  test("follows a drone that kept flying, and lists its unconfirmed photos as gaps", async () => {
    const rig = await createFlyingRig({ photoCount: 2 });
    rig.simulator.setConnection("noController");
    await rig.clock.advance(5000);
    rig.simulator.setConnection("connected");
    await rig.flyToEnd();
    expect((await rig.readSummary()).gapWaypoints.map((waypoint) => waypoint.index)).toEqual([2, 3]);
    expect(await rig.readFlights()).toMatchObject([{ endReason: "linkLost" }, { endReason: "completed" }]);
  });

  test("brings home a drone that kept flying a mission aborted meanwhile", async () => {
    const rig = await createFlyingRig();
    rig.simulator.setConnection("noController");
    await rig.getErrorCode(rig.executor.abort());
    rig.simulator.setConnection("connected");
    await rig.clock.advance(500);
    expect(rig.simulator.getState().flightMode).toBe("returning");
  });

  test("ends the flight when the pilot closes the mission", async () => {
    const rig = await createFlyingRig();
    rig.simulator.injectFault("linkLoss");
    await rig.getErrorCode(rig.executor.close());
    expect(await rig.readFlights()).toMatchObject([{ endReason: "linkLost", endedAt: expect.any(Number) }]);
  });
});

describe("a failing database", () => {
  async function createRigWithFailingWrites() {
    const database = { isFailing: false };
    function wrapRepositories(repositories) {
      const confirmPhotos = (...parameters) =>
        database.isFailing ? Promise.reject(new Error("Disk full")) : repositories.flights.confirmPhotos(...parameters);
      return { ...repositories, flights: { ...repositories.flights, confirmPhotos } };
    }
    const rig = await createFlyingRig({ photoCount: 2, wrapRepositories });
    database.isFailing = true;
    await rig.clock.advance(7000);
    return { rig, database };
  }

  test("does not count a photo that is not written", async () => {
    const { rig } = await createRigWithFailingWrites();
    expect(rig.getState()).toMatchObject({ photoCount: 2, hasSaveError: true });
  });

  test("does not delay an emergency landing", async () => {
    const { rig } = await createRigWithFailingWrites();
    expect(await rig.getErrorCode(rig.executor.emergencyLand())).toBeNull();
  });

  test("stores every photo once it works again", async () => {
    const { rig, database } = await createRigWithFailingWrites();
    database.isFailing = false;
    await rig.flyToEnd();
    expect(await rig.readPhotos()).toHaveLength(PLANNED_PHOTO_COUNT);
  });
});

test("the photo count keeps up with a database that is slower than the camera", async () => {
  function wrapRepositories(repositories, clock) {
    async function confirmPhotos(...parameters) {
      await new Promise((resolve) => clock.setTimeout(resolve, 6000));
      await repositories.flights.confirmPhotos(...parameters);
    }
    return { ...repositories, flights: { ...repositories.flights, confirmPhotos } };
  }
  const rig = await createFlyingRig({ photoCount: 20, wrapRepositories });
  expect(rig.simulator.getState().photoCount - rig.getState().photoCount).toBeLessThanOrEqual(3);
});

describe("an app restart", () => {
  /** Takes off, and restarts the app as soon as the drone has received `commandName`. */
  async function restartDuring(commandName) {
    const rig = await createFlightRig();
    await rig.passWizard();
    rig.executor.takeOff();
    await rig.clock.runUntil(() => rig.simulator.getState().commandLog.includes(commandName));
    await rig.restartApp(1000);
    return rig;
  }

  /** Takes off with `faultName` injected into the start command, and then restarts the app. */
  async function restartAfterFailedStart(faultName) {
    const rig = await createFlightRig();
    await rig.passWizard();
    const takingOff = rig.executor.takeOff();
    await rig.waitForPhase("uploading");
    rig.simulator.injectFault(faultName);
    await rig.clock.settle(takingOff);
    await rig.restartApp();
    return rig;
  }

  test("returns to the flight with every confirmed photo", async () => {
    const rig = await createFlyingRig({ photoCount: 9 });
    await rig.restartApp();
    expect(rig.getState()).toMatchObject({ recoveredMissionId: rig.missionId, photoCount: 9, isAirborne: true });
  });

  test("continues the same flight", async () => {
    const rig = await createFlyingRig();
    await rig.restartApp(500);
    await rig.flyToEnd();
    expect(await rig.readFlights()).toMatchObject([{ photosTaken: PLANNED_PHOTO_COUNT, endReason: "completed" }]);
  });

  test("still returns at low battery", async () => {
    const rig = await createFlyingRig();
    await rig.restartApp(500);
    rig.simulator.setBattery(30);
    await rig.waitForPhase("returning");
    expect(rig.getState().pauseReason).toBe("lowBattery");
  });

  test("finds a drone that has landed and been switched off, and pauses the mission", async () => {
    const rig = await createFlyingRig({ photoCount: 5 });
    rig.executor.stop();
    await rig.clock.advance(600_000);
    await rig.swapBattery();
    await rig.launchApp();
    await rig.waitForPhase("landed");
    expect(await rig.readMission()).toMatchObject({ state: "paused", resumeWaypointIndex: 5 });
  });

  test("during the upload returns to the mission and names the interrupted step", async () => {
    const rig = await restartDuring("uploadWaypoints");
    expect(rig.getState()).toMatchObject({ recoveredMissionId: rig.missionId, interruptedLaunchStep: "upload" });
  });

  test("during the upload does not start the drone", async () => {
    const rig = await restartDuring("uploadWaypoints");
    await rig.clock.advance(30_000);
    expect(rig.simulator.getState().commandLog).not.toContain("start");
  });

  test("during the upload is reported only until the mission is closed", async () => {
    const rig = await restartDuring("uploadWaypoints");
    await rig.clock.settle(rig.executor.close());
    await rig.restartApp();
    expect(rig.getState().recoveredMissionId).toBeNull();
  });

  test("after a start that the drone obeyed follows the flight", async () => {
    const rig = await restartDuring("start");
    await rig.waitForPhotos(1);
    expect(rig.getState()).toMatchObject({ isAirborne: true, interruptedLaunchStep: null });
  });

  test("after an unanswered start names the interrupted step", async () => {
    const rig = await restartAfterFailedStart("commandTimeout");
    expect(rig.getState()).toMatchObject({ recoveredMissionId: rig.missionId, interruptedLaunchStep: "start" });
  });

  test("after an unanswered start sends no command", async () => {
    const rig = await restartAfterFailedStart("commandTimeout");
    await rig.clock.advance(30_000);
    const { commandLog } = rig.simulator.getState();
    expect(commandLog.slice(commandLog.indexOf("start") + 1)).toEqual([]);
  });

  test("returns to a hovering drone whose resume failed during the upload", async () => {
    const rig = await createFlyingRig();
    rig.executor.pause();
    await rig.waitForPhase("hovering");
    // Without a stored route, the resume needs an upload.
    await rig.repositories.localValues.remove(ROUTE_KEY);
    await rig.restartApp();
    await rig.clock.runUntil(() => rig.getState().canResume);
    jest.spyOn(rig.droneLink, "uploadWaypoints").mockRejectedValue(new FlightError("refused"));
    await rig.clock.settle(rig.executor.resume());
    await rig.restartApp();
    expect(rig.getState()).toMatchObject({ recoveredMissionId: rig.missionId, isAirborne: true });
  });

  test("recovers nothing after a start that was refused", async () => {
    const rig = await restartAfterFailedStart("refusedCommand");
    expect(rig.getState().recoveredMissionId).toBeNull();
  });

  test("recovers nothing after a landing", async () => {
    const rig = await createFlyingRig();
    await rig.flyToEnd();
    await rig.restartApp();
    expect(rig.getState().recoveredMissionId).toBeNull();
  });
});

describe("a gap re-flight", () => {
  async function reflyTwoGaps() {
    const rig = await createFlyingRig({ photoCount: 3 });
    rig.simulator.injectFault("missedPhoto");
    await rig.waitForPhotos(20);
    rig.simulator.injectFault("missedPhoto");
    await rig.flyToEnd();
    await rig.takeOff({ isGapReflight: true });
    return rig;
  }

  test("takes only the missing photos", async () => {
    const rig = await reflyTwoGaps();
    await rig.flyToEnd();
    expect((await rig.readFlights())[1]).toMatchObject({ isGapReflight: true, photosTaken: 2, endReason: "completed" });
    expect((await rig.readSummary()).gapCount).toBe(0);
  });

  test("removes each gap from the store as it is captured", async () => {
    const rig = await reflyTwoGaps();
    await rig.waitForPhotos(PLANNED_PHOTO_COUNT - 1);
    expect(rig.getState().gapWaypoints).toEqual([rig.waypoints[21]]);
  });

  test("leaves the mission completed after an emergency landing", async () => {
    const rig = await reflyTwoGaps();
    await rig.clock.advance(5000);
    await rig.getErrorCode(rig.executor.emergencyLand());
    await rig.waitForPhase("landed");
    expect((await rig.readMission()).state).toBe("completed");
  });

  test("is refused when nothing is missing", async () => {
    const rig = await createFlyingRig();
    await rig.flyToEnd();
    expect(await rig.getErrorCode(rig.executor.open({ missionId: rig.missionId, isGapReflight: true }))).toBe("noGaps");
  });
});

test("random missions keep their records under random faults, swaps and restarts", async () => {
  const totals = await checkFlightProperty({ runCount: 60, seed: 1 });
  expect(totals.completed + totals.aborted).toBe(60);
});
