/** Returns the text of a blocker or warning of `evaluateSafety`. Its parameters are metres, except `field`. */
export function describeFinding({ code, params, fix }, t, { formatQuantity }) {
  if (code === "outOfRange") return t("safety.findings.outOfRange", { field: t(`safety.fields.${params.field}`) });
  const lengths = Object.entries(params).map(([name, lengthM]) => [name, formatQuantity("length", lengthM)]);
  const key = code === "returnClearance" && fix === null ? "returnClearanceOverLimit" : code;
  return t(`safety.findings.${key}`, Object.fromEntries(lengths));
}
