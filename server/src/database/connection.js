import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
/** A new connection must prepare its statements again, so the pool outlasts the pauses between syncs. */
const IDLE_CONNECTION_TIMEOUT_MS = 600_000;

const connectionsByClient = new WeakMap();
const createQueryBuilder = (client) => drizzle({ client, casing: "snake_case" });

/** Opens a connection pool. Close it with `database.$client.end()`. */
export function connectDatabase(databaseUrl, { onConnectionError = () => {} } = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: "swathline-server",
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    // Releases the account's row lock if this instance is cut off in the middle of a push.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An "error" event without a listener ends the process. The client emits it always, the pool again if it was idle.
  pool.on("connect", (client) => client.on("error", onConnectionError));
  pool.on("error", () => {});
  return createQueryBuilder(pool);
}

/** Calls `operation(database)` with a pool that is closed afterwards. */
export async function withDatabase(databaseUrl, operation) {
  const database = connectDatabase(databaseUrl);
  try {
    return await operation(database);
  } finally {
    await database.$client.end();
  }
}

/**
 * Calls `operation(connection)` in a transaction. `connection` is the same object each time that the pool hands out
 * that client, so it can key prepared statements. Use this in place of `database.transaction`, which never returns a
 * client to the pool if BEGIN fails on it, so that each database restart would shrink the pool.
 */
export async function withTransaction(database, operation) {
  const client = await database.$client.connect();
  if (!connectionsByClient.has(client)) connectionsByClient.set(client, createQueryBuilder(client));
  const connection = connectionsByClient.get(client);
  try {
    return await connection.transaction(() => operation(connection));
  } finally {
    client.release();
  }
}
