import { createRectangle, createViewport } from "../../../test/mapFixtures.js";
import { getCenter } from "../../planning/geodesy.js";
import { getZoomButtonsBox } from "../MapControls.js";
import { toWorld } from "../mercator.js";
import { toScreen } from "../viewport.js";
import { placeLabels } from "./placeLabels.js";

const RECTANGLE = createRectangle(400, 250);
const [SOUTH_WEST] = RECTANGLE;
const VIEWPORT = createViewport(RECTANGLE);
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const LABEL = { point: SOUTH_WEST, width: 60, height: 26, canCoverPoint: true };
const HANDLE = { point: SOUTH_WEST, width: 24, height: 24 };

function getOffsets(labels, obstacles = [], insets = NO_INSETS) {
  return placeLabels(labels, obstacles, getCenter(RECTANGLE), VIEWPORT, insets).map(({ offset }) => offset);
}

test("a label with free space stays on its point", () => {
  expect(getOffsets([LABEL])).toEqual([undefined]);
});

test("a label that cannot cover its point moves towards the centre", () => {
  expect(getOffsets([{ ...LABEL, canCoverPoint: false }])).toEqual([{ x: 36, y: -19 }]);
});

test("a label with its own marker is centred above it", () => {
  expect(getOffsets([{ ...LABEL, canCoverPoint: false, hasOwnMarker: true }])).toEqual([{ x: 0, y: -19 }]);
});

test("a label under the zoom buttons moves to their left", () => {
  const zoomButtons = getZoomButtonsBox(VIEWPORT, NO_INSETS);
  expect(getOffsets([{ ...LABEL, point: zoomButtons.point }], [zoomButtons])).toEqual([{ x: -66, y: -49 }]);
});

test("a label moves clear of a handle on its point", () => {
  expect(getOffsets([LABEL], [HANDLE])).toEqual([{ x: 48, y: -31 }]);
});

test("the later of two labels on one point moves", () => {
  expect(getOffsets([LABEL, LABEL])).toEqual([undefined, { x: 48, y: -31 }]);
});

test("an obstacle is avoided at its offset, not at its point", () => {
  expect(getOffsets([LABEL], [{ ...HANDLE, offset: { x: 0, y: 60 } }])).toEqual([undefined]);
});

test("a label that a toolbar would cut off moves beside its point", () => {
  const left = toScreen(toWorld(SOUTH_WEST), VIEWPORT).x - 10;
  expect(getOffsets([LABEL], [], { ...NO_INSETS, left })).toEqual([{ x: 36, y: -19 }]);
});

test("a label with no free position is omitted", () => {
  expect(getOffsets([LABEL], [{ ...HANDLE, width: 300, height: 300 }])).toEqual([]);
});

test("a required label with no free position lies beside its point", () => {
  const label = { ...LABEL, canCoverPoint: false, isRequired: true };
  expect(getOffsets([label], [{ ...HANDLE, width: 300, height: 300 }])).toEqual([{ x: 36, y: -19 }]);
});
