import { expect, test } from "./support/fixtures.js";
import { answerObstacle, callSimulator, passPreflight, prepareMission, tickManualChecks } from "./support/flight.js";
import { getButton, getTextbox, getVisibleText } from "./support/locators.js";

test.beforeEach(({ page, t }) => prepareMission(page, t, { fields: { altitudeM: 60 } }));

test("acceptance check 5: with 7 satellites the GPS item is red and Continue is blocked", async ({ page, t }) => {
  await tickManualChecks(page, t);
  await expect(getButton(page, "Continue")).toBeEnabled();
  await callSimulator(page, "setSatellites", 7);
  await expect(page.getByTestId("preflight-gps").getByText("7 satellites")).toHaveCSS("color", "rgb(192, 35, 26)");
  await expect(getButton(page, "Continue")).toBeDisabled();
});

test("calibrating the compass clears its error", async ({ page }) => {
  await callSimulator(page, "injectFault", "compassError");
  await getButton(page, "Calibrate Compass").click();
  await getButton(page, "Start calibration").click();
  await getButton(page, "Done").click();
  await expect(page.getByTestId("preflight-compass").getByRole("img", { name: "OK" })).toBeVisible();
});

test("an unsupported model allows planning only", async ({ page }) => {
  await callSimulator(page, "setConnection", "unsupportedModel");
  await expect(getVisibleText(page, "Model not supported – planning only").first()).toBeVisible();
});

test("a device that cannot connect offers the mission export", async ({ page }) => {
  await callSimulator(page, "setConnection", "unsupportedPlatform");
  await getButton(page, "Export the mission").click();
  await expect(page.getByRole("dialog")).toContainText("Litchi");
});

test("a connected model that differs from the mission's is named", async ({ page }) => {
  await callSimulator(page, "setModel", "matrice30");
  await expect(page.getByRole("alert")).toContainText("planned for the Mavic 3 Enterprise, but the Matrice 30");
});

test.describe("Safety wizard", () => {
  test.beforeEach(({ page, t }) => passPreflight(page, t));

  test("acceptance check 6: the drone reports an RTH altitude of 80 m and the wizard passes", async ({ page, t }) => {
    await answerObstacle(page, t, "none");
    await getTextbox(page, "Return-to-home altitude").fill("80");
    await getButton(page, "Send to drone").click();
    await expect(page.getByTestId("safety-read-back")).toContainText("Return altitude 80 m");
    expect((await callSimulator(page, "getState")).safety.rthAltM).toBe(80);
    await expect(getButton(page, "Take off")).toBeEnabled();
  });

  test("is blocked until the obstacle question is answered", async ({ page }) => {
    await expect(getButton(page, "Send to drone")).toBeDisabled();
  });

  test("blocks a mission with under 10 m of clearance", async ({ page, t }) => {
    await answerObstacle(page, t, "height");
    await getTextbox(page, "Obstacle height").fill("55");
    await expect(page.getByRole("alert")).toContainText("Raise the mission to 65 m");
  });

  test("one tap widens a geofence that excludes a waypoint", async ({ page, t }) => {
    await answerObstacle(page, t, "none");
    await getTextbox(page, "Geofence radius").fill("100");
    await getButton(page, /^Set \d+ m$/).click();
    await expect(getButton(page, "Send to drone")).toBeEnabled();
  });

  test("a read-back that differs names the setting", async ({ page, t }) => {
    await callSimulator(page, "injectFault", "wrongReadBack");
    await answerObstacle(page, t, "none");
    await getButton(page, "Send to drone").click();
    await expect(page.getByRole("alert")).toContainText("different value for: Return-to-home altitude");
  });

  test("an edit after the read-back withdraws Take off", async ({ page, t }) => {
    await answerObstacle(page, t, "none");
    await getButton(page, "Send to drone").click();
    await getButton(page, "Take off").waitFor();
    await getTextbox(page, "Return-to-home altitude").fill("90");
    await expect(getButton(page, "Take off")).toHaveCount(0);
  });

  test("checks the automatic items again at take-off", async ({ page, t }) => {
    await answerObstacle(page, t, "none");
    await getButton(page, "Send to drone").click();
    await getButton(page, "Take off").click();
    await callSimulator(page, "setSatellites", 7);
    await page.getByTestId("preflight-gps").filter({ hasText: "7 satellites" }).waitFor({ state: "attached" });
    await getButton(page, "Take off now").click();
    await expect(page.getByRole("alert")).toContainText("A pre-flight item failed: GPS");
  });
});
