import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** In JSON, unlike in a text parameter, PostgreSQL refuses half an emoji. */
function wellFormedJson(rows: unknown[]): string {
  const json = JSON.stringify(rows);
  const mayHoldHalfAnEmoji = json.includes('\\ud');
  if (!mayHoldHalfAnEmoji) return json;

  return JSON.stringify(rows, (_key, value) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  );
}

/**
 * An insert whose rows travel as one JSON parameter. For the rows of a push, Drizzle's own insert
 * takes longer to build than to run. A column gets its default only if every row leaves it out.
 */
export function insertRows<Into extends Table>(table: Into, rows: Into['$inferInsert'][]): SQL {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) =>
    rows.some((row) => key in row),
  );
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`).join();
  const shape = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join();

  return sql`
    insert into ${table} (${sql.raw(names)})
    select * from jsonb_to_recordset(${wellFormedJson(rows)}) as (${sql.raw(shape)})`;
}
