import type { Per } from '@triplicate/domain/lists/entries';
import { desc } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const entryColumns = () => ({
  id: text().primaryKey(),
  projectId: text(),
  name: text().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
});

/** The phone's own additions, for pickers. */
const pickerColumns = () => ({ search: text().notNull(), pickedAt: text() });

export const trades = sqliteTable('trades', {
  ...entryColumns(),
  overridesId: text(),
  regularRate: text(),
  overtimeRate: text(),
});

export const employees = sqliteTable('employees', {
  ...entryColumns(),
  ...pickerColumns(),
  number: text().notNull(),
  tradeId: text(),
});

export const materials = sqliteTable(
  'materials',
  {
    ...entryColumns(),
    ...pickerColumns(),
    overridesId: text(),
    code: text().notNull(),
    unit: text().notNull(),
    unitPrice: text(),
    per: integer().$type<Per>().notNull(),
    equipment: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('materialOverrides').on(table.projectId, table.overridesId),
    index('materialsInPickerOrder').on(desc(table.pickedAt), table.search),
  ],
);
