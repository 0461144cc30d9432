import Big from 'big.js';
import type { LabelledText } from '../../documents/document.ts';
import { readDecimal } from '../../values/decimal.ts';
import { formatMoney } from '../../values/money.ts';
import { countOf } from '../../values/text.ts';
import { costLinesOf, costsOf, formatCost, type CostLine } from '../costs.ts';
import { counted } from '../lines.ts';
import type { Ticket } from '../ticket.ts';
import type { AddedLine, ChangeOrderContent } from './change-order.ts';
import { applyMarkups, type AppliedMarkup } from './markups.ts';

/** The only lines of a ticket that the office may price. The others keep their frozen rates. */
export function unpricedKeysOf(ticket: Ticket): string[] {
  return costLinesOf(ticket)
    .filter((line) => line.unitPrice === null)
    .map((line) => line.key);
}

function priceTicket(ticket: Ticket, prices: Record<string, string | null>) {
  const lines = costLinesOf(ticket).map((line) => ({
    ...line,
    unitPrice: line.unitPrice ?? readDecimal(prices[line.key] ?? ''),
  }));

  return { ticket, lines, costs: costsOf(lines) };
}
export type PricedTicket = ReturnType<typeof priceTicket>;

function addedCostLine({ credit, ...line }: AddedLine, position: number): CostLine {
  const price = readDecimal(line.unitPrice ?? '');

  return {
    ...line,
    key: `added-${position}`,
    quantity: counted(line.quantity),
    unitPrice: credit && price ? Big(price).neg().toFixed() : price,
    per: 1,
  };
}

/** Every figure of a request. It also reads numbers as typed, for the editor's running total. */
export function pricingOf(
  content: Pick<ChangeOrderContent, 'tickets' | 'lines' | 'markups'>,
  tickets: Ticket[],
) {
  const priced = content.tickets.flatMap(({ ticketId, prices }) => {
    const ticket = tickets.find(({ id }) => id === ticketId);
    return ticket ? priceTicket(ticket, prices) : [];
  });
  const added = content.lines.map(addedCostLine);
  const costs = costsOf([...priced.flatMap(({ lines }) => lines), ...added]);

  return { tickets: priced, added, costs, ...applyMarkups(costs, content.markups) };
}
export type Pricing = ReturnType<typeof pricingOf>;

/** The status of a ticket while a live request holds it. */
export function statusInRequest({ costs }: PricedTicket): 'submitted' | 'priced' {
  return costs.unpricedLines === 0 ? 'priced' : 'submitted';
}

/** Why a request can't be sent yet, or null if it can. */
export function unpricedProblem({ unpricedLines }: { unpricedLines: number }): string | null {
  if (unpricedLines === 0) return null;
  return `Price ${countOf(unpricedLines, 'more line')} before you send this request.`;
}

function markupLabel({ name, percent, base, baseAmount }: AppliedMarkup, currency: string): string {
  const amount = formatMoney(baseAmount, currency);
  return `${name}, ${percent}% of ${base === 'subtotal' ? amount : `${amount} ${base}`}`;
}

/** The subtotal, each markup and the total. */
export function pricingTotals(
  { costs, markups, total }: Pricing,
  currency: string,
): LabelledText[] {
  return [
    { label: 'Subtotal', text: formatCost(costs.total, costs.unpricedLines, currency) },
    ...markups.map((markup) => ({
      label: markupLabel(markup, currency),
      text: formatMoney(markup.amount, currency),
    })),
    { label: 'Total', text: formatCost(total, costs.unpricedLines, currency) },
  ];
}
