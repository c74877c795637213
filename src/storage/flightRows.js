import { pickFields, requireRow, upsertRow } from "./rows.js";

export const FLIGHT_FIELDS = [
  "batteryIndex",
  "startedAt",
  "endedAt",
  "startWaypoint",
  "endWaypoint",
  "photosTaken",
  "endReason",
  "areaM2",
  "gsdCm",
  "plannedDurationS",
  "isGapReflight",
];

/** True while a flight that this device started has not ended, also after a restart of the app. */
export const HAS_OPEN_FLIGHT_SQL = "EXISTS (SELECT 1 FROM flights WHERE endedAt IS NULL AND isFromThisDevice = 1)";

/** Returns the Flight in a row of the flights table. */
export function toFlight(row) {
  const flight = pickFields(row, ["id", "missionId", "projectId", ...FLIGHT_FIELDS]);
  return { ...flight, isGapReflight: Boolean(flight.isGapReflight) };
}

/** Reads a flight with its `planVersion` and `checklistResults`. Throws when there is none. */
export async function requireFlight(reader, id) {
  const row = requireRow(await reader.getFirst("SELECT * FROM flights WHERE id = ?", [id]), "flights", id);
  return { ...toFlight(row), planVersion: row.planVersion, checklistResults: JSON.parse(row.checklistJson) };
}

/** Writes a flight with its `planVersion` and `checklistResults`, without queuing a change. */
export function writeFlight(transaction, flight) {
  return upsertRow(transaction, "flights", {
    ...pickFields(flight, ["id", "missionId", "projectId", "planVersion", ...FLIGHT_FIELDS]),
    isGapReflight: flight.isGapReflight ? 1 : 0,
    checklistJson: JSON.stringify(flight.checklistResults ?? []),
  });
}

/** Deletes a flight and its photos without queuing a change. */
export async function deleteFlight(transaction, id) {
  await transaction.run("DELETE FROM photos WHERE flightId = ?", [id]);
  await transaction.run("DELETE FROM flights WHERE id = ?", [id]);
}
