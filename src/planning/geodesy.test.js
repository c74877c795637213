import { getGeodesicDistanceM, toGeodesicPoint } from "../../test/routeMeasures.js";
import { createLocalProjection, getBearingDeg, getCenter, getDestination, getDistanceM } from "./geodesy.js";

describe.each([
  { lat: 0, lon: 0 },
  { lat: -33, lon: 179.999 },
  { lat: 80, lon: -60 },
])("around $lat, $lon", (origin) => {
  test("100 m in the local plane is 100 m on the ground, 5 km from the origin", () => {
    const { toGeographic } = createLocalProjection(origin);
    const distanceM = getGeodesicDistanceM(toGeographic({ x: 3000, y: 4000 }), toGeographic({ x: 3080, y: 4060 }));
    expect(distanceM).toBeCloseTo(100, 2);
  });

  test("toLocal inverts toGeographic", () => {
    const { toLocal, toGeographic } = createLocalProjection(origin);
    expect(toLocal(toGeographic({ x: 3000, y: -4000 }))).toEqual({
      x: expect.closeTo(3000, 6),
      y: expect.closeTo(-4000, 6),
    });
  });

  test("the distance agrees with the geodesic", () => {
    expect(getDistanceM(origin, toGeodesicPoint([3000, 4000], origin))).toBeCloseTo(5000, 1);
  });

  test("the bearing to a destination is the one that was given", () => {
    expect(getBearingDeg(origin, getDestination(origin, 290, 100))).toBeCloseTo(290, 1);
  });
});

test("the centre of points on both sides of 180° lies between them", () => {
  expect(
    getCenter([
      { lat: 1, lon: 179 },
      { lat: 3, lon: -177 },
    ]),
  ).toEqual({ lat: 2, lon: -179 });
});
