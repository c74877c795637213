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

/** Inserts those of a flight's `photos` that are not stored yet, without queuing a change. Returns their number. */
export function writePhotos(transaction, flightId, photos) {
  const rows = photos.map((photo) => ({ ...photo, flightId }));
  return insertNewRows(transaction, "photos", ["flightId", ...PHOTO_FIELDS], rows);
}

export function createPhotoRepository({ database }) {
  return {
    /** Lists the photos of all of a mission's flights, in the order taken. */
    listByMission: (missionId) =>
      database.getAll(
        `SELECT photos.* FROM flights JOIN photos ON flightId = flights.id WHERE missionId = ?
         ORDER BY startedAt, flights.rowid, "index"`,
        [missionId],
      ),

    listByFlight: (flightId) => database.getAll(`SELECT * FROM photos WHERE flightId = ? ORDER BY "index"`, [flightId]),
  };
}
