// Creates the database of DATABASE_URL if it is missing, migrates it and seeds the dev logins. Safe to run again.
// --no-demo leaves the demo account empty.
import { isDatabaseUnavailable, unwrapQueryError } from "../server/src/database/errors.js";
import { prepareDatabase } from "../server/test/databases.js";
import { DEFAULT_DATABASE_URL } from "./defaults.mjs";
import { DEMO_PROJECTS } from "./demo/demoProjects.js";
import { seedDemoAccount } from "./demo/seedDemoAccount.js";
import { DEV_LOGINS } from "./logins.js";
import { createAccount } from "./seedAccounts.mjs";

const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

function describeFailure(error) {
  if (!URL.canParse(databaseUrl))
    return "DATABASE_URL is not a URL. Use the form postgres://user:password@host:5432/database.";
  const { host } = new URL(databaseUrl);
  if (isDatabaseUnavailable(error))
    return `PostgreSQL is not reachable at ${host}. Start it, or set DATABASE_URL in .env.`;
  return `PostgreSQL at ${host} refused: ${unwrapQueryError(error).message}. Set DATABASE_URL in .env to a role that may create databases.`;
}

try {
  await prepareDatabase(databaseUrl);
} catch (error) {
  console.error(describeFailure(error));
  process.exit(1);
}

for (const login of Object.values(DEV_LOGINS)) await createAccount(databaseUrl, login);
if (!process.argv.includes("--no-demo")) await seedDemoAccount(databaseUrl, DEV_LOGINS.demo, DEMO_PROJECTS);
