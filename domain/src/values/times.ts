import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

/** A time on the site's clock as HH:mm. It has no time zone, so it reads the same everywhere. */
export type ClockTime = string;

export const clockTimeSchema = z.iso.time({ precision: -1, error: 'Pick a time' });

export function localTimeOf(moment: Date): ClockTime {
  return lightFormat(moment, 'HH:mm');
}

/** A moment at which this device's clock shows that time, on a day when no clocks change. */
export function localMomentOf(time: ClockTime): Date {
  return parseISO(`2025-01-15T${time}`);
}

export function formatTime(time: ClockTime): string {
  return lightFormat(localMomentOf(time), 'h:mm a');
}
