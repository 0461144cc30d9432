import Big from 'big.js';
import { sum, type Decimal } from './decimal.ts';

/** Each line is rounded half up to the cent, so printed lines add up to the printed total. */
export function lineAmount(quantity: Decimal, price: Decimal, per = 1): Decimal {
  return Big(quantity).times(price).div(per).round(2, Big.roundHalfUp).toFixed(2);
}

export function totalAmount(amounts: Decimal[]): Decimal {
  return Big(sum(amounts)).toFixed(2);
}

const formats = new Map<string, Intl.NumberFormat>();

/** Prints an amount, or a unit price with up to four decimals. A missing price is never 0. */
export function formatMoney(amount: Decimal | null, currency: string): string {
  if (amount === null) return 'unpriced';

  const format =
    formats.get(currency) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 4,
    });
  formats.set(currency, format);

  return format.format(Number(amount));
}
