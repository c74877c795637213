import { screen } from "@testing-library/react-native";
import { renderWithMapProviders } from "../../test/renderWithMapProviders.js";
import { SliderField } from "./SliderField.js";

beforeEach(() => jest.useFakeTimers());

function renderField(props) {
  return renderWithMapProviders(<SliderField label="Direction" quantity="angle" min={0} max={180} {...props} />);
}

test("the track is filled in proportion to the value", async () => {
  await renderField({ value: 45 });
  expect(screen.getByTestId("slider-fill")).toHaveStyle({ flexGrow: 0.25 });
});

test("a typed value above sliderMax fills the whole track", async () => {
  await renderField({ value: 120, sliderMax: 90 });
  expect(screen.getByTestId("slider-fill")).toHaveStyle({ flexGrow: 1 });
});

test("a placeholder is shown without the unit", async () => {
  await renderField({ value: null, placeholder: "Auto" });
  expect(screen.queryByText("°")).toBeNull();
});

test("a value in a field with a placeholder is shown with the unit", async () => {
  await renderField({ value: 45, placeholder: "Auto" });
  expect(screen.getByText("°")).toBeOnTheScreen();
});
