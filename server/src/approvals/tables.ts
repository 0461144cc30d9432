import { decisions } from '@triplicate/domain/approvals/approval';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { companyId, userId } from '../company/tables.ts';
import { instant, stamp } from '../database/columns.ts';
import { forms } from '../forms/tables.ts';
import { projectId } from '../projects/tables.ts';

/** The default approvers of one template, in all of its versions, on one project. */
export const approvalRouting = pgTable(
  'approval_routes',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: companyId(),
    projectId: projectId(),
    templateId: uuid().notNull(),
    approverIds: uuid().array().notNull(),
    stamp: stamp(),
  },
  (table) => [
    unique('approval_routes_template').on(table.projectId, table.templateId),
    index().on(table.companyId, table.stamp, table.id),
  ],
);

export const decision = pgEnum('decision', decisions);

export const approvals = pgTable(
  'approvals',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: companyId(),
    projectId: projectId(),
    formId: uuid()
      .notNull()
      .references(() => forms.id),
    round: integer().notNull(),
    approverId: userId(),
    approverName: text().notNull(),
    decision: decision().notNull().default('pending'),
    reason: text(),
    requestedAt: instant().notNull(),
    decidedAt: instant(),
    stamp: stamp(),
  },
  (table) => [
    uniqueIndex('approvals_one_a_round')
      .on(table.formId, table.round, table.approverId)
      .where(sql`${table.decision} <> 'reassigned'`),
    check(
      'approvals_rejected_with_reason',
      sql`(${table.decision} = 'rejected') = (${table.reason} is not null)`,
    ),
    index('approvals_waiting')
      .on(table.companyId, table.requestedAt, table.id)
      .where(sql`${table.decision} = 'pending'`),
    index().on(table.formId),
    index().on(table.companyId, table.stamp, table.id),
  ],
);

export type ApprovalRow = typeof approvals.$inferSelect;
