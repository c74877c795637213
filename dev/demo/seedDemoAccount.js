import { verifyCredentials } from "../../server/src/auth/accounts.js";
import { withDatabase } from "../../server/src/database/connection.js";
import { applyChanges } from "../../server/src/sync/applyChanges.js";
import { withAccountStore } from "../../server/src/sync/postgresStore.js";
import { pushOutbox } from "../../src/sync/pushOutbox.js";
import { createDemoData } from "./createDemoData.js";

/** Fills the account `login` with `projects` unless it already has a project. It writes all of them or none. */
export function seedDemoAccount(databaseUrl, login, projects) {
  return withDatabase(databaseUrl, async (database) => {
    const account = await verifyCredentials(database, login);
    // Someone has changed the password, so the account is theirs.
    if (!account) return;
    if ((await withAccountStore(database, account.id, (store) => store.list("projects", {}))).length > 0) return;

    const repositories = await createDemoData(projects);
    await withAccountStore(database, account.id, (store) =>
      pushOutbox({
        repositories,
        apiClient: { pushChanges: async (_token, changes) => ({ results: await applyChanges(store, changes) }) },
        onRejection({ type, code }) {
          throw new Error(`The demo data has a ${type} change that was rejected with ${code}.`);
        },
      }),
    );
  });
}
