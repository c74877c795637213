import { createFlownMission } from "../../../test/flownMission.js";
import { createPolygon, getPolygonAreaM2 } from "../../planning/polygons.js";
import { reviewMission } from "./reviewMission.js";

const reviewFlight = (fields) => reviewMission(createFlownMission(fields));
const getGapSizes = ({ gaps }) => gaps.map(({ lineIndex, photoCount }) => [lineIndex, photoCount]);

test("a mission with every photo has no gaps", () => {
  expect(reviewFlight()).toMatchObject({ gaps: [], unflownPhotoCount: 0, unflownWaypoints: [] });
});

test("consecutive missed photos form one gap", () => {
  expect(getGapSizes(reviewFlight({ missedIndexes: [3, 4, 5, 9] }))).toEqual([
    [0, 3],
    [0, 1],
  ]);
});

test("a gap ends where its line ends", () => {
  expect(getGapSizes(reviewFlight({ missedIndexes: [34, 35, 36] }))).toEqual([
    [0, 1],
    [1, 2],
  ]);
});

test.each([[[3]], [[3, 4, 5]]])(
  "the outline of the gap %j is one line wide and as long as its photos",
  (missedIndexes) => {
    const [{ ring }] = reviewFlight({ missedIndexes }).gaps;
    expect(getPolygonAreaM2(createPolygon(ring))).toBeCloseTo(27 * 12 * missedIndexes.length, 0);
  },
);

test("photos ahead of a paused mission are unflown, not gaps", () => {
  const review = reviewFlight({ state: "paused", resumeWaypointIndex: 100, missedIndexes: [7] });
  expect(review).toMatchObject({ unflownPhotoCount: 250, missedWaypoints: [{ index: 7 }] });
});

test("missed last photos of a completed mission are a gap", () => {
  expect(getGapSizes(reviewFlight({ resumeWaypointIndex: 348 }))).toEqual([[9, 2]]);
});

test("photos that have not synced yet are pending, not gaps", () => {
  const record = createFlownMission();
  const review = reviewMission({ ...record, photos: record.photos.slice(0, 300) });
  expect(review).toMatchObject({ pendingPhotoCount: 50, gaps: [], unflownPhotoCount: 0 });
});
