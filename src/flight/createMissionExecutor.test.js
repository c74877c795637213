import { createFlightRig, createFlyingRig, saveMission, SMALL_GRID } from "../../test/flightRig.js";
import {
  createGridMission,
  createOrbitMission,
  createRectangle,
  toPair,
  toPolygon,
} from "../../test/planningFixtures.js";

const PLANNED_PHOTO_COUNT = 33;

const getCommandLog = (rig) => rig.simulator.getState().commandLog;

describe("a healthy flight", () => {
  test.each([
    ["grid", SMALL_GRID],
    ["double grid", { ...SMALL_GRID, mode: "doubleGrid", gimbalPitchDeg: -60 }],
    ["two-ring orbit", createOrbitMission({ orbitRingCount: 2 })],
  ])("captures each photo of a %s once, in order", async (_name, plan) => {
    const rig = await createFlyingRig({ plan, speedFactor: 50 });
    await rig.flyToEnd();
    const expectedIndexes = rig.waypoints.filter((waypoint) => waypoint.takePhoto).map((waypoint) => waypoint.index);
    expect((await rig.readPhotos()).map((photo) => photo.waypointIndex)).toEqual(expectedIndexes);
  });

  test("passes through each phase in order", async () => {
    const rig = await createFlightRig();
    const phases = new Set();
    rig.executor.store.subscribe((state) => phases.add(state.phase));
    await rig.takeOff();
    await rig.flyToEnd();
    expect([...phases].join(" ")).toBe("idle preparing uploading takingOff transit capturing returning landing landed");
  });

  test("stores one completed flight with the mission's area and planned duration", async () => {
    const rig = await createFlyingRig();
    await rig.flyToEnd();
    const { state, projection } = await rig.readMission();
    expect(state).toBe("completed");
    expect(await rig.readFlights()).toEqual([
      expect.objectContaining({
        batteryIndex: 1,
        startWaypoint: 0,
        endWaypoint: PLANNED_PHOTO_COUNT - 1,
        photosTaken: PLANNED_PHOTO_COUNT,
        endReason: "completed",
        areaM2: expect.closeTo(projection.areaM2),
        plannedDurationS: expect.closeTo(projection.durationS),
      }),
    ]);
  });

  test("records the same duration at 50× as in real time", async () => {
    async function measureDurationS(speedFactor) {
      const rig = await createFlyingRig({ speedFactor });
      await rig.flyToEnd();
      return (await rig.readSummary()).durationS;
    }
    expect(await measureDurationS(50)).toBeCloseTo(await measureDurationS(1));
  });

  test("stores the pre-flight results with the flight", async () => {
    const rig = await createFlyingRig();
    const [flight] = await rig.readFlights();
    expect(await rig.repositories.checklistResults.listByFlight(flight.id)).toEqual(
      expect.arrayContaining([
        { itemKey: "gps", status: "ok", value: "18" },
        { itemKey: "airspace", status: "manualOk", value: "" },
      ]),
    );
  });

  test("keeps out of an exclusion zone between home and the resume waypoint", async () => {
    const exclusionZones = [toPolygon(createRectangle(60, 100, [100, 60]))];
    const rig = await createFlyingRig({
      plan: createGridMission({ exclusionZones }),
      speedFactor: 20,
      photoCount: 150,
    });
    await rig.getErrorCode(rig.executor.returnToHome());
    await rig.waitForPhase("landed");
    const positions = [];
    rig.droneLink.subscribe("telemetry", (sample) => positions.push(toPair(sample)));
    await rig.resume();
    await rig.flyToEnd();
    expect(positions.filter(([x, y]) => x > 100 && x < 160 && y > 60 && y < 160)).toEqual([]);
  });

  test("estimates a time left that is not less than the time then taken", async () => {
    const rig = await createFlyingRig();
    const { timeLeftS } = rig.getState();
    const startMs = rig.clock.now();
    await rig.flyToEnd();
    const takenS = (rig.clock.now() - startMs) / 1000;
    expect(timeLeftS).toBeGreaterThanOrEqual(takenS);
    expect(timeLeftS).toBeLessThan(1.5 * takenS);
  });
});

