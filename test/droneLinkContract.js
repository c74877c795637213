import { createVirtualClock } from "../dev/simulator/virtualClock.js";
import { CALIBRATION_STEPS } from "../src/drone/droneLink.js";
import { findDroneModel } from "../src/drone/droneModels.js";
import { getDestination, getDistanceM } from "../src/planning/geodesy.js";

export const HOME = { lat: 51.45, lon: -0.97 };
export const SAFETY_SETTINGS = { rthAltM: 80, lowBatteryPct: 30, maxDistanceM: 3000, signalLossAction: "rth" };
export const CAMERA_SETTINGS = { mode: "photo", lens: "wide", aspectRatio: "4:3", shutterSpeedDenominator: 1000 };
const PHOTO_SPACING_M = 10;

/** Returns one line of `photoCount` photos that runs east from near home. */
export function createRoute(photoCount) {
  const waypoints = Array.from({ length: photoCount }, (_, index) => ({
    index,
    ...getDestination(HOME, 90, 60 + index * PHOTO_SPACING_M),
    altM: 40,
    headingDeg: 90,
    gimbalPitchDeg: -90,
    takePhoto: true,
    lineIndex: 0,
  }));
  return { waypoints, speedMs: 10, safetyProfile: SAFETY_SETTINGS };
}

/**
 * Declares the tests that every DroneLink must pass.
 *
 * @param {string} linkName
 * @param {Function} createHarness Takes `{ clock, home }` and returns a healthy aircraft on the ground at `home`, which
 *   flies on `clock`: `{ droneLink, loseLink, restoreLink, refuseNextCommand, ignoreNextCommand, powerCycle,
 *   getUploadedChunkSizes }`.
 */
