import type { Viewer } from '@triplicate/domain/auth/access';
import { receiptTitle } from '@triplicate/domain/purchasing/receipt';
import { eq } from 'drizzle-orm';
import type { Write } from '../../company/write.ts';
import { found, refusal } from '../../http/refusals.ts';
import { addOrderHistory } from '../orders/history.ts';
import { getOrder } from '../orders/queries.ts';
import { restateOrder } from '../orders/restate.ts';
import { receipts } from '../tables.ts';
import { findReceipts } from './queries.ts';

export async function voidReceipt(
  write: Write,
  viewer: Viewer,
  id: string,
  reason: string,
): Promise<void> {
  const { tx, stamp } = write;
  const [stored] = await findReceipts(tx, [id], viewer.user.projectIds);
  const receipt = found(stored, 'receipt');
  if (receipt.voidReason !== null) throw refusal(409, 'This receipt is already void.');

  await tx.update(receipts).set({ voidReason: reason, stamp }).where(eq(receipts.id, id));

  const order = await getOrder(tx, receipt.orderId);
  await restateOrder(write, order);
  await addOrderHistory(write, viewer, order, {
    action: 'voided',
    title: receiptTitle(receipt),
    detail: reason,
  });
}
