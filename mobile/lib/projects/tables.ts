import { projectStatuses } from '@triplicate/domain/projects/project';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const projects = sqliteTable('projects', {
  id: text().primaryKey(),
  name: text().notNull(),
  number: text().notNull(),
  address: text().notNull(),
  clientName: text().notNull(),
  clientEmail: text().notNull(),
  status: text({ enum: projectStatuses }).notNull(),
  teamIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});
