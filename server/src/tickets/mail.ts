import { changeOrderTitle } from '@triplicate/domain/tickets/change-orders/change-order';
import { headlineOf, ticketTitle } from '@triplicate/domain/tickets/ticket';
import { formatMoney } from '@triplicate/domain/values/money';
import { recordIdOf, type Composer } from '../mail/letter.ts';
import { headed, officeUrlOf, projectFact } from '../mail/wording.ts';
import { getChangeOrderDetail } from './change-orders/queries.ts';
import { getTicketDetail } from './queries.ts';

const changeOrderAnswered: Composer = async ({ db, settings }, mail) => {
  const { order, project, company } = await getChangeOrderDetail(db, recordIdOf(mail));
  if (order.status === 'void') return null;

  return {
    ...headed(`${changeOrderTitle(order)} was ${order.status}`, { company, project }),
    paragraphs: [order.subject],
    facts: [
      projectFact(project),
      { label: 'Amount', value: formatMoney(order.total, company.currency) },
      { label: 'Answered by', value: order.answeredBy ?? '' },
      ...(order.declineReason ? [{ label: 'Reason', value: order.declineReason }] : []),
    ],
    button: {
      label: 'Open the request',
      url: officeUrlOf(settings, 'changeOrder', order.id),
    },
  };
};

const ticketVoided: Composer = async ({ db }, mail) => {
  const { ticket, project, company } = await getTicketDetail(db, recordIdOf(mail));

  return {
    ...headed(`${ticketTitle(ticket)} was voided`, { company, project }),
    paragraphs: ['The ticket stays on record, marked as void, and won’t be priced.'],
    facts: [
      { label: 'Reason', value: ticket.voidReason ?? '' },
      projectFact(project),
      { label: 'Work', value: headlineOf(ticket) },
    ],
  };
};

export const ticketMail = { changeOrderAnswered, ticketVoided };
