import { buildPullResponse, selectPage } from "../../server/src/sync/pages.js";

/** Creates one account's rows in memory: the server's AccountStore interface, plus `pullChanges(since)`. */
export function createMemoryStore({ userId, settings }) {
  const tables = {};
  const getTable = (tableName) => (tables[tableName] ??= new Map());
  const listRows = (tableName, fields = {}) =>
    [...getTable(tableName).values()].filter((row) =>
      Object.entries(fields).every(([key, value]) => row[key] === value),
    );
  let version = 0;

  const put = (tableName, row) => getTable(tableName).set(row.id, { ...row, tableName });
  const publish = (tableName, row) => put(tableName, { ...row, version: ++version });

  function joinPlan(row) {
    if (row.tableName !== "missions") return row;
    return {
      ...row,
      data: getTable("plans").get(row.planVersion).data,
      waypoints: getTable("routes").get(row.routeId).waypoints,
    };
  }

  function pullChanges(since) {
    const changedRows = Object.keys(tables)
      .flatMap((tableName) => listRows(tableName).filter((row) => row.version > since))
      .sort((left, right) => left.version - right.version);
    const { entries, cursor } = selectPage(changedRows, version);
    return buildPullResponse({ rows: entries.map(joinPlan), cursor, latestVersion: version });
  }

  publish("settings", { id: userId, data: settings });

  return {
    userId,
    getVersion: () => version,
    get: async (tableName, id) => getTable(tableName).get(id),
    preload: async () => {},
    list: async (tableName, fields) => listRows(tableName, fields),
    put,
    publish,
    async deletePhotos(flightId) {
      for (const { id } of listRows("photos", { flightId })) getTable("photos").delete(id);
    },
    pullChanges,
  };
}
