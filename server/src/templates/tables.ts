import { categories, type Field } from '@triplicate/domain/templates/template';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { companies } from '../company/tables.ts';
import { stamp } from '../database/columns.ts';

export const category = pgEnum('category', categories);

/** One row a version. */
export const templates = pgTable(
  'templates',
  {
    id: uuid().notNull(),
    version: integer().notNull(),
    /** Tells versions apart in a pull, which pages by a single id. */
    versionId: uuid().notNull().defaultRandom(),
    companyId: uuid().references(() => companies.id),
    name: text().notNull(),
    category: category().notNull(),
    fields: jsonb().$type<Field[]>().notNull(),
    archived: boolean().notNull().default(false),
    stamp: stamp(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.version] }),
    index().on(table.companyId, table.stamp),
  ],
);
