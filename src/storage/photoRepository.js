import { insertNewRows } from "./rows.js";

export const PHOTO_FIELDS = [
  "index",
  "lat",
  "lon",
  "altM",
  "pitchDeg",
  "headingDeg",
  "takenAt",
  "waypointIndex",
  "fileName",
  "fileNumber",
];

const PHOTO_JSON_PAIRS = ["flightId", ...PHOTO_FIELDS].map((field) => `'${field}', "${field}"`);

/** One JSON array for each flight, because the driver converts each value of each row with a call of its own. */
const PHOTOS_BY_FLIGHT_SQL = `
  SELECT (
    SELECT json_group_array(json_object(${PHOTO_JSON_PAIRS}) ORDER BY "index") FROM photos WHERE flightId = flights.id
  ) AS photosJson
  FROM flights WHERE missionId = ? ORDER BY startedAt, rowid`;

/** Inserts those of a flight's `photos` that are not stored yet, without queuing a change. Returns their number. */
export function writePhotos(transaction, flightId, photos) {
  const rows = photos.map((photo) => ({ ...photo, flightId }));
  return insertNewRows(transaction, "photos", ["flightId", ...PHOTO_FIELDS], rows);
}

export function createPhotoRepository({ database }) {
  return {
    /** Lists the photos of all of a mission's flights, in the order taken. */
    async listByMission(missionId) {
      const rows = await database.getAll(PHOTOS_BY_FLIGHT_SQL, [missionId]);
      return rows.flatMap(({ photosJson }) => JSON.parse(photosJson));
    },

    listByFlight: (flightId) => database.getAll(`SELECT * FROM photos WHERE flightId = ? ORDER BY "index"`, [flightId]),
  };
}
