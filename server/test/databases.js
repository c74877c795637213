import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { sql } from "drizzle-orm";
import { DEFAULT_DATABASE_URL } from "../../dev/defaults.mjs";
import { withDatabase } from "../src/database/connection.js";
import { migrateDatabase } from "../src/database/migrateDatabase.js";

const ENV_FILE_URL = new URL("../../.env", import.meta.url);

function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

/** Runs `query` in the `postgres` database of the same server. */
function executeOnServer(databaseUrl, query) {
  return withDatabase(replaceDatabaseName(databaseUrl, "postgres"), (database) => database.execute(query));
}

/** Creates the database of `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl) {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await executeOnServer(databaseUrl, sql`select from pg_database where datname = ${databaseName}`);
  if (rowCount === 0) await executeOnServer(databaseUrl, sql`create database ${sql.identifier(databaseName)}`);
  await withDatabase(databaseUrl, migrateDatabase);
}

/** Creates a migrated database with a random name, on the server of DATABASE_URL (environment, `.env` or default). */
export async function createTemporaryDatabase() {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
  const name = `swathline_test_${randomBytes(6).toString("hex")}`;
  const url = replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, name);
  await prepareDatabase(url);
  return { name, url, drop: () => executeOnServer(url, sql`drop database ${sql.identifier(name)}`) };
}
