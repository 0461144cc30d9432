import type { Flag } from '@triplicate/domain/history/flags';
import { timecardStatuses, type Worker } from '@triplicate/domain/timecards/timecard';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const timecards = sqliteTable(
  'timecards',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    date: text().notNull(),
    status: text({ enum: timecardStatuses }).notNull(),
    reason: text(),
    round: integer().notNull(),
    flags: text({ mode: 'json' }).$type<Flag[]>().notNull(),
    createdBy: text().notNull(),
    authorName: text().notNull(),
    createdAt: text().notNull(),
    submittedAt: text(),
    /** This device's own version of a card that was changed elsewhere. */
    recovered: integer({ mode: 'boolean' }).notNull().default(false),
    crew: text({ mode: 'json' }).$type<Worker[]>().notNull(),
  },
  (table) => [
    index('timecardsByProject').on(table.projectId, table.date, table.createdAt),
    index('timecardsByDate').on(table.date),
  ],
);
export type LocalTimecard = typeof timecards.$inferSelect;
