import { createFlightRig, createFlyingRig, SMALL_GRID } from "../../test/flightRig.js";
import { createGridMission, createRectangle, toPolygon } from "../../test/planningFixtures.js";

const LONG_GRID = createGridMission({ polygon: toPolygon(createRectangle(700, 400)) });

async function landOnLowBattery(options) {
  const rig = await createFlyingRig(options);
  rig.simulator.setBattery(30);
  await rig.waitForPhase("landed");
  return rig;
}

describe("low battery", () => {
  test("pauses and sends RTH at the threshold", async () => {
    const rig = await landOnLowBattery({ photoCount: 7 });
    expect(rig.simulator.getState().commandLog.slice(-2)).toEqual(["pause", "returnToHome"]);
    expect(await rig.readMission()).toMatchObject({ state: "paused", resumeWaypointIndex: 7 });
    expect(await rig.readFlights()).toMatchObject([{ endReason: "lowBattery" }]);
  });

  test("returns at the safety profile's threshold when it is above the default", async () => {
    const rig = await createFlyingRig({ profile: { lowBatteryPct: 45 } });
    rig.simulator.setBattery(45);
    await rig.clock.advance(2000);
    expect(rig.getState()).toMatchObject({ phase: "returning", pauseReason: "lowBattery" });
  });

  test("keeps flying one point above the threshold", async () => {
    const rig = await createFlyingRig();
    rig.simulator.setBattery(31);
    await rig.clock.advance(5000);
    expect(rig.getState().phase).toBe("capturing");
  });

  test("returns above the threshold when home is far", async () => {
    const plan = createGridMission({ polygon: toPolygon(createRectangle(6500, 20)) });
    const rig = await createFlyingRig({ plan, speedFactor: 10 });
    await rig.clock.runUntil(() => rig.getState().pauseReason === "lowBattery");
    expect(rig.getState().telemetry.batteryPct).toBeGreaterThan(35);
  });

  test("returns from a hover", async () => {
    const rig = await createFlyingRig();
    await rig.getErrorCode(rig.executor.pause());
    await rig.waitForPhase("hovering");
    rig.simulator.setBattery(30);
    await rig.waitForPhase("returning");
    expect(rig.getState().pauseReason).toBe("lowBattery");
  });

  test("sends RTH again after a refusal", async () => {
    const rig = await createFlyingRig();
    await rig.getErrorCode(rig.executor.pause());
    await rig.waitForPhase("hovering");
    rig.simulator.injectFault("refusedCommand");
    rig.simulator.setBattery(30);
    await rig.clock.advance(4000);
    expect(rig.simulator.getState().commandLog.slice(-2)).toEqual(["returnToHome", "returnToHome"]);
  });

  test("does not turn an emergency landing into an RTH", async () => {
    const rig = await createFlyingRig();
    rig.simulator.setBattery(30);
    await rig.clock.runUntil(() => rig.getState().command?.status === "sending");
    await rig.getErrorCode(rig.executor.emergencyLand());
    await rig.waitForPhase("landed");
    expect(rig.simulator.getState().commandLog).not.toContain("returnToHome");
  });

  test("leaves the drone with a pilot who is flying it by hand", async () => {
    const rig = await createFlyingRig();
    rig.simulator.injectFault("takeOver");
    rig.simulator.setBattery(30);
    await rig.clock.advance(5000);
    expect(rig.getState().phase).toBe("manual");
  });

  test.each([
    ["will", SMALL_GRID, true],
    ["will not", LONG_GRID, false],
  ])("predicts that the battery %s finish", async (_name, plan, expected) => {
    const rig = await createFlyingRig({ plan, speedFactor: 50 });
    expect(rig.getState().willBatteryFinish).toBe(expected);
    await rig.waitForPhase("landed");
    expect(rig.getState().outcome === "completed").toBe(expected);
  });
});

