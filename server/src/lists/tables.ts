import type { Per } from '@triplicate/domain/lists/entries';
import { sql } from 'drizzle-orm';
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

const entryColumns = () => ({
  id: uuid().primaryKey().defaultRandom(),
  companyId: companyId(),
  projectId: uuid().references(() => projects.id),
  name: text().notNull(),
  active: boolean().notNull().default(true),
  stamp: stamp(),
});

export const trades = pgTable(
  'trades',
  {
    ...entryColumns(),
    overridesId: uuid().references((): AnyPgColumn => trades.id),
    regularRate: numeric(),
    overtimeRate: numeric(),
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
  },
  (table) => [
    index().on(table.companyId, table.stamp, table.id),
    unique('materials_one_override').on(table.overridesId, table.projectId),
    check('materials_price', sql`${table.unitPrice} >= 0 and ${table.per} in (1, 100, 1000)`),
  ],
);
