import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { localDateOf, localNoonOf, type CalendarDate } from '../values/dates.ts';

export const DAYS_IN_WEEK = 7;

/** Both days are included. */
export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

export function daysAfter(date: CalendarDate, count: number): CalendarDate {
  return localDateOf(addDays(localNoonOf(date), count));
}

export function daysFrom(first: CalendarDate, count: number): CalendarDate[] {
  return Array.from({ length: count }, (_, index) => daysAfter(first, index));
}

/** The week that holds the date. `weekStartsOn` is 0 for Sunday. */
export function weekOf(date: CalendarDate, weekStartsOn: number): Period {
  const daysIntoWeek = (localNoonOf(date).getDay() - weekStartsOn + DAYS_IN_WEEK) % DAYS_IN_WEEK;
  const from = daysAfter(date, -daysIntoWeek);

  return { from, to: daysAfter(from, DAYS_IN_WEEK - 1) };
}

/** Such as "Thu". */
export function formatWeekday(date: CalendarDate): string {
  return format(localNoonOf(date), 'EEE');
}

/** Such as "Jan 7". */
export function formatDay(date: CalendarDate): string {
  return format(localNoonOf(date), 'MMM d');
}

/** Such as "Jan 4 – Jan 10, 2027". */
export function formatPeriod({ from, to }: Period): string {
  const withYear = (date: CalendarDate) => format(localNoonOf(date), 'MMM d, yyyy');
  const sameYear = from.slice(0, 4) === to.slice(0, 4);

  return `${sameYear ? formatDay(from) : withYear(from)} – ${withYear(to)}`;
}
