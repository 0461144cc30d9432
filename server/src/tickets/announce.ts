import { ticketTitle, type Ticket } from '@triplicate/domain/tickets/ticket';
import type { Write } from '../company/write.ts';
import { addHistory } from '../history/record.ts';
import { getProject } from '../projects/queries.ts';
import { requestSignature } from '../signatures/links.ts';
import type { TicketRow } from './tables.ts';

type Named = Pick<Ticket, 'id' | 'projectId' | 'number' | 'reference'>;

/** The field reads a ticket's history, so no event names a change order request or its prices. */
export function ticketEvent(ticket: Named, actorName: string, action: string) {
  const { id: recordId, projectId } = ticket;
  return {
    kind: 'ticket' as const,
    recordId,
    projectId,
    actorName,
    action,
    title: ticketTitle(ticket),
  };
}

/** Tells the office's activity page, and emails the client the unsigned tickets that ask for it. */
export async function announceSubmitted(write: Write, projectId: string, submitted: TicketRow[]) {
  await addHistory(
    write,
    submitted.map((ticket) => ticketEvent(ticket, ticket.authorName, 'submitted')),
  );

  const { clientEmail: recipient } = await getProject(write.tx, projectId);
  if (recipient === '') return;

  for (const { id } of submitted.filter((ticket) => ticket.requestSignature && !ticket.signed)) {
    await requestSignature(write, { kind: 'ticket', recordId: id, projectId, recipient });
  }
}
