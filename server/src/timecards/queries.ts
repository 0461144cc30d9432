import type { Viewer } from '@triplicate/domain/auth/access';
import type { Period } from '@triplicate/domain/timecards/days';
import { countedStatuses, type Timecard } from '@triplicate/domain/timecards/timecard';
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

export async function toTimecards(db: Database, rows: TimecardRow[]): Promise<Timecard[]> {
  if (rows.length === 0) return [];

  const ids = rows.map((row) => row.id);
  const crewOf = await readCrews(db, ids);

  return rows.map((row) => {
    const { companyId, regHours, otHours, deviceId, revision, updatedAt, deleted, stamp, ...card } =
      row;

    return {
      ...card,
      crew: crewOf(row.id),
      createdAt: row.createdAt.toISOString(),
      submittedAt: row.submittedAt?.toISOString() ?? null,
    };
  });
}

/** Those of the cards that the viewer may see. */
export async function findTimecards(db: Database, viewer: Viewer, ids: string[]) {
  const rows = await db
    .select()
    .from(timecards)
    .where(
      and(
        inArray(timecards.id, ids),
        inArray(timecards.projectId, viewer.user.projectIds),
        notOthersDrafts(viewer),
        eq(timecards.deleted, false),
      ),
    );

  return toTimecards(db, rows);
}

export async function getTimecardDetail(db: Database, viewer: Viewer, id: string) {
  const [visible] = await findTimecards(db, viewer, [id]);
  const timecard = found(visible, 'timecard');

  const [project, signatures] = await Promise.all([
    getProject(db, timecard.projectId),
    witnessedSignatures(db, [id]),
  ]);
  return { timecard, project, signatures };
}
