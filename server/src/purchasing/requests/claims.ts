import type { Viewer } from '@triplicate/domain/auth/access';
import { problemOrdering } from '@triplicate/domain/purchasing/new-order';
import type { PurchaseOrder } from '@triplicate/domain/purchasing/order';
import { requestStatusOf } from '@triplicate/domain/purchasing/request';
import { and, eq, inArray } from 'drizzle-orm';
import type { Write } from '../../company/write.ts';
import { refusal } from '../../http/refusals.ts';
import { materialRequests, requestLines } from '../tables.ts';
import { addRequestHistory } from './history.ts';
import { getRequest } from './queries.ts';

const UNKNOWN_LINE = 'This order’s lines don’t match its request. Start it again from the request.';

async function restateRequest(
  write: Write,
  viewer: Viewer,
  id: string,
  step: { action: string; detail: string },
) {
  const { tx, stamp } = write;
  const request = await getRequest(tx, id);

  await tx
    .update(materialRequests)
    .set({ status: requestStatusOf(request), stamp })
    .where(eq(materialRequests.id, id));
  await addRequestHistory(write, viewer, request, step);
}

/** Puts a request's lines on a new order. The company's lock lets only one buyer have each. */
export async function claimRequestLines(
  write: Write,
  viewer: Viewer,
  order: PurchaseOrder,
): Promise<void> {
  const { id, projectId, requestId, lines } = order;
  const numbers = lines.flatMap((line) => line.requestLine ?? []);
  if (requestId === null) {
    if (numbers.length > 0) throw refusal(422, UNKNOWN_LINE);
    return;
  }

  const problem = problemOrdering(await getRequest(write.tx, requestId, [projectId]), order);
  if (problem) throw refusal(409, problem);

  const claimed = await write.tx
    .update(requestLines)
    .set({ orderId: id })
    .where(and(eq(requestLines.requestId, requestId), inArray(requestLines.number, numbers)));
  if (claimed.rowCount !== numbers.length) throw refusal(422, UNKNOWN_LINE);

  await restateRequest(write, viewer, requestId, {
    action: 'ordered from',
    detail: `${order.number}, ${order.supplierName}`,
  });
}

/** Gives a void order's lines back to their request, to be ordered again. */
export async function releaseRequestLines(
  write: Write,
  viewer: Viewer,
  { id, number, requestId }: PurchaseOrder,
): Promise<void> {
  if (requestId === null) return;

  await write.tx
    .update(requestLines)
    .set({ orderId: null })
    .where(and(eq(requestLines.requestId, requestId), eq(requestLines.orderId, id)));
  await restateRequest(write, viewer, requestId, { action: 'voided an order for', detail: number });
}
