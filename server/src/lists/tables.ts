import type { Per } from '@triplicate/domain/lists/entries';
import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  numeric,
  pgTable,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { companyId } from '../company/tables.ts';
import { stamp } from '../database/columns.ts';
import { projects } from '../projects/tables.ts';
import { searchableSql } from '../search.ts';

const entryColumns = () => ({
  id: uuid().primaryKey().defaultRandom(),
  companyId: companyId(),
  projectId: uuid().references(() => projects.id),
  name: text().notNull(),
  active: boolean().notNull().default(true),
  stamp: stamp(),
});

/** What lists are searched and sorted by. */
const searchColumn = (source: SQL) => text().notNull().generatedAlwaysAs(searchableSql(source));

export const trades = pgTable(
  'trades',
  {
    ...entryColumns(),
    overridesId: uuid().references((): AnyPgColumn => trades.id),
    regularRate: numeric(),
    overtimeRate: numeric(),
    search: searchColumn(sql`name`),
  },
  (table) => [
    index().on(table.companyId, table.stamp, table.id),
    unique('trades_one_override').on(table.overridesId, table.projectId),
    check('trades_rates', sql`${table.regularRate} >= 0 and ${table.overtimeRate} >= 0`),
  ],
);

export const employees = pgTable(
  'employees',
  {
    ...entryColumns(),
    number: text().notNull().default(''),
    tradeId: uuid().references(() => trades.id),
    search: searchColumn(sql`name || ' ' || number`),
  },
  (table) => [index().on(table.companyId, table.stamp, table.id)],
);

export const materials = pgTable(
  'materials',
  {
    ...entryColumns(),
    overridesId: uuid().references((): AnyPgColumn => materials.id),
    code: text().notNull().default(''),
    unit: text().notNull().default(''),
    unitPrice: numeric(),
    per: integer().$type<Per>().notNull().default(1),
    equipment: boolean().notNull().default(false),
    search: searchColumn(sql`name || ' ' || code`),
  },
  (table) => [
    index().on(table.companyId, table.stamp, table.id),
    index().on(table.projectId),
    unique('materials_one_override').on(table.overridesId, table.projectId),
    check('materials_price', sql`${table.unitPrice} >= 0 and ${table.per} in (1, 100, 1000)`),
  ],
);

export const listTables = { employees, trades, materials };
export type ListTable = (typeof listTables)[keyof typeof listTables];
export type PricedTable = typeof trades | typeof materials;
