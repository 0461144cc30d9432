import { categories, type Field } from '@triplicate/domain/templates/template';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row a version. */
export const templates = sqliteTable(
  'templates',
  {
    id: text().notNull(),
    version: integer().notNull(),
    companyId: text(),
    name: text().notNull(),
    category: text({ enum: categories }).notNull(),
    fields: text({ mode: 'json' }).$type<Field[]>().notNull(),
    archived: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.version] })],
);
