import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** The `set` of an upsert that replaces each stored row with the incoming one. */
export function incomingRow(table: Table): Record<string, SQL> {
  return Object.fromEntries(
    Object.keys(getTableColumns(table)).map((column) => [
      column,
      sql`excluded.${sql.identifier(toSnakeCase(column))}`,
    ]),
  );
}
