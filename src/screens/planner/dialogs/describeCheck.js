import { DRAFT_FIELDS } from "../panel/draftFields.js";

/** Returns the sentence that explains the result of one check of the capture standard. */
export function describeCheck({ code, status, params }, t, { formatQuantity }) {
  const isOverlapReduced = code === "overlap" && params.highestGroundM > 0;
  return t(`planner.standard.checks.${code}.${isOverlapReduced ? "reduced" : status}`, {
    ...params,
    ground: formatQuantity("length", params.highestGroundM),
    object: formatQuantity("length", params.objectHeightM),
    covered: formatQuantity("percent", Math.floor(params.coveredPct)),
    step: formatQuantity("angle", params.stepDeg, 1),
    mode: params.mode && t(`common.modes.${params.mode}`),
  });
}

/** Returns the settings that `fix` changes in `draft`, such as "Front overlap 84% · Side overlap 74%". */
export function describeFix(fix, draft, t, { formatQuantity }) {
  if (fix.mode && fix.mode !== draft.mode) return t(`common.modes.${fix.mode}`);
  const formatValue = (field) =>
    fix[field] === null ? t("planner.advanced.automatic") : formatQuantity(DRAFT_FIELDS[field].quantity, fix[field]);
  return Object.keys(fix)
    .filter((field) => field in DRAFT_FIELDS && fix[field] !== draft[field])
    .map((field) => `${t(`planner.fields.${field}`)} ${formatValue(field)}`)
    .join(" · ");
}
