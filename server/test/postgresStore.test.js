import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { createAccount } from "../src/auth/accounts.js";
import { withDatabase } from "../src/database/connection.js";
import { applyChanges } from "../src/sync/applyChanges.js";
import { withAccountStore } from "../src/sync/postgresStore.js";
import { createPlan, createProject } from "./changes.js";
import { createTemporaryDatabase } from "./databases.js";

test("a second batch in one transaction sees the rows of the first", async () => {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const origin = { deviceId: randomUUID(), baseVersion: 0 };
  const project = createProject();

  const results = await withDatabase(url, async (database) => {
    const userId = await createAccount(database, { email: "pilot@example.com", password: randomUUID() });
    return withAccountStore(database, userId, async (store) => {
      await applyChanges(store, [{ ...project, ...origin }]);
      return applyChanges(store, [{ ...createPlan(project), ...origin }]);
    });
  });

  expect(results).toMatchObject([{ status: "applied" }]);
});
