import { crewHoursOf, repeatCrew, type CrewHours } from '@triplicate/domain/timecards/crew';
import {
  countedStatuses,
  type CrewDay,
  type Timecard,
  type TimecardStatus,
  type Worker,
} from '@triplicate/domain/timecards/timecard';
import type { CalendarDate } from '@triplicate/domain/values/dates';
import { and, count, desc, eq, getTableColumns, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/device';
import { findEmployees, tradesOf } from '@/lib/lists/queries';
import { outbox } from '@/lib/sync/tables';
import { syncStateColumn } from '@/lib/sync/unsent';
import { timecards, type LocalTimecard } from './tables';

const NEWEST_FIRST = [desc(timecards.date), desc(timecards.createdAt)];

function countedOn(projectId: string) {
  return and(eq(timecards.projectId, projectId), inArray(timecards.status, countedStatuses));
}

export function listTimecards(db: LocalDatabase, projectId: string, limit: number) {
  return db
    .select({ ...getTableColumns(timecards), syncState: syncStateColumn })
    .from(timecards)
    .leftJoin(outbox, eq(outbox.recordId, timecards.id))
    .where(eq(timecards.projectId, projectId))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all();
}

export function findTimecard(db: LocalDatabase, id: string): LocalTimecard | null {
  return db.select().from(timecards).where(eq(timecards.id, id)).get() ?? null;
}

export function countOwn(
  db: LocalDatabase,
  { projectId, createdBy }: Pick<Timecard, 'projectId' | 'createdBy'>,
  status: TimecardStatus,
): number {
  const own = and(
    eq(timecards.projectId, projectId),
    eq(timecards.createdBy, createdBy),
    eq(timecards.status, status),
  );
  return db.select({ cards: count() }).from(timecards).where(own).get()?.cards ?? 0;
}

/** Drafts count too, but not recovered ones, which repeat the card that they came from. */
function workersOn(db: LocalDatabase, date: CalendarDate, cards: SQL): Worker[] {
  const isNoRepeat = or(ne(timecards.status, 'draft'), eq(timecards.recovered, false));

  return db
    .select({ crew: timecards.crew })
    .from(timecards)
    .where(and(cards, eq(timecards.date, date), ne(timecards.status, 'void'), isNoRepeat))
    .orderBy(timecards.createdAt)
    .all()
    .flatMap((card) => card.crew);
}

/** The crews of that day's other cards, on any project. */
export function workersElsewhere(db: LocalDatabase, id: string, date: CalendarDate): Worker[] {
  return workersOn(db, date, ne(timecards.id, id));
}

export function crewHoursOn(db: LocalDatabase, projectId: string, date: CalendarDate): CrewHours[] {
  return crewHoursOf(workersOn(db, date, eq(timecards.projectId, projectId)));
}

export function daysWorked(db: LocalDatabase, projectId: string, dates: CalendarDate[]): CrewDay[] {
  return db
    .select({ date: timecards.date, crew: timecards.crew })
    .from(timecards)
    .where(and(countedOn(projectId), inArray(timecards.date, dates)))
    .all();
}

/** The author's latest submitted crew on the project, or anyone's if they have none, ready to repeat. */
export function lastCrew(
  db: LocalDatabase,
  { projectId, createdBy }: Pick<Timecard, 'projectId' | 'createdBy'>,
): CrewDay | null {
  const last = db
    .select({ date: timecards.date, crew: timecards.crew })
    .from(timecards)
    .where(countedOn(projectId))
    .orderBy(desc(eq(timecards.createdBy, createdBy)), ...NEWEST_FIRST)
    .limit(1)
    .get();
  if (!last) return null;

  const employeeIds = last.crew.map((worker) => worker.employeeId);
  const stillOnProject = findEmployees(db, employeeIds).filter(
    (employee) => (employee.projectId ?? projectId) === projectId,
  );
  const crew = repeatCrew(last.crew, stillOnProject, tradesOf(db, projectId));

  return crew.length > 0 ? { date: last.date, crew } : null;
}

/** The cost codes on the project's other cards, the latest first. */
export function earlierCostCodes(
  db: LocalDatabase,
  { id, projectId }: Pick<Timecard, 'id' | 'projectId'>,
): string[] {
  const code = sql<string>`line.value ->> 'costCode'`;

  return db
    .select({ code })
    .from(
      sql`${timecards}, json_each(${timecards.crew}) as worker, json_each(worker.value, '$.lines') as line`,
    )
    .where(and(eq(timecards.projectId, projectId), ne(timecards.id, id), ne(code, '')))
    .groupBy(code)
    .orderBy(sql`max(${timecards.date}) desc`, code)
    .all()
    .map((row) => row.code);
}
