import type { Flag } from '@triplicate/domain/history/flags';
import type { Photo } from '@triplicate/domain/media/photo';
import type { Signature } from '@triplicate/domain/signatures/signature';
import type { LabourLine, MaterialLine } from '@triplicate/domain/tickets/lines';
import { ticketStatuses } from '@triplicate/domain/tickets/ticket';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const tickets = sqliteTable(
  'tickets',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    reference: text().notNull(),
    number: integer(),
    status: text({ enum: ticketStatuses }).notNull(),
    workDate: text().notNull(),
    orderedBy: text().notNull(),
    description: text().notNull(),
    requestSignature: integer({ mode: 'boolean' }).notNull(),
    signed: integer({ mode: 'boolean' }).notNull(),
    costTotal: text().notNull(),
    unpricedLines: integer().notNull(),
    flags: text({ mode: 'json' }).$type<Flag[]>().notNull(),
    voidReason: text(),
    createdBy: text().notNull(),
    authorName: text().notNull(),
    createdAt: text().notNull(),
    submittedAt: text(),
    /** This device's own version of a ticket that was changed elsewhere. */
    recovered: integer({ mode: 'boolean' }).notNull().default(false),
    labour: text({ mode: 'json' }).$type<LabourLine[]>().notNull(),
    materials: text({ mode: 'json' }).$type<MaterialLine[]>().notNull(),
    photos: text({ mode: 'json' }).$type<Photo[]>().notNull(),
    signature: text({ mode: 'json' }).$type<Signature>(),
  },
  (table) => [index('ticketsByProject').on(table.projectId, table.workDate, table.createdAt)],
);

export type LocalTicket = typeof tickets.$inferSelect;
