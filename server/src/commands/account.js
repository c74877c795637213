import { randomBytes } from "node:crypto";
import { text } from "node:stream/consumers";
import { parseArgs } from "node:util";
import { createAccount, resetPassword } from "../auth/accounts.js";
import { withDatabase } from "../database/connection.js";
import { runCommand } from "./runCommand.js";

const USAGE = "Usage: npm run account -- <create|reset-password> <email> [--language en|zh] [--password-stdin]";

const ACTIONS = {
  async create(database, account) {
    if (!(await createAccount(database, account))) throw new Error(`The account ${account.email} already exists.`);
    console.log(`Created the account ${account.email}.`);
  },
  async "reset-password"(database, account) {
    if (!(await resetPassword(database, account))) throw new Error(`The account ${account.email} does not exist.`);
    console.log(`Reset the password of ${account.email} and ended its sessions.`);
  },
};

await runCommand(async ({ databaseUrl }) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { language: { type: "string" }, "password-stdin": { type: "boolean" } },
  });
  const [actionName, email] = positionals;
  if (positionals.length !== 2 || !Object.hasOwn(ACTIONS, actionName)) throw new Error(USAGE);

  // A password is never an argument, because arguments show in the shell history and the process list.
  const isGenerated = !values["password-stdin"];
  const password = isGenerated
    ? randomBytes(12).toString("base64url")
    : (await text(process.stdin)).replace(/\r?\n$/, "");

  await withDatabase(databaseUrl, (database) =>
    ACTIONS[actionName](database, { email, password, language: values.language }),
  );
  if (isGenerated) console.log(`Password: ${password}`);
});
