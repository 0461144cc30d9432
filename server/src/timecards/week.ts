import type { Viewer } from '@triplicate/domain/auth/access';
import { DAYS_IN_WEEK, daysFrom, weekOf, type Period } from '@triplicate/domain/timecards/days';
import { addHours, exceedsDay, exceedsRegularWeek } from '@triplicate/domain/timecards/hours';
import { calendarDateSchema, type CalendarDate } from '@triplicate/domain/values/dates';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { projectsInScope } from '../auth/guards.ts';
import type { Database } from '../database/connect.ts';
import { employees } from '../lists/tables.ts';
import { countedIn, lacksSignature } from './queries.ts';
import { timecards, workers } from './tables.ts';

export const weekFilterSchema = z.object({
  /** Any day of the week. */
  date: calendarDateSchema,
  projectId: z.uuid().optional(),
});
type WeekFilter = z.infer<typeof weekFilterSchema>;

/** A shift is one employee's part of one card. One query, so that hours and rounds agree. */
function shiftsIn(db: Database, companyId: string, period: Period) {
  return db
    .select({
      employeeId: workers.employeeId,
      name: employees.name,
      number: employees.number,
      cardId: timecards.id,
      round: timecards.round,
      status: timecards.status,
      projectId: timecards.projectId,
      date: timecards.date,
      regHours: workers.regHours,
      otHours: workers.otHours,
      absence: workers.absence,
      unsigned: lacksSignature,
    })
    .from(timecards)
    .innerJoin(workers, eq(workers.timecardId, timecards.id))
    .innerJoin(employees, eq(employees.id, workers.employeeId))
    .where(countedIn(companyId, period))
    .orderBy(timecards.createdAt, timecards.id);
}
type Shift = Awaited<ReturnType<typeof shiftsIn>>[number];

function inCell({ cardId, projectId, status, regHours, otHours, absence, unsigned }: Shift) {
  return { cardId, projectId, status, regHours, otHours, absence, unsigned };
}

/** The marks weigh all of the employee's shifts, also those on projects that the row doesn't show. */
function rowOf(all: Shift[], dates: CalendarDate[], isShown: (shift: Shift) => boolean) {
  const shown = all.filter(isShown);
  const [first] = shown;
  if (!first) return null;

  return {
    employeeId: first.employeeId,
    name: first.name,
    number: first.number,
    hours: addHours(shown),
    overWeek: exceedsRegularWeek(addHours(all)),
    days: dates.map((date) => {
      const ofDay = all.filter((shift) => shift.date === date);
      const shifts = ofDay.filter(isShown).map(inCell);
      return { date, shifts, overDay: exceedsDay(addHours(ofDay)) };
    }),
  };
}

const alphabet = new Intl.Collator('en');

/** Employees by day, over the viewer's projects or one of them. */
export async function getWeekGrid(db: Database, viewer: Viewer, filter: WeekFilter) {
  const projectIds = new Set(projectsInScope(viewer, filter.projectId));
  const isShown = (shift: Shift) => projectIds.has(shift.projectId);
  const period = weekOf(filter.date, viewer.company.weekStartsOn);
  const dates = daysFrom(period.from, DAYS_IN_WEEK);

  const all = await shiftsIn(db, viewer.company.id, period);
  const shown = all.filter(isShown);
  const waiting = shown.filter((shift) => shift.status === 'submitted');
  const waitingRounds = new Map(waiting.map((shift) => [shift.cardId, shift.round]));

  return {
    period,
    rows: [...Map.groupBy(all, (shift) => shift.employeeId).values()]
      .flatMap((shifts) => rowOf(shifts, dates, isShown) ?? [])
      .sort((one, other) => alphabet.compare(one.name, other.name)),
    days: dates.map((date) => ({
      date,
      hours: addHours(shown.filter((shift) => shift.date === date)),
    })),
    hours: addHours(shown),
    waiting: {
      cards: [...waitingRounds].map(([id, round]) => ({ id, round })),
      hours: addHours(waiting),
    },
  };
}
export type WeekGrid = Awaited<ReturnType<typeof getWeekGrid>>;
