/** Keeps a statement well under SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 100;

const quoteColumn = (column) => `"${column}"`;

/** Returns `count` comma-separated SQL parameter placeholders. */
export const buildPlaceholders = (count) => new Array(count).fill("?").join(", ");

/** Returns the `fieldNames` of `source`, with null for each that it lacks. */
export function pickFields(source, fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, source[fieldName] ?? null]));
}

/** Returns those of the `fieldNames` that `source` defines. */
export function pickDefinedFields(source, fieldNames) {
  return pickFields(
    source,
    fieldNames.filter((fieldName) => source[fieldName] !== undefined),
  );
}

/** Inserts `row`, or updates its columns in the row with the same value in the first column of `row`. */
export function upsertRow(transaction, table, row) {
  const columns = Object.keys(row).map(quoteColumn);
  const assignments = columns.slice(1).map((column) => `${column} = excluded.${column}`);
  return transaction.run(
    `INSERT INTO ${table} (${columns}) VALUES (${buildPlaceholders(columns.length)})
     ON CONFLICT (${columns[0]}) DO UPDATE SET ${assignments}`,
    Object.values(row),
  );
}

/** Inserts the `columns` of `rows`, skipping each row whose key exists. Returns the number inserted. */
export async function insertNewRows(transaction, table, columns, rows) {
  const rowPlaceholders = `(${buildPlaceholders(columns.length)})`;
  let insertedCount = 0;
  for (let start = 0; start < rows.length; start += MAX_ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + MAX_ROWS_PER_STATEMENT);
    const { changes } = await transaction.run(
      `INSERT INTO ${table} (${columns.map(quoteColumn)}) VALUES ${chunk.map(() => rowPlaceholders)}
       ON CONFLICT DO NOTHING`,
      chunk.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
    insertedCount += changes;
  }
  return insertedCount;
}

/** Returns `row`, or throws when the query for `id` in `table` found none. */
export function requireRow(row, table, id) {
  if (row === null) throw new Error(`Table ${table} has no row with id "${id}".`);
  return row;
}
