import type { Viewer } from '@triplicate/domain/auth/access';
import { changeOrderTitle } from '@triplicate/domain/tickets/change-orders/change-order';
import { isAbandoned, isStanding } from '@triplicate/domain/tickets/ticket';
import { and, eq } from 'drizzle-orm';
import { rosterOf } from '../approvals/roster.ts';
import type { Write } from '../company/write.ts';
import { addHistory } from '../history/record.ts';
import { found, refusal } from '../http/refusals.ts';
import { mailAuthor } from '../mail/recipients.ts';
import { withdrawLinks } from '../signatures/links.ts';
import { ticketEvent } from './announce.ts';
import { holdersOf } from './change-orders/queries.ts';
import { ticketsVisibleTo } from './queries.ts';
import { tickets } from './tables.ts';

export async function voidTicket(write: Write, viewer: Viewer, id: string, reason: string) {
  const { tx, companyId, stamp } = write;

  const [row] = await tx
    .select()
    .from(tickets)
    .where(and(eq(tickets.id, id), ticketsVisibleTo(viewer)));
  const ticket = found(row, 'ticket');
  const roster = await rosterOf(tx, companyId, ticket.projectId);
  if (!isStanding(ticket.status) && !isAbandoned(ticket, roster)) {
    throw refusal(409, 'Only a submitted ticket, or one whose author has left, can be voided.');
  }

  const [holder] = await holdersOf(tx, [id]);
  if (holder) {
    throw refusal(
      409,
      `${changeOrderTitle(holder)} holds this ticket. Take it out, or void the request, first.`,
    );
  }

  await tx
    .update(tickets)
    .set({ status: 'void', voidReason: reason, stamp })
    .where(eq(tickets.id, id));
  await withdrawLinks(write, id);
  await addHistory(write, [{ ...ticketEvent(ticket, viewer.user.name, 'voided'), detail: reason }]);
  if (ticket.createdBy !== viewer.user.id) await mailAuthor(write, ticket, 'ticketVoided');
}
