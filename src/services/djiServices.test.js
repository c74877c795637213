import { render, screen } from "@testing-library/react-native";
import { requireOptionalNativeModule } from "expo";
import { Platform } from "react-native";
import { createVirtualClock } from "../../dev/simulator/virtualClock.js";
import { createFakeNativeModule } from "../../test/dji/fakeNativeModule.js";
import { HOME } from "../../test/droneLinkContract.js";
import { createDjiServices } from "./djiServices.js";

jest.mock("expo", () => ({ requireOptionalNativeModule: jest.fn(), requireNativeView: (name) => name }));

afterEach(() => jest.restoreAllMocks());

async function connectServices({ hasNativeModule }) {
  const clock = createVirtualClock();
  requireOptionalNativeModule.mockReturnValue(
    hasNativeModule ? createFakeNativeModule({ clock, home: HOME }).nativeModule : null,
  );
  const { droneLink, CameraView } = createDjiServices({ clock });
  let status;
  droneLink.subscribe("connection", (connection) => (status = connection.status));
  await droneLink.connect();
  await clock.advance(1000);
  return { status, CameraView };
}

it("connects through the native module", async () => {
  expect((await connectServices({ hasNativeModule: true })).status).toBe("connected");
});

it("shows the native camera view", async () => {
  const { CameraView } = await connectServices({ hasNativeModule: true });
  render(<CameraView />);
  expect(screen.toJSON().type).toBe("DjiLink");
});

it("reports a missing app key in an Android build without the module", async () => {
  expect((await connectServices({ hasNativeModule: false })).status).toBe("missingAppKey");
});

it("reports an unsupported platform on iOS", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  expect((await connectServices({ hasNativeModule: false })).status).toBe("unsupportedPlatform");
});
