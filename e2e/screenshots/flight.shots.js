import { captureScreen } from "../support/captureScreen.js";
import { test } from "../support/fixtures.js";
import {
  answerObstacle,
  callSimulator,
  FLIGHT_TIMEOUT,
  flyUntilPhoto,
  passPreflight,
  prepareMission,
} from "../support/flight.js";
import { getButton, getTextbox } from "../support/locators.js";
import { SITE } from "../support/planner.js";

const NAMES = { en: "Weekly site map", zh: "每周现场测绘" };
const LONG_NAME = "Northern earthworks and haul road 北区土方及运输道路 before the second pour";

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

test("safety wizard", async ({ page, t, language }) => {
  await prepareMission(page, t, { polygon: SITE.polygon, name: NAMES[language] });
  await passPreflight(page, t);
  await captureScreen(page, "safety-unanswered");
  await answerObstacle(page, t, "height");
  await getTextbox(page, t("safety.fields.obstacleHeightM")).fill("75");
  await captureScreen(page, "safety-blocked");
  await getTextbox(page, t("safety.fields.obstacleHeightM")).fill("45");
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
  await callSimulator(page, "injectFault", "linkLoss");
  await getButton(page, t("flight.returnHome")).click();
  await captureScreen(page, "flight-link-lost");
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
});
