import { expect } from "@playwright/test";
import { createApiClient } from "../../src/api/createApiClient.js";
import { MANUAL_CHECK_KEYS } from "../../src/flight/preflight.js";
import { SERVER_URL } from "./environment.js";
import { getButton } from "./locators.js";
import { createRectangle, openPreflight, planMission } from "./planner.js";
import { createProject } from "./projects.js";

/** Time allowed for the simulated drone to fly a test mission or to return home. */
export const FLIGHT_TIMEOUT = { timeout: 120_000 };

/** Calls the simulator's `methodName` with `args`, and resolves to its result. */
export function callSimulator(page, methodName, ...args) {
  return page.evaluate(([name, values]) => globalThis.swathlineDev.simulator[name](...values), [methodName, args]);
}

/**
 * Schedules a call of the simulator's `methodName` for when the drone has taken `photoCount` photos. The page makes the
 * call itself, because a busy machine could finish the mission between two polls.
 */
export function callSimulatorAtPhoto(page, photoCount, methodName, ...args) {
  return page.evaluate(
    ([targetCount, name, values]) => {
      const { simulator } = globalThis.swathlineDev;
      const unsubscribe = simulator.store.subscribe((state) => {
        if (state.photoCount < targetCount) return;
        unsubscribe();
        simulator[name](...values);
      });
    },
    [photoCount, methodName, args],
  );
}

/** Creates a project and a mission of `missionOptions`, and opens Pre-flight. Resolves to `{ photoCount }`. */
export async function prepareMission(page, t, missionOptions) {
  await createProject(page, t);
  const mission = await planMission(page, t, { polygon: createRectangle(320, 200), ...missionOptions });
  await openPreflight(page, t);
  await page.getByTestId("preflight-gps").waitFor();
  return mission;
}

export async function tickManualChecks(page, t) {
  for (const key of MANUAL_CHECK_KEYS) await page.getByRole("checkbox", { name: t(`preflight.manual.${key}`) }).click();
}

export async function passPreflight(page, t) {
  await tickManualChecks(page, t);
  await getButton(page, t("common.continue")).click();
}

export function answerObstacle(page, t, answer) {
  return page.getByRole("radio", { name: t(`safety.obstacleOptions.${answer}`), exact: true }).click();
}

/** Goes from Pre-flight through the safety wizard's defaults to the Flight screen. */
export async function takeOff(page, t) {
  await passPreflight(page, t);
  await answerObstacle(page, t, "none");
  await getButton(page, t("safety.confirm")).click();
  const resumeLabel = t("flight.resumeFrom", { number: 0 }).replace("0", "[\\d,]+");
  await getButton(page, new RegExp(`^(${t("safety.takeOff")}|${resumeLabel})$`)).click();
  await getButton(page, t("safety.takeOffNow")).click();
  await page.getByTestId("flight-status").waitFor();
}

export async function readPhotoCount(page) {
  return Number((await page.getByTestId("photo-count").textContent()).replaceAll(",", ""));
}

/** Waits until `photoCount` photos are confirmed. */
export function waitForPhoto(page, photoCount) {
  return expect.poll(() => readPhotoCount(page), FLIGHT_TIMEOUT).toBeGreaterThanOrEqual(photoCount);
}

/** Takes off, flies fast until `photoCount` photos are taken, and continues in real time. */
export async function flyUntilPhoto(page, t, photoCount) {
  await callSimulatorAtPhoto(page, photoCount, "setSpeed", 1);
  await takeOff(page, t);
  await waitForPhoto(page, photoCount);
}

export function pressEmergencyLand(page, t, durationMs) {
  return getButton(page, t("flight.emergencyLand")).click({ delay: durationMs });
}

/** Resolves to what the server holds for the account's one mission: `{ progress, flights, photos }`. */
export async function readFlightLog(account) {
  const apiClient = createApiClient({ baseUrl: SERVER_URL });
  const { token } = await apiClient.login(account);
  const { records } = await apiClient.pullChanges(token, 0);
  const listRecords = (type) => records.filter((record) => record.type === type);
  return {
    progress: listRecords("progress").at(-1)?.data,
    flights: listRecords("flight")
      .map(({ data }) => data)
      .sort((left, right) => left.startedAt - right.startedAt),
    photos: listRecords("photos").flatMap(({ photos }) => photos),
  };
}
