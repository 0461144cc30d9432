import type { Viewer } from '@triplicate/domain/auth/access';
import type { Period } from '@triplicate/domain/timecards/days';
import { countedStatuses, type Timecard, type Worker } from '@triplicate/domain/timecards/timecard';
import { and, between, eq, inArray, ne, or, sql } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { found } from '../http/refusals.ts';
import { getProject } from '../projects/queries.ts';
import { witnessedSignatures } from '../signatures/queries.ts';
import { readCrews } from './crews.ts';
import { timecards, workers, type TimecardRow } from './tables.ts';

export const lacksSignature = sql<boolean>`(${workers.absence} is null and ${workers.signatureId} is null)`;

export function notOthersDrafts(viewer: Viewer) {
  return or(ne(timecards.status, 'draft'), eq(timecards.createdBy, viewer.user.id));
}

/** The company's cards whose hours count, on any project. */
export function countedIn(companyId: string, period?: Period) {
  return and(
    eq(timecards.companyId, companyId),
    inArray(timecards.status, countedStatuses),
    period && between(timecards.date, period.from, period.to),
  );
}

export function timecardsVisibleTo(viewer: Viewer) {
  return and(
    inArray(timecards.projectId, viewer.user.projectIds),
    notOthersDrafts(viewer),
    eq(timecards.deleted, false),
  );
}

export function toTimecard(row: TimecardRow, crew: Worker[]): Timecard {
  const { id, projectId, date, status, reason, round, flags, createdBy, authorName } = row;
  const card = { id, projectId, date, status, reason, round, flags, createdBy, authorName };

  return {
    ...card,
    crew,
    createdAt: row.createdAt.toISOString(),
    submittedAt: row.submittedAt?.toISOString() ?? null,
  };
}

export async function getTimecardDetail(db: Database, viewer: Viewer, id: string) {
  const [visible] = await db
    .select()
    .from(timecards)
    .where(and(eq(timecards.id, id), timecardsVisibleTo(viewer)));
  const row = found(visible, 'timecard');

  const [crewOf, project, signatures] = await Promise.all([
    readCrews(db, [row.id]),
    getProject(db, row.projectId),
    witnessedSignatures(db, [row.id]),
  ]);
  return { timecard: toTimecard(row, crewOf(row.id)), project, signatures };
}
