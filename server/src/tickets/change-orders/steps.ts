import type { Viewer } from '@triplicate/domain/auth/access';
import { isLive, type Sending } from '@triplicate/domain/tickets/change-orders/change-order';
import { unpricedProblem } from '@triplicate/domain/tickets/change-orders/pricing';
import { eq } from 'drizzle-orm';
import type { Write } from '../../company/write.ts';
import { refusal } from '../../http/refusals.ts';
import { requestSignature, withdrawLinks } from '../../signatures/links.ts';
import { getUnchangedDraft, startRevision } from './drafts.ts';
import { noteStep } from './history.ts';
import { markTickets, releaseTickets } from './holding.ts';
import { changeOrdersVisibleTo, getChangeOrderRow } from './queries.ts';
import { changeOrders, type ChangeOrderRow } from './tables.ts';

export async function sendChangeOrder(
  write: Write,
  viewer: Viewer,
  id: string,
  { recipient, version }: Sending,
) {
  const { tx, stamp, now } = write;
  const draft = await getUnchangedDraft(write, viewer, id, version);

  const problem = unpricedProblem(draft);
  if (problem) throw refusal(422, problem);

  await tx
    .update(changeOrders)
    .set({ status: 'sent', sentAt: now, stamp })
    .where(eq(changeOrders.id, id));
  await requestSignature(write, {
    kind: 'changeOrder',
    recordId: id,
    projectId: draft.projectId,
    recipient,
    actorName: viewer.user.name,
  });
}

async function withdraw(write: Write, order: ChangeOrderRow, voidReason: string) {
  const { tx, stamp, now } = write;

  await tx
    .update(changeOrders)
    .set({ status: 'void', voidReason, closedAt: order.closedAt ?? now, stamp })
    .where(eq(changeOrders.id, order.id));
  await withdrawLinks(write, order.id);
}

/** The earlier request is kept. If the client has yet to answer it, they no longer can. */
export async function reviseChangeOrder(write: Write, viewer: Viewer, id: string) {
  const earlier = await getChangeOrderRow(write.tx, id, changeOrdersVisibleTo(viewer));
  const draft = await startRevision(write, viewer, earlier);

  if (earlier.status === 'sent') {
    await withdraw(write, earlier, `Replaced by revision ${earlier.revision + 1}`);
  }
  await noteStep(write, viewer, earlier, 'revised');
  return draft;
}

export async function voidChangeOrder(write: Write, viewer: Viewer, id: string, reason: string) {
  const order = await getChangeOrderRow(write.tx, id, changeOrdersVisibleTo(viewer));
  if (!isLive(order)) throw refusal(409, 'This request was already voided or revised.');

  await withdraw(write, order, reason);
  await markTickets(write, viewer.user.name, await releaseTickets(write.tx, id), 'submitted');
  await noteStep(write, viewer, order, 'voided', reason);
}
