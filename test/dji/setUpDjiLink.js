import { createVirtualClock } from "../../dev/simulator/virtualClock.js";
import { createDjiLink } from "../../src/drone/dji/createDjiLink.js";
import { CAMERA_SETTINGS, createRoute, HOME, SAFETY_SETTINGS } from "../droneLinkContract.js";
import { createFakeNativeModule } from "./fakeNativeModule.js";

/**
 * Returns a DJI link over the fake native module, after `connect` and one second. `latest` holds the last event of each
 * kind. `prepare(fake)` changes the fake before the link connects.
 */
export async function setUpDjiLink({ droneModelId, prepare } = {}) {
  const clock = createVirtualClock();
  const fake = createFakeNativeModule({ clock, home: HOME, droneModelId });
  const link = createDjiLink({ nativeModule: fake.nativeModule, clock });
  const latest = {};
  const photos = [];
  for (const eventName of ["connection", "health", "telemetry", "calibration"]) {
    link.subscribe(eventName, (event) => (latest[eventName] = event));
  }
  link.subscribe("photo", (photo) => photos.push(photo));
  prepare?.(fake);
  await link.connect();
  await clock.advance(1000);

  async function startRoute(photoCount) {
    await clock.settle(link.setSafety(SAFETY_SETTINGS));
    await clock.settle(link.setCamera(CAMERA_SETTINGS));
    await clock.settle(link.uploadWaypoints(createRoute(photoCount)));
    await clock.settle(link.start());
    await clock.runUntil(() => latest.telemetry.flightMode !== "onGround");
  }

  return {
    ...fake,
    clock,
    link,
    latest,
    photos,
    startRoute,
    waitForMode: (flightMode) => clock.runUntil(() => latest.telemetry.flightMode === flightMode, 1_800_000),
    waitForPhotos: (photoCount) => clock.runUntil(() => photos.length >= photoCount, 1_800_000),
  };
}
