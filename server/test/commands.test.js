import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { sql } from "drizzle-orm";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createApiClient } from "../../src/api/createApiClient.js";
import { createProject } from "./changes.js";
import { createProtocolDevice } from "./protocolDevice.js";
import { getScriptPath, spawnServer } from "./serverProcess.js";
import { createCredentials, setUpServer, signInToNewAccount } from "./testServer.js";

const server = setUpServer();

function runScript(relativePath, { args = [], input, env = { DATABASE_URL: server.databaseUrl } } = {}) {
  return spawnSync(process.execPath, [getScriptPath(relativePath), ...args], { env, input, encoding: "utf8" });
}

describe("server process", () => {
  test("refuses to start without DATABASE_URL", () => {
    expect(runScript("main.js", { env: {} })).toMatchObject({
      status: 1,
      stderr: "DATABASE_URL: must be set to a postgres:// URL\n",
    });
  });

  test("finishes a push in progress after SIGTERM, then exits with 0", async () => {
    const { child, logLines, baseUrl, exitCodePromise } = await spawnServer(server.databaseUrl);
    onTestFinished(() => child.kill("SIGKILL"));
    const device = createProtocolDevice(createApiClient({ baseUrl }), (await signInToNewAccount(server)).token);

    let push;
    await server.database.transaction(async (transaction) => {
      await transaction.execute(sql`lock table receipts`);
      push = device.push(createProject());
      const selectWaitingBackend = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      await vi.waitUntil(async () => (await server.database.execute(selectWaitingBackend)).rowCount, {
        timeout: 10_000,
      });
      child.kill("SIGTERM");
      await once(logLines, "line");
    });

    expect(await push).toMatchObject([{ status: "applied" }]);
    expect(await exitCodePromise).toBe(0);
  });
});

test("migrate succeeds on a database that is up to date", () => {
  expect(runScript("commands/migrate.js")).toMatchObject({ status: 0, stdout: "The database is up to date.\n" });
});

describe("account command", () => {
  const runAccountCommand = (args, input) => runScript("commands/account.js", { args, input });

  test("create prints a password that signs in", async () => {
    const { email } = createCredentials();
    const [, password] = runAccountCommand(["create", email, "--language", "zh"]).stdout.match(/Password: (.+)/);
    await expect(server.apiClient.login({ email, password })).resolves.toMatchObject({ user: { language: "zh" } });
  });

  test("reset-password takes the password from stdin", async () => {
    const { email } = await signInToNewAccount(server);
    runAccountCommand(["reset-password", email, "--password-stdin"], "a password from stdin\r\n");
    await expect(server.apiClient.login({ email, password: "a password from stdin" })).resolves.toHaveProperty("token");
  });

  test("create refuses an email that has an account", async () => {
    const { email } = await signInToNewAccount(server);
    expect(runAccountCommand(["create", email])).toMatchObject({
      status: 1,
      stdout: "",
      stderr: `The account ${email} already exists.\n`,
    });
  });

  test.each([
    [["reset-password", "nobody@example.com"], "does not exist"],
    [["create", "not-an-email"], "email: Invalid email"],
    [["delete", "nobody@example.com"], "Usage"],
  ])("%j fails with the cause", (args, message) => {
    expect(runAccountCommand(args)).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
  });
});
