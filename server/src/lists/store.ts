import { getTableColumns, sql } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import { incomingRow } from '../database/upsert.ts';
import type { ListTable } from './tables.ts';

/**
 * Adds or replaces whole entries. Each column goes as one array, because building and parsing a
 * statement with a parameter for every cell takes several times as long as storing the rows.
 */
export async function storeEntries(
  { tx, companyId, stamp }: Write,
  table: ListTable,
  entries: Record<string, unknown>[],
): Promise<void> {
  const ofWrite: Record<string, unknown> = { companyId, stamp };
  const { search, ...replacement } = incomingRow(table);

  const arrays = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generated)
    .map(([key, column]) => {
      const values = entries.map((entry) => ofWrite[key] ?? entry[key]);
      return sql`${sql.param(values)}::${sql.raw(column.getSQLType())}[]`;
    });

  await tx
    .insert(table)
    .select(sql`select * from unnest(${sql.join(arrays, sql`, `)})`)
    .onConflictDoUpdate({ target: table.id, set: replacement });
}
