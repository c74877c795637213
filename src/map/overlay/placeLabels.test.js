import { createRectangle, createViewport } from "../../../test/mapFixtures.js";
import { getCenter } from "../../planning/geodesy.js";
import { placeLabels } from "./placeLabels.js";

const RECTANGLE = createRectangle(400, 250);
const [SOUTH_WEST] = RECTANGLE;
const LABEL = { point: SOUTH_WEST, width: 60, height: 26, canCoverPoint: true };
const HANDLE = { point: SOUTH_WEST, width: 24, height: 24 };

function getOffsets(labels, obstacles = []) {
  return placeLabels(labels, obstacles, getCenter(RECTANGLE), createViewport(RECTANGLE)).map(({ offset }) => offset);
}

test("a label with free space stays on its point", () => {
  expect(getOffsets([LABEL])).toEqual([undefined]);
});

test("a label that cannot cover its point moves towards the centre", () => {
  expect(getOffsets([{ ...LABEL, canCoverPoint: false }])).toEqual([{ x: 36, y: -19 }]);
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

test("a label with no free position is omitted", () => {
  expect(getOffsets([LABEL], [{ ...HANDLE, width: 300, height: 300 }])).toEqual([]);
});
