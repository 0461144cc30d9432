import assert from 'node:assert/strict';
import { waitingOn } from '@triplicate/domain/approvals/approval';
import { orderForRequest } from '@triplicate/domain/purchasing/new-order';
import { trades } from '@triplicate/server/lists/tables';
import { findRequests } from '@triplicate/server/purchasing/requests/queries';
import { eq } from 'drizzle-orm';
import { detailOf } from '../../dev/fixtures/approvals.ts';
import { newOrder, orderLine } from '../../dev/fixtures/purchasing.ts';
import type { Turn } from '../world.ts';

const reason = 'Entered twice';

/** Done, or turned down because the module is off, the project closed or the record moved on. */
const EXPECTED_STATUSES = [200, 403, 409, 422];

interface Stored {
  id: string;
  projectId: string;
  round?: number;
}

async function pickStored({ world, dice }: Turn, table: string, condition: string) {
  const { rows } = await world.services.pool.query<Stored>(
    `select *, project_id as "projectId" from ${table}
     where company_id = $1 and ${condition} order by stamp`,
    [world.company.id],
  );

  const entered = ({ id }: Stored) =>
    world.ledger.entries.findIndex((work) => work.recordId === id);
  return dice.pick(rows.toSorted((one, other) => entered(one) - entered(other)));
}

async function post(
  { world }: Turn,
  path: string,
  body: unknown,
  user = world.admin,
): Promise<void> {
  const response = await user.request('POST', `/api/${path}`, body);
  const answer = `${path} answered ${response.status}: ${await response.text()}`;
  assert(EXPECTED_STATUSES.includes(response.status), answer);
}

/** All whom a form waits for approve it in the same instant, unless the office has moved them. */
export async function approveOnWeb(turn: Turn) {
  const { admin, people, moved } = turn.world;
  const form = await pickStored(turn, 'forms', `status = 'in_approval'`);
  if (!form) return;

  const { approvals } = await detailOf(form, admin);
  const decisions = people.map((person) => {
    const approval = !moved.has(person) && waitingOn(person.id, approvals);
    return (
      approval && post(turn, `approvals/${approval.id}/decision`, { decision: 'approved' }, person)
    );
  });
  await Promise.all(decisions);
}

export async function voidForm(turn: Turn) {
  const form = await pickStored(turn, 'forms', `status not in ('draft', 'void')`);
  if (form) await post(turn, `forms/${form.id}/void`, { reason });
}

export async function decideTimecard(turn: Turn) {
  const card = await pickStored(turn, 'timecards', `status = 'submitted'`);
  if (!card) return;

  const { id, round } = card;
  const decision = turn.dice.pick(['reject', 'reject', 'approve', 'void']);
  if (decision === 'approve') await post(turn, 'timecards/approve', { cards: [{ id, round }] });
  else await post(turn, `timecards/${id}/${decision}`, { round, reason });
}

export async function voidTicket(turn: Turn) {
  const ticket = await pickStored(turn, 'tickets', `status = 'submitted'`);
  if (ticket) await post(turn, `tickets/${ticket.id}/void`, { reason });
}

export async function priceTicket(turn: Turn) {
  const ticket = await pickStored(turn, 'tickets', `status = 'submitted'`);
  if (!ticket) return;

  await post(turn, 'change-orders', { projectId: ticket.projectId, ticketIds: [ticket.id] });
}

export async function voidChangeOrder(turn: Turn) {
  const order = await pickStored(turn, 'change_orders', `status <> 'void'`);
  if (order) await post(turn, `change-orders/${order.id}/void`, { reason });
}

export async function issueOrder(turn: Turn) {
  const { projectIds, lists } = turn.world;
  const lines = [orderLine(), orderLine({ qty: '3.3' })];

  const order = newOrder(turn.dice.pick(projectIds), lists.supplier.id, { lines });
  await post(turn, 'purchase-orders', order);
}

export async function orderRequest(turn: Turn) {
  const { services, lists } = turn.world;
  const picked = await pickStored(turn, 'material_requests', `status = 'submitted'`);
  if (!picked) return;

  const [request] = await findRequests(services.db, [picked.id], [picked.projectId]);
  assert(request);
  const blank = newOrder(request.projectId, lists.supplier.id);
  const order = orderForRequest(blank, request, () => lists.material);

  const lines = order.lines.slice(0, turn.dice.pick([2, 1]));
  await post(turn, 'purchase-orders', { ...order, lines });
}

export async function cancelRequest(turn: Turn) {
  const request = await pickStored(turn, 'material_requests', `status = 'submitted'`);
  if (request) await post(turn, `material-requests/${request.id}/cancel`, { reason });
}

export async function voidOrder(turn: Turn) {
  const order = await pickStored(turn, 'purchase_orders', `status <> 'void'`);
  if (order) await post(turn, `purchase-orders/${order.id}/void`, { reason });
}

export async function voidReceipt(turn: Turn) {
  const receipt = await pickStored(turn, 'receipts', 'void_reason is null');
  if (receipt) await post(turn, `purchase-orders/receipts/${receipt.id}/void`, { reason });
}

export async function changeRate({ world: { company, lists }, dice }: Turn) {
  const regularRate = dice.pick(['41.5', '60']);

  await company.write(({ tx, stamp }) =>
    tx.update(trades).set({ regularRate, stamp }).where(eq(trades.id, lists.trade.id)),
  );
}
