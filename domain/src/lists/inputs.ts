import * as z from 'zod';
import { priceOrBlankSchema } from '../values/decimal.ts';
import { shortText, storable } from '../values/text.ts';
import { perSchema } from './entries.ts';

/** Typed and imported text gets one spelling, so that entries that look alike are alike. */
export function tidy(text: string): string {
  return storable(text).normalize().replace(/\s+/g, ' ').trim();
}

const entryText = shortText.overwrite(tidy);
const name = entryText.min(1, 'Enter a name');

export const employeeInputSchema = z.object({
  name,
  number: entryText,
  tradeId: z.uuid().nullable(),
});
export type EmployeeInput = z.infer<typeof employeeInputSchema>;

export const tradeInputSchema = z.object({
  name,
  regularRate: priceOrBlankSchema,
  overtimeRate: priceOrBlankSchema,
});
export type TradeInput = z.infer<typeof tradeInputSchema>;

export const materialInputSchema = z.object({
  name,
  code: entryText,
  unit: entryText,
  unitPrice: priceOrBlankSchema,
  per: perSchema,
  equipment: z.boolean(),
});
export type MaterialInput = z.infer<typeof materialInputSchema>;

/** Where a new entry goes. Neither changes afterwards. */
export const placeSchema = z.object({
  projectId: z.uuid().nullable().default(null),
  overridesId: z.uuid().nullable().default(null),
});
export type Place = z.infer<typeof placeSchema>;
