import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { localNoonOf, type CalendarDate } from '../values/dates.ts';
import { ticketStatuses } from './ticket.ts';

/** What a submitted ticket can still be waiting for. */
export const waits = ['unsigned', 'unpriced'] as const;
export type Wait = (typeof waits)[number];

export const ticketViews = [...ticketStatuses, ...waits] as const;
export type TicketView = (typeof ticketViews)[number];

/** Ages count from the work date, as a contract's period for giving notice does. */
export const ageBands = [
  { label: 'Up to 7 days', upToDays: 7 },
  { label: '8 to 14 days', upToDays: 14 },
  { label: '15 to 30 days', upToDays: 30 },
  { label: 'Over 30 days', upToDays: Infinity },
];

export function ageBandOf(days: number) {
  return ageBands.find((band) => days <= band.upToDays);
}

export function daysSince(date: CalendarDate, today: CalendarDate): number {
  return Math.max(0, differenceInCalendarDays(localNoonOf(today), localNoonOf(date)));
}