describe("take-off", () => {
  test("sends the safety profile and the camera settings", async () => {
    const rig = await createFlightRig();
    await rig.passWizard({ rthAltM: 80 });
    expect(rig.getState().safetyCheck).toMatchObject({ status: "confirmed", readBack: { rthAltM: 80 } });
    expect(rig.simulator.getState().camera).toMatchObject({ mode: "photo", aspectRatio: "3:2" });
  });

  test.each([
    ["another aspect ratio", { aspectRatio: "16:9" }, "cameraMismatch"],
    ["a slower shutter speed", { shutterSpeedDenominator: 30 }, "cameraMismatch"],
    ["a faster shutter speed", { shutterSpeedDenominator: 8000 }, null],
  ])("with a camera that reads back %s (%j) gives the error %s", async (_description, changes, expectedCode) => {
    const rig = await createFlightRig();
    await rig.passWizard();
    jest.spyOn(rig.droneLink, "readCamera").mockResolvedValue({ ...rig.simulator.getState().camera, ...changes });
    expect(await rig.getErrorCode(rig.executor.takeOff())).toBe(expectedCode);
  });

  test("needs every manual check", async () => {
    const rig = await createFlightRig();
    await rig.passWizard();
    rig.executor.setManualCheck("airspace", false);
    expect(await rig.getErrorCode(rig.executor.takeOff())).toBe("manualChecksIncomplete");
  });

  test("needs a confirmed safety profile", async () => {
    const rig = await createFlightRig();
    await rig.passWizard();
    rig.executor.resetSafetyCheck();
    expect(await rig.getErrorCode(rig.executor.takeOff())).toBe("safetyNotConfirmed");
  });

  test("does not confirm a profile that was edited while it was being sent", async () => {
    const rig = await createFlightRig();
    await rig.passWizard();
    const sending = rig.executor.applySafety(rig.getState().safetyProfile);
    rig.executor.resetSafetyCheck();
    await rig.clock.settle(sending);
    expect(rig.getState().safetyCheck.status).toBe("idle");
  });

  test("rejects a profile with too little clearance before sending it", async () => {
    const rig = await createFlightRig();
    await expect(rig.passWizard({ obstacleHeightM: 55 })).rejects.toThrow("safetyBlocked");
    expect(getCommandLog(rig)).toEqual([]);
  });

  test("does not start when satellites are lost during the upload", async () => {
    const rig = await createFlightRig();
    await rig.passWizard();
    const takingOff = rig.executor.takeOff();
    await rig.waitForPhase("uploading");
    rig.simulator.setSatellites(7);
    expect((await rig.clock.settle(takingOff)).error).toEqual({
      code: "preflightFailed",
      params: { itemKeys: ["gps"] },
    });
    expect(getCommandLog(rig)).not.toContain("start");
  });

  test("does not start after the mission is closed during its preparation", async () => {
    const rig = await createFlightRig();
    await rig.passWizard();
    const takingOff = rig.executor.takeOff();
    await rig.getErrorCode(rig.executor.close());
    expect(await rig.getErrorCode(takingOff)).toBe("cancelled");
  });

  test("starts once when it is requested twice", async () => {
    const rig = await createFlightRig();
    await rig.passWizard();
    const results = await rig.clock.settle(Promise.all([rig.executor.takeOff(), rig.executor.takeOff()]));
    expect(results.map(({ error }) => error?.code)).toEqual([undefined, "busy"]);
  });

  test("does not open another mission during a flight", async () => {
    const rig = await createFlyingRig();
    const { mission } = await saveMission(rig.repositories, SMALL_GRID);
    expect(await rig.getErrorCode(rig.executor.open({ missionId: mission.id }))).toBe("anotherMissionInFlight");
  });

  test("does not close the mission while the drone is in the air", async () => {
    const rig = await createFlyingRig();
    expect(await rig.getErrorCode(rig.executor.close())).toBe("droneAirborne");
  });
});

