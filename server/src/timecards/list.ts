import type { Viewer } from '@triplicate/domain/auth/access';
import { timecardStatuses } from '@triplicate/domain/timecards/timecard';
import { and, eq, inArray, isNull, ne, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { projectsInScope } from '../auth/guards.ts';
import type { Database } from '../database/connect.ts';
import { beforeSchema, newestFirst, olderThan, PAGE_SIZE, pageOf } from '../database/paging.ts';
import { lacksSignature } from './queries.ts';
import { timecards, workers } from './tables.ts';

export const timecardFilterSchema = z.object({
  projectId: z.uuid().optional(),
  status: z.enum(timecardStatuses).optional(),
  before: beforeSchema,
});
type TimecardFilter = z.infer<typeof timecardFilterSchema>;

/** Submitted cards, newest first. */
export async function listTimecards(db: Database, viewer: Viewer, filter: TimecardFilter) {
  const { id, projectId, date, status, flags, regHours, otHours, authorName, submittedAt } =
    timecards;
  const workersWho = (match: SQL) => db.$count(workers, and(eq(workers.timecardId, id), match));

  const rows = await db
    .select({
      id,
      projectId,
      date,
      status,
      flags,
      regHours,
      otHours,
      authorName,
      submittedAt,
      present: workersWho(isNull(workers.absence)),
      unsigned: workersWho(lacksSignature),
    })
    .from(timecards)
    .where(
      and(
        eq(timecards.companyId, viewer.company.id),
        inArray(projectId, projectsInScope(viewer, filter.projectId)),
        ne(status, 'draft'),
        filter.status && eq(status, filter.status),
        olderThan(filter.before, submittedAt, id),
      ),
    )
    .orderBy(...newestFirst(submittedAt, id))
    .limit(PAGE_SIZE);

  return pageOf(rows, (row) => row.submittedAt);
}
