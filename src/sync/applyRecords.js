import { deleteFlight, writeFlight } from "../storage/flightRows.js";
import { writePlan, writeProgress } from "../storage/missionRows.js";
import { writePhotos } from "../storage/photoRepository.js";
import { writeProject } from "../storage/projectRepository.js";
import { writeSafetyProfile } from "../storage/safetyProfileRepository.js";
import { USER_TARGET_ID, writeSettings } from "../storage/settingsRepository.js";
import { saveConflict } from "./conflicts.js";
import { toWaypointBytes } from "./wireWaypoints.js";

async function applyPlan(transaction, record, { isFirstSync }) {
  const { missionId, projectId, planVersion, copyOfMissionId, data, waypoints } = record;
  const storedMission = await transaction.getFirst("SELECT planVersion FROM missions WHERE id = ?", [missionId]);
  // A plan that this device pushed comes back with the same version, and the same waypoints.
  const waypointBytes = storedMission?.planVersion === planVersion ? undefined : toWaypointBytes(waypoints);
  await writePlan(transaction, { missionId, projectId, planVersion, data, waypointBytes });

  if (copyOfMissionId && !storedMission?.planVersion && !isFirstSync) {
    const conflict = { code: "missionCopied", projectId, missionId: copyOfMissionId, copyMissionId: missionId };
    await saveConflict(transaction, conflict);
  }
}

async function applyFlight(transaction, { flightId, missionId, projectId, planVersion, data }) {
  const storedFlight = await transaction.getFirst("SELECT missionId FROM flights WHERE id = ?", [flightId]);
  if (data === null) await deleteFlight(transaction, flightId);
  else await writeFlight(transaction, { ...data, id: flightId, missionId, projectId, planVersion });

  transaction.markChanged("flights");
  const havePhotosMoved = storedFlight?.missionId !== missionId;
  if (data === null || havePhotosMoved) transaction.markChanged("photos");
}

const RECORD_WRITERS = {
  user: (transaction, { data }) => writeSettings(transaction, data),
  project: (transaction, { projectId, deletedAt, data }) =>
    writeProject(transaction, projectId, { ...data, deletedAt }),
  plan: applyPlan,
  async progress(transaction, { missionId, deletedAt, data }) {
    await writeProgress(transaction, missionId, { ...data, deletedAt });
    transaction.markChanged("missions");
  },
  safetyProfile: (transaction, { missionId, data }) => writeSafetyProfile(transaction, missionId, data),
  flight: applyFlight,
  async photos(transaction, { flightId, photos }) {
    if ((await writePhotos(transaction, flightId, photos)) > 0) transaction.markChanged("photos");
  },
};

const getTargetId = (record) => record.flightId ?? record.missionId ?? record.projectId ?? USER_TARGET_ID;

/**
 * Writes pulled `records` in order. It skips a record that would overwrite a rejected change, and one of a type that
 * only a newer app knows.
 */
export async function applyRecords(transaction, records, { isFirstSync }) {
  const rejectedEntries = await transaction.getAll(
    "SELECT DISTINCT type, targetId FROM outbox WHERE rejectionCode IS NOT NULL AND type != 'photos'",
  );
  const rejectedKeys = new Set(rejectedEntries.map(({ type, targetId }) => `${type}:${targetId}`));
  for (const record of records) {
    if (rejectedKeys.has(`${record.type}:${getTargetId(record)}`)) continue;
    await RECORD_WRITERS[record.type]?.(transaction, record, { isFirstSync });
  }
}
