import { LIMITS } from "../../../planning/limits.js";
import { PLAN_FIELDS } from "../../../storage/missionRows.js";
import { pickFields } from "../../../storage/rows.js";

const EDITABLE_FIELDS = PLAN_FIELDS.filter((field) => field !== "projection");
const ROUTE_FIELDS = EDITABLE_FIELDS.filter((field) => !["name", "highestGroundM"].includes(field));

const GRID_FIELD_DEFAULTS = { polygon: null, marginM: LIMITS.marginM.default, lineDirectionDeg: null };
const ORBIT_FIELD_DEFAULTS = {
  centerLat: null,
  centerLon: null,
  radiusM: LIMITS.radiusM.default,
  objectHeightM: null,
  orbitRingCount: null,
};

const hasSameFields = (left, right, fields) => fields.every((field) => Object.is(left[field], right[field]));

/** Returns the editable fields of `mission`. */
export function createDraft(mission) {
  return { ...pickFields(mission, EDITABLE_FIELDS), exclusionZones: mission.exclusionZones ?? [] };
}

export function isSameDraft(left, right) {
  return hasSameFields(left, right, EDITABLE_FIELDS);
}

/** Returns whether two drafts differ only in fields that the route does not depend on. */
export function hasSameRouteFields(left, right) {
  return hasSameFields(left, right, ROUTE_FIELDS);
}

/** Resets the fields of the other capture modes. A draft keeps them, so that switching modes loses nothing. */
export function resetUnusedFields(draft) {
  return { ...draft, ...(draft.mode === "orbit" ? GRID_FIELD_DEFAULTS : ORBIT_FIELD_DEFAULTS) };
}

/** Returns `draft` with the value from `savedDraft` in each field that `errors` report as out of range. */
export function revertOutOfRangeFields(draft, savedDraft, errors) {
  const isOutOfRange = (field) => errors.some((error) => error.code === "outOfRange" && error.field === field);
  return { ...draft, ...pickFields(savedDraft, EDITABLE_FIELDS.filter(isOutOfRange)) };
}

/** Returns the first of `formatName(1)`, `formatName(2)`… that is above the count of `missions` and unused. */
export function getDefaultMissionName(missions, formatName) {
  const usedNames = new Set(missions.map((mission) => mission.name));
  let missionNumber = missions.length + 1;
  while (usedNames.has(formatName(missionNumber))) missionNumber++;
  return formatName(missionNumber);
}
