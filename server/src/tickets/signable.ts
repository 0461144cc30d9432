import { changeOrderDocument } from '@triplicate/domain/tickets/change-orders/document';
import { ticketDocument } from '@triplicate/domain/tickets/document';
import { TICKET_CONSENT } from '@triplicate/domain/tickets/signed-work';
import { isStanding } from '@triplicate/domain/tickets/ticket';
import { eq } from 'drizzle-orm';
import type { Signable } from '../signatures/signable.ts';
import { recordAnswer } from './change-orders/answer.ts';
import { getChangeOrderDetail } from './change-orders/queries.ts';
import { changeOrders } from './change-orders/tables.ts';
import { getTicketDetail } from './queries.ts';
import { tickets } from './tables.ts';

const ticketSignable: Signable = {
  kind: 'ticket',
  table: tickets,
  consent: TICKET_CONSENT,
  documentOf: async (db, id) => ticketDocument(await getTicketDetail(db, id)),
  async projectIfSignable(db, id) {
    const [ticket] = await db.select().from(tickets).where(eq(tickets.id, id));
    return ticket && isStanding(ticket.status) && !ticket.signatureId ? ticket.projectId : null;
  },
  async onSigned({ tx, stamp }, id) {
    await tx.update(tickets).set({ signed: true, stamp }).where(eq(tickets.id, id));
  },
};

const changeOrderSignable: Signable = {
  kind: 'changeOrder',
  table: changeOrders,
  consent: 'I accept this change order request for the amount shown, on behalf of the client.',
  documentOf: async (db, id) => changeOrderDocument(await getChangeOrderDetail(db, id)),
  async projectIfSignable(db, id) {
    const [order] = await db.select().from(changeOrders).where(eq(changeOrders.id, id));
    return order?.status === 'sent' ? order.projectId : null;
  },
  async onLinkSent({ tx, stamp }, id, sentTo) {
    await tx.update(changeOrders).set({ sentTo, stamp }).where(eq(changeOrders.id, id));
  },
  onSigned: (write, id, { signerName }) =>
    recordAnswer(write, id, { status: 'accepted', answeredBy: signerName }),
  onDeclined: (write, id, { name, reason }) =>
    recordAnswer(write, id, { status: 'declined', answeredBy: name, declineReason: reason }),
};

export const ticketSignables: Signable[] = [ticketSignable, changeOrderSignable];
