import { and, eq, getTableColumns, notExists, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../database/connect.ts';
import { holdsWords } from '../search.ts';
import { usableIn, type Scope } from './scope.ts';
import { employees, materials, trades, type ListTable } from './tables.ts';

const MAX_SUGGESTIONS = 20;

/** The columns that make up an entry as domain knows it. */
export function entryColumnsOf<Table extends ListTable>(table: Table) {
  const { companyId, stamp, search, ...columns } = getTableColumns(table);
  return columns;
}

export function selectEmployees(db: Database, where: SQL | undefined) {
  return db
    .select({ ...entryColumnsOf(employees), trade: sql<string>`coalesce(${trades.name}, '')` })
    .from(employees)
    .leftJoin(trades, eq(trades.id, employees.tradeId))
    .where(where)
    .$dynamic();
}

export function selectTrades(db: Database, where: SQL | undefined) {
  return db.select(entryColumnsOf(trades)).from(trades).where(where).$dynamic();
}

export function selectMaterials(db: Database, where: SQL | undefined) {
  return db.select(entryColumnsOf(materials)).from(materials).where(where).$dynamic();
}

/** The project's own come first. The list is too long to read whole, so SQL leaves out the overridden. */
export function searchMaterialsOnOffer(db: Database, scope: Scope, search: string) {
  const override = alias(materials, 'override');
  const overrides = db
    .select({ id: override.id })
    .from(override)
    .where(
      and(
        eq(override.overridesId, materials.id),
        sql`${override.projectId} = ${scope.projectId}`,
        eq(override.active, true),
      ),
    );
  const onOffer = and(usableIn(materials, scope), eq(materials.active, true), notExists(overrides));

  return selectMaterials(db, and(onOffer, holdsWords(materials.search, search)))
    .orderBy(sql`${materials.projectId} nulls last`, materials.search)
    .limit(MAX_SUGGESTIONS);
}

/** The trades that an employee can have. An override only changes the rates of one of these. */
export function tradesToChoose(db: Database, scope: Scope) {
  const choosable = and(usableIn(trades, scope), sql`${trades.overridesId} is null`);
  return selectTrades(db, choosable).orderBy(trades.search);
}
