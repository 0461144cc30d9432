import { labourByTrade } from '@triplicate/domain/timecards/labour';
import type { Timecard, TimecardStatus } from '@triplicate/domain/timecards/timecard';
import type { CalendarDate } from '@triplicate/domain/values/dates';
import { useViewer } from '@/context/ViewerContext';
import {
  countOwn,
  daysWorked,
  earlierCostCodes,
  findTimecard,
  lastCrew,
  listTimecards,
  workersElsewhere,
} from '@/lib/timecards/queries';
import { useLocal, useLocalList } from './useLocal';

export function useTimecardList(projectId: string) {
  return useLocalList(['timecard'], ['timecards', projectId], (db, limit) =>
    listTimecards(db, projectId, limit),
  );
}

export function useTimecard(id: string) {
  return useLocal(['timecard'], ['timecard', id], (db) => findTimecard(db, id));
}

export function useOwnTimecardCount(projectId: string, status: TimecardStatus) {
  const createdBy = useViewer().user.id;

  return useLocal(['timecard'], ['ownTimecards', projectId, status], (db) =>
    countOwn(db, { projectId, createdBy }, status),
  );
}

export function useWorkersElsewhere(cardId: string, date: CalendarDate) {
  return useLocal(['timecard'], ['workersElsewhere', cardId, date], (db) =>
    workersElsewhere(db, cardId, date),
  );
}

export function useLastCrew(projectId: string) {
  const createdBy = useViewer().user.id;

  return useLocal(['timecard', 'employee', 'trade'], ['lastCrew', projectId], (db) =>
    lastCrew(db, { projectId, createdBy }),
  );
}

/** It reads every card of the project, so it does that when an editor opens and not at each save. */
export function useEarlierCostCodes(card: Timecard) {
  return useLocal([], ['costCodes', card.id], (db) => earlierCostCodes(db, card));
}

export function useLabour(projectId: string, dates: CalendarDate[]) {
  return useLocal(['timecard'], ['labour', projectId, dates], (db) =>
    labourByTrade(daysWorked(db, projectId, dates), dates),
  );
}
