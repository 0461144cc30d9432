import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { LocalDatabase } from '@/lib/device';

type Table = SQLiteTable & { id: SQLiteColumn };

/** Inserts rows, or overwrites those with the same key. Columns that the rows lack are left alone. */
export function upsert<Of extends Table>(
  tx: LocalDatabase,
  table: Of,
  rows: Of['$inferInsert'][],
  key: SQLiteColumn[] = [table.id],
): void {
  const [first] = rows;
  if (!first) return;

  const columns = Object.keys(getTableColumns(table)).filter((column) => column in first);
  const set = Object.fromEntries(
    columns.map((column) => [column, sql`excluded.${sql.identifier(column)}`]),
  );

  tx.insert<Table>(table).values(rows).onConflictDoUpdate({ target: key, set }).run();
}
