import { formatDay } from '@triplicate/domain/timecards/days';
import { describeTotal } from '@triplicate/domain/timecards/hours';
import { countOf } from '@triplicate/domain/values/text';
import type { WeekGrid } from '@triplicate/server/timecards/week';
import { useState } from 'react';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { useApproveTimecards } from '@/hooks/useTimecards';
import { isOnTwoCards } from '@/lib/shifts';
import { showToast } from '@/store/toastStore';

function warningsOf({ rows }: WeekGrid): string[] {
  const days = rows.flatMap((row) => row.days);
  const waiting = days.flatMap((day) => day.shifts).filter((shift) => shift.status === 'submitted');

  const unsigned = waiting.filter((shift) => shift.unsigned).length;
  const doubled = rows.filter((row) => row.days.some(isOnTwoCards)).length;
  const longDays = days.filter((day) => day.overDay).length;
  const longWeeks = rows.filter((row) => row.overWeek).length;

  return [
    unsigned > 0 && `${countOf(unsigned, 'signature')} missing`,
    doubled > 0 && `${countOf(doubled, 'employee')} on two cards of one project and day`,
    longDays > 0 && `${countOf(longDays, 'day')} over 24 hours`,
    longWeeks > 0 && `${countOf(longWeeks, 'employee')} over 40 regular hours`,
  ].filter((warning) => warning !== false);
}

function ApproveWeekDialog({ grid, onClose }: { grid: WeekGrid; onClose(): void }) {
  const approve = useApproveTimecards();
  const { cards, hours } = grid.waiting;
  const count = countOf(cards.length, 'timecard');
  const warnings = warningsOf(grid);

  function onSuccess() {
    onClose();
    showToast('success', `${count} approved`);
  }

  return (
    <Dialog
      icon={IoCheckmarkDoneOutline}
      title={`Approve ${count}?`}
      message={`This makes ${describeTotal(hours)} in the week of ${formatDay(grid.period.from)} ready for payroll.`}
      confirmLabel="Approve"
      action={approve}
      onConfirm={() => approve.mutate(cards, { onSuccess })}
      onClose={onClose}
    >
      {warnings.length > 0 && (
        <Notice tone="orange" title="Check these first">
          {warnings.join('\n')}
        </Notice>
      )}
    </Dialog>
  );
}

export function ApproveWeekButton({ grid }: { grid: WeekGrid }) {
  // The grid as it was at the click, so that a card which arrives behind the dialog isn't approved.
  const [seen, setSeen] = useState<WeekGrid | null>(null);

  return (
    <>
      <Button
        icon={IoCheckmarkDoneOutline}
        disabled={grid.waiting.cards.length === 0}
        onClick={() => setSeen(grid)}
      >
        Approve week
      </Button>
      {seen && <ApproveWeekDialog grid={seen} onClose={() => setSeen(null)} />}
    </>
  );
}
