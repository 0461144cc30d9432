import { dateIn, localDateOf, localNoonOf } from '@triplicate/domain/values/dates';
import { subBusinessDays } from 'date-fns/subBusinessDays';

export const DEMO_TIME_ZONE = 'America/Los_Angeles';

/** A past working day, with an instant early in its shift and one at its end. */
export function workingDaysAgo(count: number) {
  const today = localNoonOf(dateIn(DEMO_TIME_ZONE, new Date()));
  const date = localDateOf(subBusinessDays(today, count));
  const minute = 10 + (Math.abs(count * 7) % 30);

  return {
    date,
    morning: `${date}T15:${minute}:00.000Z`,
    endOfShift: `${date}T23:${minute}:00.000Z`,
  };
}
