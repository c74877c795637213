export const MAX_ROWS_PER_PAGE = 2000;
const MAX_PLAN_BYTES_PER_PAGE = 1024 * 1024;

const RECORD_BUILDER_BY_TABLE = {
  settings: ({ data }) => ({ type: "user", data }),
  projects: ({ id, deletedAt, data }) => ({ type: "project", projectId: id, deletedAt, data }),
  missions: ({ id, projectId, planVersion, copyOfMissionId, nameSuffix, data, waypoints }) => ({
    type: "plan",
    missionId: id,
    projectId,
    planVersion,
    copyOfMissionId,
    data: { ...data, name: data.name + nameSuffix },
    waypoints,
  }),
  missionProgress: ({ id, deletedAt, data }) => ({ type: "progress", missionId: id, deletedAt, data }),
  safetyProfiles: ({ id, data }) => ({ type: "safetyProfile", missionId: id, data }),
  flights: ({ id, missionId, projectId, planVersion, data }) => ({
    type: "flight",
    flightId: id,
    missionId,
    projectId,
    planVersion,
    data,
  }),
  photos: ({ flightId, data }) => ({ type: "photos", flightId, photos: [data] }),
};

/**
 * Returns the leading `entries` (`{ version, sizeBytes }`, in version order) that fit one page, at least one,
 * and the page's `cursor`. `entries` holds all rows up to `latestVersion`, or the first MAX_ROWS_PER_PAGE of them.
 */
export function selectPage(entries, latestVersion) {
  let entryCount = 0;
  let sizeBytes = 0;
  while (entryCount < Math.min(entries.length, MAX_ROWS_PER_PAGE) && sizeBytes < MAX_PLAN_BYTES_PER_PAGE) {
    sizeBytes += entries[entryCount++].sizeBytes ?? 0;
  }
  const isLastPage = entryCount === entries.length && entryCount < MAX_ROWS_PER_PAGE;
  return {
    entries: entries.slice(0, entryCount),
    cursor: isLastPage ? latestVersion : entries[entryCount - 1].version,
  };
}

/** Builds the response to a pull from `rows`, each with its `tableName`. A flight's consecutive photos share a record. */
export function buildPullResponse({ rows, cursor, latestVersion }) {
  const records = [];
  for (const row of [...rows].sort((left, right) => left.version - right.version)) {
    const lastRecord = records.at(-1);
    if (row.tableName === "photos" && lastRecord?.type === "photos" && lastRecord.flightId === row.flightId) {
      lastRecord.photos.push(row.data);
    } else {
      records.push(RECORD_BUILDER_BY_TABLE[row.tableName](row));
    }
  }
  return { records, cursor, hasMore: cursor < latestVersion, latestVersion };
}
