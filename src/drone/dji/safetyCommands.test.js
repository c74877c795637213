import { setUpDjiLink } from "../../../test/dji/setUpDjiLink.js";
import { SAFETY_SETTINGS } from "../../../test/droneLinkContract.js";

async function setUpWithSafety() {
  const setup = await setUpDjiLink();
  await setup.clock.settle(setup.link.setSafety(SAFETY_SETTINGS));
  return setup;
}

it("enables the aircraft's own low-battery return", async () => {
  const { aircraft } = await setUpWithSafety();
  expect(aircraft.settings.isLowBatteryRthEnabled).toBe(true);
});

it("reads the aircraft's value and not the one that was sent", async () => {
  const { clock, link, aircraft } = await setUpWithSafety();
  aircraft.settings.goHomeHeightM = 35;
  expect((await clock.settle(link.readSafety())).rthAltM).toBe(35);
});

it("reads no distance from a geofence that is switched off", async () => {
  const { clock, link, aircraft } = await setUpWithSafety();
  aircraft.settings.isDistanceLimitEnabled = false;
  expect((await clock.settle(link.readSafety())).maxDistanceM).toBeNull();
});
