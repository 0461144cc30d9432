import { holdsOtherWork } from '@triplicate/domain/tickets/signed-work';
import { ticketSchema } from '@triplicate/domain/tickets/ticket';
import { putInOutbox } from '@/lib/sync/outbox';
import type { Replica } from '@/lib/sync/replica';
import { upsert } from '@/lib/sync/upsert';
import { changeTo } from './drafts';
import { findTicket } from './queries';
import { tickets, type LocalTicket } from './tables';

const ticketReplica: Replica = {
  kind: 'ticket',
  table: tickets,
  store: (tx, records) => upsert(tx, tickets, ticketSchema.array().parse(records)),

  recover(account, tx, lost, kept) {
    const mine = findTicket(tx, lost.recordId);
    if (!mine || !holdsOtherWork(mine, kept && ticketSchema.parse(kept))) return;

    // It keeps its reference, which the client may have noted or signed.
    const draft: LocalTicket = {
      ...mine,
      id: account.device.newId(),
      status: 'open',
      number: null,
      submittedAt: null,
      recovered: true,
    };
    upsert(tx, tickets, [draft]);
    putInOutbox(account, tx, changeTo(draft, 'save'), 'pending');
  },
};

export const ticketReplicas: Replica[] = [ticketReplica];
