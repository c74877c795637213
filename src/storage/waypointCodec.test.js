import { decodeWaypoints, encodeWaypoints, isSameRoute } from "./waypointCodec.js";

const PHOTO_WAYPOINT = {
  index: 0,
  lat: 47.12345678901,
  lon: -179.9,
  altM: 60.5,
  headingDeg: 271.25,
  gimbalPitchDeg: -90,
  takePhoto: true,
  lineIndex: 0,
};
const DETOUR_WAYPOINT = { ...PHOTO_WAYPOINT, index: 1, takePhoto: false, lineIndex: null };

test("waypoints are decoded exactly as they were encoded", () => {
  const waypoints = [PHOTO_WAYPOINT, DETOUR_WAYPOINT];

  expect(decodeWaypoints(encodeWaypoints(waypoints))).toEqual(waypoints);
});

test("bytes that are not aligned in their buffer are decoded", () => {
  const bytes = encodeWaypoints([PHOTO_WAYPOINT]);
  const paddedBytes = new Uint8Array(bytes.length + 1);
  paddedBytes.set(bytes, 1);

  expect(decodeWaypoints(paddedBytes.subarray(1))).toEqual([PHOTO_WAYPOINT]);
});

test.each([
  { difference: "a rounding error", changes: { lat: PHOTO_WAYPOINT.lat + 1e-12 }, isSame: true },
  { difference: "10 cm", changes: { lat: PHOTO_WAYPOINT.lat + 1e-6 }, isSame: false },
  { difference: "the altitude", changes: { altM: 61 }, isSame: false },
  { difference: "a photo", changes: { takePhoto: false }, isSame: false },
])("routes that differ by $difference are the same: $isSame", ({ changes, isSame }) => {
  const changedBytes = encodeWaypoints([{ ...PHOTO_WAYPOINT, ...changes }]);

  expect(isSameRoute(encodeWaypoints([PHOTO_WAYPOINT]), changedBytes)).toBe(isSame);
});
