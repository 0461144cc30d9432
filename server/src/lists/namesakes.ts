import type { Named } from '@triplicate/domain/lists/matching';
import { and, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { inScope, type Scope } from './scope.ts';
import type { ListTable } from './tables.ts';

/** The columns that entries are matched by, whichever the list. */
export function keyColumnsOf(table: ListTable) {
  const { id, name } = table;

  if ('code' in table) return { id, name, code: sql<string>`${table.code}` };
  if ('number' in table) return { id, name, code: sql<string>`${table.number}` };
  return { id, name, code: sql<string>`''` };
}

function isAmong(column: SQLWrapper, texts: (string | undefined)[]) {
  const given = sql.param(texts.filter(Boolean));
  return sql`lower(${column}) in (select lower(given) from unnest(${given}::text[]) as given)`;
}

/** The entries that share a name or a code with any of these, without reading the whole list. */
export function namesakesOf(db: Database, table: ListTable, scope: Scope, entries: Named[]) {
  const columns = keyColumnsOf(table);
  const names = entries.map((entry) => entry.name);
  const codes = entries.map((entry) => entry.code ?? entry.number);

  return db
    .select(columns)
    .from(table)
    .where(
      and(inScope(table, scope), or(isAmong(columns.name, names), isAmong(columns.code, codes))),
    );
}
