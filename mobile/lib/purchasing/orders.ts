import {
  isOpen,
  openStatuses,
  type OrderStatus,
  type PurchaseOrder,
} from '@triplicate/domain/purchasing/order';
import { progressOf, type OrderProgress } from '@triplicate/domain/purchasing/progress';
import { and, desc, eq, inArray, notInArray, type SQL } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/device';
import { purchaseOrders, receipts } from './tables';

function withProgress(db: LocalDatabase, orders: PurchaseOrder[]): OrderProgress[] {
  const { orderId, lines, voidReason, afterVoid } = receipts;
  const ids = orders.map((order) => order.id);
  const counted = db
    .select({ orderId, lines, voidReason, afterVoid })
    .from(receipts)
    .where(inArray(orderId, ids))
    .all();

  return orders.map((order) =>
    progressOf(
      order,
      counted.filter((receipt) => receipt.orderId === order.id),
    ),
  );
}

function newestOrders(db: LocalDatabase, where: SQL | undefined) {
  return db.select().from(purchaseOrders).where(where).orderBy(desc(purchaseOrders.issuedAt));
}

/** The orders that the server last knew as open. Receipts on this phone may have taken them further. */
function lastKnownOpen(db: LocalDatabase, projectId: string): OrderProgress[] {
  const open = and(
    eq(purchaseOrders.projectId, projectId),
    inArray(purchaseOrders.status, openStatuses),
  );
  return withProgress(db, newestOrders(db, open).all());
}

export interface OrderFilter {
  projectId: string;
  status?: OrderStatus;
}

export function listOrders(
  db: LocalDatabase,
  { projectId, status }: OrderFilter,
  limit: number,
): OrderProgress[] {
  const ofProject = eq(purchaseOrders.projectId, projectId);
  if (!status) return withProgress(db, newestOrders(db, ofProject).limit(limit).all());

  const open = lastKnownOpen(db, projectId).filter((order) => order.status === status);

  // No further receipt changes the status of a received or void order, so SQL can pick those.
  const settled = newestOrders(
    db,
    and(
      ofProject,
      notInArray(purchaseOrders.status, openStatuses),
      eq(purchaseOrders.status, status),
    ),
  );

  return [...open, ...withProgress(db, settled.limit(limit).all())]
    .sort((one, other) => Date.parse(other.issuedAt) - Date.parse(one.issuedAt))
    .slice(0, limit);
}

export function countOpenOrders(db: LocalDatabase, projectId: string): number {
  return lastKnownOpen(db, projectId).filter((order) => isOpen(order.status)).length;
}

export function ordersForRequest(db: LocalDatabase, requestId: string): OrderProgress[] {
  return withProgress(db, newestOrders(db, eq(purchaseOrders.requestId, requestId)).all());
}

export function findOrder(db: LocalDatabase, id: string): OrderProgress | null {
  return withProgress(db, newestOrders(db, eq(purchaseOrders.id, id)).all())[0] ?? null;
}
