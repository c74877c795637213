import {
  enqueueMissionChange,
  PLAN_FIELDS,
  readMission,
  readProjectMissions,
  readWaypointBytes,
  requireMissionRow,
  saveProgress,
  writePlan,
  writeProgress,
} from "./missionRows.js";
import { listRejectedChanges } from "./outbox.js";
import { pickDefinedFields, pickFields, requireRow } from "./rows.js";
import { readSafetyProfile, saveSafetyProfile } from "./safetyProfileRepository.js";
import { decodeWaypoints, encodeWaypoints, isSameRoute } from "./waypointCodec.js";

const PLAN_DEFAULTS = { marginM: 0, exclusionZones: [] };

const isUnflown = (mission) => mission.flightCount === 0 && ["draft", "ready"].includes(mission.state);

/** Returns the plan fields of `baseMission` with those that `edits` defines applied. */
const mergePlan = (baseMission, edits) =>
  pickFields({ ...baseMission, ...pickDefinedFields(edits, PLAN_FIELDS) }, PLAN_FIELDS);

export function createMissionRepository({ database, clock, createId }) {
  /** Writes and queues a plan. A new route resets the progress, as it does on the server. */
  async function savePlan(transaction, { mission, plan, waypointBytes, isNewRoute, planVersion, basePlanVersion }) {
    const { id: missionId, projectId, createdAt, homeLat = null, homeLon = null } = mission;
    const data = { ...plan, createdAt, updatedAt: clock.now() };
    const newWaypointBytes = isNewRoute ? waypointBytes : undefined;
    await writePlan(transaction, { missionId, projectId, planVersion, data, waypointBytes: newWaypointBytes });
    await transaction.run("UPDATE missions SET lastSavedPlanVersion = planVersion WHERE id = ?", [missionId]);
    const fields = { projectId, basePlanVersion, data };
    await enqueueMissionChange(transaction, { id: planVersion, type: "plan", mission, fields, waypointBytes });

    if (isNewRoute) {
      const state = waypointBytes.length > 0 ? "ready" : "draft";
      await writeProgress(transaction, missionId, { state, resumeWaypointIndex: 0 });
      if (homeLat !== null) {
        await saveProgress(transaction, { missionId, changes: { homeLat, homeLon }, changeId: createId() });
      }
    }
    return readMission(transaction, missionId);
  }

  function createMission(transaction, { id = createId(), projectId, homeLat, homeLon }, plan, waypointBytes) {
    const mission = { id, projectId, homeLat, homeLon, createdAt: clock.now() };
    const versions = { planVersion: createId(), basePlanVersion: null };
    return savePlan(transaction, { mission, plan, waypointBytes, isNewRoute: true, ...versions });
  }

  /** Returns the `planVersion` and `basePlanVersion` of an edit that started from `loadedPlanVersion`. */
  async function chooseEditVersions(transaction, missionId, loadedPlanVersion) {
    const { planVersion, lastSavedPlanVersion } = await requireMissionRow(transaction, missionId);

    // The correction of a rejected plan takes its version, to which queued flights may refer.
    const rejectedChanges = await listRejectedChanges(transaction, "plan", missionId);
    const rejectedChange = rejectedChanges.find((change) => change.id === planVersion);
    if (rejectedChange) return { planVersion, basePlanVersion: rejectedChange.basePlanVersion };

    // An editor that stays open may hold a version from before its own last save, which is no conflict.
    const isOwnPlan = planVersion === lastSavedPlanVersion;
    return { planVersion: createId(), basePlanVersion: isOwnPlan ? planVersion : (loadedPlanVersion ?? planVersion) };
  }

  /** Creates an unflown mission at the site of `source`. The pilot must state the obstacle height again. */
  async function deriveMission(transaction, source, plan, waypointBytes) {
    const { projectId, homeLat, homeLon } = source;
    const mission = await createMission(transaction, { projectId, homeLat, homeLon }, plan, waypointBytes);
    const sourceProfile = await readSafetyProfile(transaction, source.id);
    if (sourceProfile) {
      const safetyProfile = { ...sourceProfile, missionId: mission.id, obstacleHeightM: null };
      await saveSafetyProfile(transaction, safetyProfile, createId());
    }
    return mission;
  }

  async function updateMission(transaction, storedMission, edits, waypoints) {
    const storedBytes = await readWaypointBytes(transaction, storedMission.id);
    const editedBytes = waypoints ? encodeWaypoints(waypoints) : storedBytes;
    const plan = mergePlan(storedMission, edits);
    const isNewRoute = plan.droneModelId !== storedMission.droneModelId || !isSameRoute(storedBytes, editedBytes);
    const isSamePlan = JSON.stringify(plan) === JSON.stringify(pickFields(storedMission, PLAN_FIELDS));
    if (isSamePlan && !isNewRoute) return storedMission;

    // Photos refer to waypoints by index, so a flown route is never replaced.
    if (isNewRoute && !isUnflown(storedMission)) {
      // An editor that loaded the mission before another device flew it has not asked the user to end it.
      const loadedState = edits.state ?? storedMission.state;
      if (storedMission.state === "paused" && loadedState === "paused") {
        const changes = { state: "aborted" };
        await saveProgress(transaction, { missionId: storedMission.id, changes, changeId: createId() });
      }
      return deriveMission(transaction, storedMission, plan, editedBytes);
    }

    return savePlan(transaction, {
      mission: storedMission,
      plan,
      waypointBytes: isNewRoute ? editedBytes : storedBytes,
      isNewRoute,
      ...(await chooseEditVersions(transaction, storedMission.id, edits.planVersion)),
    });
  }

  function setDeletedAt(id, deletedAt) {
    return database.transact(async (transaction) => {
      const mission = await requireMissionRow(transaction, id);
      const fields = { deletedAt };
      await writeProgress(transaction, id, fields);
      await enqueueMissionChange(transaction, { id: createId(), type: "missionDeletion", mission, fields });
      transaction.markChanged("missions");
    });
  }

  return {
    listByProject: (projectId) => readProjectMissions(database, projectId),

    get: (id) => readMission(database, id),

    getWaypoints: async (id) => decodeWaypoints(await readWaypointBytes(database, id)),

    /**
     * Creates or updates a mission and resolves to the saved one. Omitting `waypoints` keeps the stored ones.
     * `planVersion` and `state` are those that the editor loaded. A new route for a flown mission is saved as a new
     * mission, and the flown one can no longer be resumed.
     */
    save: (mission, waypoints) =>
      database.transact(async (transaction) => {
        const storedMission = mission.id ? await readMission(transaction, mission.id) : null;
        if (storedMission) return updateMission(transaction, storedMission, mission, waypoints);
        const identity = { id: mission.id ?? undefined, projectId: mission.projectId };
        const plan = mergePlan(PLAN_DEFAULTS, mission);
        return createMission(transaction, identity, plan, encodeWaypoints(waypoints ?? []));
      }),

    /** Creates an unflown mission with identical waypoints, for "Duplicate" and "Fly again". */
    duplicate: (id, { name }) =>
      database.transact(async (transaction) => {
        const source = requireRow(await readMission(transaction, id), "missions", id);
        const waypointBytes = await readWaypointBytes(transaction, id);
        return deriveMission(transaction, source, mergePlan(source, { name }), waypointBytes);
      }),

    /** Changes any of `state`, `resumeWaypointIndex`, `homeLat` and `homeLon`. */
    updateProgress: (id, changes) =>
      database.transact(async (transaction) => {
        await saveProgress(transaction, { missionId: id, changes, changeId: createId() });
        transaction.markChanged("missions");
      }),

    /** Hides the mission. Its flights stay. */
    remove: (id) => setDeletedAt(id, clock.now()),

    restore: (id) => setDeletedAt(id, null),
  };
}
