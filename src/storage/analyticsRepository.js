/**
 * @typedef {object} FlightTotals Sums of Flight rows. A flight that is still in the air adds no time.
 * @property {number} flightCount
 * @property {number} missionCount
 * @property {number} durationS
 * @property {number} plannedDurationS
 * @property {number} areaM2
 * @property {number} photoCount
 * @property {number | null} batteriesPerMission Null without flights.
 * @property {number | null} gsdCm Mean weighted by area, so that battery swaps do not shift it. Null without flights.
 */

const TOTAL_COLUMNS = `
  COUNT(*) AS flightCount,
  COUNT(DISTINCT missionId) AS missionCount,
  TOTAL(MAX(endedAt - startedAt, 0)) / 1000 AS durationS,
  TOTAL(CASE WHEN endedAt IS NOT NULL THEN plannedDurationS END) AS plannedDurationS,
  TOTAL(areaM2) AS areaM2,
  TOTAL(photosTaken) AS photoCount,
  1.0 * COUNT(DISTINCT missionId || batteryIndex) / COUNT(DISTINCT missionId) AS batteriesPerMission,
  COALESCE(SUM(gsdCm * areaM2) / SUM(areaM2), AVG(gsdCm)) AS gsdCm`;

const EMPTY_TOTALS = {
  flightCount: 0,
  missionCount: 0,
  durationS: 0,
  plannedDurationS: 0,
  areaM2: 0,
  photoCount: 0,
  batteriesPerMission: null,
  gsdCm: null,
};

/** Selects the flights of `projectId`, or of all projects when it is null, that started in the range. */
function selectFlights({ projectId, startAt, endAt }) {
  const sql = "FROM flights WHERE startedAt >= ? AND startedAt < ?";
  return projectId
    ? { sql: `${sql} AND projectId = ?`, params: [startAt, endAt, projectId] }
    : { sql, params: [startAt, endAt] };
}

/** Sums Flight rows alone, so the flights of deleted missions and projects count until they are purged. */
export function createAnalyticsRepository({ database }) {
  return {
    /** Resolves to `{ firstAt, lastAt }`, the start times of the first and last flight, or nulls. */
    getFlightRange(projectId) {
      const sql = "SELECT MIN(startedAt) AS firstAt, MAX(startedAt) AS lastAt FROM flights";
      return projectId ? database.getFirst(`${sql} WHERE projectId = ?`, [projectId]) : database.getFirst(sql);
    },

    /** @returns {Promise<FlightTotals>} */
    getTotals(filter) {
      const { sql, params } = selectFlights(filter);
      return database.getFirst(`SELECT ${TOTAL_COLUMNS} ${sql}`, params);
    },

    /** Resolves to each of the consecutive `intervals` (`{ startAt, endAt }`) with its FlightTotals. */
    async listByInterval(projectId, intervals) {
      const { sql, params } = selectFlights({
        projectId,
        startAt: intervals[0].startAt,
        endAt: intervals.at(-1).endAt,
      });
      const branches = intervals.map((_, index) => `WHEN startedAt < ? THEN ${index}`).join(" ");
      const rows = await database.getAll(
        `SELECT CASE ${branches} END AS intervalIndex, ${TOTAL_COLUMNS} ${sql} GROUP BY intervalIndex`,
        [...intervals.map((interval) => interval.endAt), ...params],
      );
      const totalsByIndex = new Map(rows.map(({ intervalIndex, ...totals }) => [intervalIndex, totals]));
      return intervals.map((interval, index) => ({ ...interval, ...(totalsByIndex.get(index) ?? EMPTY_TOTALS) }));
    },

    /** Resolves to FlightTotals with `id`, `name` and `deletedAt` for each project, or for each mission of one project. */
    listBreakdown(filter) {
      const { sql, params } = selectFlights(filter);
      const [table, idColumn] = filter.projectId ? ["missions", "missionId"] : ["projects", "projectId"];
      return database.getAll(
        `SELECT totals.*, name, deletedAt
         FROM (SELECT ${idColumn} AS id, ${TOTAL_COLUMNS} ${sql} GROUP BY ${idColumn}) AS totals
         JOIN ${table} USING (id) WHERE name IS NOT NULL`,
        params,
      );
    },
  };
}
