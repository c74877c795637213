export const APPLIED = { status: "applied" };

/** The result of a change that met another device's and has been resolved. `ids` names the rows concerned. */
export function createConflict(code, ids) {
  return { status: "conflict", code, ...ids };
}

export function createRejection(code, message) {
  return { status: "rejected", code, message };
}

export function rejectMissingParent(fieldName, id) {
  return createRejection("missingParent", `${fieldName} ${id} does not exist in this account.`);
}
