import { namesOf } from '@triplicate/domain/timecards/crew';
import { isPresent, type CrewDay } from '@triplicate/domain/timecards/timecard';
import { Notice } from '@/components/Notice';
import { useWorkersElsewhere } from '@/hooks/useTimecards';

/** Two cards in a day can be right, but the same eight hours twice would pass the 24-hour rule too. */
export function AlreadyEnteredNotice({ cardId, date, crew }: CrewDay & { cardId: string }) {
  const elsewhere = useWorkersElsewhere(cardId, date).filter(isPresent);
  const enteredIds = new Set(elsewhere.map((worker) => worker.employeeId));
  const again = crew.filter((worker) => isPresent(worker) && enteredIds.has(worker.employeeId));
  if (again.length === 0) return null;

  return (
    <Notice tone="orange" title="Also on another timecard for this day" message={namesOf(again)} />
  );
}
