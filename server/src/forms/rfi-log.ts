import type { Viewer } from '@triplicate/domain/auth/access';
import { completeStatuses } from '@triplicate/domain/forms/form';
import { rfiStates, type RfiState } from '@triplicate/domain/forms/rfi';
import { dateIn } from '@triplicate/domain/values/dates';
import { and, count, eq, inArray, sql } from 'drizzle-orm';
import * as z from 'zod';
import { projectsInScope } from '../auth/guards.ts';
import { beforeSchema, newestFirst, olderThan, PAGE_SIZE, pageOf } from '../database/paging.ts';
import type { Services } from '../services.ts';
import { forms } from './tables.ts';

export const rfiFilterSchema = z.object({
  projectId: z.uuid().optional(),
  state: z.enum(rfiStates).optional(),
  before: beforeSchema,
});
type RfiFilter = z.infer<typeof rfiFilterSchema>;

/** An RFI is overdue from the day after its answer was needed, by the company's calendar. */
function stateAt(now: Date, { company }: Viewer) {
  return sql<RfiState>`case
    when ${forms.rfiAnsweredAt} is not null then 'answered'
    when ${forms.rfiNeededBy} < ${dateIn(company.timeZone, now)} then 'overdue'
    else 'open' end`;
}

function askedRfis(viewer: Viewer, projectId: string | undefined) {
  return and(
    eq(forms.companyId, viewer.company.id),
    eq(forms.category, 'rfi'),
    inArray(forms.status, completeStatuses),
    inArray(forms.projectId, projectsInScope(viewer, projectId)),
  );
}

export async function listRfis({ db, now }: Services, viewer: Viewer, filter: RfiFilter) {
  const { id, projectId, name, number, summary, authorName, submittedAt } = forms;
  const state = stateAt(now(), viewer);

  const rows = await db
    .select({
      id,
      projectId,
      name,
      number,
      summary,
      authorName,
      submittedAt,
      state,
      neededBy: forms.rfiNeededBy,
      answeredBy: forms.rfiAnsweredBy,
    })
    .from(forms)
    .where(
      and(
        askedRfis(viewer, filter.projectId),
        filter.state && eq(state, filter.state),
        olderThan(filter.before, submittedAt, id),
      ),
    )
    .orderBy(...newestFirst(submittedAt, id))
    .limit(PAGE_SIZE);

  return pageOf(rows, (row) => row.submittedAt);
}

export async function countRfis({ db, now }: Services, viewer: Viewer, { projectId }: RfiFilter) {
  const rows = await db
    .select({ state: stateAt(now(), viewer).as('state'), total: count() })
    .from(forms)
    .where(askedRfis(viewer, projectId))
    .groupBy(({ state }) => state);

  return rfiStates.map((state) => ({
    state,
    total: rows.find((row) => row.state === state)?.total ?? 0,
  }));
}
