import { buildSyncStateSql, enqueueChange, listRejectedChanges } from "./outbox.js";
import { pickDefinedFields, pickFields, requireRow, upsertRow } from "./rows.js";

const EDITABLE_FIELDS = ["name", "jobType", "siteLabel", "siteLat", "siteLon", "notes", "highestGroundM"];
const PROJECT_FIELDS = [...EDITABLE_FIELDS, "createdAt", "updatedAt"];

const PROJECT_COLUMNS = `projects.*, ${buildSyncStateSql("projects")} AS syncState`;
const PROJECT_MISSIONS = "FROM missions WHERE projectId = projects.id AND missions.deletedAt IS NULL";

const LIST_SQL = `
  SELECT summaries.*, planJson
  FROM (
    SELECT ${PROJECT_COLUMNS},
      (SELECT COUNT(*) ${PROJECT_MISSIONS}) AS missionCount,
      (SELECT COUNT(*) ${PROJECT_MISSIONS} AND state = 'paused') AS pausedMissionCount,
      (SELECT MAX(missions.updatedAt) ${PROJECT_MISSIONS}) AS lastPlannedAt,
      (SELECT MAX(startedAt) FROM flights WHERE projectId = projects.id) AS lastFlownAt,
      (SELECT missions.id ${PROJECT_MISSIONS} ORDER BY missions.createdAt DESC) AS latestMissionId
    FROM projects WHERE deletedAt IS NULL
  ) AS summaries
  LEFT JOIN missionPlans ON missionId = latestMissionId
  ORDER BY MAX(updatedAt, COALESCE(lastPlannedAt, 0), COALESCE(lastFlownAt, 0)) DESC, name`;

function toProjectSummary({ latestMissionId, planJson, lastPlannedAt, ...project }) {
  return { ...project, latestMission: planJson && { ...JSON.parse(planJson), id: latestMissionId } };
}

const readProject = (reader, id) => reader.getFirst(`SELECT ${PROJECT_COLUMNS} FROM projects WHERE id = ?`, [id]);

/** Writes a project's row without queuing a change. */
export function writeProject(transaction, id, project) {
  transaction.markChanged("projects");
  return upsertRow(transaction, "projects", { id, ...pickFields(project, [...PROJECT_FIELDS, "deletedAt"]) });
}

export function createProjectRepository({ database, clock, createId }) {
  function enqueueProjectChange(transaction, type, projectId, fields) {
    const payload = { projectId, ...fields };
    return enqueueChange(transaction, { id: createId(), type, targetId: projectId, projectId, payload });
  }

  function setDeletedAt(id, deletedAt) {
    return database.transact(async (transaction) => {
      const project = requireRow(await readProject(transaction, id), "projects", id);
      await writeProject(transaction, id, { ...project, deletedAt });
      await enqueueProjectChange(transaction, "projectDeletion", id, { deletedAt });
    });
  }

  return {
    /** Lists the projects that are not deleted, most recently edited or flown first. */
    list: async () => (await database.getAll(LIST_SQL)).map(toProjectSummary),

    get: (id) => readProject(database, id),

    create: (fields) =>
      database.transact(async (transaction) => {
        const id = fields.id ?? createId();
        const defaults = { siteLabel: "", notes: "", createdAt: clock.now(), updatedAt: clock.now() };
        const data = pickFields({ ...defaults, ...pickDefinedFields(fields, EDITABLE_FIELDS) }, PROJECT_FIELDS);
        await writeProject(transaction, id, data);
        await enqueueProjectChange(transaction, "project", id, { data, baseData: null });
        return readProject(transaction, id);
      }),

    /**
     * Saves `fields`. `loadedProject` is the project as the form loaded it: a field that still has its loaded value
     * does not overwrite what another device changed meanwhile.
     */
    update: (id, fields, loadedProject) =>
      database.transact(async (transaction) => {
        const storedProject = requireRow(await readProject(transaction, id), "projects", id);
        const loadedData = pickFields(loadedProject ?? storedProject, PROJECT_FIELDS);
        const editedFields = EDITABLE_FIELDS.filter((field) => fields[field] !== loadedData[field]);
        const edits = pickDefinedFields(fields, editedFields);
        if (Object.keys(edits).length === 0) return storedProject;

        const changes = { ...edits, updatedAt: clock.now() };
        // The server never saw a rejected edit, so this change starts from the same base and includes it.
        const [rejectedChange] = await listRejectedChanges(transaction, "project", id);
        await writeProject(transaction, id, { ...storedProject, ...changes });
        await enqueueProjectChange(transaction, "project", id, {
          data: { ...loadedData, ...changes },
          baseData: rejectedChange ? rejectedChange.baseData : loadedData,
        });
        return readProject(transaction, id);
      }),

    /** Hides the project and its missions. Its flights stay until they are purged. */
    remove: (id) => setDeletedAt(id, clock.now()),

    restore: (id) => setDeletedAt(id, null),
  };
}
