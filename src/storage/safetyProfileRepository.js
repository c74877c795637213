import { enqueueMissionChange, requireMissionRow } from "./missionRows.js";
import { pickFields, upsertRow } from "./rows.js";

const PROFILE_FIELDS = ["rthAltM", "lowBatteryPct", "maxDistanceM", "signalLossAction", "obstacleHeightM"];

/** Reads a mission's safety profile, or null. */
export function readSafetyProfile(reader, missionId) {
  return reader.getFirst("SELECT * FROM safetyProfiles WHERE missionId = ?", [missionId]);
}

/** Writes a mission's safety profile without queuing a change. A null `data` deletes it. */
export function writeSafetyProfile(transaction, missionId, data) {
  transaction.markChanged("safetyProfiles");
  return data
    ? upsertRow(transaction, "safetyProfiles", { missionId, ...pickFields(data, PROFILE_FIELDS) })
    : transaction.run("DELETE FROM safetyProfiles WHERE missionId = ?", [missionId]);
}

/** Writes `safetyProfile` and queues it as the change `changeId`. */
export async function saveSafetyProfile(transaction, safetyProfile, changeId) {
  const mission = await requireMissionRow(transaction, safetyProfile.missionId);
  const data = pickFields(safetyProfile, PROFILE_FIELDS);
  await writeSafetyProfile(transaction, mission.id, data);
  const fields = { planVersion: mission.planVersion, data };
  await enqueueMissionChange(transaction, { id: changeId, type: "safetyProfile", mission, fields });
}

export function createSafetyProfileRepository({ database, createId }) {
  return {
    get: (missionId) => readSafetyProfile(database, missionId),
    save: (safetyProfile) =>
      database.transact((transaction) => saveSafetyProfile(transaction, safetyProfile, createId())),
  };
}
