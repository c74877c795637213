import { withDatabase } from "../database/connection.js";
import { migrateDatabase } from "../database/migrateDatabase.js";
import { runCommand } from "./runCommand.js";

await runCommand(async ({ databaseUrl }) => {
  await withDatabase(databaseUrl, migrateDatabase);
  console.log("The database is up to date.");
});
