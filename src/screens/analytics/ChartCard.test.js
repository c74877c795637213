import { fireEvent, screen } from "@testing-library/react-native";
import { renderWithMapProviders } from "../../../test/renderWithMapProviders.js";
import { ChartCard } from "./ChartCard.js";

jest.useFakeTimers();

const INTERVALS = [20_000, 0, 50_000, 0].map((areaM2, index) => ({
  startAt: new Date(2026, 5, 1 + index).getTime(),
  flightCount: areaM2 > 0 ? 1 : 0,
  areaM2,
}));

async function renderChart(props) {
  const series = [{ field: "areaM2", color: "blue" }];
  await renderWithMapProviders(
    <ChartCard
      title="Area"
      intervals={INTERVALS}
      step="day"
      series={series}
      quantity="area"
      formatValue={({ areaM2 }) => `${areaM2} m²`}
      {...props}
    />,
  );
  fireEvent(screen.getByRole("button", { name: /^1 Jun/ }), "layout", { nativeEvent: { layout: { width: 600 } } });
}

const listSvgTexts = () => screen.UNSAFE_getAllByType("RNSVGTSpan").map((span) => span.props.content);

test.each([
  ["bars", false],
  ["a line", true],
])("a chart of %s labels its axes with dates and the unit", async (_, isAverage) => {
  await renderChart({ isAverage });
  expect(listSvgTexts()).toEqual(expect.arrayContaining(["ha", "0", "6", "1 Jun", "4 Jun"]));
});

test("the latest interval with flights is selected at first", async () => {
  await renderChart();
  expect(screen.getByTestId("chart-readout")).toHaveTextContent("3 Jun 202650000 m²");
});

test("the earlier button skips intervals without flights", async () => {
  await renderChart();
  fireEvent.press(screen.getByRole("button", { name: "Earlier flights" }));
  expect(screen.getByTestId("chart-readout")).toHaveTextContent("1 Jun 202620000 m²");
});
