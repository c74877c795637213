import { setUpDjiLink } from "../../../test/dji/setUpDjiLink.js";
import { DRONE_MODELS } from "../droneModels.js";

const setUpWithState = (changes) => setUpDjiLink({ prepare: ({ state }) => Object.assign(state, changes) });
const setUpWithValues = (values) =>
  setUpDjiLink({ prepare: ({ aircraft }) => Object.assign(aircraft.overrides, values) });

it.each(DRONE_MODELS.filter(({ flightMethod }) => flightMethod === "sdk"))(
  "identifies the $name",
  async ({ id, name }) => {
    const { latest } = await setUpDjiLink({ droneModelId: id });
    expect(latest.connection).toEqual({ status: "connected", droneModelId: id, productName: name });
  },
);

it.each([
  [{ registrationError: "COULD_NOT_CONNECT_TO_INTERNET" }, "registrationNeeded"],
  [{ registrationError: "INVALID_APP_KEY" }, "registrationFailed"],
  [{ usbAccess: "noAccessory" }, "noController"],
  [{ usbAccess: "denied" }, "usbDenied"],
  [{ isLinked: false }, "noAircraft"],
])("reports %j as %s", async (changes, expectedStatus) => {
  const { latest } = await setUpWithState(changes);
  expect(latest.connection.status).toBe(expectedStatus);
});

it("registers again on the next connect once the device is online", async () => {
  const { clock, link, state, latest } = await setUpWithState({ registrationError: "COULD_NOT_CONNECT_TO_INTERNET" });
  state.registrationError = null;
  await link.connect();
  await clock.advance(1000);
  expect(latest.connection.status).toBe("connected");
});

it("asks for USB access again on the next connect", async () => {
  const { clock, link, latest } = await setUpWithState({ usbAccess: "denied" });
  await link.connect();
  await clock.advance(1000);
  expect(latest.connection.status).toBe("connected");
});

it("does not support a supported series with another camera", async () => {
  const { latest } = await setUpWithValues({ productType: "M30_SERIES", cameraType: "M30T" });
  expect(latest.connection).toEqual({ status: "unsupportedModel", droneModelId: null, productName: "M30 SERIES M30T" });
});

it("keeps connecting while the camera has not reported its type", async () => {
  const { latest } = await setUpWithValues({ cameraType: null });
  expect(latest.connection.status).toBe("connecting");
});

it("does not support an aircraft whose camera never reports", async () => {
  const { clock, latest } = await setUpWithValues({ cameraType: null });
  await clock.advance(20_000);
  expect(latest.connection.status).toBe("unsupportedModel");
});

it("stays connected while the camera restarts", async () => {
  const { clock, aircraft, latest } = await setUpDjiLink();
  aircraft.overrides.cameraType = null;
  await clock.advance(20_000);
  expect(latest.connection.status).toBe("connected");
});
