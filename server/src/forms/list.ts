import type { Viewer } from '@triplicate/domain/auth/access';
import { formStatuses } from '@triplicate/domain/forms/form';
import { calendarDateSchema } from '@triplicate/domain/values/dates';
import { shortText } from '@triplicate/domain/values/text';
import { and, eq, gte, inArray, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { projectsInScope } from '../auth/guards.ts';
import type { Database } from '../database/connect.ts';
import { beforeSchema, newestFirst, olderThan, PAGE_SIZE, pageOf } from '../database/paging.ts';
import { holdsWords } from '../search.ts';
import { forms } from './tables.ts';

export const formFilterSchema = z.object({
  projectId: z.uuid().optional(),
  templateId: z.uuid().optional(),
  status: z.enum(formStatuses).optional(),
  /** The first and the last day of submission, in the company's time zone. */
  from: calendarDateSchema.optional(),
  to: calendarDateSchema.optional(),
  search: shortText.default(''),
  before: beforeSchema,
});
export type FormFilter = z.infer<typeof formFilterSchema>;

/** The submitted forms that the viewer may see and the filter lets through. */
export function formsMatching(viewer: Viewer, filter: FormFilter) {
  const { templateId, status, from, to } = filter;
  const startOf = (day: SQL) => sql`(${day})::timestamp at time zone ${viewer.company.timeZone}`;

  return and(
    eq(forms.companyId, viewer.company.id),
    inArray(forms.projectId, projectsInScope(viewer, filter.projectId)),
    isNotNull(forms.submittedAt),
    templateId ? eq(forms.templateId, templateId) : undefined,
    status ? eq(forms.status, status) : undefined,
    from ? gte(forms.submittedAt, startOf(sql`${from}::date`)) : undefined,
    to ? lt(forms.submittedAt, startOf(sql`${to}::date + 1`)) : undefined,
    holdsWords(forms.search, filter.search),
    olderThan(filter.before, forms.submittedAt, forms.id),
  );
}

/** One page of them, newest first. */
export async function listForms(db: Database, viewer: Viewer, filter: FormFilter) {
  const { id, projectId, number, name, summary, status, flags, authorName, submittedAt } = forms;

  const rows = await db
    .select({ id, projectId, number, name, summary, status, flags, authorName, submittedAt })
    .from(forms)
    .where(formsMatching(viewer, filter))
    .orderBy(...newestFirst(submittedAt, id))
    .limit(PAGE_SIZE);

  return pageOf(rows, (row) => row.submittedAt);
}
