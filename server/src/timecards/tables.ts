import { timecardStatuses, type CrewDay } from '@triplicate/domain/timecards/timecard';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { companyId, userId } from '../company/tables.ts';
import { draftColumns, instant, stamp } from '../database/columns.ts';
import { flagsColumn } from '../history/tables.ts';
import { employees, trades } from '../lists/tables.ts';
import { projectId } from '../projects/tables.ts';
import { signatures } from '../signatures/tables.ts';

export const timecardStatus = pgEnum('timecard_status', timecardStatuses);

/** What the lines beneath a row add up to, so that lists and the week grid read no lines. */
const totalColumns = () => ({ regHours: numeric().notNull(), otHours: numeric().notNull() });

export const timecards = pgTable(
  'timecards',
  {
    id: uuid().primaryKey(),
    companyId: companyId(),
    projectId: projectId(),
    date: date().notNull(),
    status: timecardStatus().notNull(),
    reason: text(),
    /** Edits of a rejected card that are not resubmitted yet. Only its author's devices get them. */
    rework: jsonb().$type<CrewDay>(),
    round: integer().notNull(),
    ...totalColumns(),
    flags: flagsColumn(),
    createdBy: userId(),
    authorName: text().notNull(),
    createdAt: instant().notNull(),
    submittedAt: instant(),
    ...draftColumns(),
    stamp: stamp(),
  },
  (table) => [
    check('timecards_round', sql`(${table.status} = 'draft') = (${table.round} = 0)`),
    check('timecards_only_drafts_deleted', sql`${table.status} = 'draft' or not ${table.deleted}`),
    check(
      'timecards_reason',
      sql`(${table.status} in ('rejected', 'void')) = (${table.reason} is not null)`,
    ),
    index().on(table.companyId, table.stamp, table.id),
    index().on(table.companyId, table.date),
    index().on(table.companyId, table.submittedAt, table.id),
  ],
);
export type TimecardRow = typeof timecards.$inferSelect;

const timecardId = () =>
  uuid()
    .notNull()
    .references(() => timecards.id);

export const workers = pgTable(
  'timecard_workers',
  {
    timecardId: timecardId(),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    position: integer().notNull(),
    employeeName: text().notNull(),
    absence: text(),
    ...totalColumns(),
    signatureId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.timecardId, table.employeeId] }),
    foreignKey({
      name: 'timecard_workers_signature',
      columns: [table.timecardId, table.signatureId],
      foreignColumns: [signatures.recordId, signatures.id],
    }),
  ],
);

export const lines = pgTable(
  'timecard_lines',
  {
    timecardId: uuid().notNull(),
    employeeId: uuid().notNull(),
    position: integer().notNull(),
    tradeId: uuid().references(() => trades.id),
    tradeName: text().notNull(),
    costCode: text().notNull(),
    /** Null in a draft, until they are typed. */
    regHours: numeric(),
    otHours: numeric(),
  },
  (table) => [
    primaryKey({ columns: [table.timecardId, table.employeeId, table.position] }),
    foreignKey({
      name: 'timecard_lines_worker',
      columns: [table.timecardId, table.employeeId],
      foreignColumns: [workers.timecardId, workers.employeeId],
    }).onDelete('cascade'),
    check('timecard_lines_hours', sql`${table.regHours} >= 0 and ${table.otHours} >= 0`),
  ],
);

export const payrollExports = pgTable('payroll_exports', {
  id: uuid().primaryKey(),
  companyId: companyId(),
  from: date('first_day').notNull(),
  to: date('last_day').notNull(),
  exportedBy: userId(),
  exportedAt: instant().notNull(),
});

export const exportedCards = pgTable(
  'payroll_export_cards',
  {
    exportId: uuid()
      .notNull()
      .references(() => payrollExports.id),
    timecardId: timecardId(),
  },
  (table) => [
    primaryKey({ columns: [table.exportId, table.timecardId] }),
    index().on(table.timecardId),
  ],
);
