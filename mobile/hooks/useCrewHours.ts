import type { CrewHours } from '@triplicate/domain/timecards/crew';
import type { CalendarDate } from '@triplicate/domain/values/dates';
import { crewHoursOn } from '@/lib/timecards/queries';
import { useLocal } from './useLocal';

/** Who worked on the project that day, by the timecards that this phone knows, drafts included. */
export function useCrewHours(projectId: string, date: CalendarDate): CrewHours[] {
  return useLocal(['timecard'], ['crewHours', projectId, date], (db) =>
    crewHoursOn(db, projectId, date),
  );
}
