import { changeOrderStatuses } from '@triplicate/domain/tickets/change-orders/change-order';
import { markupBases } from '@triplicate/domain/tickets/change-orders/markups';
import { costTypes } from '@triplicate/domain/tickets/costs';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { companyId, userId } from '../../company/tables.ts';
import { instant, stamp } from '../../database/columns.ts';
import { projectId } from '../../projects/tables.ts';
import { ticketId } from '../tables.ts';

export const changeOrderStatus = pgEnum('change_order_status', changeOrderStatuses);
export const costType = pgEnum('cost_type', costTypes);
export const markupBase = pgEnum('markup_base', markupBases);

export const changeOrders = pgTable(
  'change_orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: companyId(),
    projectId: projectId(),
    number: integer().notNull(),
    revision: integer().notNull(),
    version: integer().notNull().default(0),
    status: changeOrderStatus().notNull().default('draft'),
    replaced: boolean().notNull().default(false),
    subject: text().notNull().default(''),
    notes: text().notNull().default(''),
    total: numeric().notNull().default('0'),
    unpricedLines: integer().notNull().default(0),
    createdBy: userId(),
    authorName: text().notNull(),
    createdAt: instant().notNull(),
    sentAt: instant(),
    sentTo: text(),
    closedAt: instant(),
    answeredBy: text(),
    declineReason: text(),
    voidReason: text(),
    stamp: stamp(),
  },
  (table) => [
    unique('change_orders_number').on(table.projectId, table.number, table.revision),
    check('change_orders_sent_priced', sql`${table.sentAt} is null or ${table.unpricedLines} = 0`),
    check(
      'change_orders_void_with_reason',
      sql`(${table.status} = 'void') = (${table.voidReason} is not null)`,
    ),
    index().on(table.companyId, table.createdAt, table.id),
  ],
);

export type ChangeOrderRow = typeof changeOrders.$inferSelect;

const changeOrderId = () =>
  uuid()
    .notNull()
    .references(() => changeOrders.id);

export const changeOrderTickets = pgTable(
  'change_order_tickets',
  {
    changeOrderId: changeOrderId(),
    ticketId: ticketId(),
    position: integer().notNull(),
    /** A void or replaced request still shows its tickets, but no longer holds them. */
    live: boolean().notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.changeOrderId, table.ticketId] }),
    uniqueIndex('tickets_in_one_live_request')
      .on(table.ticketId)
      .where(sql`${table.live}`),
  ],
);

/** The office's prices for tickets' unpriced lines. They belong to the request, not the ticket. */
export const changeOrderPrices = pgTable(
  'change_order_prices',
  {
    changeOrderId: uuid().notNull(),
    ticketId: uuid().notNull(),
    lineKey: text().notNull(),
    unitPrice: numeric().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.changeOrderId, table.ticketId, table.lineKey] }),
    foreignKey({
      name: 'change_order_prices_ticket',
      columns: [table.changeOrderId, table.ticketId],
      foreignColumns: [changeOrderTickets.changeOrderId, changeOrderTickets.ticketId],
    }).onDelete('cascade'),
    check('change_order_prices_price', sql`${table.unitPrice} >= 0`),
  ],
);

export const changeOrderLines = pgTable(
  'change_order_lines',
  {
    changeOrderId: changeOrderId(),
    position: integer().notNull(),
    description: text().notNull(),
    type: costType().notNull(),
    quantity: numeric().notNull(),
    unit: text().notNull(),
    unitPrice: numeric(),
    credit: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.changeOrderId, table.position] }),
    check('change_order_lines_numbers', sql`${table.quantity} > 0 and ${table.unitPrice} >= 0`),
  ],
);

const markupColumns = () => ({
  position: integer().notNull(),
  name: text().notNull(),
  percent: numeric().notNull(),
  base: markupBase().notNull(),
});

export const changeOrderMarkups = pgTable(
  'change_order_markups',
  { changeOrderId: changeOrderId(), ...markupColumns() },
  (table) => [primaryKey({ columns: [table.changeOrderId, table.position] })],
);

/** What a project's new requests start with. Apart from its row, which phones receive. */
export const defaultMarkups = pgTable(
  'default_markups',
  { projectId: projectId(), ...markupColumns() },
  (table) => [primaryKey({ columns: [table.projectId, table.position] })],
);
