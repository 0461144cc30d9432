import type { Viewer } from '@triplicate/domain/auth/access';
import { eq } from 'drizzle-orm';
import type { Write } from '../../company/write.ts';
import { found, refusal } from '../../http/refusals.ts';
import { mailAuthor } from '../../mail/recipients.ts';
import { materialRequests } from '../tables.ts';
import { addRequestHistory } from './history.ts';
import { getRequest } from './queries.ts';

/** Gives up the lines that are on no order. Those that are on one stay there. */
export async function cancelRequest(
  write: Write,
  viewer: Viewer,
  id: string,
  reason: string,
): Promise<void> {
  const { tx, stamp } = write;
  const request = await getRequest(tx, id, viewer.user.projectIds);
  if (request.status === 'cancelled') throw refusal(409, 'This request was already cancelled.');
  if (request.status === 'ordered') {
    throw refusal(409, 'All of this request is ordered. Void its PO first.');
  }

  const [cancelled] = await tx
    .update(materialRequests)
    .set({ status: 'cancelled', cancelReason: reason, stamp })
    .where(eq(materialRequests.id, id))
    .returning();

  await addRequestHistory(write, viewer, request, { action: 'cancelled', detail: reason });
  await mailAuthor(write, found(cancelled, 'material request'), 'requestCancelled');
}
