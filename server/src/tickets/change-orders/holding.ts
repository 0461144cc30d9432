import {
  changeOrderTitle,
  type ChangeOrderContent,
} from '@triplicate/domain/tickets/change-orders/change-order';
import { unpricedKeysOf } from '@triplicate/domain/tickets/change-orders/pricing';
import { isStanding, ticketTitle, type Ticket } from '@triplicate/domain/tickets/ticket';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Write } from '../../company/write.ts';
import type { Database } from '../../database/connect.ts';
import { addHistory } from '../../history/record.ts';
import { refusal } from '../../http/refusals.ts';
import { ticketEvent } from '../announce.ts';
import { findTickets } from '../queries.ts';
import { tickets } from '../tables.ts';
import { holdersOf } from './queries.ts';
import { changeOrderTickets } from './tables.ts';

const ACTIONS = { priced: 'priced', submitted: 'reopened the pricing of' };

/** The tickets that a request wants, if each is submitted, on its project and in no live request. */
export async function getFreeTickets(
  tx: Database,
  projectId: string,
  wanted: ChangeOrderContent['tickets'],
): Promise<Ticket[]> {
  const ids = wanted.map(({ ticketId }) => ticketId);
  if (new Set(ids).size < ids.length) throw refusal(422, 'A ticket is in this request twice.');

  const stored = await findTickets(tx, ids, eq(tickets.projectId, projectId));
  const holders = await holdersOf(tx, ids);

  return wanted.map(({ ticketId, prices }) => {
    const ticket = stored.find(({ id }) => id === ticketId);
    if (!ticket) throw refusal(422, 'A request can only hold tickets of its own project.');

    const title = ticketTitle(ticket);
    if (!isStanding(ticket.status)) {
      throw refusal(409, `${title} is ${ticket.status}, so it can’t be priced.`);
    }

    const holder = holders.find((one) => one.ticketId === ticketId);
    if (holder) throw refusal(409, `${changeOrderTitle(holder)} already holds ${title}.`);

    const unpriced = unpricedKeysOf(ticket);
    if (Object.keys(prices).some((key) => !unpriced.includes(key))) {
      throw refusal(422, `The rates of ${title} are frozen. Add a line or a credit instead.`);
    }

    return ticket;
  });
}

/** Ends a request's hold on its tickets, and gives their ids. */
export async function releaseTickets(tx: Database, changeOrderId: string): Promise<string[]> {
  const released = await tx
    .update(changeOrderTickets)
    .set({ live: false })
    .where(
      and(eq(changeOrderTickets.changeOrderId, changeOrderId), eq(changeOrderTickets.live, true)),
    )
    .returning();

  return released.map(({ ticketId }) => ticketId);
}

export async function markTickets(
  write: Write,
  actorName: string,
  ids: string[],
  status: keyof typeof ACTIONS,
) {
  if (ids.length === 0) return;

  const changed = await write.tx
    .update(tickets)
    .set({ status, stamp: write.stamp })
    .where(and(inArray(tickets.id, ids), ne(tickets.status, status)))
    .returning();

  await addHistory(
    write,
    changed.map((ticket) => ticketEvent(ticket, actorName, ACTIONS[status])),
  );
}
