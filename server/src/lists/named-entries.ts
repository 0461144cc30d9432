import { and, inArray, or, sql } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { usableIn, type Scope } from './scope.ts';
import type { ListTable, PricedTable } from './tables.ts';

/** The ids that a record's lines name. Null stands for something that is on no list. */
type NamedIds = (string | null)[];

function distinct(ids: NamedIds): string[] {
  return [...new Set(ids)].filter((id) => id !== null);
}

export async function areAllUsable(db: Database, table: ListTable, scope: Scope, named: NamedIds) {
  const ids = distinct(named);
  if (ids.length === 0) return true;

  const usable = await db.$count(table, and(usableIn(table, scope), inArray(table.id, ids)));
  return usable === ids.length;
}

/** Matches all that `entryInForce` needs: the named entries, their overrides and what they override. */
export async function relatedTo(db: Database, table: PricedTable, scope: Scope, named: NamedIds) {
  const originals = await db
    .select({ id: sql<string>`coalesce(${table.overridesId}, ${table.id})` })
    .from(table)
    .where(inArray(table.id, distinct(named)));
  const ids = originals.map(({ id }) => id);

  return and(usableIn(table, scope), or(inArray(table.id, ids), inArray(table.overridesId, ids)));
}
