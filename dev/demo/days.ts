import { dateIn, localDateOf, localNoonOf } from '@triplicate/domain/values/dates';
import { subBusinessDays } from 'date-fns/subBusinessDays';
import { DEMO_TIME_ZONE } from './company.ts';

/** A past working day, and the instant at which its shift ended. */
export function workingDaysAgo(count: number) {
  const today = localNoonOf(dateIn(DEMO_TIME_ZONE, new Date()));
  const date = localDateOf(subBusinessDays(today, count));

  return { date, endOfShift: `${date}T23:${10 + (count % 40)}:00.000Z` };
}
