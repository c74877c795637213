import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import {
  findButton,
  findText,
  getButton,
  prepareTakeOff,
  press,
  renderFlyingApp,
  renderMissionApp,
} from "../../../test/renderMissionApp.js";
import { advanceTime } from "../../../test/renderWithMapProviders.js";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The first run on a machine compiles each screen as it opens.
jest.setTimeout(600_000);

afterEach(() => jest.useRealTimers());

const RESUME_FROM_PHOTO = /^Resume from photo/;

const countCommands = ({ simulator }, name) => simulator.getState().commandLog.filter((sent) => sent === name).length;

async function waitForLanding({ simulator }) {
  act(() => simulator.setSpeed(50));
  await findButton("Resume later");
  act(() => simulator.setSpeed(1));
}

async function renderLandedApp() {
  const app = await renderFlyingApp();
  await press("Return home");
  await waitForLanding(app);
  return app;
}

/** Resolves when the route is being uploaded and `faultName` is set to hit the start command that follows. */
async function renderFailingTakeOff(faultName) {
  const app = await renderMissionApp();
  await prepareTakeOff();
  const unsubscribe = app.simulator.store.subscribe(({ commandLog }) => {
    if (!commandLog.includes("uploadWaypoints")) return;
    unsubscribe();
    app.simulator.injectFault(faultName);
  });
  await press("Take off now");
  return app;
}

/** Resolves during an upload that never ends. */
async function renderUploadingApp() {
  const app = await renderMissionApp();
  jest.spyOn(app.services.droneLink, "uploadWaypoints").mockReturnValue(new Promise(() => {}));
  await prepareTakeOff();
  await press("Take off now");
  await findText(/^Uploading route/);
  return app;
}

describe("in the air", () => {
  test("the second tap of a double tap on Pause does not resume", async () => {
    const app = await renderFlyingApp();
    await press("Pause");
    fireEvent.press(await findButton("Resume"));
    await advanceTime(2000);
    expect(app.simulator.getState().flightMode).toBe("hovering");
  });

  test("the acceptance of a command disappears after a few seconds", async () => {
    await renderFlyingApp();
    await press("Pause");
    await findText("Pause: accepted by the drone");
    await advanceTime(6000);
    expect(screen.queryByTestId("command-status")).toBeNull();
  });

  test("the refusal of a command stays on the screen", async () => {
    const app = await renderFlyingApp();
    act(() => app.simulator.injectFault("refusedCommand"));
    await press("Return home");
    await advanceTime(6000);
    expect(screen.getByTestId("command-status")).toHaveTextContent(/Use the remote controller/);
  });

  test("Resume withdraws the question whether to abort", async () => {
    await renderFlyingApp();
    await press("Pause");
    await press("Abort mission");
    await press("Resume");
    await advanceTime(1000);
    expect(screen.queryByText("Abort this mission?")).toBeNull();
  });

  test("stale telemetry is marked as the last known values", async () => {
    const app = await renderFlyingApp();
    act(() => app.simulator.injectFault("staleTelemetry"));
    expect(await findText("Last known values")).toBeOnTheScreen();
  });

  test("stale telemetry withdraws the battery forecast", async () => {
    const app = await renderFlyingApp();
    await findText("Enough to finish");
    act(() => app.simulator.injectFault("staleTelemetry"));
    await findText("No recent data");
    expect(screen.queryByText("Enough to finish")).toBeNull();
  });

  test("a link lost during an emergency landing does not promise a return home", async () => {
    const app = await renderFlyingApp();
    fireEvent(getButton("Emergency land"), "accessibilityTap");
    fireEvent.press(screen.getAllByRole("button", { name: "Emergency land" }).at(-1));
    await findText("Landing");
    act(() => app.simulator.injectFault("linkLoss"));
    expect(await findText(/^The drone was landing/)).toBeOnTheScreen();
  });

  test("ending a flight whose link is lost leads to the summary of the paused mission", async () => {
    const app = await renderFlyingApp();
    act(() => app.simulator.injectFault("linkLoss"));
    await press("Leave");
    await press("End this flight");
    expect(await findText("Mission paused")).toBeOnTheScreen();
  });

  test("a restart during a hover returns to the flight and offers Resume", async () => {
    const app = await renderFlyingApp();
    await press("Pause");
    await findButton("Resume");
    await app.restartApp();
    expect(await findButton("Resume")).toBeOnTheScreen();
  });
});

describe("on a phone in landscape", () => {
  const portraitWindow = Dimensions.get("window");
  beforeEach(() => Dimensions.set({ window: { ...portraitWindow, width: 844, height: 390 } }));
  afterEach(() => act(() => Dimensions.set({ window: portraitWindow })));

  test("the refusal of a command stays on the screen with a dialog", async () => {
    const app = await renderFlyingApp();
    await press("Pause");
    await findButton("Resume");
    act(() => app.simulator.injectFault("refusedCommand"));
    await press("Return home");
    await press("Abort mission");
    await findText("Abort this mission?");
    expect(screen.getByTestId("command-status")).toHaveTextContent(/Use the remote controller/);
  });
});

