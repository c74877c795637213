import { requireOptionalNativeModule } from "expo";
import { createVirtualClock } from "../../dev/simulator/virtualClock.js";
import { createFakeNativeModule } from "../../test/dji/fakeNativeModule.js";
import { CAMERA_SETTINGS, createRoute, HOME, SAFETY_SETTINGS } from "../../test/droneLinkContract.js";
import { createDjiServices } from "./djiServices.js";

jest.mock("expo", () => ({ requireNativeView: jest.fn(), requireOptionalNativeModule: jest.fn() }));

/** Starts a mission, and then suspends the link's timers as Android does for an app in the background. */
async function startBackgroundFlight() {
  const clock = createVirtualClock();
  requireOptionalNativeModule.mockReturnValue(createFakeNativeModule({ clock, home: HOME }).nativeModule);
  let isSuspended = false;
  const setSuspendableTimeout = (callback, delayMs) => clock.setTimeout(() => isSuspended || callback(), delayMs);
  const { droneLink } = createDjiServices({ clock: { ...clock, setTimeout: setSuspendableTimeout } });
  const samples = [];
  droneLink.subscribe("telemetry", (sample) => samples.push(sample));

  await droneLink.connect();
  await clock.advance(1000);
  await clock.settle(droneLink.setSafety(SAFETY_SETTINGS));
  await clock.settle(droneLink.setCamera(CAMERA_SETTINGS));
  await clock.settle(droneLink.uploadWaypoints(createRoute(50)));
  await clock.settle(droneLink.start());
  await clock.runUntil(() => samples.at(-1).routeIndex >= 10);
  isSuspended = true;
  return { clock, droneLink, samples };
}

test("telemetry continues in the background", async () => {
  const { clock, samples } = await startBackgroundFlight();
  await clock.advance(10_000);
  expect(clock.now() - samples.at(-1).t).toBeLessThan(500);
});

test("a return to home is carried out in the background", async () => {
  const { clock, droneLink, samples } = await startBackgroundFlight();
  await clock.settle(droneLink.returnToHome());
  await clock.advance(500);
  expect(samples.at(-1).flightMode).toBe("returning");
});
