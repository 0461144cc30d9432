import Big from 'big.js';
import type { Decimal } from '../../values/decimal.ts';
import type { DecimalMark } from './fields.ts';

const CURRENCY = /(?:\b(?:US|CA|AU|NZ|C|A|R))?\$|[€£¥₹]|USD|CAD|AUD|NZD|MXN|EUR|GBP|CHF/gi;
const PER_HOUR_OR_EACH = /(?:\/|per)? ?(?:hour|hr|h|each|ea)\.?$/i;

const SPELLINGS: Record<DecimalMark, RegExp> = {
  point: /^(-?) ?(\d*|[1-9]\d{0,2}(?:[,' ’]\d{3})+)(?:\.(\d*))?(e[+-]?\d{1,2})?$/i,
  comma: /^(-?) ?(\d*|[1-9]\d{0,2}(?:[.' ’]\d{3})+)(?:,(\d*))?(e[+-]?\d{1,2})?$/i,
};

/** What a price is if its file uses a decimal point, and if it uses a decimal comma. */
export type Readings = Record<DecimalMark, Decimal | null>;

function readWith(mark: DecimalMark, text: string): Decimal | null {
  const [, sign, whole = '', fraction = '', exponent = ''] = SPELLINGS[mark].exec(text) ?? [];
  if (whole + fraction === '') return null;

  return Big(`${sign}0${whole.replace(/\D/g, '')}.${fraction}0${exponent}`).toFixed();
}

export function readingsOf(text: string): Readings {
  const plain = text.normalize('NFKC').replace(CURRENCY, '').replace(PER_HOUR_OR_EACH, '').trim();
  return { point: readWith('point', plain), comma: readWith('comma', plain) };
}

export function readsTwoWays({ point, comma }: Readings): boolean {
  return point !== null && comma !== null && point !== comma;
}

/** The mark that a file's other prices give away, as 88,40 does. None if they disagree. */
export function markShownBy(prices: Readings[]): DecimalMark | undefined {
  const showsPoint = prices.some(({ point, comma }) => point !== null && comma === null);
  const showsComma = prices.some(({ point, comma }) => point === null && comma !== null);

  if (showsPoint === showsComma) return undefined;
  return showsPoint ? 'point' : 'comma';
}
