import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { getTableConfig, unionAll } from "drizzle-orm/pg-core";
import { missions, photos, plans, users } from "../database/schema.js";
import { buildRowJson } from "./buildRowJson.js";
import { KEYED_TABLES, PRELOADED_TABLES } from "./tables.js";

// Building and planning queries would otherwise be most of a push's time, so each connection prepares these once.

const WRITTEN_TABLES = { ...KEYED_TABLES, photos };
const USER_ID = sql.placeholder("userId");
const statementsByConnection = new WeakMap();

/** Upserts the rows of `table` that are given as one array per column, in the placeholders "<tableName>.<key>". */
function buildUpsert(connection, tableName, table) {
  const columnEntries = Object.entries(getTableColumns(table));
  const arrays = columnEntries.map(
    ([key, column]) => sql`${sql.placeholder(`${tableName}.${key}`)}::${sql.raw(column.getSQLType())}[]`,
  );
  const insert = connection.insert(table).select(sql`select * from unnest(${sql.join(arrays, sql`, `)})`);
  // A route's id is the hash of its content.
  if (tableName === "routes") return insert.onConflictDoNothing();

  const keyNames = getTableConfig(table).primaryKeys[0].columns.map((column) => column.name);
  const assignments = columnEntries
    .filter(([key]) => !keyNames.includes(key))
    .map(([key]) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]);
  return insert.onConflictDoUpdate({ target: keyNames.map((key) => table[key]), set: Object.fromEntries(assignments) });
}

/** Returns the placeholder values of `buildUpsert` for the `rows` of a table. */
function toColumnArrays(tableName, rows) {
  return Object.entries(getTableColumns(WRITTEN_TABLES[tableName])).map(([key, column]) => [
    `${tableName}.${key}`,
    rows.map((row) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
  ]);
}

const matchIds = (table, ids) => and(eq(table.userId, USER_ID), sql`${table.id} = any(${ids})`);

/** Selects the rows of PRELOADED_TABLES whose id is in the placeholder "ids", and the parents of those plans and missions. */
function selectRelatedRows(connection) {
  const namedIds = sql`${sql.placeholder("ids")}::uuid[]`;
  const addParentIds = (ids, table, column) =>
    sql`${ids} || array(select ${column} from ${table} where ${matchIds(table, ids)})`;
  const missionIds = addParentIds(namedIds, plans, plans.missionId);
  const projectIds = addParentIds(missionIds, missions, missions.projectId);
  const idsByTable = { missions: missionIds, missionProgress: missionIds, projects: projectIds };

  const tableQueries = Object.entries(PRELOADED_TABLES).map(([tableName, table]) =>
    connection
      .select({ row: buildRowJson(tableName, table) })
      .from(table)
      .where(matchIds(table, idsByTable[tableName] ?? namedIds)),
  );
  return unionAll(...tableQueries);
}

function prepareStatements(connection) {
  const isAccount = eq(users.id, USER_ID);
  const lock = connection
    .select({ syncVersion: users.syncVersion })
    .from(users)
    .where(isAccount)
    .for("no key update")
    .prepare("lock_account");

  const prepareSelect = ([tableName, table]) => {
    const hasKey = and(eq(table.userId, USER_ID), eq(table.id, sql.placeholder("id")));
    return [tableName, connection.select().from(table).where(hasKey).prepare(`select_${tableName}`)];
  };
  const selectByTable = Object.fromEntries(Object.entries(KEYED_TABLES).map(prepareSelect));
  const selectRelated = selectRelatedRows(connection).prepare("select_related");

  const upserts = Object.entries(WRITTEN_TABLES).map(([tableName, table]) =>
    connection.$with(`upsert_${tableName}`).as(buildUpsert(connection, tableName, table)),
  );
  const write = connection
    .with(...upserts)
    .update(users)
    .set({ syncVersion: sql.placeholder("version") })
    .where(isAccount)
    .prepare("write_account");

  return {
    /** Locks the account's counter until the transaction ends, and returns its value. */
    async lockAccount(userId) {
      const [{ syncVersion }] = await lock.execute({ userId });
      return syncVersion;
    },

    async selectRow(tableName, userId, id) {
      const [row] = await selectByTable[tableName].execute({ userId, id });
      return row;
    },

    /** Returns the rows that `selectRelatedRows` describes, each with its `tableName`. */
    async selectRelated(userId, ids) {
      const results = await selectRelated.execute({ userId, ids });
      return results.map((result) => result.row);
    },

    /** Upserts `getRows(tableName)` of every table and sets the account's counter, in one statement. */
    writeAccount(userId, version, getRows) {
      const columnArrays = Object.keys(WRITTEN_TABLES).flatMap((tableName) =>
        toColumnArrays(tableName, getRows(tableName)),
      );
      return write.execute({ userId, version, ...Object.fromEntries(columnArrays) });
    },
  };
}

/** Returns the statements of a push for `connection`, as passed by `withTransaction`. */
export function getPushStatements(connection) {
  if (!statementsByConnection.has(connection)) statementsByConnection.set(connection, prepareStatements(connection));
  return statementsByConnection.get(connection);
}
