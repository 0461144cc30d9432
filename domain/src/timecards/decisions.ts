import * as z from 'zod';
import { timecardTitle, type Timecard, type TimecardStatus } from './timecard.ts';

export const MAX_CARDS_PER_APPROVAL = 5000;

export type Decision = Extract<TimecardStatus, 'approved' | 'rejected' | 'void'>;

/** What stands above the reason that the office gave. */
export const decisionTitles = { rejected: 'Rejected by the office', void: 'Voided by the office' };

/** One submission of a card: the one that the office was looking at. */
export const submissionSchema = z.object({ id: z.uuid(), round: z.int() });
export type Submission = z.infer<typeof submissionSchema>;

export function canDecide(status: TimecardStatus, decision: Decision): boolean {
  if (decision === 'void') return status !== 'draft' && status !== 'void';
  return status === 'submitted';
}

/** Why a decision on that round no longer fits the card, or null if it does. */
export function decisionProblem(
  card: Pick<Timecard, 'date' | 'status' | 'round'>,
  decision: Decision,
  round: number,
): string | null {
  const title = timecardTitle(card);

  if (!canDecide(card.status, decision)) return `${title} is already ${card.status}.`;
  if (card.round !== round) return `${title} was submitted again. Check its new hours first.`;
  return null;
}
