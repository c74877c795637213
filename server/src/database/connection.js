import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** Opens a connection pool. Close it with `database.$client.end()`. */
export function connectDatabase(databaseUrl, { onConnectionError = () => {} } = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: "swathline-server",
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Releases the account's row lock if this instance is cut off in the middle of a push.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An "error" event without a listener ends the process. The client emits it always, the pool again if it was idle.
  pool.on("connect", (client) => client.on("error", onConnectionError));
  pool.on("error", () => {});
  return drizzle({ client: pool, casing: "snake_case" });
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
