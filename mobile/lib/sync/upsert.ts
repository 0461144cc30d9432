import { getTableColumns, sql, type Column } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { LocalDatabase } from '@/lib/device';

type Table = SQLiteTable & { id: SQLiteColumn };

function toStored(column: Column, value: unknown = column.default ?? null): unknown {
  return value === null ? null : column.mapToDriverValue(value);
}

/** Inserts rows, or overwrites those with the same key. Columns that the rows lack are left alone. */
export function upsert<Of extends Table>(
  tx: LocalDatabase,
  table: Of,
  rows: Of['$inferInsert'][],
  key: SQLiteColumn[] = [table.id],
): void {
  const [first] = rows;
  if (!first) return;

  const columns = Object.entries(getTableColumns(table)).filter(([name]) => name in first);
  const byColumn = <Value>(valueOf: (name: string, column: Column) => Value) =>
    Object.fromEntries(columns.map(([name, column]) => [name, valueOf(name, column)]));

  // One statement for all rows would take Drizzle several times longer to build than this to run.
  const statement = tx
    .insert<Table>(table)
    .values(byColumn((name) => sql`${sql.placeholder(name)}`))
    .onConflictDoUpdate({
      target: key,
      set: byColumn((name) => sql`excluded.${sql.identifier(name)}`),
    })
    .prepare();

  rows.forEach((row: Record<string, unknown>) => {
    statement.run(byColumn((name, column) => toStored(column, row[name])));
  });
}
