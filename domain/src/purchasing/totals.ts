import type { LabelledText } from '../documents/document.ts';
import { readDecimal, type Decimal } from '../values/decimal.ts';
import { formatMoney, lineAmount, totalAmount } from '../values/money.ts';
import { countOf } from '../values/text.ts';
import type { OrderLine } from './order.ts';

const PERCENT = 100;

type PricedLine = Pick<OrderLine, 'qty' | 'unitPrice' | 'per'>;

/** An issued order, or one that is still being typed. */
export interface Priced {
  lines: PricedLine[];
  taxRate: string;
  freight: string;
}

/** Null while the quantity or the price is missing. */
export function amountOf(line: PricedLine): Decimal | null {
  const qty = readDecimal(line.qty);
  const unitPrice = readDecimal(line.unitPrice);

  return qty === null || unitPrice === null ? null : lineAmount(qty, unitPrice, line.per);
}

export function subtotalOf(lines: PricedLine[]): Decimal {
  return totalAmount(lines.flatMap((line) => amountOf(line) ?? []));
}

/** Tax is on the lines, and not on the freight. */
export function orderTotals(order: Priced) {
  const subtotal = subtotalOf(order.lines);
  const taxRate = readDecimal(order.taxRate) ?? '0';
  const tax = lineAmount(subtotal, taxRate, PERCENT);
  const freight = readDecimal(order.freight) ?? '0';

  return { subtotal, taxRate, tax, freight, total: totalAmount([subtotal, tax, freight]) };
}

export function printedTotals(order: Priced, currency: string): LabelledText[] {
  const { subtotal, taxRate, tax, freight, total } = orderTotals(order);
  const unpriced = order.lines.filter((line) => amountOf(line) === null).length;
  const leftOut = unpriced > 0 ? `, without ${countOf(unpriced, 'unpriced line')}` : '';

  return [
    { label: `Subtotal${leftOut}`, text: formatMoney(subtotal, currency) },
    { label: `Tax (${taxRate}%)`, text: formatMoney(tax, currency) },
    { label: 'Freight', text: formatMoney(freight, currency) },
    { label: 'Total', text: formatMoney(total, currency) },
  ];
}
