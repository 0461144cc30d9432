import * as z from 'zod';
import { canSeeKind, type Viewer } from '../auth/access.ts';
import { perSchema } from '../lists/entries.ts';
import type { Badge } from '../look/tokens.ts';
import { instantSchema, type CalendarDate } from '../values/dates.ts';
import { lineNumberSchema } from './lines.ts';

export const orderStatuses = ['pending', 'partial', 'received', 'void'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** The statuses of an order with goods still to come. */
export const openStatuses: OrderStatus[] = ['pending', 'partial'];

export const orderBadges: Record<OrderStatus, Badge> = {
  pending: { label: 'Pending', tone: 'orange' },
  partial: { label: 'Partially received', tone: 'orange' },
  received: { label: 'Received', tone: 'green' },
  void: { label: 'Void', tone: 'grey' },
};

export const lateBadge: Badge = { label: 'Late', tone: 'red' };

const orderLineSchema = z.object({
  number: lineNumberSchema,
  /** The line of the order's request that this one fills. */
  requestLine: lineNumberSchema.nullable(),
  materialId: z.uuid().nullable(),
  name: z.string(),
  code: z.string(),
  unit: z.string(),
  qty: z.string(),
  unitPrice: z.string(),
  per: perSchema,
});
export type OrderLine = z.infer<typeof orderLineSchema>;

/** Only its status changes once it is issued. */
export const purchaseOrderSchema = z.object({
  id: z.uuid(),
  projectId: z.uuid(),
  number: z.string(),
  requestId: z.uuid().nullable(),
  supplierId: z.uuid(),
  supplierName: z.string(),
  supplierContact: z.string(),
  deliverTo: z.string(),
  neededBy: z.string().nullable(),
  note: z.string(),
  lines: z.array(orderLineSchema),
  /** A percentage of the lines' subtotal. */
  taxRate: z.string(),
  freight: z.string(),
  status: z.enum(orderStatuses),
  voidReason: z.string().nullable(),
  buyerName: z.string(),
  buyerEmail: z.string(),
  issuedAt: instantSchema,
});
export type PurchaseOrder = z.infer<typeof purchaseOrderSchema>;

const NUMBER_DIGITS = 4;

export function orderNumberOf(count: number): string {
  return `PO-${String(count).padStart(NUMBER_DIGITS, '0')}`;
}

/** Buyers issue and void orders: they are the office users of a company with procurement. */
export function isBuyer(viewer: Viewer): boolean {
  return canSeeKind(viewer, 'supplier');
}

export function isOpen(status: OrderStatus): boolean {
  return openStatuses.includes(status);
}

export function isLate(
  { status, neededBy }: Pick<PurchaseOrder, 'status' | 'neededBy'>,
  today: CalendarDate,
): boolean {
  return isOpen(status) && neededBy !== null && neededBy < today;
}
