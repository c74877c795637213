import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: { expoConfig: jest.requireActual("./app.config.js") },
}));
jest.mock("expo-secure-store", () => ({ getItemAsync: async () => null }));
jest.mock("react-native-maps", () => ({}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock.js"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// A library that the entry imports starts a timer, which would outlive the test.
jest.useFakeTimers();

test("the production entry opens on Sign-in", async () => {
  jest.requireActual("./index.js");
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
  expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
}, 240_000);
