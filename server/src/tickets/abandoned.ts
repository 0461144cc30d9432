import type { Viewer } from '@triplicate/domain/auth/access';
import type { Flag } from '@triplicate/domain/history/flags';
import { ratesDiffer } from '@triplicate/domain/tickets/rates';
import { completeTicketSchema } from '@triplicate/domain/tickets/submission';
import { isAbandoned } from '@triplicate/domain/tickets/ticket';
import { eq } from 'drizzle-orm';
import { rosterOf } from '../approvals/roster.ts';
import type { Write } from '../company/write.ts';
import { addHistory } from '../history/record.ts';
import { found, refusal } from '../http/refusals.ts';
import { messageOf } from '../http/validate.ts';
import { ticketEvent } from './announce.ts';
import { replaceLines } from './lines.ts';
import { priceListFor } from './price-list.ts';
import { findTickets, ticketsVisibleTo } from './queries.ts';
import { tickets } from './tables.ts';

/** Submits a ticket as its author left it, so that the work can still be billed. */
export async function submitAbandoned(write: Write, viewer: Viewer, id: string): Promise<void> {
  const { tx, companyId, stamp, now } = write;

  const [visible] = await findTickets(tx, [id], ticketsVisibleTo(viewer));
  const ticket = found(visible, 'ticket');
  if (!isAbandoned(ticket, await rosterOf(tx, companyId, ticket.projectId))) {
    throw refusal(409, 'The office can submit only an open ticket whose author has left.');
  }

  const { data: content, error } = completeTicketSchema.safeParse(ticket);
  if (!content) {
    throw refusal(
      422,
      `This ticket is unfinished (“${messageOf(error)}”). Void it, and have the work written up again.`,
    );
  }

  const list = await priceListFor(tx, { companyId, projectId: ticket.projectId }, [content]);
  const flags: Flag[] = ratesDiffer(content, list) ? ['ratesDiffer'] : [];

  await tx
    .update(tickets)
    .set({ status: 'submitted', submittedAt: now, flags, stamp })
    .where(eq(tickets.id, id));
  await replaceLines(tx, [{ ...content, id }]);
  await addHistory(write, [
    {
      ...ticketEvent(ticket, viewer.user.name, 'submitted'),
      detail: `${ticket.authorName} had left it open`,
    },
  ]);
}
