import { act, fireEvent, screen } from "@testing-library/react-native";
import { SMALL_GRID } from "../../../test/flightRig.js";
import { findButton, findText, getButton, press, renderMissionApp } from "../../../test/renderMissionApp.js";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The first run on a machine compiles each screen as it opens.
jest.setTimeout(600_000);

afterEach(() => jest.useRealTimers());

async function renderWithConnection(status) {
  const app = await renderMissionApp({ plan: { ...SMALL_GRID, droneModelId: "phantom4Pro" } });
  await findText("Check by eye");
  act(() => app.simulator.setConnection(status));
  return app;
}

async function openExportSafety() {
  await press("Export the mission");
  await press(/Litchi/);
  await press("Enter");
}

test("Back returns to the planner while the mission is still opening", async () => {
  const app = await renderMissionApp({ routeName: "MissionPlanner" });
  jest.spyOn(app.services.droneLink, "connect").mockReturnValue(new Promise(() => {}));
  await press("Pre-flight");
  await screen.findByRole("progressbar", { name: "Loading…" });
  await press("Back");
  expect(await findButton("Pre-flight")).toBeOnTheScreen();
});

test("an IMU calibration clears the propeller check", async () => {
  await renderMissionApp();
  await press("Propellers secure and undamaged", "checkbox");
  await press("Calibrate IMU");
  await press("Start calibration");
  await press("Done");
  expect(screen.getByRole("checkbox", { name: "Propellers secure and undamaged" })).not.toBeChecked();
});

test("a failed calibration can be tried again", async () => {
  const app = await renderMissionApp();
  await press("Calibrate Compass");
  act(() => app.simulator.injectFault("failedCalibration"));
  await press("Start calibration");
  await press("Try again");
  expect(await findText("Calibration complete")).toBeOnTheScreen();
});

test("the advice for a compass error opens its calibration", async () => {
  const app = await renderMissionApp();
  await findText("Check by eye");
  act(() => app.simulator.injectFault("compassError"));
  await findText(/^The compass reports an error/);
  fireEvent.press(screen.getAllByText("Calibrate").at(-1));
  expect(await findText("Calibrate the compass")).toBeOnTheScreen();
});

test("a linked controller without a drone marks the Drone row", async () => {
  await renderWithConnection("noAircraft");
  await findButton("Try again");
  expect(screen.getByTestId("preflight-model")).toHaveTextContent(/No drone/);
});

test("a device that can never connect shows the export instead of the checklist", async () => {
  await renderWithConnection("unsupportedPlatform");
  await findButton("Export the mission");
  expect(screen.queryByRole("button", { name: "Continue" })).toBeNull();
});

test("a mission for a model without a drone link points to Litchi", async () => {
  await renderWithConnection("noController");
  expect(await findText(/^The Phantom 4 Pro cannot be flown from Swathline/)).toBeOnTheScreen();
});

describe("the safety settings of an export", () => {
  async function enterObstacleHeight(text) {
    await press("Enter height", "radio");
    fireEvent.changeText(screen.getByLabelText("Obstacle height"), text);
  }

  beforeEach(async () => {
    await renderWithConnection("unsupportedPlatform");
    await openExportSafety();
  });

  test("need an answer to the obstacle question", () => {
    expect(getButton("Use these settings")).toBeDisabled();
  });

  test("show no clearance before that answer", () => {
    expect(screen.getByTestId("side-view")).toHaveTextContent(/Mission clearance–Return clearance–/);
  });

  test("raise the return altitude above the obstacle", async () => {
    await enterObstacleHeight("49");
    await press("Use these settings");
    expect(screen.getByTestId("export-setting-rthAltitude")).toHaveTextContent(/64 m/);
  });

  test("warn of an obstacle that the route does not clear", async () => {
    await enterObstacleHeight("55");
    await press("Use these settings");
    expect(await findText(/Raise it to 65 m in the planner/)).toBeOnTheScreen();
  });

  test("can be changed again", async () => {
    await enterObstacleHeight("49");
    await press("Use these settings");
    await press("Change safety settings");
    expect(screen.getByLabelText("Obstacle height")).toHaveDisplayValue("49");
  });
});
