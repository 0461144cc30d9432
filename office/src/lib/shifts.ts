import type { WeekGrid } from '@triplicate/server/timecards/week';

export type Day = WeekGrid['rows'][number]['days'][number];

/** Hours on two cards of one project and day usually mean that a card was entered twice. */
export function isOnTwoCards({ shifts }: Day): boolean {
  const worked = shifts.filter(({ absence }) => absence === null);
  return new Set(worked.map(({ projectId }) => projectId)).size < worked.length;
}