export function describeDroneLinkContract(linkName, createHarness) {
  describe(`DroneLink contract: ${linkName}`, () => {
    let clock, harness, link, connection, health, sample, photos, calibrationEvents;

    const waitForMode = (flightMode) => clock.runUntil(() => sample?.flightMode === flightMode, 3_600_000);
    const waitForPhotos = (photoCount) => clock.runUntil(() => photos.length >= photoCount, 3_600_000);
    const expectRejection = (command, code) => expect(clock.settle(command)).rejects.toMatchObject({ code });

    async function startRoute(photoCount) {
      const route = createRoute(photoCount);
      await clock.settle(link.setSafety(SAFETY_SETTINGS));
      await clock.settle(link.setCamera(CAMERA_SETTINGS));
      await clock.settle(link.uploadWaypoints(route));
      await clock.settle(link.start());
      await clock.runUntil(() => sample.flightMode !== "onGround", 10_000);
      return route;
    }

    beforeEach(async () => {
      clock = createVirtualClock();
      harness = await createHarness({ clock, home: HOME });
      link = harness.droneLink;
      [sample, health, photos, calibrationEvents] = [null, null, [], []];
      link.subscribe("connection", (event) => (connection = event));
      link.subscribe("health", (event) => (health = event));
      link.subscribe("telemetry", (event) => (sample = event));
      link.subscribe("photo", (event) => photos.push({ ...event, position: sample }));
      link.subscribe("calibration", (event) => calibrationEvents.push(event));
      await clock.settle(link.connect());
      await clock.runUntil(() => connection.status === "connected" && sample !== null && health !== null, 10_000);
    });

    test("names a supported model once connected", () => {
      expect(findDroneModel(connection.droneModelId)).toBeDefined();
    });

    test("replays the connection to a new listener", () => {
      const listener = jest.fn();
      link.subscribe("connection", listener);
      expect(listener).toHaveBeenCalledWith(expect.objectContaining({ status: "connected" }));
    });

    test("reports a healthy aircraft with its home point", () => {
      expect(health).toMatchObject({ compass: "ok", imu: "ok", storageFreeMb: expect.any(Number) });
      expect(getDistanceM(health.home, HOME)).toBeLessThan(1);
    });

    test("reports every telemetry field on the ground", () => {
      const numberFields = [
        "t",
        "lat",
        "lon",
        "speedMs",
        "headingDeg",
        "gimbalPitchDeg",
        "batteryPct",
        "satellites",
        "signalPct",
      ];
      const numbers = Object.fromEntries(numberFields.map((field) => [field, expect.any(Number)]));
      expect(sample).toMatchObject({ ...numbers, altM: 0, flightMode: "onGround", routeIndex: null });
    });

    test("sends ten telemetry samples a second", async () => {
      const listener = jest.fn();
      link.subscribe("telemetry", listener);
      await clock.advance(2000);
      expect(listener).toHaveBeenCalledTimes(20);
    });

    test("sends nothing to a listener that has unsubscribed", async () => {
      const listener = jest.fn();
      link.subscribe("telemetry", listener)();
      await clock.advance(1000);
      expect(listener).not.toHaveBeenCalled();
    });

    test("reads back the safety settings", async () => {
      const settings = { ...SAFETY_SETTINGS, signalLossAction: "hover" };
      await clock.settle(link.setSafety(settings));
      expect(await clock.settle(link.readSafety())).toEqual(settings);
    });

    test("reads back the camera settings", async () => {
      await clock.settle(link.setCamera(CAMERA_SETTINGS));
      expect(await clock.settle(link.readCamera())).toEqual(CAMERA_SETTINGS);
    });

    test.each([
      [1, [2]],
      [99, [99]],
      [100, [98, 2]],
      [199, [99, 98, 2]],
    ])("flies %i waypoints in chunks of %j, with one photo at each", async (photoCount, chunkSizes) => {
      const { waypoints } = await startRoute(photoCount);
      await waitForMode("onGround");
      expect(harness.getUploadedChunkSizes()).toEqual(chunkSizes);
      expect(new Set(photos.map((photo) => photo.fileNumber)).size).toBe(photoCount);
      const distancesM = photos.map((photo, index) => getDistanceM(photo.position, waypoints[index]));
      expect(Math.max(...distancesM)).toBeLessThan(2 * PHOTO_SPACING_M);
    });

    test("lands at home after the last waypoint", async () => {
      await startRoute(3);
      await waitForMode("onGround");
      expect(getDistanceM(sample, HOME)).toBeLessThan(1);
    });

    test("reports a route index that never leads the aircraft", async () => {
      const { waypoints } = await startRoute(20);
      await waitForPhotos(10);
      expect(sample.routeIndex).toBeGreaterThan(6);
      expect(getDistanceM(HOME, waypoints[sample.routeIndex])).toBeLessThanOrEqual(getDistanceM(HOME, sample));
    });

    test("reports upload progress up to 1", async () => {
      const onProgress = jest.fn();
      await clock.settle(link.uploadWaypoints(createRoute(150), { onProgress }));
      expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    test("rejects a cancelled upload", async () => {
      const cancellation = new AbortController();
      const upload = link.uploadWaypoints(createRoute(150), { signal: cancellation.signal });
      cancellation.abort();
      await expectRejection(upload, "cancelled");
    });

    test("refuses to start without a route", async () => {
      await expectRejection(link.start(), "refused");
    });

    test("forgets its route when powered off", async () => {
      await clock.settle(link.uploadWaypoints(createRoute(5)));
      harness.powerCycle();
      await clock.advance(10_000);
      await expectRejection(link.start(), "refused");
    });

    test("takes no photos while paused", async () => {
      await startRoute(20);
      await waitForPhotos(3);
      await clock.settle(link.pause());
      await waitForMode("hovering");
      await clock.advance(2000);
      const photoCount = photos.length;
      await clock.advance(30_000);
      expect(photos).toHaveLength(photoCount);
    });

    test("resumes with the photo of the given route index", async () => {
      await startRoute(20);
      await waitForPhotos(3);
      await clock.settle(link.pause());
      await clock.advance(2000);
      photos = [];
      await clock.settle(link.resume(15));
      await waitForMode("onGround");
      expect(photos).toHaveLength(5);
    });

    test("flies a route that is uploaded during a hover", async () => {
      await startRoute(20);
      await waitForPhotos(3);
      await clock.settle(link.pause());
      await clock.advance(2000);
      photos = [];
      await clock.settle(link.uploadWaypoints(createRoute(4)));
      await clock.settle(link.start());
      await waitForMode("onGround");
      expect(photos).toHaveLength(4);
    });

    test("returns home from the route", async () => {
      await startRoute(20);
      await waitForPhotos(3);
      await clock.settle(link.returnToHome());
      await waitForMode("returning");
      await waitForMode("onGround");
      expect(getDistanceM(sample, HOME)).toBeLessThan(1);
    });

    test("returns home during take-off", async () => {
      await startRoute(20);
      await clock.advance(1000);
      await clock.settle(link.returnToHome());
      await waitForMode("onGround");
      expect(photos).toEqual([]);
    });

    test("lands where it is, also during a return", async () => {
      await startRoute(20);
      await waitForPhotos(15);
      await clock.settle(link.returnToHome());
      await waitForMode("returning");
      await clock.settle(link.land());
      await waitForMode("onGround");
      expect(getDistanceM(sample, HOME)).toBeGreaterThan(100);
    });

    test("rejects a command that the aircraft refuses", async () => {
      harness.refuseNextCommand();
      await expectRejection(link.setSafety(SAFETY_SETTINGS), "refused");
    });

    test("times out a command that gets no answer", async () => {
      harness.ignoreNextCommand();
      await expectRejection(link.readSafety(), "timeout");
    });

    test("rejects a pending command when the link is lost", async () => {
      harness.ignoreNextCommand();
      const command = link.readSafety();
      harness.loseLink();
      await expectRejection(command, "notConnected");
    });

    test("rejects commands while the link is lost", async () => {
      harness.loseLink();
      await clock.runUntil(() => connection.status === "noAircraft", 10_000);
      await expectRejection(link.returnToHome(), "notConnected");
    });

    test("reconnects by itself to an aircraft that has applied its signal-loss action", async () => {
      await startRoute(50);
      await waitForPhotos(40);
      harness.loseLink();
      await clock.advance(10_000);
      harness.restoreLink();
      await clock.advance(2000);
      expect(connection.status).toBe("connected");
      expect(sample.flightMode).toBe("returning");
    });

    test.each(["compass", "imu"])("reports %s calibration step by step until it succeeds", async (sensor) => {
      await clock.settle(link.startCalibration(sensor));
      await clock.runUntil(() => calibrationEvents.at(-1)?.status === "succeeded", 300_000);
      const steps = calibrationEvents.filter((event) => event.status === "running").map((event) => event.step);
      expect(new Set(steps)).toEqual(new Set(CALIBRATION_STEPS[sensor]));
    });
  });
}
