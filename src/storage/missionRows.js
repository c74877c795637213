import { buildSyncStateSql, enqueueChange } from "./outbox.js";
import { pickDefinedFields, pickFields, requireRow, upsertRow } from "./rows.js";

/** The fields that sync together with the waypoints. */
export const PLAN_FIELDS = [
  "name",
  "mode",
  "polygon",
  "centerLat",
  "centerLon",
  "radiusM",
  "altitudeM",
  "frontOverlapPct",
  "sideOverlapPct",
  "gimbalPitchDeg",
  "speedMs",
  "droneModelId",
  "marginM",
  "lineDirectionDeg",
  "exclusionZones",
  "highestGroundM",
  "objectHeightM",
  "orbitRingCount",
  "projection",
];

const PROGRESS_FIELDS = ["state", "resumeWaypointIndex", "homeLat", "homeLon"];

const SELECT_MISSIONS_SQL = `
  SELECT missions.id, projectId, planVersion, ${PROGRESS_FIELDS}, planJson,
    COALESCE(missions.deletedAt, projects.deletedAt) AS deletedAt,
    ${buildSyncStateSql("missions")} AS syncState,
    (SELECT COUNT(*) FROM flights WHERE missionId = missions.id) AS flightCount,
    (SELECT COUNT(DISTINCT waypointIndex) FROM flights JOIN photos ON flightId = flights.id
     WHERE missionId = missions.id) AS capturedPhotoCount
  FROM missions
  JOIN missionPlans ON missionPlans.missionId = missions.id
  LEFT JOIN projects ON projects.id = projectId`;

const toMission = ({ planJson, ...columns }) => ({ ...JSON.parse(planJson), ...columns });

/** Reads one mission without its waypoints, or null. A mission of a deleted project has that `deletedAt`. */
export async function readMission(reader, id) {
  const row = await reader.getFirst(`${SELECT_MISSIONS_SQL} WHERE missions.id = ?`, [id]);
  return row && toMission(row);
}

/** Reads a project's missions that are not deleted, newest first. */
export async function readProjectMissions(reader, projectId) {
  const rows = await reader.getAll(
    `${SELECT_MISSIONS_SQL} WHERE projectId = ? AND missions.deletedAt IS NULL AND projects.deletedAt IS NULL
     ORDER BY missions.createdAt DESC, missions.rowid DESC`,
    [projectId],
  );
  return rows.map(toMission);
}

/** Reads a mission's own small row, without its plan or counts. Throws when there is none. */
export async function requireMissionRow(reader, id) {
  return requireRow(await reader.getFirst("SELECT * FROM missions WHERE id = ?", [id]), "missions", id);
}

/** Reads a mission's encoded waypoints, which are empty for a draft or an unknown mission. */
export async function readWaypointBytes(reader, missionId) {
  const row = await reader.getFirst("SELECT waypointBytes FROM missionPlans WHERE missionId = ?", [missionId]);
  return row?.waypointBytes ?? new Uint8Array();
}

/** Writes a mission's plan without queuing a change. Omitting `waypointBytes` keeps the stored waypoints. */
export async function writePlan(transaction, { missionId, projectId, planVersion, data, waypointBytes }) {
  const planJson = JSON.stringify(data);
  const planColumns = pickFields(data, ["name", "createdAt", "updatedAt"]);
  await upsertRow(transaction, "missions", { id: missionId, projectId, planVersion, ...planColumns });
  transaction.markChanged("missions");
  if (waypointBytes === undefined) {
    await transaction.run("UPDATE missionPlans SET planJson = ? WHERE missionId = ?", [planJson, missionId]);
    return;
  }
  // An empty Uint8Array is bound as NULL by some SQLite drivers.
  await transaction.run("REPLACE INTO missionPlans VALUES (?, ?, COALESCE(?, x''))", [
    missionId,
    planJson,
    waypointBytes,
  ]);
  transaction.markChanged(`waypoints:${missionId}`);
}

/** Writes the given progress fields and `deletedAt` without queuing a change. */
export function writeProgress(transaction, missionId, fields) {
  const columns = pickDefinedFields(fields, [...PROGRESS_FIELDS, "deletedAt"]);
  return upsertRow(transaction, "missions", { id: missionId, ...columns });
}

/** Queues a change of `type` that belongs to `mission`, which needs only `id` and `projectId`. */
export function enqueueMissionChange(transaction, { id, type, mission, fields, waypointBytes }) {
  const { id: missionId, projectId } = mission;
  const payload = { missionId, ...fields };
  return enqueueChange(transaction, { id, type, targetId: missionId, projectId, missionId, payload, waypointBytes });
}

/** Applies `changes` to a mission's progress and queues the result as the change `changeId`. */
export async function saveProgress(transaction, { missionId, changes, changeId }) {
  const mission = await requireMissionRow(transaction, missionId);
  const data = pickFields({ ...mission, ...pickDefinedFields(changes, PROGRESS_FIELDS) }, PROGRESS_FIELDS);
  await writeProgress(transaction, missionId, data);
  const fields = { planVersion: mission.planVersion, data };
  await enqueueMissionChange(transaction, { id: changeId, type: "progress", mission, fields });
  transaction.markChanged(data.state === mission.state ? "flightProgress" : "missions");
}
