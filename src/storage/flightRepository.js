import {
  deleteFlight,
  FLIGHT_FIELDS,
  HAS_OPEN_FLIGHT_SQL,
  requireFlight,
  toFlight,
  writeFlight,
} from "./flightRows.js";
import { writeLocalValue } from "./localValueRepository.js";
import { requireMissionRow, saveProgress } from "./missionRows.js";
import { enqueueChange, MAX_PHOTOS_PER_CHANGE } from "./outbox.js";
import { PHOTO_FIELDS, writePhotos } from "./photoRepository.js";
import { pickDefinedFields, pickFields } from "./rows.js";

const NEW_FLIGHT_DEFAULTS = { photosTaken: 0, areaM2: 0, plannedDurationS: 0, isGapReflight: false };

const PURGEABLE_FLIGHTS = "FROM flights JOIN projects ON projects.id = projectId WHERE deletedAt IS NOT NULL";

/**
 * @typedef {object} RelatedWrites Committed in the same transaction as the flight.
 * @property {object} [missionProgress] Changes as for `missions.updateProgress`.
 * @property {Record<string, unknown>} [localValues] Values by key; null deletes one.
 */

export function createFlightRepository({ database, clock, createId }) {
  function enqueueFlightChange(transaction, type, { id: flightId, projectId, missionId }, fields) {
    const payload = { flightId, ...fields };
    return enqueueChange(transaction, { id: createId(), type, targetId: flightId, projectId, missionId, payload });
  }

  async function saveFlight(transaction, baseFlight, changes, { missionProgress, localValues = {} }) {
    const flight = { ...baseFlight, ...pickDefinedFields(changes, FLIGHT_FIELDS) };
    await writeFlight(transaction, flight);
    const data = pickFields(flight, [...FLIGHT_FIELDS, "checklistResults"]);
    await enqueueFlightChange(transaction, "flight", flight, { planVersion: flight.planVersion, data });
    if (missionProgress) {
      await saveProgress(transaction, { missionId: flight.missionId, changes: missionProgress, changeId: createId() });
    }
    for (const [key, value] of Object.entries(localValues)) await writeLocalValue(transaction, key, value);

    if (data.endedAt === null) {
      transaction.markChanged("flightProgress");
    } else {
      transaction.markChanged("flights");
      transaction.markChanged("photos");
    }
    return toFlight(flight);
  }

  /**
   * Stores `photos`, all of one flight, and changes that flight atomically. Resolves to false, writing nothing, if the
   * flight already has a photo with each `index`.
   * @param {RelatedWrites} [relatedWrites]
   */
  function confirmPhotos(photos, flightChanges, relatedWrites = {}) {
    return database.transact(async (transaction) => {
      const flight = await requireFlight(transaction, photos[0].flightId);
      const photoData = photos.map((photo) => pickFields(photo, PHOTO_FIELDS));
      if ((await writePhotos(transaction, flight.id, photoData)) === 0) return false;
      await saveFlight(transaction, flight, flightChanges, relatedWrites);
      for (let start = 0; start < photoData.length; start += MAX_PHOTOS_PER_CHANGE) {
        const fields = { photos: photoData.slice(start, start + MAX_PHOTOS_PER_CHANGE) };
        await enqueueFlightChange(transaction, "photos", flight, fields);
      }
      return true;
    });
  }

  return {
    async get(id) {
      const row = await database.getFirst("SELECT * FROM flights WHERE id = ?", [id]);
      return row && toFlight(row);
    },

    /** Lists a mission's flights, oldest first. */
    async listByMission(missionId) {
      const sql = "SELECT * FROM flights WHERE missionId = ? ORDER BY startedAt, rowid";
      return (await database.getAll(sql, [missionId])).map(toFlight);
    },

    /** Lists a project's flights, newest first, each with `missionName` and `isMissionDeleted`. */
    async listByProject(projectId) {
      const rows = await database.getAll(
        `SELECT flights.*, name, deletedAt FROM flights JOIN missions ON missions.id = missionId
         WHERE flights.projectId = ? AND name IS NOT NULL ORDER BY startedAt DESC, flights.rowid DESC`,
        [projectId],
      );
      return rows.map((row) => ({ ...toFlight(row), missionName: row.name, isMissionDeleted: row.deletedAt !== null }));
    },

    /**
     * Creates a flight of the mission `flight.missionId`.
     * @param {RelatedWrites & { checklistResults?: object[] }} [relatedWrites]
     */
    start: (flight, { checklistResults = [], ...relatedWrites } = {}) =>
      database.transact(async (transaction) => {
        const { id: missionId, projectId, planVersion } = await requireMissionRow(transaction, flight.missionId);
        const id = flight.id ?? createId();
        const identity = { id, missionId, projectId, planVersion };
        const baseFlight = { ...NEW_FLIGHT_DEFAULTS, ...identity, startedAt: clock.now(), checklistResults };
        const savedFlight = await saveFlight(transaction, baseFlight, flight, relatedWrites);
        await transaction.run("UPDATE flights SET isFromThisDevice = 1 WHERE id = ?", [id]);
        transaction.markChanged("flights");
        return savedFlight;
      }),

    /**
     * Changes a flight. Setting `endedAt` ends it.
     * @param {RelatedWrites} [relatedWrites]
     */
    update: (id, changes, relatedWrites = {}) =>
      database.transact(async (transaction) =>
        saveFlight(transaction, await requireFlight(transaction, id), changes, relatedWrites),
      ),

    confirmPhotos,

    /** Resolves to whether a flight that this device started has not ended. */
    async hasOpenFlight() {
      const { hasOpenFlight } = await database.getFirst(`SELECT ${HAS_OPEN_FLIGHT_SQL} AS hasOpenFlight`);
      return hasOpenFlight === 1;
    },

    /** Counts the flights of deleted projects. */
    async countPurgeable() {
      const { flightCount } = await database.getFirst(`SELECT COUNT(*) AS flightCount ${PURGEABLE_FLIGHTS}`);
      return flightCount;
    },

    /** Erases the flights and photos of deleted projects on every device. Resolves to the number of flights. */
    purge: () =>
      database.transact(async (transaction) => {
        const flights = await transaction.getAll(`SELECT flights.id, projectId ${PURGEABLE_FLIGHTS}`);
        for (const flight of flights) await deleteFlight(transaction, flight.id);
        for (const projectId of new Set(flights.map((flight) => flight.projectId))) {
          const payload = { projectId };
          await enqueueChange(transaction, { id: createId(), type: "purge", targetId: projectId, projectId, payload });
        }
        transaction.markChanged("flights");
        transaction.markChanged("photos");
        return flights.length;
      }),
  };
}

export function createChecklistResultRepository({ database }) {
  return {
    /** Lists the pre-flight results that were stored when the flight started. */
    async listByFlight(flightId) {
      const row = await database.getFirst("SELECT checklistJson FROM flights WHERE id = ?", [flightId]);
      return row ? JSON.parse(row.checklistJson) : [];
    },
  };
}
