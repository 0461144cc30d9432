import { canDecide } from '@triplicate/domain/timecards/decisions';
import type { Timecard } from '@triplicate/domain/timecards/timecard';
import { IoCheckmarkOutline } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { ReasonButton } from '@/components/ReasonButton';
import { useExportsOfCard } from '@/hooks/usePayroll';
import { useApproveTimecards, useDecisionWithReason } from '@/hooks/useTimecards';
import { showFailure } from '@/store/toastStore';

const VOIDING = 'It is kept, but its hours leave the week grid and payroll. This can’t be undone.';
const ALREADY_EXPORTED = 'These hours were already exported, so correct them in payroll too.';

export function TimecardActions({ card }: { card: Timecard }) {
  const { id, round, status, authorName } = card;
  const approve = useApproveTimecards();
  const reject = useDecisionWithReason('reject', card);
  const makeVoid = useDecisionWithReason('void', card);
  const { data: exports = [] } = useExportsOfCard(id);

  return (
    <>
      {canDecide(status, 'void') && (
        <ReasonButton
          label="Void"
          title="Void this timecard?"
          message={exports.length > 0 ? `${VOIDING} ${ALREADY_EXPORTED}` : VOIDING}
          action={makeVoid}
        />
      )}
      {canDecide(status, 'rejected') && (
        <ReasonButton
          label="Reject"
          title="Reject this timecard?"
          message={`${authorName} will get your reason, and can correct the card and submit it again.`}
          action={reject}
        />
      )}
      {canDecide(status, 'approved') && (
        <Button
          icon={IoCheckmarkOutline}
          busy={approve.isPending}
          onClick={() => approve.mutate([{ id, round }], { onError: showFailure })}
        >
          Approve
        </Button>
      )}
    </>
  );
}
