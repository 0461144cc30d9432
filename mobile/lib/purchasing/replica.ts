import { purchaseOrderSchema } from '@triplicate/domain/purchasing/order';
import { receiptSchema } from '@triplicate/domain/purchasing/receipt';
import { materialRequestSchema } from '@triplicate/domain/purchasing/request';
import { supplierSchema } from '@triplicate/domain/purchasing/supplier';
import type { Replica } from '@/lib/sync/replica';
import { upsert } from '@/lib/sync/upsert';
import { materialRequests, purchaseOrders, receipts, suppliers } from './tables';

export const purchasingReplicas: Replica[] = [
  {
    kind: 'supplier',
    table: suppliers,
    store: (tx, records) => upsert(tx, suppliers, supplierSchema.array().parse(records)),
  },
  {
    kind: 'materialRequest',
    table: materialRequests,
    store: (tx, records) =>
      upsert(tx, materialRequests, materialRequestSchema.array().parse(records)),
  },
  {
    kind: 'purchaseOrder',
    table: purchaseOrders,
    store: (tx, records) => upsert(tx, purchaseOrders, purchaseOrderSchema.array().parse(records)),
  },
  {
    kind: 'receipt',
    table: receipts,
    store: (tx, records) => upsert(tx, receipts, receiptSchema.array().parse(records)),
  },
];
