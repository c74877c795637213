import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, renderWithMapProviders } from "../../test/renderWithMapProviders.js";
import { Button } from "../components/Button.js";
import { LocationAlert } from "./LocationAlert.js";
import { useOperatorPosition } from "./useOperatorPosition.js";

function Locator() {
  const operator = useOperatorPosition();
  return (
    <>
      <Button label="Locate" onPress={operator.locate} />
      <LocationAlert operator={operator} />
    </>
  );
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(100);
}

async function renderLocator(result) {
  const location = { getCurrentPosition: jest.fn().mockResolvedValue(result), openSettings: jest.fn() };
  await renderWithMapProviders(<Locator />, { services: { location } });
  return location;
}

beforeEach(() => jest.useFakeTimers());

test("the permission is not requested until the user asks for a position", async () => {
  const location = await renderLocator({ status: "denied" });
  expect(location.getCurrentPosition).not.toHaveBeenCalled();
});

test("a denied permission is explained", async () => {
  await renderLocator({ status: "denied" });
  await pressButton("Locate");
  expect(screen.getByText(/needs location access/)).toBeOnTheScreen();
});

test("the explanation opens the system's settings", async () => {
  const location = await renderLocator({ status: "denied" });
  await pressButton("Locate");
  await pressButton("Open settings");
  expect(location.openSettings).toHaveBeenCalled();
});

test("a position found on a second attempt clears the alert", async () => {
  const location = await renderLocator({ status: "unavailable" });
  await pressButton("Locate");
  location.getCurrentPosition.mockResolvedValue({ status: "granted", lat: 51.45, lon: -0.97 });
  await pressButton("Try again");
  expect(screen.queryByTestId("location-alert")).toBeNull();
});
