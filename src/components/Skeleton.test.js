import { act, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useReducedMotion, withRepeat } from "react-native-reanimated";
import { createI18n } from "../i18n/createI18n.js";
import { Skeleton, SKELETON_DELAY_MS } from "./Skeleton.js";

jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated"),
  __esModule: true,
  useReducedMotion: jest.fn(),
  withRepeat: jest.fn(() => 1),
}));

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

function renderSkeleton({ isMotionReduced = false, elapsedMs = SKELETON_DELAY_MS } = {}) {
  useReducedMotion.mockReturnValue(isMotionReduced);
  render(
    <I18nextProvider i18n={createI18n("en")}>
      <Skeleton />
    </I18nextProvider>,
  );
  act(() => jest.advanceTimersByTime(elapsedMs));
}

test("a short load shows nothing", () => {
  renderSkeleton({ elapsedMs: SKELETON_DELAY_MS - 1 });
  expect(screen.toJSON()).toBeNull();
});

test("a screen reader finds one labelled progress indicator", () => {
  renderSkeleton();
  expect(screen.getByRole("progressbar", { name: "Loading…" })).toBeOnTheScreen();
});

test("loading is announced", () => {
  renderSkeleton();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Loading…");
});

test("the shapes pulse", () => {
  renderSkeleton();
  expect(withRepeat).toHaveBeenCalled();
});

test("the shapes do not pulse under reduced motion", () => {
  renderSkeleton({ isMotionReduced: true });
  expect(withRepeat).not.toHaveBeenCalled();
});
