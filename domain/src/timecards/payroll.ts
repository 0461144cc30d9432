import * as z from 'zod';
import { calendarDateSchema } from '../values/dates.ts';

export const payPeriodSchema = z
  .object({ from: calendarDateSchema, to: calendarDateSchema, projectId: z.uuid().optional() })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The last day can’t be before the first',
  });
export type PayPeriod = z.infer<typeof payPeriodSchema>;

/** Hours that were exported before are left out unless asked for, so that nobody is paid twice. */
export const exportRequestSchema = payPeriodSchema.safeExtend({
  includeExported: z.boolean().default(false),
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;
