import type { Per } from '@triplicate/domain/lists/entries';
import type { Photo } from '@triplicate/domain/media/photo';
import { ticketStatuses } from '@triplicate/domain/tickets/ticket';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { companyId, userId } from '../company/tables.ts';
import { draftColumns, instant, stamp } from '../database/columns.ts';
import { flagsColumn } from '../history/tables.ts';
import { employees, materials, trades } from '../lists/tables.ts';
import { media } from '../media/tables.ts';
import { projectId } from '../projects/tables.ts';

export const ticketStatus = pgEnum('ticket_status', ticketStatuses);

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey(),
    companyId: companyId(),
    projectId: projectId(),
    reference: text().notNull(),
    number: integer(),
    status: ticketStatus().notNull(),
    workDate: date().notNull(),
    orderedBy: text().notNull(),
    description: text().notNull(),
    photos: jsonb().$type<Photo[]>().notNull(),
    signatureId: uuid().references(() => media.key),
    requestSignature: boolean().notNull(),
    signed: boolean().notNull(),
    // The sums of its lines, so that the cost page never reads those.
    labourCost: numeric().notNull(),
    materialCost: numeric().notNull(),
    equipmentCost: numeric().notNull(),
    costTotal: numeric().notNull(),
    unpricedLines: integer().notNull(),
    flags: flagsColumn(),
    voidReason: text(),
    createdBy: userId(),
    authorName: text().notNull(),
    createdAt: instant().notNull(),
    submittedAt: instant(),
    ...draftColumns(),
    stamp: stamp(),
  },
  (table) => [
    unique('tickets_number').on(table.projectId, table.number),
    check('tickets_numbered', sql`${table.number} is not null or ${table.deleted}`),
    check('tickets_only_open_deleted', sql`${table.status} = 'open' or not ${table.deleted}`),
    check(
      'tickets_void_with_reason',
      sql`(${table.status} = 'void') = (${table.voidReason} is not null)`,
    ),
    check(
      'tickets_costs_add_up',
      sql`${table.costTotal} = ${table.labourCost} + ${table.materialCost} + ${table.equipmentCost}`,
    ),
    index().on(table.companyId, table.stamp, table.id),
    index().on(table.companyId, table.workDate, table.createdAt, table.id),
  ],
);

export type TicketRow = typeof tickets.$inferSelect;

export const ticketId = () =>
  uuid()
    .notNull()
    .references(() => tickets.id);

/** On an open ticket, a `typed` column keeps an entry that is not a valid number yet. */
export const ticketLabour = pgTable(
  'ticket_labour',
  {
    ticketId: ticketId(),
    position: integer().notNull(),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    employeeName: text().notNull(),
    tradeId: uuid().references(() => trades.id),
    tradeName: text().notNull(),
    regHours: numeric().notNull(),
    otHours: numeric().notNull(),
    typedRegHours: text(),
    typedOtHours: text(),
    regularRate: numeric(),
    overtimeRate: numeric(),
  },
  (table) => [
    primaryKey({ columns: [table.ticketId, table.position] }),
    check(
      'ticket_labour_hours',
      sql`${table.regHours} between 0 and 24 and ${table.otHours} between 0 and 24`,
    ),
    check('ticket_labour_rates', sql`${table.regularRate} >= 0 and ${table.overtimeRate} >= 0`),
  ],
);

export const ticketMaterials = pgTable(
  'ticket_materials',
  {
    ticketId: ticketId(),
    position: integer().notNull(),
    materialId: uuid().references(() => materials.id),
    name: text().notNull(),
    unit: text().notNull(),
    equipment: boolean().notNull(),
    quantity: numeric().notNull(),
    typedQuantity: text(),
    unitPrice: numeric(),
    per: integer().$type<Per>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ticketId, table.position] }),
    check('ticket_materials_quantity', sql`${table.quantity} >= 0`),
    check(
      'ticket_materials_price',
      sql`${table.unitPrice} >= 0 and ${table.per} in (1, 100, 1000)`,
    ),
  ],
);
