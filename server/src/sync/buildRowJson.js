import { getTableColumns, sql } from "drizzle-orm";

/**
 * Returns the SQL for a row of `table` as one JSON object, with its `tableName` and the schema's column keys.
 * Rows of different tables then fit one UNION, which costs one round trip.
 */
export function buildRowJson(tableName, table) {
  const { userId: _userId, ...columns } = getTableColumns(table);
  const fields = Object.entries({ tableName, ...columns }).map(([key, value]) => sql`${key}, ${value}`.inlineParams());
  return sql`json_build_object(${sql.join(fields, sql`, `)})`;
}
