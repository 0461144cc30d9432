import { shortText } from '@triplicate/domain/values/text';
import { and, eq, inArray, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import type { Database } from '../database/connect.ts';
import { PAGE_SIZE } from '../database/paging.ts';
import { refusal } from '../http/refusals.ts';
import { holdsWords } from '../search.ts';
import { selectEmployees, selectMaterials, selectTrades } from './queries.ts';
import { inScope, type Scope } from './scope.ts';
import { employees, materials, trades, type ListTable } from './tables.ts';

export const listFilterSchema = z.object({
  projectId: z.uuid().optional(),
  search: shortText.default(''),
  show: z.enum(['all', 'active', 'inactive', 'overrides']).default('all'),
  sort: z.string().default('name'),
  direction: z.enum(['ascending', 'descending']).default('ascending'),
  page: z.coerce.number().int().min(1).max(1_000_000).default(1),
});
type ListFilter = z.infer<typeof listFilterSchema>;

function shown(table: ListTable, show: ListFilter['show']) {
  if (show === 'all') return undefined;
  if (show !== 'overrides') return eq(table.active, show === 'active');
  return 'overridesId' in table ? and(table.active, isNotNull(table.overridesId)) : sql`false`;
}

function filtered(table: ListTable, scope: Scope, { search, show }: ListFilter) {
  return and(inScope(table, scope), holdsWords(table.search, search), shown(table, show));
}

function onePage<Query extends PgSelect>(
  query: Query,
  table: ListTable,
  { sort, direction, page }: ListFilter,
  ownSorts: Record<string, SQLWrapper>,
) {
  const sorts = new Map(Object.entries({ name: table.search, ...ownSorts }));
  const column = sorts.get(sort);
  if (!column) throw refusal(422, `Sort by one of: ${[...sorts.keys()].join(', ')}.`);

  const order = direction === 'ascending' ? sql`asc` : sql`desc`;
  return query
    .orderBy(sql`${column} ${order} nulls last`, table.search, table.id)
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE);
}

/** Puts 9 before 10, though both are text, and entries without a code last. */
function inCodeOrder(code: SQLWrapper): SQL {
  return sql`case when ${code} ~ '^[0-9]{1,20}$' then lpad(${code}, 20, '0') else lower(nullif(${code}, '')) end`;
}

function numberedPage<Row>(rows: Row[], total: number, { page }: ListFilter) {
  return { rows, total, next: page * PAGE_SIZE < total ? page + 1 : null };
}

/** Gives each entry the company's entry that it overrides. */
async function withOverridden<Entry extends { id: string; overridesId: string | null }>(
  entries: Entry[],
  find: (ids: string[]) => Promise<Entry[]>,
) {
  const overridden = await find(entries.flatMap((entry) => entry.overridesId ?? []));

  return entries.map((entry) => ({
    ...entry,
    overridden: overridden.find(({ id }) => id === entry.overridesId) ?? null,
  }));
}

export async function pageOfEmployees(db: Database, scope: Scope, filter: ListFilter) {
  const where = filtered(employees, scope, filter);
  const sorts = { number: inCodeOrder(employees.number), trade: trades.search };

  const [rows, total] = await Promise.all([
    onePage(selectEmployees(db, where), employees, filter, sorts),
    db.$count(employees, where),
  ]);
  return numberedPage(rows, total, filter);
}

export async function pageOfTrades(db: Database, scope: Scope, filter: ListFilter) {
  const where = filtered(trades, scope, filter);
  const sorts = { regularRate: trades.regularRate, overtimeRate: trades.overtimeRate };

  const [entries, total] = await Promise.all([
    onePage(selectTrades(db, where), trades, filter, sorts),
    db.$count(trades, where),
  ]);
  const rows = await withOverridden(entries, (ids) => selectTrades(db, inArray(trades.id, ids)));
  return numberedPage(rows, total, filter);
}

export async function pageOfMaterials(db: Database, scope: Scope, filter: ListFilter) {
  const { id, code, unit, unitPrice, per } = materials;
  const where = filtered(materials, scope, filter);
  const sorts = { code: inCodeOrder(code), unit, unitPrice: sql`${unitPrice} / ${per}` };

  const [entries, total] = await Promise.all([
    onePage(selectMaterials(db, where), materials, filter, sorts),
    db.$count(materials, where),
  ]);
  const rows = await withOverridden(entries, (ids) => selectMaterials(db, inArray(id, ids)));
  return numberedPage(rows, total, filter);
}
