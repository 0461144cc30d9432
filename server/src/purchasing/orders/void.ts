import type { Viewer } from '@triplicate/domain/auth/access';
import { eq } from 'drizzle-orm';
import type { Write } from '../../company/write.ts';
import { refusal } from '../../http/refusals.ts';
import { queueMail } from '../../mail/queue.ts';
import { releaseRequestLines } from '../requests/claims.ts';
import { purchaseOrders } from '../tables.ts';
import { addOrderHistory } from './history.ts';
import { getOrder } from './queries.ts';

export async function voidOrder(
  write: Write,
  viewer: Viewer,
  id: string,
  reason: string,
): Promise<void> {
  const order = await getOrder(write.tx, id, viewer.user.projectIds);
  if (order.status === 'void') throw refusal(409, 'This PO is already void.');

  const [voided] = await write.tx
    .update(purchaseOrders)
    .set({ status: 'void', voidReason: reason, stamp: write.stamp })
    .where(eq(purchaseOrders.id, id))
    .returning({ emailedTo: purchaseOrders.emailedTo });
  await releaseRequestLines(write, viewer, order);
  await addOrderHistory(write, viewer, order, { action: 'voided', detail: reason });

  if (voided?.emailedTo) {
    await queueMail(write, [
      {
        topic: 'orderVoided',
        recipient: voided.emailedTo,
        projectId: order.projectId,
        recordId: id,
      },
    ]);
  }
}
