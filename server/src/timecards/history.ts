import { timecardTitle } from '@triplicate/domain/timecards/timecard';
import type { TimecardRow } from './tables.ts';

/** The part of a history event that names the card. */
export function eventOn(card: Pick<TimecardRow, 'id' | 'projectId' | 'date'>) {
  return {
    kind: 'timecard' as const,
    recordId: card.id,
    projectId: card.projectId,
    title: timecardTitle(card),
  };
}
