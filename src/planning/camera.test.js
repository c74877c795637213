import { createGridMission, PHANTOM } from "../../test/planningFixtures.js";
import { getAltitudeForGsd, getEffectiveSpeed, getGsdCm, getShutterDenominator, getSpacing } from "./camera.js";

test("a Phantom 4 Pro at 60 m has a GSD of 1.6447 cm", () => {
  expect(getGsdCm(PHANTOM, 60)).toBeCloseTo(1.6447, 4);
});

test("the altitude for a target GSD is rounded down", () => {
  expect(getAltitudeForGsd(PHANTOM, 2)).toBe(72.9);
});

test("80/70 at 60 m puts lines 27 m and photos 12 m apart", () => {
  expect(getSpacing(createGridMission(), PHANTOM)).toEqual({
    lineSpacingM: expect.closeTo(27),
    photoSpacingM: expect.closeTo(12),
  });
});

test.each([
  ["kept at exactly the cap", { speedMs: 6 }, { speedMs: 6, limitedBy: null }],
  ["capped by the shutter interval", { speedMs: 10 }, { speedMs: 6, limitedBy: "shutter" }],
  ["capped by the model", { speedMs: 20, altitudeM: 120, frontOverlapPct: 50 }, { speedMs: 15, limitedBy: "model" }],
])("the requested speed is %s", (_, overrides, expected) => {
  expect(getEffectiveSpeed(createGridMission(overrides), PHANTOM)).toMatchObject(expected);
});

test("the shutter speed keeps blur under one pixel at the capped speed", () => {
  // 6 m/s is 365 pixels a second.
  expect(getShutterDenominator(createGridMission({ speedMs: 15 }), PHANTOM)).toBe(400);
});
