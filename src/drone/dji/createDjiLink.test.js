import { createVirtualClock } from "../../../dev/simulator/virtualClock.js";
import { createFakeNativeModule } from "../../../test/dji/fakeNativeModule.js";
import { setUpDjiLink } from "../../../test/dji/setUpDjiLink.js";
import { describeDroneLinkContract } from "../../../test/droneLinkContract.js";
import { createDjiLink, createUnavailableLink } from "./createDjiLink.js";

for (const droneModelId of ["mavic3Enterprise", "matrice350RtkP1"]) {
  describeDroneLinkContract(`DJI ${droneModelId}`, ({ clock, home }) => {
    const fake = createFakeNativeModule({ clock, home, droneModelId });
    return { ...fake, droneLink: createDjiLink({ nativeModule: fake.nativeModule, clock }) };
  });
}

describe("telemetry", () => {
  it("stops while the SDK's values are frozen in flight", async () => {
    const { clock, state, latest, startRoute, waitForPhotos } = await setUpDjiLink();
    await startRoute(20);
    await waitForPhotos(1);
    state.isFrozen = true;
    await clock.advance(10_000);
    expect(clock.now() - latest.telemetry.t).toBeGreaterThan(7000);
  });

  it("is withheld until the battery is known", async () => {
    const { latest } = await setUpDjiLink({ prepare: ({ aircraft }) => (aircraft.overrides.batteryPct = null) });
    expect(latest.telemetry).toBeUndefined();
  });

  it("is withheld until the flight mode is known", async () => {
    const { latest } = await setUpDjiLink({ prepare: ({ aircraft }) => (aircraft.overrides.flightMode = null) });
    expect(latest.telemetry).toBeUndefined();
  });

  it("ignores a waypoint index that contradicts the position", async () => {
    const { clock, aircraft, latest, startRoute } = await setUpDjiLink();
    await startRoute(50);
    aircraft.overrides.missionProgress = { waylineId: 0, waypointIndex: 49 };
    await clock.advance(1000);
    expect(latest.telemetry.routeIndex).toBeNull();
  });

  it("keeps the route index across a reconnection that reports the flight state late", async () => {
    const { clock, aircraft, state, latest, startRoute, waitForPhotos } = await setUpDjiLink();
    await startRoute(50);
    await waitForPhotos(10);
    state.isLinked = false;
    await clock.advance(500);
    aircraft.overrides.isFlying = null;
    state.isLinked = true;
    await clock.advance(500);
    delete aircraft.overrides.isFlying;
    await clock.advance(500);
    expect(latest.telemetry.routeIndex).toBeGreaterThan(8);
  });

  it("shows a take-off on the sticks after a returned mission as manual", async () => {
    const { clock, link, aircraft, latest, startRoute, waitForMode } = await setUpDjiLink();
    await startRoute(20);
    await clock.settle(link.returnToHome());
    await waitForMode("onGround");
    Object.assign(aircraft.overrides, { isFlying: true, areMotorsOn: true });
    await clock.advance(300);
    expect(latest.telemetry.flightMode).toBe("manual");
  });

  it("has the combined charge of an aircraft with two batteries", async () => {
    const { latest } = await setUpDjiLink({ prepare: ({ aircraft }) => (aircraft.overrides.combinedBatteryPct = 72) });
    expect(latest.telemetry.batteryPct).toBe(72);
  });

  it("has no position while the SDK reports 0, 0", async () => {
    const { latest } = await setUpDjiLink({
      prepare: ({ aircraft }) => (aircraft.overrides.location = { lat: 0, lon: 0 }),
    });
    expect(latest.telemetry).toMatchObject({ lat: null, lon: null });
  });

  it("shows a return that the controller started without a mission state", async () => {
    const { clock, aircraft, latest, startRoute, waitForPhotos } = await setUpDjiLink();
    await startRoute(20);
    await waitForPhotos(10);
    aircraft.leaveRoute("returning", "EXECUTING");
    await clock.advance(300);
    expect(latest.telemetry.flightMode).toBe("returning");
  });

  it("shows a take-over with the controller's mode switch as manual", async () => {
    const { clock, aircraft, latest, startRoute, waitForPhotos } = await setUpDjiLink();
    await startRoute(20);
    await waitForPhotos(10);
    aircraft.leaveRoute("hovering", "INTERRUPTED");
    aircraft.overrides.flightMode = "GPS_SPORT";
    await clock.advance(300);
    expect(latest.telemetry.flightMode).toBe("manual");
  });
});

describe("health", () => {
  it.each([
    [{ imuSensorStates: ["NORMAL_BIAS", "WARMING_UP"] }, { imu: "warning" }],
    [{ imuSensorStates: ["MEDIUM_BIAS", "LARGE_BIAS"] }, { imu: "error" }],
    [{ imuCount: 1, imuSensorStates: ["NORMAL_BIAS", "NORMAL_BIAS", "DISCONNECTED", "DISCONNECTED"] }, { imu: "ok" }],
    [{ hasCompassError: null }, { compass: "error" }],
    [{ isHomeSet: false }, { home: null }],
    [
      { storage: { currentType: "SDCARD", devices: [{ type: "SDCARD", state: "NOT_INSERTED", freeMb: 0 }] } },
      { storageFreeMb: null },
    ],
  ])("reports %j as %j", async (values, expectedHealth) => {
    const { latest } = await setUpDjiLink({ prepare: ({ aircraft }) => Object.assign(aircraft.overrides, values) });
    expect(latest.health).toMatchObject(expectedHealth);
  });
});

describe("calibration", () => {
  it("does not report the previous result as the new one", async () => {
    const { clock, link, latest } = await setUpDjiLink({
      prepare: ({ aircraft }) => (aircraft.overrides.compassCalibration = "SUCCEEDED"),
    });
    await clock.settle(link.startCalibration("compass"));
    await clock.advance(1000);
    expect(latest.calibration).toBeUndefined();
  });

  it("is refused in the air", async () => {
    const { clock, link, startRoute } = await setUpDjiLink();
    await startRoute(5);
    await expect(clock.settle(link.startCalibration("imu"))).rejects.toMatchObject({ code: "refused" });
  });
});

describe("an unavailable link", () => {
  it("rejects commands as not connected", async () => {
    const link = createUnavailableLink({ status: "missingAppKey", clock: createVirtualClock() });
    await link.connect();
    await expect(link.start()).rejects.toMatchObject({ code: "notConnected" });
  });
});
