import type { Viewer } from '@triplicate/domain/auth/access';
import type { PurchaseOrder } from '@triplicate/domain/purchasing/order';
import { progressOf } from '@triplicate/domain/purchasing/progress';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import type { Database } from '../../database/connect.ts';
import { found } from '../../http/refusals.ts';
import { getProject } from '../../projects/queries.ts';
import { witnessedSignatures } from '../../signatures/queries.ts';
import { receiptsOf } from '../receipts/queries.ts';
import { orderLines, purchaseOrders } from '../tables.ts';

const { orderId, ...lineColumns } = getTableColumns(orderLines);

/** Each row with its lines, and without what is kept only for the log. */
export async function toOrders(
  db: Database,
  rows: (typeof purchaseOrders.$inferSelect)[],
): Promise<PurchaseOrder[]> {
  if (rows.length === 0) return [];

  const ids = rows.map((row) => row.id);
  const lines = await db
    .select({ orderId, line: lineColumns })
    .from(orderLines)
    .where(inArray(orderId, ids))
    .orderBy(orderLines.number);
  const linesByOrder = Map.groupBy(lines, (row) => row.orderId);

  return rows.map((row) => ({
    id: row.id,
    projectId: row.projectId,
    number: row.number,
    requestId: row.requestId,
    supplierId: row.supplierId,
    supplierName: row.supplierName,
    supplierContact: row.supplierContact,
    deliverTo: row.deliverTo,
    neededBy: row.neededBy,
    note: row.note,
    lines: (linesByOrder.get(row.id) ?? []).map(({ line }) => line),
    taxRate: row.taxRate,
    freight: row.freight,
    status: row.status,
    voidReason: row.voidReason,
    buyerName: row.buyerName,
    buyerEmail: row.buyerEmail,
    issuedAt: row.issuedAt.toISOString(),
  }));
}

/** The order if it is on one of these projects, or on any if none are given. */
export async function getOrder(
  db: Database,
  id: string,
  projectIds?: string[],
): Promise<PurchaseOrder> {
  const wanted = and(
    eq(purchaseOrders.id, id),
    projectIds && inArray(purchaseOrders.projectId, projectIds),
  );
  const [order] = await toOrders(db, await db.select().from(purchaseOrders).where(wanted));

  return found(order, 'purchase order');
}

export async function getOrderDetail(db: Database, viewer: Viewer, id: string) {
  const order = await getOrder(db, id, viewer.user.projectIds);
  const [project, receipts] = await Promise.all([
    getProject(db, order.projectId),
    receiptsOf(db, id),
  ]);
  const signatures = await witnessedSignatures(
    db,
    receipts.map((receipt) => receipt.id),
  );

  return { order: progressOf(order, receipts), project, receipts, signatures };
}
