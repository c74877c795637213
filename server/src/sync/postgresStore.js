import { and, eq, getTableColumns, inArray, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { withTransaction } from "../database/connection.js";
import { photos, users } from "../database/schema.js";
import { KEYED_TABLES } from "./tables.js";

/** Keeps an insert under PostgreSQL's limit of 65,535 parameters. */
const MAX_ROWS_PER_INSERT = 1000;

const createMapByTable = () => Object.fromEntries(Object.keys(KEYED_TABLES).map((tableName) => [tableName, new Map()]));

function upsertRows(transaction, tableName, rows) {
  const table = KEYED_TABLES[tableName];
  const insert = transaction.insert(table).values(rows);
  // A route's id is the hash of its content.
  if (tableName === "routes") return insert.onConflictDoNothing();

  const { userId, id, ...valueColumns } = getTableColumns(table);
  const assignments = Object.keys(valueColumns).map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]);
  return insert.onConflictDoUpdate({ target: [userId, id], set: Object.fromEntries(assignments) });
}

/** An AccountStore that reads each row once and writes its changes in one statement per table. */
function createPostgresStore(transaction, userId, initialVersion) {
  const cachedRows = createMapByTable();
  const unsavedRows = createMapByTable();
  let version = initialVersion;

  const selectRows = (table, conditions) =>
    transaction
      .select()
      .from(table)
      .where(and(eq(table.userId, userId), ...conditions));

  async function getMany(tableName, ids) {
    const table = KEYED_TABLES[tableName];
    const cache = cachedRows[tableName];
    const uncachedIds = ids.filter((id) => !cache.has(id));
    if (uncachedIds.length > 0) {
      for (const id of uncachedIds) cache.set(id, undefined);
      for (const row of await selectRows(table, [inArray(table.id, uncachedIds)])) cache.set(row.id, row);
    }
    return ids.map((id) => cache.get(id));
  }

  function put(tableName, row) {
    cachedRows[tableName].set(row.id, row);
    unsavedRows[tableName].set(row.id, { ...row, userId });
  }

  async function flush() {
    for (const [tableName, rowsById] of Object.entries(unsavedRows)) {
      const rows = [...rowsById.values()];
      rowsById.clear();
      for (let offset = 0; offset < rows.length; offset += MAX_ROWS_PER_INSERT) {
        await upsertRows(transaction, tableName, rows.slice(offset, offset + MAX_ROWS_PER_INSERT));
      }
    }
  }

  return {
    userId,
    getVersion: () => version,
    get: async (tableName, id) => (await getMany(tableName, [id]))[0],
    getMany,
    put,
    publish: (tableName, row) => put(tableName, { ...row, version: ++version }),
    flush,

    async list(tableName, fields) {
      await flush();
      const table = KEYED_TABLES[tableName];
      return selectRows(
        table,
        Object.entries(fields).map(([key, value]) => eq(table[key], value)),
      );
    },

    async listPhotos(flightId) {
      const rows = await selectRows(photos, [eq(photos.flightId, flightId)]).orderBy(photos.index);
      return rows.map((row) => row.data);
    },

    async publishPhotos(flightId, flightPhotos) {
      if (unsavedRows.flights.has(flightId)) await flush();
      const indexes = sql.param(flightPhotos.map((photo) => photo.index));
      const payloads = sql.param(flightPhotos.map((photo) => JSON.stringify(photo)));
      await transaction.execute(sql`
        insert into photos (user_id, flight_id, index, version, data)
        select ${userId}::uuid, ${flightId}::uuid, index, ${version}::bigint + position, data
        from unnest(${indexes}::integer[], ${payloads}::json[]) with ordinality as photo (index, data, position)
        on conflict (user_id, flight_id, index) do update set version = excluded.version, data = excluded.data`);
      version += flightPhotos.length;
    },

    async deletePhotos(flightId) {
      await transaction.delete(photos).where(and(eq(photos.userId, userId), eq(photos.flightId, flightId)));
    },
  };
}

/**
 * Calls `operation(store)` in one transaction on the rows of `userId`.
 * The account's counter is locked first, so versions are committed in ascending order and a pull cannot skip one.
 */
export function withAccountStore(database, userId, operation) {
  return withTransaction(database, async (transaction) => {
    const isAccount = eq(users.id, userId);
    const [{ syncVersion }] = await transaction
      .select({ syncVersion: users.syncVersion })
      .from(users)
      .where(isAccount)
      .for("no key update");
    const store = createPostgresStore(transaction, userId, syncVersion);
    const result = await operation(store);
    await store.flush();
    await transaction.update(users).set({ syncVersion: store.getVersion() }).where(isAccount);
    return result;
  });
}
