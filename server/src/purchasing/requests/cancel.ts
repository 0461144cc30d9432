import type { Viewer } from '@triplicate/domain/auth/access';
import { requestTitle } from '@triplicate/domain/purchasing/request';
import { and, eq } from 'drizzle-orm';
import { users } from '../../company/tables.ts';
import type { Write } from '../../company/write.ts';
import { addHistory } from '../../history/record.ts';
import { refusal } from '../../http/refusals.ts';
import { queueMail } from '../../mail/queue.ts';
import { materialRequests } from '../tables.ts';
import { getRequest } from './queries.ts';

/** Gives up the lines that are on no order. Those that are on one stay there. */
export async function cancelRequest(
  write: Write,
  { user }: Viewer,
  id: string,
  reason: string,
): Promise<void> {
  const { tx, stamp } = write;
  const request = await getRequest(tx, id, user.projectIds);
  if (request.status === 'cancelled') throw refusal(409, 'This request was already cancelled.');
  if (request.status === 'ordered') {
    throw refusal(409, 'All of this request is ordered. Void its PO first.');
  }

  await tx
    .update(materialRequests)
    .set({ status: 'cancelled', cancelReason: reason, stamp })
    .where(eq(materialRequests.id, id));

  const about = { recordId: id, projectId: request.projectId };
  await addHistory(write, [
    {
      ...about,
      kind: 'materialRequest',
      actorName: user.name,
      action: 'cancelled',
      title: requestTitle(request),
      detail: reason,
    },
  ]);

  const [author] = await tx
    .select({ email: users.email })
    .from(materialRequests)
    .innerJoin(users, eq(users.id, materialRequests.createdBy))
    .where(and(eq(materialRequests.id, id), eq(users.active, true)));
  if (author) {
    await queueMail(write, [{ ...about, topic: 'requestCancelled', recipient: author.email }]);
  }
}
