import Big from 'big.js';
import * as z from 'zod';

/** Money, hours and quantities are exact decimal strings, such as "7.5". */
export type Decimal = string;

const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_IN_THOUSANDS = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const THOUSANDS_OR_DECIMALS = /^-?[1-9]\d{0,2},\d{3}$/;
const LARGEST = 999_999_999;

/** Reads a number as a keypad types it, with a decimal point or comma. Null if it isn't one. */
export function readDecimal(typed: string): Decimal | null {
  const text = typed.trim();

  if (THOUSANDS_OR_DECIMALS.test(text)) return null;
  if (GROUPED_IN_THOUSANDS.test(text)) return Big(text.replaceAll(',', '')).toFixed();
  if (PLAIN.test(text)) return Big(text.replace(',', '.')).toFixed();
  return null;
}

interface DecimalRules {
  decimals: number;
  min?: number;
  max?: number;
}

function problemWith(typed: string, { decimals, min = -LARGEST, max = LARGEST }: DecimalRules) {
  if (THOUSANDS_OR_DECIMALS.test(typed)) {
    return `Enter ${typed.replace(',', '')} or ${typed.replace(',', '.')}`;
  }

  const read = readDecimal(typed);
  if (read === null) return 'Enter a number';

  const number = Big(read);
  if (number.lt(min)) return `Enter ${min} or more`;
  if (number.gt(max)) return `Enter ${max} or less`;
  if (!number.round(decimals).eq(number)) return `Use at most ${decimals} decimals`;
  return null;
}

export function decimalSchema(rules: DecimalRules) {
  return z
    .string()
    .trim()
    .max(30, { error: 'Enter a number', abort: true })
    .superRefine((typed, context) => {
      const problem = problemWith(typed, rules);
      if (problem) context.addIssue({ code: 'custom', message: problem, continue: false });
    })
    .overwrite((typed) => readDecimal(typed) ?? typed);
}

export const moneySchema = decimalSchema({ decimals: 2, min: 0 });
export const unitPriceSchema = decimalSchema({ decimals: 4, min: 0 });
export const quantitySchema = decimalSchema({ decimals: 4, min: 0 });
export const hoursSchema = decimalSchema({ decimals: 2, min: 0, max: 24 });

export const positiveQuantitySchema = quantitySchema.refine(
  (quantity) => Big(quantity).gt(0),
  'Enter more than 0',
);

/** Left empty, it is "unpriced". */
export const priceOrBlankSchema = z
  .string()
  .nullable()
  .transform((typed) => typed?.trim() || null)
  .pipe(unitPriceSchema.nullable());

export const zeroIfBlank = z.string().overwrite((typed) => typed.trim() || '0');

export function sum(numbers: Decimal[]): Decimal {
  return numbers.reduce((total, number) => total.plus(number), Big(0)).toFixed();
}

const quantityFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 4 });

/** Such as "2,500 ft". */
export function formatQuantity(quantity: Decimal, unit: string): string {
  return `${quantityFormat.format(Number(quantity))} ${unit}`.trim();
}
