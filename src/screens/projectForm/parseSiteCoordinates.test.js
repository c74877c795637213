import { parseSiteCoordinates } from "./parseSiteCoordinates.js";

test.each([
  "51.5, -0.25",
  "51.5,-0.25",
  "51.5 -0.25",
  "51,5; -0,25",
  "51,5 -0,25",
  "５１．５，－０．２５",
  "51.5N 0.25W",
  "0.25W, 51.5N",
  "51°30'N 0°15'W",
  "51.5° N, 0.25° W",
])("%s is 51.5° north, 0.25° west", (text) => {
  expect(parseSiteCoordinates(text)).toEqual({ lat: 51.5, lon: -0.25, isInRange: true });
});

test("whole degrees are a position", () => {
  expect(parseSiteCoordinates("51, -1")).toEqual({ lat: 51, lon: -1, isInRange: true });
});

test("a whole longitude may follow a fractional latitude", () => {
  expect(parseSiteCoordinates("-16.8, 180")).toEqual({ lat: -16.8, lon: 180, isInRange: true });
});

test("longitude first is out of range where it exceeds 90°", () => {
  expect(parseSiteCoordinates("114.06, 22.54").isInRange).toBe(false);
});

test.each(["", "Reading", "Lot 12 2024", "51.5"])("%j is not a position", (text) => {
  expect(parseSiteCoordinates(text)).toBeNull();
});
