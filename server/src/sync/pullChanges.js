import { and, eq, getTableColumns, gt, lte, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { missions, plans, routes } from "../database/schema.js";
import { buildPullResponse, MAX_ROWS_PER_PAGE, selectPage } from "./pages.js";
import { PULLED_TABLES } from "./tables.js";

function matchVersionRange(table) {
  return and(
    eq(table.userId, sql.placeholder("userId")),
    gt(table.version, sql.placeholder("since")),
    lte(table.version, sql.placeholder("until")),
  );
}

/** Selects `{ tableName, version, sizeBytes }` of the first rows in the range, without reading their payloads. */
function selectEntries(database) {
  const tableQueries = Object.entries(PULLED_TABLES).map(([tableName, table]) =>
    database
      .select({ tableName: sql`${tableName}::text`, version: table.version, sizeBytes: table.sizeBytes ?? sql`0` })
      .from(table)
      .where(matchVersionRange(table))
      .orderBy(table.version)
      .limit(MAX_ROWS_PER_PAGE),
  );
  return unionAll(...tableQueries)
    .orderBy(sql`version`)
    .limit(MAX_ROWS_PER_PAGE);
}

function selectRows(database, table) {
  if (table !== missions) return database.select().from(table).where(matchVersionRange(table));
  return database
    .select({ ...getTableColumns(missions), data: plans.data, waypoints: routes.waypoints })
    .from(missions)
    .innerJoin(plans, and(eq(plans.userId, missions.userId), eq(plans.id, missions.planVersion)))
    .innerJoin(routes, and(eq(routes.userId, missions.userId), eq(routes.id, missions.routeId)))
    .where(matchVersionRange(missions));
}

/**
 * Returns `pullChanges({ userId, since, latestVersion })`, which reads the next page of rows changed after `since`.
 * No snapshot is needed: every version up to `latestVersion` is committed, and a row that changes during the read
 * moves past it, into a later pull.
 */
export function preparePullChanges(database) {
  const entryStatement = selectEntries(database).prepare("pull_entries");
  const rowStatements = Object.fromEntries(
    Object.entries(PULLED_TABLES).map(([tableName, table]) => [
      tableName,
      selectRows(database, table).prepare(`pull_${tableName}`),
    ]),
  );

  async function readRows(tableName, range) {
    const rows = await rowStatements[tableName].execute(range);
    return rows.map((row) => ({ ...row, tableName }));
  }

  return async function pullChanges({ userId, since, latestVersion }) {
    const changedEntries =
      since < latestVersion ? await entryStatement.execute({ userId, since, until: latestVersion }) : [];
    const { entries, cursor } = selectPage(changedEntries, latestVersion);
    const tableNames = [...new Set(entries.map((entry) => entry.tableName))];
    const rowsByTable = await Promise.all(
      tableNames.map((tableName) => readRows(tableName, { userId, since, until: cursor })),
    );
    return buildPullResponse({ rows: rowsByTable.flat(), cursor, latestVersion });
  };
}
