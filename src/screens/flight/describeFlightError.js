/** Returns the text for an `error` of the mission executor, or null for one that needs no message. */
export function describeFlightError(error, t) {
  if (!error || error.code === "cancelled" || error.code === "homeMoved") return null;
  const { itemKeys = [], fields = [] } = error.params ?? {};
  const names = [
    ...itemKeys.map((key) => t(`preflight.items.${key}`)),
    ...fields.map((field) => t(`safety.fields.${field}`)),
  ];
  return t([`flight.errors.${error.code}`, "flight.errors.other"], { names: names.join(t("safety.listSeparator")) });
}
