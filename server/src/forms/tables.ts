import type { Answers } from '@triplicate/domain/forms/answers';
import { formStatuses, type FormEdits } from '@triplicate/domain/forms/form';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { companyId, userId } from '../company/tables.ts';
import { draftColumns, instant, stamp } from '../database/columns.ts';
import { flagsColumn } from '../history/tables.ts';
import { projectId } from '../projects/tables.ts';
import { category, templates } from '../templates/tables.ts';

export const formStatus = pgEnum('form_status', formStatuses);

export const forms = pgTable(
  'forms',
  {
    id: uuid().primaryKey(),
    companyId: companyId(),
    projectId: projectId(),
    templateId: uuid().notNull(),
    templateVersion: integer().notNull(),
    number: integer(),
    name: text().notNull(),
    category: category().notNull(),
    summary: text().notNull(),
    search: text().notNull(),
    status: formStatus().notNull(),
    values: jsonb().$type<Answers>().notNull(),
    flags: flagsColumn(),
    createdBy: userId(),
    authorName: text().notNull(),
    createdAt: instant().notNull(),
    submittedAt: instant(),
    approverIds: uuid().array().notNull().default([]),
    copyUserIds: uuid().array().notNull().default([]),
    copyEmails: text().array().notNull().default([]),
    copyClient: boolean().notNull().default(false),
    requestClientSignature: boolean().notNull().default(false),
    round: integer().notNull().default(0),
    rejectReason: text(),
    rework: jsonb().$type<FormEdits>(),
    voidReason: text(),
    rfiNeededBy: date(),
    rfiAnswer: text(),
    rfiAnsweredBy: text(),
    rfiAnsweredAt: instant(),
    ...draftColumns(),
    stamp: stamp(),
  },
  (table) => [
    foreignKey({
      name: 'forms_template',
      columns: [table.templateId, table.templateVersion],
      foreignColumns: [templates.id, templates.version],
    }),
    unique('forms_number').on(table.projectId, table.number),
    check(
      'forms_numbered_once_submitted',
      sql`(${table.status} = 'draft') = (${table.number} is null)`,
    ),
    check('forms_only_drafts_deleted', sql`${table.status} = 'draft' or not ${table.deleted}`),
    check(
      'forms_rfi_answer_whole',
      sql`num_nulls(${table.rfiAnswer}, ${table.rfiAnsweredBy}, ${table.rfiAnsweredAt}) in (0, 3)`,
    ),
    index('forms_rfis')
      .on(table.companyId, table.submittedAt, table.id)
      .where(sql`${table.category} = 'rfi'`),
    index().on(table.companyId, table.stamp, table.id),
    index().on(table.companyId, table.submittedAt, table.id),
    index().on(table.projectId, table.submittedAt, table.id),
    index().on(table.companyId, table.templateId, table.submittedAt, table.id),
    index().on(table.companyId, table.status, table.submittedAt, table.id),
  ],
);

export type FormRow = typeof forms.$inferSelect;
