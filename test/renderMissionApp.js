import { createNavigationContainerRef } from "@react-navigation/native";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import { App } from "../App.js";
import { MANUAL_CHECK_KEYS } from "../src/flight/preflight.js";
import { createI18n } from "../src/i18n/createI18n.js";
import { resetToMission } from "../src/navigation/resetToMission.js";
import { createSession } from "../src/state/createSession.js";
import { createAppServices, TEST_LOGIN } from "./createAppServices.js";
import { saveMission, SMALL_GRID } from "./flightRig.js";

const { t } = createI18n("en");
/** Timers are fake, so this is simulated time and does not depend on the machine's load. */
export const WAIT_OPTIONS = { timeout: 120_000, interval: 250 };

export const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);
export const findButton = (name) => screen.findByRole("button", { name }, WAIT_OPTIONS);
export const getButton = (name) => screen.getByRole("button", { name });

/** Waits until the control is enabled, and presses it. */
export async function press(name, role = "button") {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }, WAIT_OPTIONS));
}

/**
 * Renders the app, signed in, on the screen `routeName` of a saved mission of `plan`. `prepare(repositories, mission)`
 * writes anything else that the account holds. Resolves to `{ simulator, services, goBack, restartApp }`.
 */
export async function renderMissionApp({ routeName = "Preflight", plan = SMALL_GRID, prepare } = {}) {
  const { services, simulator } = await createAppServices();
  const session = createSession(services);
  await session.signIn(TEST_LOGIN);
  const { repositories } = session.store.getState().account;
  const { mission } = await saveMission(repositories, plan);
  await prepare?.(repositories, mission);
  await session.close();

  const navigationRef = createNavigationContainerRef();
  async function launchApp() {
    render(<App services={services} navigationRef={navigationRef} />);
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
  await launchApp();
  await act(async () => resetToMission(navigationRef, routeName, mission));

  return {
    simulator,
    services,
    goBack: () => act(async () => navigationRef.goBack()),
    async restartApp() {
      screen.unmount();
      await jest.advanceTimersByTimeAsync(100);
      await launchApp();
    },
  };
}

/** Goes from Pre-flight through the safety wizard's defaults, and stops before the last tap, "Take off now". */
export async function prepareTakeOff() {
  await passPreflight();
  await press(t("safety.obstacleOptions.none"), "radio");
  await press(t("safety.confirm"));
  await press(t("safety.takeOff"));
}

export async function passPreflight() {
  for (const key of MANUAL_CHECK_KEYS) await press(t(`preflight.manual.${key}`), "checkbox");
  await press(t("common.continue"));
}

/** `renderMissionApp`, on the Flight screen, with the drone on its first line and flying in real time. */
export async function renderFlyingApp(options) {
  const app = await renderMissionApp(options);
  await prepareTakeOff();
  await press(t("safety.takeOffNow"));
  act(() => app.simulator.setSpeed(20));
  await findText(/^Capturing line/);
  act(() => app.simulator.setSpeed(1));
  return app;
}
