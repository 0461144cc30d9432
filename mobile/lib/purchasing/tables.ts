import type { Flag } from '@triplicate/domain/history/flags';
import type { Photo } from '@triplicate/domain/media/photo';
import { orderStatuses, type OrderLine } from '@triplicate/domain/purchasing/order';
import type { Receipt } from '@triplicate/domain/purchasing/receipt';
import { requestStatuses, type RequestLine } from '@triplicate/domain/purchasing/request';
import type { Signature } from '@triplicate/domain/signatures/signature';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const suppliers = sqliteTable('suppliers', {
  id: text().primaryKey(),
  name: text().notNull(),
  contact: text().notNull(),
  email: text().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
});

export const materialRequests = sqliteTable(
  'materialRequests',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    number: integer(),
    neededBy: text().notNull(),
    note: text().notNull(),
    status: text({ enum: requestStatuses }).notNull(),
    flags: text({ mode: 'json' }).$type<Flag[]>().notNull(),
    cancelReason: text(),
    authorName: text().notNull(),
    submittedAt: text().notNull(),
    lines: text({ mode: 'json' }).$type<RequestLine[]>().notNull(),
  },
  (table) => [index('materialRequestsByProject').on(table.projectId, table.submittedAt)],
);

export const purchaseOrders = sqliteTable(
  'purchaseOrders',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    number: text().notNull(),
    requestId: text(),
    supplierId: text().notNull(),
    supplierName: text().notNull(),
    supplierContact: text().notNull(),
    deliverTo: text().notNull(),
    neededBy: text(),
    note: text().notNull(),
    taxRate: text().notNull(),
    freight: text().notNull(),
    /** As the server last knew it. Screens show what `progressOf` makes of it. */
    status: text({ enum: orderStatuses }).notNull(),
    voidReason: text(),
    buyerName: text().notNull(),
    buyerEmail: text().notNull(),
    issuedAt: text().notNull(),
    lines: text({ mode: 'json' }).$type<OrderLine[]>().notNull(),
  },
  (table) => [
    index('purchaseOrdersByProject').on(table.projectId, table.issuedAt),
    index('purchaseOrdersByRequest').on(table.requestId),
  ],
);

export const receipts = sqliteTable(
  'receipts',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    orderId: text().notNull(),
    orderNumber: text().notNull(),
    number: integer(),
    note: text().notNull(),
    overReceived: integer({ mode: 'boolean' }).notNull(),
    afterVoid: integer({ mode: 'boolean' }).notNull(),
    flags: text({ mode: 'json' }).$type<Flag[]>().notNull(),
    voidReason: text(),
    receiverName: text().notNull(),
    receivedAt: text().notNull(),
    lines: text({ mode: 'json' }).$type<Receipt['lines']>().notNull(),
    photos: text({ mode: 'json' }).$type<Photo[]>().notNull(),
    signature: text({ mode: 'json' }).$type<Signature>(),
  },
  (table) => [index('receiptsByOrder').on(table.orderId)],
);
