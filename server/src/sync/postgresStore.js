import { and, eq } from "drizzle-orm";
import { withTransaction } from "../database/connection.js";
import { photos } from "../database/schema.js";
import { getPushStatements } from "./pushStatements.js";
import { KEYED_TABLES, PRELOADED_TABLES } from "./tables.js";

/** Bounds the memory that one write statement takes. */
const MAX_UNSAVED_PHOTOS = 1000;

const createMapByTable = () =>
  Object.fromEntries([...Object.keys(KEYED_TABLES), "photos"].map((name) => [name, new Map()]));

/** An AccountStore that reads each row once and holds its writes until `flush`. */
async function openPostgresStore(connection, userId) {
  const statements = getPushStatements(connection);
  const cachedRows = createMapByTable();
  let unsavedRows = createMapByTable();
  let version = await statements.lockAccount(userId);

  function matchFields(table, fields) {
    return and(...Object.entries({ ...fields, userId }).map(([key, value]) => eq(table[key], value)));
  }

  async function preload(ids) {
    const storedRows = createMapByTable();
    for (const tableName of Object.keys(PRELOADED_TABLES)) {
      for (const id of ids) storedRows[tableName].set(id, undefined);
    }
    for (const { tableName, ...row } of await statements.selectRelated(userId, ids)) {
      storedRows[tableName].set(row.id, row);
    }
    // A cached row may hold a write that is not flushed yet.
    for (const [tableName, rows] of Object.entries(storedRows)) {
      cachedRows[tableName] = new Map([...rows, ...cachedRows[tableName]]);
    }
  }

  async function get(tableName, id) {
    if (unsavedRows.photos.size >= MAX_UNSAVED_PHOTOS) await flush();
    const cache = cachedRows[tableName];
    if (!cache.has(id)) cache.set(id, await statements.selectRow(tableName, userId, id));
    return cache.get(id);
  }

  function put(tableName, row) {
    if (tableName !== "photos") cachedRows[tableName].set(row.id, row);
    unsavedRows[tableName].set(row.id, { ...row, userId });
  }

  const publish = (tableName, row) => put(tableName, { ...row, version: ++version });

  async function flush() {
    await statements.writeAccount(userId, version, (tableName) => [...unsavedRows[tableName].values()]);
    unsavedRows = createMapByTable();
  }

  return {
    userId,
    getVersion: () => version,
    preload,
    get,
    put,
    publish,
    flush,

    async list(tableName, fields) {
      await flush();
      const table = { ...KEYED_TABLES, photos }[tableName];
      return connection.select().from(table).where(matchFields(table, fields));
    },

    async deletePhotos(flightId) {
      await flush();
      await connection.delete(photos).where(matchFields(photos, { flightId }));
    },
  };
}

/**
 * Calls `operation(store)` in one transaction on the rows of `userId`.
 * The account's counter is locked first, so versions are committed in ascending order and a pull cannot skip one.
 */
export function withAccountStore(database, userId, operation) {
  return withTransaction(database, async (connection) => {
    const store = await openPostgresStore(connection, userId);
    const result = await operation(store);
    await store.flush();
    return result;
  });
}
