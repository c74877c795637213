import { and, eq, getTableColumns, gt, lte, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { missions, plans, routes } from "../database/schema.js";
import { buildRowJson } from "./buildRowJson.js";
import { buildPullResponse, MAX_ROWS_PER_PAGE, selectPage } from "./pages.js";
import { PULLED_TABLES } from "./tables.js";

function matchVersionRange(table) {
  return and(
    eq(table.userId, sql.placeholder("userId")),
    gt(table.version, sql.placeholder("since")),
    lte(table.version, sql.placeholder("until")),
  );
}

/** Selects the first rows in the range from all tables. A mission's row has no plan yet, only its `sizeBytes`. */
function selectEntries(database) {
  const tableQueries = Object.entries(PULLED_TABLES).map(([tableName, table]) =>
    database
      .select({ version: table.version, row: buildRowJson(tableName, table) })
      .from(table)
      .where(matchVersionRange(table))
      .orderBy(table.version)
      .limit(MAX_ROWS_PER_PAGE),
  );
  return unionAll(...tableQueries)
    .orderBy(sql`version`)
    .limit(MAX_ROWS_PER_PAGE);
}

function selectMissionsWithPlans(database) {
  return database
    .select({ ...getTableColumns(missions), tableName: sql`'missions'`, data: plans.data, waypoints: routes.waypoints })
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
  const missionStatement = selectMissionsWithPlans(database).prepare("pull_missions");

  return async function pullChanges({ userId, since, latestVersion }) {
    const results = since < latestVersion ? await entryStatement.execute({ userId, since, until: latestVersion }) : [];
    const changedEntries = results.map((result) => result.row);
    const { entries, cursor } = selectPage(changedEntries, latestVersion);

    const otherRows = entries.filter((entry) => entry.tableName !== "missions");
    const hasMissions = otherRows.length < entries.length;
    const missionRows = hasMissions ? await missionStatement.execute({ userId, since, until: cursor }) : [];
    return buildPullResponse({ rows: [...otherRows, ...missionRows], cursor, latestVersion });
  };
}
