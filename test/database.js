import { randomUUID } from "node:crypto";
import initSqlJs from "sql.js";
import { openRepositories } from "../src/storage/openRepositories.js";

const sqlJsPromise = initSqlJs();

/** Adapts a sql.js database to the part of expo-sqlite's async API that the app uses. */
function createConnection(sqlDatabase) {
  let isClosed = false;

  function getOpenDatabase() {
    if (isClosed) throw new Error("The database connection is closed.");
    return sqlDatabase;
  }

  async function getAllAsync(sql, params = []) {
    const statement = getOpenDatabase().prepare(sql);
    try {
      statement.bind(params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    getAllAsync,
    async getFirstAsync(sql, params) {
      const [firstRow] = await getAllAsync(sql, params);
      return firstRow ?? null;
    },
    async runAsync(sql, params = []) {
      return { changes: getOpenDatabase().run(sql, params).getRowsModified() };
    },
    async execAsync(sql) {
      getOpenDatabase().exec(sql);
    },
    async closeAsync() {
      isClosed = true;
    },
  };
}

/**
 * Returns an in-memory `services.openDatabase`. Opening a name again returns the same data, as after an app restart.
 * Its `dispose()` frees the databases, which are outside the garbage-collected heap.
 */
export function createDatabaseOpener() {
  const databasesByName = new Map();

  async function openDatabase(name) {
    const { Database } = await sqlJsPromise;
    if (!databasesByName.has(name)) databasesByName.set(name, new Database());
    return createConnection(databasesByName.get(name));
  }

  openDatabase.dispose = () => databasesByName.forEach((sqlDatabase) => sqlDatabase.close());
  return openDatabase;
}

/** Opens migrated repositories, by default on a new database. */
export function createTestRepositories({
  openDatabase = createDatabaseOpener(),
  userId = "test-user",
  clock = { now: Date.now },
  createId = randomUUID,
} = {}) {
  return openRepositories({ openDatabase, userId, clock, createId });
}
