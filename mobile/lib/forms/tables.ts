import type { Answers } from '@triplicate/domain/forms/answers';
import { formStatuses } from '@triplicate/domain/forms/form';
import type { Flag } from '@triplicate/domain/history/flags';
import { categories } from '@triplicate/domain/templates/template';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const forms = sqliteTable(
  'forms',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    templateId: text().notNull(),
    templateVersion: integer().notNull(),
    number: integer(),
    name: text().notNull(),
    category: text({ enum: categories }).notNull(),
    summary: text().notNull(),
    status: text({ enum: formStatuses }).notNull(),
    flags: text({ mode: 'json' }).$type<Flag[]>().notNull(),
    createdBy: text().notNull(),
    authorName: text().notNull(),
    createdAt: text().notNull(),
    submittedAt: text(),
    /** This device's own version of a form that was changed elsewhere. */
    recovered: integer({ mode: 'boolean' }).notNull().default(false),
    values: text({ mode: 'json' }).$type<Answers>().notNull(),
  },
  (table) => [index('formsByProject').on(table.projectId, table.createdAt)],
);

export type LocalForm = typeof forms.$inferSelect;
