import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "./App.js";
import { createI18n } from "./src/i18n/createI18n.js";
import { createAppServices, TEST_LOGIN } from "./test/createAppServices.js";
import { findButton, findText, prepareTakeOff, press, WAIT_OPTIONS } from "./test/renderMissionApp.js";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

const { t } = createI18n("en");
const SITE_COORDINATES = "51.4600N 0.9780W\n51.4600N 0.9770W\n51.4605N 0.9770W\n51.4605N 0.9780W";

// The first run on a machine compiles each screen as it opens.
jest.setTimeout(600_000);

let app;

beforeEach(async () => {
  app = await createAppServices();
});

afterEach(() => jest.useRealTimers());

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label, {}, WAIT_OPTIONS), text);
}

/** Jest has no layout engine, so this reports a size to every view that waits for one. */
function layOutViews() {
  const layout = { x: 0, y: 0, width: 600, height: 400 };
  const views = screen.root.findAll(({ type, props }) => type === "View" && props.onLayout);
  for (const view of views) fireEvent(view, "layout", { nativeEvent: { layout }, persist() {} });
}

async function signIn() {
  render(<App services={app.services} />);
  await fillField(t("signIn.email"), TEST_LOGIN.email);
  await fillField(t("signIn.password"), TEST_LOGIN.password);
  await press(t("signIn.submit"));
}

async function planMission() {
  await press(t("projects.create"));
  await fillField(t("projects.form.name"), "Quarry");
  await fillField(t("projects.form.site"), "51.4602, -0.9775");
  await press(t("projects.form.submitNew"));
  await screen.findByLabelText(t("projects.search"), {}, WAIT_OPTIONS);
  layOutViews();
  await press("Quarry");
  await press(t("projects.detail.newMission"));
  await press(t("planner.tools.import"));
  await fillField(t("import.coordinates"), SITE_COORDINATES);
  await press(t("import.useCoordinates"));
  await press(t("import.useBoundary"));
  await press(t("common.save"));
}

async function takeOff() {
  await press(t("planner.preflight"));
  await prepareTakeOff();
  await press(t("safety.takeOffNow"));
  await findButton(t("flight.emergencyLand"));
}

async function startFlight() {
  await signIn();
  await planMission();
  await takeOff();
}

async function crashFlightScreen() {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  act(() => app.crashCameraView());
  await findText(t("common.crashTitle"));
  consoleError.mockRestore();
}

async function flyToSummary() {
  act(() => app.simulator.setSpeed(50));
  return findText("Mission complete");
}

test("a mission planned and flown to the end appears in Analytics", async () => {
  await startFlight();
  await flyToSummary();
  await press(t("common.back"));
  await press(t("common.back"));
  await press(t("common.tabs.analytics"), "tab");
  await screen.findAllByTestId("chart-readout", {}, WAIT_OPTIONS);
  layOutViews();
  expect(screen.getByText("1 flight · 1 mission")).toBeOnTheScreen();
  expect(app.reportedErrors).toEqual([]);
});

test("Settings shows the signed-in account", async () => {
  await signIn();
  await press(t("common.tabs.settings"), "tab");
  expect(await findText(TEST_LOGIN.email)).toBeOnTheScreen();
});

test("a crash of the Flight screen does not end the flight", async () => {
  await startFlight();
  await crashFlightScreen();
  expect(await flyToSummary()).toBeOnTheScreen();
});

test("VoiceOver's double tap on Emergency land asks before landing, also after a crash", async () => {
  await startFlight();
  await crashFlightScreen();
  fireEvent(screen.getByRole("button", { name: t("flight.emergencyLand") }), "accessibilityTap");
  expect(await findText(t("flight.landDialog.title"))).toBeOnTheScreen();
  expect(app.simulator.getState().commandLog).not.toContain("land");
});
