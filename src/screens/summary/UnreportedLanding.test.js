import { findButton, press, renderMissionApp } from "../../../test/renderMissionApp.js";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The first run on a machine compiles each screen as it opens.
jest.setTimeout(600_000);

afterEach(() => jest.useRealTimers());

/** Writes what a device has synced of a flight during which it was lost. */
function startFlight({ flights }, mission) {
  const flight = { missionId: mission.id, batteryIndex: 1, startWaypoint: 0 };
  return flights.start(flight, { missionProgress: { state: "inProgress", resumeWaypointIndex: 4 } });
}

beforeEach(async () => {
  await renderMissionApp({ routeName: "FlightSummary", prepare: startFlight });
  await press("End flight");
  await press("It has landed");
});

test("the mission of a lost device can be resumed once its flight is ended", async () => {
  expect(await findButton("Resume from photo 5")).toBeOnTheScreen();
});

test("the mission of a lost device can be aborted once its flight is ended", async () => {
  expect(await findButton("Abort mission")).toBeOnTheScreen();
});
