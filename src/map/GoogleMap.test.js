import { fireEvent, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { createPoints, createRectangle, createRoute, SITE_ORIGIN } from "../../test/mapFixtures.js";
import { advanceTime, renderWithMapProviders } from "../../test/renderWithMapProviders.js";
import { MapInsetsContext } from "../components/MapInsetsContext.js";
import { createPolygon } from "../planning/polygons.js";
import { toLatLng } from "./googleCamera.js";
import { GoogleMap } from "./GoogleMap.js";
import { buildBoundaryLayer, buildRouteLayer } from "./layers.js";
import { SiteMap } from "./SiteMap.js";
import { GOOGLE_READY_TIMEOUT_MS } from "./useBaseMap.js";

const mockCommands = { setCamera: jest.fn(), animateCamera: jest.fn() };

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function MockMapView({ ref, ...viewProps }) {
    useImperativeHandle(ref, () => mockCommands);
    return <View {...viewProps} />;
  }
  return {
    __esModule: true,
    default: MockMapView,
    PROVIDER_GOOGLE: "google",
    Polygon: (props) => <View testID="polygon" {...props} />,
    Polyline: (props) => <View testID="polyline" {...props} />,
  };
});

const INSETS = { top: 60, right: 400, bottom: 100, left: 60 };
const RECTANGLE = createRectangle(400, 250);
const SITE_REGION = { latitude: 22.5, longitude: 114, latitudeDelta: 0.004, longitudeDelta: 0.002 };

const getMapView = () => screen.getByTestId("google-map");
const createCloseLatLng = ({ lat, lon }) => ({ latitude: expect.closeTo(lat, 7), longitude: expect.closeTo(lon, 7) });

function renderMap(siteMapProps, options) {
  return renderWithMapProviders(
    <MapInsetsContext value={INSETS}>
      <SiteMap frame={[SITE_ORIGIN]} {...siteMapProps} />
    </MapInsetsContext>,
    { services: { GoogleMap }, ...options },
  );
}

