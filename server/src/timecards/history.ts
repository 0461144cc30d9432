import type { Decision } from '@triplicate/domain/timecards/decisions';
import { timecardTitle } from '@triplicate/domain/timecards/timecard';
import type { TimecardRow } from './tables.ts';

export const decisionActions: Record<Decision, string> = {
  approved: 'approved',
  rejected: 'rejected',
  void: 'voided',
};

/** The part of a history event that names the card. */
export function eventOn(card: Pick<TimecardRow, 'id' | 'projectId' | 'date'>) {
  return {
    kind: 'timecard' as const,
    recordId: card.id,
    projectId: card.projectId,
    title: timecardTitle(card),
  };
}
