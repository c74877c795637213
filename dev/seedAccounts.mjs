import { createAccount as insertAccount } from "../server/src/auth/accounts.js";
import { withDatabase } from "../server/src/database/connection.js";

/** Creates the account `{ email, password, language? }` and returns its id, or null if it exists already. */
export function createAccount(databaseUrl, account) {
  return withDatabase(databaseUrl, (database) => insertAccount(database, account));
}
