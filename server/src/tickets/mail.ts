import { officePathOf } from '@triplicate/domain/history/history';
import { changeOrderTitle } from '@triplicate/domain/tickets/change-orders/change-order';
import { formatMoney } from '@triplicate/domain/values/money';
import { recordIdOf, type Composer } from '../mail/letter.ts';
import { getChangeOrderDetail } from './change-orders/queries.ts';

const changeOrderAnswered: Composer = async ({ db, settings }, mail) => {
  const { order, project, company } = await getChangeOrderDetail(db, recordIdOf(mail));
  if (order.status === 'void') return null;

  const heading = `${changeOrderTitle(order)} was ${order.status}`;

  return {
    subject: `${heading} · ${project.name}`,
    sender: company.name,
    heading,
    paragraphs: [order.subject],
    facts: [
      { label: 'Project', value: `${project.name} (${project.number})` },
      { label: 'Amount', value: formatMoney(order.total, company.currency) },
      { label: 'Answered by', value: order.answeredBy ?? '' },
      ...(order.declineReason ? [{ label: 'Reason', value: order.declineReason }] : []),
    ],
    button: {
      label: 'Open the request',
      url: settings.PUBLIC_URL + officePathOf('changeOrder', order.id),
    },
  };
};

export const ticketMail = { changeOrderAnswered };
