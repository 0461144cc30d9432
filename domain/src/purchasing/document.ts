import type { Company } from '../company/company.ts';
import { letterheadOf, type Block, type PrintedDocument } from '../documents/document.ts';
import { formatUnitPrice } from '../lists/prices.ts';
import { projectTitle, type Project } from '../projects/project.ts';
import { formatDate, formatInstant } from '../values/dates.ts';
import { formatQuantity } from '../values/decimal.ts';
import { formatMoney } from '../values/money.ts';
import { orderBadges, type PurchaseOrder } from './order.ts';
import { amountOf, printedTotals } from './totals.ts';

function linesBlock({ lines }: PurchaseOrder, currency: string): Block {
  return {
    type: 'table',
    label: 'Materials',
    columns: [
      { label: 'Description', share: 3 },
      { label: 'Code' },
      { label: 'Quantity', numeric: true, share: 1.1 },
      { label: 'Price', numeric: true, share: 1.9 },
      { label: 'Amount', numeric: true, share: 1.3 },
    ],
    rows: lines.map((line) => [
      `${line.number}. ${line.name}`,
      line.code,
      formatQuantity(line.qty, line.unit),
      formatUnitPrice(line, currency),
      formatMoney(amountOf(line), currency),
    ]),
  };
}

/** The order as its supplier reads it, which says nothing of what has been received. */
export function orderDocument(
  order: PurchaseOrder,
  project: Pick<Project, 'name' | 'number'>,
  company: Company,
): PrintedDocument {
  const note: Block[] = order.note ? [{ type: 'answer', label: 'Note', text: order.note }] : [];

  return {
    company: letterheadOf(company),
    title: `Purchase order ${order.number}`,
    status: order.status === 'void' ? orderBadges.void : null,
    facts: [
      { label: 'Supplier', text: `${order.supplierName}\n${order.supplierContact}`.trim() },
      { label: 'Deliver to', text: order.deliverTo },
      { label: 'Buyer', text: `${order.buyerName}\n${order.buyerEmail}` },
      { label: 'Project', text: projectTitle(project) },
      { label: 'Issued', text: formatInstant(order.issuedAt, company.timeZone) },
      ...(order.neededBy ? [{ label: 'Needed by', text: formatDate(order.neededBy) }] : []),
    ],
    blocks: [
      linesBlock(order, company.currency),
      { type: 'totals', lines: printedTotals(order, company.currency) },
      ...note,
    ],
  };
}