async function renderLoadedMap(siteMapProps) {
  const result = await renderMap(siteMapProps);
  fireEvent(getMapView(), "mapReady");
  fireEvent(getMapView(), "mapLoaded");
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe("what react-native-maps is given", () => {
  test("Google's satellite layer, north-up and flat", async () => {
    await renderMap();
    expect(getMapView().props).toMatchObject({
      provider: "google",
      mapType: "satellite",
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  test("new padding only once the map is ready", async () => {
    await renderMap();
    const nextInsets = { ...INSETS, bottom: 200 };
    screen.rerender(
      <MapInsetsContext value={nextInsets}>
        <SiteMap frame={[SITE_ORIGIN]} />
      </MapInsetsContext>,
    );
    await advanceTime(500);
    const earlyPadding = getMapView().props.mapPadding;
    fireEvent(getMapView(), "mapReady");
    expect([earlyPadding, getMapView().props.mapPadding]).toEqual([INSETS, nextInsets]);
  });

  test("the frame's centre as the camera's target, inside the padding", async () => {
    await renderMap();
    expect(getMapView().props.mapPadding).toEqual(INSETS);
    expect(getMapView().props.initialCamera).toEqual({
      center: createCloseLatLng(SITE_ORIGIN),
      zoom: 17,
      heading: 0,
      pitch: 0,
    });
  });

  test("a boundary as a polygon with its holes", async () => {
    const hole = createPoints([
      [150, 100],
      [250, 100],
      [250, 150],
    ]);
    await renderMap({ layers: [buildBoundaryLayer({ mode: "grid", polygon: createPolygon(RECTANGLE, [hole]) })] });
    expect(screen.getByTestId("polygon").props).toMatchObject({
      coordinates: RECTANGLE.map(toLatLng),
      holes: [hole.map(toLatLng)],
    });
  });

  test("a route as one polyline over its casing", async () => {
    await renderMap({ layers: [buildRouteLayer(createRoute(10, 35))] });
    expect(screen.getAllByTestId("polyline").map(({ props }) => [props.zIndex, props.coordinates.length])).toEqual([
      [1, 20],
      [2, 20],
    ]);
  });

  test("no camera command before it is ready", async () => {
    await renderMap();
    expect(mockCommands.setCamera).not.toHaveBeenCalled();
  });

  test("a frame that arrived before it was ready, once it is", async () => {
    const ref = createRef();
    await renderMap({ ref });
    ref.current.fitTo([{ lat: 22.5, lon: 114 }]);
    await advanceTime(100);
    fireEvent(getMapView(), "mapReady");
    expect(mockCommands.setCamera.mock.lastCall[0].center).toEqual(createCloseLatLng({ lat: 22.5, lon: 114 }));
  });

  test("one more zoom level for the zoom-in button", async () => {
    await renderLoadedMap();
    fireEvent.press(screen.getByRole("button", { name: "Zoom in" }));
    expect(mockCommands.animateCamera.mock.lastCall[0]).toMatchObject({
      center: createCloseLatLng(SITE_ORIGIN),
      zoom: 18,
    });
  });
});

describe("what react-native-maps reports", () => {
  test("a press becomes a point", async () => {
    const onPress = jest.fn();
    await renderLoadedMap({ onPress });
    getMapView().props.onPress({ nativeEvent: { coordinate: { latitude: 22.5, longitude: 114 } } });
    expect(onPress).toHaveBeenCalledWith({ lat: 22.5, lon: 114 });
  });

  test.each([
    ["a region", SITE_REGION],
    ["Android's region across 180°", { ...SITE_REGION, longitude: 179.9995, longitudeDelta: -359.998 }],
  ])("%s moves the overlay's camera", async (_, region) => {
    const ref = createRef();
    await renderLoadedMap({ ref });
    fireEvent(getMapView(), "regionChange", region);
    await advanceTime(100);
    expect(toLatLng(ref.current.getCenter())).toEqual(
      createCloseLatLng({ lat: region.latitude, lon: region.longitude }),
    );
  });

  test("a region's height gives the zoom", async () => {
    await renderLoadedMap();
    fireEvent(screen.getByTestId("site-map"), "layout", { nativeEvent: { layout: { width: 1280, height: 672 } } });
    // At the equator, the 512 dp inside the padding show 360° ÷ 2¹⁵ at zoom 16.
    fireEvent(getMapView(), "regionChangeComplete", { ...SITE_REGION, latitude: 0, latitudeDelta: 360 / 2 ** 15 });
    await advanceTime(100);
    fireEvent.press(screen.getByRole("button", { name: "Zoom in" }));
    expect(mockCommands.animateCamera.mock.lastCall[0].zoom).toBeCloseTo(17);
  });
});

describe("the tile map takes over", () => {
  test.each([
    ["with no Google key", { services: { GoogleMap: null } }],
    ["by the setting", { settings: { mapProvider: "tiles" } }],
  ])("%s", async (_, options) => {
    await renderMap({}, options);
    expect(screen.getByTestId("tile-map")).toBeOnTheScreen();
  });

  test("when the device goes offline", async () => {
    const { setOnline } = await renderLoadedMap();
    await setOnline(false);
    expect(screen.getByTestId("tile-map")).toBeOnTheScreen();
  });

  test("when Google's map does not load in time", async () => {
    await renderMap();
    await advanceTime(GOOGLE_READY_TIMEOUT_MS);
    expect(screen.getByTestId("tile-map")).toBeOnTheScreen();
  });

  test("never from a Google map that has loaded", async () => {
    await renderLoadedMap();
    await advanceTime(GOOGLE_READY_TIMEOUT_MS);
    expect(getMapView()).toBeOnTheScreen();
  });

  test("only after a gesture has ended", async () => {
    const { setOnline } = await renderLoadedMap();
    fireEvent(getMapView(), "regionChangeStart", SITE_REGION, { isGesture: true });
    await setOnline(false);
    expect(getMapView()).toBeOnTheScreen();
    fireEvent(getMapView(), "regionChangeComplete", SITE_REGION);
    await advanceTime(100);
    expect(screen.getByTestId("tile-map")).toBeOnTheScreen();
  });
});
