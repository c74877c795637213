import { roundUp } from "../../planning/rounding.js";

/** The pilot types these back into a field, so a value rounded down to the foot would not clear the blocker. */
const MINIMUM_PARAMS = ["requiredAltM", "requiredM"];

/** Returns the `params` of a finding of `evaluateSafety`, all in metres, as text in the user's units. */
export function formatFindingParams(params, { formatQuantity, getInputUnit }) {
  const { siPerUnit } = getInputUnit("length");
  const entries = Object.entries(params).map(([name, lengthM]) => {
    const shownM = MINIMUM_PARAMS.includes(name) ? roundUp(lengthM / siPerUnit) * siPerUnit : lengthM;
    return [name, formatQuantity("length", shownM)];
  });
  return Object.fromEntries(entries);
}

/** Returns the text of a blocker or warning of `evaluateSafety`. */
export function describeFinding({ code, params, fix }, t, formatter) {
  if (code === "outOfRange") return t("safety.findings.outOfRange", { field: t(`safety.fields.${params.field}`) });
  const key = code === "returnClearance" && fix === null ? "returnClearanceOverLimit" : code;
  return t(`safety.findings.${key}`, formatFindingParams(params, formatter));
}
