import { captureScreen } from "../support/captureScreen.js";
import { suspendDatabaseReads } from "../support/databaseFaults.js";
import { test } from "../support/fixtures.js";
import {
  answerObstacle,
  callSimulator,
  FLIGHT_TIMEOUT,
  flyUntilPhoto,
  passPreflight,
  prepareMission,
  takeOff,
} from "../support/flight.js";
import { getButton, getTextbox } from "../support/locators.js";
import { SITE } from "../support/planner.js";

const NAMES = { en: "Weekly site map", zh: "每周现场测绘" };
const LONG_NAME = "Northern earthworks and haul road 北区土方及运输道路 before the second pour";

/** Makes each waypoint upload stop at 40%, until the page reloads. */
function suspendUpload(page) {
  return page.evaluate(() => {
    globalThis.swathlineDev.services.droneLink.uploadWaypoints = (_route, { onProgress }) =>
      new Promise(() => onProgress(0.4));
  });
}

test("pre-flight", async ({ page, t }) => {
  await prepareMission(page, t, { polygon: SITE.polygon, name: LONG_NAME });
  await captureScreen(page, "preflight-ready-long-text");
  await callSimulator(page, "setSatellites", 7);
  await callSimulator(page, "injectFault", "compassError");
  await captureScreen(page, "preflight-error");
  await getButton(page, t("preflight.calibrateSensor", { sensor: t("preflight.items.compass") })).click();
  await captureScreen(page, "calibration-intro");
  await callSimulator(page, "injectFault", "failedCalibration");
  await getButton(page, t("preflight.calibration.start")).click();
  await getButton(page, t("common.retry")).waitFor();
  await captureScreen(page, "calibration-failed");
  await getButton(page, t("common.cancel")).click();
  await getButton(page, t("preflight.calibrateSensor", { sensor: t("preflight.items.imu") })).click();
  await getButton(page, t("preflight.calibration.start")).click();
  await captureScreen(page, "calibration-running");
  await getButton(page, t("common.done")).click();
  for (const status of ["noController", "usbDenied", "unsupportedModel", "unsupportedPlatform"]) {
    await callSimulator(page, "setConnection", status);
    await captureScreen(page, `preflight-${status}`);
  }
});

test("pre-flight of a mission that does not load", async ({ page, t }) => {
  await getButton(page, t("projects.create")).waitFor();
  const rejectReads = await suspendDatabaseReads(page, "FROM missions");
  await page.evaluate(() => globalThis.swathlineDev.navigationRef.navigate("Preflight", { missionId: "survey-1" }));
  await captureScreen(page, "preflight-loading");
  await rejectReads();
  await page.getByText(t("preflight.cannotOpen")).waitFor();
  await captureScreen(page, "preflight-cannot-open");
});

test("safety wizard", async ({ page, t, language }) => {
  await prepareMission(page, t, { polygon: SITE.polygon, name: NAMES[language] });
  await passPreflight(page, t);
  await captureScreen(page, "safety-unanswered");
  await answerObstacle(page, t, "height");
  await getTextbox(page, t("safety.fields.obstacleHeightM")).fill("75");
  await captureScreen(page, "safety-blocked");
  await getTextbox(page, t("safety.fields.obstacleHeightM")).fill("45");
  await callSimulator(page, "injectFault", "wrongReadBack");
  await getButton(page, t("safety.confirm")).click();
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "safety-mismatch");
  await callSimulator(page, "clearFault", "wrongReadBack");
  await getButton(page, t("safety.confirm")).click();
  await getButton(page, t("safety.takeOff")).waitFor();
  await captureScreen(page, "safety-confirmed");
  await getButton(page, t("safety.takeOff")).click();
  await captureScreen(page, "safety-take-off");
});

