import type { PurchaseOrder } from '@triplicate/domain/purchasing/order';
import { overReceiving, progressOf, receivedCostOf } from '@triplicate/domain/purchasing/progress';
import { eq, inArray, not } from 'drizzle-orm';
import type { Write } from '../../company/write.ts';
import { receiptsOf } from '../receipts/queries.ts';
import { purchaseOrders, receipts } from '../tables.ts';

/** Works out again all that follows from an order's receipts, after one was added or voided. */
export async function restateOrder({ tx, stamp }: Write, order: PurchaseOrder): Promise<void> {
  const stored = await receiptsOf(tx, order.id);
  const progress = progressOf(order, stored);
  const { status, overReceived, afterVoid } = progress;

  await tx
    .update(purchaseOrders)
    .set({ status, overReceived, afterVoid, receivedCost: receivedCostOf(progress), stamp })
    .where(eq(purchaseOrders.id, order.id));

  const over = overReceiving(order, stored);
  const outdatedIds = stored
    .filter((receipt) => receipt.overReceived !== over.includes(receipt))
    .map((receipt) => receipt.id);
  if (outdatedIds.length === 0) return;

  await tx
    .update(receipts)
    .set({ overReceived: not(receipts.overReceived), stamp })
    .where(inArray(receipts.id, outdatedIds));
}
