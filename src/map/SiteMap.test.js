import { fireEvent, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createRectangle, createRoute, SITE_ORIGIN } from "../../test/mapFixtures.js";
import { advanceTime, renderWithMapProviders } from "../../test/renderWithMapProviders.js";
import { getDistanceM } from "../planning/geodesy.js";
import { traceShapes } from "./canvasPaths.js";
import { buildFlownLayer, buildRouteLayer } from "./layers.js";
import { MapThumbnail } from "./MapThumbnail.js";
import { MapHandle } from "./overlay/MapHandle.js";
import { DroneMarker } from "./overlay/markers.js";
import { SiteMap } from "./SiteMap.js";

jest.mock("./canvasPaths.js", () => {
  const canvasPaths = jest.requireActual("./canvasPaths.js");
  return { ...canvasPaths, traceShapes: jest.fn(canvasPaths.traceShapes) };
});

const FRAME = [SITE_ORIGIN];
/** Ground metres of one dp at SITE_ORIGIN and the site zoom. */
const METERS_PER_DP = 0.745;
const ROUTE = createRoute(10, 35);

async function fireGesture(testId, events) {
  fireGestureHandler(getByGestureTestId(testId), events);
  await advanceTime(20);
}

const tapMap = (x, y) => fireGesture("map-tap", [{ x, y }]);

async function panMap(translationX, velocityX) {
  await fireGesture("map-pan", [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0 },
    { translationX: 0 },
    { translationX },
    { state: State.END, translationX, velocityX, velocityY: 0 },
  ]);
  await advanceTime(1000);
}

beforeEach(() => jest.useFakeTimers());

test("a pan moves the map by the finger's distance", async () => {
  const ref = createRef();
  await renderWithMapProviders(<SiteMap ref={ref} frame={FRAME} />);
  await panMap(100, 0);
  expect(getDistanceM(SITE_ORIGIN, ref.current.getCenter()) / METERS_PER_DP).toBeCloseTo(100, 0);
});

test("a fling continues after the finger lifts", async () => {
  const ref = createRef();
  await renderWithMapProviders(<SiteMap ref={ref} frame={FRAME} />);
  await panMap(100, 1000);
  expect(getDistanceM(SITE_ORIGIN, ref.current.getCenter()) / METERS_PER_DP).toBeGreaterThan(300);
});

test("a layout change does not undo the user's pan", async () => {
  const ref = createRef();
  await renderWithMapProviders(<SiteMap ref={ref} frame={FRAME} />);
  await panMap(100, 0);
  fireEvent(screen.getByTestId("site-map"), "layout", { nativeEvent: { layout: { width: 1334, height: 750 } } });
  await advanceTime(500);
  expect(getDistanceM(SITE_ORIGIN, ref.current.getCenter()) / METERS_PER_DP).toBeCloseTo(100, 0);
});

test("a frame with new bounds is fitted", async () => {
  const ref = createRef();
  await renderWithMapProviders(<SiteMap ref={ref} frame={[]} />);
  screen.rerender(<SiteMap ref={ref} frame={FRAME} />);
  await advanceTime(500);
  expect(getDistanceM(SITE_ORIGIN, ref.current.getCenter())).toBeLessThan(0.01);
});

test("following a drone does not cut a zoom short", async () => {
  const ref = createRef();
  await renderWithMapProviders(<SiteMap ref={ref} frame={FRAME} />);
  fireEvent.press(screen.getByRole("button", { name: "Zoom out" }));
  await advanceTime(30);
  ref.current.centerOn(SITE_ORIGIN);
  await advanceTime(500);
  await panMap(100, 0);
  expect(getDistanceM(SITE_ORIGIN, ref.current.getCenter()) / METERS_PER_DP).toBeCloseTo(200, 0);
});

test("two quick taps far apart are two presses", async () => {
  const onPress = jest.fn();
  await renderWithMapProviders(<SiteMap frame={FRAME} onPress={onPress} />);
  await tapMap(100, 100);
  await tapMap(300, 100);
  await advanceTime(300);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test("a tap is a press at once", async () => {
  const onPress = jest.fn();
  await renderWithMapProviders(<SiteMap frame={FRAME} onPress={onPress} />);
  await tapMap(100, 100);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a double tap is one press", async () => {
  const onPress = jest.fn();
  await renderWithMapProviders(<SiteMap frame={FRAME} onPress={onPress} />);
  await tapMap(100, 100);
  await tapMap(104, 102);
  await advanceTime(500);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ["zooms in on a map without onPress", undefined, 50],
  ["does not zoom a map with onPress", () => {}, 100],
])("a double tap %s", async (_, onPress, expectedPanDp) => {
  const ref = createRef();
  await renderWithMapProviders(<SiteMap ref={ref} frame={FRAME} onPress={onPress} />);
  await tapMap(100, 100);
  await tapMap(104, 102);
  await advanceTime(500);
  const center = ref.current.getCenter();
  await panMap(100, 0);
  expect(getDistanceM(center, ref.current.getCenter()) / METERS_PER_DP).toBeCloseTo(expectedPanDp, 0);
});

test("a dragged handle reports the ground under the finger", async () => {
  const onDragEnd = jest.fn();
  await renderWithMapProviders(
    <SiteMap frame={FRAME}>
      <MapHandle testID="corner" label="Corner" point={SITE_ORIGIN} onDragEnd={onDragEnd} />
    </SiteMap>,
  );
  await fireGesture("corner-pan", [
    { state: State.BEGAN, absoluteX: 375, absoluteY: 667 },
    { state: State.ACTIVE, absoluteX: 385, absoluteY: 667 },
    { absoluteX: 415, absoluteY: 697 },
    { state: State.END, absoluteX: 415, absoluteY: 697 },
  ]);
  expect(getDistanceM(SITE_ORIGIN, onDragEnd.mock.lastCall[0]) / METERS_PER_DP).toBeCloseTo(50, 0);
});

test("a moving drone and a growing flown path do not redraw the route", async () => {
  const routeLayer = buildRouteLayer(ROUTE, "remaining");
  const createMap = (index) => (
    <SiteMap frame={ROUTE} layers={[routeLayer, buildFlownLayer(ROUTE, index)]}>
      <DroneMarker point={ROUTE[index]} headingDeg={90} />
    </SiteMap>
  );
  await renderWithMapProviders(createMap(10));
  traceShapes.mockClear();
  screen.rerender(createMap(11));
  await advanceTime(500);
  expect(traceShapes.mock.calls.map(([shapes]) => shapes[0].style)).toEqual(["flown"]);
});

test("with no imagery source the banner leads to Settings", async () => {
  await renderWithMapProviders(<SiteMap frame={FRAME} />, { services: { config: { tileUrlTemplate: null } } });
  expect(screen.getByText(/Add one in Settings/)).toBeOnTheScreen();
});

test("a thumbnail mounts at most six tiles", async () => {
  await renderWithMapProviders(<MapThumbnail points={createRectangle(400, 250)} />);
  const options = { includeHiddenElements: true };
  fireEvent(screen.getByTestId("map-thumbnail", options), "layout", {
    nativeEvent: { layout: { width: 356, height: 180 } },
  });
  await advanceTime(100);
  expect(screen.getAllByTestId("map-tile", options).length).toBeLessThanOrEqual(6);
});
