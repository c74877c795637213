import { expect, test } from "./support/fixtures.js";
import {
  callSimulator,
  FLIGHT_TIMEOUT,
  flyUntilPhoto,
  prepareMission,
  pressEmergencyLand,
  readFlightLog,
  readPhotoCount,
  takeOff,
  waitForPhoto,
} from "./support/flight.js";
import { getButton, getVisibleText } from "./support/locators.js";
import { downloadPhotoPositions, openPhotoPositions } from "./support/summary.js";

let plannedPhotoCount;

test.beforeEach(async ({ page, t }) => {
  ({ photoCount: plannedPhotoCount } = await prepareMission(page, t));
  await flyUntilPhoto(page, t, 3);
});

async function landOnLowBattery(page) {
  await callSimulator(page, "setBattery", 30);
  await page.getByRole("dialog", { name: "Low battery" }).waitFor();
  await callSimulator(page, "setSpeed", 20);
  await page.getByTestId("ground-dialog").waitFor(FLIGHT_TIMEOUT);
}

async function flyToSummary(page) {
  await callSimulator(page, "setSpeed", 50);
  await page.getByText("Mission complete").waitFor(FLIGHT_TIMEOUT);
}

async function listExportedRows(page, t) {
  await openPhotoPositions(page, t);
  return (await downloadPhotoPositions(page, t)).text.trim().split("\n").slice(1);
}

const listCommands = async (page) => (await callSimulator(page, "getState")).commandLog;

test("a mission flown to the end exports one row per planned photo", async ({ page, t }) => {
  await flyToSummary(page);
  expect(await listExportedRows(page, t)).toHaveLength(plannedPhotoCount);
});

test("acceptance check 7: at 30% the mission pauses, RTH is sent and the resume index follows the last photo", async ({
  page,
  account,
}) => {
  await landOnLowBattery(page);
  await expect.poll(async () => (await readFlightLog(account)).flights[0].endReason).toBe("lowBattery");
  const { progress, photos } = await readFlightLog(account);
  const lastWaypointIndex = Math.max(...photos.map((photo) => photo.waypointIndex));
  expect(progress).toMatchObject({ state: "paused", resumeWaypointIndex: lastWaypointIndex + 1 });
  expect(await listCommands(page)).toContain("returnToHome");
});

test("acceptance check 8: Resume after a swap starts battery 2 at the saved waypoint and continues the total", async ({
  page,
  account,
}) => {
  await landOnLowBattery(page);
  // A photo is counted when its write commits, which can be after the landing. The flight's end commits later still.
  await expect.poll(async () => (await readFlightLog(account)).flights[0]?.endReason).toBe("lowBattery");
  const firstPhotoCount = await readPhotoCount(page);
  await callSimulator(page, "setSpeed", 3);
  await getButton(page, `Resume from photo ${firstPhotoCount + 1}`).click();
  await waitForPhoto(page, firstPhotoCount + 2);
  await expect
    .poll(async () => (await readFlightLog(account)).flights)
    .toMatchObject([
      { batteryIndex: 1, photosTaken: firstPhotoCount },
      { batteryIndex: 2, startWaypoint: firstPhotoCount },
    ]);
});

test("acceptance check 9: holding Emergency land for 1 s sends land and aborts the mission", async ({
  page,
  t,
  account,
}) => {
  await pressEmergencyLand(page, t, 1300);
  await expect.poll(() => listCommands(page)).toContain("land");
  await expect.poll(async () => (await readFlightLog(account)).progress.state).toBe("aborted");
});

test("a hold of Emergency land shorter than 1 s sends nothing", async ({ page, t }) => {
  await pressEmergencyLand(page, t, 300);
  await waitForPhoto(page, (await readPhotoCount(page)) + 2);
  expect(await listCommands(page)).not.toContain("land");
});

test("Resume from a hover continues the capture", async ({ page }) => {
  await getButton(page, "Pause").click();
  await getButton(page, "Resume").click();
  await expect(page.getByTestId("flight-status")).toContainText("Capturing line");
});

test("a refused command says to use the controller", async ({ page }) => {
  await callSimulator(page, "injectFault", "refusedCommand");
  await getButton(page, "Return home").click();
  await expect(page.getByTestId("command-status")).toContainText("Use the remote controller.");
});

test("the flight buttons work while a dialog is open", async ({ page }) => {
  await callSimulator(page, "setBattery", 30);
  await page.getByRole("dialog", { name: "Low battery" }).waitFor();
  await expect(page.getByTestId("flight-status")).toHaveText("Returning home");
  await getButton(page, "Pause").click();
  await expect.poll(async () => (await listCommands(page)).filter((name) => name === "pause").length).toBe(2);
});

test("Back does not leave a flight", async ({ page }) => {
  await page.evaluate(() => globalThis.swathlineDev.navigationRef.goBack());
  await expect(page.getByRole("dialog", { name: "The drone is flying" })).toBeVisible();
});

test("a lost link is shown until it returns", async ({ page }) => {
  await callSimulator(page, "injectFault", "linkLoss");
  await expect(page.getByTestId("flight-status")).toHaveText("Link lost");
  await callSimulator(page, "clearFault", "linkLoss");
  await expect(page.getByTestId("flight-status")).toHaveText("Returning home");
});

test("the next launch returns to the flight with every confirmed photo", async ({ page }) => {
  const confirmedPhotoCount = await readPhotoCount(page);
  await page.reload();
  await page.getByTestId("photo-count").waitFor(FLIGHT_TIMEOUT);
  expect(await readPhotoCount(page)).toBeGreaterThanOrEqual(confirmedPhotoCount);
});

test("a paused mission resumes later from Project detail", async ({ page, t }) => {
  await landOnLowBattery(page);
  await getButton(page, "Resume later").click();
  await getButton(page.getByTestId("mission-card"), "Resume").click();
  await takeOff(page, t);
  await flyToSummary(page);
  await expect(getVisibleText(page, "No gaps")).toBeVisible();
});

test("Abort after a landing ends the mission", async ({ page }) => {
  await landOnLowBattery(page);
  await getButton(page, "Abort mission").click();
  await getButton(page.getByRole("dialog", { name: "Abort this mission?" }), "Abort mission").click();
  await expect(getVisibleText(page, "Mission aborted")).toBeVisible();
});

test("re-flying a gap completes the mission's photos", async ({ page, t }) => {
  await callSimulator(page, "setAutoSwap", false);
  await callSimulator(page, "injectFault", "missedPhoto");
  await flyToSummary(page);
  await getButton(page, /^Re-fly the gap/).click();
  await takeOff(page, t);
  await getVisibleText(page, "No gaps").waitFor(FLIGHT_TIMEOUT);
  expect(await listExportedRows(page, t)).toHaveLength(plannedPhotoCount);
});

test("a second device shows the progress of a flight", async ({ page, openSecondDevice }) => {
  const officePage = await openSecondDevice();
  await getButton(officePage, "Site A").click();
  const readOfficeCount = async () =>
    Number((await officePage.getByTestId("mission-card").textContent()).match(/(\d+) of \d+ photos/)?.[1]);
  const nextPhotoCount = (await readPhotoCount(page)) + 1;
  await expect.poll(readOfficeCount).toBeGreaterThanOrEqual(nextPhotoCount);
});
