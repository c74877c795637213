import { createCirclePolygon } from "../../planning/polygons.js";
import { describeBoundary } from "./describeBoundary.js";

test.each([
  [null, 1200, 2000],
  ["area", 1300, 72],
  ["vertices", 500, 2001],
])("gives the exceeded limit %s for a radius of %d m and %d vertices", (exceededLimit, radiusM, vertexCount) => {
  expect(describeBoundary(createCirclePolygon({ lat: 51, lon: 0 }, radiusM, vertexCount))).toMatchObject({
    exceededLimit,
    vertexCount,
  });
});