test("the upload warns that the take-off follows", async () => {
  await renderUploadingApp();
  expect(screen.getByTestId("flight-notice")).toHaveTextContent(/takes off after the upload/);
});

describe("after a restart during the upload", () => {
  beforeEach(async () => {
    const app = await renderUploadingApp();
    await app.restartApp();
  });

  test("the pilot learns that the drone was not started", async () => {
    expect(await findText(/The drone was not told to take off/)).toBeOnTheScreen();
  });

  test("Pre-flight opens with its checks cleared", async () => {
    await press("Open Pre-flight");
    expect(await findText("Tick the three checks by eye to continue.")).toBeOnTheScreen();
  });
});

describe("after a restart that follows an unanswered start", () => {
  async function restartWithConnection(status) {
    const app = await renderFailingTakeOff("commandTimeout");
    await findText("Take-off not confirmed");
    act(() => app.simulator.setConnection(status));
    await app.restartApp();
    await findText(/^The app closed/);
  }

  test("the pilot is warned that a disconnected drone may be flying", async () => {
    await restartWithConnection("noController");
    expect(screen.getByText(/the drone may have taken off/)).toBeOnTheScreen();
  });

  test("the title does not say that the take-off of a disconnected drone was stopped", async () => {
    await restartWithConnection("noController");
    expect(screen.getByText("Take-off not confirmed")).toBeOnTheScreen();
  });

  test("the readings of a disconnected drone are marked as old", async () => {
    await restartWithConnection("noController");
    expect(screen.getByTestId("battery-level")).toHaveTextContent(/Last known values/);
  });

  test("the status does not place a disconnected drone on the ground", async () => {
    await restartWithConnection("noController");
    expect(screen.getByTestId("flight-status")).toHaveTextContent("No recent data");
  });

  test("Pre-flight is not offered while a disconnected drone may be flying", async () => {
    await restartWithConnection("noController");
    expect(screen.queryByText("Open Pre-flight")).toBeNull();
  });

  test("leaving a disconnected drone needs a confirmation", async () => {
    await restartWithConnection("noController");
    await press("Back to project");
    expect(await findText("The drone may still be flying")).toBeOnTheScreen();
  });

  test("the confirmation returns to the project", async () => {
    await restartWithConnection("noController");
    await press("Back to project");
    await press("End this flight");
    expect(await findButton("New mission")).toBeOnTheScreen();
  });

  test("telemetry from the ground withdraws the warning", async () => {
    await restartWithConnection("connected");
    expect(await findText(/The drone reports that it is on the ground/)).toBeOnTheScreen();
  });
});

test("leaving a disconnected drone after an unanswered start needs a confirmation", async () => {
  const app = await renderFailingTakeOff("commandTimeout");
  await findText("Take-off not confirmed");
  act(() => app.simulator.setConnection("noController"));
  await press("Back to project");
  expect(await findText("The drone may still be flying")).toBeOnTheScreen();
});

describe("on the ground", () => {
  test("the flight buttons are disabled", async () => {
    await renderLandedApp();
    for (const name of ["Pause", "Return home", "Emergency land"]) expect(getButton(name)).toBeDisabled();
  });

  test("a double tap on Resume does not confirm a moved take-off point", async () => {
    const app = await renderLandedApp();
    act(() => app.simulator.moveHome(0, 35));
    await press(RESUME_FROM_PHOTO);
    fireEvent.press(await findButton("Same height, take off"));
    await advanceTime(3000);
    expect(countCommands(app, "start")).toBe(1);
  });

  test("confirming a moved take-off point resumes", async () => {
    const app = await renderLandedApp();
    act(() => app.simulator.moveHome(0, 35));
    await press(RESUME_FROM_PHOTO);
    await press("Same height, take off");
    expect(await findText("Taking off")).toBeOnTheScreen();
  });

  test("the error of a resume in the air is not shown after the landing", async () => {
    const app = await renderFlyingApp();
    await press("Pause");
    act(() => app.simulator.injectFault("refusedCommand"));
    await press("Resume");
    await findText(/^The drone refused/);
    await press("Return home");
    await waitForLanding(app);
    expect(screen.queryByText(/^The drone refused/)).toBeNull();
  });

  test("Abort leads to the summary", async () => {
    await renderLandedApp();
    await press("Abort mission");
    await findText("Abort this mission?");
    await press("Abort mission");
    expect(await findText("Mission aborted")).toBeOnTheScreen();
  });

  test("a refused take-off can be tried again", async () => {
    await renderFailingTakeOff("refusedCommand");
    await findText("The drone did not take off");
    await press("Take off now");
    expect(await findText("Taking off")).toBeOnTheScreen();
  });

  test("an unanswered start warns that the drone may still take off", async () => {
    await renderFailingTakeOff("commandTimeout");
    expect(await findText("Take-off not confirmed")).toBeOnTheScreen();
  });
});
