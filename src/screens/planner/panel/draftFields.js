/** How each numeric field of a draft is entered. An `isOptional` field may be empty; an `isInteger` one is rounded. */
export const DRAFT_FIELDS = {
  altitudeM: { quantity: "length" },
  frontOverlapPct: { quantity: "percent", isInteger: true },
  sideOverlapPct: { quantity: "percent", isInteger: true },
  gimbalPitchDeg: { quantity: "angle", isInteger: true },
  speedMs: { quantity: "speed" },
  radiusM: { quantity: "length", aimsOrbit: true },
  objectHeightM: { quantity: "length", isOptional: true, aimsOrbit: true },
  marginM: { quantity: "length" },
  lineDirectionDeg: { quantity: "angle", isOptional: true },
  orbitRingCount: { quantity: "count", isOptional: true, isInteger: true },
  highestGroundM: { quantity: "length", isOptional: true },
};
