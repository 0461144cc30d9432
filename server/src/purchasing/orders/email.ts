import type { Viewer } from '@triplicate/domain/auth/access';
import type { PurchaseOrder } from '@triplicate/domain/purchasing/order';
import { eq } from 'drizzle-orm';
import type { Write } from '../../company/write.ts';
import { refusal } from '../../http/refusals.ts';
import { queueMail } from '../../mail/queue.ts';
import { getSupplier } from '../suppliers.ts';
import { purchaseOrders } from '../tables.ts';
import { addOrderHistory } from './history.ts';
import { getOrder } from './queries.ts';

export async function queueOrderMail(
  write: Write,
  { id, projectId }: PurchaseOrder,
  recipient: string,
): Promise<void> {
  await write.tx
    .update(purchaseOrders)
    .set({ emailedTo: recipient, stamp: write.stamp })
    .where(eq(purchaseOrders.id, id));
  await queueMail(write, [{ topic: 'orderIssued', recipient, projectId, recordId: id }]);
}

/** Sends an issued order's PDF to the address that its supplier has today, and gives that address. */
export async function emailOrder(write: Write, viewer: Viewer, id: string): Promise<string> {
  const order = await getOrder(write.tx, id, viewer.user.projectIds);
  const { name, email } = await getSupplier(write, order.supplierId);
  if (order.status === 'void') throw refusal(409, 'A void PO can’t be sent.');
  if (email === '') throw refusal(422, `${name} has no email address. Add one under Suppliers.`);

  await queueOrderMail(write, order, email);
  await addOrderHistory(write, viewer, order, { action: 'emailed', detail: email });

  return email;
}
