import type { Per } from '@triplicate/domain/lists/entries';
import { orderStatuses } from '@triplicate/domain/purchasing/order';
import { requestStatuses } from '@triplicate/domain/purchasing/request';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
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
import { companyId, userId } from '../company/tables.ts';
import { instant, stamp } from '../database/columns.ts';
import { flagsColumn } from '../history/tables.ts';
import { materials } from '../lists/tables.ts';
import { media } from '../media/tables.ts';
import { projectId } from '../projects/tables.ts';

export const suppliers = pgTable(
  'suppliers',
  {
    id: uuid().primaryKey(),
    companyId: companyId(),
    name: text().notNull(),
    contact: text().notNull(),
    email: text().notNull(),
    active: boolean().notNull(),
    stamp: stamp(),
  },
  (table) => [
    index().on(table.companyId, table.stamp, table.id),
    uniqueIndex('suppliers_name').on(table.companyId, sql`lower(${table.name})`),
  ],
);

export const requestStatus = pgEnum('request_status', requestStatuses);

export const materialRequests = pgTable(
  'material_requests',
  {
    id: uuid().primaryKey(),
    companyId: companyId(),
    projectId: projectId(),
    number: integer().notNull(),
    neededBy: date().notNull(),
    note: text().notNull(),
    status: requestStatus().notNull(),
    flags: flagsColumn(),
    cancelReason: text(),
    createdBy: userId(),
    authorName: text().notNull(),
    submittedAt: instant().notNull(),
    stamp: stamp(),
  },
  (table) => [
    unique('material_requests_number').on(table.projectId, table.number),
    check(
      'material_requests_cancelled_with_reason',
      sql`(${table.status} = 'cancelled') = (${table.cancelReason} is not null)`,
    ),
    index().on(table.companyId, table.stamp, table.id),
    index().on(table.companyId, table.status, table.neededBy, table.id),
  ],
);

export const orderStatus = pgEnum('order_status', orderStatuses);

export const purchaseOrders = pgTable(
  'purchase_orders',
  {
    id: uuid().primaryKey(),
    companyId: companyId(),
    projectId: projectId(),
    number: text().notNull(),
    requestId: uuid().references(() => materialRequests.id),
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    supplierName: text().notNull(),
    supplierContact: text().notNull(),
    /** Where the PDF last went. That address is told if the order is voided. */
    emailedTo: text(),
    deliverTo: text().notNull(),
    neededBy: date(),
    note: text().notNull(),
    subtotal: numeric().notNull(),
    taxRate: numeric().notNull(),
    tax: numeric().notNull(),
    freight: numeric().notNull(),
    total: numeric().notNull(),
    /** The words that the log's search looks in. */
    search: text().notNull(),
    // These four follow from the receipts. `restateOrder` keeps them, so that the log can filter.
    status: orderStatus().notNull().default('pending'),
    overReceived: boolean().notNull().default(false),
    afterVoid: boolean().notNull().default(false),
    receivedCost: numeric().notNull().default('0.00'),
    voidReason: text(),
    issuedBy: userId(),
    buyerName: text().notNull(),
    buyerEmail: text().notNull(),
    issuedAt: instant().notNull(),
    stamp: stamp(),
  },
  (table) => [
    unique('purchase_orders_number').on(table.companyId, table.number),
    check(
      'purchase_orders_void_with_reason',
      sql`(${table.status} = 'void') = (${table.voidReason} is not null)`,
    ),
    check(
      'purchase_orders_total',
      sql`${table.total} = ${table.subtotal} + ${table.tax} + ${table.freight}`,
    ),
    index().on(table.companyId, table.stamp, table.id),
    index().on(table.companyId, table.issuedAt, table.id),
    index().on(table.requestId),
  ],
);

const lineColumns = () => ({
  number: integer().notNull(),
  materialId: uuid().references(() => materials.id),
  name: text().notNull(),
  unit: text().notNull(),
  qty: numeric().notNull(),
});

export const requestLines = pgTable(
  'request_lines',
  {
    requestId: uuid()
      .notNull()
      .references(() => materialRequests.id),
    ...lineColumns(),
    orderId: uuid().references(() => purchaseOrders.id),
  },
  (table) => [
    primaryKey({ columns: [table.requestId, table.number] }),
    check('request_lines_qty', sql`${table.qty} > 0`),
  ],
);

export const orderLines = pgTable(
  'order_lines',
  {
    orderId: uuid()
      .notNull()
      .references(() => purchaseOrders.id),
    ...lineColumns(),
    requestLine: integer(),
    code: text().notNull(),
    unitPrice: numeric().notNull(),
    per: integer().$type<Per>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.number] }),
    check(
      'order_lines_amounts',
      sql`${table.qty} > 0 and ${table.unitPrice} >= 0 and ${table.per} in (1, 100, 1000)`,
    ),
  ],
);

export const receipts = pgTable(
  'receipts',
  {
    id: uuid().primaryKey(),
    companyId: companyId(),
    projectId: projectId(),
    orderId: uuid()
      .notNull()
      .references(() => purchaseOrders.id),
    number: integer().notNull(),
    note: text().notNull(),
    signatureId: uuid().references(() => media.key),
    overReceived: boolean().notNull().default(false),
    afterVoid: boolean().notNull(),
    flags: flagsColumn(),
    voidReason: text(),
    createdBy: userId(),
    receiverName: text().notNull(),
    receivedAt: instant().notNull(),
    stamp: stamp(),
  },
  (table) => [
    unique('receipts_number').on(table.orderId, table.number),
    index().on(table.companyId, table.stamp, table.id),
  ],
);

const receiptId = () =>
  uuid()
    .notNull()
    .references(() => receipts.id);

export const receiptLines = pgTable(
  'receipt_lines',
  {
    receiptId: receiptId(),
    orderId: uuid().notNull(),
    orderLine: integer().notNull(),
    qty: numeric().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.receiptId, table.orderLine] }),
    foreignKey({
      name: 'receipt_lines_order_line',
      columns: [table.orderId, table.orderLine],
      foreignColumns: [orderLines.orderId, orderLines.number],
    }),
    check('receipt_lines_qty', sql`${table.qty} > 0`),
  ],
);

export const receiptPhotos = pgTable(
  'receipt_photos',
  {
    receiptId: receiptId(),
    number: integer().notNull(),
    id: uuid()
      .notNull()
      .references(() => media.key),
    takenAt: instant().notNull(),
    caption: text(),
    markupId: uuid().references(() => media.key),
  },
  (table) => [primaryKey({ columns: [table.receiptId, table.number] })],
);
