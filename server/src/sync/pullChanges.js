import { and, eq, getTableColumns, gt, lte, sql } from "drizzle-orm";
import { missions, plans, routes } from "../database/schema.js";
import { buildPullResponse, MAX_ROWS_PER_PAGE, selectPage } from "./pages.js";
import { VERSIONED_TABLES } from "./tables.js";

function matchVersions(table, { userId, since, until }) {
  return and(eq(table.userId, userId), gt(table.version, since), lte(table.version, until));
}

/** Lists `{ tableName, version, sizeBytes }` for the first rows in `range`, without reading their payloads. */
async function listEntries(database, range) {
  const tableQueries = Object.entries(VERSIONED_TABLES).map(
    ([tableName, table]) => sql`(
      select ${tableName}::text as "tableName", version, ${table.sizeBytes ?? sql`0`} as "sizeBytes" from ${table}
      where ${matchVersions(table, range)} order by version limit ${MAX_ROWS_PER_PAGE})`,
  );
  const { rows } = await database.execute(
    sql`${sql.join(tableQueries, sql` union all `)} order by version limit ${MAX_ROWS_PER_PAGE}`,
  );
  return rows.map((row) => ({ ...row, version: Number(row.version) }));
}

function selectMissionsWithPlans(database) {
  return database
    .select({ ...getTableColumns(missions), data: plans.data, waypoints: routes.waypoints })
    .from(missions)
    .innerJoin(plans, and(eq(plans.userId, missions.userId), eq(plans.id, missions.planVersion)))
    .innerJoin(routes, and(eq(routes.userId, missions.userId), eq(routes.id, missions.routeId)));
}

async function readRows(database, tableName, range) {
  const table = VERSIONED_TABLES[tableName];
  const query = table === missions ? selectMissionsWithPlans(database) : database.select().from(table);
  const rows = await query.where(matchVersions(table, range));
  return rows.map((row) => ({ ...row, tableName }));
}

/**
 * Returns the next page of the rows of `userId` that changed after version `since`.
 * No snapshot is needed: every version up to `latestVersion` is committed, and a row that changes during the read
 * moves past it, into a later pull.
 */
export async function pullChanges(database, { userId, since, latestVersion }) {
  if (since >= latestVersion) return buildPullResponse({ rows: [], cursor: latestVersion, latestVersion });

  const { entries, cursor } = selectPage(
    await listEntries(database, { userId, since, until: latestVersion }),
    latestVersion,
  );
  const tableNames = [...new Set(entries.map((entry) => entry.tableName))];
  const rowsByTable = await Promise.all(
    tableNames.map((tableName) => readRows(database, tableName, { userId, since, until: cursor })),
  );
  return buildPullResponse({ rows: rowsByTable.flat(), cursor, latestVersion });
}