test("flight", async ({ page, t, language }) => {
  await prepareMission(page, t, { polygon: SITE.polygon, name: NAMES[language] });
  await flyUntilPhoto(page, t, 60);
  await captureScreen(page, "flight-capturing");
  await getButton(page, t("flight.showCamera")).click();
  await captureScreen(page, "flight-camera");
  await getButton(page, t("flight.showMap")).click();
  await getButton(page, t("flight.pause")).click();
  await captureScreen(page, "flight-paused");
  await callSimulator(page, "injectFault", "refusedCommand");
  await getButton(page, t("flight.returnHome")).click();
  await getButton(page, t("flight.abort")).click();
  await captureScreen(page, "flight-abort");
  await getButton(page, t("common.cancel")).click();
  await callSimulator(page, "injectFault", "linkLoss");
  await getButton(page, t("flight.returnHome")).click();
  await captureScreen(page, "flight-link-lost");
  await getButton(page, t("flight.notices.leave")).click();
  await captureScreen(page, "flight-leave");
  await getButton(page, t("flight.leaveDialog.stay")).click();
  await callSimulator(page, "clearFault", "linkLoss");
  await getButton(page, t("flight.pause")).click();
  await getButton(page, t("flight.resume")).click();
  await callSimulator(page, "setAutoSwap", false);
  await callSimulator(page, "setBattery", 31);
  await callSimulator(page, "setSpeed", 5);
  await page.getByRole("dialog", { name: t("flight.lowBattery.title") }).waitFor(FLIGHT_TIMEOUT);
  await callSimulator(page, "setSpeed", 1);
  await captureScreen(page, "flight-low-battery");
  await callSimulator(page, "setSpeed", 20);
  await page.getByTestId("ground-dialog").waitFor(FLIGHT_TIMEOUT);
  await captureScreen(page, "flight-swap");
  await callSimulator(page, "swapBattery");
  await page.getByText(t("flight.landed.swappedTitle"), { exact: true }).waitFor(FLIGHT_TIMEOUT);
  await captureScreen(page, "flight-swapped");
  await callSimulator(page, "moveHome", 0, 35);
  await getButton(page.getByTestId("ground-dialog"), /\d/).click();
  await getButton(page, t("safety.homeMovedConfirm")).click({ trial: true });
  await captureScreen(page, "flight-home-moved");
});

test("failed take-off", async ({ page, t }) => {
  await prepareMission(page, t, { polygon: SITE.polygon, name: LONG_NAME });
  await page.evaluate(() => {
    const { services, simulator } = globalThis.swathlineDev;
    const { start } = services.droneLink;
    const faultNames = ["refusedCommand", "commandTimeout"];
    services.droneLink.start = () => {
      simulator.injectFault(faultNames.shift());
      return start();
    };
  });
  await takeOff(page, t);
  await page.getByRole("dialog", { name: t("flight.notStarted.title") }).waitFor();
  await captureScreen(page, "flight-not-started");
  await getButton(page, t("safety.takeOffNow")).click();
  await page.getByRole("dialog", { name: t("flight.notConfirmed.title") }).waitFor(FLIGHT_TIMEOUT);
  await captureScreen(page, "flight-not-confirmed");
  await page.reload();
  await page.getByText(t("flight.interrupted.onGround")).waitFor(FLIGHT_TIMEOUT);
  await captureScreen(page, "flight-interrupted-on-ground");
  await callSimulator(page, "setConnection", "noController");
  await captureScreen(page, "flight-interrupted-start");
});

test("offline without a stored map", async ({ page, context, t, language }) => {
  await getButton(page, t("projects.create")).waitFor();
  await context.setOffline(true);
  await prepareMission(page, t, { polygon: SITE.polygon, name: NAMES[language] });
  await captureScreen(page, "preflight-offline");
  await flyUntilPhoto(page, t, 30);
  await captureScreen(page, "flight-offline");
});

test("interrupted upload", async ({ page, t, language }) => {
  await prepareMission(page, t, { polygon: SITE.polygon, name: NAMES[language] });
  await suspendUpload(page);
  await takeOff(page, t);
  await captureScreen(page, "flight-uploading");
  await page.reload();
  await page.getByText(t("flight.interrupted.upload")).waitFor(FLIGHT_TIMEOUT);
  await captureScreen(page, "flight-interrupted-upload");
});
