import { act, fireEvent, screen } from "@testing-library/react-native";
import { findText, passPreflight, prepareTakeOff, press, renderMissionApp } from "../../../test/renderMissionApp.js";
import { advanceTime } from "../../../test/renderWithMapProviders.js";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The first run on a machine compiles each screen as it opens.
jest.setTimeout(600_000);

afterEach(() => jest.useRealTimers());

test("Back right after Take off now cancels the take-off", async () => {
  const app = await renderMissionApp();
  await prepareTakeOff();
  fireEvent.press(screen.getByRole("button", { name: "Take off now" }));
  await app.goBack();
  await advanceTime(5000);
  expect(app.simulator.getState().commandLog).not.toContain("start");
});

test("a read-back that times out says to check the link", async () => {
  const app = await renderMissionApp();
  await passPreflight();
  await press("None", "radio");
  act(() => app.simulator.injectFault("commandTimeout"));
  await press("Send to drone");
  expect(await findText(/^The drone did not answer in time/)).toBeOnTheScreen();
});

test("a take-off point away from the mission's last one asks about the ground's height", async () => {
  await renderMissionApp({
    prepare: ({ missions }, mission) => missions.updateProgress(mission.id, { homeLat: 10, homeLon: 10 }),
  });
  await prepareTakeOff();
  await press("Take off now");
  expect(await findText("The take-off point has moved")).toBeOnTheScreen();
});

test("a required altitude in feet is rounded up, so that typing it clears the blocker", async () => {
  await renderMissionApp({ prepare: ({ settings }) => settings.update({ units: "imperial" }) });
  await passPreflight();
  await press("Enter height", "radio");
  // 249 ft + 10 m is 86 m after rounding up, which is 282.15 ft.
  fireEvent.changeText(screen.getByLabelText("Obstacle height"), "249");
  expect(await findText(/Raise the mission to 283 ft/)).toBeOnTheScreen();
});
