import { roles } from '@triplicate/domain/company/person';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const people = sqliteTable('people', {
  id: text().primaryKey(),
  name: text().notNull(),
  email: text().notNull(),
  role: text({ enum: roles }).notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
});
