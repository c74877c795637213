import { randomUUID } from "node:crypto";
import { pino } from "pino";
import { afterAll, beforeAll } from "vitest";
import { createApiClient } from "../../src/api/createApiClient.js";
import { createAccount } from "../src/auth/accounts.js";
import { parseConfig } from "../src/config.js";
import { connectDatabase } from "../src/database/connection.js";
import { startServer } from "../src/startServer.js";
import { createTemporaryDatabase } from "./databases.js";

export const createCredentials = () => ({ email: `${randomUUID()}@example.com`, password: "correct horse battery" });

async function startInstance(environment, logLines) {
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const { port, stop } = await startServer({ config: parseConfig({ PORT: "0", ...environment }), logger });
  const baseUrl = `http://127.0.0.1:${port}`;
  return { baseUrl, apiClient: createApiClient({ baseUrl }), stop };
}

/**
 * Runs server instances on a temporary database for the enclosing suite. The returned object is filled before its first
 * test with `databaseUrl`, `database`, `instances`, and the first instance's `baseUrl` and `apiClient`.
 */
export function setUpServer({ instanceCount = 1, environment } = {}) {
  let temporaryDatabase;
  const server = {
    instances: [],
    logLines: [],
    addAccount: (account) => createAccount(server.database, account),
  };

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    server.databaseUrl = temporaryDatabase.url;
    server.database = connectDatabase(server.databaseUrl);
    while (server.instances.length < instanceCount) {
      server.instances.push(await startInstance({ DATABASE_URL: server.databaseUrl, ...environment }, server.logLines));
    }
    server.baseUrl = server.instances[0].baseUrl;
    server.apiClient = server.instances[0].apiClient;
  });

  afterAll(async () => {
    await Promise.all(server.instances.map((instance) => instance.stop()));
    await server.database?.$client.end();
    await temporaryDatabase?.drop();
  });

  return server;
}

/** Creates an account on `backend` and returns its credentials with a session `token` and the `user`. */
export async function signInToNewAccount(backend, settings) {
  const credentials = createCredentials();
  await backend.addAccount({ ...credentials, ...settings });
  return { ...credentials, ...(await backend.apiClient.login(credentials)) };
}
