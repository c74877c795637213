import { act, screen } from "@testing-library/react-native";
import { createGridMission, createRectangle, toPolygon } from "../../../test/planningFixtures.js";
import { renderFlyingApp } from "../../../test/renderMissionApp.js";
import { advanceTime } from "../../../test/renderWithMapProviders.js";
import { Text } from "../../components/Text.js";
import * as markersModule from "../../map/overlay/markers.js";
import * as siteMapModule from "../../map/SiteMap.js";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Text is memoised, so the spy wraps it to count each render of its parent.
jest.mock("../../components/Text.js", () => {
  const { Text: MemoizedText } = jest.requireActual("../../components/Text.js");
  return { Text: jest.fn((props) => <MemoizedText {...props} />) };
});

// The first run on a machine compiles each screen as it opens.
jest.setTimeout(600_000);

afterEach(() => jest.useRealTimers());

/** Its first line takes longer than the samples that are counted. */
const PLAN = createGridMission({ polygon: toPolygon(createRectangle(600, 80)) });
const SAMPLE_COUNT = 100;
const SAMPLE_INTERVAL_MS = 100;

const renderSpies = {
  Text,
  SiteMap: jest.spyOn(siteMapModule, "SiteMap"),
  DroneMarker: jest.spyOn(markersModule, "DroneMarker"),
};

const readPhotoCount = () => Number(screen.getByTestId("photo-count").props.children);
const countTextRenders = (text) => renderSpies.Text.mock.calls.filter(([{ children }]) => children === text).length;

/** Counts the renders of ten seconds of level flight along a line. Resolves to the number of photos taken meanwhile. */
async function recordRenders() {
  await renderFlyingApp({ plan: PLAN });
  await advanceTime(3000);
  const layout = { x: 0, y: 0, width: 600, height: 400 };
  const views = screen.root.findAll(({ type, props }) => type === "View" && props.onLayout);
  await act(async () => views.forEach(({ props }) => props.onLayout({ nativeEvent: { layout }, persist() {} })));
  await advanceTime(1000);

  const firstPhotoCount = readPhotoCount();
  Object.values(renderSpies).forEach((spy) => spy.mockClear());
  for (let index = 0; index < SAMPLE_COUNT; index++) await advanceTime(SAMPLE_INTERVAL_MS);
  return readPhotoCount() - firstPhotoCount;
}

describe("at 10 Hz", () => {
  test("the drone's marker renders once for each sample", async () => {
    await recordRenders();
    expect(renderSpies.DroneMarker).toHaveBeenCalledTimes(SAMPLE_COUNT);
  });

  test("the map and the photo count render once for each photo", async () => {
    const photoCount = await recordRenders();
    expect(photoCount).toBeGreaterThan(0);
    expect([renderSpies.SiteMap.mock.calls.length, countTextRenders("of 153 photos")]).toEqual([
      photoCount,
      photoCount,
    ]);
  });

  test("components whose values do not change do not render", async () => {
    await recordRenders();
    const texts = ["Capturing line 1 of 3", "Altitude", "Speed", "Live", "Pause", "Return home", "Emergency land"];
    for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
    expect(texts.filter((text) => countTextRenders(text) > 0)).toEqual([]);
  });
});
