import { pickFields, upsertRow } from "../storage/rows.js";

/** Stores the notice of a conflict that the server resolved. Reports of the same conflict share one notice. */
export function saveConflict(transaction, conflict) {
  const id = `${conflict.code}:${conflict.copyMissionId ?? conflict.missionId ?? conflict.projectId}`;
  transaction.markChanged("syncResults");
  return upsertRow(transaction, "conflicts", {
    id,
    ...pickFields(conflict, ["code", "projectId", "missionId", "copyMissionId"]),
  });
}
