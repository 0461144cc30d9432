import type { Answers } from '@triplicate/domain/forms/answers';
import { formStatuses, type FormEdits } from '@triplicate/domain/forms/form';
import type { RfiAnswer } from '@triplicate/domain/forms/rfi';
import type { Flag } from '@triplicate/domain/history/flags';
import { categories } from '@triplicate/domain/templates/template';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const list = () => text({ mode: 'json' }).$type<string[]>().notNull().default([]);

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
    approverIds: list(),
    copyUserIds: list(),
    copyEmails: list(),
    copyClient: integer({ mode: 'boolean' }).notNull().default(false),
    requestClientSignature: integer({ mode: 'boolean' }).notNull().default(false),
    round: integer().notNull().default(0),
    rejectReason: text(),
    voidReason: text(),
    rfiAnswer: text({ mode: 'json' }).$type<RfiAnswer>(),
    /** This device's own version of a form that was changed elsewhere. */
    recovered: integer({ mode: 'boolean' }).notNull().default(false),
    search: text().notNull(),
    values: text({ mode: 'json' }).$type<Answers>().notNull(),
    rework: text({ mode: 'json' }).$type<FormEdits>(),
  },
  (table) => [index('formsByProject').on(table.projectId, table.createdAt)],
);

export type LocalForm = typeof forms.$inferSelect;
