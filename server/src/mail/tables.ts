import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companies } from '../company/tables.ts';
import { instant } from '../database/columns.ts';
import { projects } from '../projects/tables.ts';

/** One email to one person. It holds ids only: its words are composed when it is sent. */
export const mails = pgTable(
  'mails',
  {
    id: uuid().primaryKey(),
    companyId: uuid().references(() => companies.id),
    projectId: uuid().references(() => projects.id),
    topic: text().notNull(),
    recordId: uuid(),
    recipient: text().notNull(),
    queuedAt: instant().notNull(),
    sentAt: instant(),
    failures: integer().notNull().default(0),
    lastFailure: text(),
  },
  (table) => [
    index('mails_unsent')
      .on(table.companyId)
      .where(sql`${table.sentAt} is null`),
  ],
);

export type Mail = typeof mails.$inferSelect;

/** The running servers' mail workers, by the id under which each takes jobs. */
export const mailWorkers = pgTable('mail_workers', {
  id: text().primaryKey(),
  seenAt: instant().notNull(),
});
