import * as z from 'zod';
import { MAX_LINES } from '../limits.ts';
import { formatQuantity, positiveQuantitySchema } from '../values/decimal.ts';
import { shortText } from '../values/text.ts';

/** A line's place on its request or order, from 1. Lines never change, so this names one for good. */
export const lineNumberSchema = z.int().min(1).max(MAX_LINES);

/** So much of one thing. */
export const goodsSchema = z.object({
  /** Null for something that is not on the list. */
  materialId: z.uuid().nullable(),
  name: shortText.min(1, 'Say what is needed'),
  unit: shortText,
  qty: z.string().trim().min(1, 'Enter a quantity').pipe(positiveQuantitySchema),
});
export type Goods = z.infer<typeof goodsSchema>;

export function linesSchema<Line extends z.ZodType>(line: Line) {
  return z
    .array(line)
    .min(1, 'Add at least one material')
    .max(MAX_LINES, `Use at most ${MAX_LINES} lines`);
}

export function numbered<Line>(lines: Line[]): (Line & { number: number })[] {
  return lines.map((line, index) => ({ ...line, number: index + 1 }));
}

type Described = Omit<Goods, 'materialId'>;

export function describeLine({ qty, unit, name }: Described): string {
  return `${formatQuantity(qty, unit)} ${name}`;
}

/** The first line, and how many follow it. */
export function summarizeLines([first, ...others]: Described[]): string {
  if (!first) return '';

  return others.length === 0
    ? describeLine(first)
    : `${describeLine(first)} and ${others.length} more`;
}
