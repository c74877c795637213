import { once } from "node:events";
import { serve } from "@hono/node-server";
import { createApp } from "./app.js";
import { connectDatabase } from "./database/connection.js";
import { describeError } from "./database/errors.js";
import { loadGazetteer } from "./geocode/gazetteer.js";

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_CHECK_MS = 100;

/** Stops accepting connections and resolves when the requests in progress have been answered or have timed out. */
async function drainServer(server) {
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  // close() ends only the keep-alive connections that are idle at that moment.
  const interval = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS);
  await once(server.close(), "close");
  clearTimeout(timeout);
  clearInterval(interval);
}

/** Starts the API and resolves to `{ port, stop }` once it listens. */
export async function startServer({ config, logger }) {
  const database = connectDatabase(config.databaseUrl, {
    onConnectionError: (error) => logger.warn({ error: describeError(error) }, "Database connection lost"),
  });
  const app = createApp({ config, database, logger, gazetteer: loadGazetteer() });
  const server = serve({ fetch: app.fetch, port: config.port });
  await once(server, "listening");

  return {
    port: server.address().port,
    async stop() {
      await drainServer(server);
      await database.$client.end();
    },
  };
}
