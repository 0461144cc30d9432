import { decisions } from '@triplicate/domain/approvals/approval';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const approvalRoutes = sqliteTable('approvalRoutes', {
  id: text().primaryKey(),
  projectId: text().notNull(),
  templateId: text().notNull(),
  approverIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export const approvals = sqliteTable(
  'approvals',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    formId: text().notNull(),
    round: integer().notNull(),
    approverId: text().notNull(),
    approverName: text().notNull(),
    decision: text({ enum: decisions }).notNull(),
    reason: text(),
    requestedAt: text().notNull(),
    decidedAt: text(),
  },
  (table) => [
    index('approvalsByForm').on(table.formId),
    index('approvalsByApprover').on(table.projectId, table.approverId, table.decision),
  ],
);
