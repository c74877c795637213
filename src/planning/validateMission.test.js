import {
  createGridMission,
  createOrbitMission,
  createRectangle,
  ORIGIN,
  PHANTOM,
  toPair,
  toPolygon,
  U_SHAPE,
} from "../../test/planningFixtures.js";
import { createCirclePolygon } from "./polygons.js";
import { validateMission } from "./validateMission.js";

// prettier-ignore
const SHAPES = {
  bowTie: [[0, 0], [200, 100], [200, 0], [0, 100]],
  pinched: [[0, 0], [100, 50], [200, 0], [200, 100], [100, 50], [0, 100]],
  line: [[0, 0], [100, 0], [200, 0]],
  twoVertices: [[0, 0], [100, 0]],
};

function getErrors(mission, options) {
  return validateMission(mission, PHANTOM, options).errors;
}

test("a concave site with only the required fields has no errors or warnings", () => {
  const result = validateMission(createGridMission({ polygon: toPolygon(U_SHAPE) }), PHANTOM);
  expect(result).toEqual({ isValid: true, errors: [], warnings: [] });
});

test.each([
  ["frontOverlapPct", 95, { min: 50, max: 90 }],
  ["sideOverlapPct", 49, { min: 50, max: 90 }],
  ["altitudeM", 121, { min: 20, max: 120 }],
  ["altitudeM", NaN, { min: 20, max: 120 }],
  ["speedMs", undefined, { min: 0.5 }],
  ["marginM", -1, { min: 0 }],
])("%s of %p is out of range", (field, value, params) => {
  expect(getErrors(createGridMission({ [field]: value }))).toMatchObject([{ code: "outOfRange", field, params }]);
});

test.each([
  ["no boundary", "tooFewVertices", { polygon: null }],
  ["two vertices", "tooFewVertices", { polygon: toPolygon(SHAPES.twoVertices) }],
  ["2,001 vertices", "tooManyVertices", { polygon: createCirclePolygon(ORIGIN, 500, 2001) }],
  ["three vertices in line", "zeroArea", { polygon: toPolygon(SHAPES.line) }],
  ["a boundary that touches itself", "selfIntersection", { polygon: toPolygon(SHAPES.pinched) }],
  ["5.2 km²", "areaTooLarge", { polygon: toPolygon(createRectangle(2600, 2000)) }],
  ["a latitude over 90°", "invalidCoordinates", { polygon: toPolygon(U_SHAPE, { origin: { lat: 114, lon: 22 } }) }],
  ["a zone with two vertices", "zoneTooFewVertices", { exclusionZones: [toPolygon(SHAPES.twoVertices)] }],
  ["a zone without area", "zoneTooFewVertices", { exclusionZones: [toPolygon(SHAPES.line)] }],
  ["a zone that crosses itself", "zoneSelfIntersection", { exclusionZones: [toPolygon(SHAPES.bowTie)] }],
  ["a zone over the whole site", "siteExcluded", { exclusionZones: [toPolygon(createRectangle(400, 250))] }],
  ["over 50,000 photos", "tooManyPhotos", { polygon: toPolygon(createRectangle(2400, 2000)), altitudeM: 30 }],
])("%s gives %s", (_, code, overrides) => {
  expect(getErrors(createGridMission(overrides))).toMatchObject([{ code }]);
});

test("a self-intersection carries its position", () => {
  const [{ position }] = getErrors(createGridMission({ polygon: toPolygon(SHAPES.bowTie) }));
  expect(toPair(position).map(Math.round)).toEqual([100, 50]);
});

test("a boundary of 2,000 vertices is valid", () => {
  expect(getErrors(createGridMission({ polygon: createCirclePolygon(ORIGIN, 500, 2000) }))).toEqual([]);
});

test("an unsupported drone model is an error", () => {
  expect(validateMission(createGridMission(), undefined).errors).toMatchObject([{ code: "unknownDroneModel" }]);
});

test("an orbit needs a centre", () => {
  expect(getErrors(createOrbitMission({ centerLat: null }))).toMatchObject([{ code: "missingCenter" }]);
});

test("an orbit's top ring must be within the altitude limit", () => {
  expect(getErrors(createOrbitMission({ objectHeightM: 110 }))).toMatchObject([{ code: "ringAboveLimit" }]);
});

test("a raised limit turns a high altitude into a warning", () => {
  const result = validateMission(createGridMission({ altitudeM: 150 }), PHANTOM, { altitudeLimitM: 200 });
  expect(result).toMatchObject({ isValid: true, warnings: [{ code: "aboveDefaultAltitudeLimit" }] });
});

test("a speed over the cap is a warning that gives the speed flown", () => {
  const result = validateMission(createGridMission({ speedMs: 12 }), PHANTOM);
  expect(result).toMatchObject({ isValid: true, warnings: [{ code: "speedCapped", params: { speedMs: 6 } }] });
});
