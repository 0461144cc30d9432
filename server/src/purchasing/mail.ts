import { describeLine } from '@triplicate/domain/purchasing/lines';
import type { PurchaseOrder } from '@triplicate/domain/purchasing/order';
import { orderDocument } from '@triplicate/domain/purchasing/document';
import { requestTitle } from '@triplicate/domain/purchasing/request';
import { orderTotals } from '@triplicate/domain/purchasing/totals';
import { formatDate } from '@triplicate/domain/values/dates';
import { formatMoney } from '@triplicate/domain/values/money';
import { pdfAttachment } from '../documents/pdf.ts';
import { recordIdOf, type Composer } from '../mail/letter.ts';
import { originOf } from '../mail/origin.ts';
import { headed, officeUrlOf, projectFact } from '../mail/wording.ts';
import { getOrder } from './orders/queries.ts';
import { getRequest } from './requests/queries.ts';

function whomToAsk({ buyerName, buyerEmail }: PurchaseOrder): string {
  return `Send any questions to ${buyerName} at ${buyerEmail}.`;
}

const materialRequested: Composer = async ({ db, settings }, mail) => {
  const { company, project } = await originOf(db, mail);
  const request = await getRequest(db, recordIdOf(mail));

  return {
    subject: `${requestTitle(request)}, needed by ${formatDate(request.neededBy)} · ${project.name}`,
    sender: company.name,
    heading: `${request.authorName} needs material`,
    paragraphs: request.note ? [request.note] : [],
    facts: [
      projectFact(project),
      { label: 'Needed by', value: formatDate(request.neededBy) },
      { label: 'Materials', value: request.lines.map(describeLine).join('\n') },
    ],
    button: {
      label: 'Open the request',
      url: officeUrlOf(settings, 'materialRequest', request.id),
    },
  };
};

const requestCancelled: Composer = async ({ db }, mail) => {
  const { company, project } = await originOf(db, mail);
  const request = await getRequest(db, recordIdOf(mail));
  const givenUp = request.lines.filter((line) => line.orderId === null);

  return {
    ...headed(`${requestTitle(request)} was cancelled`, { company, project }),
    paragraphs: request.cancelReason ? [request.cancelReason] : [],
    facts: [
      projectFact(project),
      { label: 'Not ordered', value: givenUp.map(describeLine).join('\n') },
    ],
  };
};

const orderIssued: Composer = async (services, mail) => {
  const { company, project } = await originOf(services.db, mail);
  const order = await getOrder(services.db, recordIdOf(mail));
  if (order.status === 'void') return null;

  return {
    subject: `Purchase order ${order.number} from ${company.name}`,
    sender: company.name,
    replyTo: order.buyerEmail,
    heading: `Purchase order ${order.number}`,
    paragraphs: [
      `Our order is attached. Please put ${order.number} on the delivery ticket and the invoice.`,
      whomToAsk(order),
    ],
    facts: [
      { label: 'Deliver to', value: order.deliverTo },
      ...(order.neededBy ? [{ label: 'Needed by', value: formatDate(order.neededBy) }] : []),
      { label: 'Total', value: formatMoney(orderTotals(order).total, company.currency) },
    ],
    attachments: [await pdfAttachment(services, orderDocument(order, project, company))],
  };
};

/** The reason is the company's own business, and is left out. */
const orderVoided: Composer = async ({ db }, mail) => {
  const { company, project } = await originOf(db, mail);
  const order = await getOrder(db, recordIdOf(mail));

  return {
    subject: `Purchase order ${order.number} from ${company.name} is cancelled`,
    sender: company.name,
    replyTo: order.buyerEmail,
    heading: `${order.number} is cancelled`,
    paragraphs: [`Please deliver nothing more to ${project.name} on this order.`, whomToAsk(order)],
  };
};

const voidOrderDelivered: Composer = async ({ db, settings }, mail) => {
  const { company, project } = await originOf(db, mail);
  const order = await getOrder(db, recordIdOf(mail));

  return {
    ...headed(`A delivery was received on void ${order.number}`, { company, project }),
    paragraphs: [
      `The site took goods from ${order.supplierName}. The receipt is kept with the PO, and counts in no cost. Return the goods, or issue a new PO for them.`,
    ],
    button: {
      label: 'Open the PO',
      url: officeUrlOf(settings, 'purchaseOrder', order.id),
    },
  };
};

export const purchasingMail = {
  materialRequested,
  requestCancelled,
  orderIssued,
  orderVoided,
  voidOrderDelivered,
};
