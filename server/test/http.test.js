import { sql } from "drizzle-orm";
import { describe, expect, test, vi } from "vitest";
import { connectDatabase, withTransaction } from "../src/database/connection.js";
import { createProject } from "./changes.js";
import { createProtocolDevice } from "./protocolDevice.js";
import { setUpServer, signInToNewAccount } from "./testServer.js";

const APP_ORIGIN = "https://app.example.com";
const server = setUpServer({ environment: { CORS_ORIGINS: APP_ORIGIN } });

async function createDevice() {
  return createProtocolDevice(server.apiClient, (await signInToNewAccount(server)).token);
}

describe("errors", () => {
  test.each([
    ["an unknown route", "GET", "/projects", undefined, 404, "notFound"],
    ["a missing body", "POST", "/auth/login", undefined, 400, "invalidRequest"],
    ["malformed JSON", "POST", "/auth/login", "{", 400, "invalidRequest"],
    ["an oversized login", "POST", "/auth/login", " ".repeat(9000), 413, "payloadTooLarge"],
    ["a cursor that is no integer", "GET", "/sync?since=1e30", undefined, 400, "invalidRequest"],
    ["an empty search", "GET", "/geocode?q=+", undefined, 400, "invalidRequest"],
  ])("%s is answered in the one error shape", async (_, method, path, body, status, code) => {
    const { token } = await signInToNewAccount(server);
    const headers = { Authorization: `Bearer ${token}`, "Content-Type": "application/json" };
    const response = await fetch(server.baseUrl + path, { method, headers, body });
    expect(response.status).toBe(status);
    expect(await response.json()).toEqual({ error: { code, message: expect.any(String) } });
  });
});

test.each([
  [APP_ORIGIN, APP_ORIGIN],
  ["https://other.example.com", null],
])("CORS answers the origin %s with %s", async (origin, allowedOrigin) => {
  const response = await fetch(`${server.baseUrl}/health`, { headers: { Origin: origin } });
  expect(response.headers.get("Access-Control-Allow-Origin")).toBe(allowedOrigin);
});

describe("logs", () => {
  test("hold no credentials, tokens or query parameters", async () => {
    const { email, password, token } = await signInToNewAccount(server);
    await server.apiClient.geocode(token, "Reading");
    const log = server.logLines.join("");
    expect(log).toContain("/geocode");
    for (const secret of [email, password, token, "Reading"]) expect(log).not.toContain(secret);
  });

  test("hold the SQLSTATE of a failed query and none of its parameters", async () => {
    const device = await createDevice();
    await server.database.execute(sql`alter table projects add check (data::text not like '%Confidential%')`);
    await expect(device.push(createProject({ name: "Confidential" }))).rejects.toMatchObject({ code: "internalError" });
    const log = server.logLines.join("");
    expect(log).toContain('"code":"23514"');
    expect(log).not.toContain("Confidential");
  });
});

describe("lost database connections", () => {
  const OTHER_BACKENDS = sql`from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`;

  test("the server answers again after its idle connections were terminated", async () => {
    const device = await createDevice();
    await server.database.execute(
      sql`select pg_terminate_backend(pid) ${OTHER_BACKENDS} and backend_type = 'client backend'`,
    );
    await vi.waitFor(() => device.push(createProject()), { timeout: 10_000 });
    expect(await device.pull()).toMatchObject([{ type: "user" }, { type: "project" }]);
  });

  test("a connection that fails as a transaction begins does not stay in the pool", async () => {
    const database = connectDatabase(server.databaseUrl);
    database.$client.once("acquire", (client) => client.connection.stream.destroy());
    await expect(withTransaction(database, () => {})).rejects.toThrow();
    expect(database.$client.totalCount).toBe(0);
  });

  test("a push that loses its connection fails with 503, writes nothing and can be retried", async () => {
    const device = await createDevice();
    await device.pull();
    const project = createProject();
    const error = await server.database.transaction(async (transaction) => {
      // The push writes its project and then waits for this lock.
      await transaction.execute(sql`lock table receipts in share mode`);
      const push = device.push(project).catch((pushError) => pushError);
      const terminateWaitingBackend = sql`select pg_terminate_backend(pid) ${OTHER_BACKENDS} and wait_event_type = 'Lock'`;
      await vi.waitUntil(async () => (await server.database.execute(terminateWaitingBackend)).rowCount, {
        timeout: 10_000,
      });
      return push;
    });
    expect(error).toMatchObject({ code: "unavailable", status: 503 });
    expect(await device.pull()).toEqual([]);
    expect(await device.push(project)).toMatchObject([{ status: "applied" }]);
  });
});
