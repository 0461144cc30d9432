import type { Company } from '../../company/company.ts';
import {
  letterheadOf,
  signatureBlocks,
  type Block,
  type PrintedDocument,
} from '../../documents/document.ts';
import { formatUnitPrice } from '../../lists/prices.ts';
import type { Project } from '../../projects/project.ts';
import { dateIn, formatDate } from '../../values/dates.ts';
import { formatQuantity } from '../../values/decimal.ts';
import { formatMoney } from '../../values/money.ts';
import { countOf } from '../../values/text.ts';
import { amountOf, costsOf, costTypeLabels, formatCost, type CostLine } from '../costs.ts';
import { projectFacts, ticketBlocks, ticketFacts, type PrintedSignature } from '../document.ts';
import { headlineOf, ticketTitle, type Ticket } from '../ticket.ts';
import {
  changeOrderBadges,
  changeOrderTitle,
  type ChangeOrder,
  type ChangeOrderContent,
} from './change-order.ts';
import { pricingOf, pricingTotals, type Pricing } from './pricing.ts';

export const ADDED_LINES = 'Added lines and credits';

interface ChangeOrderDetail {
  order: ChangeOrder;
  content: ChangeOrderContent;
  tickets: Ticket[];
  company: Company;
  project: Project;
  /** The request's own, and those of its tickets. */
  signatures: (PrintedSignature & { recordId: string })[];
}

function summaryTable({ tickets, added }: Pricing, currency: string): Block {
  function totalOf(lines: CostLine[]) {
    const { total, unpricedLines } = costsOf(lines);
    return formatCost(total, unpricedLines, currency);
  }

  const rows = tickets.map(({ ticket, lines }) => [
    ticketTitle(ticket),
    headlineOf(ticket),
    formatDate(ticket.workDate),
    totalOf(lines),
  ]);
  if (added.length > 0) {
    rows.push([ADDED_LINES, 'As listed in the cost breakdown', '', totalOf(added)]);
  }

  const columns = [
    { label: 'Item', share: 1.9 },
    { label: 'Work', share: 2.8 },
    { label: 'Work date', share: 1.5 },
    { label: 'Amount', numeric: true, share: 1.2 },
  ];
  return { type: 'table', label: 'Summary', columns, rows };
}

function coverBlocks(
  { order, content, company, signatures }: ChangeOrderDetail,
  pricing: Pricing,
): Block[] {
  const answers = [
    { label: 'Notes', text: content.notes },
    { label: `Declined by ${order.answeredBy}`, text: order.declineReason ?? '' },
  ].filter(({ text }) => text !== '');
  const acceptance = signatures.filter(({ recordId }) => recordId === order.id);

  return [
    ...answers.map((answer): Block => ({ type: 'answer', ...answer })),
    summaryTable(pricing, company.currency),
    { type: 'totals', lines: pricingTotals(pricing, company.currency) },
    ...signatureBlocks('Accepted by', acceptance, company.timeZone),
  ];
}

function costTable(label: string, lines: CostLine[], currency: string): Block {
  const columns = [
    { label: 'Description', share: 3.2 },
    { label: 'Type' },
    { label: 'Quantity', numeric: true },
    { label: 'Rate', numeric: true, share: 1.7 },
    { label: 'Amount', numeric: true, share: 1.2 },
  ];
  const rows = lines.map((line) => [
    line.description,
    costTypeLabels[line.type],
    formatQuantity(line.quantity, line.unit),
    formatUnitPrice(line, currency),
    formatMoney(amountOf(line), currency),
  ]);

  return { type: 'table', label, columns, rows };
}

function breakdownBlocks(pricing: Pricing, currency: string): Block[] {
  return [
    { type: 'pageBreak' },
    { type: 'heading', text: 'Cost breakdown' },
    ...pricing.tickets.map(({ ticket, lines }) =>
      costTable(`${ticketTitle(ticket)} · ${formatDate(ticket.workDate)}`, lines, currency),
    ),
    ...(pricing.added.length > 0 ? [costTable(ADDED_LINES, pricing.added, currency)] : []),
    { type: 'totals', lines: pricingTotals(pricing, currency) },
  ];
}

function backupBlocks({ company, signatures }: ChangeOrderDetail, ticket: Ticket): Block[] {
  const facts = ticketFacts(ticket);
  const own = signatures.filter(({ recordId }) => recordId === ticket.id);

  return [
    { type: 'pageBreak' },
    { type: 'heading', text: ticketTitle(ticket) },
    {
      type: 'table',
      label: 'Details',
      columns: facts.map(({ label }) => ({ label })),
      rows: [facts.map(({ text }) => text)],
    },
    ...ticketBlocks(ticket, own, company.timeZone),
  ];
}

/** A cover, the cost breakdown, then each ticket as the client signed it, with its photos. */
export function changeOrderDocument(detail: ChangeOrderDetail): PrintedDocument {
  const { order, content, tickets, company, project } = detail;
  const pricing = pricingOf(content, tickets);
  const date = dateIn(company.timeZone, new Date(order.sentAt ?? order.createdAt));

  return {
    company: letterheadOf(company),
    title: changeOrderTitle(order),
    status: order.status === 'sent' ? null : changeOrderBadges[order.status],
    facts: [
      ...projectFacts(project),
      { label: 'Date', text: formatDate(date) },
      { label: 'Subject', text: content.subject },
      { label: 'Prepared by', text: order.authorName },
      { label: 'Enclosed', text: countOf(tickets.length, 'T&M ticket') },
    ],
    blocks: [
      ...coverBlocks(detail, pricing),
      ...breakdownBlocks(pricing, company.currency),
      ...pricing.tickets.flatMap(({ ticket }) => backupBlocks(detail, ticket)),
    ],
  };
}