describe("pilot commands", () => {
  test("Pause stores the waypoint after the last confirmed photo", async () => {
    const rig = await createFlyingRig({ photoCount: 5 });
    await rig.getErrorCode(rig.executor.pause());
    await rig.waitForPhase("hovering");
    expect(await rig.readMission()).toMatchObject({ state: "paused", resumeWaypointIndex: 5 });
  });

  test("Resume from a hover starts a new flight on the same battery, with no upload", async () => {
    const rig = await createFlyingRig({ photoCount: 5 });
    await rig.getErrorCode(rig.executor.pause());
    await rig.waitForPhase("hovering");
    await rig.resume();
    await rig.flyToEnd();
    const [first, second] = await rig.readFlights();
    expect(getCommandLog(rig).slice(-2)).toEqual(["pause", "resume"]);
    expect(first).toMatchObject({ endReason: "userPause", endedAt: second.startedAt });
    expect(second).toMatchObject({ batteryIndex: 1, startWaypoint: 5, photosTaken: PLANNED_PHOTO_COUNT - 5 });
  });

  test("Resume after RTH without a swap keeps the battery index", async () => {
    const rig = await createFlyingRig();
    await rig.getErrorCode(rig.executor.returnToHome());
    await rig.waitForPhase("landed");
    await rig.resume();
    expect(await rig.readFlights()).toMatchObject([{ batteryIndex: 1, endReason: "rth" }, { batteryIndex: 1 }]);
  });

  test("Emergency Land aborts the mission", async () => {
    const rig = await createFlyingRig();
    await rig.getErrorCode(rig.executor.emergencyLand());
    await rig.waitForPhase("landed");
    expect(getCommandLog(rig).at(-1)).toBe("land");
    expect((await rig.readMission()).state).toBe("aborted");
    expect(await rig.readFlights()).toMatchObject([{ endReason: "emergency" }]);
  });

  test("Emergency Land on the way home leaves a completed mission completed", async () => {
    const rig = await createFlyingRig({ photoCount: PLANNED_PHOTO_COUNT });
    await rig.getErrorCode(rig.executor.emergencyLand());
    await rig.waitForPhase("landed");
    expect((await rig.readMission()).state).toBe("completed");
  });

  test.each(["pause", "returnToHome", "emergencyLand"])("%s cancels an upload on the ground", async (name) => {
    const rig = await createFlightRig();
    await rig.passWizard();
    const takingOff = rig.executor.takeOff();
    await rig.waitForPhase("uploading");
    await rig.getErrorCode(rig.executor[name]());
    expect(await rig.getErrorCode(takingOff)).toBe("cancelled");
    await rig.clock.advance(5000);
    expect(rig.simulator.getState().flightMode).toBe("onGround");
    expect((await rig.readMission()).state).toBe("ready");
  });

  test("RTH pre-empts a resume that is waiting for the drone", async () => {
    const rig = await createFlyingRig();
    await rig.getErrorCode(rig.executor.pause());
    await rig.waitForPhase("hovering");
    rig.simulator.injectFault("commandTimeout");
    const resuming = rig.executor.resume();
    await rig.clock.advance(500);
    expect(await rig.getErrorCode(rig.executor.returnToHome())).toBeNull();
    expect(await rig.getErrorCode(resuming)).toBe("cancelled");
  });

  test("RTH keeps its reason when the drone hovers before it turns back", async () => {
    const rig = await createFlyingRig();
    const { pause, returnToHome } = rig.droneLink;
    rig.droneLink.returnToHome = async () => void pause().then(() => rig.clock.setTimeout(returnToHome, 500));
    await rig.getErrorCode(rig.executor.returnToHome());
    await rig.waitForPhase("returning");
    expect(rig.getState().pauseReason).toBe("rth");
  });

  test("Abort in a hover brings the drone home", async () => {
    const rig = await createFlyingRig();
    await rig.getErrorCode(rig.executor.pause());
    await rig.waitForPhase("hovering");
    await rig.getErrorCode(rig.executor.abort());
    await rig.waitForPhase("landed");
    expect((await rig.readMission()).state).toBe("aborted");
  });

  test("Abort is refused while the mission is being flown", async () => {
    const rig = await createFlyingRig();
    expect(await rig.getErrorCode(rig.executor.abort())).toBe("busy");
  });
});

describe("calibration", () => {
  async function startCompassCalibration(faultName) {
    const rig = await createFlightRig();
    await rig.passWizard();
    rig.simulator.injectFault(faultName);
    await rig.getErrorCode(rig.executor.startCalibration("compass"));
    return rig;
  }

  test("clears a compass error", async () => {
    const rig = await startCompassCalibration("compassError");
    await rig.clock.advance(5000);
    expect(rig.getState()).toMatchObject({ calibration: { status: "succeeded" }, health: { compass: "ok" } });
  });

  test.each(["failedCalibration", "refusedCommand", "linkLoss"])("fails on the fault %s", async (faultName) => {
    const rig = await startCompassCalibration(faultName);
    await rig.clock.advance(5000);
    expect(rig.getState().calibration.status).toBe("failed");
  });

  test("leaves the compass error when cancelled", async () => {
    const rig = await startCompassCalibration("compassError");
    await rig.getErrorCode(rig.executor.cancelCalibration());
    await rig.clock.advance(5000);
    expect(rig.getState()).toMatchObject({ calibration: null, health: { compass: "error" } });
  });
});