describe("resume from the ground", () => {
  test("starts a flight on battery 2 at the saved waypoint", async () => {
    const rig = await landOnLowBattery({ photoCount: 7 });
    await rig.swapBattery();
    expect(rig.getState()).toMatchObject({ isBatterySwapped: true, nextPhotoNumber: 8 });
    await rig.resume();
    await rig.waitForPhotos(8);
    expect((await rig.readFlights())[1]).toMatchObject({ batteryIndex: 2, startWaypoint: 7, endWaypoint: 7 });
  });

  test("is blocked until the battery is swapped", async () => {
    const rig = await landOnLowBattery();
    expect((await rig.clock.settle(rig.executor.resume())).error.params.itemKeys).toEqual(["battery"]);
  });

  test("is blocked by another drone model", async () => {
    const rig = await landOnLowBattery();
    rig.simulator.setModel("mini4Pro");
    await rig.swapBattery();
    expect((await rig.clock.settle(rig.executor.resume())).error.params.itemKeys).toEqual(["model"]);
  });

  test("is blocked when the mission was deleted meanwhile", async () => {
    const rig = await landOnLowBattery();
    await rig.repositories.missions.remove(rig.missionId);
    await rig.swapBattery();
    expect(await rig.getErrorCode(rig.executor.resume())).toBe("missionChanged");
  });

  test("asks for confirmation when home has moved more than 30 m", async () => {
    const rig = await landOnLowBattery();
    rig.simulator.moveHome(31, 0);
    await rig.swapBattery();
    expect(await rig.getErrorCode(rig.executor.resume())).toBe("homeMoved");
    expect(await rig.getErrorCode(rig.executor.resume({ isHomeConfirmed: true }))).toBeNull();
  });

  test("continues after the app was closed", async () => {
    const rig = await landOnLowBattery();
    await rig.restartApp(60_000);
    await rig.swapBattery();
    await rig.takeOff();
    await rig.flyToEnd();
    expect(await rig.readSummary()).toMatchObject({ gapCount: 0, batteryCount: 2 });
  });

  test("counts the area once across several batteries", async () => {
    const rig = await createFlyingRig({ plan: LONG_GRID, speedFactor: 50 });
    await rig.flyToEnd();
    expect(await rig.readSummary()).toMatchObject({
      gapCount: 0,
      batteryCount: 2,
      areaM2: expect.closeTo(280_000, -2),
    });
  });
});

describe("chunk boundaries", () => {
  /** Returns a rig that is paused on the ground with `remainingCount` waypoints left. */
  async function createPausedRig(remainingCount) {
    const rig = await createFlightRig({ plan: createGridMission(), speedFactor: 5 });
    const resumeWaypointIndex = rig.waypoints.length - remainingCount;
    await rig.repositories.missions.updateProgress(rig.missionId, { state: "paused", resumeWaypointIndex });
    const expectedIndexes = rig.waypoints.slice(resumeWaypointIndex).map((waypoint) => waypoint.index);
    return { rig, expectedIndexes };
  }

  const readCapturedIndexes = async (rig) => (await rig.readPhotos()).map((photo) => photo.waypointIndex);

  test.each([1, 98, 99, 100, 199])(
    "flies %i remaining waypoints with none lost or repeated",
    async (remainingCount) => {
      const { rig, expectedIndexes } = await createPausedRig(remainingCount);
      await rig.takeOff();
      await rig.flyToEnd();
      expect(await readCapturedIndexes(rig)).toEqual(expectedIndexes);
      expect(rig.simulator.getState().photoCount).toBe(remainingCount);
    },
  );

  test.each([
    [1, 0],
    [99, 98],
    [100, 98],
    [100, 99],
    [199, 99],
    [199, 198],
  ])("flies %i remaining waypoints when the link is lost after photo %i", async (remainingCount, photoCount) => {
    const { rig, expectedIndexes } = await createPausedRig(remainingCount);
    await rig.takeOff();
    await rig.waitForPhotos(photoCount);
    rig.simulator.injectFault("linkLoss");
    await rig.clock.advance(5000);
    rig.simulator.clearFault("linkLoss");
    await rig.flyToEnd();
    expect(await readCapturedIndexes(rig)).toEqual(expectedIndexes);
    expect(rig.simulator.getState().photoCount).toBe(remainingCount);
  });
});
