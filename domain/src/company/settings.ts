import * as z from 'zod';
import { shortText } from '../values/text.ts';
import { companySchema, type Company } from './company.ts';

/** A place's name. An offset such as +05:00 would not follow the clocks when they change. */
function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return /^[A-Z]/.test(timeZone);
  } catch {
    return false;
  }
}

export const companySettingsSchema = companySchema.omit({ id: true }).extend({
  name: shortText.min(1, 'Enter the company’s name'),
  address: shortText,
  timeZone: z.string().refine(isTimeZone, 'Pick a time zone'),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Pick a currency'),
});
export type CompanySettings = z.infer<typeof companySettingsSchema>;

/** A new company has no address and keeps UTC, until its admin says where it is. */
export function isLocated({ address, timeZone }: Company): boolean {
  return address !== '' || timeZone !== 'UTC';
}
