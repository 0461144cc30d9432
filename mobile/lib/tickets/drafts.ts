import type { Intent } from '@triplicate/domain/sync/protocol';
import { referenceFrom } from '@triplicate/domain/tickets/reference';
import { writeUp } from '@triplicate/domain/tickets/submission';
import {
  mediaKeysOfTicket,
  NO_WORK,
  ticketContentSchema,
  ticketTitle,
  type Ticket,
  type TicketContent,
} from '@triplicate/domain/tickets/ticket';
import { localDateOf } from '@triplicate/domain/values/dates';
import { eq } from 'drizzle-orm';
import type { Account } from '@/lib/auth/account';
import { recordChange } from '@/lib/sync/outbox';
import { readViewer } from '@/lib/sync/state';
import { upsert } from '@/lib/sync/upsert';
import { tickets, type LocalTicket } from './tables';

export function changeTo(ticket: Ticket, intent: Intent) {
  return {
    kind: 'ticket' as const,
    recordId: ticket.id,
    projectId: ticket.projectId,
    title: ticketTitle(ticket),
    intent,
    content: ticketContentSchema.parse(ticket),
    mediaKeys: mediaKeysOfTicket(ticket),
  };
}

function write(account: Account, ticket: Ticket, intent: 'save' | 'submit'): Ticket {
  const written = { ...ticket, ...writeUp(ticket, intent) };
  recordChange(account, changeTo(written, intent), (tx) => upsert(tx, tickets, [written]));
  return written;
}

/** It is stored by its first save, so backing out of one leaves nothing and uses no number. */
export function startTicket(account: Account, projectId: string): LocalTicket {
  const { user } = readViewer(account.db);
  const id = account.device.newId();
  const now = account.device.now();

  const content = {
    ...NO_WORK,
    reference: referenceFrom(id),
    workDate: localDateOf(now),
    createdAt: now.toISOString(),
  };
  return {
    ...writeUp(content, 'save'),
    id,
    projectId,
    number: null,
    flags: [],
    voidReason: null,
    createdBy: user.id,
    authorName: user.name,
    submittedAt: null,
    recovered: false,
  };
}

export function saveTicket(
  account: Account,
  ticket: Ticket,
  entered: Partial<TicketContent>,
): Ticket {
  return write(account, { ...ticket, ...entered, submittedAt: null }, 'save');
}

/** The rates on its lines are now frozen. */
export function submitTicket(
  account: Account,
  ticket: Ticket,
  entered: Partial<TicketContent>,
): Ticket {
  const submittedAt = account.device.now().toISOString();
  return write(account, { ...ticket, ...entered, submittedAt }, 'submit');
}

/** The server is told too, so that the open ticket leaves the office and the team's devices. */
export function deleteTicket(account: Account, ticket: Ticket): void {
  recordChange(account, changeTo({ ...ticket, ...NO_WORK }, 'delete'), (tx) => {
    tx.delete(tickets).where(eq(tickets.id, ticket.id)).run();
  });
}
