import { decisionTitles } from '@triplicate/domain/timecards/decisions';
import { timecardBadges, type Timecard } from '@triplicate/domain/timecards/timecard';
import { Notice } from '@/components/Notice';

/** Why the office rejected or voided the card. */
export function DecisionNotice({ card: { status, reason } }: { card: Timecard }) {
  if (status !== 'rejected' && status !== 'void') return null;

  return (
    <Notice tone={timecardBadges[status].tone} title={decisionTitles[status]} message={reason} />
  );
}
