import * as z from 'zod';
import { decimalSchema, type Decimal } from '../../values/decimal.ts';
import { lineAmount, totalAmount } from '../../values/money.ts';
import { shortText } from '../../values/text.ts';
import { costTypeLabels, type Costs } from '../costs.ts';
import { counted } from '../lines.ts';

export const MAX_MARKUPS = 20;

export const markupBases = ['labour', 'material', 'equipment', 'subtotal'] as const;

export const markupBaseLabels = { ...costTypeLabels, subtotal: 'Running subtotal' };

const markupSchema = z.object({
  name: shortText.min(1, 'Name the markup'),
  percent: decimalSchema({ decimals: 4, min: 0, max: 1000 }),
  base: z.enum(markupBases),
});
export type Markup = z.infer<typeof markupSchema>;

export const markupsSchema = z
  .array(markupSchema)
  .max(MAX_MARKUPS, `Use at most ${MAX_MARKUPS} markups`);

export interface AppliedMarkup extends Markup {
  baseAmount: Decimal;
  amount: Decimal;
}

/** In order: the running subtotal holds every line, and each markup that came before. */
export function applyMarkups(costs: Costs, markups: Markup[]) {
  const applied: AppliedMarkup[] = [];
  let subtotal = costs.total;

  for (const markup of markups) {
    const percent = counted(markup.percent);
    const baseAmount = markup.base === 'subtotal' ? subtotal : costs[markup.base];
    const amount = lineAmount(baseAmount, percent, 100);

    applied.push({ ...markup, percent, baseAmount, amount });
    subtotal = totalAmount([subtotal, amount]);
  }

  return { markups: applied, total: subtotal };
}
