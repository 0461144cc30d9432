import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

/** A day as YYYY-MM-DD. It has no time zone, so it reads the same everywhere. */
export type CalendarDate = string;

/** The year 0000 is good ISO 8601, but PostgreSQL refuses it. */
const hasRealYear = (text: string) => !text.startsWith('0');

export const calendarDateSchema = z.iso.date('Pick a date').refine(hasRealYear, 'Pick a date');
export const instantSchema = z.iso.datetime().refine(hasRealYear);

/** The day that this device's own calendar shows at that moment. */
export function localDateOf(moment: Date): CalendarDate {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** Noon, because midnight doesn't exist on some days that clocks change. */
export function localNoonOf(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

const dateFormat = new Intl.DateTimeFormat('en-US', {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  year: 'numeric',
  timeZone: 'UTC',
});

export function formatDate(date: CalendarDate): string {
  return dateFormat.format(new Date(`${date}T12:00:00Z`));
}

const instantFormats = new Map<string, Intl.DateTimeFormat>();

export function formatInstant(instant: string, timeZone: string): string {
  const format =
    instantFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      month: 'short',
      day: 'numeric',
      year: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
    });
  instantFormats.set(timeZone, format);

  return format.format(new Date(instant));
}

/** The day that it is in a time zone at that moment. */
export function dateIn(timeZone: string, moment: Date): CalendarDate {
  // Swedish writes dates as YYYY-MM-DD.
  return moment.toLocaleDateString('sv-SE', { timeZone });
}
